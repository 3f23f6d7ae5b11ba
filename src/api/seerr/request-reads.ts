import pLimit from "p-limit";
import type { TmdbReference } from "~/models/discovery/discovery";
import type { RequestReads } from "../capabilities/request-manager";
import { readBoolean, type Unverified } from "../http/decode";
import { ServiceError, toFailure } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";
import { MEDIA_TYPES } from "../tmdb/mappers";
import type { SeerrApi } from "./api";
import { mapRequest, mapServer, mapServerOptions, mapUser } from "./request-mappers";
import { mapRequestedTitle, mapRequestTier, mapTitleDetail, readTvdbId } from "./title-mappers";
import type {
	PublicSettingsWire,
	RequestWire,
	ServerDetailWire,
	ServerWire,
	TitleWire,
	UserWire,
} from "./wire-types";

const MAX_CONCURRENT_TITLE_LOOKUPS = 4;
const ALL_ROWS = { offset: 0, limit: 2_000 };
const SERVER_PATHS = { movie: "/service/radarr", series: "/service/sonarr" } as const;

/** For the routes on which Seerr asks each Sonarr and Radarr, and waits 10 s for an offline one. */
export const MANAGER_TIMEOUT_MS = 3 * TIMEOUT_MS.default;

export function requestTitle(
	api: SeerrApi,
	{ kind, tmdbId }: TmdbReference,
	signal?: AbortSignal,
): Promise<Unverified<TitleWire>> {
	return api.requestObject<TitleWire>(`/${MEDIA_TYPES[kind]}/${tmdbId}`, { signal });
}

/** Null when the request does not exist. Seerr's 404 has a `message`, which a proxy's lacks. */
export async function findRequestRow(
	api: SeerrApi,
	requestId: number,
	signal?: AbortSignal,
): Promise<Unverified<RequestWire> | null> {
	try {
		return await api.requestObject<RequestWire>(`/request/${requestId}`, { signal });
	} catch (error) {
		const { kind, serverMessage } = toFailure(error);
		if (kind === "not_found" && serverMessage) return null;
		throw error;
	}
}

export async function getRequestRow(
	api: SeerrApi,
	requestId: number,
	signal?: AbortSignal,
): Promise<Unverified<RequestWire>> {
	const row = await findRequestRow(api, requestId, signal);
	if (!row) throw new ServiceError("not_found", { reason: "request_deleted" });
	return row;
}

export function createRequestReads(api: SeerrApi): RequestReads {
	const { instanceId } = api;
	const limitLookups = pLimit(MAX_CONCURRENT_TITLE_LOOKUPS);

	return {
		async listRequests({ filter, requesterId }, range, signal) {
			const { items, hasMore } = await api.requestPage<RequestWire>("/request", range, {
				query: { filter, sort: "added", requestedBy: requesterId },
				timeoutMs: MANAGER_TIMEOUT_MS,
				signal,
			});
			return { items: items.map((row) => mapRequest(row, instanceId)), hasMore };
		},

		async listOpenRequests(signal) {
			const { items } = await api.requestPage<RequestWire>("/request", ALL_ROWS, {
				query: { filter: "unavailable" },
				timeoutMs: MANAGER_TIMEOUT_MS,
				signal,
			});
			return items.map((row) => mapRequest(row, instanceId));
		},

		getRequest: async (requestId, signal) =>
			mapRequest(await getRequestRow(api, requestId, signal), instanceId),

		getRequestedTitle: (reference, signal) =>
			limitLookups(async () => mapRequestedTitle(await requestTitle(api, reference, signal))),

		getTitleDetail: async (reference, signal) =>
			mapTitleDetail(await requestTitle(api, reference, signal), reference),

		async getRequestOptions(reference, signal) {
			const [body, settings] = await Promise.all([
				requestTitle(api, reference, signal),
				api.requestObject<PublicSettingsWire>("/settings/public", { signal }),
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

		async listUsers(signal) {
			const options = { query: { sort: "displayname" }, signal };
			return (await api.requestPage<UserWire>("/user", ALL_ROWS, options)).items.map(mapUser);
		},

		listServers: async (kind, signal) =>
			(await api.requestObjects<ServerWire>(SERVER_PATHS[kind], { signal })).map(mapServer),

		getServerOptions: async (kind, serverId, signal) =>
			mapServerOptions(
				await api.requestObject<ServerDetailWire>(`${SERVER_PATHS[kind]}/${serverId}`, {
					timeoutMs: MANAGER_TIMEOUT_MS,
					signal,
				}),
			),
	};
}
