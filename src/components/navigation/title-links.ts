import { router } from "expo-router";
import type { TmdbReference } from "~/models/discovery/discovery";
import type { TitleScope } from "~/models/library/title";
import type { CoveredPart } from "~/models/queue/queue-item";

export function openTitle(instanceId: string, titleId: number): void {
	router.push({ pathname: "/title/[instanceId]/[titleId]", params: { instanceId, titleId } });
}

export function openEpisode(instanceId: string, titleId: number, episodeId: number): void {
	router.push({
		pathname: "/episode/[instanceId]/[titleId]/[episodeId]",
		params: { instanceId, titleId, episodeId },
	});
}

/** Opens the episode when `parts` holds exactly one episode, and otherwise the title. */
export function openTitleOrEpisode(
	instanceId: string,
	titleId: number,
	parts: CoveredPart[],
): void {
	const [part] = parts;
	if (part && part.episodeNumber !== null && parts.length === 1)
		openEpisode(instanceId, titleId, part.id);
	else openTitle(instanceId, titleId);
}

/** Opens the interactive search. `scopeLabel` names a season, an album or an episode. */
export function openReleases(instanceId: string, scope: TitleScope, scopeLabel?: string): void {
	router.push({
		pathname: "/releases/[instanceId]/[titleId]",
		params: {
			instanceId,
			titleId: scope.titleId,
			...(scope.type === "group" && { groupId: scope.groupId }),
			...(scope.type === "part" && { partId: scope.partId }),
			...(scopeLabel && { label: scopeLabel }),
		},
	});
}

export function openDiscoveryTitle({ kind, tmdbId }: TmdbReference): void {
	router.push({ pathname: "/discover/[kind]/[tmdbId]", params: { kind, tmdbId } });
}
