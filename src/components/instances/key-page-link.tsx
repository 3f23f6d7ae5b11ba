import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { SERVICES } from "~/api/registry";
import type { ServiceType } from "~/models/instances/instance";
import { Button } from "~/primitives/button";
import { ExternalLinkIcon } from "~/primitives/icons";

/** The page of each application that shows its API key. The download clients that use a login show none. */
const KEY_PAGE_PATHS: Partial<Record<ServiceType, string>> = {
	sonarr: "/settings/general",
	radarr: "/settings/general",
	lidarr: "/settings/general",
	prowlarr: "/settings/general",
	bazarr: "/settings/general",
	listenarr: "/settings#general",
	seerr: "/settings/main",
	tautulli: "/settings#tabs_tabs-web_interface",
	sabnzbd: "/config/general/",
};

/** Opens the page with the API key in the browser. */
export function KeyPageLink({ type, baseUrl }: { type: ServiceType; baseUrl: string }) {
	const { t } = useTranslation();
	const path = KEY_PAGE_PATHS[type];
	if (!path) return null;
	return (
		<Button
			role="link"
			label={t("instances.form.openKeyPage", { service: SERVICES[type].label })}
			icon={ExternalLinkIcon}
			variant="plain"
			isCompact
			style={styles.link}
			onPress={() => openURL(baseUrl + path)}
		/>
	);
}

const styles = StyleSheet.create({ link: { alignSelf: "flex-start", paddingHorizontal: 0 } });
