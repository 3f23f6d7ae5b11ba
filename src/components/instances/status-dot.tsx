import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { InstanceStatus } from "~/models/instances/instance";

export const STATUS_COLORS = {
	online: "success",
	offline: "error",
	auth_failed: "error",
	unknown: "secondary",
} as const;

/** Decorative: the status is also given in words wherever it is not online. */
export function StatusDot({ status }: { status: InstanceStatus }) {
	return <View style={styles.dot(status)} />;
}

const styles = StyleSheet.create((theme) => ({
	dot: (status: InstanceStatus) => ({
		width: 8,
		height: 8,
		borderRadius: 4,
		backgroundColor: theme.colors[STATUS_COLORS[status]],
	}),
}));
