import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { UnconfirmedBadge } from "~/components/unconfirmed-badge";
import { useNow } from "~/hooks/use-now";
import { formatAge } from "~/i18n/format";
import { formatLongDate } from "~/i18n/format-date";
import { Badge } from "~/primitives/badge";
import { Button } from "~/primitives/button";
import { DeviceIcon, WebIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Skeleton, SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import type { Session } from "~/queries/account/account";
import { getSessionItemKey, revokeSessionWrite } from "~/queries/account/account-writes";
import { createAccountKey } from "~/queries/account/backend";
import { useWrite } from "~/queries/use-write";

function RevokeButton({ sessionId, name }: { sessionId: string; name: string }) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const revocation = useWrite(revokeSessionWrite);
	const confirmation = (
		<ConfirmSheet
			title={t("account.devices.revokeTitle", { name })}
			message={t("account.devices.revokeMessage")}
			confirmLabel={t("account.devices.revoke")}
			onConfirm={() => revocation.send({ sessionId, name })}
		/>
	);
	return (
		<Button
			label={t("account.devices.revoke")}
			aria-label={t("account.devices.revokeLabel", { name })}
			variant="secondary"
			isCompact
			onPress={() => openSheet(confirmation)}
		/>
	);
}

function DeviceRow({ session }: { session: Session }) {
	const { t } = useTranslation();
	const now = useNow();
	const name = session.deviceName || t(`account.devices.platform.${session.platform}`);
	const icon = session.platform === "web" ? WebIcon : DeviceIcon;
	if (session.isCurrent)
		return (
			<Row
				icon={icon}
				title={name}
				subtitle={t("account.devices.signedIn", { date: formatLongDate(session.createdAt) })}
				trailing={<Badge label={t("account.devices.current")} tone="success" />}
			/>
		);
	const age = formatAge(Date.parse(session.lastUsedAt), now);
	return (
		<Row
			icon={icon}
			title={name}
			subtitle={t("account.devices.lastUsed", { age })}
			trailing={
				<>
					<UnconfirmedBadge queryKey={createAccountKey()} itemKey={getSessionItemKey(session.id)} />
					<RevokeButton sessionId={session.id} name={name} />
				</>
			}
		/>
	);
}

function DeviceSkeleton() {
	return (
		<View style={styles.skeleton}>
			<Skeleton width={22} height={22} />
			<View style={styles.skeletonText}>
				<SkeletonLine variant="rowTitle" width="45%" />
				<SkeletonLine variant="caption" width="60%" />
			</View>
		</View>
	);
}

type DeviceListProps = { sessions: Session[] | undefined; hasFailed: boolean };

export function DeviceList({ sessions, hasFailed }: DeviceListProps) {
	const { t } = useTranslation();
	const placeholder = hasFailed ? (
		<Text color="secondary" style={styles.unavailable}>
			{t("account.devices.unavailable")}
		</Text>
	) : (
		<DeviceSkeleton />
	);
	return (
		<RowGroup title={t("account.devices.title")}>
			{sessions?.map((session) => <DeviceRow key={session.id} session={session} />) ?? placeholder}
		</RowGroup>
	);
}

const styles = StyleSheet.create({
	skeleton: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 10 },
	skeletonText: { flex: 1, gap: 1 },
	unavailable: { paddingVertical: 16 },
});
