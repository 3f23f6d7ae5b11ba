import { useTranslation } from "react-i18next";
import { toFailure } from "~/api/http/service-error";
import { describeFailure } from "~/i18n/describe-failure";
import { Button } from "~/primitives/button";
import { Notice } from "~/primitives/notice";

type LoadFailureProps = { error: Error; instanceName: string; onRetry(): void };

/** For one section that failed while the rest of the title loaded. */
export function LoadFailure({ error, instanceName, onRetry }: LoadFailureProps) {
	const { t } = useTranslation();
	return (
		<Notice
			tone="neutral"
			{...describeFailure(toFailure(error), instanceName)}
			trailing={
				<Button label={t("common.retry")} variant="secondary" isCompact onPress={onRetry} />
			}
		/>
	);
}
