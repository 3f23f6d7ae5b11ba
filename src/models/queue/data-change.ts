import type { WritePlan } from "~/models/write-plan";
import { type CrossSeed, getSaveDirectory } from "./cross-seeds";
import type { Download } from "./download";
import type { ShareLimitAction, ShareLimits } from "./download-torrent";
import { getDownloadKey } from "./queue-row";
import { findSeedingDebt, type SeedingDebt, type TrackerRules } from "./seeding-goal";

/** A change that can break other torrents or delete data. */
export type DataChange =
	| { type: "move"; directory: string }
	| { type: "rename"; name: string }
	| { type: "share_limits"; limits: Partial<ShareLimits> };

export type DataChangeState = {
	download: Download;
	/** All downloads of the same client. */
	clientDownloads: Download[];
	crossSeeds: CrossSeed[];
	linkCandidates: Download[];
	uncheckedClientIds: string[];
	renamesData: boolean;
	shareLimitAction: ShareLimitAction;
	trackerRules: TrackerRules;
};

export type DataChangePlan = WritePlan & {
	download: Download;
	change: DataChange;
	/** The data gets a new path on disk. */
	movesData: boolean;
	/** What the client does at the new share limit. Null for another change, and without a limit. */
	limitAction: ShareLimitAction | null;
	isLimitReached: boolean;
	/** The tracker's rule that the torrent has not met, when the new limit ends its seeding at once. */
	debt: SeedingDebt | null;
	brokenTorrents: { download: Download; debt: SeedingDebt | null }[];
	/** The torrents that break if their files are symbolic links to those of `download`. */
	linkCandidates: Download[];
	/** The torrents whose data is at the new path, and can be overwritten. */
	overwrittenTorrents: Download[];
	uncheckedClientIds: string[];
};

function getNewContentPath(
	{ download, renamesData }: DataChangeState,
	change: DataChange,
): string | null {
	const directory = getSaveDirectory(download);
	if (change.type === "rename") return renamesData ? `${directory}/${change.name}` : null;
	if (change.type !== "move") return null;
	const name = download.contentPath?.split("/").at(-1) ?? download.name;
	return `${change.directory.replaceAll("\\", "/").replace(/\/$/, "")}/${name}`;
}

function isLimitReached({ torrent }: Download, limits: Partial<ShareLimits>): boolean {
	return (["ratio", "seedTimeSeconds"] as const).some((field) => {
		const limit = limits[field];
		return torrent !== null && typeof limit === "number" && torrent[field] >= limit;
	});
}

function findRuleDebt(download: Download, rules: TrackerRules): SeedingDebt | null {
	const shareLimits = { ratio: "global", seedTimeSeconds: "global" } as const;
	const torrent = download.torrent && { ...download.torrent, shareLimits };
	return findSeedingDebt({ ...download, torrent }, rules);
}

export function planDataChange(state: DataChangeState, change: DataChange): DataChangePlan {
	const { download, trackerRules } = state;
	const newContentPath = getNewContentPath(state, change);
	const movesData = newContentPath !== null && newContentPath !== download.contentPath;
	const limits = change.type === "share_limits" ? change.limits : {};
	const hasLimit = Object.values(limits).some((limit) => limit !== "unlimited");
	const limitAction = hasLimit ? state.shareLimitAction : null;
	const isReached = isLimitReached(download, limits);
	const deletesData = limitAction === "remove_with_data";
	const movesOrDeletesData = movesData || deletesData;
	const brokenTorrents = (movesOrDeletesData ? state.crossSeeds : []).map((crossSeed) => ({
		download: crossSeed.download,
		debt: findSeedingDebt(crossSeed.download, trackerRules),
	}));
	const overwrittenTorrents = state.clientDownloads.filter(
		({ contentPath }) => movesData && contentPath === newContentPath,
	);
	const debt =
		isReached && limitAction !== "continue" ? findRuleDebt(download, trackerRules) : null;
	const linkCandidates = movesOrDeletesData ? state.linkCandidates : [];
	const uncheckedClientIds = movesOrDeletesData ? state.uncheckedClientIds : [];
	return {
		download,
		change,
		movesData,
		limitAction,
		isLimitReached: isReached,
		debt,
		brokenTorrents,
		linkCandidates,
		overwrittenTorrents,
		uncheckedClientIds,
		deletionKeys: [...(deletesData ? [download] : []), ...overwrittenTorrents].map(getDownloadKey),
		warningKeys: [
			...brokenTorrents.map((torrent) => `broken/${getDownloadKey(torrent.download)}`),
			...linkCandidates.map((candidate) => `link/${getDownloadKey(candidate)}`),
			...uncheckedClientIds.map((instanceId) => `unchecked/${instanceId}`),
			...(limitAction === "remove" ? ["removal"] : []),
			...(debt ? ["debt"] : []),
		],
	};
}
