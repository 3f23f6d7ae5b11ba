import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { instanceChecksAtom, isConnectedAtom } from "~/state/instance-checks";
import { instancesAtom } from "~/state/instances";

/** Returns why an instance cannot be changed now, as user text, or null when it can. */
type DisabledReasonGetter = (instanceId?: string) => string | null;

export function useWriteDisabledReasonGetter(): DisabledReasonGetter {
	const { t } = useTranslation();
	const isConnected = useAtomValue(isConnectedAtom);
	const instances = useAtomValue(instancesAtom);
	const checks = useAtomValue(instanceChecksAtom);
	return (instanceId) => {
		if (!isConnected) return t("common.writeDisabled.deviceOffline");
		const instance = instances.find(({ id }) => id === instanceId);
		if (!instance) return null;
		if (!instance.enabled) return t("common.writeDisabled.disabled", { name: instance.name });
		const status = checks[instance.id]?.status;
		if (status !== "offline" && status !== "auth_failed") return null;
		return t(`common.writeDisabled.${status}`, { name: instance.name });
	};
}

export function useWriteDisabledReason(instanceId?: string): string | null {
	return useWriteDisabledReasonGetter()(instanceId);
}
