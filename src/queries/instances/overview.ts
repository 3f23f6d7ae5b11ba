import { useAtomValue } from "jotai";
import type { IndexerSummary } from "~/api/capabilities/indexer-manager";
import type { RequestSummary } from "~/api/capabilities/request-manager";
import type { StatsSummary } from "~/api/capabilities/stats-provider";
import type { SubtitleSummary } from "~/api/capabilities/subtitle-manager";
import { SERVICES } from "~/api/registry";
import type { Instance, InstanceStatus } from "~/models/instances/instance";
import {
	type InstanceCondition,
	listStackProblems,
	type StackProblem,
} from "~/models/instances/stack-problem";
import {
	countDownloads,
	countQueueRecords,
	countTitles,
	type DownloadCounts,
	type TitleCounts,
} from "~/models/instances/summary";
import { createInstanceQuery, getClient, type InstanceQuery } from "~/queries/instance-query";
import { getMissingCountQuery } from "~/queries/library/backlog";
import { getTitlesQuery } from "~/queries/library/titles";
import {
	getDownloadsQuery,
	getQueueItemsQuery,
	MANAGER_POLL_INTERVAL_MS,
	QUEUE_POLL_INTERVAL_MS,
} from "~/queries/queue/queue";
import { type Queue, useQueue } from "~/queries/queue/use-queue";
import { refreshInstances } from "~/queries/refresh";
import {
	type InstanceLoadState,
	type InstanceResults,
	useInstanceQueries,
} from "~/queries/use-instance-queries";
import { type AppRuntime, useRuntime } from "~/runtime/app-runtime";
import { checkOutcomesAtom } from "~/state/instance-checks";
import { filterEnabled, findInstance, useEnabledInstances } from "~/state/instances";
import { getDisksQuery, getHealthIssuesQuery } from "./health";

const SUMMARY_POLL_INTERVAL_MS = 30_000;
const HEALTH_POLL_INTERVAL_MS = 120_000;

type ServiceSummary =
	| ({ capability: "indexers" } & IndexerSummary)
	| ({ capability: "subtitles" } & SubtitleSummary)
	| ({ capability: "requests" } & RequestSummary)
	| ({ capability: "stats" } & StatsSummary);

export type InstanceMetrics =
	/** The parts load separately, so the queue count never waits for the library. */
	| {
			capability: "library";
			titles: TitleCounts | undefined;
			/** In episodes for Sonarr, in albums for Lidarr, and otherwise in titles. */
			missingCount: number | undefined;
			queueCount: number | undefined;
	  }
	| ({ capability: "downloads" } & DownloadCounts)
	| ServiceSummary;

export type InstanceOverview = InstanceCondition & {
	status: InstanceStatus;
	/** Undefined until something has loaded. */
	metrics: InstanceMetrics | undefined;
	/** When the metrics were downloaded, in milliseconds since the epoch. */
	updatedAt: number | null;
};

type InstanceOverviews = {
	overviews: InstanceOverview[];
	/** Every read from which the instances' problems derive. */
	problemStates: InstanceLoadState[];
};

export type StackOverview = InstanceOverviews & {
	problems: StackProblem[];
	queue: Queue;
	refetch(): Promise<unknown>;
};

function hasSummary({ type }: Instance): boolean {
	return SERVICES[type].capability !== "library" && SERVICES[type].capability !== "downloads";
}

export function getSummaryQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<ServiceSummary> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["summary"],
		fetchData: async (signal) => {
			const { type } = findInstance(runtime.store, instanceId) as Instance;
			const capability = SERVICES[type].capability as ServiceSummary["capability"];
			const summary = await (await getClient(runtime, instanceId, capability)).getSummary(signal);
			return { capability, ...summary } as ServiceSummary;
		},
		isPersisted: true,
	});
}

function findState(states: InstanceLoadState[], instanceId: string): InstanceLoadState | undefined {
	return states.find(({ instance }) => instance.id === instanceId);
}

