import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";
import { getTitleHeading } from "~/components/library/title-heading";
import { openDiscoveryTitle } from "~/components/navigation/title-links";
import type { Instance } from "~/models/instances/instance";
import { listExternalLinks } from "~/models/library/external-links";
import type { TitleDetail } from "~/models/library/title";
import { DiscoverIcon, ExternalLinkIcon, InstancesIcon } from "~/primitives/icons";
import { MenuSheet } from "~/primitives/sheet/menu-sheet";
import { getActiveUrl, useInstanceCheck } from "~/state/instance-checks";

/** The title's page in its manager and on public databases. They open outside the app. */
export function LinksSheet({ detail, instance }: { detail: TitleDetail; instance: Instance }) {
	const { t } = useTranslation();
	const address = getActiveUrl(instance, useInstanceCheck(instance.id));
	const { kind, tmdbId, metadata } = detail;
	return (
		<MenuSheet
			{...getTitleHeading(detail, instance.name)}
			actions={[
				metadata.webPath !== null && {
					label: t("title.links.inManager", { name: instance.name }),
					icon: InstancesIcon,
					onPress: () => openURL(address + metadata.webPath),
				},
				...listExternalLinks(detail).map(({ site, url }) => ({
					label: t(`title.links.site.${site}`),
					icon: ExternalLinkIcon,
					onPress: () => openURL(url),
				})),
				tmdbId !== null &&
					(kind === "movie" || kind === "series") && {
						label: t("title.links.discover"),
						description: t("title.links.discoverDescription"),
						icon: DiscoverIcon,
						onPress: () => openDiscoveryTitle({ kind, tmdbId }),
					},
			]}
		/>
	);
}
