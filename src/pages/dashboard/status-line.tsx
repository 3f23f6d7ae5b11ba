import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { StatusDot } from "~/components/instances/status-dot";
import { formatBytes } from "~/i18n/format";
import type { Instance } from "~/models/instances/instance";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { useDisks } from "~/queries/storage/use-disks";
import { checkOutcomesAtom, isConnectedAtom } from "~/state/instance-checks";
import { MIN_TARGET_SIZE } from "~/theme/tokens";

/** The media is usually on the largest disk. */
function FreeSpace() {
	const { t } = useTranslation();
	const [disk] = useDisks().disks;
	if (!disk) return null;
	return (
		<Pressable
			role="link"
			accessibilityHint={t("navigation.storage")}
			onPress={() => router.push("/storage")}
			style={styles.part}
		>
			<View style={styles.separator} />
			<Text color="secondary" isTabular>
				{t("instanceDetail.free", { free: formatBytes(disk.freeBytes) })}
			</Text>
		</Pressable>
	);
}

/** How many instances are online, and the free space. */
export function StatusLine({ instances }: { instances: Instance[] }) {
	const { t } = useTranslation();
	const checks = useAtomValue(checkOutcomesAtom);
	if (!useAtomValue(isConnectedAtom)) return null;
	const statuses = instances.map(({ id }) => checks[id]?.status ?? "unknown");
	const onlineCount = statuses.filter((status) => status === "online").length;
	const hasFailure = statuses.some((status) => status === "offline" || status === "auth_failed");
	const pendingStatus = onlineCount === statuses.length ? "online" : "unknown";
	const status = hasFailure ? "offline" : pendingStatus;
	return (
		<View style={styles.line}>
			<Pressable role="link" onPress={() => router.push("/instances")} style={styles.part}>
				<StatusDot status={status} />
				<Text color="secondary" isTabular>
					{t(`dashboard.status.${status}`, { count: statuses.length, onlineCount })}
				</Text>
			</Pressable>
			<FreeSpace />
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	separator: { width: 3, height: 3, borderRadius: 2, backgroundColor: theme.colors.secondary },
	line: { flexDirection: "row", flexWrap: "wrap", columnGap: 6, marginTop: -4, marginBottom: -8 },
	part: { flexDirection: "row", alignItems: "center", gap: 6, minHeight: MIN_TARGET_SIZE },
}));
