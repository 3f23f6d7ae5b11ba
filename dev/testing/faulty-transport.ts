import { ServiceError } from "~/api/http/service-error";
import { createFetchTransport } from "~/platform/transport/fetch-transport";
import type { Transport } from "~/platform/transport/types";

type WriteFault = "rejected" | "hang" | "reset" | "gateway_timeout" | "slow";

function createSignal(): { promise: Promise<void>; resolve(): void } {
	let resolve = (): void => undefined;
	const promise = new Promise<void>((resolvePromise) => {
		resolve = resolvePromise;
	});
	return { promise, resolve };
}

/**
 * The app treats a response as the account server's rejection only when it has that API's error
 * body.
 */
function createRejection(url: string): Response {
	if (!url.includes("/backend/")) return new Response(null, { status: 500 });
	return Response.json({ code: "rate_limited", message: "Too many requests" }, { status: 429 });
}

/**
 * Applies a fault to the requests that match a pattern. After `hang`, `reset` and `gateway_timeout`
 * every request times out until `recover`, so that no read decides the outcome before the test has asserted it.
 */
export class FaultyTransport {
	readonly transport: Transport = createFetchTransport(
		(url, init) => this.sendRequest(String(url), init ?? {}),
		false,
	);
	private fault: { type: WriteFault; pattern: RegExp } | null = null;
	private isUnreachable = false;
	private readonly arrival = createSignal();
	private readonly recovery = createSignal();

	setFault(type: WriteFault, pattern: RegExp): void {
		this.fault = { type, pattern };
	}

	waitForMatchingRequest(): Promise<void> {
		return this.arrival.promise;
	}

	recover(): void {
		this.fault = null;
		this.isUnreachable = false;
		this.recovery.resolve();
	}

	private async sendRequest(url: string, init: RequestInit): Promise<Response> {
		// Throws the error of an expired deadline without waiting for the timeout.
		if (this.isUnreachable) throw new ServiceError("timeout");
		const body = init.body instanceof Uint8Array ? new TextDecoder().decode(init.body) : init.body;
		const { fault } = this;
		if (!fault?.pattern.test(`${init.method} ${url} ${body ?? ""}`)) return fetch(url, init);

		this.arrival.resolve();
		if (fault.type === "rejected") return createRejection(url);
		if (fault.type === "slow") return this.recovery.promise.then(() => fetch(url, init));
		this.isUnreachable = true;
		if (fault.type === "hang") throw new ServiceError("timeout");
		await (await fetch(url, init)).arrayBuffer();
		if (fault.type === "reset") throw new TypeError("The connection was reset");
		return new Response(null, { status: 504 });
	}
}
