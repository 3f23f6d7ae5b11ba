import type { SearchOperations } from "../capabilities/library-manager";
import { ServiceError } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";
import type { ServarrApi } from "./api";
import { runCommand, startCommand } from "./commands";
import type { ManagerProfile } from "./manager-profile";
import { mapRelease } from "./release";

export function createSearchOperations(
	api: ServarrApi,
	{ resource, search }: ManagerProfile,
): SearchOperations {
	return {
		searchNow: (scope, signal) => runCommand(api, search.createCommand(scope), signal),
		async queueSearch(titleIds) {
			for (const titleId of titleIds)
				await startCommand(api, search.createCommand({ type: "title", titleId }));
		},
		canListReleases: (scope) => search.getReleaseQuery(scope) !== null,
		async listReleases(scope, signal) {
			const query = search.getReleaseQuery(scope);
			// Without its ids, the route would answer with the RSS feed of unrelated releases.
			if (!query) throw new ServiceError("request_rejected");
			const releases = await api.requestObjects("/release", {
				query,
				timeoutMs: TIMEOUT_MS.search,
				signal,
			});
			return releases.map((raw) => mapRelease(api.instanceId, raw));
		},
		grabRelease: ({ guid, indexerId }, scope) =>
			api.request("/release", {
				method: "POST",
				// The ids let the manager accept a release whose name matches no title.
				json: {
					guid,
					indexerId,
					[`${resource}Id`]: scope.titleId,
					...search.getReleaseQuery(scope),
				},
				timeoutMs: TIMEOUT_MS.search,
			}),
		async syncRss() {
			await startCommand(api, { name: "RssSync" });
		},
		async searchAllMissing() {
			await startCommand(api, { name: search.missingCommandName });
		},
	};
}
