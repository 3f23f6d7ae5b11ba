import { Hono } from "hono";
import type { IndexerUsageWire } from "~/api/servarr/wire/backlog";
import { formatProwlarrIndexer } from "../service-references";

export type FakeManagerIndexer = IndexerUsageWire & {
	id: number;
	name: string;
	protocol: "usenet" | "torrent";
};

/** The indexers of the releases in `manager/releases.ts`. */
export function createManagerIndexers(): FakeManagerIndexer[] {
	const usage = { enableRss: true, enableAutomaticSearch: true };
	return [
		{ id: 1, name: "Paper Trail", protocol: "usenet", tags: [], ...usage },
		{ id: 2, name: "Open Harbor", protocol: "torrent", tags: [], ...usage },
	];
}

export function createIndexerRoutes(indexers: FakeManagerIndexer[]): Hono {
	return new Hono().get("/indexer", ({ json }) =>
		json(
			indexers.map((indexer) => ({
				...indexer,
				...formatProwlarrIndexer(indexer.name, indexer.id),
			})),
		),
	);
}
