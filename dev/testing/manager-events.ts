import type { ManagerState } from "../fake-servers/manager/fake-manager";

export function completeDownload(download: { sizeBytes: number }): void {
	const downloadedBytes = download.sizeBytes;
	Object.assign(download, { state: "completed", completedAt: Date.now(), downloadedBytes });
}

/** A manual import has no download id. Resolves when its webhooks are delivered. */
export function importEpisodeManually(
	{ library, activity }: ManagerState,
	titleName: string,
	episodeIndex: number,
): Promise<void> {
	const title = library.getByName(titleName);
	const episodes = title.items.slice(episodeIndex, episodeIndex + 1);
	return activity.recordEvent("imported", activity.getBestRelease(title, episodes), "");
}
