import type {
	CollectionReferenceWire,
	CollectionWire,
	PersonDetailWire,
	PersonRowWire,
	TitleDetailWire,
	TitleRowWire,
} from "~/api/tmdb/wire-types";
import type { CatalogTitle } from "../catalog/catalog";
import { pickInteger, pickItem } from "../catalog/random";
import { type FakePerson, listCast, listCastCredits, listCrewCredits } from "./people";
import {
	COLLECTION,
	getImagePath,
	getMediaType,
	getRating,
	getReleaseDate,
	getRuntimeMinutes,
	isInCollection,
	listCollectionMovies,
	listGenres,
	listPopularTitles,
	listSeasons,
} from "./titles";

const BIRTHPLACES = ["Bergen, Norway", "Lagos, Nigeria", "Turin, Italy", "Halifax, Canada"];

export function formatRow(title: CatalogTitle): TitleRowWire {
	const date = getReleaseDate(title);
	return {
		id: title.tmdbId,
		...(getMediaType(title) === "movie"
			? { title: title.title, release_date: date }
			: { name: title.title, first_air_date: date }),
		overview: title.overview,
		poster_path: getImagePath(title, "poster"),
		backdrop_path: getImagePath(title, "backdrop"),
		vote_average: getRating(title),
	};
}

export function formatTypedRow(title: CatalogTitle): TitleRowWire {
	return { ...formatRow(title), media_type: getMediaType(title) };
}

function formatCollectionReference(): CollectionReferenceWire {
	const [firstMovie] = listCollectionMovies();
	return { ...COLLECTION, backdrop_path: firstMovie ? getImagePath(firstMovie, "backdrop") : null };
}

export function formatCollection(): CollectionWire {
	return {
		...formatCollectionReference(),
		overview: "Five stories about people who live beside the same stretch of water.",
		parts: listCollectionMovies().map(formatTypedRow),
	};
}

export function formatDetail(title: CatalogTitle, appendedNames: string[]): TitleDetailWire {
	const isMovie = getMediaType(title) === "movie";
	const related = listPopularTitles(getMediaType(title)).filter(
		(other) => other.tmdbId !== title.tmdbId,
	);
	const appendable: Partial<TitleDetailWire> = {
		external_ids: { tvdb_id: isMovie ? null : title.tvdbId },
		credits: { cast: listCast(title).map((member) => ({ ...member, profile_path: null })) },
		recommendations: { page: 1, total_pages: 1, results: related.slice(0, 10).map(formatTypedRow) },
	};
	const kindFields: Partial<TitleDetailWire> = isMovie
		? {
				runtime: getRuntimeMinutes(title),
				production_companies: [{ name: title.credit }],
				belongs_to_collection: isInCollection(title) ? formatCollectionReference() : null,
			}
		: { number_of_seasons: listSeasons(title).length - 1, networks: [{ name: title.credit }] };
	return {
		...formatRow(title),
		tagline: "",
		genres: listGenres(title),
		...kindFields,
		...Object.fromEntries(
			Object.entries(appendable).filter(([name]) => appendedNames.includes(name)),
		),
	};
}

export function formatPersonRow(person: FakePerson): PersonRowWire {
	const credits = listCastCredits(person).slice(0, 3);
	return {
		...person,
		profile_path: null,
		known_for: credits.map(({ title }) => formatTypedRow(title)),
	};
}

export function formatPersonDetail(person: FakePerson, appendedNames: string[]): PersonDetailWire {
	const birthplace = pickItem(`${person.name}/birthplace`, BIRTHPLACES);
	const credits = {
		cast: listCastCredits(person).map(({ title, character }) => ({
			...formatTypedRow(title),
			character,
		})),
		crew: listCrewCredits(person).map(({ title, job }) => ({ ...formatTypedRow(title), job })),
	};
	return {
		...person,
		profile_path: null,
		biography: `${person.name} grew up in ${birthplace}, and worked in touring theatre for ten years before a first screen role.`,
		birthday: `${pickInteger(`${person.name}/birthYear`, 1958, 1996)}-03-14`,
		deathday: null,
		place_of_birth: birthplace,
		...(appendedNames.includes("combined_credits") && { combined_credits: credits }),
	};
}
