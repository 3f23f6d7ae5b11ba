import type { PlexItemWire, SearchWire } from "~/api/tautulli/wire-types";
import type { FakeContext } from "../fake-service";
import { listPlexItems, type PlexItem } from "../plex";

function formatItem({ title, ratingKey, isMatched, addedAt }: PlexItem): PlexItemWire {
	const plexType = title.kind === "movie" ? "movie" : "show";
	return {
		rating_key: String(ratingKey),
		guid: isMatched ? `plex://${plexType}/${title.tmdbId.toString(16)}` : `local://${ratingKey}`,
		guids: isMatched ? [`tmdb://${title.tmdbId}`, `tvdb://${title.tvdbId}`] : [],
		added_at: String(Math.floor(addedAt / 1000)),
	};
}

export function searchPlex(
	context: FakeContext,
	{ query = "", limit = "3" }: Record<string, string>,
): SearchWire {
	const items = listPlexItems(context).filter(({ title }) =>
		title.title.toLowerCase().includes(query.toLowerCase()),
	);
	const listResults = (kind: string) =>
		items
			.filter(({ title }) => title.kind === kind)
			.slice(0, Number(limit))
			.map(formatItem);
	return { results_list: { movie: listResults("movie"), show: listResults("series") } };
}
