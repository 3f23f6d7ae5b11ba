import { useTranslation } from "react-i18next";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Quantity } from "~/i18n/format";
import { Card } from "~/primitives/card";
import { Icon } from "~/primitives/icon";
import { ChevronDownIcon } from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { useHasLargeText } from "~/primitives/use-has-large-text";
import { useIsNarrow } from "~/primitives/use-is-wide";
import { type ContentColor, MIN_TARGET_SIZE } from "~/theme/tokens";

export type Metric = {
	label: string;
	/** Undefined while it loads, and null when it is unknown. */
	value: Quantity | string | null | undefined;
	color?: ContentColor;
	/** Opens a sheet that changes the value. */
	onPress?: () => void;
};

/** A tile is a card of its own. Columns and rows share one card. */
type MetricLayout = "tile" | "column" | "row";

function useMetricLayout(): MetricLayout {
	const sharedLayout = useHasLargeText() ? "row" : "column";
	return useIsNarrow() ? sharedLayout : "tile";
}

function MetricCell({ label, value, color, onPress, layout }: Metric & { layout: MetricLayout }) {
	const { t } = useTranslation();
	const quantity =
		typeof value === "object" && value ? value : { value: value ?? t("common.noValue"), unit: "" };
	const content = (
		<>
			<View style={styles.label}>
				<Text variant="caption" color="secondary">
					{label}
				</Text>
				{onPress && <Icon glyph={ChevronDownIcon} size={12} color="secondary" />}
			</View>
			{value === undefined ? (
				<SkeletonLine variant="section" width={60} />
			) : (
				<Text variant={layout === "row" ? "label" : "section"} color={color} isTabular>
					{quantity.value}
					{quantity.unit && (
						<Text variant="caption" color="secondary">
							{` ${quantity.unit}`}
						</Text>
					)}
				</Text>
			)}
		</>
	);
	if (!onPress) return <View style={styles[layout]}>{content}</View>;
	return (
		<Pressable onPress={onPress} style={styles[layout]}>
			{content}
		</Pressable>
	);
}

export function MetricTiles({
	metrics,
	style,
}: {
	metrics: Metric[];
	style?: StyleProp<ViewStyle>;
}) {
	const layout = useMetricLayout();
	if (metrics.length === 0) return null;
	const cells = metrics.map((metric) => (
		<MetricCell key={metric.label} {...metric} layout={layout} />
	));
	if (layout === "tile") return <View style={[styles.tiles, style]}>{cells}</View>;
	return <Card style={[layout === "row" ? styles.rows : styles.columns, style]}>{cells}</Card>;
}

const styles = StyleSheet.create((theme) => ({
	tiles: { flexDirection: "row", gap: 8 },
	tile: {
		flex: 1,
		justifyContent: "center",
		gap: 2,
		paddingVertical: 12,
		paddingLeft: 14,
		paddingRight: 4,
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.surface,
	},
	columns: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "space-between",
		gap: 8,
		paddingVertical: 12,
	},
	column: { minHeight: MIN_TARGET_SIZE, gap: 2 },
	rows: { paddingVertical: 4 },
	row: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		alignContent: "center",
		justifyContent: "space-between",
		columnGap: 12,
		minHeight: MIN_TARGET_SIZE,
	},
	label: { flexDirection: "row", alignItems: "center", gap: 4 },
}));
