import { toFailure } from "~/api/http/service-error";
import { describeFailure } from "~/i18n/describe-failure";
import { RetryNotice } from "./retry-notice";

type QueryFailureNoticeProps = { error: Error; instanceName: string | undefined; onRetry(): void };

/** For one section or sheet whose query failed. Retry repeats only that query. */
export function QueryFailureNotice({ error, instanceName, onRetry }: QueryFailureNoticeProps) {
	const description = describeFailure(toFailure(error), instanceName);
	return <RetryNotice tone="error" {...description} onRetry={onRetry} />;
}
