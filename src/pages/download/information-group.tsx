import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { openDownload } from "~/components/queue/row-links";
import { formatRatio } from "~/components/queue/seeding-text";
import { formatBytes, formatPercent, joinLabels } from "~/i18n/format";
import { formatDateTime } from "~/i18n/format-date";
import { type Download, isHistoryEntry } from "~/models/queue/download";
import type { DownloadDetail } from "~/models/queue/download-detail";
import type { QueueRow } from "~/models/queue/queue-row";
import { Icon } from "~/primitives/icon";
import { CopyIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { showToast } from "~/primitives/toast";

function CopyRow({ label, text }: { label: string; text: string }) {
	const { t } = useTranslation();
	async function copyText(): Promise<void> {
		if (await setStringAsync(text)) showToast({ title: t("clients.detail.copied", { label }) });
	}
	return (
		<Row
			title={label}
			subtitle={text}
			trailing={<Icon glyph={CopyIcon} size={18} color="secondary" />}
			onPress={copyText}
		/>
	);
}

type InformationGroupProps = {
	row: QueueRow;
	crossSeedRows: QueueRow[];
	download: Download;
	detail: DownloadDetail | undefined;
	style: StyleProp<ViewStyle>;
};

export function InformationGroup({
	row: { item },
	crossSeedRows,
	download,
	detail,
	style,
}: InformationGroupProps) {
	const { t } = useTranslation();
	const { swarm, directory, articleHealth = null } = detail ?? {};
	const { addedAt, completedAt, category } = download;
	const isInHistory = isHistoryEntry(download);
	return (
		<View style={style}>
			<RowGroup title={t("clients.detail.information")}>
				{item?.quality && <Row title={t("clients.detail.quality")} value={item.quality} />}
				{isInHistory && category && <Row title={t("clients.category")} value={category} />}
				{isInHistory && articleHealth !== null && (
					<Row title={t("clients.detail.articleHealth")} value={formatPercent(articleHealth)} />
				)}
				{swarm && (
					<Row
						title={t("clients.detail.peers")}
						value={joinLabels(
							t("clients.detail.seederCount", { count: swarm.seederCount }),
							t("clients.detail.leecherCount", { count: swarm.leecherCount }),
						)}
					/>
				)}
				{swarm && (
					<Row
						title={t("clients.detail.ratio")}
						value={joinLabels(
							formatRatio(swarm.ratio),
							t("clients.detail.uploadedSize", { size: formatBytes(swarm.uploadedBytes) }),
						)}
					/>
				)}
				{crossSeedRows.map(
					({ key, download: other }) =>
						other && (
							<Row
								key={key}
								title={t("clients.detail.crossSeed")}
								value={other.torrent?.trackerHost ?? t("seeding.noTracker")}
								onPress={() => openDownload(other)}
							/>
						),
				)}
				{addedAt && <Row title={t("clients.detail.added")} value={formatDateTime(addedAt)} />}
				{completedAt && (
					<Row title={t("clients.detail.finished")} value={formatDateTime(completedAt)} />
				)}
				<CopyRow label={t("clients.detail.release")} text={download.name} />
				{directory && <CopyRow label={t("clients.detail.directory")} text={directory} />}
				{download.protocol === "torrent" && (
					<CopyRow label={t("clients.detail.hash")} text={download.id} />
				)}
			</RowGroup>
		</View>
	);
}
