import { formatReleaseTitle } from "../fake-servers/catalog/catalog";
import type { FakeDownload } from "../fake-servers/download-store";
import { formatDownloadId } from "../fake-servers/manager/activity";
import { sumSizes } from "../fake-servers/manager/library";
import type { FakeServarrManager } from "../fake-servers/servarr/manager";
import type { FakeStack } from "../fake-servers/stack";

/** A private torrent that has reached its ratio limit. */
export const MET_GOAL = {
	isPrivate: true,
	trackerHost: "openreel.example",
	ratio: 2,
	ratioLimit: 1,
	isSeeding: false,
};

export const OWED_GOAL = { ...MET_GOAL, ratio: 0.2, isSeeding: true };

/** Adds a completed torrent to qBittorrent, and makes it the source of every file of the title. */
export async function addImportedTorrent(
	stack: FakeStack,
	managerName: "sonarr" | "radarr" | "radarr4k",
	titleName: string,
	fields: Partial<FakeDownload> = MET_GOAL,
): Promise<FakeDownload> {
	const { library, activity } = stack.getService<FakeServarrManager>(managerName);
	const title = library.getByName(titleName);
	const items = title.items.filter(({ hasFile }) => hasFile);
	const sizeBytes = sumSizes(items);
	const download = stack.downloads.add({
		client: "qbittorrent",
		name: `${formatReleaseTitle(titleName)}.${items[0]?.quality}-ORBIT`,
		state: "completed",
		sizeBytes,
		downloadedBytes: sizeBytes,
		...fields,
	});
	await activity.recordEvent(
		"imported",
		activity.getBestRelease(title, items),
		formatDownloadId(download),
	);
	return download;
}
