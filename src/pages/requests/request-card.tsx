import { router } from "expo-router";
import { StyleSheet } from "react-native-unistyles";
import { OpenRowHighlight } from "~/components/navigation/open-row-highlight";
import { useDetailLink } from "~/components/navigation/use-detail-link";
import { TitleSummary, TitleSummarySkeleton } from "~/components/requests/title-summary";
import { useRequestedTitle } from "~/components/requests/use-requested-title";
import { joinLabels } from "~/i18n/format";
import type { MediaRequest } from "~/models/requests/media-request";
import { isInProgress } from "~/models/requests/request-target";
import { Card } from "~/primitives/card";
import { Skeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { createQueryKey } from "~/queries/query-keys";
import { RequestActions } from "./request-actions";
import { RequestBadges, useRequestLabels } from "./request-labels";
import { RequestMenuButton } from "./request-menu";
import { RequestProgress } from "./request-progress";

function openRequest({ instanceId, id }: MediaRequest): void {
	router.push({
		pathname: "/requests/[instanceId]/[requestId]",
		params: { instanceId, requestId: id },
	});
}

export function RequestCard({ request }: { request: MediaRequest }) {
	const labels = useRequestLabels(request);
	const shownTitle = useRequestedTitle(request);
	const { isOpen, openDetail } = useDetailLink({
		instanceId: request.instanceId,
		requestId: request.id,
	});
	return (
		<Card role="group" aria-label={shownTitle.title} style={styles.card}>
			{isOpen && <OpenRowHighlight overhang={0} />}
			<TitleSummary
				shownTitle={shownTitle}
				onPress={() => openDetail(() => openRequest(request))}
				trailing={<RequestMenuButton request={request} title={shownTitle.title} />}
			>
				<Text variant="caption" color="secondary">
					{joinLabels(labels.content, shownTitle.year)}
				</Text>
				<Text variant="caption" numberOfLines={2}>
					{labels.origin}
				</Text>
				<RequestBadges
					request={request}
					queryKey={createQueryKey(request.instanceId, "requests")}
				/>
			</TitleSummary>
			{isInProgress(request) && <RequestProgress request={request} />}
			<RequestActions request={request} title={shownTitle.title} />
		</Card>
	);
}

export function RequestCardSkeleton() {
	return (
		<Card style={styles.card}>
			<TitleSummarySkeleton />
			<Skeleton height={44} />
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { flexGrow: 1, justifyContent: "space-between", gap: 12, padding: 12 },
});
