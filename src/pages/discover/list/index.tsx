import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { NotFoundScreen } from "~/components/not-found-screen";
import { DISCOVERY_LISTS, type DiscoveryList } from "~/models/discovery/discovery";
import { SegmentedControl } from "~/primitives/segmented-control";
import { DiscoveryGate } from "../discovery-gate";
import { SelectionScreen } from "../selection-screen";

const LIST_GROUPS = {
	trending: "trending",
	"trending-movies": "trending",
	"trending-series": "trending",
	"popular-movies": "popular",
	"popular-series": "popular",
	"upcoming-movies": "upcoming",
	"upcoming-series": "upcoming",
} as const satisfies Record<DiscoveryList, string>;

export function DiscoveryListPage() {
	const { t } = useTranslation();
	const params = useLocalSearchParams<{ list: string }>();
	const list = DISCOVERY_LISTS.find((name) => name === params.list);
	if (!list) return <NotFoundScreen />;
	const group = LIST_GROUPS[list];
	const segments = DISCOVERY_LISTS.filter((value) => LIST_GROUPS[value] === group).map((value) => ({
		value,
		label: t(`discover.segment.${value}`),
	}));
	return (
		<DiscoveryGate>
			<SelectionScreen
				title={t(`discover.group.${group}`)}
				selection={list}
				controls={
					<SegmentedControl<DiscoveryList>
						segments={segments}
						selectedValue={list}
						onChange={(value) => router.setParams({ list: value })}
						isNarrow
					/>
				}
			/>
		</DiscoveryGate>
	);
}
