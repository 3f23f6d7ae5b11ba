import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { toFailure } from "~/api/http/service-error";
import { ReleaseRow, ReleaseRowSkeleton } from "~/components/library/release-row";
import { TitleThumbnail } from "~/components/library/title-heading";
import { NotFoundScreen } from "~/components/not-found-screen";
import { Screen } from "~/components/screen/screen";
import { ScreenList } from "~/components/screen/screen-list";
import { SearchProgress } from "~/components/search-progress";
import { parseRouteId, useTitleRoute } from "~/hooks/use-title-route";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { describeFailure } from "~/i18n/describe-failure";
import { joinLabels } from "~/i18n/format";
import type { Instance } from "~/models/instances/instance";
import { getReleaseKey } from "~/models/library/release";
import { EMPTY_RELEASE_FILTER, filterReleases } from "~/models/library/release-filter";
import { type ReleaseSort, sortReleases } from "~/models/library/release-order";
import type { TitleScope } from "~/models/library/title";
import { Notice } from "~/primitives/notice";
import { Row } from "~/primitives/row";
import { repeatSkeleton } from "~/primitives/skeleton";
import { getReleasesQuery } from "~/queries/library/title-detail";
import { useTitle } from "~/queries/library/use-title";
import { useRuntime } from "~/runtime/app-runtime";
import { READABLE_WIDTH } from "~/theme/tokens";
import { NoReleases } from "./no-releases";
import { ReleaseControls } from "./release-controls";
import { useReleaseGrabs } from "./use-release-grabs";

type ReleaseListProps = { instance: Instance; scope: TitleScope; scopeLabel: string | undefined };

function ReleaseList({ instance, scope, scopeLabel }: ReleaseListProps) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { title } = useTitle(instance, scope.titleId);
	const disabledReason = useWriteDisabledReason(instance.id);
	const query = getReleasesQuery(runtime, instance.id, scope);
	const { data, dataUpdatedAt, error, isFetching, refetch } = useQuery(query);
	const { getStatus, requestGrab } = useReleaseGrabs(instance, scope);
	const [filter, setFilter] = useState(EMPTY_RELEASE_FILTER);
	const [sort, setSort] = useState<ReleaseSort>("best");

	const releases = data ?? [];
	const failureText =
		error && !isFetching ? describeFailure(toFailure(error), instance.name) : null;

	return (
		<Screen
			title={t("title.action.chooseRelease")}
			artwork={title && { instanceId: instance.id, location: title.poster }}
			onRefresh={data ? refetch : undefined}
		>
			<ScreenList
				data={sortReleases(filterReleases(releases, filter), sort)}
				maxContentWidth={READABLE_WIDTH}
				keyExtractor={getReleaseKey}
				renderItem={({ item }) => (
					<ReleaseRow
						release={item}
						actionLabel={t("title.releases.grab")}
						status={getStatus(item)}
						disabled={disabledReason !== null}
						onSend={() => requestGrab(item)}
					/>
				)}
				ListHeaderComponent={
					<View style={styles.header}>
						{title && (
							<Row
								leading={<TitleThumbnail title={title} />}
								title={title.title}
								subtitle={joinLabels(scopeLabel ?? title.year, instance.name)}
							/>
						)}
						{disabledReason && <Notice tone="warning" title={disabledReason} />}
						{failureText && releases.length > 0 && <Notice tone="error" {...failureText} />}
						{isFetching && (
							<SearchProgress
								source="indexers"
								onCancel={() => runtime.queryClient.cancelQueries({ queryKey: query.queryKey })}
							/>
						)}
						{releases.length > 0 && (
							<ReleaseControls
								releases={releases}
								filter={filter}
								sort={sort}
								onFilter={(fields) => setFilter({ ...filter, ...fields })}
								onSort={setSort}
							/>
						)}
					</View>
				}
				ListEmptyComponent={
					isFetching ? (
						<View>{repeatSkeleton(5, <ReleaseRowSkeleton />)}</View>
					) : (
						<NoReleases
							releases={data}
							state={{ instance, failure: null, updatedAt: dataUpdatedAt }}
							failureText={failureText}
							onSearch={() => refetch()}
							onShowAll={() => setFilter(EMPTY_RELEASE_FILTER)}
						/>
					)
				}
			/>
		</Screen>
	);
}

function createScope(titleId: number, groupId: number | null, partId: number | null): TitleScope {
	if (partId !== null) return { type: "part", titleId, partId };
	return groupId === null ? { type: "title", titleId } : { type: "group", titleId, groupId };
}

/** The interactive search for a title or, with `groupId` or `partId`, for a part of it. */
export function ReleasesPage() {
	const route = useTitleRoute();
	const params = useLocalSearchParams<{ groupId?: string; partId?: string; label?: string }>();
	if (!route) return <NotFoundScreen />;
	const scope = createScope(
		route.remoteId,
		parseRouteId(params.groupId),
		parseRouteId(params.partId),
	);
	return <ReleaseList instance={route.instance} scope={scope} scopeLabel={params.label} />;
}

const styles = StyleSheet.create({ header: { gap: 8 } });
