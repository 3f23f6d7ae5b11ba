import { SERVICES } from "~/api/registry";
import { toItemRange } from "~/models/paging";
import type {
	ManagerCandidate,
	SubtitleCandidate,
	SubtitleItem,
	SubtitleKind,
	TitleIdentity,
	TitleSubtitles,
} from "~/models/subtitles/subtitle";
import { getTargetKey } from "~/models/subtitles/subtitle";
import { createInstanceQuery, getClient, type InstanceQuery } from "~/queries/instance-query";
import type { PagedList } from "~/queries/paged-list";
import type { AppRuntime } from "~/runtime/app-runtime";
import { readInstanceSecrets } from "~/state/instance-secrets";
import { instancesAtom } from "~/state/instances";

const PAGE_SIZE = 20;
const MAX_PERSISTED_TITLE_COUNT = 10;

/** Disabled managers count too: one of them can be the manager that Bazarr serves. */
async function listManagerCandidates({
	store,
	dependencies,
}: AppRuntime): Promise<ManagerCandidate[]> {
	const candidates: ManagerCandidate[] = [];
	for (const { id, type, baseUrl } of store.get(instancesAtom)) {
		const kind = SERVICES[type].titleKind;
		if (kind !== "movie" && kind !== "series") continue;
		const secrets = await readInstanceSecrets(dependencies.secretStore, id).catch(() => null);
		if (secrets) candidates.push({ instanceId: id, kind, baseUrl, apiKey: secrets.apiKey });
	}
	return candidates;
}

/** The instance ids of the Sonarr and the Radarr that a Bazarr serves. An edit of either can change it. */
export function getServedManagersQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<string[]> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["servedManagers"],
		fetchData: async (signal) => {
			const client = await getClient(runtime, instanceId, "subtitles");
			return client.findServedManagers(await listManagerCandidates(runtime), signal);
		},
		isPersisted: true,
		staleTime: 0,
	});
}

export function getTitleSubtitlesQuery(
	runtime: AppRuntime,
	instanceId: string,
	title: TitleIdentity,
): InstanceQuery<TitleSubtitles | null> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["titleSubtitles", title.kind, title.remoteId, title.externalId, title.files[0]?.name],
		fetchData: async (signal) =>
			(await getClient(runtime, instanceId, "subtitles")).getTitleSubtitles(title, signal),
		isPersisted: true,
		maxPersistedCount: MAX_PERSISTED_TITLE_COUNT,
	});
}

export function getMissingSubtitleList(
	runtime: AppRuntime,
	instanceId: string,
	kind: SubtitleKind,
): PagedList<SubtitleItem> {
	return {
		instanceId,
		key: ["missingSubtitles", kind],
		pageSize: PAGE_SIZE,
		fetchPage: async (request, signal) =>
			(await getClient(runtime, instanceId, "subtitles")).listMissing(
				kind,
				toItemRange(request),
				signal,
			),
		getItemKey: (item) => getTargetKey(item.target),
	};
}

/** The manual search. It uses the providers' quotas, so it runs again only on request. */
export function getSubtitleCandidatesQuery(
	runtime: AppRuntime,
	{ instanceId, target }: SubtitleItem,
): InstanceQuery<SubtitleCandidate[]> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["subtitleCandidates", getTargetKey(target)],
		fetchData: async (signal) =>
			(await getClient(runtime, instanceId, "subtitles")).listCandidates(target, signal),
		staleTime: Number.POSITIVE_INFINITY,
	});
}
