import { useEffect, useRef } from "react";
import type { QueueRow } from "~/models/queue-row";
import { useRuntime } from "~/queries/runtime";
import { refetchTitle, type TitleId } from "~/queries/title-detail";
import { useQueue } from "~/queries/use-queue";

/** The title's rows of the live queue. One that leaves it can have been imported, so the title reloads. */
export function useTitleDownloads({ instanceId, remoteId }: TitleId): QueueRow[] {
	const runtime = useRuntime();
	const rows = useQueue({ instanceId }).rows.filter(
		({ item }) => item?.title?.titleId === remoteId,
	);
	const previousRowsRef = useRef(rows);
	useEffect(() => {
		const itemIds = new Set(rows.map(({ item }) => item?.id));
		const hasRowLeft = previousRowsRef.current.some(({ item }) => !itemIds.has(item?.id));
		previousRowsRef.current = rows;
		if (hasRowLeft) refetchTitle(runtime, { instanceId, remoteId });
	}, [rows, runtime, instanceId, remoteId]);
	return rows;
}
