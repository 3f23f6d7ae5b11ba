import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import type { Instance } from "~/models/instance";
import { useRuntime } from "~/queries/runtime";
import { getLookupQuery } from "~/queries/search";
import { ResultGroup } from "./result-group";
import { ResultRow, ResultRowSkeleton } from "./result-row";

export function ManagerGroup({ instance, term }: { instance: Instance; term: string }) {
	const lookup = useQuery({
		...getLookupQuery(useRuntime(), instance.id, term),
		subscribed: useIsFocused(),
	});
	return (
		<ResultGroup
			instance={instance}
			term={term}
			items={lookup.data}
			error={lookup.error}
			onRetry={lookup.refetch}
			placeholder={
				<>
					<ResultRowSkeleton />
					<ResultRowSkeleton />
				</>
			}
			renderItem={(result) => (
				<ResultRow key={result.externalId} result={result} instanceName={instance.name} />
			)}
		/>
	);
}
