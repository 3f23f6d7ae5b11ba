import { router } from "expo-router";
import type { TmdbReference } from "~/models/discovery";
import type { MediaRequest } from "~/models/media-request";

export function openTitle(instanceId: string, titleId: number): void {
	router.push({ pathname: "/title/[instanceId]/[titleId]", params: { instanceId, titleId } });
}

export function openDiscoveryTitle({ kind, tmdbId }: TmdbReference): void {
	router.push({ pathname: "/discover/[kind]/[tmdbId]", params: { kind, tmdbId } });
}

/** The details come from the request's own service, so they need no TMDB credential. */
export function openRequestedTitle({ kind, tmdbId, instanceId }: MediaRequest): void {
	router.push({ pathname: "/discover/[kind]/[tmdbId]", params: { kind, tmdbId, instanceId } });
}
