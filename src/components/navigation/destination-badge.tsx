import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { formatCount } from "~/i18n/format";
import { Text } from "~/primitives/text";
import { usePendingRequestCount, useQueueProblemCount } from "~/queries/instances/badge-counts";
import { isConnectedAtom } from "~/state/instance-checks";
import type { Destination } from "./destinations";

const MAX_SHOWN_COUNT = 99;

function CountBadge({ count, isUrgent = false }: { count: number; isUrgent?: boolean }) {
	const { t } = useTranslation();
	if (!useAtomValue(isConnectedAtom) || count === 0) return null;
	return (
		<View aria-hidden testID="destination-badge" style={styles.badge(isUrgent)}>
			<Text
				variant="badge"
				color={isUrgent ? "inverted" : "primary"}
				maxFontSizeMultiplier={1.2}
				isTabular
			>
				{count > MAX_SHOWN_COUNT
					? t("navigation.badgeOverflow", { count: MAX_SHOWN_COUNT })
					: formatCount(count)}
			</Text>
		</View>
	);
}

function QueueBadge() {
	return <CountBadge count={useQueueProblemCount()} isUrgent />;
}

function RequestsBadge() {
	return <CountBadge count={usePendingRequestCount()} />;
}

/** The queue's problems or the pending requests. Screen readers get both from the Dashboard. */
export function DestinationBadge({ destination }: { destination: Destination }) {
	if (destination === "queue") return <QueueBadge />;
	return destination === "requests" ? <RequestsBadge /> : null;
}

const styles = StyleSheet.create((theme) => ({
	badge: (isUrgent: boolean) => ({
		minWidth: 18,
		minHeight: 18,
		alignItems: "center",
		justifyContent: "center",
		paddingHorizontal: 5,
		borderRadius: theme.radius.full,
		backgroundColor: isUrgent ? theme.colors.warning : theme.colors.fill,
	}),
}));
