/** Predicates that say whether a client's state shows the effect of a command. */

import { type Download, isHistoryEntry } from "~/models/queue/download";
import type { QueueMove } from "~/models/queue/download-detail";
import type { ShareLimit, ShareLimits } from "~/models/queue/download-torrent";
import type { TagChange } from "../capabilities/download-client";
import { KIBIBYTE } from "./fields";

export function isStopped(download: Download): boolean {
	const { state, activity } = download;
	if (state === "paused" || state === "failed" || isHistoryEntry(download)) return true;
	return state === "completed" && activity === null;
}

export function hasTagChange({ torrent }: Download, { add, remove }: TagChange): boolean {
	const tags = torrent?.tags ?? [];
	return add.every((tag) => tags.includes(tag)) && !remove.some((tag) => tags.includes(tag));
}

/** Deluge copies its global limit into the torrent, so any value can result from `global`. */
function matchesShareLimit(
	actual: ShareLimit | undefined,
	expected: ShareLimit | undefined,
	precision: number,
): boolean {
	if (expected === undefined || expected === "global") return true;
	if (typeof actual !== "number" || typeof expected !== "number") return actual === expected;
	return Math.abs(actual - expected) <= precision;
}

/** Clients store a ratio with two decimals and a seed time in whole minutes. */
export function hasShareLimits({ torrent }: Download, limits: Partial<ShareLimits>): boolean {
	return (
		matchesShareLimit(torrent?.shareLimits.ratio, limits.ratio, 0.011) &&
		matchesShareLimit(torrent?.shareLimits.seedTimeSeconds, limits.seedTimeSeconds, 60)
	);
}

/** Clients round a limit to whole kB/s or KiB/s. An undefined `expectedBps` was not changed. */
export function matchesSpeedLimit(
	actualBps: number | null,
	expectedBps: number | null | undefined,
): boolean {
	if (expectedBps === undefined) return true;
	if (actualBps === null || expectedBps === null) return actualBps === expectedBps;
	return Math.abs(actualBps - expectedBps) <= KIBIBYTE;
}

/** Each download in `ids` has moved in the direction of `move`, or no other download is on that side. */
export function hasMoved(
	before: Download[],
	after: Download[],
	ids: string[],
	move: QueueMove,
): boolean {
	const direction = move === "top" || move === "up" ? -1 : 1;
	const isBeyond = (position: number | null | undefined, reference: number | null | undefined) =>
		position != null && reference != null && (position - reference) * direction > 0;
	const movedIds = new Set(ids);
	const queue = after.filter(({ queuePosition }) => queuePosition !== null);
	const others = queue.filter(({ id }) => !movedIds.has(id));
	const previousPositions = new Map(before.map(({ id, queuePosition }) => [id, queuePosition]));
	return queue
		.filter(({ id }) => movedIds.has(id))
		.every(
			({ id, queuePosition }) =>
				isBeyond(queuePosition, previousPositions.get(id)) ||
				!others.some((other) => isBeyond(other.queuePosition, queuePosition)),
		);
}
