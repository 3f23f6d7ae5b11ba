import type { QueueRemoval } from "./queue-item";
import type { QueueRow } from "./queue-row";

export type RemovalChoices = { deleteData: boolean; blocklist: QueueRemoval["blocklist"] };

/** What a removal does to the download's files. */
type RemovalEffect = "files_kept" | "files_deleted" | "stays_in_client" | "nothing_downloaded";

type RemovalPlan = {
	/** The request to the manager, which goes first. */
	manager: QueueRemoval | null;
	/** The request to the client, unless the manager removes the download from it. */
	client: { deleteData: boolean } | null;
	effect: RemovalEffect;
};

/** Whether `RemovalChoices.deleteData` changes what happens to the row's files. */
export function canChooseDataRemoval({ download, item }: QueueRow): boolean {
	if (item?.stage === "delayed" || download?.dataRemoval === "always") return false;
	return download?.dataRemoval === "optional" || item?.removalDeletesData === true;
}

function getEffect({ download, item }: QueueRow, deleteData: boolean): RemovalEffect {
	if (item?.stage === "delayed") return "nothing_downloaded";
	if (deleteData || download?.dataRemoval === "always") return "files_deleted";
	return !download && item?.removalDeletesData ? "stays_in_client" : "files_kept";
}

/** The manager removes the download from its client only when that treats the data as the user chose. */
export function planRemoval(row: QueueRow, choices: RemovalChoices): RemovalPlan {
	const { item, download } = row;
	const deleteData = choices.deleteData && canChooseDataRemoval(row);
	const removeFromClient = item?.removalDeletesData === deleteData;
	return {
		manager: item && {
			removeFromClient,
			blocklist: item.canBlocklist ? choices.blocklist : "none",
		},
		client: download && !removeFromClient ? { deleteData } : null,
		effect: getEffect(row, deleteData),
	};
}
