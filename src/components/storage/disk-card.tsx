import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SERVICE_STYLES } from "~/components/instances/service-icon";
import { useNow } from "~/hooks/use-now";
import { t } from "~/i18n";
import { describeDisk } from "~/i18n/describe-health";
import { formatBytes, splitBytes } from "~/i18n/format";
import { isLowOnSpace } from "~/models/instances/stack-problem";
import {
	type DiskShare,
	type DiskUsage,
	listShares,
	type StorageDisk,
} from "~/models/storage/disks";
import { type Forecast, forecastDisk } from "~/models/storage/forecast";
import { Badge } from "~/primitives/badge";
import { Card } from "~/primitives/card";
import { Skeleton, SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { diskSamplesAtom } from "~/state/storage";

const BAR_HEIGHT = 12;
const WARNING_DAYS = 90;

const SHARE_COLORS: Record<DiskShare["kind"], string> = {
	movie: SERVICE_STYLES.radarr.color,
	series: SERVICE_STYLES.sonarr.color,
	artist: SERVICE_STYLES.lidarr.color,
	audiobook: SERVICE_STYLES.seerr.color,
	other: "#8d8986",
};

function describeForecast(forecast: Forecast): string {
	if (forecast.type === "collecting") return t("storage.forecast.collecting");
	const { coveredDayCount } = forecast;
	if (forecast.type === "stable") return t("storage.forecast.stable", { coveredDayCount });
	const days = forecast.remainingDays;
	const getValues = (unitDays: number) => ({
		coveredDayCount,
		count: Math.max(1, Math.round(days / unitDays)),
	});
	if (days < 14) return t("storage.forecast.days", getValues(1));
	if (days < 90) return t("storage.forecast.weeks", getValues(7));
	if (days < 730) return t("storage.forecast.months", getValues(30.4));
	return t("storage.forecast.years", { coveredDayCount });
}

function ShareBar({ shares, totalBytes }: { shares: DiskShare[]; totalBytes: number }) {
	return (
		<View aria-hidden style={styles.bar}>
			{shares.map(({ kind, sizeBytes }) => (
				<View key={kind} style={styles.segment(SHARE_COLORS[kind], sizeBytes / totalBytes)} />
			))}
		</View>
	);
}

function ShareLegend({ shares }: { shares: DiskShare[] }) {
	const { t } = useTranslation();
	return (
		<View style={styles.legend}>
			{shares.map(({ kind, sizeBytes }) => (
				<View key={kind} style={styles.legendItem}>
					<View style={styles.dot(SHARE_COLORS[kind])} />
					<Text variant="caption" color="secondary" isTabular>
						{t("storage.disk.share", {
							label: t(`storage.disk.kind.${kind}`),
							size: formatBytes(sizeBytes),
						})}
					</Text>
				</View>
			))}
		</View>
	);
}

/** `usage` is undefined for a disk without library files, whose card is smaller. */
export function DiskCard({ disk, usage }: { disk: StorageDisk; usage: DiskUsage | undefined }) {
	const { t } = useTranslation();
	const forecast = forecastDisk(disk, useAtomValue(diskSamplesAtom), useNow());
	const { freeBytes, totalBytes } = disk;
	const { value, unit } = splitBytes(freeBytes);
	const shares = listShares(disk, usage);
	const isFillingSoon = forecast.type === "filling" && forecast.remainingDays < WARNING_DAYS;
	const isLow = isLowOnSpace(disk);
	return (
		<Card testID="disk-card" style={styles.card}>
			<View style={styles.header}>
				<View accessible style={styles.freeSpace}>
					<Text variant={usage ? "title" : "section"} isTabular>
						{value}
					</Text>
					<Text color="secondary">
						{totalBytes === null
							? t("storage.disk.free", { unit })
							: t("storage.disk.freeOf", { unit, total: formatBytes(totalBytes) })}
					</Text>
				</View>
				<View style={styles.badges}>
					{isLow && <Badge label={t("storage.disk.low")} tone="warning" />}
					<Badge label={describeDisk(disk)} />
				</View>
			</View>
			{totalBytes !== null && <ShareBar shares={shares} totalBytes={totalBytes} />}
			{usage && <ShareLegend shares={shares} />}
			{(usage || forecast.type !== "collecting") && (
				<Text variant="caption" color={isFillingSoon ? "warning" : "secondary"}>
					{describeForecast(forecast)}
				</Text>
			)}
		</Card>
	);
}

export function DiskCardSkeleton() {
	return (
		<Card style={styles.card}>
			<SkeletonLine variant="title" width="50%" />
			<Skeleton height={BAR_HEIGHT} />
			<SkeletonLine variant="caption" width="70%" />
			<SkeletonLine variant="caption" width="60%" />
		</Card>
	);
}

const styles = StyleSheet.create((theme) => ({
	card: { flexGrow: 1, gap: 10 },
	header: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: 12,
		rowGap: 4,
	},
	freeSpace: {
		flexDirection: "row",
		flexWrap: "wrap",
		flexShrink: 1,
		alignItems: "baseline",
		columnGap: 6,
	},
	badges: { flexDirection: "row", flexShrink: 1, gap: 6 },
	bar: {
		flexDirection: "row",
		gap: 2,
		height: BAR_HEIGHT,
		overflow: "hidden",
		borderRadius: theme.radius.full,
		backgroundColor: theme.colors.fill,
	},
	segment: (backgroundColor: string, fraction: number) => ({
		width: `${fraction * 100}%`,
		minWidth: 3,
		flexShrink: 1,
		backgroundColor,
	}),
	legend: { flexDirection: "row", flexWrap: "wrap", columnGap: 14, rowGap: 4 },
	legendItem: { flexDirection: "row", alignItems: "center", gap: 5 },
	dot: (backgroundColor: string) => ({ width: 8, height: 8, borderRadius: 4, backgroundColor }),
}));
