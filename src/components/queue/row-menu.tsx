import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { SERVICES } from "~/api/registry";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { SERVICE_TYPES, type ServiceType } from "~/models/instances/instance";
import type { QueueItem } from "~/models/queue/queue-item";
import { getPauseAction, type QueueRow } from "~/models/queue/queue-row";
import {
	DeleteIcon,
	DownloadIcon,
	InfoIcon,
	LibraryIcon,
	LinkIcon,
	PauseIcon,
	ResumeIcon,
	SelectIcon,
	WarningIcon,
} from "~/primitives/icons";
import { type MenuAction, MenuSheet } from "~/primitives/sheet/menu-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { useEnabledInstances } from "~/state/instances";
import { openTitle } from "../navigation/title-links";
import { ProblemSheet } from "./problem-sheet";
import { openDownload } from "./row-links";
import { getRowHeading } from "./row-poster";
import { getPauseLabel } from "./row-text";
import { useQueueActions } from "./use-queue-actions";
import { useRowNames } from "./use-row-names";

export const PAUSE_ICONS = { pause: PauseIcon, resume: ResumeIcon };

/** The client type that the manager's name for the client contains, if any. */
function findClientType({ clientLabel }: QueueItem): ServiceType | undefined {
	const label = clientLabel?.toLowerCase() ?? "";
	return SERVICE_TYPES.find((type) => SERVICES[type].protocol && label.includes(type));
}

/** What replaces Pause for a row without a client: a manager cannot pause. */
function useUnjoinedAction(row: QueueRow): MenuAction | null {
	const { t } = useTranslation();
	const { client } = useRowNames(row);
	const clientInstances = useEnabledInstances("downloads");
	const { item, download } = row;
	if (download || item?.stage !== "downloading") return null;
	if (row.isAmbiguous || clientInstances.some(({ name }) => name === client))
		return {
			label: t("queue.action.pause"),
			icon: PauseIcon,
			disabledReason: t("queue.unmatched", { client }),
			onPress: () => undefined,
		};
	const type = findClientType(item) ?? (item.protocol === "usenet" ? "sabnzbd" : "qbittorrent");
	return {
		label: t("queue.action.connect", { client }),
		icon: LinkIcon,
		onPress: () => router.push({ pathname: "/connect", params: { type } }),
	};
}

export function RowMenu({ row, onSelect }: { row: QueueRow; onSelect?: () => void }) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const actions = useQueueActions();
	const disabledReason = useWriteDisabledReason(row.sourceId);
	const unjoinedAction = useUnjoinedAction(row);
	const { download, item, problem } = row;
	const title = item?.title;
	const pauseAction = download && getPauseAction(download);
	return (
		<MenuSheet
			{...getRowHeading(row)}
			actions={[
				problem && {
					label: t("queue.action.fix"),
					description: t(`queue.problem.${problem.type}.title`),
					icon: WarningIcon,
					onPress: () => openSheet(<ProblemSheet row={row} />),
				},
				pauseAction && {
					label: getPauseLabel(row, pauseAction),
					icon: PAUSE_ICONS[pauseAction],
					disabledReason: disabledReason,
					onPress: () => actions.setPaused([row], pauseAction),
				},
				unjoinedAction,
				item?.stage === "delayed" && {
					label: t("queue.fix.grab"),
					icon: DownloadIcon,
					disabledReason: disabledReason,
					onPress: () => actions.retry(row, "grab"),
				},
				download && {
					label: t("queue.action.details"),
					icon: InfoIcon,
					onPress: () => openDownload(download),
				},
				title && {
					label: t("queue.action.openTitle"),
					icon: LibraryIcon,
					onPress: () => openTitle(item.instanceId, title.titleId),
				},
				onSelect && { label: t("queue.action.select"), icon: SelectIcon, onPress: onSelect },
				{
					label: t("queue.action.remove"),
					icon: DeleteIcon,
					isDestructive: true,
					disabledReason: actions.getRemovalBlock([row]),
					onPress: () => actions.openRemoveSheet([row]),
				},
			]}
		/>
	);
}
