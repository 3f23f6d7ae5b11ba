import { Hono } from "hono";
import type { CollectionWire, CreditWire, MovieCollectionWire } from "~/api/radarr/wire-types";
import { pickItem } from "../catalog/random";
import type { FakeLibrary } from "../manager/library";
import { getById } from "../servarr/errors";

const COLLECTION: MovieCollectionWire = { title: "The Saturn Collection", tmdbId: 5_000_001 };
const COLLECTION_TITLES = ["Perihelion", "Halfway to Saturn", "Meridian", "Dark Side Diner"];

const GIVEN_NAMES = ["Mira", "Tomas", "Ada", "Idris", "Noor", "Felix", "Sana", "Oskar"];
const FAMILY_NAMES = ["Halloran", "Okoye", "Lindqvist", "Marchetti", "Varga", "Tanaka", "Reyes"];
const CAST_SIZE = 7;

export function findCollection(titleName: string): MovieCollectionWire | undefined {
	return COLLECTION_TITLES.includes(titleName) ? COLLECTION : undefined;
}

function createCredit(movieTmdbId: number, order: number): CreditWire {
	const key = `${movieTmdbId}/credit${order}`;
	const personName = `${pickItem(`${key}/given`, GIVEN_NAMES)} ${pickItem(`${key}/family`, FAMILY_NAMES)}`;
	const credit = { personName, personTmdbId: movieTmdbId * 10 + order, order };
	if (order === CAST_SIZE) return { ...credit, type: "crew", job: "Director" };
	return { ...credit, type: "cast", character: pickItem(`${key}/character`, GIVEN_NAMES) };
}

/** The credits and the collections. */
export function createMovieDetailRoutes(library: FakeLibrary): Hono {
	const routes = new Hono();
	routes.get("/credit", ({ req, json }) => {
		const { tmdbId } = getById(library.titles, req.query("movieId")).catalog;
		return json(Array.from({ length: CAST_SIZE + 1 }, (_, order) => createCredit(tmdbId, order)));
	});
	routes.get("/collection", ({ req, json }) => {
		const movies = library
			.listKnownTitles()
			.filter(({ title }) => findCollection(title))
			.map(({ tmdbId, title, year }) => ({ tmdbId, title, year }));
		const collections: CollectionWire[] = [{ ...COLLECTION, movies }];
		return json(collections.filter(({ tmdbId }) => `${tmdbId}` === req.query("tmdbId")));
	});
	return routes;
}
