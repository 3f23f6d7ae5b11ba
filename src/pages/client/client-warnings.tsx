import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Instance } from "~/models/instances/instance";
import { Button } from "~/primitives/button";
import { Notice } from "~/primitives/notice";
import { getHealthIssuesQuery } from "~/queries/instances/health";
import { useInstanceQueries } from "~/queries/use-instance-queries";

export function ClientWarnings({ instance }: { instance: Instance }) {
	const { t } = useTranslation();
	const [issues = []] = useInstanceQueries([instance], getHealthIssuesQuery).data;
	const [isExpanded, setIsExpanded] = useState(false);
	const shownIssues = isExpanded ? issues : issues.slice(-1);
	const hiddenCount = issues.length - shownIssues.length;
	return (
		<>
			{shownIssues.map(({ source, severity, message }) => (
				<Notice key={source} tone={severity === "error" ? "error" : "warning"} title={message} />
			))}
			{hiddenCount > 0 && (
				<Button
					label={t("clients.client.moreIssues", { count: hiddenCount })}
					variant="secondary"
					isCompact
					onPress={() => setIsExpanded(true)}
				/>
			)}
		</>
	);
}
