import { ServiceError } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";

/**
 * Bounds a task of several requests: it rejects with `timeout` after `timeoutMs`. The task's signal
 * aborts as soon as the result is known, which ends the requests that it left running.
 */
export async function runWithDeadline<Result>(
	task: (signal: AbortSignal) => Promise<Result>,
	timeoutMs: number = TIMEOUT_MS.default,
): Promise<Result> {
	const controller = new AbortController();
	let timer: ReturnType<typeof setTimeout> | undefined;
	const deadline = new Promise<never>((_resolve, reject) => {
		timer = setTimeout(() => reject(new ServiceError("timeout")), timeoutMs);
	});
	try {
		return await Promise.race([task(controller.signal), deadline]);
	} finally {
		clearTimeout(timer);
		controller.abort();
	}
}
