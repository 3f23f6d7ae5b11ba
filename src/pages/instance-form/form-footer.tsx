import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "~/primitives/button";

/** With large text, longer notices scroll instead of covering the form. */
const MAX_NOTICE_HEIGHT_RATIO = 0.4;

type FormFooterProps = {
	isTesting: boolean;
	isSaving: boolean;
	isSaveDisabled: boolean;
	saveLabel: string;
	onTest(): void;
	onSave(): void;
	/** Notices, which stay visible here at any scroll position. */
	children: ReactNode;
};

export function FormFooter({
	isTesting,
	isSaving,
	isSaveDisabled,
	saveLabel,
	onTest,
	onSave,
	children,
}: FormFooterProps) {
	const { t } = useTranslation();
	const { height } = useWindowDimensions();
	// Above an open keyboard, a notice would cover the field that it asks the user to fix.
	const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
	return (
		<View style={styles.stack}>
			{children && !isKeyboardVisible && (
				<ScrollView style={styles.notices(height)} bounces={false}>
					<View style={styles.stack}>{children}</View>
				</ScrollView>
			)}
			<View style={styles.buttons}>
				<Button
					label={t("instances.test.button")}
					variant="secondary"
					isBusy={isTesting}
					onPress={onTest}
					style={styles.button}
				/>
				<Button
					label={saveLabel}
					disabled={isSaveDisabled}
					isBusy={isSaving}
					onPress={onSave}
					style={styles.button}
				/>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	stack: { gap: 8 },
	notices: (windowHeight: number) => ({
		// On a phone, a scroll view otherwise grows to its `maxHeight`.
		flexGrow: 0,
		maxHeight: windowHeight * MAX_NOTICE_HEIGHT_RATIO,
	}),
	buttons: { flexDirection: "row", gap: 8 },
	button: { flex: 1 },
});
