import { connectFakeClient } from "../../../dev/testing/fake-download-client";
import { runWithFastClock } from "../../../dev/testing/fast-clock";
import { setUpFakeStack } from "../../../dev/testing/node-stack";

const fakes = setUpFakeStack();

const addTorrent = () =>
	fakes.stack.downloads.add({ client: "qbittorrent", name: "torrent", sizeBytes: 9e9 });
const connectClient = () => connectFakeClient(fakes, "qbittorrent");

test.each([
	["stop", (id: string) => connectClient().pauseDownloads([id])],
	["delete", (id: string) => connectClient().removeDownloads([id], { deleteData: false })],
	["setCategory", (id: string) => connectClient().setCategory?.([id], "tv")],
	["topPrio", (id: string) => connectClient().moveInQueue([id], "top")],
	["setForceStart", (id: string) => connectClient().setForceStart([id], true)],
	["addTags", (id: string) => connectClient().changeTags?.([id], { add: ["keep"], remove: [] })],
	["setShareLimits", (id: string) => connectClient().setShareLimits?.([id], { ratio: 2 })],
	["setLocation", (id: string) => connectClient().moveData?.([id], "/data/other")],
	["rename", (id: string) => connectClient().renameDownload?.(id, "other")],
	["filePrio", (id: string) => connectClient().setFilePriority?.(id, [0], "skip")],
	["setUploadLimit", () => connectClient().setUploadLimit?.(50_000)],
])("reports no effect when the client accepts %s and does nothing", async (match, sendWrite) => {
	const { id } = addTorrent();
	fakes.stack.setFault("qbittorrent", { type: "status", status: 200, body: "", match });
	await expect(runWithFastClock(() => sendWrite(id))).rejects.toMatchObject({ kind: "no_effect" });
});

test("reports a write as unconfirmed when its result cannot be read", async () => {
	const { id } = addTorrent();
	fakes.stack.setFault("qbittorrent", { type: "status", status: 500, match: "maindata" });
	await expect(connectClient().pauseDownloads([id])).rejects.toMatchObject({ kind: "unconfirmed" });
});

test.each([
	[
		"tag_has_comma",
		(id: string) => connectClient().changeTags?.([id], { add: ["a,b"], remove: [] }),
	],
	["directory_not_absolute", (id: string) => connectClient().moveData?.([id], "movies")],
	["invalid_download_name", (id: string) => connectClient().renameDownload?.(id, "../other")],
])("refuses input as %s without a request", async (reason, sendWrite) => {
	await expect(sendWrite(addTorrent().id)).rejects.toMatchObject({ failure: { reason } });
	expect(fakes.stack.listRequests("qbittorrent")).toEqual([]);
});
