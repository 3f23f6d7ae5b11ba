export type HealthSeverity = "notice" | "warning" | "error";

/** A condition that a download client reports as a flag, without a text. */
type HealthCode = "disconnected" | "quota_reached" | "no_news_server";

export type HealthIssue = {
	instanceId: string;
	/** The name of the service's check, such as `IndexerStatusCheck`. It is stable between polls. */
	source: string;
	severity: HealthSeverity;
	/** The service's own text. It is empty when `code` is set. */
	message: string;
	code?: HealthCode;
	helpUrl: string | null;
};

export type Disk = {
	/** The path, or the same value as `purpose` when the service reports no path. */
	label: string;
	purpose?: "completed_downloads" | "incomplete_downloads";
	freeBytes: number;
	totalBytes: number | null;
};
