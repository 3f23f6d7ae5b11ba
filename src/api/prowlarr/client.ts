import type { IndexerManager } from "../capabilities/indexer-manager";
import type { Connection } from "../http/http-client";

export function createProwlarrClient(_connection: Connection): IndexerManager {
	throw new Error("createProwlarrClient is not implemented");
}
