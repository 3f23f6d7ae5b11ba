import type { Failure, FailureKind } from "./failure";

/** `unknown` means that the service may or may not have executed the write. */
export type WriteOutcome = "confirmed" | "rejected" | "unknown";

/** After these failures the request can have reached the service, although no usable response arrived. */
const UNKNOWN_OUTCOME_KINDS: ReadonlySet<FailureKind> = new Set([
	"timeout",
	"network_error",
	"https_failed",
	"cors_blocked",
	"invalid_response",
	"response_too_large",
	"cancelled",
	"unconfirmed",
	"unexpected",
]);

/** A proxy sends these when it has no response from the service. 520 and 524 are Cloudflare's. */
const GATEWAY_STATUSES: ReadonlySet<number | undefined> = new Set([502, 504, 520, 524]);

export function getFailureOutcome({ kind, httpStatus }: Failure): "rejected" | "unknown" {
	return UNKNOWN_OUTCOME_KINDS.has(kind) || GATEWAY_STATUSES.has(httpStatus)
		? "unknown"
		: "rejected";
}
