import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { IndexerRelease } from "~/components/indexers/indexer-release";
import { ConnectPrompt } from "~/components/instances/connect-prompt";
import { InstanceChips, useSelectedInstance } from "~/components/instances/instance-chips";
import { SERVICE_STYLES } from "~/components/instances/service-icon";
import { LoadNotices } from "~/components/load-notices";
import { QueryFailureNotice } from "~/components/query-failure-notice";
import { Screen } from "~/components/screen/screen";
import { ScreenList } from "~/components/screen/screen-list";
import { SearchProgress } from "~/components/search-progress";
import { NO_SEARCH_FILTER } from "~/models/indexers/indexer-search";
import type { Instance } from "~/models/instances/instance";
import { getReleaseKey } from "~/models/library/release";
import { type ReleaseSort, sortReleases } from "~/models/library/release-order";
import { normalizeTerm } from "~/models/library/search-term";
import { Button } from "~/primitives/button";
import { IndexerIcon, SearchIcon } from "~/primitives/icons";
import { MessagePanel } from "~/primitives/message-panel";
import { Text } from "~/primitives/text";
import { SearchField } from "~/primitives/text-field";
import { getIndexersQuery } from "~/queries/indexers/indexers";
import { getIndexerSearchQuery } from "~/queries/library/search";
import { useInstanceQueries } from "~/queries/use-instance-queries";
import { useRuntime } from "~/runtime/app-runtime";
import { useEnabledInstances } from "~/state/instances";
import { READABLE_WIDTH } from "~/theme/tokens";
import { SearchControls } from "./search-controls";

type SearchBodyProps = {
	instance: Instance;
	term: string;
	/** Renders the search field, and calls `startSearch` on submission. */
	renderField(startSearch: () => void): ReactNode;
};

/** A search counts towards the indexers' limits, so only Search or the return key starts one. */
function SearchBody({ instance, term, renderField }: SearchBodyProps) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const [filter, setFilter] = useState(NO_SEARCH_FILTER);
	const [sort, setSort] = useState<ReleaseSort>("newest");
	const indexers = useInstanceQueries([instance], getIndexersQuery);
	const query = getIndexerSearchQuery(runtime, instance.id, term, filter);
	const { data: releases, error, isFetching, refetch } = useQuery(query);
	const shownReleases = isFetching || error ? undefined : releases;

	function startSearch(): void {
		if (term !== "") refetch({ cancelRefetch: false });
	}

	function renderPlaceholder() {
		if (isFetching) {
			const cancelSearch = () => runtime.queryClient.cancelQueries({ queryKey: query.queryKey });
			return <SearchProgress source="indexers" onCancel={cancelSearch} />;
		}
		if (error)
			return <QueryFailureNotice error={error} instanceName={instance.name} onRetry={refetch} />;
		const cause = releases ? "noMatch" : "prompt";
		return (
			<MessagePanel
				icon={releases ? SearchIcon : IndexerIcon}
				title={t(`indexers.search.${cause}.title`)}
				message={t(`indexers.search.${cause}.message`)}
				isAtTop
			>
				<Button label={t("indexers.search.start")} disabled={term === ""} onPress={startSearch} />
			</MessagePanel>
		);
	}

	return (
		<ScreenList
			data={sortReleases(shownReleases ?? [], sort)}
			maxContentWidth={READABLE_WIDTH}
			keyExtractor={getReleaseKey}
			renderItem={({ item }) => <IndexerRelease release={item} instanceName={instance.name} />}
			ListHeaderComponent={
				<View style={styles.header}>
					{renderField(startSearch)}
					<SearchControls
						indexers={indexers.data[0]?.filter(({ enabled }) => enabled) ?? []}
						filter={filter}
						sort={sort}
						onFilter={setFilter}
						onSort={setSort}
					/>
					{!error && <LoadNotices states={indexers.states} />}
					{shownReleases && shownReleases.length > 0 && (
						<Text variant="caption" color="secondary" role="status">
							{t("indexers.search.count", { count: shownReleases.length })}
						</Text>
					)}
				</View>
			}
			ListEmptyComponent={renderPlaceholder()}
		/>
	);
}

export function IndexerSearchPage() {
	const { t } = useTranslation();
	const params = useLocalSearchParams<{ instanceId?: string; term?: string }>();
	const instances = useEnabledInstances("indexers");
	const [instance, selectInstance] = useSelectedInstance(instances, params.instanceId);
	const [text, setText] = useState(params.term ?? "");
	return (
		<Screen title={t("indexers.search.title")} tint={SERVICE_STYLES.prowlarr.color}>
			{instance ? (
				<SearchBody
					// Indexer ids belong to one instance, so the filter starts again.
					key={instance.id}
					instance={instance}
					term={normalizeTerm(text)}
					renderField={(startSearch) => (
						<>
							<SearchField
								label={t("indexers.search.field")}
								value={text}
								onChangeText={setText}
								onSubmitEditing={startSearch}
							/>
							<InstanceChips
								label={t("indexers.search.instance")}
								instances={instances}
								selectedId={instance.id}
								onSelect={selectInstance}
							/>
						</>
					)}
				/>
			) : (
				<ConnectPrompt type="prowlarr" />
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({ header: { gap: 8, paddingBottom: 8 } });
