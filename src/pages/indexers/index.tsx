import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { CardList } from "~/components/card-list";
import { EmptyState } from "~/components/empty-state";
import { ConnectPrompt } from "~/components/instances/connect-prompt";
import { SERVICE_STYLES } from "~/components/instances/service-icon";
import { hasLoadFailed, LoadFailure } from "~/components/load-failure";
import { LoadNotices } from "~/components/load-notices";
import { Screen } from "~/components/screen/screen";
import { getIndexerKey, type Indexer } from "~/models/indexers/indexer";
import { Button } from "~/primitives/button";
import { IconButton } from "~/primitives/icon-button";
import { IndexerIcon, SearchIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { getIndexersQuery, getIndexerUsageQuery } from "~/queries/indexers/indexers";
import { useIndexerTests } from "~/queries/indexers/use-indexer-tests";
import { useInstanceQueries } from "~/queries/use-instance-queries";
import { useEnabledInstances } from "~/state/instances";
import { IndexerCard, IndexerCardSkeleton } from "./indexer-card";
import { SummaryCard, SummaryCardSkeleton } from "./summary-card";

export function IndexersPage() {
	const { t } = useTranslation();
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
	return (
		<Screen
			title={t("navigation.indexers")}
			tint={SERVICE_STYLES.prowlarr.color}
			actions={
				<IconButton
					icon={SearchIcon}
					label={t("indexers.search.title")}
					onPress={() => router.push("/indexer-search")}
				/>
			}
			onRefresh={() => Promise.all([refetch(), usage.refetch()])}
		>
			{hasLoadFailed(states) ? (
				<LoadFailure states={states} />
			) : (
				<CardList
					items={isLoading ? undefined : indexers}
					getKey={getIndexerKey}
					renderCard={renderCard}
					skeleton={<IndexerCardSkeleton />}
					header={
						<>
							<LoadNotices states={states} />
							{isLoading && <SummaryCardSkeleton />}
							{indexers.length > 0 && <SummaryCard indexers={indexers} {...indexerTests} />}
						</>
					}
					emptyState={
						<EmptyState
							states={states}
							icon={IndexerIcon}
							title={t("indexers.empty.title")}
							message={t("indexers.empty.message")}
						>
							<Button label={t("common.refresh")} onPress={refetch} />
						</EmptyState>
					}
					footer={
						usage.data.some((entries) => entries?.length) ? (
							<Text variant="caption" color="secondary" align="center" style={styles.footer}>
								{t("indexers.usageNote")}
							</Text>
						) : null
					}
				/>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({ footer: { paddingTop: 12 } });
