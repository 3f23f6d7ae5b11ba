/** The fields of Prowlarr's own responses that the app reads. A search result is a `ReleaseWire`. */

export type IndexerWire = {
	id: number;
	name: string;
	enable: boolean;
	protocol: "torrent" | "usenet";
	privacy: "public" | "semiPrivate" | "private";
};

export type IndexerStatusWire = { indexerId: number; disabledTill: string };

export type IndexerUsageWire = {
	indexerId: number;
	numberOfGrabs: number;
	averageResponseTime: number;
};

export type IndexerStatsWire = { indexers: IndexerUsageWire[] };

export type TestFailureWire = { errorMessage: string; isWarning: boolean };
