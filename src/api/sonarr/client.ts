import type { LibraryManager } from "../capabilities/library-manager";
import type { Connection } from "../http/http-client";

export function createSonarrClient(_connection: Connection): LibraryManager {
	throw new Error("createSonarrClient is not implemented");
}
