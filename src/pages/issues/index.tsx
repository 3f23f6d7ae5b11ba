import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { EmptyState } from "~/components/empty-state";
import { ConnectPrompt } from "~/components/instances/connect-prompt";
import { SERVICE_STYLES } from "~/components/instances/service-icon";
import { PagedCardList } from "~/components/requests/paged-card-list";
import { TitleSummary, TitleSummarySkeleton } from "~/components/requests/title-summary";
import { useRequestedTitle } from "~/components/requests/use-requested-title";
import { Screen } from "~/components/screen/screen";
import { useInstanceLabel } from "~/hooks/use-instance-label";
import { useNow } from "~/hooks/use-now";
import { formatAge, joinLabels } from "~/i18n/format";
import { ISSUE_STATUSES, type IssueStatus, type MediaIssue } from "~/models/requests/media-issue";
import { compareCreationTimes } from "~/models/requests/media-request";
import { Card } from "~/primitives/card";
import { SuccessIcon } from "~/primitives/icons";
import { SegmentedControl } from "~/primitives/segmented-control";
import { Text } from "~/primitives/text";
import { createQueryKey } from "~/queries/query-keys";
import { getIssueList } from "~/queries/requests/requests";
import { usePagedLists } from "~/queries/use-paged-lists";
import { useEnabledInstances } from "~/state/instances";
import { formatIssueScope, IssueBadges } from "./issue-labels";

function openIssue({ instanceId, id }: MediaIssue): void {
	router.push({ pathname: "/issues/[instanceId]/[issueId]", params: { instanceId, issueId: id } });
}

function IssueCard({ issue }: { issue: MediaIssue }) {
	const { t } = useTranslation();
	const now = useNow();
	const shownTitle = useRequestedTitle(issue);
	const instanceLabel = useInstanceLabel(issue.instanceId);
	const replyCount = issue.replies.length;
	return (
		<Card role="group" aria-label={shownTitle.title} style={styles.card}>
			<TitleSummary shownTitle={shownTitle} onPress={() => openIssue(issue)}>
				<Text variant="caption" color="secondary">
					{joinLabels(
						formatIssueScope(issue),
						issue.reporterName,
						formatAge(Date.parse(issue.createdAt), now),
						replyCount > 0 && t("issues.replyCount", { count: replyCount }),
						instanceLabel,
					)}
				</Text>
				<Text numberOfLines={2}>{issue.description}</Text>
				<IssueBadges issue={issue} queryKey={createQueryKey(issue.instanceId, "issues")} />
			</TitleSummary>
		</Card>
	);
}

export function IssuesPage() {
	const { t } = useTranslation();
	const instances = useEnabledInstances("requests");
	const [status, setStatus] = useState<IssueStatus>("open");
	const results = usePagedLists(
		instances,
		(runtime, instanceId) => getIssueList(runtime, instanceId, status),
		compareCreationTimes,
	);

	if (instances.length === 0) {
		return (
			<Screen title={t("issues.title")}>
				<ConnectPrompt type="seerr" />
			</Screen>
		);
	}
	const statusControl = (
		<SegmentedControl<IssueStatus>
			segments={ISSUE_STATUSES.map((value) => ({ value, label: t(`issues.status.${value}`) }))}
			selectedValue={status}
			onChange={setStatus}
			isNarrow
		/>
	);
	return (
		<Screen title={t("issues.title")} tint={SERVICE_STYLES.seerr.color} onRefresh={results.refetch}>
			<PagedCardList
				results={results}
				controls={statusControl}
				renderCard={(issue) => <IssueCard issue={issue} />}
				skeleton={
					<Card style={styles.card}>
						<TitleSummarySkeleton />
					</Card>
				}
				emptyState={
					<EmptyState
						states={results.states}
						icon={SuccessIcon}
						iconColor={status === "open" ? "success" : undefined}
						title={t(`issues.empty.${status}`)}
						message={t("issues.empty.message")}
					/>
				}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: "center", padding: 12 } });
