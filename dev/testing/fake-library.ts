import type { FakeRadarr } from "../fake-servers/radarr/server";
import type { FakeStack } from "../fake-servers/stack";

/** The titles as the fake manager stores them. */
export function getLibrary(
	stack: FakeStack,
	name: "sonarr" | "radarr" | "radarr4k",
): FakeRadarr["library"] {
	return stack.getService<FakeRadarr>(name).library;
}
