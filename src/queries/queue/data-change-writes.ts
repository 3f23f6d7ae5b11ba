import type { DownloadClient } from "~/api/capabilities/download-client";
import { ServiceError } from "~/api/http/service-error";
import { t } from "~/i18n";
import { findLinkCandidates } from "~/models/queue/cross-seeds";
import {
	type DataChange,
	type DataChangePlan,
	type DataChangeState,
	planDataChange,
} from "~/models/queue/data-change";
import type { Download } from "~/models/queue/download";
import { getClient } from "~/queries/instance-query";
import { createPlannedWrite } from "~/queries/planned-write";
import { createQueryKey } from "~/queries/query-keys";
import type { AppRuntime } from "~/runtime/app-runtime";
import { trackerRulesAtom } from "~/state/queue";
import { readClients, readCrossSeeds } from "./plan-reads";
import { createClientStep, getDownloadItemKey } from "./queue-steps";

async function readDataChangeState(
	runtime: AppRuntime,
	{ instanceId, id, protocol }: Download,
): Promise<DataChangeState> {
	const client = await getClient(runtime, instanceId, "downloads");
	const [clients, { swarm }] = await Promise.all([
		readClients(runtime, [instanceId], protocol === "torrent" ? [protocol] : []),
		client.getDownloadDetail(id),
	]);
	const clientDownloads = clients.data.get(instanceId)?.downloads;
	if (!clientDownloads) throw clients.errors.get(instanceId);
	const download = clientDownloads.find((other) => other.id === id);
	if (!download) throw new ServiceError("not_found");
	const lists = [...clients.data.values()];
	const crossSeeds = await readCrossSeeds(runtime, [download], lists);
	const linkCandidates = findLinkCandidates(
		[download],
		lists.flatMap(({ downloads }) => downloads),
	);
	return {
		download,
		clientDownloads,
		crossSeeds: crossSeeds.get(download) ?? [],
		linkCandidates: linkCandidates.get(download) ?? [],
		uncheckedClientIds: clients.uncheckedClientIds,
		renamesData: client.renamesData === true,
		shareLimitAction: swarm?.shareLimitAction ?? "remove_with_data",
		trackerRules: runtime.store.get(trackerRulesAtom),
	};
}

function sendDataChange(
	client: DownloadClient,
	id: string,
	change: DataChange,
): Promise<void> | undefined {
	switch (change.type) {
		case "move":
			return client.moveData?.([id], change.directory);
		case "rename":
			return client.renameDownload?.(id, change.name);
		case "share_limits":
			return client.setShareLimits?.([id], change.limits);
	}
}

/** Moves or renames a download, or sets its share limits, after a check of what that breaks or deletes. */
export const changeDataWrite = createPlannedWrite<
	Download,
	DataChangeState,
	DataChange,
	DataChangePlan
>({
	name: "clients.changeData",
	readState: readDataChangeState,
	derivePlan: planDataChange,
	getSteps: (runtime, { download, change }) => [
		createClientStep(runtime, {
			instanceId: download.instanceId,
			itemKeys: [getDownloadItemKey(download)],
			invalidatedKeys: [createQueryKey(download.instanceId, "downloadDetail", download.id)],
			send: (client) => sendDataChange(client, download.id, change),
		}),
	],
	describeSuccess: ({ download, change }) => ({
		title: t(`clients.dataChange.done.${change.type}`),
		message: change.type === "rename" ? change.name : download.name,
	}),
});
