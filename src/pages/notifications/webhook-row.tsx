import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import type { WebhookState } from "~/api/capabilities/webhook-operations";
import { ServiceIcon } from "~/components/instances/service-icon";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { describeFailure } from "~/i18n/describe-failure";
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
import { showToast } from "~/primitives/toast";
import {
	getInstanceWebhookUrl,
	runWebhookAction,
	type WebhookAction,
} from "~/queries/account/webhooks";
import { useRuntime } from "~/runtime/app-runtime";
import { copyWebhookUrl } from "./webhook-feedback";

export type WebhookStatus = {
	instance: Instance;
	/** Undefined until it has been read. */
	state: WebhookState | undefined;
	failure: Failure | null;
};

type WebhookRowProps = WebhookStatus & { webhookUrl: string; isCloud: boolean };

/** Undefined leaves the row's chevron. */
function renderMark({ state, failure }: Omit<WebhookStatus, "instance">) {
	if (failure) return <Icon glyph={ErrorIcon} color="error" size={22} isBold />;
	if (state === "installed") return <Icon glyph={SuccessIcon} color="success" size={22} isBold />;
	if (state === "outdated") return <Icon glyph={WarningIcon} color="warning" size={22} isBold />;
	return state === undefined ? <Spinner /> : undefined;
}

export function WebhookRow({ instance, state, failure, webhookUrl, isCloud }: WebhookRowProps) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { openSheet } = useSheet();
	const { id, name, type } = instance;
	const disabledReason = useWriteDisabledReason(id);
	const mutation = useMutation({
		mutationFn: (action: WebhookAction) => runWebhookAction(runtime, id, webhookUrl, action),
		onSuccess: (_result, action) => {
			const outcome = action === "test" && type === "listenarr" ? "testUnconfirmed" : action;
			showToast({ title: t(`notifications.webhook.done.${outcome}`, { name }) });
		},
	});
	const stateKey = isCloud ? (state ?? "loading") : "remaining";
	const status = failure
		? describeFailure(failure, name).title
		: t(`notifications.webhook.state.${stateKey}`);
	const mark = isCloud ? renderMark({ state, failure }) : undefined;
	const isPresent = state === "installed" || state === "outdated";
	const menu = (
		<MenuSheet
			title={name}
			subtitle={status}
			leading={<ServiceIcon type={type} size={40} />}
			actions={[
				state !== "installed" && {
					label: t(`notifications.webhook.action.${isPresent ? "update" : "install"}`),
					icon: LinkIcon,
					disabledReason,
					onPress: () => mutation.mutate("install"),
				},
				isCloud &&
					state === "installed" && {
						label: t("notifications.webhook.action.test"),
						icon: SendIcon,
						disabledReason,
						onPress: () => mutation.mutate("test"),
					},
				isCloud && {
					label: t("notifications.webhook.action.copy"),
					icon: CopyIcon,
					onPress: () => copyWebhookUrl(getInstanceWebhookUrl(webhookUrl, id)),
				},
				isPresent && {
					label: t("notifications.webhook.action.remove"),
					icon: DeleteIcon,
					isDestructive: true,
					disabledReason,
					onPress: () => mutation.mutate("remove"),
				},
			]}
		/>
	);
	return (
		<Row
			leading={<ServiceIcon type={type} />}
			title={name}
			subtitle={status}
			aria-label={`${name}, ${status}`}
			disabled={mutation.isPending}
			trailing={mutation.isPending ? <Spinner /> : mark}
			onPress={() => openSheet(menu)}
		/>
	);
}
