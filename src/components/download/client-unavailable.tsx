import { useTranslation } from "react-i18next";
import { EmptyState } from "~/primitives/empty-state";
import { OfflineIcon } from "~/primitives/icons";

/** Takes the position of data that is not cached. The notice above it gives the cause and the fix. */
export function ClientUnavailable({ name }: { name: string }) {
	const { t } = useTranslation();
	return (
		<EmptyState
			icon={OfflineIcon}
			title={t("clients.unavailable.title")}
			message={t("clients.unavailable.message", { name })}
		/>
	);
}
