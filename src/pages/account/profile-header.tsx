import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { formatLongDate } from "~/i18n/format-date";
import { Badge } from "~/primitives/badge";
import { Text } from "~/primitives/text";
import type { Account } from "~/state/account";

/** An address has no spaces at which it could wrap. */
const MAX_EMAIL_FONT_SCALE = 1.5;

export function ProfileHeader({ account }: { account: Account }) {
	const { t } = useTranslation();
	const [initial = ""] = account.email;
	return (
		<View style={styles.header}>
			<View aria-hidden style={styles.avatar}>
				<Text variant="display" color="inverted" maxFontSizeMultiplier={1}>
					{initial.toUpperCase()}
				</Text>
			</View>
			<Text
				variant="section"
				align="center"
				selectable
				maxFontSizeMultiplier={MAX_EMAIL_FONT_SCALE}
				style={styles.email}
			>
				{account.email}
			</Text>
			<View style={styles.labels}>
				<Badge
					label={t(account.isPro ? "account.profile.pro" : "account.profile.free")}
					tone={account.isPro ? "success" : "neutral"}
				/>
				<Text color="secondary" align="center">
					{t("account.profile.since", { date: formatLongDate(account.createdAt) })}
				</Text>
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	header: { alignItems: "center", gap: 6, paddingVertical: 8 },
	avatar: {
		width: 76,
		height: 76,
		marginBottom: 8,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.full,
		backgroundColor: theme.colors.primary,
	},
	email: { maxWidth: "100%" },
	labels: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "center",
		gap: 8,
	},
}));
