import { useTranslation } from "react-i18next";
import { useWriteDisabledReasonGetter } from "~/hooks/use-write-disabled-reason";
import { listFixes, type ProblemFix } from "~/models/queue/queue-fixes";
import type { QueueRow } from "~/models/queue/queue-row";
import type { IconGlyph } from "~/primitives/icon";
import { BlockIcon, DeleteIcon, DownloadIcon, ImportIcon, RefreshIcon } from "~/primitives/icons";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { RemoveSheet } from "./remove-sheet";
import { openManualImport } from "./row-links";
import { useQueueActions } from "./use-queue-actions";

const FIX_ICONS: Record<ProblemFix, IconGlyph> = {
	manual_import: ImportIcon,
	retry_import: RefreshIcon,
	retry_download: RefreshIcon,
	grab: DownloadIcon,
	blocklist_and_search: BlockIcon,
	remove: DeleteIcon,
};

type FixAction = {
	fix: ProblemFix;
	label: string;
	icon: IconGlyph;
	disabledReason: string | null;
	onPress(): void;
};

/** The fixes of `row.problem`, the most likely one first. Empty for a row without a problem. */
export function useFixActions(row: QueueRow): FixAction[] {
	const { t } = useTranslation();
	const { openSheet, closeSheet } = useSheet();
	const actions = useQueueActions();
	const getDisabledReason = useWriteDisabledReasonGetter();
	const { item, download } = row;

	function getFixDisabledReason(fix: ProblemFix): string | null {
		if (fix === "remove" || fix === "blocklist_and_search") return actions.getRemovalBlock([row]);
		return getDisabledReason(fix === "retry_download" ? download?.instanceId : item?.instanceId);
	}

	function applyFix(fix: ProblemFix): void {
		closeSheet();
		if (fix === "remove") actions.openRemoveSheet([row]);
		else if (fix === "blocklist_and_search")
			openSheet(<RemoveSheet rows={[row]} initialBlocklist={fix} />);
		else if (fix !== "manual_import") actions.retry(row, fix);
		else if (item) openManualImport(item);
	}

	return listFixes(row).map((fix) => ({
		fix,
		label: t(`queue.fix.${fix}`),
		icon: FIX_ICONS[fix],
		disabledReason: getFixDisabledReason(fix),
		onPress: () => applyFix(fix),
	}));
}
