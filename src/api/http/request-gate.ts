import type { Transport } from "~/platform/transport/types";
import { ServiceError } from "./service-error";

/** Can abort every request of the app at once, whichever client sent it. */
export class RequestGate {
	private controller = new AbortController();

	wrapTransport(transport: Transport): Transport {
		return {
			...transport,
			send: async (request) => {
				const { signal } = this.controller;
				if (signal.aborted) throw new ServiceError("cancelled");
				return transport
					.send({ ...request, signal: AbortSignal.any([request.signal, signal]) })
					.catch((error) => {
						throw signal.aborted ? new ServiceError("cancelled") : error;
					});
			},
		};
	}

	/** Aborts the requests in flight, and refuses new ones until `task` ends. */
	async runWhileClosed(task: () => Promise<void>): Promise<void> {
		this.controller.abort();
		try {
			await task();
		} finally {
			this.controller = new AbortController();
		}
	}
}
