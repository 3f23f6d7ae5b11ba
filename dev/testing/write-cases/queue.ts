import type { QueueRow } from "~/models/queue/queue-row";
import { runWrite } from "~/queries/create-write";
import { setAllPausedWrite, setPausedWrite } from "~/queries/queue/pause-writes";
import { getDownloadsQuery, getQueueItemsQuery } from "~/queries/queue/queue";
import {
	grabItemWrite,
	retryDownloadWrite,
	retryImportWrite,
	stopTrackingWrite,
} from "~/queries/queue/queue-writes";
import { removeRowsWrite } from "~/queries/queue/removal-writes";
import { setTrackerRuleWrite } from "~/queries/queue/tracker-rule-writes";
import { trackerRulesAtom } from "~/state/queue";
import type { FakeRadarr } from "../../fake-servers/radarr/server";
import { observeDownload, QueueDriver, readDownload, readRow } from "../queue-device";
import {
	type DeviceWriteCase,
	observeValue,
	type WriteCase,
	type WriteCaseContext,
} from "../write-case";

function observeStage({ instanceIds }: WriteCaseContext, name: string) {
	return observeValue(
		(device) => getQueueItemsQuery(device, instanceIds.radarr),
		(items) => items.find(({ title }) => title?.title === name)?.stage ?? "absent",
	);
}

function assertManaged({ key, item }: QueueRow) {
	if (!item) throw new Error(`The row with key=${key} has no item`);
	return { key, item };
}

async function prepareRemoval(context: WriteCaseContext, name: string) {
	const rows = [await readRow(context.runtime, name)];
	const plan = await new QueueDriver(context.runtime).planRemoval(rows);
	return () => runWrite(context.runtime, removeRowsWrite.write, plan);
}

export const WRITE_CASES: WriteCase[] = [
	{
		write: setPausedWrite,
		fakes: ["qbittorrent"],
		requestPattern: /torrents\/stop/,
		async prepare({ runtime }) {
			const row = await readRow(runtime, "debian");
			const download = await readDownload(runtime, "debian");
			const send = (action: "pause" | "resume") =>
				runWrite(runtime, setPausedWrite, { rows: [row], action });
			return {
				send: () => send("pause"),
				observed: observeDownload(download, ({ state }) => state),
				before: "downloading",
				after: "paused",
				secondTap: { send: () => send("resume"), after: "downloading" },
			};
		},
	},
	{
		write: setAllPausedWrite,
		fakes: ["qbittorrent"],
		requestPattern: /torrents\/stop/,
		async prepare({ runtime, instanceIds }) {
			const download = await readDownload(runtime, "debian");
			const send = (action: "pause" | "resume") =>
				runWrite(runtime, setAllPausedWrite, { instanceIds: [instanceIds.qbittorrent], action });
			return {
				send: () => send("pause"),
				observed: observeDownload(download, ({ state }) => state),
				before: "downloading",
				after: "paused",
				secondTap: { send: () => send("resume"), after: "downloading" },
			};
		},
	},
	{
		write: removeRowsWrite,
		variant: "from a client",
		fakes: ["qbittorrent"],
		requestPattern: /torrents\/delete/,
		async prepare(context) {
			const send = await prepareRemoval(context, "debian");
			return {
				send,
				observed: observeValue(
					(device) => getDownloadsQuery(device, context.instanceIds.qbittorrent),
					({ downloads }) => downloads.some(({ name }) => name.startsWith("debian")),
				),
				before: true,
				after: false,
				secondTap: { send, after: false },
			};
		},
	},
	{
		write: removeRowsWrite,
		variant: "from a manager",
		fakes: ["radarr"],
		requestPattern: /^DELETE .*\/queue/,
		async prepare(context) {
			const send = await prepareRemoval(context, "Whiteout");
			return {
				send,
				observed: observeStage(context, "Whiteout"),
				before: "downloading",
				after: "absent",
				secondTap: { send, after: "absent" },
			};
		},
	},
	{
		write: stopTrackingWrite,
		fakes: ["radarr"],
		requestPattern: /^DELETE .*\/queue/,
		async prepare(context) {
			const input = assertManaged(await readRow(context.runtime, "Whiteout"));
			const send = () => runWrite(context.runtime, stopTrackingWrite, input);
			return {
				send,
				observed: observeStage(context, "Whiteout"),
				before: "downloading",
				after: "absent",
				secondTap: { send, after: "absent" },
			};
		},
	},
	{
		write: retryDownloadWrite,
		fakes: ["qbittorrent"],
		requestPattern: /torrents\/reannounce/,
		async prepare({ runtime }) {
			const download = await readDownload(runtime, "Whiteout");
			const send = () => runWrite(runtime, retryDownloadWrite, { download });
			return {
				send,
				observed: observeDownload(download, ({ activity }) => activity),
				hasOverlay: false,
				before: "stalled",
				after: null,
				secondTap: { send, after: null },
			};
		},
	},
	{
		write: retryImportWrite,
		fakes: ["radarr"],
		requestPattern: /^POST .*\/command/,
		async prepare(context) {
			const { item } = assertManaged(await readRow(context.runtime, "Salt & Ember"));
			for (const tracked of context.stack.getService<FakeRadarr>("radarr").activity.listTracked())
				tracked.isImportableOnRetry = true;
			const send = () => runWrite(context.runtime, retryImportWrite, item);
			return {
				send,
				observed: observeStage(context, "Salt & Ember"),
				hasOverlay: false,
				before: "importing",
				after: "absent",
				secondTap: { send, after: "absent" },
			};
		},
	},
	{
		write: grabItemWrite,
		fakes: ["radarr"],
		requestPattern: /^POST .*\/queue\/grab/,
		async prepare(context) {
			const { activity, library } = context.stack.getService<FakeRadarr>("radarr");
			const title = library.getByName("Low Tide");
			activity.delayRelease(activity.getBestRelease(title, title.items));
			const { item } = assertManaged(await readRow(context.runtime, "Low Tide"));
			const send = () => runWrite(context.runtime, grabItemWrite, item);
			return {
				send,
				observed: observeStage(context, "Low Tide"),
				hasOverlay: false,
				before: "delayed",
				after: "downloading",
				secondTap: { send, after: "downloading" },
			};
		},
	},
];

export const DEVICE_WRITE_CASES: DeviceWriteCase[] = [
	{
		write: setTrackerRuleWrite,
		fakes: [],
		async prepare({ runtime }) {
			const target = { ratio: 1, seedTimeSeconds: null, requiresBoth: false };
			return {
				send: () => runWrite(runtime, setTrackerRuleWrite, { host: "tracker.example", target }),
				readValue: ({ store }) => store.get(trackerRulesAtom),
				before: {},
				after: { "tracker.example": target },
			};
		},
	},
];
