import { ServiceError } from "~/api/http/service-error";
import { createTmdbClient, type TmdbClient } from "~/api/tmdb/client";
import type { AppRuntime } from "~/runtime/app-runtime";

export const TOKEN_SECRET_KEY = "tmdb.token";

export function createClientForToken(
	{ dependencies: { transport, tmdb } }: AppRuntime,
	token: string,
): TmdbClient {
	return createTmdbClient({ transport, apiUrl: tmdb.apiUrl, token });
}

export function readOwnToken({ dependencies }: AppRuntime): Promise<string | null> {
	return dependencies.secretStore.getSecret(TOKEN_SECRET_KEY).catch(() => null);
}

/** The user's own token takes precedence over the build's. Without either it throws `secrets_unavailable`. */
export async function getTmdbClient(runtime: AppRuntime): Promise<TmdbClient> {
	const token = (await readOwnToken(runtime)) ?? runtime.dependencies.tmdb.token;
	if (!token) throw new ServiceError("secrets_unavailable");
	return createClientForToken(runtime, token);
}
