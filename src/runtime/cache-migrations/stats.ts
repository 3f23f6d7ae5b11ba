import { createQueryKey, parseQueryKey } from "~/queries/query-keys";
import { type CacheEntry, type CacheMigration, createDataMigration } from "./cache-migration";

const FORMAT_1_PERIOD_DAYS = 30;

type Format1PlayHistory = { days: unknown; rankings: { films: unknown }; recentPlays: unknown };

function splitPlayHistory({ queryKey, data }: CacheEntry<Format1PlayHistory>): CacheEntry[] {
	const { instanceId } = parseQueryKey(queryKey);
	const { films: movies, ...otherRankings } = data.rankings;
	return [
		{ queryKey: createQueryKey(instanceId, "dailyPlays", FORMAT_1_PERIOD_DAYS), data: data.days },
		{
			queryKey: createQueryKey(instanceId, "rankings", FORMAT_1_PERIOD_DAYS),
			data: { ...otherRankings, movies },
		},
		{ queryKey: createQueryKey(instanceId, "recentPlays"), data: data.recentPlays },
	];
}

export const STATS_MIGRATIONS: CacheMigration[] = [
	{ resource: "playHistory", migrateEntry: splitPlayHistory },
	createDataMigration("streamActivity", (activity: { streams: object[] }) => ({
		...activity,
		streams: activity.streams.map((stream) => ({ ...stream, sessionId: null, detail: null })),
	})),
];
