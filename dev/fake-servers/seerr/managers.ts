import { Hono } from "hono";
import type { ServerDetailWire, ServerWire } from "~/api/seerr/wire-types";
import { TEST_LOGINS } from "../../test-logins";
import type { CatalogTitle } from "../catalog/catalog";
import type { FakeServarrManager } from "../servarr/manager";
import { getMediaType } from "../tmdb/titles";
import type { FakeRequest } from "./requests";
import type { SeerrState } from "./state";

type ManagerName = "radarr" | "radarr4k" | "sonarr";

/** The managers in Seerr's settings. Each type counts its ids from 0. */
const SERVERS = [
	{ type: "radarr", id: 0, fakeName: "radarr", name: "Radarr", is4k: false },
	{ type: "radarr", id: 1, fakeName: "radarr4k", name: "Radarr 4K", is4k: true },
	{ type: "sonarr", id: 0, fakeName: "sonarr", name: "Sonarr", is4k: false },
] as const;

const DEFAULT_PROFILE_ID = 2;

function getManager({ context }: SeerrState, name: ManagerName): FakeServarrManager {
	return context.getService<FakeServarrManager>(name);
}

function findServer(title: CatalogTitle, is4k: boolean): (typeof SERVERS)[number] | undefined {
	const type = getMediaType(title) === "movie" ? "radarr" : "sonarr";
	return SERVERS.find((server) => server.type === type && server.is4k === is4k);
}

/** The title's id in its manager, which Seerr stores after a transfer or a scan of that manager. */
export function findManagerTitleId(
	state: SeerrState,
	title: CatalogTitle,
	is4k: boolean,
): number | null {
	const server = findServer(title, is4k);
	const manager = server && getManager(state, server.fakeName);
	return manager?.library.findByExternalId(title.externalId)?.id ?? null;
}

/** Adds the title through the manager's API and starts its search. Returns whether that succeeded. */
export async function transferRequest(state: SeerrState, request: FakeRequest): Promise<boolean> {
	const { title, is4k, seasonNumbers } = request;
	const server = findServer(title, is4k);
	if (!server) return true;
	if (!state.settings.canReachManagers) return false;
	if (findManagerTitleId(state, title, is4k) !== null) return true;
	const { app, library } = getManager(state, server.fakeName);
	const isMovie = server.type === "radarr";
	const kindFields = isMovie
		? {
				tmdbId: title.tmdbId,
				minimumAvailability: "released",
				addOptions: { searchForMovie: true },
			}
		: {
				tvdbId: title.tvdbId,
				seasons: seasonNumbers.map((seasonNumber) => ({ seasonNumber, monitored: true })),
				addOptions: { searchForMissingEpisodes: true },
			};
	const response = await app.request(`/api/v3/${isMovie ? "movie" : "series"}`, {
		method: "POST",
		headers: { "X-Api-Key": TEST_LOGINS[server.fakeName].secrets.apiKey },
		body: JSON.stringify({
			...kindFields,
			title: title.title,
			monitored: true,
			qualityProfileId: request.profileId ?? DEFAULT_PROFILE_ID,
			rootFolderPath: request.rootFolder ?? library.definition.rootFolderPaths[0],
			tags: request.tags ?? [],
		}),
	});
	return response.ok;
}

export function createServiceRoutes(state: SeerrState): Hono {
	const routes = new Hono();

	routes.get("/service/:type", ({ req, json }) => {
		const servers = SERVERS.filter(({ type }) => type === req.param("type")).map(
			({ id, name, is4k, fakeName }): ServerWire => ({
				id,
				name,
				is4k,
				isDefault: true,
				activeProfileId: DEFAULT_PROFILE_ID,
				activeDirectory: getManager(state, fakeName).library.definition.rootFolderPaths[0],
				activeTags: [],
			}),
		);
		return json(servers);
	});

	routes.get("/service/:type/:id", ({ req, json }) => {
		const server = SERVERS.find(
			({ type, id }) => type === req.param("type") && id === Number(req.param("id")),
		);
		if (!server) return json({ message: "Server with provided ID does not exist." }, 404);
		if (!state.settings.canReachManagers) return json({ message: "connect ECONNREFUSED" }, 500);
		const { library } = getManager(state, server.fakeName);
		return json({
			profiles: library.listQualityProfiles(),
			rootFolders: library.definition.rootFolderPaths.map((path, index) => ({
				path,
				freeSpace: 5.4e12 / (index * 5 + 1),
			})),
		} satisfies ServerDetailWire);
	});

	return routes;
}
