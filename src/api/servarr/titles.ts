import type { TitleOperations } from "../capabilities/library-manager";
import { readOptionalString, readPositiveNumber, readString } from "../http/decode";
import { mapLibraryResponse } from "../http/library-response";
import { TIMEOUT_MS } from "../http/timeouts";
import { mapNamedOption } from "../managers/options";
import type { ServarrApi } from "./api";
import type { ManagerProfile } from "./manager-profile";

export function createTitleOperations(
	api: ServarrApi,
	{ resource, titles: { mapTitle, creditKey, loadDetailFields } }: ManagerProfile,
): TitleOperations {
	/** The editor route changes only the given fields. */
	async function updateTitles(titleIds: number[], changes: object): Promise<void> {
		if (titleIds.length === 0) return;
		const json = { [`${resource}Ids`]: titleIds, ...changes };
		await api.request(`/${resource}/editor`, { method: "PUT", json });
	}

	return {
		async listTitles(signal) {
			const response = await api.http.request(`${api.prefix}/${resource}`, {
				signal,
				timeoutMs: TIMEOUT_MS.library,
			});
			return mapLibraryResponse(response, (raw) => mapTitle(api.instanceId, raw));
		},
		async getTitle(titleId, signal) {
			const raw = await api.requestObject(`/${resource}/${titleId}`, { signal });
			return {
				...mapTitle(api.instanceId, raw),
				overview: readString(raw.overview),
				credit: readOptionalString(raw[creditKey]),
				runtimeMinutes: readPositiveNumber(raw.runtime),
				...(await loadDetailFields(raw, signal)),
			};
		},
		setMonitored: (titleIds, monitored) => updateTitles(titleIds, { monitored }),
		listQualityProfiles: async (signal) =>
			(await api.requestObjects("/qualityprofile", { signal })).map(mapNamedOption),
		listTags: async (signal) => (await api.requestObjects("/tag", { signal })).map(mapNamedOption),
		editTitle: (titleId, { qualityProfileId, tagIds }) =>
			updateTitles([titleId], { qualityProfileId, tags: tagIds, applyTags: "replace" }),
		deleteTitle: (titleId, { deleteFiles }) =>
			api.request(`/${resource}/${titleId}`, { method: "DELETE", query: { deleteFiles } }),
	};
}
