import type { DownloadClient } from "~/api/capabilities/download-client";
import { t } from "~/i18n";
import type { DownloadList } from "~/models/queue/download";
import type { AddOptions, AddOutcome, DownloadSource } from "~/models/queue/download-source";
import { applyClientPause, updateTransfer } from "~/models/queue/download-updates";
import { createWrite, type WriteMessage } from "~/queries/create-write";
import { createUpdate } from "~/queries/data-updates";
import { getHealthIssuesQuery } from "~/queries/instances/health";
import { createQueryKey } from "~/queries/query-keys";
import { getDownloadsQuery } from "./queue";
import { createClientStep, getClientItemKey } from "./queue-steps";

/** A change of a client as a whole. A null `limitBps` is no limit. */
type TransferChange =
	| { type: "download_limit" | "upload_limit"; limitBps: number | null }
	| { type: "alternative_speed"; isOn: boolean }
	| { type: "paused"; isPaused: boolean }
	| { type: "timed_pause"; durationMinutes: number };

function applyTransferChange(list: DownloadList, change: TransferChange): DownloadList {
	switch (change.type) {
		case "download_limit":
			return updateTransfer(list, { speedLimitBps: change.limitBps });
		case "upload_limit":
			return updateTransfer(list, { uploadLimitBps: change.limitBps });
		case "alternative_speed":
			return updateTransfer(list, { isAlternativeSpeedOn: change.isOn });
		case "paused":
			return applyClientPause(list, change.isPaused);
		case "timed_pause":
			return applyClientPause(list, true);
	}
}

function sendTransferChange(
	client: DownloadClient,
	change: TransferChange,
): Promise<void> | undefined {
	switch (change.type) {
		case "download_limit":
			return client.setSpeedLimit(change.limitBps);
		case "upload_limit":
			return client.setUploadLimit?.(change.limitBps);
		case "alternative_speed":
			return client.setAlternativeSpeed?.(change.isOn);
		case "paused":
			return client.setClientPaused?.(change.isPaused);
		case "timed_pause":
			return client.pauseClientFor?.(change.durationMinutes);
	}
}

export const changeTransferWrite = createWrite<{ instanceId: string; change: TransferChange }>({
	name: "clients.changeTransfer",
	getSteps: (runtime, { instanceId, change }) => [
		createClientStep(runtime, {
			instanceId,
			itemKeys: [getClientItemKey(instanceId)],
			updates: [
				createUpdate(getDownloadsQuery(runtime, instanceId), (list) =>
					applyTransferChange(list, change),
				),
			],
			send: (client) => sendTransferChange(client, change),
		}),
	],
});

export const clearWarningsWrite = createWrite<{ instanceId: string }>({
	name: "clients.clearWarnings",
	getSteps: (runtime, { instanceId }) => [
		createClientStep(runtime, {
			instanceId,
			itemKeys: [`warnings/${instanceId}`],
			updates: [createUpdate(getHealthIssuesQuery(runtime, instanceId), () => [])],
			invalidatedKeys: [createQueryKey(instanceId, "healthIssues")],
			send: (client) => client.clearWarnings?.(),
		}),
	],
});

type AddInput = {
	instance: { id: string; name: string };
	sources: DownloadSource[];
	options: AddOptions;
};

/** The key holds the index of the source, because item keys are stored and a link can hold a passkey. */
export function getSourceItemKey(instanceId: string, sourceIndex: number): string {
	return `source/${instanceId}/${sourceIndex}`;
}

/** The sheet itself reports duplicates. */
function describeAdded(
	{ instance: { name } }: AddInput,
	outcomes: AddOutcome[],
): WriteMessage | null {
	const count = outcomes.filter((outcome) => outcome !== "duplicate").length;
	if (count === 0) return null;
	const title = t("clients.add.done", { name, count });
	return outcomes.includes("added_without_category")
		? { title, tone: "warning", message: t("clients.add.withoutCategory", { name }) }
		: { title };
}

export const addDownloadsWrite = createWrite<AddInput, AddOutcome>({
	name: "clients.add",
	hasSecretInput: true,
	getSteps: (runtime, { instance, sources, options }) =>
		sources.map((source, index) =>
			createClientStep(runtime, {
				instanceId: instance.id,
				itemKeys: [getSourceItemKey(instance.id, index)],
				send: (client) => client.addDownload(source, options),
			}),
		),
	describeSuccess: describeAdded,
	describeProgress: (confirmedCount, itemCount) =>
		t("queue.progress.add", { confirmedCount, itemCount }),
});
