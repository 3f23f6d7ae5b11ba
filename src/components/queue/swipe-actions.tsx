import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { getPauseAction, type QueueRow } from "~/models/queue/queue-row";
import { Icon, type IconGlyph } from "~/primitives/icon";
import { DeleteIcon } from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { showToast } from "~/primitives/toast";
import { PAUSE_ICONS } from "./pause-all-buttons";
import { useQueueActions } from "./use-queue-actions";

const BUTTON_WIDTH = 76;

type SwipeButtonProps = {
	label: string;
	icon: IconGlyph;
	isDestructive?: boolean;
	/** Dims the button, and a press shows this text instead of calling `onPress`. */
	disabledReason: string | null;
	onPress(): void;
	onClose(): void;
};

function SwipeButton({
	label,
	icon,
	isDestructive = false,
	disabledReason,
	onPress,
	onClose,
}: SwipeButtonProps) {
	const color = isDestructive ? "inverted" : "primary";
	return (
		<Pressable
			aria-label={label}
			style={styles.button(isDestructive, disabledReason !== null)}
			onPress={() => {
				onClose();
				if (disabledReason) showToast({ tone: "warning", title: disabledReason });
				else onPress();
			}}
		>
			<Icon glyph={icon} color={color} size={22} />
			<Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.4}>
				{label}
			</Text>
		</Pressable>
	);
}

type SwipeButtonsProps = { row: QueueRow; onClose(): void };

function SwipeButtons({ row, onClose }: SwipeButtonsProps) {
	const { t } = useTranslation();
	const actions = useQueueActions();
	const disabledReason = useWriteDisabledReason(row.sourceId);
	const pauseAction = row.download && getPauseAction(row.download);
	return (
		<View style={styles.buttons}>
			{pauseAction && (
				<SwipeButton
					label={t(`queue.action.${pauseAction}`)}
					icon={PAUSE_ICONS[pauseAction]}
					disabledReason={disabledReason}
					onPress={() => actions.setPaused([row], pauseAction)}
					onClose={onClose}
				/>
			)}
			<SwipeButton
				label={t("queue.action.remove")}
				icon={DeleteIcon}
				isDestructive
				disabledReason={actions.getRemovalDisabledReason([row])}
				onPress={() => actions.openRemoveSheet([row])}
				onClose={onClose}
			/>
		</View>
	);
}

type SlidingButtonsProps = SwipeButtonsProps & { translation: SharedValue<number> };

function getActionsWidth({ download }: QueueRow): number {
	return BUTTON_WIDTH * (download && getPauseAction(download) ? 2 : 1);
}

/** Slides in beside the row, whose background is transparent and could not cover it. */
function SlidingButtons({ translation, ...buttons }: SlidingButtonsProps) {
	const width = getActionsWidth(buttons.row);
	const slideStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: Math.max(0, width + translation.get()) }],
	}));
	return (
		<Animated.View style={[{ width }, slideStyle]}>
			<SwipeButtons {...buttons} />
		</Animated.View>
	);
}

/** A closed row mounts only an empty view, whose width the swipe measures at its start. */
export function SwipeActions({
	isRevealed,
	...buttons
}: SlidingButtonsProps & { isRevealed: boolean }) {
	return isRevealed ? (
		<SlidingButtons {...buttons} />
	) : (
		<View style={{ width: getActionsWidth(buttons.row) }} />
	);
}

const styles = StyleSheet.create((theme) => ({
	buttons: { flex: 1, flexDirection: "row" },
	button: (isDestructive: boolean, isDimmed: boolean) => ({
		width: BUTTON_WIDTH,
		alignItems: "center",
		justifyContent: "center",
		gap: 6,
		opacity: isDimmed ? 0.42 : 1,
		backgroundColor: isDestructive ? theme.colors.error : theme.colors.divider,
	}),
}));
