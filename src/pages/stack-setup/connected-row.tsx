import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ServiceIcon } from "~/components/instances/service-icon";
import { STATUS_COLORS } from "~/components/instances/status-dot";
import type { Instance } from "~/models/instances/instance";
import { Icon } from "~/primitives/icon";
import { SuccessIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { useInstanceCheck } from "~/state/instance-checks";

export function ConnectedRow({ instance: { id, type, name } }: { instance: Instance }) {
	const { t } = useTranslation();
	const { status } = useInstanceCheck(id);
	const statusText = t(
		status === "online" ? "instances.test.connected" : `common.status.${status}`,
	);
	return (
		<View accessible role="group" aria-label={`${name}, ${statusText}`} style={styles.row}>
			<ServiceIcon type={type} size={36} />
			<View style={styles.text}>
				<Text variant="rowTitle">{name}</Text>
				<Text variant="caption" color={STATUS_COLORS[status]}>
					{statusText}
				</Text>
			</View>
			{status === "online" && <Icon glyph={SuccessIcon} size={24} color="success" isBold />}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 12, minHeight: 52, paddingVertical: 10 },
	text: { flex: 1, gap: 1 },
});
