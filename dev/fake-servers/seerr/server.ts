import { Hono } from "hono";
import type { PublicSettingsWire, StatusWire } from "~/api/seerr/wire-types";
import { isVersionAtLeast } from "~/models/instances/version";
import type { FakeContext, FakeService } from "../fake-service";
import { createSeerrSettingsRoutes } from "../service-references";
import { findTitle } from "../tmdb/titles";
import { createIssueRoutes, seedIssues } from "./issues";
import { createServiceRoutes } from "./managers";
import { listPlexMedia } from "./media";
import { createRequestRoutes } from "./request-routes";
import { seedRequests } from "./requests";
import { type SeerrState, sendPage } from "./state";
import { formatTitle } from "./titles";
import { formatUser, USER_NAMES } from "./users";

export type FakeSeerr = FakeService & SeerrState;

/** A major version of 1 imitates Overseerr, and 2 Jellyseerr. It passes approved requests to the fake managers. */
export function createFakeSeerr(fakeContext: FakeContext): FakeSeerr {
	const { secrets, itemCount, version = "3.5.2" } = fakeContext;
	const settings: SeerrState["settings"] = {
		csrfProtection: false,
		quotaExceeded: false,
		has4k: true,
		canReachManagers: true,
		titlesWithoutTvdbId: [],
	};
	const state: SeerrState = {
		context: fakeContext,
		version,
		requests: seedRequests(itemCount),
		issues: seedIssues(),
		settings,
	};
	const api = new Hono();

	api.get("/status", (context) => {
		if (context.req.query("checkUpdateAvailable") && !isVersionAtLeast(version, "3.4.0"))
			return context.json({ message: "Unknown query parameter 'checkUpdateAvailable'" }, 400);
		return context.json({ version } satisfies StatusWire);
	});

	api.get("/settings/public", (context) =>
		context.json({
			initialized: true,
			applicationTitle: "Seerr",
			movie4kEnabled: settings.has4k,
			series4kEnabled: false,
			partialRequestsEnabled: true,
			...(isVersionAtLeast(version, "2.0.0") && { mediaServerType: 1 }),
		} satisfies PublicSettingsWire & Record<"initialized" | "applicationTitle", unknown>),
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

	api.get("/auth/me", (context) => context.json(formatUser("Admin")));
	api.get("/user", (context) => sendPage(context, USER_NAMES.map(formatUser)));
	api.get("/media", (context) => sendPage(context, listPlexMedia(state)));
	api.route("/", createRequestRoutes(state));
	api.route("/", createSeerrSettingsRoutes());
	api.route("/", createIssueRoutes(state));
	api.route("/", createServiceRoutes(state));

	api.get("/:mediaType{movie|tv}/:id", (context) => {
		const title = findTitle(context.req.param("mediaType"), Number(context.req.param("id")));
		if (!title) return context.json({ message: "Unable to retrieve the title." }, 500);
		return context.json(formatTitle(state, title));
	});

	return { app: new Hono().route("/api/v1", api), ...state };
}
