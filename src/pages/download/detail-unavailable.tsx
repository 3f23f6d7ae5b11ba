import { useTranslation } from "react-i18next";
import { OfflineIcon } from "~/primitives/icons";
import { MessagePanel } from "~/primitives/message-panel";

/** Replaces a tab whose data could not be loaded. The notice above it gives the cause and the fix. */
export function DetailUnavailable({ name }: { name: string }) {
	const { t } = useTranslation();
	return (
		<MessagePanel
			icon={OfflineIcon}
			title={t("clients.unavailable.title")}
			message={t("clients.unavailable.message", { name })}
		/>
	);
}
