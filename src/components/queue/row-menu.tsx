import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { SERVICES } from "~/api/registry";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { SERVICE_TYPES, type ServiceType } from "~/models/instances/instance";
import type { QueueItem } from "~/models/queue/queue-item";
import { getPauseAction, type QueueRow } from "~/models/queue/queue-row";
import { canStopTracking } from "~/models/queue/row-removal";
import {
	ArrowDownIcon,
	ArrowUpIcon,
	DeleteIcon,
	DownloadIcon,
	HideIcon,
	InfoIcon,
	LibraryIcon,
	LinkIcon,
	PauseIcon,
	SelectIcon,
	SortIcon,
	WarningIcon,
} from "~/primitives/icons";
import { type MenuAction, MenuSheet } from "~/primitives/sheet/menu-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { changeDownloadsWrite } from "~/queries/queue/download-writes";
import { grabItemWrite, stopTrackingWrite } from "~/queries/queue/queue-writes";
import { useWrite } from "~/queries/use-write";
import { useEnabledInstances } from "~/state/instances";
import { openTitleOrEpisode } from "../navigation/title-links";
import { PrioritySheet } from "./change-sheets";
import { PAUSE_ICONS } from "./pause-all-buttons";
import { ProblemSheet } from "./problem-sheet";
import { openDownload } from "./row-links";
import { getRowHeading } from "./row-poster";
import { getPauseLabel } from "./row-text";
import { useQueueActions } from "./use-queue-actions";
import { useRowNames } from "./use-row-names";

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

/** The priority and the queue position of a download that has them. */
function useOrderActions({ download }: QueueRow): MenuAction[] {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { send } = useWrite(changeDownloadsWrite);
	const disabledReason = useWriteDisabledReason(download?.instanceId);
	if (!download || download.state === "completed") return [];
	const downloads = [download];
	const moveActions = (["top", "bottom"] as const).map((move) => ({
		label: t(`clients.detail.move.${move}`),
		icon: move === "top" ? ArrowUpIcon : ArrowDownIcon,
		disabledReason,
		onPress: () => send({ downloads, change: { type: "position", move } }),
	}));
	const priorityAction = download.priority && {
		label: t("clients.priority.title"),
		description: t(`clients.priority.${download.priority}`),
		icon: SortIcon,
		disabledReason,
		onPress: () => openSheet(<PrioritySheet downloads={downloads} />),
	};
	return [
		...(download.queuePosition === null ? [] : moveActions),
		...(priorityAction ? [priorityAction] : []),
	];
}

export function RowMenu({ row, onSelect }: { row: QueueRow; onSelect?: () => void }) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const actions = useQueueActions();
	const disabledReason = useWriteDisabledReason(row.sourceId);
	const unjoinedAction = useUnjoinedAction(row);
	const orderActions = useOrderActions(row);
	const managerDisabledReason = useWriteDisabledReason(row.item?.instanceId);
	const names = useRowNames(row);
	const grabItem = useWrite(grabItemWrite).send;
	const stopTracking = useWrite(stopTrackingWrite).send;
	const { key, download, item, problem } = row;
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
					disabledReason,
					onPress: () => actions.setPaused([row], pauseAction),
				},
				unjoinedAction,
				...orderActions,
				item?.stage === "delayed" && {
					label: t("queue.fix.grab"),
					icon: DownloadIcon,
					disabledReason,
					onPress: () => grabItem(item),
				},
				download && {
					label: t("queue.action.details"),
					icon: InfoIcon,
					onPress: () => openDownload(download),
				},
				title && {
					label: t("queue.action.openTitle"),
					icon: LibraryIcon,
					onPress: () => openTitleOrEpisode(item.instanceId, title.titleId, item.parts),
				},
				onSelect && { label: t("queue.action.select"), icon: SelectIcon, onPress: onSelect },
				item?.protocol === "torrent" &&
					canStopTracking(item) && {
						label: t("queue.stopTracking.title"),
						description: t("queue.stopTracking.description", names),
						icon: HideIcon,
						disabledReason: managerDisabledReason,
						onPress: () => stopTracking({ key, item }),
					},
				{
					label: t("queue.action.remove"),
					icon: DeleteIcon,
					isDestructive: true,
					disabledReason: actions.getRemovalDisabledReason([row]),
					onPress: () => actions.openRemoveSheet([row]),
				},
			]}
		/>
	);
}
