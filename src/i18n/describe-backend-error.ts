import { BackendError, type BackendErrorCode } from "~/api/backend/backend-error";
import type { FailureText } from "./describe-failure";
import { formatDuration } from "./format";
import { t } from "./index";

const DEFAULT_RETRY_DELAY_SECONDS = 60;

/**
 * The error codes that have their own text. Every other code gets the general text, because the
 * user cannot correct its cause.
 */
const EXPLAINED_CODES = [
	"not_configured",
	"invalid_email",
	"invalid_code",
	"code_expired",
	"too_many_attempts",
	"unauthorized",
	"subscription_required",
	"rate_limited",
	"invalid_receipt",
	"receipt_owned_by_other_account",
	"mail_unavailable",
	"push_unavailable",
	"store_unavailable",
] as const satisfies BackendErrorCode[];

export function describeBackendError(error: unknown): FailureText {
	if (!(error instanceof BackendError))
		return {
			title: t("failure.kind.unexpected.title"),
			message: t("failure.kind.unexpected.message"),
		};
	const code = EXPLAINED_CODES.find((explained) => explained === error.code) ?? "unavailable";
	const delay = formatDuration(error.retryAfterSeconds ?? DEFAULT_RETRY_DELAY_SECONDS);
	return {
		title: t(`account.error.${code}.title`),
		message: t(`account.error.${code}.message`, { delay }),
	};
}
