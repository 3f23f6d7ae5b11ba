import type { LibraryManager } from "../capabilities/library-manager";
import type { Connection } from "../http/http-client";

export function createRadarrClient(_connection: Connection): LibraryManager {
	throw new Error("createRadarrClient is not implemented");
}
