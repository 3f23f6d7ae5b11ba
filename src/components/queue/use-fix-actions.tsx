import { useTranslation } from "react-i18next";
import { useWriteDisabledReasonGetter } from "~/hooks/use-write-disabled-reason";
import { formatReleaseName } from "~/i18n/format";
import type { Download } from "~/models/queue/download";
import { listFixes, type ProblemFix } from "~/models/queue/queue-fixes";
import type { QueueRow } from "~/models/queue/queue-row";
import type { IconGlyph } from "~/primitives/icon";
import {
	BlockIcon,
	DeleteIcon,
	DownloadIcon,
	ImportIcon,
	KeyIcon,
	RefreshIcon,
	ResumeIcon,
	ScanIcon,
} from "~/primitives/icons";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { showToast } from "~/primitives/toast";
import { changeDownloadsWrite } from "~/queries/queue/download-writes";
import { grabItemWrite, retryDownloadWrite, retryImportWrite } from "~/queries/queue/queue-writes";
import { useWrite } from "~/queries/use-write";
import { PasswordSheet } from "./password-sheet";
import { RemoveSheet } from "./remove-sheet";
import { openManualImport } from "./row-links";
import { useQueueActions } from "./use-queue-actions";
import { useRowNames } from "./use-row-names";

const FIX_ICONS: Record<ProblemFix, IconGlyph> = {
	manual_import: ImportIcon,
	retry_import: RefreshIcon,
	retry_download: RefreshIcon,
	recheck: RefreshIcon,
	reannounce: ScanIcon,
	enter_password: KeyIcon,
	resume: ResumeIcon,
	grab: DownloadIcon,
	blocklist_and_search: BlockIcon,
	remove: DeleteIcon,
};

const MANAGER_FIXES: ProblemFix[] = ["manual_import", "retry_import", "grab"];

/** These change nothing on screen until the service has answered several requests. */
const RETRY_FIXES: ProblemFix[] = ["retry_import", "retry_download"];

type FixAction = {
	fix: ProblemFix;
	label: string;
	icon: IconGlyph;
	disabledReason: string | null;
	onPress(): void;
};

/** A recheck of absent data resets the torrent's progress, and the disk may only be unmounted. */
export function RecheckSheet({
	downloads,
	onConfirm,
}: {
	downloads: Download[];
	onConfirm(): void;
}) {
	const { t } = useTranslation();
	const count = downloads.length;
	const name = count === 1 ? downloads[0]?.name : t("queue.downloadCount", { count });
	return (
		<ConfirmSheet
			title={t("queue.recheck.title")}
			subtitle={name && formatReleaseName(name)}
			message={t("queue.recheck.message")}
			confirmLabel={t("queue.recheck.confirm")}
			isDestructive={false}
			onConfirm={onConfirm}
		/>
	);
}

/** The fixes of `row.problem`, the most likely one first. Empty for a row without a problem. */
export function useFixActions(row: QueueRow): FixAction[] {
	const { t } = useTranslation();
	const { openSheet, closeSheet } = useSheet();
	const actions = useQueueActions();
	const getDisabledReason = useWriteDisabledReasonGetter();
	const retryDownload = useWrite(retryDownloadWrite).send;
	const retryImport = useWrite(retryImportWrite).send;
	const grabItem = useWrite(grabItemWrite).send;
	const changeDownloads = useWrite(changeDownloadsWrite).send;
	const { manager, client } = useRowNames(row);
	const { item, download } = row;
	const resumeRow = () => actions.setPaused([row], "resume");

	const handlers: Record<ProblemFix, () => unknown> = {
		manual_import: () => item && openManualImport(item),
		retry_import: () => item && retryImport(item),
		grab: () => item && grabItem(item),
		retry_download: () => download && retryDownload({ download }),
		reannounce: () =>
			download && changeDownloads({ downloads: [download], change: { type: "reannounce" } }),
		recheck: () =>
			download &&
			openSheet(
				<RecheckSheet
					downloads={[download]}
					onConfirm={() => retryDownload({ download, allowsRecheck: true })}
				/>,
			),
		enter_password: () =>
			download && openSheet(<PasswordSheet download={download} onSaved={resumeRow} />),
		resume: resumeRow,
		blocklist_and_search: () =>
			openSheet(
				<RemoveSheet rows={[row]} initialChoices={{ blocklist: "blocklist_and_search" }} />,
			),
		remove: () => actions.openRemoveSheet([row]),
	};

	function getFixDisabledReason(fix: ProblemFix): string | null {
		if (fix === "remove" || fix === "blocklist_and_search")
			return actions.getRemovalDisabledReason([row]);
		return getDisabledReason((MANAGER_FIXES.includes(fix) ? item : download)?.instanceId);
	}

	function announceRetry(fix: ProblemFix): void {
		const name = MANAGER_FIXES.includes(fix) ? manager : client;
		showToast({ tone: "progress", title: t("queue.fixStarted", { name }) });
	}

	return listFixes(row).map((fix) => ({
		fix,
		label: t(`queue.fix.${fix}`),
		icon: FIX_ICONS[fix],
		disabledReason: getFixDisabledReason(fix),
		onPress() {
			closeSheet();
			if (RETRY_FIXES.includes(fix)) announceRetry(fix);
			handlers[fix]();
		},
	}));
}
