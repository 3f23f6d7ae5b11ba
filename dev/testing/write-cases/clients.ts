import { runWrite } from "~/queries/create-write";
import { getHealthIssuesQuery } from "~/queries/instances/health";
import {
	addDownloadsWrite,
	changeTransferWrite,
	clearWarningsWrite,
} from "~/queries/queue/client-writes";
import { changeDataWrite } from "~/queries/queue/data-change-writes";
import { changeDownloadsWrite } from "~/queries/queue/download-writes";
import { getDownloadsQuery } from "~/queries/queue/queue";
import type { FakeSabnzbd } from "../../fake-servers/sabnzbd/server";
import { observeDownload, readDownload } from "../queue-device";
import { readPlan } from "../send-planned";
import { observeValue, type WriteCase } from "../write-case";

const MAGNET_LINK = `magnet:?xt=urn:btih:${"1".repeat(40)}&dn=added`;

export const WRITE_CASES: WriteCase[] = [
	{
		write: changeDownloadsWrite,
		fakes: ["qbittorrent"],
		requestPattern: /torrents\/setCategory/,
		async prepare({ runtime }) {
			const download = await readDownload(runtime, "debian");
			const setCategory = (category: string) =>
				runWrite(runtime, changeDownloadsWrite, {
					downloads: [download],
					change: { type: "category", category },
				});
			return {
				send: () => setCategory("music"),
				observed: observeDownload(download, ({ category }) => category),
				before: "linux",
				after: "music",
				secondTap: { send: () => setCategory("tv"), after: "tv" },
			};
		},
	},
	{
		write: changeDataWrite,
		fakes: ["qbittorrent"],
		requestPattern: /torrents\/rename/,
		async prepare({ runtime }) {
			const download = await readDownload(runtime, "debian");
			const plan = await readPlan(runtime, changeDataWrite, download, {
				type: "rename",
				name: "first",
			});
			const renameTo = (name: string) =>
				runWrite(runtime, changeDataWrite.write, { ...plan, change: { type: "rename", name } });
			return {
				send: () => renameTo("first"),
				observed: observeDownload(download, ({ name }) => name),
				hasOverlay: false,
				before: download.name,
				after: "first",
				secondTap: { send: () => renameTo("second"), after: "second" },
			};
		},
	},
	{
		write: changeTransferWrite,
		fakes: ["qbittorrent"],
		requestPattern: /setDownloadLimit/,
		async prepare({ runtime, instanceIds: { qbittorrent: instanceId } }) {
			const setLimit = (limitBps: number | null) =>
				runWrite(runtime, changeTransferWrite, {
					instanceId,
					change: { type: "download_limit", limitBps },
				});
			return {
				send: () => setLimit(1_024_000),
				observed: observeValue(
					(device) => getDownloadsQuery(device, instanceId),
					({ transfer }) => transfer.speedLimitBps,
				),
				before: null,
				after: 1_024_000,
				secondTap: { send: () => setLimit(null), after: null },
			};
		},
	},
	{
		write: clearWarningsWrite,
		fakes: ["sabnzbd"],
		requestPattern: /name=clear/,
		async prepare({ runtime, stack, instanceIds: { sabnzbd: instanceId } }) {
			stack
				.getService<FakeSabnzbd>("sabnzbd")
				.warnings.push({ type: "WARNING", text: "The disk is nearly full" });
			const send = () => runWrite(runtime, clearWarningsWrite, { instanceId });
			return {
				send,
				observed: observeValue(
					(device) => getHealthIssuesQuery(device, instanceId),
					(issues) => issues.length > 0,
				),
				before: true,
				after: false,
				secondTap: { send, after: false },
			};
		},
	},
	{
		write: addDownloadsWrite,
		fakes: ["qbittorrent"],
		requestPattern: /torrents\/add/,
		async prepare({ runtime, instanceIds: { qbittorrent: id } }) {
			const send = () =>
				runWrite(runtime, addDownloadsWrite, {
					instance: { id, name: "qBittorrent" },
					sources: [{ type: "link", url: MAGNET_LINK }],
					options: { category: null },
				});
			return {
				send,
				observed: observeValue(
					(device) => getDownloadsQuery(device, id),
					({ downloads }) => downloads.filter(({ name }) => name === "added").length,
				),
				hasOverlay: false,
				before: 0,
				after: 1,
				secondTap: { send, after: 1 },
			};
		},
	},
];
