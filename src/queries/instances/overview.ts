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
	countActiveRows,
	countDownloads,
	countTitles,
	type DownloadCounts,
	type TitleCounts,
} from "~/models/instances/summary";
import { createInstanceQuery, getClient, type InstanceQuery } from "~/queries/instance-query";
import { getTitlesQuery } from "~/queries/library/titles";
import { type Queue, useQueue } from "~/queries/queue/use-queue";
import { refreshInstances } from "~/queries/refresh";
import {
	type InstanceLoadState,
	type InstanceResults,
	useInstanceQueries,
} from "~/queries/use-instance-queries";
import { type AppRuntime, useRuntime } from "~/runtime/app-runtime";
import { instanceChecksAtom } from "~/state/instance-checks";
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
	/** The two parts load separately, so the queue count never waits for the library. */
	| { capability: "library"; titles: TitleCounts | undefined; queueCount: number | undefined }
	| ({ capability: "downloads" } & DownloadCounts)
	| ServiceSummary;

export type InstanceOverview = InstanceCondition & {
	status: InstanceStatus;
	/** Undefined until something has loaded. */
	metrics: InstanceMetrics | undefined;
	/** When the figures were downloaded, in milliseconds since the epoch. */
	updatedAt: number | null;
};

export type StackOverview = {
	overviews: InstanceOverview[];
	problems: StackProblem[];
	queue: Queue;
	/** Every read from which `problems` derives. */
	problemStates: InstanceLoadState[];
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
function useSelectedInstances(
	instanceId: string | undefined,
): Record<"instances" | "managers" | "summaryInstances", Instance[]> {
	const instances = useEnabledInstances().filter(({ id }) => !instanceId || id === instanceId);
	return {
		instances,
		managers: filterEnabled(instances, "library"),
		summaryInstances: instances.filter(hasSummary),
	};
}

/** The figures and problems of every enabled instance, or only of `instanceId`. Each part loads on its own. */
export function useStackOverview(instanceId?: string): StackOverview {
	const runtime = useRuntime();
	const checks = useAtomValue(instanceChecksAtom);
	const { instances, managers, summaryInstances } = useSelectedInstances(instanceId);
	const queue = useQueue({ instanceId });
	const titles = useInstanceQueries(managers, getTitlesQuery);
	const summaries = useInstanceQueries(summaryInstances, getSummaryQuery, {
		refetchInterval: SUMMARY_POLL_INTERVAL_MS,
	});
	const health = useInstanceQueries(instances, getHealthIssuesQuery, {
		refetchInterval: HEALTH_POLL_INTERVAL_MS,
	});
	const disks = useInstanceQueries(instances, getDisksQuery, {
		refetchInterval: HEALTH_POLL_INTERVAL_MS,
	});

	function getMetrics({ id, type }: Instance, hasLoaded: boolean): InstanceMetrics | undefined {
		if (SERVICES[type].capability === "library") {
			const list = findData(titles, id);
			if (!list && !hasLoaded) return undefined;
			return {
				capability: "library",
				titles: list && countTitles(list),
				queueCount: hasLoaded ? countActiveRows(queue.rows, id) : undefined,
			};
		}
		const client = queue.clients.find((candidate) => candidate.instanceId === id);
		return client
			? { capability: "downloads", ...countDownloads(queue.rows, id, client.transfer) }
			: findData(summaries, id);
	}

	const overviews = instances.map((instance): InstanceOverview => {
		const { id } = instance;
		const state = findState(queue.states, id) ?? findState(summaries.states, id);
		const titlesState = findState(titles.states, id);
		const metrics = getMetrics(instance, Boolean(state?.updatedAt));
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

	return {
		overviews,
		problems: listStackProblems(overviews, queue.rows),
		problemStates: [...queue.states, ...summaries.states, ...health.states, ...disks.states],
		queue,
		refetch: () => refreshInstances(runtime, instances),
	};
}
