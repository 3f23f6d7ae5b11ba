import { useTranslation } from "react-i18next";
import { describeBackendError } from "~/i18n/describe-backend-error";
import { Button } from "~/primitives/button";
import { Notice } from "~/primitives/notice";

type BackendErrorNoticeProps = { error: unknown; onRetry?: () => void; isRetrying?: boolean };

export function BackendErrorNotice({ error, onRetry, isRetrying }: BackendErrorNoticeProps) {
	const { t } = useTranslation();
	const retryButton = onRetry && (
		<Button
			label={t("common.retry")}
			variant="secondary"
			isCompact
			isBusy={isRetrying}
			onPress={() => onRetry()}
		/>
	);
	return <Notice tone="error" {...describeBackendError(error)} trailing={retryButton} />;
}
