import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { formatAge, formatBytes, formatReleaseName, joinLabels } from "~/i18n/format";
import { HOUR_MS } from "~/models/duration";
import type { Release } from "~/models/library/release";
import { Badge } from "~/primitives/badge";
import { Icon } from "~/primitives/icon";
import { IconButton } from "~/primitives/icon-button";
import { DownloadIcon, SuccessIcon, WarningIcon } from "~/primitives/icons";
import { ListRow } from "~/primitives/list-row";
import { SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { MIN_TARGET_SIZE } from "~/theme/tokens";
import { formatScore } from "./files/media-text";

const LINE_GAP = 4;

const FLAG_TONES = {
	freeleech: "success",
	partialFreeleech: "success",
	doubleUpload: "success",
	internal: "neutral",
	scene: "neutral",
	nuked: "error",
} as const;

type ReleaseRowProps = {
	release: Release;
	/** The button's accessible name, such as "Grab". The release's name is appended. */
	actionLabel: string;
	/** The status of the write that `onSend` starts. */
	status: "idle" | "pending" | "success" | "error";
	disabled?: boolean;
	onSend(): void;
};

function ReleaseBadges({ release }: { release: Release }) {
	const { t } = useTranslation();
	const { quality, seederCount, score, flags, isPack } = release;
	if (!quality && seederCount === null && !score && flags.length === 0) return null;
	return (
		<View style={styles.badges}>
			{quality ? <Badge label={quality} /> : null}
			{seederCount !== null && (
				<Badge
					label={t("title.release.seeders", {
						count: seederCount,
					})}
					tone={seederCount > 0 ? "success" : "error"}
				/>
			)}
			{score ? (
				<Badge label={formatScore(score)} tone={score > 0 ? "progress" : "warning"} />
			) : null}
			{isPack && <Badge label={t("title.release.pack")} />}
			{flags.map((flag) => (
				<Badge key={flag} label={t(`title.release.flag.${flag}`)} tone={FLAG_TONES[flag]} />
			))}
		</View>
	);
}

/** One result of an indexer search, with the button that sends it to a download client. */
export function ReleaseRow({ release, actionLabel, status, disabled, onSend }: ReleaseRowProps) {
	const { t } = useTranslation();
	const {
		title,
		sizeBytes,
		indexerName,
		protocol,
		ageHours,
		rejections,
		languages,
		customFormats,
	} = release;
	const action =
		status === "success" ? (
			<View style={styles.sentMark}>
				<Icon glyph={SuccessIcon} size={22} color="success" isBold />
				<Text variant="badge" color="success">
					{t("title.release.sent")}
				</Text>
			</View>
		) : (
			<IconButton
				icon={DownloadIcon}
				shape="circle"
				label={`${actionLabel}: ${title}`}
				isBusy={status === "pending"}
				disabled={disabled}
				onPress={onSend}
			/>
		);
	return (
		<ListRow testID="release-row" lineGap={LINE_GAP} trailing={action}>
			<Text variant="label">{formatReleaseName(title)}</Text>
			<Text variant="caption" color="secondary">
				{joinLabels(
					sizeBytes > 0 && formatBytes(sizeBytes),
					indexerName,
					protocol && t(`title.release.protocol.${protocol}`),
					ageHours !== null && formatAge(0, ageHours * HOUR_MS),
				)}
			</Text>
			<ReleaseBadges release={release} />
			{languages.length + customFormats.length > 0 && (
				<Text variant="caption" color="secondary">
					{joinLabels(languages.join(", "), ...customFormats)}
				</Text>
			)}
			{[...new Set(rejections)].map((rejection) => (
				<View key={rejection} style={styles.rejection}>
					<Icon glyph={WarningIcon} size={16} color="warning" isBold />
					<Text variant="caption" color="warning" style={styles.rejectionText}>
						{rejection}
					</Text>
				</View>
			))}
		</ListRow>
	);
}

export function ReleaseRowSkeleton() {
	return (
		<ListRow lineGap={LINE_GAP}>
			<SkeletonLine variant="label" width="85%" />
			<SkeletonLine variant="caption" width="55%" />
			<SkeletonLine variant="body" width="35%" />
		</ListRow>
	);
}

const styles = StyleSheet.create({
	badges: { flexDirection: "row", flexWrap: "wrap", gap: 6, paddingVertical: 2 },
	rejection: { flexDirection: "row", gap: 6 },
	rejectionText: { flex: 1 },
	sentMark: { minWidth: MIN_TARGET_SIZE, alignItems: "center", gap: 2 },
});
