import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { UpcomingRow } from "~/components/calendar/upcoming-row";
import { openTitle, openTitleOrEpisode } from "~/components/navigation/title-links";
import { PosterRow, useRowTileWidth } from "~/components/poster-row";
import { PosterTile } from "~/components/poster-tile";
import { useNow } from "~/hooks/use-now";
import { describeParts } from "~/i18n/describe-parts";
import { formatAge, joinLabels } from "~/i18n/format";
import type { Instance } from "~/models/instances/instance";
import { Section } from "~/primitives/section";
import { getTitlesQuery } from "~/queries/library/titles";
import { useRecentImports } from "~/queries/queue/recent-imports";
import { useInstanceQueries } from "~/queries/use-instance-queries";

const WEEK_DAY_COUNT = 7;
const MAX_TILE_COUNT = 12;

function RecentImports({ instance }: { instance: Instance }) {
	const { t } = useTranslation();
	const now = useNow();
	const width = useRowTileWidth();
	const { imports } = useRecentImports([instance]);
	if (imports.length === 0) return null;
	return (
		<Section
			title={t("instanceDetail.content.imported")}
			detail={t("navigation.activity")}
			onPressDetail={() =>
				router.push({ pathname: "/activity", params: { instanceId: instance.id } })
			}
		>
			<PosterRow>
				{imports.slice(0, MAX_TILE_COUNT).map(({ key, title, parts, occurredAt }) => (
					<PosterTile
						key={key}
						instanceId={instance.id}
						location={title.poster}
						title={title.title}
						caption={joinLabels(describeParts(parts), formatAge(Date.parse(occurredAt), now))}
						width={width}
						onPress={() => openTitleOrEpisode(instance.id, title.titleId, parts)}
					/>
				))}
			</PosterRow>
		</Section>
	);
}

function MissingTitles({ instance }: { instance: Instance }) {
	const { t } = useTranslation();
	const width = useRowTileWidth();
	const [titles = []] = useInstanceQueries([instance], getTitlesQuery).data;
	const missingTitles = titles
		.filter(({ isMissing }) => isMissing)
		.sort((first, second) => second.addedAt.localeCompare(first.addedAt));
	if (missingTitles.length === 0) return null;
	return (
		<Section
			title={t("instanceDetail.content.missing")}
			detail={t("navigation.wanted")}
			onPressDetail={() =>
				router.push({ pathname: "/wanted", params: { instanceId: instance.id } })
			}
		>
			<PosterRow>
				{missingTitles.slice(0, MAX_TILE_COUNT).map(({ remoteId, title, poster, year }) => (
					<PosterTile
						key={remoteId}
						instanceId={instance.id}
						location={poster}
						title={title}
						caption={joinLabels(year)}
						width={width}
						onPress={() => openTitle(instance.id, remoteId)}
					/>
				))}
			</PosterRow>
		</Section>
	);
}

/** What a manager has coming, has imported and lacks. A section without titles is absent. */
export function ManagerContent({ instance }: { instance: Instance }) {
	const { t } = useTranslation();
	return (
		<>
			<UpcomingRow
				managers={[instance]}
				title={t("instanceDetail.content.week")}
				dayCount={WEEK_DAY_COUNT}
			/>
			<RecentImports instance={instance} />
			<MissingTitles instance={instance} />
		</>
	);
}
