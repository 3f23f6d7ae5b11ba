/** The query keys of the indexers domain, after the instance id. */
export type IndexerResource = ["indexers"] | ["indexerUsage"];
