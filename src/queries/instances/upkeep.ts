import type { UpkeepOperations } from "~/api/capabilities/upkeep";
import { ServiceError } from "~/api/http/service-error";
import { HOUR_MS } from "~/models/duration";
import type {
	ActiveCommand,
	AvailableUpdate,
	Backup,
	LogEntry,
	ScheduledTask,
} from "~/models/instances/upkeep";
import { createInstanceQuery, type InstanceQuery } from "~/queries/instance-query";
import type { PagedList } from "~/queries/paged-list";
import type { AppRuntime } from "~/runtime/app-runtime";

export const COMMAND_POLL_INTERVAL_MS = 3_000;

const LOG_PAGE_SIZE = 30;

/** Rejects for a service without these operations, as with an outdated link. */
export async function getUpkeep(
	runtime: AppRuntime,
	instanceId: string,
): Promise<UpkeepOperations> {
	const { upkeep } = await runtime.clients.getClient(instanceId);
	if (!upkeep) throw new ServiceError("not_found");
	return upkeep;
}

export function getActiveCommandsQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<ActiveCommand[]> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["activeCommands"],
		fetchData: async (signal) => (await getUpkeep(runtime, instanceId)).listActiveCommands(signal),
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
		fetchData: async (signal) => (await getUpkeep(runtime, instanceId)).listTasks(signal),
	});
}

export function getBackupsQuery(runtime: AppRuntime, instanceId: string): InstanceQuery<Backup[]> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["backups"],
		fetchData: async (signal) => (await getUpkeep(runtime, instanceId)).listBackups(signal),
	});
}

export function getAvailableUpdateQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<AvailableUpdate | null> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["availableUpdate"],
		fetchData: async (signal) => (await getUpkeep(runtime, instanceId)).getAvailableUpdate(signal),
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
			(await getUpkeep(runtime, instanceId)).listLogEntries(request, signal),
		getItemKey: (entry) => entry.id,
		isPersisted: false,
	};
}
