import { useAtomValue } from "jotai";
import { MINUTE_MS } from "~/models/duration";
import { getProblemSignature, listQueueProblems } from "~/models/instances/stack-problem";
import { useQueue } from "~/queries/queue/use-queue";
import { useInstanceQueries } from "~/queries/use-instance-queries";
import { dismissedProblemsAtom } from "~/state/dismissed-problems";
import { useEnabledInstances } from "~/state/instances";
import { getSummaryQuery } from "./overview";

/** A badge is on every screen. It also shows the result of any screen's more frequent poll. */
const BADGE_POLL_INTERVAL_MS = 2 * MINUTE_MS;

export function useQueueProblemCount(): number {
	const { rows, staleIds } = useQueue({ pollIntervalMs: BADGE_POLL_INTERVAL_MS });
	const dismissedSignatures = useAtomValue(dismissedProblemsAtom);
	return listQueueProblems(rows.filter(({ sourceId }) => !staleIds.has(sourceId))).filter(
		(problem) => !dismissedSignatures.includes(getProblemSignature(problem)),
	).length;
}

export function usePendingRequestCount(): number {
	const { data, states } = useInstanceQueries(useEnabledInstances("requests"), getSummaryQuery, {
		refetchInterval: BADGE_POLL_INTERVAL_MS,
	});
	return data.reduce(
		(count, summary, index) =>
			count +
			(summary?.capability === "requests" && !states[index]?.failure ? summary.pendingCount : 0),
		0,
	);
}
