import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { SERVICES } from "~/api/registry";
import { WebhookRemovalSheet } from "~/components/account/webhook-removal-sheet";
import { ServiceIcon } from "~/components/instances/service-icon";
import type { InstanceSettings } from "~/queries/instances/instance-changes";
import { instancesAtom } from "~/state/instances";

type DeleteSheetProps = {
	instanceId: string;
	settings: InstanceSettings;
	onConfirm(removesWebhook: boolean): void;
};

export function DeleteSheet({ instanceId, settings, onConfirm }: DeleteSheetProps) {
	const { t } = useTranslation();
	const instances = useAtomValue(instancesAtom).filter(({ id }) => id === instanceId);
	return (
		<WebhookRemovalSheet
			title={t("instances.delete.title", { name: settings.name })}
			leading={<ServiceIcon type={settings.type} size={40} />}
			message={t("instances.delete.message", { service: SERVICES[settings.type].label })}
			confirmLabel={t("common.delete")}
			instances={instances}
			keptNote={t("notifications.removal.keptAfterDeletion")}
			onConfirm={(webhookInstanceIds) => onConfirm(webhookInstanceIds.length > 0)}
		/>
	);
}
