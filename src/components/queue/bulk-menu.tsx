import { useTranslation } from "react-i18next";
import { isHistoryEntry } from "~/models/queue/download";
import {
	ArrowDownIcon,
	ArrowUpIcon,
	CategoryIcon,
	ForceStartIcon,
	RefreshIcon,
	ScanIcon,
	SortIcon,
	TagIcon,
} from "~/primitives/icons";
import { MenuSheet } from "~/primitives/sheet/menu-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { type ClientFeatures, useFeaturesOfClients } from "~/queries/queue/client-features";
import {
	CategorySheet,
	type ChangeSheetProps,
	listClientIds,
	PrioritySheet,
	TagsSheet,
	useDownloadChange,
} from "./change-sheets";
import { RecheckSheet } from "./use-fix-actions";

/** Offers what any client of the selection has. The report names the downloads whose client lacks it. */
export function BulkMenu(props: ChangeSheetProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { downloads } = props;
	const { subtitle, sendChange } = useDownloadChange(props);
	const features = useFeaturesOfClients(listClientIds(downloads));
	const hasFeature = (name: keyof ClientFeatures) =>
		features.some((client) => client[name] === true);
	const isForced = downloads.every((download) => download.isForced);
	const hasQueued = downloads.some(({ queuePosition }) => queuePosition !== null);
	const hasUnfinished = !downloads.every(isHistoryEntry);
	const recheckFiles = () => sendChange({ type: "recheck" });
	const hasMissingFiles = downloads.some(({ problemCode }) => problemCode === "missing_files");
	return (
		<MenuSheet
			title={t("queue.selection.menu")}
			subtitle={subtitle}
			actions={[
				hasFeature("canSetCategory") && {
					label: t("clients.category"),
					icon: CategoryIcon,
					onPress: () => openSheet(<CategorySheet {...props} />),
				},
				hasFeature("canTag") && {
					label: t("clients.tags.title"),
					icon: TagIcon,
					onPress: () => openSheet(<TagsSheet {...props} />),
				},
				downloads.some(({ priority }) => priority !== null) && {
					label: t("clients.priority.title"),
					icon: SortIcon,
					onPress: () => openSheet(<PrioritySheet {...props} />),
				},
				hasQueued && {
					label: t("clients.detail.move.top"),
					icon: ArrowUpIcon,
					onPress: () => sendChange({ type: "position", move: "top" }),
				},
				hasQueued && {
					label: t("clients.detail.move.bottom"),
					icon: ArrowDownIcon,
					onPress: () => sendChange({ type: "position", move: "bottom" }),
				},
				hasUnfinished && {
					label: t(isForced ? "clients.detail.endForce" : "clients.detail.force"),
					icon: ForceStartIcon,
					onPress: () => sendChange({ type: "forced", isForced: !isForced }),
				},
				hasFeature("canRecheck") && {
					label: t("clients.detail.recheck"),
					icon: RefreshIcon,
					onPress: hasMissingFiles
						? () => openSheet(<RecheckSheet downloads={downloads} onConfirm={recheckFiles} />)
						: recheckFiles,
				},
				hasFeature("canReannounce") && {
					label: t("clients.detail.reannounce"),
					icon: ScanIcon,
					onPress: () => sendChange({ type: "reannounce" }),
				},
			]}
		/>
	);
}
