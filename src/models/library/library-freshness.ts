import { DAY_MS, HOUR_MS, MINUTE_MS } from "~/models/duration";

/** The age at which any screen that shows a library downloads it again. */
export const MAX_LIBRARY_AGE_MS = DAY_MS;

/**
 * A list of fewer titles is under 1 MB on the wire, at about 650 compressed bytes a title. The count
 * approximates the size, which no platform reports for a compressed response.
 */
const MIN_LARGE_LIBRARY_TITLE_COUNT = 1_500;

/** `resume` is a launch, a return to the foreground or a reconnection. */
export type RevalidationTrigger = "resume" | "library_opened";

/** The age from which `trigger` downloads a whole library. Only that reveals missed edits and deletions. */
export function getRevalidationAgeMs(
	titleCount: number,
	trigger: RevalidationTrigger,
	isCellular: boolean,
): number {
	if (titleCount < MIN_LARGE_LIBRARY_TITLE_COUNT) return MINUTE_MS;
	if (trigger === "resume") return MAX_LIBRARY_AGE_MS;
	return isCellular ? HOUR_MS : 15 * MINUTE_MS;
}
