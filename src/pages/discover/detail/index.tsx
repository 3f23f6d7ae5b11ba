import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { TmdbTitleScreen } from "~/components/discovery/tmdb-title-screen";
import { NotFoundScreen } from "~/components/not-found-screen";
import { parseRouteId } from "~/hooks/use-title-route";
import { useTitleStates } from "~/hooks/use-video-library";
import type { TmdbReference } from "~/models/discovery/discovery";
import { Section } from "~/primitives/section";
import { useDiscoveryDetail } from "~/queries/discovery/discovery";
import { invalidateResource } from "~/queries/invalidation";
import { useRuntime } from "~/runtime/app-runtime";
import { useEnabledInstances } from "~/state/instances";
import { DiscoveryGate } from "../discovery-gate";
import { TitleRow } from "../title-tile";
import { Unavailable } from "../unavailable";
import { CollectionLink } from "./collection-link";
import { TitleActions } from "./title-actions";

function DetailScreen({ reference }: { reference: TmdbReference }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const requestServices = useEnabledInstances("requests");
	const { states, refetch: refetchStates } = useTitleStates();
	const { data: title, error, refetch } = useDiscoveryDetail(reference);
	return (
		<TmdbTitleScreen
			title={title}
			failureState={error && <Unavailable error={error} />}
			actions={title && <TitleActions title={title} />}
			onRefresh={() =>
				Promise.all([
					refetch(),
					refetchStates(),
					...requestServices.map(({ id }) => invalidateResource(runtime, id, "requestOptions")),
				])
			}
		>
			{title?.collection && <CollectionLink {...title.collection} />}
			{title && title.recommendations.length > 0 && (
				<Section title={t("discover.recommendations")}>
					<TitleRow titles={title.recommendations} states={states} />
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
