import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { StateColor } from "~/theme/tokens";
import { Icon, type IconGlyph } from "./icon";
import { ErrorIcon, InfoIcon, SuccessIcon, WarningIcon } from "./icons";
import { Spinner } from "./spinner";
import { Text } from "./text";
import { useHasLargeText } from "./use-has-large-text";

export type NoticeTone = StateColor | "neutral";

export const TONE_ICONS: Record<NoticeTone, IconGlyph> = {
	success: SuccessIcon,
	warning: WarningIcon,
	error: ErrorIcon,
	progress: InfoIcon,
	neutral: InfoIcon,
};

type NoticeProps = {
	tone: NoticeTone;
	title?: string;
	message?: string;
	icon?: IconGlyph;
	/** Shows a spinner instead of the icon. */
	isBusy?: boolean;
	/** A control at the end of the row, or below it with large text. */
	trailing?: ReactNode;
	/** Buttons below the text. */
	children?: ReactNode;
};

/** A tinted box that states a result or a problem. */
export function Notice({
	tone,
	title,
	message,
	icon,
	isBusy = false,
	trailing,
	children,
}: NoticeProps) {
	const hasLargeText = useHasLargeText();
	const isMessageFullWidth = hasLargeText && Boolean(title);
	const messageText = message && (
		<Text variant="caption" color="secondary">
			{message}
		</Text>
	);
	return (
		<View role={tone === "error" ? "alert" : "status"} style={styles.notice(tone)}>
			<View style={styles.content}>
				<View style={styles.row}>
					{isBusy ? (
						<Spinner />
					) : (
						<Icon
							glyph={icon ?? TONE_ICONS[tone]}
							size={22}
							color={tone === "neutral" ? "secondary" : tone}
							isBold
						/>
					)}
					<View style={styles.text}>
						{title && <Text variant="label">{title}</Text>}
						{!isMessageFullWidth && messageText}
					</View>
					{!hasLargeText && trailing}
				</View>
				{isMessageFullWidth && messageText}
			</View>
			{hasLargeText && trailing}
			{children}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	notice: (tone: NoticeTone) => ({
		gap: 12,
		paddingHorizontal: 14,
		paddingVertical: 12,
		borderRadius: theme.radius.card,
		backgroundColor: tone === "neutral" ? theme.colors.surface : theme.colors[`${tone}Surface`],
	}),
	content: { gap: 2 },
	row: { flexDirection: "row", alignItems: "center", gap: 12 },
	text: { flex: 1, gap: 1 },
}));
