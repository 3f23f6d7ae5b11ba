import type { SubtitleManager } from "../capabilities/subtitle-manager";
import type { Connection } from "../http/http-client";

export function createBazarrClient(_connection: Connection): SubtitleManager {
	throw new Error("createBazarrClient is not implemented");
}
