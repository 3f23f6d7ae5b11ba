/** A command that a service has queued or is running. */
export type ActiveCommand = {
	id: number;
	/** The service's own name for it, such as "Rss Sync". */
	name: string;
	/** The service can cancel a command only while it is queued. */
	status: "queued" | "running";
	/** The service's latest progress message. */
	message: string | null;
	/** The titles for which it searches. Empty for any other command. */
	searchedTitleIds: number[];
};

export type ScheduledTask = {
	/** The name of the command that runs it. */
	commandName: string;
	name: string;
	/** 0 when the task is switched off. */
	intervalMinutes: number;
	/** ISO 8601 instants. */
	lastRunAt: string | null;
	nextRunAt: string | null;
	/** What running it can remove or replace, which needs a confirmation. */
	sideEffect: "empties_recycle_bin" | "cleans_library" | "installs_update" | null;
};

export type LogEntry = {
	id: number;
	/** ISO 8601 instant. */
	loggedAt: string;
	severity: "warning" | "error";
	/** The component that wrote it. */
	source: string;
	/** `message` and `exception` are redacted. */
	message: string;
	/** The first line of the exception, without its stack trace. */
	exception: string | null;
};

export type AvailableUpdate = { version: string; features: string[]; fixes: string[] };

export type Backup = {
	name: string;
	/** ISO 8601 instant. */
	createdAt: string;
	sizeBytes: number;
};
