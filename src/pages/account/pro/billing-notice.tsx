import { useTranslation } from "react-i18next";
import { BackendErrorNotice } from "~/components/account/backend-error-notice";
import { RetryNotice, type RetryProps } from "~/components/retry-notice";
import { BillingError } from "~/platform/billing/types";

const TONES = {
	store_absent: "progress",
	store_unreachable: "warning",
	pending: "progress",
	purchase_failed: "error",
	verification_deferred: "warning",
} as const;

/** Explains an error of the store or of the account server. A cancellation needs no explanation. */
export function BillingNotice({ error, onRetry, isRetrying }: RetryProps & { error: unknown }) {
	const { t } = useTranslation();
	if (!(error instanceof BillingError)) return <BackendErrorNotice error={error} />;
	const { code } = error;
	if (code === "cancelled" || code === "already_owned") return null;
	return (
		<RetryNotice
			tone={TONES[code]}
			title={t(`pro.error.${code}.title`)}
			message={t(`pro.error.${code}.message`)}
			onRetry={code === "store_unreachable" ? onRetry : undefined}
			isRetrying={isRetrying}
		/>
	);
}
