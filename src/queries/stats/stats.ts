import type { DailyPlays, PlayRecord, Rankings, StreamActivity } from "~/models/stats/stats";
import { createInstanceQuery, getClient, type InstanceQuery } from "~/queries/instance-query";
import type { AppRuntime } from "~/runtime/app-runtime";

export const STREAM_POLL_INTERVAL_MS = 5_000;

export type PlayHistory = { days: DailyPlays[]; rankings: Rankings; recentPlays: PlayRecord[] };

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

export function getPlayHistoryQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<PlayHistory> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["playHistory"],
		fetchData: async (signal) => {
			const client = await getClient(runtime, instanceId, "stats");
			const [days, rankings, recentPlays] = await Promise.all([
				client.listDailyPlays(signal),
				client.getRankings(signal),
				client.listRecentPlays(signal),
			]);
			return { days, rankings, recentPlays };
		},
		isPersisted: true,
	});
}
