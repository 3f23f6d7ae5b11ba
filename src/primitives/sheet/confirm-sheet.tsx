import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "../button";
import { playConfirmHaptic } from "../haptics";
import { Text } from "../text";
import { Sheet, type SheetHeading } from "./sheet";
import { useSheet } from "./sheet-state";

type ConfirmSheetProps = SheetHeading & {
	/** What will happen, in a sentence. */
	message?: string;
	confirmLabel: string;
	isDestructive?: boolean;
	/** Runs after the sheet closes, so it can open a second confirmation. */
	onConfirm(): void;
	/** Options between the message and the buttons. */
	children?: ReactNode;
};

export function ConfirmSheet({
	message,
	confirmLabel,
	isDestructive = true,
	onConfirm,
	children,
	...heading
}: ConfirmSheetProps) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	function confirmAction(): void {
		playConfirmHaptic();
		closeSheet();
		onConfirm();
	}
	return (
		<Sheet {...heading}>
			{message && <Text color="secondary">{message}</Text>}
			{children}
			<View style={styles.buttons}>
				<Button
					label={confirmLabel}
					variant={isDestructive ? "destructive" : "primary"}
					onPress={confirmAction}
				/>
				<Button label={t("common.cancel")} variant="secondary" onPress={closeSheet} />
			</View>
		</Sheet>
	);
}

const styles = StyleSheet.create({ buttons: { gap: 8 } });
