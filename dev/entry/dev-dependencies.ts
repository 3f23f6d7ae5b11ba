import type { AppDependencies } from "~/platform/dependencies";
import { TEST_TMDB_TOKEN } from "../test-logins";

/** The dependencies that development and tests replace. `stackUrl` is the origin of the dev proxy. */
export function createDevOverrides(stackUrl: string) {
	return {
		// The default ports of a development machine belong to other programs.
		canProbe: (address) => address.startsWith(`${stackUrl}/`),
		backend: { url: `${stackUrl}/backend` },
		tmdb: {
			apiUrl: `${stackUrl}/tmdb/3`,
			imageUrl: `${stackUrl}/tmdb/t/p`,
			token: TEST_TMDB_TOKEN,
		},
	} satisfies Partial<AppDependencies>;
}
