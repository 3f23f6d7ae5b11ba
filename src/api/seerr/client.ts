import type { RequestManager } from "../capabilities/request-manager";
import type { Connection } from "../http/http-client";

export function createSeerrClient(_connection: Connection): RequestManager {
	throw new Error("createSeerrClient is not implemented");
}
