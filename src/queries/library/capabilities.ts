import { queryOptions, useQuery } from "@tanstack/react-query";
import type { TitleScope } from "~/models/library/title";
import { getClient } from "~/queries/instance-query";
import { createQueryKey } from "~/queries/query-keys";
import { type AppRuntime, useRuntime } from "~/runtime/app-runtime";

/** The optional operations of a manager. */
type ManagerCapabilities = {
	releaseScopeTypes: TitleScope["type"][];
	canDeleteFiles: boolean;
	canReplaceFiles: boolean;
	canSyncRss: boolean;
	canSearchAllMissing: boolean;
};

const SCOPES: TitleScope[] = [
	{ type: "title", titleId: 1 },
	{ type: "group", titleId: 1, groupId: 1 },
	{ type: "part", titleId: 1, partId: 1 },
];

/** It inspects the client and sends no request, so its outcome starts no status check. */
function getCapabilitiesQuery(runtime: AppRuntime, instanceId: string) {
	return queryOptions({
		queryKey: createQueryKey(instanceId, "capabilities"),
		async queryFn(): Promise<ManagerCapabilities> {
			const manager = await getClient(runtime, instanceId, "library");
			return {
				releaseScopeTypes: SCOPES.filter(manager.canListReleases).map(({ type }) => type),
				canDeleteFiles: manager.deleteFile !== undefined,
				canReplaceFiles: manager.blocklistSource !== undefined,
				canSyncRss: manager.syncRss !== undefined,
				canSearchAllMissing: manager.searchAllMissing !== undefined,
			};
		},
	});
}

/** Undefined until the instance's client exists. */
export function useManagerCapabilities(instanceId: string): ManagerCapabilities | undefined {
	return useQuery(getCapabilitiesQuery(useRuntime(), instanceId)).data;
}
