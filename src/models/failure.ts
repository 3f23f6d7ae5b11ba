import type { failureReason as reasonTexts } from "../../translations/en/failure-reasons";
import type { InstanceStatus, ServiceType } from "./instances/instance";

export type FailureKind =
	| "auth_failed"
	| "address_banned"
	| "host_not_allowed"
	| "wrong_key_type"
	| "proxy_auth_required"
	| "secrets_unavailable"
	| "timeout"
	| "network_error"
	| "certificate_error"
	/** The certificate is neither trusted by the system nor the pinned one. */
	| "certificate_changed"
	/** A browser does not say whether the host is down or its certificate is untrusted. */
	| "https_failed"
	| "local_network_denied"
	| "cors_blocked"
	| "mixed_content"
	| "redirected"
	| "login_page"
	| "wrong_application"
	| "daemon_unreachable"
	| "csrf_rejected"
	| "not_found"
	| "request_rejected"
	| "server_error"
	| "invalid_response"
	| "response_too_large"
	| "too_many_titles"
	/** The service accepted a write, and reading it back shows that nothing changed. */
	| "no_effect"
	/** The service accepted a write, and its result could not be read back. */
	| "unconfirmed"
	| "cancelled"
	| "unexpected";

export type FailureReason = keyof typeof reasonTexts;

/** Why a request failed, as plain data that can be stored and turned into user text. */
export type Failure = {
	kind: FailureKind;
	httpStatus?: number;
	/** The service's own explanation. It can name titles and paths, so it never leaves the device. */
	serverMessage?: string;
	/** A known cause, whose text replaces the general text of `kind`. */
	reason?: FailureReason;
	/** For `wrong_application`: the application that answered, when it is a supported one. */
	detectedType?: ServiceType;
	/** For `redirected`: the target address, when the platform reveals it. */
	redirectUrl?: string;
};

const REJECTED_CREDENTIAL_KINDS: ReadonlySet<FailureKind> = new Set([
	"auth_failed",
	"address_banned",
	"host_not_allowed",
	"wrong_key_type",
	"proxy_auth_required",
	"secrets_unavailable",
	"certificate_changed",
]);

export function getStatusForFailure(failure: Failure): InstanceStatus {
	return REJECTED_CREDENTIAL_KINDS.has(failure.kind) ? "auth_failed" : "offline";
}

/** Whether no response arrived, as when the device is outside the server's network. */
export function isUnreachable({ kind }: Failure): boolean {
	return kind === "timeout" || kind === "network_error" || kind === "https_failed";
}

/** Whether the service itself rejected a password login, so that another attempt could lead to a ban. */
export function isLoginRejection({ kind, reason }: Failure): boolean {
	return kind === "address_banned" || reason === "login_rejected";
}
