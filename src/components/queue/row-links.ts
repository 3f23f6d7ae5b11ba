import { router } from "expo-router";
import type { Download } from "~/models/download";
import type { TitleReference } from "~/models/queue-item";
import type { ManagedItem } from "~/models/queue-row";

export function openDownload({ instanceId, id }: Download): void {
	router.push({
		pathname: "/download/[instanceId]/[downloadId]",
		params: { instanceId, downloadId: id },
	});
}

export function openTitle(instanceId: string, { titleId }: TitleReference): void {
	router.push({ pathname: "/title/[instanceId]/[titleId]", params: { instanceId, titleId } });
}

export function openManualImport({ instanceId, downloadId }: ManagedItem): void {
	if (downloadId === null) return;
	router.push({
		pathname: "/import/[instanceId]/[downloadId]",
		params: { instanceId, downloadId },
	});
}
