import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { CODE_LENGTH } from "~/models/account/sign-in";
import { Text } from "~/primitives/text";

const DIGIT_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

type CodeFieldProps = { code: string; error?: string; onChangeText(text: string): void };

/** One transparent input covers the six cells, so that paste, autofill and screen readers see one field. */
export function CodeField({ code, error, onChangeText }: CodeFieldProps) {
	const { t } = useTranslation();
	const { isDark } = useUnistyles().theme;
	const [isFocused, setIsFocused] = useState(false);
	return (
		<View style={styles.field}>
			<View>
				<View aria-hidden style={styles.cells}>
					{DIGIT_INDEXES.map((index) => (
						<View
							key={index}
							style={styles.cell(Boolean(error), isFocused && index === code.length)}
						>
							<Text variant="metric" maxFontSizeMultiplier={1.5} isTabular>
								{code[index]}
							</Text>
						</View>
					))}
				</View>
				<TextInput
					aria-label={t("account.code.label")}
					value={code}
					onChangeText={onChangeText}
					onFocus={() => setIsFocused(true)}
					onBlur={() => setIsFocused(false)}
					autoFocus
					caretHidden
					inputMode="numeric"
					autoComplete="one-time-code"
					textContentType="oneTimeCode"
					keyboardAppearance={isDark ? "dark" : "light"}
					selectionColor="transparent"
					style={styles.input}
				/>
			</View>
			<Text
				variant="caption"
				align="center"
				color={error ? "error" : "secondary"}
				role={error ? "alert" : undefined}
			>
				{error ?? t("account.code.hint")}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	field: { gap: 10 },
	cells: { flexDirection: "row", gap: 8 },
	cell: (hasError: boolean, isActive: boolean) => ({
		flex: 1,
		minHeight: 58,
		alignItems: "center",
		justifyContent: "center",
		borderWidth: isActive ? 2 : 1,
		borderRadius: 12,
		borderColor: hasError ? theme.colors.error : theme.colors[isActive ? "primary" : "divider"],
		backgroundColor: theme.colors.surface,
	}),
	// iOS sends no touches to a view whose opacity is below 0.01.
	input: { position: "absolute", inset: 0, fontSize: 16, color: "transparent", opacity: 0.02 },
}));
