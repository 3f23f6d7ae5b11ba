import type { Disk, HealthIssue } from "~/models/instances/health";
import { createInstanceQuery, type InstanceQuery } from "~/queries/instance-query";
import type { AppRuntime } from "~/runtime/app-runtime";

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

export function getDisksQuery(runtime: AppRuntime, instanceId: string): InstanceQuery<Disk[]> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["disks"],
		fetchData: async (signal) =>
			(await runtime.clients.getClient(instanceId)).listDisks?.(signal) ?? [],
		isPersisted: true,
	});
}
