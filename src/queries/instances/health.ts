import type { Disk, HealthIssue } from "~/models/instances/health";
import { createInstanceQuery, type InstanceQuery } from "~/queries/instance-query";
import type { AppRuntime } from "~/runtime/app-runtime";
import { recordDiskSamples } from "~/state/storage";

export function getHealthIssuesQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<HealthIssue[]> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["healthIssues"],
		fetchData: async (signal) =>
			(await runtime.clients.getClient(instanceId)).listHealthIssues?.(signal) ?? [],
		isPersisted: true,
	});
}

/** Reads the instance without the cache, and keeps the day's sample of each disk. */
export async function readDisks(
	runtime: AppRuntime,
	instanceId: string,
	signal?: AbortSignal,
): Promise<Disk[]> {
	const disks = (await (await runtime.clients.getClient(instanceId)).listDisks?.(signal)) ?? [];
	recordDiskSamples(runtime.store, instanceId, disks);
	return disks;
}

export function getDisksQuery(runtime: AppRuntime, instanceId: string): InstanceQuery<Disk[]> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["disks"],
		fetchData: (signal) => readDisks(runtime, instanceId, signal),
		isPersisted: true,
	});
}
