import pLimit from "p-limit";
import { findTitle } from "~/api/managers/deleted-titles";
import { DAY_MS } from "~/models/duration";
import { groupBy } from "~/models/group-by";
import type { LibraryFile } from "~/models/library/library-file";
import type { Title, TitleDetail } from "~/models/library/title";
import type { Download } from "~/models/queue/download";
import { createDownloadRow } from "~/models/queue/queue-row";
import { type Audience, createAudience } from "~/models/storage/audience";
import type { CleanupManager, CleanupState, CleanupTarget } from "~/models/storage/cleanup-plan";
import { isWithinPath } from "~/models/storage/disks";
import { getLibraryKey, type StorageEntry } from "~/models/storage/storage-lists";
import { getClient } from "~/queries/instance-query";
import { readFileSettings } from "~/queries/library/files";
import { getTitlesQuery } from "~/queries/library/titles";
import { isKnownToFail, readClients, readInstances } from "~/queries/queue/plan-reads";
import { readRemovalState } from "~/queries/queue/removal-state";
import type { AppRuntime } from "~/runtime/app-runtime";
import { filterEnabled, findInstance, instancesAtom } from "~/state/instances";
import {
	combineAudienceSources,
	getPlayHistoryQuery,
	getPlexLookupsQuery,
	getRequestIndexQuery,
} from "./audience";

const MAX_CONCURRENT_TITLE_READS = 4;
const RECENT_PLAY_MS = 90 * DAY_MS;

async function readManager(runtime: AppRuntime, instanceId: string): Promise<CleanupManager> {
	const manager = await getClient(runtime, instanceId, "library");
	const [settings, importLists] = await Promise.all([
		readFileSettings(manager),
		manager.listImportLists ? manager.listImportLists().catch(() => null) : [],
	]);
	return {
		settings,
		importLists,
		canDeleteFiles: manager.deleteFile !== undefined,
		hasImportListExclusions: manager.hasImportListExclusions,
	};
}

/** The plays are read again. Seerr's index is read only when it is stale, because it can take many pages. */
async function readAudience(
	runtime: AppRuntime,
): Promise<{ audience: Audience; uncheckedIds: string[] }> {
	const { queryClient, store } = runtime;
	const listIds = (capability: "stats" | "requests") =>
		filterEnabled(store.get(instancesAtom), capability).map(({ id }) => id);
	const isReachable = (instanceId: string) => !isKnownToFail(runtime, instanceId);
	const statsIds = listIds("stats");
	const requestIds = listIds("requests");
	const [histories, indexes] = await Promise.all([
		readInstances(statsIds.filter(isReachable), (id) =>
			queryClient.fetchQuery({ ...getPlayHistoryQuery(runtime, id), staleTime: 0 }),
		),
		readInstances(requestIds.filter(isReachable), (id) =>
			queryClient.fetchQuery(getRequestIndexQuery(runtime, id)),
		),
	]);
	const sources = combineAudienceSources(
		[...histories.data.values()],
		statsIds.map((id) => queryClient.getQueryData(getPlexLookupsQuery(runtime, id).queryKey)),
		[...indexes.data.values()],
	);
	return {
		audience: createAudience(sources),
		uncheckedIds: [...statsIds, ...requestIds].filter(
			(id) => !histories.data.has(id) && !indexes.data.has(id),
		),
	};
}

type Copies = Pick<CleanupTarget, "otherCopies" | "uncheckedCopyIds">;

/** The saved libraries say which other instances of the title's manager to ask. */
async function readOtherCopies(runtime: AppRuntime, title: Title): Promise<Copies> {
	const { store, queryClient } = runtime;
	const managerType = findInstance(store, title.instanceId)?.type;
	const instanceIds = filterEnabled(store.get(instancesAtom))
		.filter(({ id, type }) => type === managerType && id !== title.instanceId)
		.map(({ id }) => id);
	const isCopy = ({ externalId }: Title) => externalId !== null && externalId === title.externalId;

	/** Undefined when the instance cannot be checked, and null when it has no copy. */
	async function readCopy(instanceId: string): Promise<TitleDetail | null | undefined> {
		const library = queryClient.getQueryData(getTitlesQuery(runtime, instanceId).queryKey);
		if (!library) return undefined;
		const savedCopy = library.find(isCopy);
		if (!savedCopy) return null;
		if (isKnownToFail(runtime, instanceId)) return undefined;
		return findTitle(await getClient(runtime, instanceId, "library"), savedCopy.remoteId);
	}

	const { data } = await readInstances(instanceIds, readCopy);
	return {
		otherCopies: [...data.values()].flatMap((copy) => (copy?.hasFile && isCopy(copy) ? copy : [])),
		uncheckedCopyIds: instanceIds.filter((instanceId) => data.get(instanceId) === undefined),
	};
}

type TitleState = Pick<CleanupTarget, "title" | "seasonNumbers" | "files"> &
	Copies & {
		/** In lower case, as `Download.joinKey` is. */
		downloadIds: string[];
		/** The downloads of the title's files that stay. */
		remainingDownloadIds: string[];
		remainingPaths: string[];
	};

