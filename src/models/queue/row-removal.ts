import type { CrossSeed } from "./cross-seeds";
import type { Download } from "./download";
import type { QueueRemoval, RemovalSettings } from "./queue-item";
import type { ManagedItem, QueueRow } from "./queue-row";

export type RemovalChoices = {
	deleteData: boolean;
	blocklist: "none" | "blocklist" | "blocklist_and_search";
	/** Whether a removal of several rows includes the torrents that still owe seeding. */
	includesOwed: boolean;
};

export const DEFAULT_REMOVAL_CHOICES: RemovalChoices = {
	deleteData: false,
	blocklist: "none",
	includesOwed: false,
};

/** A selected row as its services report it now. `download` and `item` are null when they have gone. */
export type RemovalTarget = Pick<QueueRow, "download" | "item" | "isAmbiguous"> & {
	/** The row as the user selected it. */
	row: QueueRow;
	/** An instance of the row that could not be read. */
	unreadableInstanceId: string | null;
	/** The settings of the item's manager. Null when they could not be read. */
	settings: RemovalSettings | null;
	/** The manager's history record of grabbing the download, without which it cannot blocklist. */
	grabRecordId: number | null;
	crossSeeds: CrossSeed[];
	/** The torrents whose files can be symbolic links to those of `download`. */
	linkCandidates: Download[];
};

type RemovalEffect =
	| "files_kept"
	| "finished_files_kept"
	| "files_deleted"
	| "stays_in_client"
	| "nothing_downloaded"
	| "already_gone";

/** The requests that remove one row, in the order in which they are sent. */
export type RowRemoval = {
	target: RemovalTarget;
	effect: RemovalEffect;
	clientRequest: { deleteData: boolean } | null;
	managerRequest: QueueRemoval | null;
	/** `history` marks the grab record as failed, which never deletes data. */
	blocklistMethod: "queue" | "history" | null;
	/** `automatic`: the user chose no search, and the manager's own setting starts one. */
	search: "requested" | "automatic" | null;
};

/** Whether `RemovalChoices.deleteData` changes what happens to the target's files. */
export function canChooseDataRemoval({ row, download, item, isAmbiguous }: RemovalTarget): boolean {
	if (item?.stage === "delayed" || download?.dataRemoval === "always") return false;
	if (download) return download.dataRemoval !== "never" || item?.removalDeletesData === true;
	// An ambiguous item's downloads have their own rows, whose removal checks for cross-seeds.
	return !row.download && !isAmbiguous && item?.removalDeletesData === true;
}

/** Whether blocklisting through the queue can make the manager delete the download's data. */
function deletesWhenBlocklisted({ download, settings }: RemovalTarget, item: ManagedItem): boolean {
	const client = settings?.clients.find(({ name }) => name === item.clientLabel);
	if (client?.removesFailed === false) return false;
	if (item.protocol !== "torrent") return true;
	const canBeAtSeedLimit = [item.state, download?.state].some(
		(state) => state === "completed" || state === "paused",
	);
	return canBeAtSeedLimit && client?.removesCompleted !== false;
}

function planBlocklist(
	target: RemovalTarget,
	{ blocklist }: RemovalChoices,
	effect: RemovalEffect,
): Pick<RowRemoval, "blocklistMethod" | "search"> {
	const { item, grabRecordId, settings } = target;
	const isDelayed = item?.stage === "delayed";
	if (blocklist === "none" || !item?.canBlocklist || (grabRecordId === null && !isDelayed))
		return { blocklistMethod: null, search: null };
	const search = blocklist === "blocklist_and_search" && item.title ? "requested" : null;
	if (isDelayed || effect === "files_deleted" || !deletesWhenBlocklisted(target, item))
		return { blocklistMethod: "queue", search };
	const redownloadsFailed = settings?.redownloadsFailed ?? true;
	return { blocklistMethod: "history", search: search ?? (redownloadsFailed ? "automatic" : null) };
}

function getEffect(target: RemovalTarget, choices: RemovalChoices): RemovalEffect {
	const { row, download, item, isAmbiguous } = target;
	if (item?.stage === "delayed") return "nothing_downloaded";
	if (download?.dataRemoval === "always") return "files_deleted";
	if (choices.deleteData && canChooseDataRemoval(target)) return "files_deleted";
	if (download?.dataRemoval === "unfinished_files") return "finished_files_kept";
	if (download) return "files_kept";
	if (!item || row.download) return "already_gone";
	// Listenarr keeps a torrent's data. A Usenet client can delete a job's files by itself.
	const managerKeepsData = !item.removalDeletesData && item.protocol === "torrent";
	return managerKeepsData && !isAmbiguous ? "files_kept" : "stays_in_client";
}

/**
 * The request to the client is sent first, so that its failure leaves the manager tracking the download. The manager
 * removes the download itself only when no connected client can give the chosen effect.
 */
export function planRowRemoval(target: RemovalTarget, choices: RemovalChoices): RowRemoval {
	const { download, item } = target;
	const effect = getEffect(target, choices);
	const deleteData = effect === "files_deleted";
	const usesClient = download !== null && !(deleteData && download.dataRemoval === "never");
	const { blocklistMethod, search } = planBlocklist(target, choices, effect);
	return {
		target,
		effect,
		clientRequest: usesClient ? { deleteData } : null,
		managerRequest: item && {
			removeFromClient: !usesClient && (deleteData || effect === "files_kept"),
			changeCategory: effect === "stays_in_client" && !item.title && item.hasPostImportCategory,
			blocklist: blocklistMethod === "queue",
		},
		blocklistMethod,
		search,
	};
}

/** Servarr can ignore only a download that it matched to a title, or else move it to another category. */
export function canStopTracking(item: ManagedItem): boolean {
	if (item.stage === "delayed") return false;
	return item.title !== null || item.hasPostImportCategory || !item.removalDeletesData;
}
