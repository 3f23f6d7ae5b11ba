import { useTranslation } from "react-i18next";
import { BackendErrorNotice } from "~/components/account/backend-error-notice";
import { BillingError } from "~/platform/billing/types";
import { Button } from "~/primitives/button";
import { Notice } from "~/primitives/notice";

const TONES = {
	store_absent: "progress",
	store_unreachable: "warning",
	pending: "progress",
	purchase_failed: "error",
	verification_deferred: "warning",
} as const;

type BillingNoticeProps = { error: Error; onRetry?: () => void; isRetrying?: boolean };

/** Explains an error of the store or of the account server. A cancellation needs no explanation. */
export function BillingNotice({ error, onRetry, isRetrying }: BillingNoticeProps) {
	const { t } = useTranslation();
	if (!(error instanceof BillingError)) return <BackendErrorNotice error={error} />;
	const { code } = error;
	if (code === "cancelled" || code === "already_owned") return null;
	const retryButton = onRetry && code === "store_unreachable" && (
		<Button
			label={t("common.retry")}
			variant="secondary"
			isCompact
			isBusy={isRetrying}
			onPress={() => onRetry()}
		/>
	);
	return (
		<Notice
			tone={TONES[code]}
			title={t(`pro.error.${code}.title`)}
			message={t(`pro.error.${code}.message`)}
			trailing={retryButton}
		/>
	);
}
