import { useQueries } from "@tanstack/react-query";
import { createInstanceQuery, getClient, type InstanceQuery } from "~/queries/instance-query";
import { type AppRuntime, useRuntime } from "~/runtime/app-runtime";
import { findInstance } from "~/state/instances";

type LabelKind = "categories" | "tags";

function getLabelsQuery(
	runtime: AppRuntime,
	instanceId: string,
	kind: LabelKind,
): InstanceQuery<string[]> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["downloadLabels", kind],
		async fetchData(signal) {
			const client = await getClient(runtime, instanceId, "downloads");
			return kind === "tags" ? (client.listTags?.(signal) ?? []) : client.listCategories(signal);
		},
	});
}

type ClientLabels = {
	labels: string[];
	isLoading: boolean;
	/** The first read that failed. */
	failedRead: { error: Error; instanceName: string | undefined; onRetry(): void } | undefined;
};

/** The categories or the tags of several clients, each once. */
export function useClientLabels(instanceIds: string[], kind: LabelKind): ClientLabels {
	const runtime = useRuntime();
	const results = useQueries({
		queries: instanceIds.map((id) => getLabelsQuery(runtime, id, kind)),
	});
	const [failedRead] = results.flatMap(({ error, refetch }, index) =>
		error
			? {
					error,
					instanceName: findInstance(runtime.store, instanceIds[index] ?? "")?.name,
					onRetry: () => refetch(),
				}
			: [],
	);
	return {
		labels: [...new Set(results.flatMap(({ data }) => data ?? []))],
		isLoading: results.some(({ isPending }) => isPending),
		failedRead,
	};
}
