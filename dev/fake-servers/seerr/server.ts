import { Hono } from "hono";
import { isVersionAtLeast } from "~/models/instances/version";
import type { FakeContext, FakeService } from "../fake-service";
import { findTitle } from "../tmdb/titles";
import {
	type FakeRequest,
	formatMedia,
	formatRequest,
	listOpenRequests,
	REQUEST_STATUS,
	seedRequests,
} from "./requests";
import { formatTitle } from "./titles";

export type FakeSeerr = FakeService & {
	requests: FakeRequest[];
	settings: { csrfProtection: boolean; quotaExceeded: boolean; has4k: boolean };
};

const TRANSITIONS = {
	approve: { from: REQUEST_STATUS.pending, to: REQUEST_STATUS.approved },
	decline: { from: REQUEST_STATUS.pending, to: REQUEST_STATUS.declined },
	retry: { from: REQUEST_STATUS.failed, to: REQUEST_STATUS.approved },
};

/** A major version of 1 imitates Overseerr, and 2 Jellyseerr. */
export function createFakeSeerr({ secrets, itemCount, version = "3.5.2" }: FakeContext): FakeSeerr {
	const requests = seedRequests(itemCount);
	const settings = { csrfProtection: false, quotaExceeded: false, has4k: true };
	const api = new Hono();
	const listByStatus = (status: number) => requests.filter((request) => request.status === status);

	api.get("/status", (context) => {
		if (context.req.query("checkUpdateAvailable") && !isVersionAtLeast(version, "3.4.0"))
			return context.json({ message: "Unknown query parameter 'checkUpdateAvailable'" }, 400);
		return context.json({ version, commitTag: "local", restartRequired: false });
	});

	api.get("/settings/public", (context) =>
		context.json({
			initialized: true,
			applicationTitle: "Seerr",
			movie4kEnabled: settings.has4k,
			series4kEnabled: false,
			partialRequestsEnabled: true,
			...(isVersionAtLeast(version, "2.0.0") && { mediaServerType: 1 }),
		}),
	);

	api.use(async (context, next) => {
		if (settings.csrfProtection && context.req.method !== "GET")
			return context.json({ message: "invalid csrf token" }, 403);
		const apiKey = context.req.header("X-Api-Key");
		if (!apiKey) return context.json({ message: "cookie 'connect.sid' required" }, 401);
		if (apiKey === secrets.apiKey) return next();
		return context.json(
			{ status: 403, error: "You do not have permission to access this endpoint" },
			403,
		);
	});

	api.get("/auth/me", (context) => context.json({ id: 1, displayName: "Admin", permissions: 2 }));

	api.get("/request/count", (context) =>
		context.json({
			total: requests.length,
			pending: listByStatus(REQUEST_STATUS.pending).length,
			approved: listByStatus(REQUEST_STATUS.approved).length,
		}),
	);

	api.get("/request", (context) => {
		const { filter = "all", take = "10", skip = "0" } = context.req.query();
		const matches =
			filter === "all"
				? requests
				: filter === "unavailable"
					? [...listByStatus(REQUEST_STATUS.pending), ...listByStatus(REQUEST_STATUS.approved)]
					: listByStatus(REQUEST_STATUS[filter as keyof typeof REQUEST_STATUS]);
		const [pageSize, offset] = [Number(take), Number(skip)];
		return context.json({
			pageInfo: {
				page: offset / pageSize + 1,
				pages: Math.ceil(matches.length / pageSize),
				pageSize,
				results: matches.length,
			},
			results: matches
				.slice(offset, offset + pageSize)
				.map((request) => formatRequest(requests, request)),
		});
	});

	const findRequest = (id: string) => requests.find((request) => request.id === Number(id));

	api.get("/request/:id", (context) => {
		const request = findRequest(context.req.param("id"));
		if (!request) return context.json({ message: "Request not found." }, 404);
		return context.json(formatRequest(requests, request));
	});

	for (const [action, { from, to }] of Object.entries(TRANSITIONS)) {
		api.post(`/request/:id/${action}`, (context) => {
			const request = findRequest(context.req.param("id"));
			if (!request) return context.json({ message: "Request not found." }, 404);
			if (request.status !== from && isVersionAtLeast(version, "3.5.0"))
				return context.json({ message: "The request has already been handled." }, 409);
			request.status = to;
			return context.json(formatRequest(requests, request));
		});
	}

	api.post("/request", async (context) => {
		const body = await context.req.json<{
			mediaType: string;
			mediaId: number;
			is4k: boolean;
			seasons?: number[];
		}>();
		const title = findTitle(body.mediaType, body.mediaId);
		if (!title || (title.kind === "series" && !body.seasons))
			return context.json({ message: "Something went wrong." }, 500);
		if (settings.quotaExceeded) return context.json({ message: "Quota exceeded." }, 403);

		const openRequests = listOpenRequests(requests, title, body.is4k);
		const takenSeasons = openRequests.flatMap((request) => request.seasonNumbers);
		const seasonNumbers = (body.seasons ?? []).filter((number) => !takenSeasons.includes(number));
		if (title.kind === "film" && openRequests.length > 0)
			return context.json({ message: "Request for this media already exists." }, 409);
		if (title.kind === "series" && seasonNumbers.length === 0)
			return context.json({ message: "No seasons available to request" }, 202);

		const request = {
			id: requests.length + 1,
			title,
			status: REQUEST_STATUS.approved,
			is4k: body.is4k,
			requesterName: "Admin",
			seasonNumbers,
			createdAt: Date.now(),
		};
		requests.unshift(request);
		return context.json(formatRequest(requests, request), 201);
	});

	api.get("/:mediaType{movie|tv}/:id", (context) => {
		const title = findTitle(context.req.param("mediaType"), Number(context.req.param("id")));
		if (!title) return context.json({ message: "Unable to retrieve the title." }, 500);
		const titleRequests = requests.filter((request) => request.title.tmdbId === title.tmdbId);
		return context.json({
			...formatTitle(title),
			...(titleRequests.length > 0 && {
				mediaInfo: {
					...formatMedia(requests, title),
					seasons: [],
					requests: titleRequests.map((request) => formatRequest(requests, request)),
				},
			}),
		});
	});

	return { app: new Hono().route("/api/v1", api), requests, settings };
}
