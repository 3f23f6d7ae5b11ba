import type { ActiveCommand, Backup, LogEntry, ScheduledTask } from "~/models/instances/upkeep";
import type { UpkeepOperations } from "../capabilities/upkeep";
import {
	readArray,
	readEnum,
	readNumber,
	readObject,
	readOptionalString,
	readString,
	readStrings,
	type Unverified,
} from "../http/decode";
import { ServiceError, toFailure } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";
import { readBack } from "../read-back";
import type { ServarrApi } from "./api";
import { runCommand } from "./commands";
import { requestPage } from "./paging";
import { redactLogText } from "./redact-log";
import type {
	BackupWire,
	CommandBodyWire,
	ListedCommandWire,
	LogRecordWire,
	TaskWire,
	UpdateChangesWire,
	UpdateWire,
} from "./wire/upkeep";

const MAX_LOG_TEXT_LENGTH = 2_000;

/** The service waits for its update server. */
const UPDATE_TIMEOUT_MS = 3 * TIMEOUT_MS.default;

const TASK_SIDE_EFFECTS: Record<string, ScheduledTask["sideEffect"]> = {
	CleanUpRecycleBin: "empties_recycle_bin",
	ImportListSync: "cleans_library",
	ApplicationCheckUpdate: "installs_update",
	ApplicationUpdateCheck: "installs_update",
};

function mapCommand(row: Unverified<ListedCommandWire>): ActiveCommand {
	const { movieIds, seriesId, artistId } = readObject<CommandBodyWire>(row.body);
	const titleIds = [...readArray(movieIds), seriesId, artistId].map(readNumber).filter(Boolean);
	const message = readOptionalString(row.message);
	return {
		id: readNumber(row.id),
		name: readString(row.commandName) || readString(row.name),
		status: row.status === "queued" ? "queued" : "running",
		message: message && redactLogText(message),
		searchedTitleIds: readString(row.name).endsWith("Search") ? titleIds : [],
	};
}

/** The service writes "never" as an instant in the year 1. */
function readInstant(value: unknown): string | null {
	return Date.parse(readString(value)) > 0 ? readString(value) : null;
}

function mapTask(row: Unverified<TaskWire>): ScheduledTask {
	return {
		commandName: readString(row.taskName),
		name: readString(row.name),
		intervalMinutes: readNumber(row.interval),
		lastRunAt: readInstant(row.lastExecution),
		nextRunAt: readInstant(row.nextExecution),
		sideEffect: readEnum(row.taskName, TASK_SIDE_EFFECTS, null),
	};
}

/** Cuts at whitespace, because a cut inside a secret could leave a part that no pattern matches. */
function readLogText(value: unknown): string {
	const text = readString(value);
	if (text.length <= MAX_LOG_TEXT_LENGTH) return redactLogText(text);
	const cutIndex = Math.max(0, text.lastIndexOf(" ", MAX_LOG_TEXT_LENGTH));
	return `${redactLogText(text.slice(0, cutIndex))}…`;
}

function mapLogEntry(row: Unverified<LogRecordWire>): LogEntry {
	const [exceptionLine] = readString(row.exception).split(/\r?\n/, 1);
	return {
		id: readNumber(row.id),
		loggedAt: readString(row.time),
		severity: readString(row.level).toLowerCase() === "warn" ? "warning" : "error",
		source: readString(row.logger),
		message: readLogText(row.message),
		exception: readLogText(exceptionLine) || null,
	};
}

export function createUpkeepOperations(api: ServarrApi): UpkeepOperations {
	async function listBackups(signal?: AbortSignal): Promise<Backup[]> {
		return (await api.requestObjects<BackupWire>("/system/backup", { signal }))
			.map((row) => ({
				name: readString(row.name),
				createdAt: readString(row.time),
				sizeBytes: readNumber(row.size),
			}))
			.sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
	}

	return {
		async listActiveCommands(signal) {
			const rows = await api.requestObjects<ListedCommandWire>("/command", { signal });
			return ["started", "queued"]
				.flatMap((status) => rows.filter((row) => row.status === status))
				.map(mapCommand);
		},

		async cancelCommand(commandId) {
			try {
				await api.request(`/command/${commandId}`, { method: "DELETE" });
			} catch (error) {
				if (toFailure(error).httpStatus !== 409) throw error;
				throw new ServiceError("request_rejected", { reason: "command_not_queued" });
			}
		},

		async listTasks(signal) {
			return (await api.requestObjects<TaskWire>("/system/task", { signal }))
				.map(mapTask)
				.sort((first, second) => first.name.localeCompare(second.name));
		},

		runTask: (name) => runCommand(api, { name }),

		async listLogEntries(request, signal) {
			const query = { ...request, level: "warn", sortKey: "time", sortDirection: "descending" };
			const { items, hasMore } = await requestPage(api, "/log", query, signal);
			return { items: items.map(mapLogEntry), hasMore };
		},

		async getAvailableUpdate(signal) {
			const options = { timeoutMs: UPDATE_TIMEOUT_MS, signal };
			const updates = await api.requestObjects<UpdateWire>("/update", options);
			const update = updates.find(({ installable }) => installable === true);
			if (!update) return null;
			const changes = readObject<UpdateChangesWire>(update.changes);
			return {
				version: readString(update.version),
				features: readStrings(changes.new),
				fixes: readStrings(changes.fixed),
			};
		},

		listBackups,

		async createBackup() {
			const earlierNames = new Set((await listBackups()).map(({ name }) => name));
			if ((await runCommand(api, { name: "Backup" })) === "running") return null;
			const backups = await readBack(listBackups);
			const backup = backups.find(({ name }) => !earlierNames.has(name));
			if (!backup) throw new ServiceError("no_effect");
			return backup;
		},
	};
}
