import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { Button } from "~/primitives/button";
import { AddIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { Text } from "~/primitives/text";
import {
	getWebhookStateQuery,
	installWebhooks,
	supportsWebhooks,
} from "~/queries/account/webhooks";
import { useInstanceQueries } from "~/queries/use-instance-queries";
import { useRuntime } from "~/runtime/app-runtime";
import { isConnectedAtom } from "~/state/instance-checks";
import { useEnabledInstances } from "~/state/instances";
import { showSetupResult } from "./webhook-feedback";
import { WebhookRow, type WebhookStatus } from "./webhook-row";

function useWebhookStatuses(webhookUrl: string): WebhookStatus[] {
	const { data, states } = useInstanceQueries(
		useEnabledInstances().filter(supportsWebhooks),
		(runtime, instanceId) => getWebhookStateQuery(runtime, instanceId, webhookUrl),
	);
	const isConnected = useAtomValue(isConnectedAtom);
	return states.map(({ instance, failure }, index) => {
		const state = data[index];
		// A webhook keeps working while this device is offline, so its last known state stays.
		return { instance, state, failure: isConnected || state === undefined ? failure : null };
	});
}

export function WebhookSetup({ webhookUrl }: { webhookUrl: string }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const statuses = useWebhookStatuses(webhookUrl);
	const offlineReason = useWriteDisabledReason();
	const setup = useMutation({
		mutationFn: () => installWebhooks(runtime, webhookUrl),
		onSuccess: (failures) => showSetupResult(failures, t("notifications.webhook.setUpDone")),
	});
	const needsSetup = statuses.some(({ state }) => state === "absent" || state === "outdated");
	return (
		<RowGroup title={t("notifications.webhook.servers")} footnote={offlineReason}>
			{needsSetup && (
				<View style={styles.action}>
					<Text color="secondary">{t("notifications.webhook.setUpNote")}</Text>
					<Button
						label={t("notifications.webhook.setUp")}
						disabled={offlineReason !== null}
						isBusy={setup.isPending}
						onPress={() => setup.mutate()}
					/>
				</View>
			)}
			{statuses.map((status) => (
				<WebhookRow key={status.instance.id} {...status} webhookUrl={webhookUrl} isCloud />
			))}
			{statuses.length === 0 && (
				<Row
					icon={AddIcon}
					title={t("notifications.webhook.noServers")}
					subtitle={t("notifications.webhook.noServersDescription")}
					onPress={() => router.push({ pathname: "/connect", params: { type: "sonarr" } })}
				/>
			)}
		</RowGroup>
	);
}

/** The webhooks that remain after a lapse or a return to in-app checks. */
export function RemainingWebhooks({ webhookUrl }: { webhookUrl: string }) {
	const { t } = useTranslation();
	const statuses = useWebhookStatuses(webhookUrl).filter(({ state }) => state === "installed");
	if (statuses.length === 0) return null;
	return (
		<RowGroup
			title={t("notifications.webhook.remaining")}
			footnote={t("notifications.webhook.remainingNote")}
		>
			{statuses.map((status) => (
				<WebhookRow key={status.instance.id} {...status} webhookUrl={webhookUrl} isCloud={false} />
			))}
		</RowGroup>
	);
}

const styles = StyleSheet.create({ action: { gap: 12, paddingVertical: 14 } });
