import type {
	ActiveCommand,
	AvailableUpdate,
	Backup,
	LogEntry,
	ScheduledTask,
} from "~/models/instances/upkeep";
import type { Page, PageRequest } from "~/models/paging";

/** Sonarr, Radarr, Lidarr and Prowlarr. */
export interface UpkeepOperations {
	/** The running commands, then the queued ones. */
	listActiveCommands(signal?: AbortSignal): Promise<ActiveCommand[]>;
	/** Rejects when the command has already started. */
	cancelCommand(commandId: number): Promise<void>;
	listTasks(signal?: AbortSignal): Promise<ScheduledTask[]>;
	/** Returns `running` when the task outlasts the wait. */
	runTask(commandName: string): Promise<"completed" | "running">;
	/** Warnings and errors, newest first. */
	listLogEntries(request: PageRequest, signal?: AbortSignal): Promise<Page<LogEntry>>;
	/** Null when the latest version is installed. The service asks its update server. */
	getAvailableUpdate(signal?: AbortSignal): Promise<AvailableUpdate | null>;
	/** Newest first. */
	listBackups(signal?: AbortSignal): Promise<Backup[]>;
	/** Returns the new backup, or null when writing it outlasts the wait. */
	createBackup(): Promise<Backup | null>;
}
