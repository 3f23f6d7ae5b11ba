import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { formatCount } from "~/i18n/format";
import type { RejectionGroup } from "~/models/library/release-diagnosis";
import { Text } from "~/primitives/text";

const MAX_GROUP_COUNT = 6;

export function RejectionList({ groups }: { groups: RejectionGroup[] }) {
	const { t } = useTranslation();
	return (
		<View role="list" aria-label={t("wanted.diagnosis.causes")} style={styles.list}>
			{groups.slice(0, MAX_GROUP_COUNT).map(({ cause, releaseCount, message }) => (
				<View key={message} role="listitem" accessible style={styles.row}>
					<Text variant="label" align="right" isTabular style={styles.count}>
						{formatCount(releaseCount)}
					</Text>
					<Text color="secondary" style={styles.cause}>
						{cause === "other" ? message : t(`wanted.diagnosis.cause.${cause}`)}
					</Text>
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	list: { gap: 2 },
	row: { flexDirection: "row", alignItems: "baseline", gap: 12 },
	count: { minWidth: 22, flexShrink: 0 },
	cause: { flex: 1 },
});
