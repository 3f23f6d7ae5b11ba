import { router } from "expo-router";
import type { Download } from "~/models/queue/download";
import type { ManagedItem } from "~/models/queue/queue-row";

export function openDownload({ instanceId, id }: Download): void {
	router.push({
		pathname: "/download/[instanceId]/[downloadId]",
		params: { instanceId, downloadId: id },
	});
}

export function openManualImport({ instanceId, downloadId }: ManagedItem): void {
	if (downloadId === null) return;
	router.push({
		pathname: "/import/[instanceId]/[downloadId]",
		params: { instanceId, downloadId },
	});
}

export function openClientHistory(instanceId: string): void {
	router.push({ pathname: "/client-history/[instanceId]", params: { instanceId } });
}
