import { useAtomValue } from "jotai";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "~/primitives/button";
import { IconButton } from "~/primitives/icon-button";
import { CloseIcon } from "~/primitives/icons";
import { openSheetAtom } from "~/primitives/sheet/sheet-state";
import { MAX_HEADER_FONT_SCALE, Text } from "~/primitives/text";
import { useDismissKey } from "~/primitives/use-dismiss-key";
import { useIsVisible } from "~/queries/use-is-visible";
import { SCREEN_MARGIN } from "~/theme/tokens";
import { useBottomInset } from "./screen/bottom-inset";

type SelectionBarProps = {
	selectedCount: number;
	/** The number of items that the list shows. */
	totalCount: number;
	/** Shown below the count. */
	description?: string;
	/** Why some action is disabled, as user text. */
	disabledReason?: string | null;
	actions: Pick<
		ComponentProps<typeof Button>,
		"label" | "variant" | "disabled" | "isBusy" | "onPress"
	>[];
	onSelectAll(): void;
	onDeselectAll(): void;
	onClose(): void;
};

function DismissKeyListener({ onDismiss }: { onDismiss(): void }) {
	useDismissKey(onDismiss);
	return null;
}

/** Goes below a list in selection mode, as the last child of a `Screen`. */
export function SelectionBar({
	selectedCount,
	totalCount,
	description,
	disabledReason,
	actions,
	onSelectAll,
	onDeselectAll,
	onClose,
}: SelectionBarProps) {
	const { t } = useTranslation();
	const bottomInset = useBottomInset();
	const isFocused = useIsVisible();
	const isSheetOpen = useAtomValue(openSheetAtom) !== null;
	const areAllSelected = selectedCount > 0 && selectedCount === totalCount;
	return (
		<View role="toolbar" style={styles.bar(bottomInset)}>
			{isFocused && !isSheetOpen && <DismissKeyListener onDismiss={onClose} />}
			<View style={styles.heading}>
				<IconButton icon={CloseIcon} label={t("common.selection.end")} onPress={onClose} />
				<View style={styles.headingText}>
					<Text
						variant="rowTitle"
						aria-live="polite"
						maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
						isTabular
					>
						{t("common.selection.count", { selectedCount })}
					</Text>
					{(disabledReason || description) && (
						<Text
							variant="caption"
							maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
							color={disabledReason ? "warning" : "secondary"}
						>
							{disabledReason ?? description}
						</Text>
					)}
				</View>
				<Button
					label={t(areAllSelected ? "common.selection.none" : "common.selection.all")}
					variant="plain"
					maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
					isCompact
					disabled={totalCount === 0}
					onPress={areAllSelected ? onDeselectAll : onSelectAll}
				/>
			</View>
			<View style={styles.actions}>
				{actions.map((action) => (
					<Button
						key={action.label}
						variant="secondary"
						{...action}
						isCompact
						maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
						style={styles.action}
					/>
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	// The heading and the actions share one line where the bar is wide enough.
	bar: (bottomInset: number) => ({
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		paddingTop: 4,
		paddingBottom: bottomInset + 8,
		borderTopWidth: StyleSheet.hairlineWidth,
		borderColor: theme.colors.divider,
		backgroundColor: theme.colors.elevated,
	}),
	heading: {
		flexGrow: 2,
		flexBasis: 320,
		flexDirection: "row",
		alignItems: "center",
		paddingLeft: 4,
		paddingVertical: 4,
	},
	headingText: { flex: 1 },
	actions: {
		flexGrow: 1,
		flexBasis: 320,
		flexDirection: "row",
		flexWrap: "wrap",
		gap: 8,
		paddingHorizontal: SCREEN_MARGIN,
		paddingVertical: 4,
	},
	action: { flexGrow: 1, paddingHorizontal: 6 },
}));
