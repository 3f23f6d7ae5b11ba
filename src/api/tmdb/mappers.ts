import {
	type DiscoveryDetail,
	type DiscoveryKind,
	type DiscoveryTitle,
	MAX_CAST_COUNT,
} from "~/models/discovery/discovery";
import {
	type JsonObject,
	readEnum,
	readNumber,
	readObject,
	readObjects,
	readOptionalString,
	readString,
	readYear,
} from "../http/decode";

/** TMDB's and Seerr's name for each kind. */
export const MEDIA_TYPES = { movie: "movie", series: "tv" } as const;

function mapTitle(row: JsonObject, kind: DiscoveryKind): DiscoveryTitle {
	return {
		kind,
		tmdbId: readNumber(row.id),
		title: readString(row.title ?? row.name),
		year: readYear(row.release_date ?? row.first_air_date),
		overview: readString(row.overview),
		posterPath: readOptionalString(row.poster_path),
		backdropPath: readOptionalString(row.backdrop_path),
		rating: readNumber(row.vote_average) || null,
	};
}

/** Omits people. `routeKind` applies to the rows without a `media_type`. */
export function mapTitles(rows: unknown, routeKind: DiscoveryKind | null): DiscoveryTitle[] {
	return readObjects(rows).flatMap((row) => {
		const kind =
			row.media_type === undefined
				? routeKind
				: readEnum<DiscoveryKind | null>(row.media_type, { movie: "movie", tv: "series" }, null);
		return kind && readNumber(row.id) ? [mapTitle(row, kind)] : [];
	});
}

export function mapDetail(body: JsonObject, kind: DiscoveryKind): DiscoveryDetail {
	const [company] = readObjects(body.networks ?? body.production_companies);
	return {
		...mapTitle(body, kind),
		tagline: readOptionalString(body.tagline),
		genres: readObjects(body.genres).map((genre) => readString(genre.name)),
		runtimeMinutes: readNumber(body.runtime) || null,
		seasonCount: readNumber(body.number_of_seasons) || null,
		credit: readOptionalString(company?.name),
		tvdbId: readNumber(readObject(body.external_ids).tvdb_id) || null,
		cast: readObjects(readObject(body.credits).cast)
			.slice(0, MAX_CAST_COUNT)
			.map((member) => ({
				name: readString(member.name),
				role: readString(member.character),
				portraitPath: readOptionalString(member.profile_path),
			})),
		recommendations: mapTitles(readObject(body.recommendations).results, kind),
	};
}
