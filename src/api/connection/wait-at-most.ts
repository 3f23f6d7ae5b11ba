import { runWithDeadline } from "../http/deadline";

/** Resolves with null when `promise` rejects or is still pending after `timeoutMs`. Its work continues. */
export function waitAtMost<Result>(
	promise: Promise<Result>,
	timeoutMs: number,
): Promise<Result | null> {
	return runWithDeadline(() => promise, timeoutMs).catch(() => null);
}
