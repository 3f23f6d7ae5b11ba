import type {
	DailyPlays,
	PlayRecord,
	Rankings,
	StatsPeriod,
	StreamActivity,
} from "~/models/stats/stats";
import { createInstanceQuery, getClient, type InstanceQuery } from "~/queries/instance-query";
import type { AppRuntime } from "~/runtime/app-runtime";

export const STREAM_POLL_INTERVAL_MS = 5_000;

export function getStreamActivityQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<StreamActivity> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["streamActivity"],
		fetchData: async (signal) =>
			(await getClient(runtime, instanceId, "stats")).getActivity(signal),
		isPersisted: true,
		staleTime: 0,
	});
}

export function getDailyPlaysQuery(
	runtime: AppRuntime,
	instanceId: string,
	period: StatsPeriod,
): InstanceQuery<DailyPlays[]> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["dailyPlays", period],
		fetchData: async (signal) =>
			(await getClient(runtime, instanceId, "stats")).listDailyPlays(period, signal),
		isPersisted: true,
	});
}

export function getRankingsQuery(
	runtime: AppRuntime,
	instanceId: string,
	period: StatsPeriod,
): InstanceQuery<Rankings> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["rankings", period],
		fetchData: async (signal) =>
			(await getClient(runtime, instanceId, "stats")).getRankings(period, signal),
		isPersisted: true,
	});
}

export function getRecentPlaysQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<PlayRecord[]> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["recentPlays"],
		fetchData: async (signal) =>
			(await getClient(runtime, instanceId, "stats")).listRecentPlays(signal),
		isPersisted: true,
	});
}
