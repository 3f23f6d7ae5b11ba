/** The query keys of the stats domain, after the instance id. */
export type StatsResource = ["streamActivity"] | ["playHistory"];
