import type {
	CastMember,
	Collection,
	CollectionReference,
	DiscoveryDetail,
	DiscoveryKind,
	DiscoveryTitle,
	Genre,
} from "~/models/discovery/discovery";
import {
	type Credit,
	mergeCredits,
	type Person,
	type PersonDetail,
} from "~/models/discovery/person";
import {
	readEnum,
	readNumber,
	readObject,
	readObjects,
	readOptionalString,
	readPositiveNumber,
	readString,
	readYear,
	type Unverified,
} from "../http/decode";
import type {
	CastMemberWire,
	CollectionReferenceWire,
	CollectionWire,
	CombinedCreditsWire,
	CompanyWire,
	CreditsWire,
	CreditWire,
	ExternalIdsWire,
	GenreWire,
	PageWire,
	PersonDetailWire,
	PersonRowWire,
	TitleDetailWire,
	TitleRowWire,
} from "./wire-types";

/** TMDB's and Seerr's name for each kind. */
export const MEDIA_TYPES = { movie: "movie", series: "tv" } as const;

const MAX_CAST_COUNT = 12;

/** Sorts after every date. */
const UNDATED = "9999";

function mapTitle(row: Unverified<TitleRowWire>, kind: DiscoveryKind): DiscoveryTitle {
	const releaseDate = readOptionalString(row.release_date ?? row.first_air_date);
	return {
		kind,
		tmdbId: readNumber(row.id),
		title: readString(row.title ?? row.name),
		year: readYear(releaseDate),
		releaseDate,
		overview: readString(row.overview),
		posterPath: readOptionalString(row.poster_path),
		backdropPath: readOptionalString(row.backdrop_path),
		rating: readPositiveNumber(row.vote_average),
	};
}

/** Omits people. `routeKind` applies to the rows without a `media_type`. */
export function mapTitles(rows: unknown, routeKind: DiscoveryKind | null): DiscoveryTitle[] {
	return readObjects<TitleRowWire>(rows).flatMap((row) => {
		const kind =
			row.media_type === undefined
				? routeKind
				: readEnum<DiscoveryKind | null>(row.media_type, { movie: "movie", tv: "series" }, null);
		return kind && readNumber(row.id) ? [mapTitle(row, kind)] : [];
	});
}

export function mapGenres(rows: unknown): Genre[] {
	return readObjects<GenreWire>(rows).map((genre) => ({
		genreId: readNumber(genre.id),
		name: readString(genre.name),
	}));
}

export function mapCast(rows: Unverified<CastMemberWire>[]): CastMember[] {
	return rows.slice(0, MAX_CAST_COUNT).map((member) => ({
		personId: readNumber(member.id),
		name: readString(member.name),
		role: readString(member.character),
		portraitPath: readOptionalString(member.profile_path),
	}));
}

function mapCollectionReference(body: Unverified<CollectionReferenceWire>): CollectionReference {
	return {
		collectionId: readNumber(body.id),
		name: readString(body.name),
		backdropPath: readOptionalString(body.backdrop_path),
	};
}

export function mapDetail(body: Unverified<TitleDetailWire>, kind: DiscoveryKind): DiscoveryDetail {
	const [company] = readObjects<CompanyWire>(body.networks ?? body.production_companies);
	const collection = readObject<CollectionReferenceWire>(body.belongs_to_collection);
	const recommendations = readObject<PageWire<TitleRowWire>>(body.recommendations);
	return {
		...mapTitle(body, kind),
		tagline: readOptionalString(body.tagline),
		genres: mapGenres(body.genres),
		runtimeMinutes: readPositiveNumber(body.runtime),
		seasonCount: readPositiveNumber(body.number_of_seasons),
		credit: readOptionalString(company?.name),
		tvdbId: readPositiveNumber(readObject<ExternalIdsWire>(body.external_ids).tvdb_id),
		cast: mapCast(readObjects<CastMemberWire>(readObject<CreditsWire>(body.credits).cast)),
		collection: collection.id ? mapCollectionReference(collection) : null,
		recommendations: mapTitles(recommendations.results, kind),
	};
}

export function mapCollection(body: Unverified<CollectionWire>): Collection {
	return {
		...mapCollectionReference(body),
		overview: readString(body.overview),
		movies: mapTitles(body.parts, "movie").sort((first, second) =>
			(first.releaseDate ?? UNDATED).localeCompare(second.releaseDate ?? UNDATED),
		),
	};
}

export function mapPerson(row: Unverified<PersonRowWire>): Person {
	return {
		personId: readNumber(row.id),
		name: readString(row.name),
		portraitPath: readOptionalString(row.profile_path),
		knownFor: mapTitles(row.known_for, null).map(({ title }) => title),
	};
}

function mapCredits(rows: unknown): Credit[] {
	return mergeCredits(
		readObjects<CreditWire>(rows).flatMap((row) =>
			mapTitles([row], null).map((title) => ({
				...title,
				role: readString(row.character ?? row.job),
			})),
		),
	);
}

export function mapPersonDetail(body: Unverified<PersonDetailWire>): PersonDetail {
	const credits = readObject<CombinedCreditsWire>(body.combined_credits);
	return {
		...mapPerson(body),
		biography: readString(body.biography),
		birthYear: readYear(body.birthday),
		deathYear: readYear(body.deathday),
		birthplace: readOptionalString(body.place_of_birth),
		castCredits: mapCredits(credits.cast),
		crewCredits: mapCredits(credits.crew),
	};
}
