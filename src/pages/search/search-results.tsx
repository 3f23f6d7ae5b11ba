import { useAtomValue } from "jotai";
import { LoadFailure } from "~/components/load-failure";
import { OfflineBanner } from "~/components/load-notices";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import type { Instance } from "~/models/instances/instance";
import { getLookupQuery } from "~/queries/library/search";
import { useInstanceQueries } from "~/queries/use-instance-queries";
import { isConnectedAtom } from "~/state/instance-checks";
import { IndexerGroup } from "./indexer-group";
import { ManagerGroup } from "./manager-group";

type SearchResultsProps = { managers: Instance[]; indexers: Instance[]; term: string };

export function SearchResults({ managers, indexers, term }: SearchResultsProps) {
	const isConnected = useAtomValue(isConnectedAtom);
	const { data: resultLists, states } = useInstanceQueries(managers, (runtime, instanceId) =>
		getLookupQuery(runtime, instanceId, term),
	);
	if (!isConnected && !resultLists.some(Boolean)) return <LoadFailure states={states} />;
	return (
		<ScreenScroll isNarrow gap={12}>
			{!isConnected && <OfflineBanner />}
			{states.map(({ instance, failure }, index) => (
				<ManagerGroup
					key={instance.id}
					instance={instance}
					term={term}
					results={resultLists[index]}
					failure={failure}
				/>
			))}
			{indexers.map((instance) => (
				<IndexerGroup key={instance.id} instance={instance} term={term} />
			))}
		</ScreenScroll>
	);
}
