import type { QueryKey } from "@tanstack/react-query";
import { getIndexerKey, type Indexer } from "~/models/indexers/indexer";
import { createWrite } from "~/queries/create-write";
import { createUpdate } from "~/queries/data-updates";
import { getClient } from "~/queries/instance-query";
import { createQueryKey } from "~/queries/query-keys";
import { getIndexersQuery } from "./indexers";

/** A switch or a test changes backoffs, health warnings and the Dashboard's counts. */
export function listIndexerQueryKeys(instanceId: string): QueryKey[] {
	return [
		createQueryKey(instanceId, "indexers"),
		createQueryKey(instanceId, "healthIssues"),
		createQueryKey(instanceId, "summary"),
	];
}

export function getIndexerItemKey(indexer: Indexer): string {
	return `indexer/${getIndexerKey(indexer)}`;
}

export const setIndexerEnabledWrite = createWrite<{ indexer: Indexer; enabled: boolean }>({
	name: "indexers.setEnabled",
	getSteps(runtime, { indexer, enabled }) {
		const { instanceId, id } = indexer;
		return [
			{
				instanceId,
				itemKeys: [getIndexerItemKey(indexer)],
				updates: [
					createUpdate(getIndexersQuery(runtime, instanceId), (indexers) =>
						indexers.map((other) => (other.id === id ? { ...other, enabled } : other)),
					),
				],
				invalidatedKeys: listIndexerQueryKeys(instanceId),
				send: async () =>
					(await getClient(runtime, instanceId, "indexers")).setIndexerEnabled(id, enabled),
			},
		];
	},
});
