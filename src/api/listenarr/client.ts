import type { LibraryManager } from "../capabilities/library-manager";
import type { Connection } from "../http/http-client";

export function createListenarrClient(_connection: Connection): LibraryManager {
	throw new Error("createListenarrClient is not implemented");
}
