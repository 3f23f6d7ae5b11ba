import { ServiceError } from "./service-error";
import { TIMEOUT_MS } from "./timeouts";

/**
 * Rejects with `timeout` after `timeoutMs` and with `cancelled` when `cancelSignal` aborts, even if the
 * task ignores its signal, as Android's fetch does while it reads a body. The task's signal aborts as
 * soon as the result is known, which ends the requests that it left running.
 */
export async function runWithDeadline<Result>(
	task: (signal: AbortSignal) => Promise<Result>,
	timeoutMs: number = TIMEOUT_MS.default,
	cancelSignal?: AbortSignal,
): Promise<Result> {
	if (cancelSignal?.aborted) throw new ServiceError("cancelled");
	const controller = new AbortController();
	const interruption = new Promise<never>((_resolve, reject) => {
		const timer = setTimeout(() => reject(new ServiceError("timeout")), timeoutMs);
		const rejectAsCancelled = () => reject(new ServiceError("cancelled"));
		cancelSignal?.addEventListener("abort", rejectAsCancelled);
		controller.signal.addEventListener("abort", () => {
			clearTimeout(timer);
			cancelSignal?.removeEventListener("abort", rejectAsCancelled);
		});
	});
	try {
		return await Promise.race([task(controller.signal), interruption]);
	} finally {
		controller.abort();
	}
}
