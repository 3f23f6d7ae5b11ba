import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { ConnectPrompt } from "~/components/instances/connect-prompt";
import { Screen } from "~/components/screen/screen";
import { useEnabledInstances } from "~/state/instances";
import { BacklogScreen } from "./backlog-screen";
import { BlocklistScreen } from "./blocklist-screen";
import { WANTED_TABS, WantedControls } from "./wanted-controls";

/** The route parameters `tab` and `instanceId` hold the choices, so a link can set both. */
export function WantedPage() {
	const { t } = useTranslation();
	const parameters = useLocalSearchParams<{ tab?: string; instanceId?: string }>();
	const managers = useEnabledInstances("library");
	const tab = WANTED_TABS.find((value) => value === parameters.tab) ?? "missing";
	const selectedManager = managers.find(({ id }) => id === parameters.instanceId);
	const instances = selectedManager ? [selectedManager] : managers;

	if (managers.length === 0) {
		return (
			<Screen title={t("navigation.wanted")}>
				<ConnectPrompt type="sonarr" message={t("wanted.connectMessage")} />
			</Screen>
		);
	}
	const controls = (
		<WantedControls
			tab={tab}
			managers={managers}
			instances={instances}
			selectedId={selectedManager?.id}
			onSelectTab={(nextTab) => router.setParams({ tab: nextTab })}
			onSelectInstance={(instanceId) => router.setParams({ instanceId })}
		/>
	);
	if (tab === "blocklist") return <BlocklistScreen instances={instances} controls={controls} />;
	return <BacklogScreen kind={tab} instances={instances} controls={controls} />;
}
