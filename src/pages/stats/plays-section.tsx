import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { EmptyState } from "~/components/empty-state";
import { formatPlayCount } from "~/components/stats/format";
import { formatCount } from "~/i18n/format";
import { formatShortDay } from "~/i18n/format-date";
import { type DailyPlays, type StatsPeriod, summarizePlays } from "~/models/stats/stats";
import { Button } from "~/primitives/button";
import { Card } from "~/primitives/card";
import { ChartIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { Section } from "~/primitives/section";
import { Sheet } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Skeleton, SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import type { InstanceLoadState } from "~/queries/use-instance-queries";
import { BarChart, CHART_HEIGHT } from "./bar-chart";

/** The chart's text alternative, latest day first. */
function DailyPlaysSheet({ days }: { days: DailyPlays[] }) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	return (
		<Sheet
			title={t("stats.chart.listTitle")}
			subtitle={t("stats.chart.title", { count: days.length })}
		>
			<RowGroup>
				{[...days].reverse().map(({ date, playCount }) => (
					<Row key={date} title={formatShortDay(date)} value={formatPlayCount(playCount)} />
				))}
			</RowGroup>
			<Button label={t("common.done")} variant="secondary" onPress={closeSheet} />
		</Sheet>
	);
}

function ChartCard({ days }: { days: DailyPlays[] }) {
	const { t } = useTranslation();
	const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
	const { total, peak } = summarizePlays(days);
	const selectedDay = selectedIndex === null ? undefined : days[selectedIndex];
	const count = selectedDay?.playCount ?? total;
	return (
		<Card style={styles.card}>
			<View style={styles.heading}>
				<View role="status">
					<Text variant="caption" color={selectedDay ? "progress" : "secondary"}>
						{selectedDay ? formatShortDay(selectedDay.date) : t("stats.chart.total")}
					</Text>
					<Text variant="title" isTabular>
						{formatCount(count)} <Text color="secondary">{t("stats.playUnit", { count })}</Text>
					</Text>
				</View>
				{peak && (
					<Text variant="caption" color="secondary">
						{t("stats.chart.peak", { date: formatShortDay(peak.date) })}
					</Text>
				)}
			</View>
			<BarChart
				days={days}
				label={t("stats.chart.label", { total: formatPlayCount(total), count: days.length })}
				selectedIndex={selectedIndex}
				onSelect={setSelectedIndex}
			/>
		</Card>
	);
}

function ChartCardSkeleton() {
	return (
		<Card style={styles.card}>
			<View>
				<SkeletonLine variant="caption" width="15%" />
				<SkeletonLine variant="title" width="35%" />
			</View>
			<Skeleton height={CHART_HEIGHT} />
		</Card>
	);
}

type PlaysSectionProps = {
	period: StatsPeriod;
	/** While it is undefined the section is a skeleton. */
	days: DailyPlays[] | undefined;
	states: InstanceLoadState[];
};

export function PlaysSection({ period, days, states }: PlaysSectionProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const title = t("stats.chart.title", { count: period });
	if (!days) {
		return (
			<Section title={title}>
				<ChartCardSkeleton />
			</Section>
		);
	}
	if (summarizePlays(days).total === 0) {
		return (
			<Section title={title}>
				<Card>
					<EmptyState
						states={states}
						icon={ChartIcon}
						title={t("stats.chart.empty.title")}
						message={t("stats.chart.empty.message", { count: period })}
					/>
				</Card>
			</Section>
		);
	}
	return (
		<Section
			title={title}
			detail={t("stats.chart.showList")}
			onPressDetail={() => openSheet(<DailyPlaysSheet days={days} />)}
		>
			<ChartCard days={days} />
		</Section>
	);
}

const styles = StyleSheet.create({
	card: { gap: 8 },
	heading: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "space-between",
		columnGap: 12,
	},
});
