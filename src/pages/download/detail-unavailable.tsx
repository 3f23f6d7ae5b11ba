import { useTranslation } from "react-i18next";
import { EmptyState } from "~/primitives/empty-state";
import { OfflineIcon } from "~/primitives/icons";

/** Replaces a tab whose data could not be loaded. The notice above it gives the cause and the fix. */
export function DetailUnavailable({ name }: { name: string }) {
	const { t } = useTranslation();
	return (
		<EmptyState
			icon={OfflineIcon}
			title={t("clients.unavailable.title")}
			message={t("clients.unavailable.message", { name })}
		/>
	);
}
