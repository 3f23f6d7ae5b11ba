import type { FailureReason } from "~/models/failure";
import type { Download, TransferState } from "~/models/queue/download";
import type { DownloadDetail } from "~/models/queue/download-detail";
import type { DownloadClient, RetryOptions } from "../capabilities/download-client";
import { ServiceError } from "../http/service-error";
import { hasMoved, hasShareLimits, hasTagChange, isStopped, matchesSpeedLimit } from "./effects";
import { normalizePath } from "./fields";
import { confirmEffect, pollResult } from "./polling";

type ConfirmationOptions = {
	/** The current state of the downloads in `ids` that the client has. */
	readDownloads(ids: string[]): Promise<Download[]>;
	/** False when the client starts a forced download without reporting `Download.isForced`. */
	reportsForceStart?: boolean;
};

type Command<Args extends unknown[]> = (ids: string[], ...args: Args) => Promise<void>;

const ABSOLUTE_PATH_PATTERN = /^(\/|[a-z]:[\\/]|\\\\)/i;

function rejectInput(reason: FailureReason): never {
	throw new ServiceError("request_rejected", { reason });
}

/**
 * Adds the read-back to each write of `client` whose effect the shared models show. Every client can
 * accept a command and do nothing. `client` itself confirms additions and its other writes.
 */
