import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { WebhookRemovalSheet } from "~/components/account/webhook-removal-sheet";
import { ServiceIcon } from "~/components/instances/service-icon";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import type { Instance } from "~/models/instances/instance";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Switch } from "~/primitives/switch";
import { supportsWebhooks } from "~/queries/account/webhooks";
import { setInstanceEnabledWrite } from "~/queries/instances/instance-writes";
import { useWrite } from "~/queries/use-write";
import { hasSubscribedAtom } from "~/state/notifications";
import { knownWebhooksAtom } from "~/state/relay";

/** Before it disables an instance that may have the account's webhook, it offers to remove that. */
export function EnabledSwitch({ instance }: { instance: Instance }) {
	const { t } = useTranslation();
	const disabledReason = useWriteDisabledReason();
	const { openSheet } = useSheet();
	const { id, type, name, enabled } = instance;
	const hasSubscribed = useAtomValue(hasSubscribedAtom);
	const isWebhookAbsent = useAtomValue(knownWebhooksAtom)[id]?.isPresent === false;
	const mayHaveWebhook = hasSubscribed && supportsWebhooks(instance) && !isWebhookAbsent;
	const { send, isPending } = useWrite(setInstanceEnabledWrite);
	const setEnabled = (isOn: boolean) => send({ id, enabled: isOn });

	function confirmDisabling(): void {
		openSheet(
			<WebhookRemovalSheet
				title={t("instances.disable.title", { name })}
				leading={<ServiceIcon type={type} size={40} />}
				message={t("instances.disable.message")}
				confirmLabel={t("instances.disable.confirm")}
				isDestructive={false}
				instances={[instance]}
				keptNote={t("notifications.removal.keptWhileOff")}
				onConfirm={(ids) => send({ id, enabled: false, removesWebhook: ids.length > 0 })}
			/>,
		);
	}

	return (
		<Switch
			label={t("instances.list.enable", { name })}
			isOn={enabled}
			disabled={disabledReason !== null || isPending}
			onChange={(isOn) => (mayHaveWebhook && !isOn ? confirmDisabling() : setEnabled(isOn))}
		/>
	);
}
