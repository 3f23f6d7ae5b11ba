import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { formatLongDate } from "~/i18n/format-date";
import { Notice } from "~/primitives/notice";

export function LapseNotice({ lapsedAt, children }: { lapsedAt: string; children?: ReactNode }) {
	const { t } = useTranslation();
	return (
		<Notice
			tone="warning"
			title={t("pro.lapse.title")}
			message={t("pro.lapse.message", { date: formatLongDate(lapsedAt) })}
		>
			{children}
		</Notice>
	);
}
