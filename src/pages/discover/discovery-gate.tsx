import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConnectPrompt } from "~/components/instances/connect-prompt";
import { Screen } from "~/components/screen/screen";
import { useVideoManagers } from "~/hooks/use-video-library";
import { useEnabledInstances } from "~/state/instances";

/** TMDB is contacted only when a service is connected that can act on a title. */
export function DiscoveryGate({ children }: { children: ReactNode }) {
	const { t } = useTranslation();
	const managers = useVideoManagers();
	const requestServices = useEnabledInstances("requests");
	if (managers.length + requestServices.length > 0) return children;
	return (
		<Screen title={t("navigation.discover")}>
			<ConnectPrompt
				isTypeRequired
				type="radarr"
				title={t("discover.connect.title")}
				message={t("discover.connect.message")}
			/>
		</Screen>
	);
}
