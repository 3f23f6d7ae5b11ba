import type { Release } from "~/models/library/release";
import type { TitleScope } from "~/models/library/title";
import type { HistoryRecord } from "~/models/queue/history";
import type { TimelineOperations } from "../capabilities/library-manager";
import type { SearchOperations } from "../capabilities/title-operations";
import { type JsonObject, readObject } from "../http/decode";
import { ServiceError } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";
import { readBack } from "../read-back";
import type { ServarrApi } from "./api";
import { runCommand, startCommand } from "./commands";
import type { ManagerProfile } from "./manager-profile";
import { mapRelease } from "./release";
import type { TitleWire } from "./wire/common";
import type { ReleaseWire } from "./wire/releases";

/** A record without a part is counted, because old versions embed none in a title's history. */
function isInScope({ part }: HistoryRecord, scope: TitleScope): boolean {
	if (scope.type === "title" || !part) return true;
	if (scope.type === "part") return part.id === scope.partId;
	return (part.seasonNumber ?? part.id) === scope.groupId;
}

export function createSearchOperations(
	api: ServarrApi,
	{ resource, search }: ManagerProfile,
	{ listTitleHistory }: TimelineOperations,
): SearchOperations {
	/** The manager would complete such a search after rejecting every release. */
	async function assertSearchable(scope: TitleScope): Promise<void> {
		if (!search.requiresMonitoredTitle(scope)) return;
		const { monitored } = await api.requestObject<TitleWire>(`/${resource}/${scope.titleId}`);
		if (monitored !== true)
			throw new ServiceError("request_rejected", { reason: "title_unmonitored" });
	}

	async function listGrabs(scope: TitleScope): Promise<HistoryRecord[]> {
		const records = await listTitleHistory(scope.titleId);
		return records.filter((record) => record.event === "grabbed" && isInScope(record, scope));
	}

	/** Without these fields a release downloads for the title to which the manager has mapped it. */
	async function createOverrideFields(release: Release, scope: TitleScope): Promise<JsonObject> {
		const { override } = search;
		if (!override || !(await api.hasCurrentMinimumVersion(override.minimumVersion)))
			throw new ServiceError("request_rejected", { reason: "override_unsupported" });
		const raw = readObject<ReleaseWire>(release.grabMetadata);
		const partFields = await override.createPartFields(scope, raw);
		return { shouldOverride: true, quality: raw.quality, languages: raw.languages, ...partFields };
	}

	return {
		async searchNow(scope) {
			const [earlierGrabs] = await Promise.all([listGrabs(scope), assertSearchable(scope)]);
			const [command] = search.createCommands([scope]);
			if (!command) throw new ServiceError("request_rejected");
			const status = await runCommand(api, command);
			const earlierIds = new Set(earlierGrabs.map(({ id }) => id));
			const grabs = await readBack(() => listGrabs(scope));
			const newGrabs = grabs.filter(({ id }) => !earlierIds.has(id));
			return { status, grabCount: new Set(newGrabs.map(({ releaseName }) => releaseName)).size };
		},
		async queueSearch(scopes) {
			for (const scope of scopes) await assertSearchable(scope);
			if (scopes.length === 0) return;
			for (const command of search.createCommands(scopes)) await startCommand(api, command);
		},
		canListReleases: (scope) => search.getReleaseQuery(scope) !== null,
		async listReleases(scope, signal) {
			const query = search.getReleaseQuery(scope);
			// Without its ids, the route would answer with the RSS feed of unrelated releases.
			if (!query) throw new ServiceError("request_rejected");
			const releases = await api.requestObjects<ReleaseWire>("/release", {
				query,
				timeoutMs: TIMEOUT_MS.search,
				signal,
			});
			return releases.map((raw) => mapRelease(api.instanceId, raw));
		},
		async grabRelease(release, scope) {
			const { guid, indexerId, mappedTitleId } = release;
			const isOtherTitle = mappedTitleId !== null && mappedTitleId !== scope.titleId;
			// The ids let the manager accept a release whose name matches no title.
			const json = {
				guid,
				indexerId,
				[`${resource}Id`]: scope.titleId,
				...search.getReleaseQuery(scope),
				...(isOtherTitle && (await createOverrideFields(release, scope))),
			};
			await api.request("/release", { method: "POST", json, timeoutMs: TIMEOUT_MS.search });
		},
		async syncRss() {
			await startCommand(api, { name: "RssSync" });
		},
	};
}
