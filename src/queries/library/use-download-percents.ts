import type { Instance } from "~/models/instances/instance";
import { getDownloadPercents } from "~/models/library/entry-state";
import { getQueueItemsQuery, MANAGER_POLL_INTERVAL_MS } from "~/queries/queue/queue";
import { useInstanceQueries } from "~/queries/use-instance-queries";

const POLLING = { refetchInterval: MANAGER_POLL_INTERVAL_MS };

/** For `findDownloadPercent`. The cached queue of an instance that failed is omitted. */
export function useDownloadPercents(instances: Instance[]): ReadonlyMap<string, number> {
	const { data, states } = useInstanceQueries(instances, getQueueItemsQuery, POLLING);
	return getDownloadPercents(
		data.flatMap((queueItems, index) => (states[index]?.failure ? [] : (queueItems ?? []))),
	);
}
