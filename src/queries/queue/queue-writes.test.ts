import { runWrite } from "~/queries/create-write";
import { describeReport } from "~/queries/write-text";
import type { FakeRadarr } from "../../../dev/fake-servers/radarr/server";
import { getFakeDownload } from "../../../dev/testing/fake-downloads";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { connectQueueDevice } from "../../../dev/testing/queue-device";
import { retryDownloadWrite, retryImportWrite, stopTrackingWrite } from "./queue-writes";

const fakes = setUpFakeStack();

const getDownload = (name: string) => getFakeDownload(fakes.stack, name);

function assertPresent<Value>(value: Value | null): Value {
	if (value === null) throw new Error("Expected a value, received null");
	return value;
}

test("retrying a stalled torrent restarts it", async () => {
	const { runtime, queue } = await connectQueueDevice(fakes.stack, "radarr", "qbittorrent");
	await runWrite(runtime, retryDownloadWrite, {
		download: assertPresent(queue.getRow("Whiteout").download),
	});
	expect(getDownload("Whiteout").state).toBe("downloading");
});

test("a retry that leaves the import stuck says so", async () => {
	const { runtime, queue } = await connectQueueDevice(fakes.stack, "radarr");
	const item = assertPresent(queue.getRow("Salt & Ember").item);
	const report = await runWrite(runtime, retryImportWrite, item);
	expect(describeReport(runtime.store, retryImportWrite, item, report)?.title).toBe(
		"The import is still stuck",
	);
});

describe.each(["", "imported"])(
	"Stop tracking with the post-import category %j",
	(postImportCategory) => {
		async function stopTracking() {
			const { activity } = fakes.stack.getService<FakeRadarr>("radarr");
			activity.settings.postImportCategory = postImportCategory;
			const { runtime, queue } = await connectQueueDevice(fakes.stack, "radarr", "qbittorrent");
			const { key, item } = queue.getRow("Whiteout");
			await runWrite(runtime, stopTrackingWrite, { key, item: assertPresent(item) });
			return activity;
		}

		test("takes the torrent out of the manager's queue", async () => {
			const activity = await stopTracking();
			expect(activity.listTracked().map(({ download }) => download)).not.toContain(
				getDownload("Whiteout"),
			);
		});

		test("leaves the torrent in its client", async () => {
			await stopTracking();
			expect(getDownload("Whiteout").category).toBe(postImportCategory || "movies");
		});
	},
);

test("a poll keeps the identity of an unchanged row when an earlier row disappears", async () => {
	const { queue } = await connectQueueDevice(fakes.stack, "radarr", "qbittorrent");
	const row = queue.getRow("Whiteout");
	fakes.stack.downloads.remove(getDownload("Salt"), false);
	fakes.stack.downloads.remove(getDownload("debian"), false);
	await queue.poll();
	expect(queue.getRow("Whiteout")).toBe(row);
});
