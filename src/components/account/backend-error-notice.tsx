import { describeBackendError } from "~/i18n/describe-backend-error";
import { RetryNotice, type RetryProps } from "../retry-notice";

export function BackendErrorNotice({ error, ...retryProps }: RetryProps & { error: unknown }) {
	return <RetryNotice tone="error" {...describeBackendError(error)} {...retryProps} />;
}
