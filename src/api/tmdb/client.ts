import type {
	DiscoveryDetail,
	DiscoveryKind,
	DiscoveryList,
	DiscoveryTitle,
	TmdbReference,
} from "~/models/discovery/discovery";
import { EMPTY_SECRETS } from "~/models/instances/instance";
import type { Page } from "~/models/paging";
import type { Transport } from "~/platform/transport/types";
import { readNumber, readObject, readOptionalString } from "../http/decode";
import type { RequestParameters } from "../http/encode";
import { HttpClient } from "../http/http-client";
import { tryParseJson } from "../http/response";
import { ServiceError } from "../http/service-error";
import { MEDIA_TYPES, mapDetail, mapTitles } from "./mappers";

/** TMDB refuses later pages, whatever `total_pages` says. */
const LAST_PAGE = 500;

const API_KEY_PATTERN = /^[0-9a-f]{32}$/i;

const LIST_ROUTES: Record<DiscoveryList, { path: string; kind: DiscoveryKind | null }> = {
	trending: { path: "/trending/all/week", kind: null },
	"trending-films": { path: "/trending/movie/week", kind: "movie" },
	"trending-series": { path: "/trending/tv/week", kind: "series" },
	"popular-films": { path: "/movie/popular", kind: "movie" },
	"popular-series": { path: "/tv/popular", kind: "series" },
};

type TmdbConnection = {
	transport: Transport;
	apiUrl: string;
	/** A read access token or an API key: TMDB's settings page shows both. */
	token: string;
};

export type TmdbClient = {
	/** Throws unless TMDB accepts the token. */
	validateToken(): Promise<void>;
	/** `page` starts at 1. */
	listTitles(
		list: DiscoveryList,
		page: number,
		signal?: AbortSignal,
	): Promise<Page<DiscoveryTitle>>;
	getDetail(reference: TmdbReference, signal?: AbortSignal): Promise<DiscoveryDetail>;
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
				readOptionalString(readObject(tryParseJson(response)).status_message) ?? undefined,
		},
	);

	const requestObject = (path: string, query: RequestParameters, signal?: AbortSignal) =>
		http.requestObject(path, { query: { ...query, api_key: isApiKey ? token : null }, signal });

	return {
		async validateToken() {
			await requestObject("/authentication", {});
		},

		async listTitles(list, page, signal) {
			const { path, kind } = LIST_ROUTES[list];
			const body = await requestObject(path, { page }, signal);
			if (!Array.isArray(body.results)) throw new ServiceError("invalid_response");
			return {
				items: mapTitles(body.results, kind),
				hasMore: page < Math.min(readNumber(body.total_pages), LAST_PAGE),
			};
		},

		async getDetail({ kind, tmdbId }, signal) {
			const query = { append_to_response: "external_ids,credits,recommendations" };
			return mapDetail(await requestObject(`/${MEDIA_TYPES[kind]}/${tmdbId}`, query, signal), kind);
		},
	};
}
