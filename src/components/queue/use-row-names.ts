import { useTranslation } from "react-i18next";
import type { QueueRow } from "~/models/queue-row";
import { useInstance } from "~/state/instances";

/** For an unjoined row, `client` is the name that the manager has for the download client. */
export function useRowNames(row: QueueRow | undefined): { manager: string; client: string } {
	const { t } = useTranslation();
	const manager = useInstance(row?.item?.instanceId);
	const client = useInstance(row?.download?.instanceId);
	return {
		manager: manager?.name ?? "",
		client: client?.name ?? row?.item?.clientLabel ?? t("queue.unnamedClient"),
	};
}
