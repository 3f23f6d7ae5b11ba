import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { TmdbTitleScreen } from "~/components/discovery/tmdb-title-screen";
import { NotFoundScreen } from "~/components/not-found-screen";
import { parseRouteId } from "~/hooks/use-title-route";
import { useLibraryKeys } from "~/hooks/use-video-library";
import type { TmdbReference } from "~/models/discovery/discovery";
import { Section } from "~/primitives/section";
import { useDiscoveryDetail } from "~/queries/discovery/discovery";
import { DiscoveryGate } from "../discovery-gate";
import { TitleRow } from "../title-tile";
import { Unavailable } from "../unavailable";
import { TitleActions } from "./title-actions";

function DetailScreen({ reference }: { reference: TmdbReference }) {
	const { t } = useTranslation();
	const libraryKeys = useLibraryKeys();
	const { data: title, error, refetch } = useDiscoveryDetail(reference);
	return (
		<TmdbTitleScreen
			title={title}
			failureState={error && <Unavailable error={error} />}
			actions={title && <TitleActions title={title} />}
			onRefresh={refetch}
		>
			{title && title.recommendations.length > 0 && (
				<Section title={t("discover.recommendations")}>
					<TitleRow titles={title.recommendations} libraryKeys={libraryKeys} />
				</Section>
			)}
		</TmdbTitleScreen>
	);
}

export function DiscoveryDetailPage() {
	const params = useLocalSearchParams<{ kind: string; tmdbId: string }>();
	const { kind } = params;
	const tmdbId = parseRouteId(params.tmdbId);
	if ((kind !== "movie" && kind !== "series") || tmdbId === null) return <NotFoundScreen />;
	return (
		<DiscoveryGate>
			<DetailScreen reference={{ kind, tmdbId }} />
		</DiscoveryGate>
	);
}
