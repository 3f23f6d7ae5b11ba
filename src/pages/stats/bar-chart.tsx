import { useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { formatCount } from "~/i18n/format";
import { formatDayOfMonth } from "~/i18n/format-date";
import { type DailyPlays, getAxisTicks } from "~/models/stats/stats";
import { Text } from "~/primitives/text";
import { Bars } from "./bars";

const PLOT_HEIGHT = 140;
const AXIS_LINE_HEIGHT = 17;
const DAY_AXIS_GAP = 6;
const DAY_LABEL_WIDTH = 56;
const DAY_LABEL_COUNT = 4;
const DRAG_THRESHOLD = 8;

export const CHART_HEIGHT = AXIS_LINE_HEIGHT / 2 + PLOT_HEIGHT + DAY_AXIS_GAP + AXIS_LINE_HEIGHT;

type BarChartProps = {
	days: DailyPlays[];
	/** Read by screen readers in place of the chart. */
	label: string;
	selectedIndex: number | null;
	onSelect(index: number | null): void;
};

/** A tap selects a day or clears the selection, and a horizontal drag moves it. */
export function BarChart({ days, label, selectedIndex, onSelect }: BarChartProps) {
	const { t } = useTranslation();
	const { colors } = useUnistyles().theme;
	const [plotWidth, setPlotWidth] = useState(0);
	const values = days.map((day) => day.playCount);
	const ticks = getAxisTicks(Math.max(0, ...values));
	const columnWidth = plotWidth / days.length;
	const labelInterval = Math.round(days.length / DAY_LABEL_COUNT);

	const getIndex = (x: number) =>
		Math.min(days.length - 1, Math.max(0, Math.floor(x / columnWidth)));
	const tap = Gesture.Tap()
		.runOnJS(true)
		.onStart(({ x }) => onSelect(getIndex(x) === selectedIndex ? null : getIndex(x)));
	const drag = Gesture.Pan()
		.runOnJS(true)
		.activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
		.onUpdate(({ x }) => onSelect(getIndex(x)));

	return (
		<View accessible role="img" aria-label={label} style={styles.chart}>
			<View style={styles.valueAxis}>
				{ticks.map((tick) => (
					<Text
						key={tick}
						variant="caption"
						color="secondary"
						align="right"
						isTabular
						maxFontSizeMultiplier={1}
					>
						{formatCount(tick)}
					</Text>
				))}
			</View>
			<View style={styles.plotColumn}>
				<GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
					<View
						testID="play-chart-plot"
						collapsable={false}
						onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
						style={{ height: PLOT_HEIGHT }}
					>
						<ErrorBoundary fallback={<Text color="secondary">{t("stats.chart.unavailable")}</Text>}>
							{plotWidth > 0 && (
								<Bars
									width={plotWidth}
									height={PLOT_HEIGHT}
									values={values}
									ticks={ticks}
									selectedIndex={selectedIndex}
									barColor={colors.progress}
									gridColor={colors.divider}
								/>
							)}
						</ErrorBoundary>
					</View>
				</GestureDetector>
				<View style={styles.dayAxis}>
					{days.map(
						({ date }, index) =>
							index % labelInterval === Math.floor(labelInterval / 2) && (
								<Text
									key={date}
									variant="caption"
									color="secondary"
									align="center"
									maxFontSizeMultiplier={1.2}
									style={styles.dayLabel((index + 0.5) * columnWidth)}
								>
									{formatDayOfMonth(date)}
								</Text>
							),
					)}
				</View>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	chart: { flexDirection: "row", gap: 8 },
	valueAxis: {
		flexDirection: "column-reverse",
		justifyContent: "space-between",
		height: PLOT_HEIGHT + AXIS_LINE_HEIGHT,
	},
	plotColumn: { flex: 1, gap: DAY_AXIS_GAP, paddingTop: AXIS_LINE_HEIGHT / 2 },
	dayAxis: { height: AXIS_LINE_HEIGHT },
	dayLabel: (center: number) => ({
		position: "absolute",
		left: center - DAY_LABEL_WIDTH / 2,
		width: DAY_LABEL_WIDTH,
	}),
});
