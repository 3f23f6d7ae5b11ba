import { useQuery } from "@tanstack/react-query";
import { toFailure } from "~/api/http/service-error";
import type { Failure } from "~/models/failure";
import { diagnoseReleases, type ReleaseDiagnosis } from "~/models/library/release-diagnosis";
import type { TitleScope } from "~/models/library/title";
import { useRuntime } from "~/runtime/app-runtime";
import { getReleasesQuery } from "./title-detail";

type DiagnosisControls = {
	/** From the last release search for the scope, also one that the release list started. */
	diagnosis: ReleaseDiagnosis | undefined;
	/** When that search ended, in milliseconds since the epoch. */
	searchedAt: number;
	isSearching: boolean;
	failure: Failure | null;
	start(): void;
	cancel(): void;
};

/** Only `start` searches the indexers. The release list of the same scope reuses the result. */
export function useReleaseDiagnosis(instanceId: string, scope: TitleScope): DiagnosisControls {
	const runtime = useRuntime();
	const query = getReleasesQuery(runtime, instanceId, scope);
	const { data, dataUpdatedAt, error, isFetching, refetch } = useQuery({
		...query,
		enabled: false,
	});
	return {
		diagnosis: data && diagnoseReleases(data),
		searchedAt: dataUpdatedAt,
		isSearching: isFetching,
		failure: error && !isFetching ? toFailure(error) : null,
		start: () => refetch({ cancelRefetch: false }),
		cancel: () => runtime.queryClient.cancelQueries({ queryKey: query.queryKey }),
	};
}
