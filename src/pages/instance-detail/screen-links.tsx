import { type Href, router } from "expo-router";
import { SERVICES } from "~/api/registry";
import { DESTINATIONS, type Destination } from "~/components/navigation/destinations";
import { t } from "~/i18n";
import type { Instance } from "~/models/instances/instance";
import type { IconGlyph } from "~/primitives/icon";
import { DownloadIcon, SubtitleIcon, WarningIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";

type ScreenLink = { title: string; icon: IconGlyph; href: Href };

function createLink(destination: Destination, params?: Record<string, string>): ScreenLink {
	const { icon, path } = DESTINATIONS[destination];
	return { title: t(`navigation.${destination}`), icon, href: { pathname: path, params } };
}

function listLinks({ id: instanceId, type }: Instance): ScreenLink[] {
	switch (SERVICES[type].capability) {
		case "library":
			return [
				createLink("library", { instanceId, filter: "all" }),
				{
					...createLink("library", { instanceId, filter: "missing" }),
					title: t("instanceDetail.link.missing"),
					icon: WarningIcon,
				},
				createLink("wanted", { instanceId }),
				createLink("queue", { instanceId }),
				createLink("activity", { instanceId }),
			];
		case "downloads":
			return [
				{
					title: t("instanceDetail.link.client"),
					icon: DownloadIcon,
					href: `/client/${instanceId}`,
				},
			];
		case "indexers":
			return [createLink("indexers"), createLink("search")];
		case "subtitles":
			return [
				{
					title: t("instanceDetail.link.subtitles"),
					icon: SubtitleIcon,
					href: `/missing-subtitles/${instanceId}`,
				},
			];
		case "requests":
			return [createLink("requests"), createLink("discover")];
		case "stats":
			return [createLink("stats")];
	}
}

export function ScreenLinks({ instance }: { instance: Instance }) {
	return (
		<RowGroup>
			{listLinks(instance).map(({ title, icon, href }) => (
				<Row key={title} title={title} icon={icon} onPress={() => router.navigate(href)} />
			))}
		</RowGroup>
	);
}
