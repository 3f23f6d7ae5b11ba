import { router } from "expo-router";
import type { TmdbReference } from "~/models/discovery/discovery";

export function openTitle(instanceId: string, titleId: number): void {
	router.push({ pathname: "/title/[instanceId]/[titleId]", params: { instanceId, titleId } });
}

export function openDiscoveryTitle({ kind, tmdbId }: TmdbReference): void {
	router.push({ pathname: "/discover/[kind]/[tmdbId]", params: { kind, tmdbId } });
}
