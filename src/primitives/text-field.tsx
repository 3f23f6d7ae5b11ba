import { type ComponentType, type ReactNode, type Ref, use, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, type TextInputProps, View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { FONTS } from "~/theme/tokens";
import { toScalableSize } from "./font-scale";
import { Icon, type IconGlyph } from "./icon";
import { IconButton } from "./icon-button";
import { CloseIcon, HideIcon, SearchIcon, ShowIcon } from "./icons";
import { IsInBottomSheetContext } from "./sheet/sheet-state";
import { SheetTextInput } from "./sheet/sheet-text-input";
import { MAX_FONT_SCALE, Text } from "./text";
import { useHasLargeText } from "./use-has-large-text";

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

type InputBoxProps = InputProps & { hasError?: boolean; icon?: IconGlyph; trailing?: ReactNode };

/** Autocorrect is off by default, because most fields hold addresses, keys and titles. */
function InputBox({
	hasError = false,
	icon,
	trailing,
	onFocus,
	onBlur,
	style,
	...props
}: InputBoxProps) {
	const { theme } = useUnistyles();
	const [isFocused, setIsFocused] = useState(false);
	const Input = (
		use(IsInBottomSheetContext) ? SheetTextInput : TextInput
	) as ComponentType<InputProps>;
	return (
		<View style={styles.box(hasError, isFocused)}>
			{icon && (
				<View style={styles.icon}>
					<Icon glyph={icon} size={18} color="secondary" />
				</View>
			)}
			<Input
				autoCapitalize="none"
				autoCorrect={false}
				spellCheck={false}
				maxFontSizeMultiplier={MAX_FONT_SCALE}
				keyboardAppearance={theme.isDark ? "dark" : "light"}
				placeholderTextColor={theme.colors.secondary}
				{...props}
				onFocus={(event) => {
					setIsFocused(true);
					onFocus?.(event);
				}}
				onBlur={(event) => {
					setIsFocused(false);
					onBlur?.(event);
				}}
				style={[
					INPUT_STYLE,
					{ color: theme.colors.primary, paddingRight: trailing ? 0 : 12 },
					style,
				]}
			/>
			{trailing}
		</View>
	);
}

type TextFieldProps = InputProps & {
	label: string;
	hint?: string;
	error?: string;
	/** Hides the text and adds a button that shows it. */
	isSecret?: boolean;
	/** A button such as Paste, at the end of the input, or beside `label` with large text. */
	action?: ReactNode;
};

export function TextField({
	label,
	hint,
	error,
	isSecret = false,
	action,
	...props
}: TextFieldProps) {
	const { t } = useTranslation();
	const [isRevealed, setIsRevealed] = useState(false);
	const isActionBesideLabel = useHasLargeText();
	const inputAction = !isActionBesideLabel && action;
	const revealButton = isSecret && (
		<IconButton
			icon={isRevealed ? HideIcon : ShowIcon}
			label={t(isRevealed ? "common.hide" : "common.show", { label })}
			onPress={() => setIsRevealed(!isRevealed)}
		/>
	);
	return (
		<View style={styles.field}>
			<View style={styles.labelRow}>
				<Text variant="label" color="secondary" aria-hidden>
					{label}
				</Text>
				{isActionBesideLabel && action}
			</View>
			<InputBox
				aria-label={label}
				accessibilityHint={error ?? hint}
				secureTextEntry={isSecret && !isRevealed}
				hasError={Boolean(error)}
				trailing={
					(inputAction || revealButton) && (
						<>
							{inputAction}
							{revealButton}
						</>
					)
				}
				{...props}
			/>
			{error ? (
				<Text variant="caption" color="error" role="alert">
					{error}
				</Text>
			) : (
				hint && (
					<Text variant="caption" color="secondary">
						{hint}
					</Text>
				)
			)}
		</View>
	);
}

type SearchFieldProps = InputProps & {
	label: string;
	value: string;
	onChangeText(text: string): void;
};

/** `label` is also the placeholder. */
export function SearchField({ label, ...props }: SearchFieldProps) {
	const { t } = useTranslation();
	const clearButton = props.value !== "" && (
		<IconButton
			icon={CloseIcon}
			label={t("common.clear")}
			color="secondary"
			onPress={() => props.onChangeText("")}
		/>
	);
	return (
		<InputBox
			aria-label={label}
			placeholder={label}
			role="searchbox"
			returnKeyType="search"
			icon={SearchIcon}
			trailing={clearButton}
			{...props}
		/>
	);
}

/** A plain object, because Unistyles cannot style the sheet library's input. */
const INPUT_STYLE = {
	flex: 1,
	minWidth: 0,
	minHeight: 46,
	fontFamily: FONTS.regular,
	fontSize: toScalableSize(16, MAX_FONT_SCALE),
	outlineWidth: 0,
	outlineStyle: "solid",
} as const;

const styles = StyleSheet.create((theme) => ({
	field: { gap: 6 },
	labelRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
	icon: { marginRight: 8 },
	box: (hasError: boolean, isFocused: boolean) => ({
		flexDirection: "row",
		alignItems: "center",
		paddingLeft: 14,
		borderWidth: 1,
		borderRadius: theme.radius.control,
		borderColor: hasError ? theme.colors.error : theme.colors[isFocused ? "primary" : "divider"],
		backgroundColor: theme.colors.surface,
	}),
}));
