import type { StatsPeriod } from "~/models/stats/stats";

/** The query keys of the stats domain, after the instance id. */
export type StatsResource =
	["streamActivity"] | ["dailyPlays", StatsPeriod] | ["rankings", StatsPeriod] | ["recentPlays"];
