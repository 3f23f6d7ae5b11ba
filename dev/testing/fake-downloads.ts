import type { FakeDownload } from "../fake-servers/download-store";
import type { FakeSonarr } from "../fake-servers/sonarr/server";
import type { FakeStack } from "../fake-servers/stack";

/** The first download whose name starts with `name`. The record is live. */
export function getFakeDownload(stack: FakeStack, name: string): FakeDownload {
	const download = stack.downloads.list().find((other) => other.name.startsWith(name));
	if (!download) throw new Error(`The stack has no download with name=${name}`);
	return download;
}

/** Each removal, with the first word of its download's name. */
export function listRemovals(stack: FakeStack): [name: string, deletedData: boolean][] {
	return stack.downloads.removals.map(({ download, deletedData }) => [
		download.name.split(/[.-]/)[0] ?? "",
		deletedData,
	]);
}

/** Adds a completed SABnzbd job for "Basalt" that Sonarr does not import by itself. */
export function addBlockedImport(stack: FakeStack): FakeDownload {
	return stack.getService<FakeSonarr>("sonarr").addDownload({
		title: "Basalt",
		client: "sabnzbd",
		state: "completed",
		progress: 1,
		isImportBlocked: true,
	}).download;
}