export function confirmWrites(
	client: DownloadClient,
	{ readDownloads, reportsForceStart = true }: ConfirmationOptions,
): DownloadClient {
	const readTransfer = async () => (await client.listDownloads()).transfer;

	/** Throws `not_found` when the client has none of `ids`. */
	async function confirmEach(
		ids: string[],
		hasEffect: (downloads: Download[]) => boolean | Promise<boolean>,
	): Promise<void> {
		const result = await pollResult(async () => {
			const downloads = await readDownloads(ids);
			return downloads.length === 0 ? "not_found" : hasEffect(downloads);
		});
		if (result !== true) throw new ServiceError(result || "no_effect");
	}

	function confirmDownloads<Args extends unknown[]>(
		send: Command<Args>,
		hasEffect: (download: Download, ...args: Args) => boolean,
	): Command<Args> {
		return async (ids, ...args) => {
			if (!ids?.length) return;
			await send(ids, ...args);
			await confirmEach(ids, (downloads) =>
				downloads.every((download) => hasEffect(download, ...args)),
			);
		};
	}

	function confirmDetails<Args extends unknown[]>(
		send: Command<Args>,
		hasEffect: (detail: DownloadDetail, download: Download, ...args: Args) => boolean,
	): Command<Args> {
		return async (ids, ...args) => {
			if (!ids?.length) return;
			await send(ids, ...args);
			await confirmEach(ids, async (downloads) => {
				for (const download of downloads) {
					if (!hasEffect(await client.getDownloadDetail(download.id), download, ...args))
						return false;
				}
				return true;
			});
		};
	}

	function confirmTransfer<Value>(
		send: (value: Value) => Promise<void>,
		hasEffect: (transfer: TransferState, value: Value) => boolean,
	): (value: Value) => Promise<void> {
		return async (value) => {
			await send(value);
			await confirmEffect(async () => hasEffect(await readTransfer(), value));
		};
	}

	/** For a command whose effect cannot be read back. It throws when the command applies to none of `ids`. */
	function requireAny(
		send: Command<[]>,
		isApplicable: (download: Download) => boolean,
		reason: FailureReason,
	): Command<[]> {
		return async (ids) => {
			if (!ids?.length) return;
			const downloads = await readDownloads(ids);
			if (downloads.length === 0) throw new ServiceError("not_found");
			if (!downloads.some(isApplicable)) rejectInput(reason);
			await send(ids);
		};
	}

	/** A started download still reads as paused while the whole client is paused. */
	function confirmStarted(ids: string[]): Promise<void> {
		return confirmEach(ids, async (downloads) => {
			const stopped = downloads.filter(isStopped);
			if (stopped.length === 0) return true;
			return (
				stopped.every(({ state }) => state !== "failed") && (await readTransfer()).isPaused === true
			);
		});
	}

	async function retryDownload(id: string, options: RetryOptions = {}): Promise<void> {
		const [download] = await readDownloads([id]);
		if (!download) throw new ServiceError("not_found");
		const hasMissingFiles = download.problemCode === "missing_files";
		if (hasMissingFiles && !options.allowsRecheck) rejectInput("recheck_required");
		await client.retryDownload(id, { ...options, allowsRecheck: hasMissingFiles });
		// A Usenet job can return under another id or fail again at once, so its client confirms the retry.
		if (download.protocol === "torrent") await confirmStarted([id]);
	}

	/** Renaming the data of `download` to that of another download would overwrite or merge the files. */
	async function assertUnusedPath({ contentPath }: Download, name: string): Promise<void> {
		const targetPath = contentPath?.replace(/[^/]*$/, () => name);
		const { downloads } = await client.listDownloads();
		if (downloads.some((other) => other.contentPath === targetPath))
			rejectInput("download_name_taken");
	}

	const { changeTags, moveData, renameDownload, setFilePriority } = client;

	return {
		...client,
		retryDownload,
		pauseDownloads: confirmDownloads<[]>(client.pauseDownloads, (download) => isStopped(download)),

		async resumeDownloads(ids) {
			if (!ids?.length) return;
			await client.resumeDownloads(ids);
			await confirmStarted(ids);
		},

		async removeDownloads(ids, options) {
			if (!ids?.length) return;
			await client.removeDownloads(ids, options);
			await confirmEffect(async () => (await readDownloads(ids)).length === 0);
		},

		async moveInQueue(ids, move) {
			if (!ids?.length) return;
			const { downloads: before } = await client.listDownloads();
			await client.moveInQueue(ids, move);
			await confirmEffect(async () =>
				hasMoved(before, (await client.listDownloads()).downloads, ids, move),
			);
		},

		setForceStart: confirmDownloads(client.setForceStart, (download, isForced) =>
			reportsForceStart ? download.isForced === isForced : !(isForced && isStopped(download)),
		),
		setCategory:
			client.setCategory &&
			confirmDownloads(client.setCategory, (download, category) => download.category === category),
		setPriority:
			client.setPriority &&
			confirmDownloads(client.setPriority, (download, priority) => download.priority === priority),
		recheckDownloads:
			client.recheckDownloads &&
			requireAny(
				client.recheckDownloads,
				({ sizeBytes }) => sizeBytes > 0,
				"torrent_has_no_metadata",
			),
		reannounceDownloads:
			client.reannounceDownloads &&
			requireAny(client.reannounceDownloads, (download) => !isStopped(download), "torrent_stopped"),

		changeTags:
			changeTags &&
			confirmDownloads(async (ids, change) => {
				if (change.add.some((tag) => tag.includes(","))) rejectInput("tag_has_comma");
				await changeTags(ids, change);
			}, hasTagChange),

		setShareLimits:
			client.setShareLimits &&
			(async (ids, limits) => {
				if (!ids?.length) return;
				await client.setShareLimits?.(ids, limits);
				// A torrent can be absent here, because the client can remove it at the new limit.
				await confirmEffect(async () =>
					(await readDownloads(ids)).every((download) => hasShareLimits(download, limits)),
				);
			}),

		setTorrentSpeedLimits:
			client.setTorrentSpeedLimits &&
			confirmDetails(
				client.setTorrentSpeedLimits,
				({ swarm }, _download, { downloadBps, uploadBps }) =>
					swarm !== null &&
					matchesSpeedLimit(swarm.speedLimits.downloadBps, downloadBps) &&
					matchesSpeedLimit(swarm.speedLimits.uploadBps, uploadBps),
			),
		setSequential:
			client.setSequential &&
			confirmDetails(
				client.setSequential,
				({ swarm }, _download, isSequential) => swarm?.isSequential === isSequential,
			),

		moveData:
			moveData &&
			confirmDetails(
				async (ids, directory: string) => {
					if (!ABSOLUTE_PATH_PATTERN.test(directory.trim())) rejectInput("directory_not_absolute");
					await moveData(ids, directory.trim().replace(/([^:/\\])[/\\]+$/, "$1"));
				},
				(detail, { activity }, directory) =>
					activity === "moving" ||
					normalizePath(detail.directory) === normalizePath(directory.trim()),
			),

		setFilePriority:
			setFilePriority &&
			(async (id, fileIndexes, priority) => {
				// Transmission reads an empty list of indexes as all files.
				if (fileIndexes.length === 0) return;
				await setFilePriority(id, fileIndexes, priority);
				const indexes = new Set(fileIndexes);
				await confirmEffect(async () => {
					const { files } = await client.getDownloadDetail(id);
					return files.every((file) => !indexes.has(file.index) || file.priority === priority);
				});
			}),

		renameDownload:
			renameDownload &&
			(async (id, input) => {
				const name = input.trim();
				if (/^\.*$|[\\/]/.test(name)) rejectInput("invalid_download_name");
				const [before] = await readDownloads([id]);
				if (!before) throw new ServiceError("not_found");
				if (before.name === name) return;
				if (client.renamesData) await assertUnusedPath(before, name);
				await renameDownload(id, name);
				// Usenet clients replace the characters that a directory name cannot have.
				await confirmEach([id], ([after]) => after?.name !== before.name);
			}),

		setSpeedLimit: confirmTransfer(client.setSpeedLimit, ({ speedLimitBps }, limitBps) =>
			matchesSpeedLimit(speedLimitBps, limitBps),
		),
		setUploadLimit:
			client.setUploadLimit &&
			confirmTransfer(client.setUploadLimit, ({ uploadLimitBps }, limitBps) =>
				matchesSpeedLimit(uploadLimitBps, limitBps),
			),
		setAlternativeSpeed:
			client.setAlternativeSpeed &&
			confirmTransfer(
				client.setAlternativeSpeed,
				(transfer, isOn) => transfer.isAlternativeSpeedOn === isOn,
			),
		setClientPaused:
			client.setClientPaused &&
			confirmTransfer(
				client.setClientPaused,
				(transfer, isPaused) => transfer.isPaused === isPaused,
			),
		pauseClientFor:
			client.pauseClientFor &&
			confirmTransfer(
				client.pauseClientFor,
				({ isPaused, resumesAt }) => isPaused === true && resumesAt !== null,
			),
	};
}
