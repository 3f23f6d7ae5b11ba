import { useTranslation } from "react-i18next";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import type { Instance } from "~/models/instances/instance";
import { type Download, isHistoryEntry } from "~/models/queue/download";
import { CategoryIcon, ForceStartIcon, RefreshIcon, SortIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { SwitchRow } from "~/primitives/switch";
import { showToast } from "~/primitives/toast";
import { useClientCommand } from "~/queries/queue/client-commands";
import type { LoadedDetail } from "~/queries/queue/download-detail";
import type { Queue } from "~/queries/queue/use-queue";
import { CategorySheet } from "./category-sheet";
import { MoveSheet } from "./move-sheet";

type OptionsGroupProps = {
	instance: Instance;
	queue: Queue;
	download: Download;
	detail: LoadedDetail | undefined;
	style: StyleProp<ViewStyle>;
};

/** A Usenet job has no options once it has been downloaded. */
export function OptionsGroup({ instance, queue, download, detail, style }: OptionsGroupProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const runCommand = useClientCommand(instance.id);
	const isBlocked = useWriteDisabledReason(instance.id) !== null;
	if (isHistoryEntry(download) || download.activity === "post_processing") return null;

	const { id, queuePosition: position } = download;
	const lastPosition = queue.rows.reduce(
		(last, row) => Math.max(last, row.download?.queuePosition ?? 0),
		0,
	);
	const forceStart = {
		icon: ForceStartIcon,
		title: t("clients.detail.force"),
		subtitle: t("clients.detail.forceHint"),
	};
	const setForceStart = (isForced: boolean) =>
		runCommand((commands) => commands.setForceStart(id, isForced));

	function recheckFiles(): void {
		runCommand(async (commands) => {
			await commands.recheckDownload(id);
			showToast({ title: t("clients.detail.rechecking"), message: download.name });
		});
	}

	return (
		<View style={style}>
			<RowGroup title={t("clients.detail.options")}>
				<Row
					icon={CategoryIcon}
					title={t("clients.category")}
					value={download.category ?? t("clients.noCategory")}
					disabled={isBlocked}
					onPress={() => openSheet(<CategorySheet instance={instance} download={download} />)}
				/>
				{position !== null && (
					<Row
						icon={SortIcon}
						title={t("clients.detail.queuePosition")}
						value={t("clients.detail.positionOfCount", { position, total: lastPosition })}
						disabled={isBlocked}
						onPress={() =>
							openSheet(
								<MoveSheet download={download} position={position} lastPosition={lastPosition} />,
							)
						}
					/>
				)}
				{typeof detail?.isForced === "boolean" && (
					<SwitchRow
						{...forceStart}
						isOn={detail.isForced}
						disabled={isBlocked}
						onChange={setForceStart}
					/>
				)}
				{detail?.isForced === null &&
					(download.state === "queued" || download.state === "paused") && (
						<Row
							{...forceStart}
							trailing={null}
							disabled={isBlocked}
							onPress={() => setForceStart(true)}
						/>
					)}
				{detail?.canRecheck && (
					<Row
						icon={RefreshIcon}
						title={t("clients.detail.recheck")}
						subtitle={t("clients.detail.recheckHint")}
						trailing={null}
						disabled={isBlocked}
						onPress={recheckFiles}
					/>
				)}
			</RowGroup>
		</View>
	);
}
