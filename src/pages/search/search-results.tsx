import { useAtomValue } from "jotai";
import { useState } from "react";
import { View } from "react-native";
import { LoadFailure } from "~/components/load-failure";
import { OfflineBanner } from "~/components/load-notices";
import { ScreenList } from "~/components/screen/screen-list";
import type { Instance } from "~/models/instance";
import { getLookupQuery } from "~/queries/search";
import { useInstanceQueries } from "~/queries/use-instance-queries";
import { isConnectedAtom } from "~/state/instance-checks";
import { READABLE_WIDTH } from "~/theme/tokens";
import { IndexerGroup } from "./indexer-group";
import { ManagerGroup } from "./manager-group";
import { INITIAL_ROW_COUNT } from "./result-group";

type SearchResultsProps = { managers: Instance[]; indexers: Instance[]; term: string };

/** The list recycles the managers' groups, so their queries and row counts are held here. */
export function SearchResults({ managers, indexers, term }: SearchResultsProps) {
	const isConnected = useAtomValue(isConnectedAtom);
	const lookups = useInstanceQueries(managers, (runtime, instanceId) =>
		getLookupQuery(runtime, instanceId, term),
	);
	const [rowCounts, setRowCounts] = useState<Record<string, number>>({});

	if (!isConnected && !lookups.data.some(Boolean)) return <LoadFailure states={lookups.states} />;
	return (
		<ScreenList
			testID="search-results"
			data={lookups.states}
			maxContentWidth={READABLE_WIDTH}
			keyExtractor={({ instance }) => instance.id}
			ListHeaderComponent={isConnected ? null : <OfflineBanner />}
			renderItem={({ item: { instance, failure }, index }) => (
				<ManagerGroup
					instance={instance}
					term={term}
					results={lookups.data[index]}
					failure={failure}
					rowCount={rowCounts[instance.id] ?? INITIAL_ROW_COUNT}
					onChangeRowCount={(rowCount) => setRowCounts({ ...rowCounts, [instance.id]: rowCount })}
				/>
			)}
			// The footer stays mounted. Unmounting an indexer's group would cancel its search.
			ListFooterComponent={
				<View>
					{indexers.map((instance) => (
						<IndexerGroup key={instance.id} instance={instance} term={term} />
					))}
				</View>
			}
		/>
	);
}
