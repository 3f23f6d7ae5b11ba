import { useTranslation } from "react-i18next";
import { toFailure } from "~/api/http/service-error";
import { describeFailure } from "~/i18n/describe-failure";
import { Button } from "~/primitives/button";
import { Notice } from "~/primitives/notice";

type QueryFailureNoticeProps = { error: Error; instanceName: string | undefined; onRetry(): void };

/** For one section or sheet whose query failed. Retry repeats only that query. */
export function QueryFailureNotice({ error, instanceName, onRetry }: QueryFailureNoticeProps) {
	const { t } = useTranslation();
	return (
		<Notice
			tone="error"
			{...describeFailure(toFailure(error), instanceName)}
			trailing={
				<Button label={t("common.retry")} variant="secondary" isCompact onPress={() => onRetry()} />
			}
		/>
	);
}
