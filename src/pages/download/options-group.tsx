import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CategorySheet, PrioritySheet, TagsSheet } from "~/components/queue/change-sheets";
import { PasswordSheet } from "~/components/queue/password-sheet";
import { describeTarget } from "~/components/queue/seeding-text";
import { RecheckSheet } from "~/components/queue/use-fix-actions";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { t } from "~/i18n";
import { formatReleaseName, formatSpeed, joinLabels } from "~/i18n/format";
import { type Download, isHistoryEntry } from "~/models/queue/download";
import type { DownloadChange } from "~/models/queue/download-change";
import type { DownloadDetail, SpeedLimits } from "~/models/queue/download-detail";
import type { ShareLimits } from "~/models/queue/download-torrent";
import { getShareLimitTarget } from "~/models/queue/seeding-goal";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { SwitchRow } from "~/primitives/switch";
import { useClientFeatures } from "~/queries/queue/client-features";
import { changeDownloadsWrite } from "~/queries/queue/download-writes";
import type { Queue } from "~/queries/queue/use-queue";
import { useWrite } from "~/queries/use-write";
import { getLimitMode, LocationSheet, RenameSheet, ShareLimitSheet } from "./data-change-sheets";
import { MoveSheet } from "./move-sheet";
import { TorrentSpeedSheet } from "./torrent-speed-sheet";

type OptionProps = { download: Download; detail: DownloadDetail | undefined; disabled: boolean };

function describeSpeedLimits({ downloadBps, uploadBps }: SpeedLimits): string {
	const text = joinLabels(
		downloadBps !== null && t("seeding.downloadSpeed", { speed: formatSpeed(downloadBps) }),
		uploadBps !== null && t("seeding.uploadSpeed", { speed: formatSpeed(uploadBps) }),
	);
	return text || t("clients.noCategory");
}

function describeShareLimits(limits: ShareLimits): string {
	const target = getShareLimitTarget(limits);
	return target ? describeTarget(target) : t(`clients.shareLimit.${getLimitMode(limits)}`);
}

/** The options that have a value, each of which opens a sheet. */
function ValueRows({
	download,
	detail,
	disabled,
	lastPosition,
}: OptionProps & { lastPosition: number }) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const features = useClientFeatures(download.instanceId);
	const { torrent, priority, queuePosition: position } = download;
	const { swarm, directory } = detail ?? {};
	const createRow = (title: string, value: string | null, sheet: ReactElement) => (
		<Row title={title} value={value} disabled={disabled} onPress={() => openSheet(sheet)} />
	);
	return (
		<RowGroup title={t("clients.detail.options")}>
			{features.canSetCategory &&
				createRow(
					t("clients.category"),
					download.category ?? t("clients.noCategory"),
					<CategorySheet downloads={[download]} />,
				)}
			{features.canTag &&
				createRow(
					t("clients.tags.title"),
					torrent?.tags.join(", ") || t("clients.noCategory"),
					<TagsSheet downloads={[download]} />,
				)}
			{priority &&
				createRow(
					t("clients.priority.title"),
					t(`clients.priority.${priority}`),
					<PrioritySheet downloads={[download]} />,
				)}
			{features.canLimitTorrentSpeed &&
				swarm &&
				createRow(
					t("clients.limit.menu"),
					describeSpeedLimits(swarm.speedLimits),
					<TorrentSpeedSheet download={download} limits={swarm.speedLimits} />,
				)}
			{features.shareLimitFields.length > 0 &&
				torrent &&
				createRow(
					t("clients.dataChange.title.share_limits"),
					describeShareLimits(torrent.shareLimits),
					<ShareLimitSheet
						download={download}
						limits={torrent.shareLimits}
						fields={features.shareLimitFields}
					/>,
				)}
			{features.canMoveData &&
				directory &&
				createRow(
					t("clients.dataChange.title.move"),
					formatReleaseName(directory),
					<LocationSheet download={download} directory={directory} />,
				)}
			{position !== null &&
				createRow(
					t("clients.detail.queuePosition"),
					t("clients.detail.positionOfCount", { position, total: lastPosition }),
					<MoveSheet download={download} lastPosition={lastPosition} />,
				)}
			{features.canRename &&
				createRow(t("clients.dataChange.title.rename"), null, <RenameSheet download={download} />)}
			{features.canSetPassword &&
				createRow(t("clients.password.title"), null, <PasswordSheet download={download} />)}
		</RowGroup>
	);
}

/** The options that act at once. */
function CommandRows({ download, detail, disabled }: OptionProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { canRecheck, canReannounce } = useClientFeatures(download.instanceId);
	const { send } = useWrite(changeDownloadsWrite);
	const sendChange = (change: DownloadChange) => send({ downloads: [download], change });
	const recheckFiles = () => sendChange({ type: "recheck" });
	const { state, problemCode } = download;
	const isSequential = state === "completed" ? null : detail?.swarm?.isSequential;
	const forceStart = {
		title: t("clients.detail.force"),
		subtitle: t("clients.detail.forceHint"),
		disabled,
	};
	return (
		<RowGroup>
			{typeof detail?.isForced === "boolean" && (
				<SwitchRow
					{...forceStart}
					isOn={detail.isForced}
					onChange={(isForced) => sendChange({ type: "forced", isForced })}
				/>
			)}
			{detail?.isForced === null && (state === "queued" || state === "paused") && (
				<Row
					{...forceStart}
					trailing={null}
					onPress={() => sendChange({ type: "forced", isForced: true })}
				/>
			)}
			{typeof isSequential === "boolean" && (
				<SwitchRow
					title={t("clients.detail.sequential")}
					subtitle={t("clients.detail.sequentialHint")}
					isOn={isSequential}
					disabled={disabled}
					onChange={(isOn) => sendChange({ type: "sequential", isSequential: isOn })}
				/>
			)}
			{canReannounce && (
				<Row
					title={t("clients.detail.reannounce")}
					subtitle={t("clients.detail.reannounceHint")}
					trailing={null}
					disabled={disabled}
					onPress={() => sendChange({ type: "reannounce" })}
				/>
			)}
			{canRecheck && (
				<Row
					title={t("clients.detail.recheck")}
					subtitle={t("clients.detail.recheckHint")}
					trailing={null}
					disabled={disabled}
					onPress={
						problemCode === "missing_files"
							? () => openSheet(<RecheckSheet downloads={[download]} onConfirm={recheckFiles} />)
							: recheckFiles
					}
				/>
			)}
		</RowGroup>
	);
}

type OptionsGroupProps = Omit<OptionProps, "disabled"> & {
	queue: Queue;
	style: StyleProp<ViewStyle>;
};

/** A Usenet job has no options once it has been downloaded. */
export function OptionsGroup({ queue, download, detail, style }: OptionsGroupProps) {
	const disabled = useWriteDisabledReason(download.instanceId) !== null;
	if (isHistoryEntry(download) || download.activity === "post_processing") return null;
	const lastPosition = queue.rows.reduce(
		(last, row) => Math.max(last, row.download?.queuePosition ?? 0),
		0,
	);
	return (
		<View style={[styles.groups, style]}>
			<ValueRows
				download={download}
				detail={detail}
				disabled={disabled}
				lastPosition={lastPosition}
			/>
			<CommandRows download={download} detail={detail} disabled={disabled} />
		</View>
	);
}

const styles = StyleSheet.create({ groups: { gap: 12 } });
