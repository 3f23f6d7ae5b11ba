import { useTranslation } from "react-i18next";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Quantity } from "~/i18n/format";
import { Card } from "~/primitives/card";
import { Icon } from "~/primitives/icon";
import { ChevronDownIcon } from "~/primitives/icons";
import { SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import type { ContentColor } from "~/theme/tokens";

export type Metric = {
	label: string;
	/** Undefined while it loads, and null when it is unknown. */
	value: Quantity | string | null | undefined;
	color?: ContentColor;
	/** Opens a sheet that changes the value. */
	onPress?: () => void;
};

function MetricTile({ label, value, color, onPress }: Metric) {
	const { t } = useTranslation();
	const quantity =
		typeof value === "object" && value ? value : { value: value ?? t("common.noValue"), unit: "" };
	return (
		<Card onPress={onPress} style={styles.tile}>
			<View style={styles.label}>
				<Text variant="caption" color="secondary" style={styles.labelText}>
					{label}
				</Text>
				{onPress && <Icon glyph={ChevronDownIcon} size={12} color="secondary" />}
			</View>
			{value === undefined ? (
				<SkeletonLine variant="section" width="70%" />
			) : (
				<Text variant="section" color={color} isTabular>
					{quantity.value}
					{quantity.unit && (
						<Text variant="caption" color="secondary">
							{` ${quantity.unit}`}
						</Text>
					)}
				</Text>
			)}
		</Card>
	);
}

export function MetricTiles({
	metrics,
	style,
}: {
	metrics: Metric[];
	style?: StyleProp<ViewStyle>;
}) {
	if (metrics.length === 0) return null;
	return (
		<View style={[styles.row, style]}>
			{metrics.map((metric) => (
				<MetricTile key={metric.label} {...metric} />
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: 8 },
	tile: { flex: 1, justifyContent: "center", gap: 2, paddingVertical: 12, paddingRight: 8 },
	label: { flexDirection: "row", alignItems: "center", gap: 4 },
	labelText: { flexShrink: 1 },
});
