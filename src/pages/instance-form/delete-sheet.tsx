import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { SERVICES } from "~/api/registry";
import { ServiceIcon } from "~/components/instances/service-icon";
import { Notice } from "~/primitives/notice";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { supportsWebhooks } from "~/queries/account/webhooks";
import type { InstanceSettings } from "~/queries/instances/instance-changes";
import { accountAtom } from "~/state/account";

type DeleteSheetProps = { settings: InstanceSettings; onConfirm(): void };

export function DeleteSheet({ settings, onConfirm }: DeleteSheetProps) {
	const { t } = useTranslation();
	const isPro = useAtomValue(accountAtom)?.isPro ?? false;
	const service = SERVICES[settings.type].label;
	return (
		<ConfirmSheet
			title={t("instances.delete.title", { name: settings.name })}
			leading={<ServiceIcon type={settings.type} size={40} />}
			message={t("instances.delete.message", { service })}
			confirmLabel={t("common.delete")}
			onConfirm={onConfirm}
		>
			{isPro && supportsWebhooks(settings) && (
				<Notice tone="neutral" message={t("instances.webhookNote", { service })} />
			)}
		</ConfirmSheet>
	);
}
