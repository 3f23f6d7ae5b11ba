import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { SERVICES } from "~/api/registry";
import { ServiceIcon } from "~/components/instances/service-icon";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import type { Instance } from "~/models/instances/instance";
import { Notice } from "~/primitives/notice";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Switch } from "~/primitives/switch";
import { supportsWebhooks } from "~/queries/account/webhooks";
import { setInstanceEnabledWrite } from "~/queries/instances/instance-writes";
import { useWrite } from "~/queries/use-write";
import { activeModeAtom } from "~/state/notifications";

/** In cloud mode it asks before disabling an instance, because the instance's webhook keeps sending. */
export function EnabledSwitch({ instance }: { instance: Instance }) {
	const { t } = useTranslation();
	const disabledReason = useWriteDisabledReason();
	const { openSheet } = useSheet();
	const { id, type, name, enabled } = instance;
	const canSendPush = useAtomValue(activeModeAtom) === "cloud" && supportsWebhooks(instance);
	const { send } = useWrite(setInstanceEnabledWrite);
	const setEnabled = (isOn: boolean) => send({ id, enabled: isOn });

	function confirmDisabling(): void {
		openSheet(
			<ConfirmSheet
				title={t("instances.disable.title", { name })}
				leading={<ServiceIcon type={type} size={40} />}
				message={t("instances.disable.message")}
				confirmLabel={t("instances.disable.confirm")}
				isDestructive={false}
				onConfirm={() => setEnabled(false)}
			>
				<Notice
					tone="neutral"
					message={t("instances.webhookNote", { service: SERVICES[type].label })}
				/>
			</ConfirmSheet>,
		);
	}

	return (
		<Switch
			label={t("instances.list.enable", { name })}
			isOn={enabled}
			disabled={disabledReason !== null}
			onChange={(isOn) => (canSendPush && !isOn ? confirmDisabling() : setEnabled(isOn))}
		/>
	);
}
