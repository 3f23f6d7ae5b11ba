import type { StatsProvider } from "../capabilities/stats-provider";
import type { Connection } from "../http/http-client";

export function createTautulliClient(_connection: Connection): StatsProvider {
	throw new Error("createTautulliClient is not implemented");
}
