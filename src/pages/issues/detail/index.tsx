import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SERVICE_STYLES } from "~/components/instances/service-icon";
import { hasLoadFailed, LoadFailure } from "~/components/load-failure";
import { LoadNotices } from "~/components/load-notices";
import { NotFoundScreen } from "~/components/not-found-screen";
import { Poster } from "~/components/poster";
import { TitleSummarySkeleton } from "~/components/requests/title-summary";
import { useRequestedTitle } from "~/components/requests/use-requested-title";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { parseRouteId } from "~/hooks/use-title-route";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { joinLabels } from "~/i18n/format";
import type { Instance } from "~/models/instances/instance";
import type { MediaIssue } from "~/models/requests/media-issue";
import { Button } from "~/primitives/button";
import { RefreshIcon, SuccessIcon } from "~/primitives/icons";
import { Skeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { useHasLargeText } from "~/primitives/use-has-large-text";
import { createQueryKey } from "~/queries/query-keys";
import { setIssueStatusWrite } from "~/queries/requests/issue-writes";
import { getIssueQuery } from "~/queries/requests/requests";
import { useInstanceQueries } from "~/queries/use-instance-queries";
import { useWrite } from "~/queries/use-write";
import { useEnabledInstances } from "~/state/instances";
import { formatIssueScope, IssueBadges } from "../issue-labels";
import { Conversation } from "./conversation";
import { LibraryActions } from "./library-actions";

function IssueHeader({ issue }: { issue: MediaIssue }) {
	const { title, year, posterUrl } = useRequestedTitle(issue);
	const hasLargeText = useHasLargeText();
	return (
		<View style={styles.header}>
			{!hasLargeText && <Poster location={posterUrl} title={title} width={84} />}
			<View style={styles.text}>
				<Text variant="metric" role="heading" numberOfLines={3}>
					{title}
				</Text>
				<Text color="secondary">{joinLabels(formatIssueScope(issue), year)}</Text>
				<IssueBadges issue={issue} queryKey={createQueryKey(issue.instanceId, "issue", issue.id)} />
			</View>
		</View>
	);
}

function StatusButton({ issue }: { issue: MediaIssue }) {
	const { t } = useTranslation();
	const disabledReason = useWriteDisabledReason(issue.instanceId);
	const { send } = useWrite(setIssueStatusWrite);
	const status = issue.status === "open" ? "resolved" : "open";
	return (
		<Button
			label={t(`issues.action.${status}`)}
			icon={status === "resolved" ? SuccessIcon : RefreshIcon}
			variant={status === "resolved" ? "primary" : "secondary"}
			disabled={disabledReason !== null}
			onPress={() => send({ issue, status })}
		/>
	);
}

function IssueDetailScreen({ instance, issueId }: { instance: Instance; issueId: number }) {
	const { t } = useTranslation();
	const {
		data: [issue],
		states,
		refetch,
	} = useInstanceQueries([instance], (runtime, id) => getIssueQuery(runtime, id, issueId));
	return (
		<Screen title={t("issues.detailTitle")} tint={SERVICE_STYLES.seerr.color} onRefresh={refetch}>
			{hasLoadFailed(states) ? (
				<LoadFailure states={states} />
			) : (
				<ScreenScroll isNarrow>
					{issue ? (
						<>
							<IssueHeader issue={issue} />
							<LoadNotices states={states} />
							<View style={styles.buttons}>
								<StatusButton issue={issue} />
								<LibraryActions issue={issue} />
							</View>
							<Conversation issue={issue} />
						</>
					) : (
						<>
							<TitleSummarySkeleton />
							<Skeleton height={50} />
							<Skeleton height={160} radius={16} />
						</>
					)}
				</ScreenScroll>
			)}
		</Screen>
	);
}

export function IssueDetailPage() {
	const params = useLocalSearchParams<{ instanceId: string; issueId: string }>();
	const instance = useEnabledInstances("requests").find(({ id }) => id === params.instanceId);
	const issueId = parseRouteId(params.issueId);
	if (!instance || issueId === null) return <NotFoundScreen />;
	return <IssueDetailScreen instance={instance} issueId={issueId} />;
}

const styles = StyleSheet.create({
	header: { flexDirection: "row", alignItems: "center", gap: 16 },
	text: { flex: 1, gap: 2 },
	buttons: { gap: 8 },
});
