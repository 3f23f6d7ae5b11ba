import dayjs from "dayjs";
import type {
	Collection,
	DiscoveryDetail,
	DiscoveryKind,
	DiscoveryList,
	DiscoveryTitle,
	Genre,
	TitleSelection,
	TmdbReference,
} from "~/models/discovery/discovery";
import type { Person, PersonDetail } from "~/models/discovery/person";
import { EMPTY_SECRETS } from "~/models/instances/instance";
import type { Page } from "~/models/paging";
import type { Transport } from "~/platform/transport/types";
import { readNumber, readObject, readObjects, readOptionalString } from "../http/decode";
import type { RequestParameters } from "../http/encode";
import { HttpClient } from "../http/http-client";
import { tryParseJson } from "../http/response";
import { ServiceError } from "../http/service-error";
import {
	MEDIA_TYPES,
	mapCollection,
	mapDetail,
	mapGenres,
	mapPerson,
	mapPersonDetail,
	mapTitles,
} from "./mappers";
import type {
	CollectionWire,
	ErrorWire,
	GenreListWire,
	PageWire,
	PersonDetailWire,
	PersonRowWire,
	TitleDetailWire,
} from "./wire-types";

/** TMDB refuses later pages, whatever `total_pages` says. */
const LAST_PAGE = 500;

const API_KEY_PATTERN = /^[0-9a-f]{32}$/i;

type ListRoute = { path: string; kind: DiscoveryKind | null; query?: RequestParameters };

function getListRoute(selection: TitleSelection): ListRoute {
	if (typeof selection !== "string") {
		const { kind, genreId } = selection;
		return { path: `/discover/${MEDIA_TYPES[kind]}`, kind, query: { with_genres: genreId } };
	}
	const today = dayjs().format("YYYY-MM-DD");
	const routes: Record<DiscoveryList, ListRoute> = {
		trending: { path: "/trending/all/week", kind: null },
		"trending-movies": { path: "/trending/movie/week", kind: "movie" },
		"trending-series": { path: "/trending/tv/week", kind: "series" },
		"popular-movies": { path: "/movie/popular", kind: "movie" },
		"popular-series": { path: "/tv/popular", kind: "series" },
		"upcoming-movies": {
			path: "/discover/movie",
			kind: "movie",
			query: { "primary_release_date.gte": today },
		},
		"upcoming-series": {
			path: "/discover/tv",
			kind: "series",
			query: { "first_air_date.gte": today },
		},
	};
	return routes[selection];
}

type TmdbConnection = {
	transport: Transport;
	apiUrl: string;
	/** A read access token or an API key: TMDB's settings page shows both. */
	token: string;
};

/** Each `page` starts at 1. */
export type TmdbClient = {
	/** Throws unless TMDB accepts the token. */
	validateToken(): Promise<void>;
	listTitles(
		selection: TitleSelection,
		page: number,
		signal?: AbortSignal,
	): Promise<Page<DiscoveryTitle>>;
	listGenres(kind: DiscoveryKind, signal?: AbortSignal): Promise<Genre[]>;
	/** An empty `term` lists popular people. */
	listPeople(term: string, page: number, signal?: AbortSignal): Promise<Page<Person>>;
	getDetail(reference: TmdbReference, signal?: AbortSignal): Promise<DiscoveryDetail>;
	getCollection(collectionId: number, signal?: AbortSignal): Promise<Collection>;
	getPerson(personId: number, signal?: AbortSignal): Promise<PersonDetail>;
};

export function createTmdbClient({ transport, apiUrl, token }: TmdbConnection): TmdbClient {
	const isApiKey = API_KEY_PATTERN.test(token);
	const http = new HttpClient(
		{
			instanceId: "tmdb",
			transport,
			baseUrl: apiUrl,
			allowInsecure: false,
			secrets: EMPTY_SECRETS,
		},
		{
			headers: isApiKey ? {} : { Authorization: `Bearer ${token}` },
			readErrorMessage: (response) =>
				readOptionalString(readObject<ErrorWire>(tryParseJson(response)).status_message) ??
				undefined,
		},
	);

	function requestObject<Wire>(path: string, query: RequestParameters, signal?: AbortSignal) {
		return http.requestObject<Wire>(path, {
			query: { ...query, api_key: isApiKey ? token : null },
			signal,
		});
	}

	async function requestPage(
		path: string,
		query: RequestParameters & { page: number },
		signal?: AbortSignal,
	): Promise<Page<unknown>> {
		const body = await requestObject<PageWire<unknown>>(path, query, signal);
		if (!Array.isArray(body.results)) throw new ServiceError("invalid_response");
		const hasMore = query.page < Math.min(readNumber(body.total_pages), LAST_PAGE);
		return { items: body.results, hasMore };
	}

	return {
		async validateToken() {
			await requestObject("/authentication", {});
		},

		async listTitles(selection, page, signal) {
			const { path, kind, query } = getListRoute(selection);
			const { items, hasMore } = await requestPage(path, { ...query, page }, signal);
			return { items: mapTitles(items, kind), hasMore };
		},

		async listGenres(kind, signal) {
			const path = `/genre/${MEDIA_TYPES[kind]}/list`;
			return mapGenres((await requestObject<GenreListWire>(path, {}, signal)).genres);
		},

		async listPeople(term, page, signal) {
			const path = term ? "/search/person" : "/person/popular";
			const { items, hasMore } = await requestPage(path, { query: term || null, page }, signal);
			return { items: readObjects<PersonRowWire>(items).map(mapPerson), hasMore };
		},

		async getDetail({ kind, tmdbId }, signal) {
			const query = { append_to_response: "external_ids,credits,recommendations" };
			const path = `/${MEDIA_TYPES[kind]}/${tmdbId}`;
			return mapDetail(await requestObject<TitleDetailWire>(path, query, signal), kind);
		},

		getCollection: async (collectionId, signal) =>
			mapCollection(await requestObject<CollectionWire>(`/collection/${collectionId}`, {}, signal)),

		async getPerson(personId, signal) {
			const query = { append_to_response: "combined_credits" };
			return mapPersonDetail(
				await requestObject<PersonDetailWire>(`/person/${personId}`, query, signal),
			);
		},
	};
}
