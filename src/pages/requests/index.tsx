import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CardList } from "~/components/card-list";
import { ConnectPrompt } from "~/components/instances/connect-prompt";
import { SERVICE_STYLES } from "~/components/instances/service-icon";
import { hasLoadFailed, LoadFailure } from "~/components/load-failure";
import { LoadMoreButton } from "~/components/load-more-button";
import { LoadNotices } from "~/components/load-notices";
import { Screen } from "~/components/screen/screen";
import {
	compareRequests,
	REQUEST_FILTERS,
	type RequestFilter,
} from "~/models/requests/media-request";
import { Button } from "~/primitives/button";
import { RequestIcon, SuccessIcon } from "~/primitives/icons";
import { MessagePanel } from "~/primitives/message-panel";
import { SegmentedControl } from "~/primitives/segmented-control";
import { getRequestList } from "~/queries/requests/requests";
import { usePagedLists } from "~/queries/use-paged-lists";
import { useEnabledInstances } from "~/state/instances";
import { RequestCard, RequestCardSkeleton } from "./request-card";

function NoRequests({ filter, onShowAll }: { filter: RequestFilter; onShowAll(): void }) {
	const { t } = useTranslation();
	const isAll = filter === "all";
	return (
		<MessagePanel
			icon={isAll ? RequestIcon : SuccessIcon}
			iconColor={isAll ? undefined : "success"}
			title={t(`requests.empty.${filter}.title`)}
			message={t(`requests.empty.${filter}.message`)}
		>
			<Button
				label={t(isAll ? "requests.empty.discover" : "requests.empty.showAll")}
				onPress={isAll ? () => router.push("/discover") : onShowAll}
			/>
		</MessagePanel>
	);
}

export function RequestsPage() {
	const { t } = useTranslation();
	const [filter, setFilter] = useState<RequestFilter>("pending");
	const instances = useEnabledInstances("requests");
	const { items, states, isLoading, hasMore, nextPage, refetch } = usePagedLists(
		instances,
		(runtime, instanceId) => getRequestList(runtime, instanceId, filter),
		compareRequests,
	);
	const filterControl = (
		<SegmentedControl<RequestFilter>
			segments={REQUEST_FILTERS.map((value) => ({ value, label: t(`requests.filter.${value}`) }))}
			selectedValue={filter}
			onChange={setFilter}
			isNarrow
		/>
	);

	if (instances.length === 0) {
		return (
			<Screen title={t("navigation.requests")}>
				<ConnectPrompt type="seerr" />
			</Screen>
		);
	}
	return (
		<Screen title={t("navigation.requests")} tint={SERVICE_STYLES.seerr.color} onRefresh={refetch}>
			{hasLoadFailed(states) ? (
				<LoadFailure states={states} header={filterControl} />
			) : (
				<CardList
					items={isLoading ? undefined : items}
					getKey={({ instanceId, id }) => `${instanceId}/${id}`}
					renderCard={(request) => <RequestCard request={request} />}
					skeleton={<RequestCardSkeleton />}
					header={
						<>
							{filterControl}
							<LoadNotices states={states} />
						</>
					}
					emptyState={<NoRequests filter={filter} onShowAll={() => setFilter("all")} />}
					footer={hasMore ? <LoadMoreButton {...nextPage} /> : null}
					onEndReached={hasMore ? nextPage.load : undefined}
				/>
			)}
		</Screen>
	);
}
