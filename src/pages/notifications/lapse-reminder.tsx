import { router } from "expo-router";
import { useAtom, useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { LapseNotice } from "~/components/account/lapse-notice";
import { Button } from "~/primitives/button";
import { dismissedLapseAtom, lapsedAtAtom } from "~/state/notifications";

export function LapseReminder() {
	const { t } = useTranslation();
	const lapsedAt = useAtomValue(lapsedAtAtom);
	const [dismissedLapse, setDismissedLapse] = useAtom(dismissedLapseAtom);
	if (lapsedAt === null || lapsedAt === dismissedLapse) return null;
	return (
		<LapseNotice lapsedAt={lapsedAt}>
			<View style={styles.buttons}>
				<Button
					label={t("pro.lapse.renew")}
					isCompact
					onPress={() => router.push("/account")}
					style={styles.button}
				/>
				<Button
					label={t("pro.lapse.dismiss")}
					variant="secondary"
					isCompact
					onPress={() => setDismissedLapse(lapsedAt)}
					style={styles.button}
				/>
			</View>
		</LapseNotice>
	);
}

const styles = StyleSheet.create({
	buttons: { flexDirection: "row", gap: 8 },
	button: { flex: 1 },
});
