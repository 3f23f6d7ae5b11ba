import { useTranslation } from "react-i18next";
import { Button } from "~/primitives/button";
import type { IconGlyph } from "~/primitives/icon";
import { Notice, type NoticeTone } from "~/primitives/notice";

/** Without `onRetry` there is no button. */
export type RetryProps = { onRetry?: () => void; isRetrying?: boolean };

type RetryNoticeProps = RetryProps & {
	tone: NoticeTone;
	icon?: IconGlyph;
	title: string;
	message: string;
};

export function RetryNotice({ onRetry, isRetrying, ...notice }: RetryNoticeProps) {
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
	return <Notice {...notice} trailing={retryButton} />;
}
