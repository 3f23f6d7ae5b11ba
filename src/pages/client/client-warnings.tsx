import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { describeHealthIssue } from "~/i18n/describe-health";
import type { Instance } from "~/models/instances/instance";
import { Button } from "~/primitives/button";
import { Notice } from "~/primitives/notice";
import { getHealthIssuesQuery } from "~/queries/instances/health";
import { useClientFeatures } from "~/queries/queue/client-features";
import { clearWarningsWrite } from "~/queries/queue/client-writes";
import { useInstanceQueries } from "~/queries/use-instance-queries";
import { useWrite } from "~/queries/use-write";

export function ClientWarnings({ instance }: { instance: Instance }) {
	const { t } = useTranslation();
	const [issues = []] = useInstanceQueries([instance], getHealthIssuesQuery).data;
	const { canClearWarnings } = useClientFeatures(instance.id);
	const disabledReason = useWriteDisabledReason(instance.id);
	const { send } = useWrite(clearWarningsWrite);
	const [isExpanded, setIsExpanded] = useState(false);
	const shownIssues = isExpanded ? issues : issues.slice(-1);
	const hiddenCount = issues.length - shownIssues.length;
	const clearButton = canClearWarnings && (
		<Button
			label={t("clients.client.clearWarnings", { count: issues.length })}
			variant="secondary"
			isCompact
			disabled={disabledReason !== null}
			onPress={() => send({ instanceId: instance.id })}
		/>
	);
	return (
		<>
			{shownIssues.map((issue, index) => (
				<Notice
					key={issue.source}
					tone={issue.severity === "error" ? "error" : "warning"}
					title={describeHealthIssue(issue)}
					trailing={index === 0 && clearButton}
				/>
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
