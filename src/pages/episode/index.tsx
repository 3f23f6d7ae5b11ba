import { useLocalSearchParams } from "expo-router";
import { NotFoundScreen } from "~/components/not-found-screen";
import { parseRouteId, useTitleRoute } from "~/hooks/use-title-route";
import { EpisodeScreen } from "./episode-screen";

export function EpisodePage() {
	const route = useTitleRoute();
	const episodeId = parseRouteId(useLocalSearchParams<{ episodeId: string }>().episodeId);
	if (!route || episodeId === null) return <NotFoundScreen />;
	return <EpisodeScreen key={episodeId} {...route} episodeId={episodeId} />;
}
