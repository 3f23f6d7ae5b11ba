import type { CatalogTitle } from "../catalog/catalog";
import { listCast } from "../tmdb/people";
import {
	getImagePath,
	getRating,
	getReleaseDate,
	getRuntimeMinutes,
	listGenres,
	listSeasons,
} from "../tmdb/titles";

/** The values of the fake TMDB, under Seerr's field names. */
export function formatTitle(title: CatalogTitle) {
	const date = getReleaseDate(title);
	return {
		id: title.tmdbId,
		overview: title.overview,
		posterPath: getImagePath(title, "poster"),
		backdropPath: getImagePath(title, "backdrop"),
		voteAverage: getRating(title),
		genres: listGenres(title),
		credits: { cast: listCast(title) },
		...(title.kind === "film"
			? {
					title: title.title,
					releaseDate: date,
					runtime: getRuntimeMinutes(title),
					productionCompanies: [{ name: title.credit }],
				}
			: {
					name: title.title,
					firstAirDate: date,
					seasons: listSeasons(title),
					networks: [{ name: title.credit }],
					externalIds: { tvdbId: title.tvdbId },
				}),
	};
}
