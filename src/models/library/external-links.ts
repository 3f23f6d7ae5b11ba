import type { TitleDetail } from "./title";
import type { ExternalSite } from "./title-metadata";

type ExternalLink = { site: ExternalSite; url: string };

function createLink(
	site: ExternalSite,
	urlPrefix: string,
	id: string | number | null,
): ExternalLink[] {
	return id === null ? [] : [{ site, url: urlPrefix + encodeURIComponent(id) }];
}

/** The title's pages on public databases. The addresses are built here, never taken from a service. */
export function listExternalLinks({
	kind,
	externalId,
	tmdbId,
	metadata,
}: TitleDetail): ExternalLink[] {
	const imdbLinks = createLink("imdb", "https://www.imdb.com/title/", metadata.imdbId);
	switch (kind) {
		case "movie":
			return [...imdbLinks, ...createLink("tmdb", "https://www.themoviedb.org/movie/", tmdbId)];
		case "series":
			return [
				...imdbLinks,
				...createLink("tvdb", "https://thetvdb.com/dereferrer/series/", externalId),
				...createLink("tmdb", "https://www.themoviedb.org/tv/", tmdbId),
			];
		case "artist":
			return createLink("musicBrainz", "https://musicbrainz.org/artist/", externalId);
		case "audiobook":
			return createLink("audible", "https://www.audible.com/pd/", externalId);
	}
}

export function getTrailerUrl({ metadata: { youTubeTrailerId } }: TitleDetail): string | null {
	return (
		youTubeTrailerId && `https://www.youtube.com/watch?v=${encodeURIComponent(youTubeTrailerId)}`
	);
}
