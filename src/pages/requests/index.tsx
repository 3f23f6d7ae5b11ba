import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/empty-state";
import { ConnectPrompt } from "~/components/instances/connect-prompt";
import { SERVICE_STYLES } from "~/components/instances/service-icon";
import { PagedCardList } from "~/components/requests/paged-card-list";
import { Screen } from "~/components/screen/screen";
import { useRouteState } from "~/hooks/use-route-state";
import type { Instance } from "~/models/instances/instance";
import {
	compareCreationTimes,
	REQUEST_FILTERS,
	type RequestFilter,
} from "~/models/requests/media-request";
import { Button } from "~/primitives/button";
import { Chip, ChipRow } from "~/primitives/chip";
import { FilterIcon, RequestIcon, SuccessIcon, WarningIcon } from "~/primitives/icons";
import { SegmentedControl } from "~/primitives/segmented-control";
import { getSummaryQuery } from "~/queries/instances/overview";
import { refreshInstances } from "~/queries/refresh";
import { getRequestList } from "~/queries/requests/requests";
import { type InstanceLoadState, useInstanceQueries } from "~/queries/use-instance-queries";
import { usePagedLists } from "~/queries/use-paged-lists";
import { useRuntime } from "~/runtime/app-runtime";
import { useEnabledInstances } from "~/state/instances";
import { RequestCard, RequestCardSkeleton } from "./request-card";
import { RequesterChip, type SelectedRequester } from "./requester-chip";

type NoRequestsProps = {
	states: InstanceLoadState[];
	filter: RequestFilter;
	requester: SelectedRequester | null;
	onShowAll(): void;
};

function NoRequests({ states, filter, requester, onShowAll }: NoRequestsProps) {
	const { t } = useTranslation();
	const showAllButton = <Button label={t("requests.empty.showAll")} onPress={onShowAll} />;
	if (requester) {
		return (
			<EmptyState
				states={states}
				icon={FilterIcon}
				title={t(`requests.empty.requester.${filter}`, { name: requester.name })}
			>
				{showAllButton}
			</EmptyState>
		);
	}
	const isAll = filter === "all";
	return (
		<EmptyState
			states={states}
			icon={isAll ? RequestIcon : SuccessIcon}
			iconColor={isAll ? undefined : "success"}
			title={t(`requests.empty.${filter}.title`)}
			message={t(`requests.empty.${filter}.message`)}
		>
			{isAll ? (
				<Button label={t("requests.empty.discover")} onPress={() => router.push("/discover")} />
			) : (
				showAllButton
			)}
		</EmptyState>
	);
}

function IssuesChip({ instances }: { instances: Instance[] }) {
	const { t } = useTranslation();
	const count = useInstanceQueries(instances, getSummaryQuery).data.reduce(
		(total, summary) => total + (summary?.capability === "requests" ? summary.openIssueCount : 0),
		0,
	);
	return (
		<Chip
			icon={WarningIcon}
			label={count > 0 ? t("issues.openCount", { count }) : t("issues.title")}
			onPress={() => router.push("/issues")}
		/>
	);
}

export function RequestsPage() {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const instances = useEnabledInstances("requests");
	const [filter, setFilter] = useRouteState<RequestFilter>("filter", "pending");
	const [selectedRequester, setRequester] = useRouteState<SelectedRequester | null>(
		"requester",
		null,
	);
	const requesterInstance = instances.find(({ id }) => id === selectedRequester?.instanceId);
	const requester = requesterInstance ? selectedRequester : null;
	const results = usePagedLists(
		requesterInstance ? [requesterInstance] : instances,
		(_runtime, instanceId) =>
			getRequestList(runtime, instanceId, { filter, requesterId: requester?.userId ?? null }),
		compareCreationTimes,
	);

	if (instances.length === 0) {
		return (
			<Screen title={t("navigation.requests")}>
				<ConnectPrompt type="seerr" />
			</Screen>
		);
	}

	function showAll(): void {
		setFilter("all");
		setRequester(null);
	}

	const controls = (
		<>
			<SegmentedControl<RequestFilter>
				segments={REQUEST_FILTERS.map((value) => ({ value, label: t(`requests.filter.${value}`) }))}
				selectedValue={filter}
				onChange={setFilter}
				isNarrow
			/>
			<ChipRow>
				<RequesterChip instances={instances} requester={requester} onSelect={setRequester} />
				<IssuesChip instances={instances} />
			</ChipRow>
		</>
	);
	return (
		<Screen
			title={t("navigation.requests")}
			tint={SERVICE_STYLES.seerr.color}
			onRefresh={() => refreshInstances(runtime, instances)}
		>
			<PagedCardList
				results={results}
				controls={controls}
				renderCard={(request) => <RequestCard request={request} />}
				skeleton={<RequestCardSkeleton />}
				emptyState={
					<NoRequests
						states={results.states}
						filter={filter}
						requester={requester}
						onShowAll={showAll}
					/>
				}
			/>
		</Screen>
	);
}
