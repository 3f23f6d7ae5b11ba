import { type QueryKey, useMutation } from "@tanstack/react-query";
import type { DownloadClient } from "~/api/capabilities/download-client";
import { toFailure } from "~/api/http/service-error";
import type { Download, DownloadList, TransferState } from "~/models/queue/download";
import type { DownloadDetail, FilePriority, QueueMove } from "~/models/queue/download-detail";
import type { AddOutcome, DownloadSource } from "~/models/queue/download-source";
import { getClient } from "~/queries/instance-query";
import { type AppRuntime, useRuntime } from "~/runtime/app-runtime";
import { getDownloadDetailQuery, type LoadedDetail } from "./download-detail";
import { getDownloadsQuery, refreshQueues } from "./queue";

/** The expected effect of a command on one query. */
type CacheUpdate<Data> = { queryKey: QueryKey; updateData(data: Data): Data };

/**
 * Shows `expected` at once. After a success the next poll confirms it: an immediate read could still
 * return the old value. A failure reverts it, and after a timeout a new read decides.
 */
async function sendOptimistically<Data>(
	{ queryClient }: AppRuntime,
	{ queryKey, updateData }: CacheUpdate<Data>,
	sendCommand: () => Promise<unknown>,
): Promise<void> {
	async function setData(getData: (data: Data) => Data): Promise<void> {
		await queryClient.cancelQueries({ queryKey });
		const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
		queryClient.setQueryData<Data>(queryKey, (data) => data && getData(data), { updatedAt });
	}
	const previous = queryClient.getQueryData<Data>(queryKey);
	await setData(updateData);
	try {
		await sendCommand();
		await setData(updateData);
	} catch (error) {
		if (previous && toFailure(error).kind !== "timeout") await setData(() => previous);
		queryClient.invalidateQueries({ queryKey });
		throw error;
	}
}

/** The commands of one download client, other than pause, resume and remove. */
export function createClientCommands(runtime: AppRuntime, instanceId: string) {
	const listKey = getDownloadsQuery(runtime, instanceId).queryKey;
	const getDownloadClient = () => getClient(runtime, instanceId, "downloads");
	type Command = (client: DownloadClient) => Promise<unknown> | undefined;

	function sendCommand<Data>(expected: CacheUpdate<Data>, command: Command): Promise<void> {
		return sendOptimistically(runtime, expected, async () => command(await getDownloadClient()));
	}

	function changeTransfer(changes: Partial<TransferState>, command: Command): Promise<void> {
		const updateData = (list: DownloadList) => ({
			...list,
			transfer: { ...list.transfer, ...changes },
		});
		return sendCommand({ queryKey: listKey, updateData }, command);
	}

	function changeDownload(id: string, changes: Partial<Download>, command: Command): Promise<void> {
		const updateData = (list: DownloadList) => ({
			...list,
			downloads: list.downloads.map((download) =>
				download.id === id ? { ...download, ...changes } : download,
			),
		});
		return sendCommand({ queryKey: listKey, updateData }, command);
	}

	async function changeDetail(
		id: string,
		getChanges: (detail: DownloadDetail) => Partial<DownloadDetail>,
		command: Command,
	): Promise<void> {
		const { queryKey } = getDownloadDetailQuery(runtime, instanceId, id);
		const updateData = (detail: LoadedDetail) => ({ ...detail, ...getChanges(detail) });
		await sendCommand({ queryKey, updateData }, command);
		refreshQueues(runtime, [instanceId]);
	}

	return {
		setSpeedLimit: (speedLimitBps: number | null) =>
			changeTransfer({ speedLimitBps }, (client) => client.setSpeedLimit(speedLimitBps)),

		async setAlternativeSpeed(isOn: boolean): Promise<void> {
			await changeTransfer({ isAlternativeSpeedOn: isOn }, (client) =>
				client.setAlternativeSpeed?.(isOn),
			);
			// Only the client knows the limit of the mode that is now active.
			await refreshQueues(runtime, [instanceId]);
		},

		setCategory: (id: string, category: string | null) =>
			changeDownload(id, { category }, (client) => client.setCategory?.([id], category)),

		moveInQueue: (id: string, move: QueueMove, queuePosition: number) =>
			changeDownload(id, { queuePosition }, (client) => client.moveInQueue([id], move)),

		setForceStart: (id: string, isForced: boolean) =>
			changeDetail(
				id,
				(detail) => (detail.isForced === null ? {} : { isForced }),
				(client) => client.setForceStart([id], isForced),
			),

		setFilePriority: (id: string, fileIndex: number, priority: FilePriority) =>
			changeDetail(
				id,
				({ files }) => ({
					files: files.map((file) => (file.index === fileIndex ? { ...file, priority } : file)),
				}),
				(client) => client.setFilePriority?.(id, [fileIndex], priority),
			),

		async recheckDownload(id: string): Promise<void> {
			await (await getDownloadClient()).recheckDownloads?.([id]);
			refreshQueues(runtime, [instanceId]);
		},

		async addDownload(source: DownloadSource, category: string | null): Promise<AddOutcome> {
			try {
				return await (await getDownloadClient()).addDownload(source, { category });
			} finally {
				refreshQueues(runtime, [instanceId]);
			}
		},
	};
}

type ClientCommands = ReturnType<typeof createClientCommands>;

/** Returns a function that runs a command as a mutation, so that its failure is shown. */
export function useClientCommand(
	instanceId: string,
): (command: (commands: ClientCommands) => Promise<unknown>) => void {
	const commands = createClientCommands(useRuntime(), instanceId);
	const { mutate } = useMutation({
		mutationFn: (command: (commands: ClientCommands) => Promise<unknown>) => command(commands),
	});
	return mutate;
}
