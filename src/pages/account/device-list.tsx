import { useTranslation } from "react-i18next";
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
import { RowSkeleton } from "~/primitives/row-skeleton";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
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
				action={<Badge label={t("account.devices.current")} tone="success" />}
			/>
		);
	const age = formatAge(Date.parse(session.lastUsedAt), now);
	return (
		<Row
			icon={icon}
			title={name}
			subtitle={t("account.devices.lastUsed", { age })}
			action={
				<>
					<UnconfirmedBadge queryKey={createAccountKey()} itemKey={getSessionItemKey(session.id)} />
					<RevokeButton sessionId={session.id} name={name} />
				</>
			}
		/>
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
		<RowSkeleton />
	);
	return (
		<RowGroup title={t("account.devices.title")}>
			{sessions?.map((session) => <DeviceRow key={session.id} session={session} />) ?? placeholder}
		</RowGroup>
	);
}

const styles = StyleSheet.create({
	unavailable: { paddingVertical: 16 },
});