/** Null when the title is gone. Deleting a title purges its history, so the link to its torrents is read first. */
async function readTitle(
	runtime: AppRuntime,
	entries: [StorageEntry, ...StorageEntry[]],
): Promise<TitleState | null> {
	const [{ title: savedTitle }] = entries;
	const { instanceId, remoteId: titleId } = savedTitle;
	const manager = await getClient(runtime, instanceId, "library");
	const title = await findTitle(manager, titleId);
	// A manager that was restored from a backup can have another title under the saved id.
	if (!title || title.externalId !== savedTitle.externalId) return null;
	const allFiles = await manager.listFiles({ type: "title", titleId });
	const [downloadIdsByFile, copies] = await Promise.all([
		manager.findImportedDownloadIds?.(titleId, allFiles),
		readOtherCopies(runtime, title),
	]);
	const isWholeTitle = entries.some(({ seasonNumber }) => seasonNumber === null);
	const seasonNumbers = isWholeTitle
		? null
		: entries.flatMap(({ seasonNumber }) => seasonNumber ?? []);
	const isSelected = ({ parts }: LibraryFile) =>
		!seasonNumbers || parts.every(({ seasonNumber }) => seasonNumbers.includes(seasonNumber ?? -1));
	const listDownloadIds = (files: LibraryFile[]) =>
		files.flatMap(({ id }) => downloadIdsByFile?.get(id)?.toLowerCase() ?? []);
	const files = allFiles.filter(isSelected);
	const remainingFiles = allFiles.filter((file) => !isSelected(file));
	return {
		title,
		seasonNumbers,
		files,
		...copies,
		downloadIds: listDownloadIds(files),
		remainingDownloadIds: listDownloadIds(remainingFiles),
		remainingPaths: remainingFiles.map(({ path }) => path),
	};
}

/** Reads all that the deletion of `entries` depends on. Rejects when one of their managers cannot be read. */
export async function readCleanupState(
	runtime: AppRuntime,
	entries: StorageEntry[],
): Promise<CleanupState> {
	const groups = [...groupBy(entries, ({ title }) => getLibraryKey(title)).values()];
	const limit = pLimit(MAX_CONCURRENT_TITLE_READS);
	const [titleStates, managers, clients, { audience, uncheckedIds }] = await Promise.all([
		Promise.all(groups.map((group) => limit(() => readTitle(runtime, group)))),
		readInstances(
			entries.map(({ title }) => title.instanceId),
			(instanceId) => readManager(runtime, instanceId),
		),
		readClients(runtime, [], ["torrent"]),
		readAudience(runtime),
	]).finally(() => limit.clearQueue());
	const allTorrents = [...clients.data.values()].flatMap(({ downloads }) => downloads);
	const torrentsByHash = groupBy(allTorrents, ({ joinKey }) => joinKey);
	const listTorrents = (downloadIds: string[]): Download[] =>
		[...new Set(downloadIds)].flatMap((downloadId) => torrentsByHash.get(downloadId) ?? []);

	function createTarget({
		downloadIds,
		remainingDownloadIds,
		remainingPaths,
		...state
	}: TitleState): CleanupTarget {
		const { instanceId } = state.title;
		const manager = managers.data.get(instanceId);
		if (!manager) throw managers.errors.get(instanceId);
		const plays = audience.getPlays(state.title);
		const viewings = plays.status === "matched" ? plays.viewings : [];
		const torrents = listTorrents(downloadIds);
		const holdsRemainingFile = ({ joinKey, contentPath }: Download) =>
			remainingDownloadIds.includes(joinKey) ||
			remainingPaths.some((path) => contentPath !== null && isWithinPath(path, contentPath));
		return {
			...state,
			manager,
			torrents,
			sharedTorrents: torrents.filter(holdsRemainingFile),
			requests: audience.listRequests(state.title),
			recentViewings: viewings.filter(
				({ lastPlayedAt }) => Date.now() - lastPlayedAt < RECENT_PLAY_MS,
			),
		};
	}

	const targets = titleStates.filter((state) => state !== null).map(createTarget);
	const sharedTorrents = new Set(targets.flatMap((target) => target.sharedTorrents));
	const removableRows = [...new Set(targets.flatMap(({ torrents }) => torrents))]
		.filter((torrent) => !sharedTorrents.has(torrent))
		.map(createDownloadRow);
	const removalState = await readRemovalState(runtime, removableRows);
	const uncheckedClientIds = [
		...new Set([...clients.uncheckedClientIds, ...removalState.uncheckedClientIds]),
	];
	return {
		targets,
		absentTitles: groups.filter((_group, index) => !titleStates[index]).map(([{ title }]) => title),
		allTorrents,
		removalState: { ...removalState, uncheckedClientIds },
		uncheckedAudienceIds: uncheckedIds,
	};
}
