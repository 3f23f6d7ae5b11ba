import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CARD_LIST_PADDING, CardCell, useCardColumnCount } from "~/components/card-grid";
import { ConnectPrompt } from "~/components/connect-prompt";
import { hasLoadFailed, LoadFailure } from "~/components/load-failure";
import { LoadNotices } from "~/components/load-notices";
import { Screen } from "~/components/screen/screen";
import { ScreenList } from "~/components/screen/screen-list";
import { SERVICE_STYLES } from "~/components/service-icon";
import { getIndexerKey, type Indexer } from "~/models/indexer";
import { Button } from "~/primitives/button";
import { EmptyState } from "~/primitives/empty-state";
import { IndexerIcon } from "~/primitives/icons";
import { createSkeletonItems, Skeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { getIndexersQuery, getIndexerUsageQuery } from "~/queries/indexers";
import { useInstanceQueries } from "~/queries/use-instance-queries";
import { useEnabledInstances } from "~/state/instances";
import { IndexerCard, IndexerCardSkeleton } from "./indexer-card";
import { SummaryCard } from "./summary-card";
import { useIndexerTests } from "./use-indexer-tests";

export function IndexersPage() {
	const { t } = useTranslation();
	const columnCount = useCardColumnCount();
	const instances = useEnabledInstances("indexers");
	const { data, states, isLoading, refetch } = useInstanceQueries(instances, getIndexersQuery);
	const usage = useInstanceQueries(instances, getIndexerUsageQuery);
	const indexerTests = useIndexerTests();
	const indexers = data.flatMap((list) => list ?? []);

	function renderCard(indexer: Indexer) {
		const instanceIndex = instances.findIndex(({ id }) => id === indexer.instanceId);
		return (
			<IndexerCard
				key={getIndexerKey(indexer)}
				indexer={indexer}
				usage={usage.data[instanceIndex]?.find(({ indexerId }) => indexerId === indexer.id)}
				test={indexerTests.tests[getIndexerKey(indexer)]}
				instanceName={instances.length > 1 ? instances[instanceIndex]?.name : undefined}
				onTest={() => indexerTests.startTest(indexer)}
			/>
		);
	}

	if (instances.length === 0) {
		return (
			<Screen title={t("navigation.indexers")}>
				<ConnectPrompt type="prowlarr" />
			</Screen>
		);
	}
	if (hasLoadFailed(states)) {
		return (
			<Screen
				title={t("navigation.indexers")}
				tint={SERVICE_STYLES.prowlarr.color}
				onRefresh={refetch}
			>
				<LoadFailure states={states} />
			</Screen>
		);
	}
	return (
		<Screen
			title={t("navigation.indexers")}
			tint={SERVICE_STYLES.prowlarr.color}
			onRefresh={() => Promise.all([refetch(), usage.refetch()])}
		>
			<ScreenList<Indexer | null>
				// The list keeps the row heights of its previous column count unless it is recreated.
				key={columnCount}
				data={isLoading ? createSkeletonItems(4) : indexers}
				numColumns={columnCount}
				horizontalPadding={CARD_LIST_PADDING}
				keyExtractor={(indexer, index) => (indexer ? getIndexerKey(indexer) : `${index}`)}
				renderItem={({ item }) => (
					<CardCell>{item ? renderCard(item) : <IndexerCardSkeleton />}</CardCell>
				)}
				ListHeaderComponent={
					<CardCell isHeader>
						<LoadNotices states={states} />
						{isLoading && <Skeleton height={143} radius={16} />}
						{indexers.length > 0 && <SummaryCard indexers={indexers} {...indexerTests} />}
					</CardCell>
				}
				ListEmptyComponent={
					<EmptyState
						icon={IndexerIcon}
						title={t("indexers.empty.title")}
						message={t("indexers.empty.message")}
					>
						<Button label={t("indexers.empty.action")} onPress={refetch} />
					</EmptyState>
				}
				ListFooterComponent={
					usage.data.some((entries) => entries?.length) ? (
						<View style={styles.footer}>
							<Text variant="caption" color="secondary" align="center">
								{t("indexers.usageNote")}
							</Text>
						</View>
					) : null
				}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({ footer: { paddingTop: 12 } });
