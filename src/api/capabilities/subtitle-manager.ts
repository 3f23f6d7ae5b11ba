import type { ServiceClient } from "./service-client";

export type SubtitleSummary = { missingEpisodeCount: number; missingFilmCount: number };

/** Bazarr. */
export interface SubtitleManager extends ServiceClient {
	getSummary(signal?: AbortSignal): Promise<SubtitleSummary>;
}
