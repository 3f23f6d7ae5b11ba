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
import type { RelayEndpoint } from "~/queries/account/relay";
import { installWebhooksWrite } from "~/queries/account/webhook-writes";
import { getWebhookQuery, supportsWebhooks } from "~/queries/account/webhooks";
import { useInstanceQueries } from "~/queries/use-instance-queries";
import { useWrite } from "~/queries/use-write";
import { isConnectedAtom } from "~/state/instance-checks";
import { useEnabledInstances } from "~/state/instances";
import { type InstanceWebhook, WebhookRow } from "./webhook-row";

function useInstanceWebhooks({ webhookUrl }: RelayEndpoint): InstanceWebhook[] {
	const { data, states } = useInstanceQueries(
		useEnabledInstances().filter(supportsWebhooks),
		(runtime, instanceId) => getWebhookQuery(runtime, instanceId, webhookUrl),
	);
	const isConnected = useAtomValue(isConnectedAtom);
	return states.map(({ instance, failure }, index) => {
		const status = data[index];
		// A webhook keeps working while this device is offline, so its last known state stays.
		return { instance, status, failure: isConnected || status === undefined ? failure : null };
	});
}

/** `update` when every webhook exists and some lack an event. Null when there is nothing to do. */
function getSetupAction(webhooks: InstanceWebhook[]): "setUp" | "update" | null {
	const states = webhooks.map(({ status }) => status?.state);
	if (states.includes("absent")) return "setUp";
	return states.includes("outdated") ? "update" : null;
}

export function WebhookSetup({ endpoint }: { endpoint: RelayEndpoint }) {
	const { t } = useTranslation();
	const webhooks = useInstanceWebhooks(endpoint);
	const offlineReason = useWriteDisabledReason();
	const setup = useWrite(installWebhooksWrite);
	const action = getSetupAction(webhooks);
	return (
		<RowGroup title={t("notifications.webhook.servers")} footnote={offlineReason}>
			{action && (
				<View style={styles.action}>
					<Text color="secondary">{t(`notifications.webhook.${action}Note`)}</Text>
					<Button
						label={t(`notifications.webhook.${action}`)}
						disabled={offlineReason !== null}
						isBusy={setup.isPending}
						onPress={() => setup.send({})}
					/>
				</View>
			)}
			{webhooks.map((webhook) => (
				<WebhookRow key={webhook.instance.id} {...webhook} endpoint={endpoint} isCloud />
			))}
			{webhooks.length === 0 && (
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
export function RemainingWebhooks({ endpoint }: { endpoint: RelayEndpoint }) {
	const { t } = useTranslation();
	const webhooks = useInstanceWebhooks(endpoint).filter(
		({ status }) => status && status.state !== "absent",
	);
	if (webhooks.length === 0) return null;
	return (
		<RowGroup
			title={t("notifications.webhook.remaining")}
			footnote={t("notifications.webhook.remainingNote")}
		>
			{webhooks.map((webhook) => (
				<WebhookRow key={webhook.instance.id} {...webhook} endpoint={endpoint} isCloud={false} />
			))}
		</RowGroup>
	);
}

const styles = StyleSheet.create({ action: { gap: 12, paddingVertical: 14 } });
