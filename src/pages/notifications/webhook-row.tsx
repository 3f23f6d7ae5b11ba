import { useTranslation } from "react-i18next";
import { addSenderId, type WebhookStatus } from "~/api/capabilities/webhook-operations";
import { ServiceIcon } from "~/components/instances/service-icon";
import { useNow } from "~/hooks/use-now";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { describeFailure } from "~/i18n/describe-failure";
import { formatAge, joinLabels } from "~/i18n/format";
import type { Failure } from "~/models/failure";
import type { Instance } from "~/models/instances/instance";
import { Icon } from "~/primitives/icon";
import {
	CopyIcon,
	DeleteIcon,
	ErrorIcon,
	LinkIcon,
	SendIcon,
	SuccessIcon,
	WarningIcon,
} from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { MenuSheet } from "~/primitives/sheet/menu-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Spinner } from "~/primitives/spinner";
import type { RelayEndpoint } from "~/queries/account/relay";
import {
	getWebhookItemKey,
	installWebhooksWrite,
	removeWebhookWrite,
	testWebhookWrite,
} from "~/queries/account/webhook-writes";
import { createQueryKey } from "~/queries/query-keys";
import { useIsUnconfirmed, useWrite } from "~/queries/use-write";
import { copyWebhookUrl } from "./copy-webhook-url";

export type InstanceWebhook = {
	instance: Instance;
	/** Undefined until it has been read. */
	status: WebhookStatus | undefined;
	failure: Failure | null;
};

type WebhookRowProps = InstanceWebhook & { endpoint: RelayEndpoint; isCloud: boolean };

/** Returns undefined for an absent webhook, which leaves the row's chevron. */
function renderMark(status: WebhookStatus | undefined, failure: Failure | null) {
	if (failure) return <Icon glyph={ErrorIcon} color="error" size={22} isBold />;
	if (!status) return <Spinner />;
	if (status.state === "installed")
		return <Icon glyph={SuccessIcon} color="success" size={22} isBold />;
	if (status.state === "outdated")
		return <Icon glyph={WarningIcon} color="warning" size={22} isBold />;
	return undefined;
}

/** Null for a webhook without a sender id, whose arrivals the relay cannot attribute. */
function useArrivalText({ arrivals }: RelayEndpoint, senderId: string | null | undefined) {
	const { t } = useTranslation();
	const now = useNow();
	if (!senderId) return null;
	const arrival = arrivals.find(({ instanceId }) => instanceId === senderId);
	if (!arrival) return t("notifications.webhook.neverArrived");
	return t("notifications.webhook.arrived", { age: formatAge(Date.parse(arrival.arrivedAt), now) });
}

export function WebhookRow({ instance, status, failure, endpoint, isCloud }: WebhookRowProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { id, name, type } = instance;
	const state = status?.state;
	const disabledReason = useWriteDisabledReason(id);
	const installation = useWrite(installWebhooksWrite);
	const test = useWrite(testWebhookWrite);
	const removal = useWrite(removeWebhookWrite);
	const isPending = installation.isPending || test.isPending || removal.isPending;
	const isUnconfirmed = useIsUnconfirmed(createQueryKey(id, "webhookState"), getWebhookItemKey(id));
	const arrivalText = useArrivalText(endpoint, isCloud && !failure ? status?.senderId : null);

	function describeState(): string {
		if (isUnconfirmed) return t("notifications.webhook.state.unconfirmed");
		if (failure) return describeFailure(failure, name).title;
		return t(`notifications.webhook.state.${isCloud ? (state ?? "loading") : "remaining"}`);
	}

	const stateText = describeState();
	const subtitle = joinLabels(stateText, arrivalText);
	const mark = isCloud ? renderMark(status, failure) : undefined;
	const isPresent = state === "installed" || state === "outdated";
	const menu = (
		<MenuSheet
			title={name}
			subtitle={subtitle}
			leading={<ServiceIcon type={type} size={40} />}
			actions={[
				isCloud &&
					state !== "installed" && {
						label: t(`notifications.webhook.action.${isPresent ? "update" : "install"}`),
						icon: LinkIcon,
						disabledReason,
						onPress: () => installation.send({ instance }),
					},
				isCloud &&
					state === "installed" && {
						label: t("notifications.webhook.action.test"),
						icon: SendIcon,
						disabledReason,
						onPress: () => test.send(instance),
					},
				isCloud && {
					label: t("notifications.webhook.action.copy"),
					icon: CopyIcon,
					onPress: () => copyWebhookUrl(addSenderId(endpoint.webhookUrl, status?.senderId || id)),
				},
				isPresent && {
					label: t("notifications.webhook.action.remove"),
					icon: DeleteIcon,
					isDestructive: true,
					disabledReason,
					onPress: () => removal.send(instance),
				},
			]}
		/>
	);
	return (
		<Row
			leading={<ServiceIcon type={type} />}
			title={name}
			subtitle={subtitle}
			aria-label={`${name}, ${stateText}`}
			disabled={isPending}
			trailing={isPending ? <Spinner /> : mark}
			onPress={() => openSheet(menu)}
		/>
	);
}
