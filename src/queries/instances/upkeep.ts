import { HOUR_MS } from "~/models/duration";
import type {
	ActiveCommand,
	AvailableUpdate,
	Backup,
	LogEntry,
	ScheduledTask,
} from "~/models/instances/upkeep";
import { createInstanceQuery, getOperations, type InstanceQuery } from "~/queries/instance-query";
import type { PagedList } from "~/queries/paged-list";
import type { AppRuntime } from "~/runtime/app-runtime";

export const COMMAND_POLL_INTERVAL_MS = 3_000;

const LOG_PAGE_SIZE = 30;

export function getActiveCommandsQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<ActiveCommand[]> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["activeCommands"],
		fetchData: async (signal) =>
			(await getOperations(runtime, instanceId, "upkeep")).listActiveCommands(signal),
		staleTime: COMMAND_POLL_INTERVAL_MS,
	});
}

export function getTasksQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<ScheduledTask[]> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["tasks"],
		fetchData: async (signal) =>
			(await getOperations(runtime, instanceId, "upkeep")).listTasks(signal),
	});
}

export function getBackupsQuery(runtime: AppRuntime, instanceId: string): InstanceQuery<Backup[]> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["backups"],
		fetchData: async (signal) =>
			(await getOperations(runtime, instanceId, "upkeep")).listBackups(signal),
	});
}

export function getAvailableUpdateQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<AvailableUpdate | null> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["availableUpdate"],
		fetchData: async (signal) =>
			(await getOperations(runtime, instanceId, "upkeep")).getAvailableUpdate(signal),
		staleTime: HOUR_MS,
	});
}

/** It is not persisted, because redaction cannot recognise every secret. */
export function getLogList(runtime: AppRuntime, instanceId: string): PagedList<LogEntry> {
	return {
		instanceId,
		key: ["log"],
		pageSize: LOG_PAGE_SIZE,
		fetchPage: async (request, signal) =>
			(await getOperations(runtime, instanceId, "upkeep")).listLogEntries(request, signal),
		getItemKey: (entry) => entry.id,
		isPersisted: false,
	};
}
