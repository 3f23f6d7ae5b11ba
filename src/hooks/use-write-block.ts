import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { instanceChecksAtom, isConnectedAtom } from "~/state/instance-checks";
import { instancesAtom } from "~/state/instances";

/** Returns why an instance cannot be changed now, as user text, or null when it can. */
type WriteBlockGetter = (instanceId?: string) => string | null;

export function useWriteBlockGetter(): WriteBlockGetter {
	const { t } = useTranslation();
	const isConnected = useAtomValue(isConnectedAtom);
	const instances = useAtomValue(instancesAtom);
	const checks = useAtomValue(instanceChecksAtom);
	return (instanceId) => {
		if (!isConnected) return t("common.writeBlock.deviceOffline");
		const instance = instances.find(({ id }) => id === instanceId);
		if (!instance) return null;
		if (!instance.enabled) return t("common.writeBlock.disabled", { name: instance.name });
		const status = checks[instance.id]?.status;
		if (status !== "offline" && status !== "auth_failed") return null;
		return t(`common.writeBlock.${status}`, { name: instance.name });
	};
}

export function useWriteBlock(instanceId?: string): string | null {
	return useWriteBlockGetter()(instanceId);
}
