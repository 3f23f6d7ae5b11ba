import type { MediaRequest, RequestAction, RequestStatus } from "~/models/requests/media-request";
import type { RequestChanges } from "../capabilities/request-manager";
import { delay } from "../delay";
import { readNumber } from "../http/decode";
import { parseObject } from "../http/response";
import { ServiceError, toFailure } from "../http/service-error";
import { readBack } from "../read-back";
import { MEDIA_TYPES } from "../tmdb/mappers";
import type { SeerrApi } from "./api";
import { mapRequest } from "./request-mappers";
import { findRequestRow, getRequestRow, MANAGER_TIMEOUT_MS, requestTitle } from "./request-reads";
import { readTvdbId } from "./title-mappers";
import type { RequestWire } from "./wire-types";

const TRANSFER_POLL_COUNT = 6;
const TRANSFER_POLL_INTERVAL_MS = 500;

/** The status that each action applies to, and the statuses in which its result already holds. */
const TRANSITIONS: Record<RequestAction, { from: RequestStatus; to: RequestStatus[] }> = {
	approve: { from: "pending", to: ["approved", "completed"] },
	decline: { from: "pending", to: ["declined"] },
	retry: { from: "failed", to: ["approved", "completed"] },
};

export function createRequestChanges(api: SeerrApi): RequestChanges {
	const { instanceId } = api;

	async function readRequestBack(requestId: number): Promise<MediaRequest> {
		const row = await readBack(() => findRequestRow(api, requestId));
		if (!row) throw new ServiceError("no_effect", { reason: "request_deleted" });
		return mapRequest(row, instanceId);
	}

	/**
	 * Seerr answers an approval before the manager has answered Seerr, and then either sets
	 * `managerTitleId` or marks the request as failed. A slow manager leaves it approved.
	 */
	async function waitForTransfer(requestId: number): Promise<MediaRequest> {
		let request = await readRequestBack(requestId);
		for (let pollCount = 0; pollCount < TRANSFER_POLL_COUNT; pollCount++) {
			if (request.status !== "approved" || request.managerTitleId !== null) break;
			await delay(TRANSFER_POLL_INTERVAL_MS);
			request = await readRequestBack(requestId);
		}
		if (request.status === "failed")
			throw new ServiceError("no_effect", { reason: "request_transfer_failed" });
		return request;
	}

	/** Seerr deletes a series request, with the title's other requests and issues, when it has no TVDB id. */
	async function assertTransferable(request: MediaRequest): Promise<void> {
		if (request.kind === "movie" || request.tvdbId !== null) return;
		if (readTvdbId(await requestTitle(api, request)) === null)
			throw new ServiceError("request_rejected", { reason: "request_lacks_tvdb_id" });
	}

	return {
		async updateRequest(requestId, action) {
			// Before 3.5 Seerr applies an action to a request of any status, even one that is decided.
			const current = mapRequest(await getRequestRow(api, requestId), instanceId);
			const { from, to } = TRANSITIONS[action];
			if (to.includes(current.status)) return current;
			if (current.status !== from)
				throw new ServiceError("request_rejected", { reason: "request_already_decided" });
			if (action !== "decline") await assertTransferable(current);
			await api.sendWrite(`/request/${requestId}/${action}`, {
				method: "POST",
				timeoutMs: MANAGER_TIMEOUT_MS,
			});
			const request = await waitForTransfer(requestId);
			if (!to.includes(request.status)) throw new ServiceError("no_effect");
			return request;
		},

		async editRequest(requestId, { seasonNumbers, tagIds, ...destination }) {
			const row = await getRequestRow(api, requestId);
			const current = mapRequest(row, instanceId);
			if (current.status !== "pending")
				throw new ServiceError("request_rejected", { reason: "request_already_decided" });
			const seasons = seasonNumbers ?? current.seasonNumbers;
			// Seerr's validation refuses null, so a field without a value is omitted.
			await api.sendWrite(`/request/${requestId}`, {
				method: "PUT",
				json: {
					mediaType: MEDIA_TYPES[current.kind],
					serverId: destination.serverId ?? current.destination.serverId ?? undefined,
					profileId: destination.profileId ?? current.destination.profileId ?? undefined,
					rootFolder: destination.rootFolder ?? current.destination.rootFolder ?? undefined,
					tags: tagIds ?? row.tags ?? undefined,
					...(current.kind === "series" && { seasons }),
				},
			});
			const request = await readRequestBack(requestId);
			if (seasons.some((seasonNumber) => !request.seasonNumbers.includes(seasonNumber)))
				throw new ServiceError("no_effect", { reason: "request_seasons_taken" });
			return request;
		},

		async deleteRequest(requestId) {
			try {
				await api.sendWrite(`/request/${requestId}`, { method: "DELETE" });
			} catch (error) {
				// Seerr answers 404 for a request that is already gone, and also for a database error.
				if (toFailure(error).kind !== "not_found") throw error;
				if (await findRequestRow(api, requestId)) throw new ServiceError("no_effect");
			}
		},

		async createRequest({ kind, tmdbId, is4k, seasonNumbers, tvdbId, userId }) {
			const response = await api.sendWrite("/request", {
				method: "POST",
				json: {
					mediaType: MEDIA_TYPES[kind],
					mediaId: tmdbId,
					is4k,
					userId,
					...(kind === "series" && { seasons: seasonNumbers, tvdbId: tvdbId ?? undefined }),
				},
				timeoutMs: MANAGER_TIMEOUT_MS,
			});
			return waitForTransfer(readNumber(parseObject<RequestWire>(response).id));
		},
	};
}
