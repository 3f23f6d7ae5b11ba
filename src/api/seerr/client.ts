import pLimit from "p-limit";
import type { TmdbReference } from "~/models/discovery/discovery";
import { cacheVersion } from "../cached-version";
import type { RequestManager } from "../capabilities/request-manager";
import {
	type JsonObject,
	readBoolean,
	readNumber,
	readObject,
	readObjects,
	readOptionalString,
	readString,
} from "../http/decode";
import { type Connection, HttpClient } from "../http/http-client";
import { assertSuccess, type HttpResponse, parseObject, tryParseJson } from "../http/response";
import { ServiceError } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";
import { MEDIA_TYPES } from "../tmdb/mappers";
import {
	mapRequest,
	mapRequestedTitle,
	mapRequestTier,
	mapTitleDetail,
	readTvdbId,
} from "./mappers";

const API_PATH = "/api/v1";
const MAX_CONCURRENT_TITLE_LOOKUPS = 4;

/** Seerr asks each Sonarr and Radarr for profile names, and waits 10 s for an offline one. */
const LIST_TIMEOUT_MS = 3 * TIMEOUT_MS.default;

function readErrorMessage(response: HttpResponse): string | undefined {
	return readOptionalString(readObject(tryParseJson(response)).message) ?? undefined;
}

/**
 * A 403 with a `message` refuses this write (CSRF protection, quota, permission, blocklist); a wrong
 * key has none. A 202 means that nothing was created.
 */
function parseWriteResponse(response: HttpResponse): JsonObject {
	const details = { httpStatus: response.status, serverMessage: readErrorMessage(response) };
	if (response.status === 202 || (response.status === 403 && details.serverMessage)) {
		const isCsrfError = /csrf/i.test(details.serverMessage ?? "");
		throw new ServiceError(isCsrfError ? "csrf_rejected" : "request_rejected", details);
	}
	assertSuccess(response, readErrorMessage);
	return parseObject(response);
}

export function createSeerrClient(connection: Connection): RequestManager {
	const { instanceId } = connection;
	const http = new HttpClient(connection, {
		headers: { "X-Api-Key": connection.secrets.apiKey },
		readErrorMessage,
	});
	const limitLookups = pLimit(MAX_CONCURRENT_TITLE_LOOKUPS);

	const getVersion = cacheVersion(async (options) => {
		// The parameter prevents a slow update check. Versions before 3.4 refuse it.
		const body = await http
			.requestObject(`${API_PATH}/status`, { ...options, query: { checkUpdateAvailable: false } })
			.catch(() => http.requestObject(`${API_PATH}/status`, options));
		return readString(body.version);
	});

	const requestTitle = ({ kind, tmdbId }: TmdbReference, signal?: AbortSignal) =>
		http.requestObject(`${API_PATH}/${MEDIA_TYPES[kind]}/${tmdbId}`, { signal });

	async function postRequest(path: string, json?: unknown) {
		const response = await http.send(`${API_PATH}${path}`, { method: "POST", json });
		return mapRequest(parseWriteResponse(response), instanceId);
	}

	return {
		async getStatus(signal) {
			const user = await http.requestObject(`${API_PATH}/auth/me`, { signal });
			if (typeof user.permissions !== "number") throw new ServiceError("wrong_application");
			return { version: await getVersion(signal) };
		},

		async getSummary(signal) {
			const counts = await http.requestObject(`${API_PATH}/request/count`, { signal });
			return {
				pendingCount: readNumber(counts.pending),
				approvedCount: readNumber(counts.approved),
			};
		},

		async listRequests(filter, { offset, limit }, signal) {
			const body = await http.requestObject(`${API_PATH}/request`, {
				query: { filter, sort: "added", take: limit, skip: offset },
				timeoutMs: LIST_TIMEOUT_MS,
				signal,
			});
			if (!Array.isArray(body.results)) throw new ServiceError("invalid_response");
			return {
				items: readObjects(body.results).map((row) => mapRequest(row, instanceId)),
				hasMore: offset + limit < readNumber(readObject(body.pageInfo).results),
			};
		},

		async listOpenRequests(signal) {
			const query = { filter: "unavailable", take: 1000 };
			const body = await http.requestObject(`${API_PATH}/request`, {
				query,
				timeoutMs: LIST_TIMEOUT_MS,
				signal,
			});
			return readObjects(body.results).map((row) => mapRequest(row, instanceId));
		},

		getRequest: async (requestId, signal) =>
			mapRequest(
				await http.requestObject(`${API_PATH}/request/${requestId}`, { signal }),
				instanceId,
			),

		getRequestedTitle: (reference, signal) =>
			limitLookups(async () => mapRequestedTitle(await requestTitle(reference, signal))),

		getTitleDetail: async (reference, signal) =>
			mapTitleDetail(await requestTitle(reference, signal), reference),

		updateRequest: (requestId, action) => postRequest(`/request/${requestId}/${action}`),

		async getRequestOptions(reference, signal) {
			const [body, settings] = await Promise.all([
				requestTitle(reference, signal),
				http.requestObject(`${API_PATH}/settings/public`, { signal }),
			]);
			const hasBlocklist = "mediaServerType" in settings;
			const has4k = reference.kind === "movie" ? settings.movie4kEnabled : settings.series4kEnabled;
			return {
				standard: mapRequestTier(body, { is4k: false, hasBlocklist }),
				ultraHd: readBoolean(has4k) ? mapRequestTier(body, { is4k: true, hasBlocklist }) : null,
				canSelectSeasons: settings.partialRequestsEnabled !== false,
				tvdbId: readTvdbId(body),
			};
		},

		createRequest: ({ kind, tmdbId, is4k, seasonNumbers, tvdbId }) =>
			postRequest("/request", {
				mediaType: MEDIA_TYPES[kind],
				mediaId: tmdbId,
				is4k,
				...(kind === "series" && { seasons: seasonNumbers, tvdbId: tvdbId ?? undefined }),
			}),
	};
}
