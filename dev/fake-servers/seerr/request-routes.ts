import { Hono } from "hono";
import type { RequestCountWire } from "~/api/seerr/wire-types";
import { isVersionAtLeast } from "~/models/instances/version";
import { findTitle, getMediaType } from "../tmdb/titles";
import { transferRequest } from "./managers";
import {
	DEFAULT_DESTINATION,
	type FakeRequest,
	formatRequest,
	listOpenRequests,
	REQUEST_STATUS,
} from "./requests";
import { type SeerrState, sendPage } from "./state";
import { USER_NAMES } from "./users";

const TRANSITIONS = {
	approve: { from: REQUEST_STATUS.pending, to: REQUEST_STATUS.approved },
	decline: { from: REQUEST_STATUS.pending, to: REQUEST_STATUS.declined },
	retry: { from: REQUEST_STATUS.failed, to: REQUEST_STATUS.approved },
};

const FILTER_STATUSES: Record<string, number[]> = {
	all: Object.values(REQUEST_STATUS),
	pending: [REQUEST_STATUS.pending],
	approved: [REQUEST_STATUS.approved],
	failed: [REQUEST_STATUS.failed],
	unavailable: [REQUEST_STATUS.pending, REQUEST_STATUS.approved],
};

const NOT_FOUND = { message: "Request not found." };
const NO_SEASONS = { message: "No seasons available to request" };

type RequestBody = Partial<Pick<FakeRequest, "serverId" | "profileId" | "rootFolder" | "tags">> & {
	mediaType: string;
	mediaId: number;
	is4k: boolean;
	seasons?: number[];
	userId?: number;
};

export function createRequestRoutes(state: SeerrState): Hono {
	const { requests, settings } = state;
	const routes = new Hono();
	const checksStatus = isVersionAtLeast(state.version, "3.5.0");
	let nextRequestId = requests.length + 1;

	const findRequest = (id: string) => requests.find((request) => request.id === Number(id));
	const countRequests = (status: number) =>
		requests.filter((request) => request.status === status).length;

	function removeRequests(removed: FakeRequest[]): void {
		for (const request of removed) requests.splice(requests.indexOf(request), 1);
	}

	/** Omits the seasons that another open request has. */
	function filterFreeSeasons(request: FakeRequest, seasonNumbers: number[]): number[] {
		const takenSeasons = listOpenRequests(requests, request.title, request.is4k)
			.filter((other) => other !== request)
			.flatMap((other) => other.seasonNumbers);
		return seasonNumbers.filter((seasonNumber) => !takenSeasons.includes(seasonNumber));
	}

	/** Seerr responds before the transfer to the manager, so the status is "approved" even when that fails. */
	async function approveRequest(request: FakeRequest) {
		request.status = REQUEST_STATUS.approved;
		const response = formatRequest(state, request);
		if (settings.titlesWithoutTvdbId.includes(request.title.title))
			removeRequests(requests.filter(({ title }) => title.tmdbId === request.title.tmdbId));
		else if (!(await transferRequest(state, request))) request.status = REQUEST_STATUS.failed;
		return response;
	}

	routes.get("/request/count", ({ json }) =>
		json({
			pending: countRequests(REQUEST_STATUS.pending),
			approved: countRequests(REQUEST_STATUS.approved),
		} satisfies RequestCountWire),
	);

	routes.get("/request", (context) => {
		const { filter = "all", requestedBy } = context.req.query();
		const rows = requests
			.filter(({ status }) => FILTER_STATUSES[filter]?.includes(status))
			.map((request) => formatRequest(state, request))
			.filter((row) => !requestedBy || row.requestedBy.id === Number(requestedBy));
		return sendPage(context, rows);
	});

	routes.get("/request/:id", ({ req, json }) => {
		const request = findRequest(req.param("id"));
		return request ? json(formatRequest(state, request)) : json(NOT_FOUND, 404);
	});

	routes.delete("/request/:id", ({ req, json, body }) => {
		const request = findRequest(req.param("id"));
		if (!request) return json(NOT_FOUND, 404);
		removeRequests([request]);
		return body(null, 204);
	});

	routes.put("/request/:id", async ({ req, json }) => {
		const body = await req.json<RequestBody>();
		if (Object.values(body).includes(null))
			return json({ message: "request/body must not hold null" }, 400);
		const request = findRequest(req.param("id"));
		if (!request) return json(NOT_FOUND, 404);
		if (checksStatus && request.status !== REQUEST_STATUS.pending)
			return json({ message: "Only pending requests can be modified." }, 409);
		if (getMediaType(request.title) === "tv") {
			if (!body.seasons?.length) return json({ message: "Missing seasons." }, 400);
			const seasonNumbers = filterFreeSeasons(request, body.seasons);
			if (seasonNumbers.length === 0) return json(NO_SEASONS, 202);
			request.seasonNumbers = seasonNumbers;
		}
		request.serverId = body.serverId ?? request.serverId;
		request.profileId = body.profileId ?? request.profileId;
		request.rootFolder = body.rootFolder ?? request.rootFolder;
		request.tags = body.tags ?? request.tags;
		return json(formatRequest(state, request));
	});

	for (const [action, { from, to }] of Object.entries(TRANSITIONS)) {
		routes.post(`/request/:id/${action}`, async ({ req, json }) => {
			const request = findRequest(req.param("id"));
			if (!request) return json(NOT_FOUND, 404);
			if (checksStatus && request.status !== from)
				return json({ message: "Only pending requests can be approved or declined." }, 409);
			if (to === REQUEST_STATUS.approved) return json(await approveRequest(request));
			request.status = to;
			return json(formatRequest(state, request));
		});
	}

	routes.post("/request", async ({ req, json }) => {
		const body = await req.json<RequestBody>();
		const title = findTitle(body.mediaType, body.mediaId);
		const requesterName = USER_NAMES[(body.userId ?? 1) - 1];
		const isSeries = body.mediaType === "tv";
		if (!title || !requesterName || (isSeries && !body.seasons))
			return json({ message: "Something went wrong." }, 500);
		if (settings.quotaExceeded) return json({ message: "Quota exceeded." }, 403);
		if (!isSeries && listOpenRequests(requests, title, body.is4k).length > 0)
			return json({ message: "Request for this media already exists." }, 409);

		const request: FakeRequest = {
			...DEFAULT_DESTINATION,
			id: nextRequestId++,
			title,
			status: REQUEST_STATUS.pending,
			is4k: body.is4k,
			requesterName,
			seasonNumbers: [],
			createdAt: Date.now(),
		};
		request.seasonNumbers = filterFreeSeasons(request, body.seasons ?? []);
		if (isSeries && request.seasonNumbers.length === 0) return json(NO_SEASONS, 202);
		requests.unshift(request);
		return json(await approveRequest(request), 201);
	});

	return routes;
}
