import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import {
	DESTINATIONS,
	type Destination,
	SETTINGS_DESTINATIONS,
	STACK_DESTINATIONS,
} from "~/components/navigation/destinations";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";

function DestinationGroup({
	title,
	destinations,
}: {
	title: string;
	destinations: readonly Destination[];
}) {
	const { t } = useTranslation();
	return (
		<RowGroup title={title}>
			{destinations.map((destination) => (
				<Row
					key={destination}
					icon={DESTINATIONS[destination].icon}
					title={t(`navigation.${destination}`)}
					onPress={() => router.push(DESTINATIONS[destination].path)}
				/>
			))}
		</RowGroup>
	);
}

export function MorePage() {
	const { t } = useTranslation();
	return (
		<Screen title={t("navigation.more")} isRoot>
			<ScreenScroll isNarrow>
				<DestinationGroup title={t("navigation.explore")} destinations={STACK_DESTINATIONS} />
				<DestinationGroup title={t("navigation.settings")} destinations={SETTINGS_DESTINATIONS} />
			</ScreenScroll>
		</Screen>
	);
}
