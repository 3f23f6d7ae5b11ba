import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import type { QueueRow } from "~/models/queue/queue-row";
import { instancesAtom, useInstance } from "~/state/instances";

export type RowNames = { manager: string; client: string };

/** For an unjoined row, `client` is the name that the manager has for the download client. */
export function useRowNames(row: QueueRow | undefined): RowNames {
	const { t } = useTranslation();
	const manager = useInstance(row?.item?.instanceId);
	const client = useInstance(row?.download?.instanceId);
	return {
		manager: manager?.name ?? "",
		client: client?.name ?? row?.item?.clientLabel ?? t("queue.unnamedClient"),
	};
}

export function useInstanceNameGetter(): (instanceId: string) => string {
	const instances = useAtomValue(instancesAtom);
	return (instanceId) => instances.find(({ id }) => id === instanceId)?.name ?? "";
}
