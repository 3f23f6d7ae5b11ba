import type { components } from "./schema";

export type BackendErrorCode =
	| components["schemas"]["ErrorCode"]
	/** The server is unreachable, slower than the timeout, or answered with something else than the API. */
	| "unavailable"
	/** The build has no `backend.url`. */
	| "not_configured"
	| "cancelled";

/** The only error that a call to the account server throws. Its `message` holds no email address or token. */
export class BackendError extends Error {
	constructor(
		readonly code: BackendErrorCode,
		/** For `rate_limited`. */
		readonly retryAfterSeconds: number | null = null,
	) {
		super(`Account server request failed: code=${code}`);
		this.name = "BackendError";
	}
}

export function hasBackendCode(error: unknown, code: BackendErrorCode): boolean {
	return error instanceof BackendError && error.code === code;
}
