import type { TitleWire } from "~/api/seerr/wire-types";
import type { CatalogTitle } from "../catalog/catalog";
import { listCast } from "../tmdb/people";
import {
	getImagePath,
	getMediaType,
	getRating,
	getReleaseDate,
	getRuntimeMinutes,
	listGenres,
	listSeasons,
} from "../tmdb/titles";
import { findTvdbId, formatMedia, formatRequest } from "./requests";
import type { SeerrState } from "./state";

/** The values of the fake TMDB, under Seerr's field names. */
export function formatTitle(state: SeerrState, title: CatalogTitle): TitleWire {
	const date = getReleaseDate(title);
	const kindFields: Partial<TitleWire> =
		getMediaType(title) === "movie"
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
					externalIds: { tvdbId: findTvdbId(state, title) },
				};
	const requests = state.requests
		.filter((request) => request.title.tmdbId === title.tmdbId)
		.map((request) => formatRequest(state, request));
	return {
		...kindFields,
		overview: title.overview,
		posterPath: getImagePath(title, "poster"),
		backdropPath: getImagePath(title, "backdrop"),
		voteAverage: getRating(title),
		genres: listGenres(title),
		credits: { cast: listCast(title) },
		mediaInfo:
			requests.length > 0 ? { ...formatMedia(state, title), seasons: [], requests } : undefined,
	};
}
