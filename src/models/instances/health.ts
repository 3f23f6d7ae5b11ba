export type HealthSeverity = "notice" | "warning" | "error";

export type HealthIssue = {
	instanceId: string;
	/** The name of the service's check, such as `IndexerStatusCheck`. It is stable between polls. */
	source: string;
	severity: HealthSeverity;
	message: string;
	helpUrl: string | null;
};

export type Disk = { label: string; freeBytes: number; totalBytes: number | null };
