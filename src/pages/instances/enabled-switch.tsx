import { useMutation } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { SERVICES } from "~/api/registry";
import { ServiceIcon } from "~/components/instances/service-icon";
import type { Instance } from "~/models/instances/instance";
import { Notice } from "~/primitives/notice";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Switch } from "~/primitives/switch";
import { supportsWebhooks } from "~/queries/account/webhooks";
import { setInstanceEnabled } from "~/queries/instances/instance-changes";
import { useRuntime } from "~/runtime/app-runtime";
import { activeModeAtom } from "~/state/notifications";

/** In cloud mode it asks before disabling an instance, because the instance's webhook keeps sending. */
export function EnabledSwitch({ instance }: { instance: Instance }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { openSheet } = useSheet();
	const { id, type, name, enabled } = instance;
	const canSendPush = useAtomValue(activeModeAtom) === "cloud" && supportsWebhooks(instance);
	const { mutate: setEnabled } = useMutation({
		mutationFn: async (isOn: boolean) => setInstanceEnabled(runtime, id, isOn),
	});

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
			onChange={(isOn) => (canSendPush && !isOn ? confirmDisabling() : setEnabled(isOn))}
		/>
	);
}
