import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CARD_LIST_PADDING, CardCell, useCardColumnCount } from "~/components/card-grid";
import { ConnectPrompt } from "~/components/connect-prompt";
import { LoadMoreButton } from "~/components/load-more-button";
import { LoadNotices } from "~/components/load-notices";
import { Screen } from "~/components/screen/screen";
import { ScreenList } from "~/components/screen/screen-list";
import { SERVICE_STYLES } from "~/components/service-icon";
import {
	type MediaRequest,
	mergeRequests,
	REQUEST_FILTERS,
	type RequestFilter,
} from "~/models/media-request";
import { Button } from "~/primitives/button";
import { EmptyState } from "~/primitives/empty-state";
import { RequestIcon, SuccessIcon } from "~/primitives/icons";
import { SegmentedControl } from "~/primitives/segmented-control";
import { createSkeletonItems } from "~/primitives/skeleton";
import { getPagedQuery, useNextPage } from "~/queries/paged-query";
import { getRequestList } from "~/queries/requests";
import { useRuntime } from "~/queries/runtime";
import { useInstanceQueries } from "~/queries/use-instance-queries";
import { useEnabledInstances } from "~/state/instances";
import { RequestCard, RequestCardSkeleton } from "./request-card";

function NoRequests({ filter, onShowAll }: { filter: RequestFilter; onShowAll(): void }) {
	const { t } = useTranslation();
	const isAll = filter === "all";
	return (
		<EmptyState
			icon={isAll ? RequestIcon : SuccessIcon}
			title={t(`requests.empty.${filter}.title`)}
			message={t(`requests.empty.${filter}.message`)}
		>
			<Button
				label={t(isAll ? "requests.empty.discover" : "requests.empty.showAll")}
				onPress={isAll ? () => router.push("/discover") : onShowAll}
			/>
		</EmptyState>
	);
}

export function RequestsPage() {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const columnCount = useCardColumnCount();
	const [filter, setFilter] = useState<RequestFilter>("pending");
	const instances = useEnabledInstances("requests");
	const { data, states, isLoading, refetch } = useInstanceQueries(instances, (_runtime, id) =>
		getPagedQuery(runtime, getRequestList(runtime, id, filter)),
	);
	const nextPage = useNextPage(instances.map(({ id }) => getRequestList(runtime, id, filter)));

	// A failed instance cannot deliver its next page, so it must not hold back the rows of the others.
	const pages = data.flatMap((page, index) =>
		page ? { ...page, hasMore: page.hasMore && !states[index]?.failure } : [],
	);
	const hasMore = pages.some((page) => page.hasMore);
	const getInstanceName = ({ instanceId }: MediaRequest) =>
		instances.length > 1 ? instances.find(({ id }) => id === instanceId)?.name : undefined;

	if (instances.length === 0) {
		return (
			<Screen title={t("navigation.requests")}>
				<ConnectPrompt type="seerr" />
			</Screen>
		);
	}
	return (
		<Screen title={t("navigation.requests")} tint={SERVICE_STYLES.seerr.color} onRefresh={refetch}>
			<ScreenList<MediaRequest | null>
				// The list keeps the row heights of its previous column count unless it is recreated.
				key={columnCount}
				data={isLoading ? createSkeletonItems(4) : mergeRequests(pages)}
				numColumns={columnCount}
				horizontalPadding={CARD_LIST_PADDING}
				keyExtractor={(request, index) =>
					request ? `${request.instanceId}/${request.id}` : `${index}`
				}
				renderItem={({ item }) => (
					<CardCell>
						{item ? (
							<RequestCard request={item} instanceName={getInstanceName(item)} />
						) : (
							<RequestCardSkeleton />
						)}
					</CardCell>
				)}
				onEndReached={hasMore ? nextPage.load : undefined}
				ListHeaderComponent={
					<CardCell isHeader>
						<SegmentedControl<RequestFilter>
							segments={REQUEST_FILTERS.map((value) => ({
								value,
								label: t(`requests.filter.${value}`),
							}))}
							selectedValue={filter}
							onChange={setFilter}
						/>
						<LoadNotices states={states} />
					</CardCell>
				}
				ListEmptyComponent={
					pages.length > 0 ? (
						<NoRequests filter={filter} onShowAll={() => setFilter("all")} />
					) : null
				}
				ListFooterComponent={hasMore ? <LoadMoreButton {...nextPage} /> : null}
			/>
		</Screen>
	);
}
