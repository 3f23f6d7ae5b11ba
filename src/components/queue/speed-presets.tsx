import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { t } from "~/i18n";
import { formatSpeed } from "~/i18n/format";
import { isSameSpeedLimit, SPEED_LIMIT_PRESETS_BPS } from "~/models/queue/client-view";
import { Button } from "~/primitives/button";
import { Grid } from "~/primitives/grid";
import { SegmentedControl } from "~/primitives/segmented-control";
import { useHasLargeText } from "~/primitives/use-has-large-text";

export type LimitDirection = keyof typeof SPEED_LIMIT_PRESETS_BPS;

export function formatSpeedLimit(limitBps: number | null): string {
	return limitBps === null ? t("clients.limit.none") : formatSpeed(limitBps);
}

type DirectionControlProps = {
	direction: LimitDirection;
	onChange(direction: LimitDirection): void;
};

export function DirectionControl({ direction, onChange }: DirectionControlProps) {
	return (
		<SegmentedControl<LimitDirection>
			segments={(["download", "upload"] as const).map((value) => ({
				value,
				label: t(`clients.limit.${value}`),
			}))}
			selectedValue={direction}
			onChange={onChange}
		/>
	);
}

type SpeedPresetsProps = {
	direction: LimitDirection;
	/** Null is no limit. */
	limitBps: number | null;
	disabled?: boolean;
	onSelect(limitBps: number | null): void;
};

export function SpeedPresets({ direction, limitBps, disabled, onSelect }: SpeedPresetsProps) {
	const columnCount = useHasLargeText() ? 2 : 3;
	return (
		<View role="radiogroup" aria-label={t("clients.limit.title")}>
			<Grid columnCount={columnCount}>
				{[null, ...SPEED_LIMIT_PRESETS_BPS[direction]].map((presetBps) => {
					const isSelected = isSameSpeedLimit(presetBps, limitBps);
					return (
						<Button
							key={presetBps ?? 0}
							role="radio"
							aria-checked={isSelected}
							label={formatSpeedLimit(presetBps)}
							variant={isSelected ? "primary" : "secondary"}
							isCompact
							disabled={disabled}
							onPress={() => onSelect(presetBps)}
							style={styles.preset}
						/>
					);
				})}
			</Grid>
		</View>
	);
}

const styles = StyleSheet.create({
	preset: { paddingHorizontal: 4 },
});
