import type { NamedOption } from "~/models/library/title";
import type { MediaRequest, RequestTier } from "./media-request";

/** A Sonarr or a Radarr as Seerr knows it. */
export type RequestServer = {
	/** Can be 0. */
	serverId: number;
	name: string;
	is4k: boolean;
	isDefault: boolean;
	defaultProfileId: number;
	defaultRootFolder: string;
	defaultTagIds: number[];
};

export type ServerOptions = {
	profiles: NamedOption[];
	rootFolders: { path: string; freeBytes: number | null }[];
};

/** An absent field keeps its value. */
export type RequestEdit = {
	serverId?: number;
	profileId?: number;
	rootFolder?: string;
	tagIds?: number[];
	/** The complete list. */
	seasonNumbers?: number[];
};

/** Seerr passes a request only to a server of the request's resolution. */
export function filterUsableServers(
	servers: RequestServer[],
	{ is4k }: MediaRequest,
): RequestServer[] {
	return servers.filter((server) => server.is4k === is4k);
}

/** The server that gets `request` after `edit`. Undefined when none is chosen and none is the default. */
export function findSelectedServer(
	servers: RequestServer[],
	request: MediaRequest,
	edit: RequestEdit,
): RequestServer | undefined {
	const usableServers = filterUsableServers(servers, request);
	const serverId = edit.serverId ?? request.destination.serverId;
	return (
		usableServers.find((server) => server.serverId === serverId) ??
		usableServers.find((server) => server.isDefault)
	);
}

/** The ids of profiles and tags, and the paths, belong to one server, so all of them are replaced. */
export function selectServer(edit: RequestEdit, server: RequestServer): RequestEdit {
	return {
		...edit,
		serverId: server.serverId,
		profileId: server.defaultProfileId,
		rootFolder: server.defaultRootFolder,
		tagIds: server.defaultTagIds,
	};
}

/** Makes the seasons of `request` selectable, which `tier` lists as taken by that request. */
export function releaseOwnSeasons(tier: RequestTier, { seasonNumbers }: MediaRequest): RequestTier {
	return {
		...tier,
		seasons: tier.seasons.map((season) =>
			seasonNumbers.includes(season.seasonNumber)
				? { ...season, availability: "not_requested" }
				: season,
		),
	};
}
