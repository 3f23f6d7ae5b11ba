import { FixButton } from "~/components/instances/fix-button";
import { describeFailure } from "~/i18n/describe-failure";
import type { Failure } from "~/models/failure";
import type { Instance } from "~/models/instances/instance";
import type { LookupResult } from "~/models/library/lookup";
import { Notice } from "~/primitives/notice";
import { repeatSkeleton } from "~/primitives/skeleton";
import { ResultGroup } from "./result-group";
import { ResultRow, ResultRowSkeleton } from "./result-row";

type ManagerGroupProps = {
	instance: Instance;
	term: string;
	results: LookupResult[] | undefined;
	failure: Failure | null;
};

export function ManagerGroup({ instance, term, results, failure }: ManagerGroupProps) {
	const placeholder = failure ? (
		<Notice
			tone="error"
			{...describeFailure(failure, instance.name)}
			trailing={<FixButton instanceId={instance.id} failure={failure} />}
		/>
	) : (
		repeatSkeleton(2, <ResultRowSkeleton />)
	);
	return (
		<ResultGroup
			instance={instance}
			term={term}
			items={results}
			placeholder={placeholder}
			renderItem={(result) => (
				<ResultRow key={result.externalId} result={result} instanceName={instance.name} />
			)}
		/>
	);
}