function findData<Data>(
	{ data, states }: InstanceResults<Data>,
	instanceId: string,
): Data | undefined {
	return data[states.findIndex(({ instance }) => instance.id === instanceId)];
}

/** A hook of its own, so that the compiler keeps the lists, and all that derives from them, between renders. */
function useInstanceGroups(
	instances: Instance[],
): Record<"managers" | "clients" | "summaryInstances", Instance[]> {
	return {
		managers: filterEnabled(instances, "library"),
		clients: filterEnabled(instances, "downloads"),
		summaryInstances: instances.filter(hasSummary),
	};
}

/** The metrics and the condition of each of `instances`. It reads no other instance, and each part loads on its own. */
function useInstanceOverviews(instances: Instance[]): InstanceOverviews {
	const checks = useAtomValue(checkOutcomesAtom);
	const { managers, clients, summaryInstances } = useInstanceGroups(instances);
	const titles = useInstanceQueries(managers, getTitlesQuery);
	const missingCounts = useInstanceQueries(managers, getMissingCountQuery);
	const queueItems = useInstanceQueries(managers, getQueueItemsQuery, {
		refetchInterval: MANAGER_POLL_INTERVAL_MS,
	});
	const downloads = useInstanceQueries(clients, getDownloadsQuery, {
		refetchInterval: QUEUE_POLL_INTERVAL_MS,
	});
	const summaries = useInstanceQueries(summaryInstances, getSummaryQuery, {
		refetchInterval: SUMMARY_POLL_INTERVAL_MS,
	});
	const health = useInstanceQueries(instances, getHealthIssuesQuery, {
		refetchInterval: HEALTH_POLL_INTERVAL_MS,
	});
	const disks = useInstanceQueries(instances, getDisksQuery, {
		refetchInterval: HEALTH_POLL_INTERVAL_MS,
	});
	const mainStates = [...queueItems.states, ...downloads.states, ...summaries.states];

	function getMetrics(id: string): InstanceMetrics | undefined {
		const downloadList = findData(downloads, id);
		if (downloadList) return { capability: "downloads", ...countDownloads(downloadList) };
		const library = findData(titles, id);
		const items = findData(queueItems, id);
		if (!library && !items) return findData(summaries, id);
		const titleCounts = library && countTitles(library);
		const missingItemCount = findData(missingCounts, id);
		return {
			capability: "library",
			titles: titleCounts,
			missingCount: missingItemCount === null ? titleCounts?.missingCount : missingItemCount,
			queueCount: items && countQueueRecords(items),
		};
	}

	const overviews = instances.map((instance): InstanceOverview => {
		const { id } = instance;
		const state = findState(mainStates, id);
		const titlesState = findState(titles.states, id);
		const metrics = getMetrics(id);
		const shownState = [state, titlesState].find((candidate) => candidate?.failure) ?? state;
		return {
			instance,
			status: checks[id]?.status ?? "unknown",
			failure: checks[id]?.failure ?? shownState?.failure ?? null,
			metrics,
			updatedAt: shownState?.updatedAt ?? state?.updatedAt ?? titlesState?.updatedAt ?? null,
			healthIssues: findData(health, id) ?? [],
			disks: findData(disks, id) ?? [],
			pendingRequestCount: metrics?.capability === "requests" ? metrics.pendingCount : 0,
			openIssueCount: metrics?.capability === "requests" ? metrics.openIssueCount : 0,
		};
	});
	return { overviews, problemStates: [...mainStates, ...health.states, ...disks.states] };
}

/** Undefined for a disabled instance. */
export function useInstanceOverview(instance: Instance): InstanceOverview | undefined {
	return useInstanceOverviews(filterEnabled([instance])).overviews[0];
}

/** The metrics and problems of every enabled instance. */
export function useStackOverview(): StackOverview {
	const runtime = useRuntime();
	const instances = useEnabledInstances();
	const { overviews, problemStates } = useInstanceOverviews(instances);
	const queue = useQueue();
	return {
		overviews,
		problems: listStackProblems(overviews, queue.rows),
		problemStates,
		queue,
		refetch: () => refreshInstances(runtime, instances),
	};
}
