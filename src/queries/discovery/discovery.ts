import {
	type InfiniteData,
	type UseInfiniteQueryResult,
	type UseQueryResult,
	useInfiniteQuery,
	useQuery,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { ServiceError } from "~/api/http/service-error";
import { createTmdbClient, type TmdbClient } from "~/api/tmdb/client";
import {
	type DiscoveryDetail,
	type DiscoveryList,
	type DiscoveryTitle,
	removeDuplicateTitles,
	type TmdbImageSize,
	type TmdbReference,
} from "~/models/discovery/discovery";
import { HOUR_MS, MINUTE_MS } from "~/models/duration";
import type { Page } from "~/models/paging";
import { type AppRuntime, useRuntime } from "~/runtime/app-runtime";

const TMDB_KEY = "tmdb";
const TOKEN_SECRET_KEY = "tmdb.token";

/** TMDB's data stays in memory only, and for this long. */
const CACHE_TIMES = { staleTime: 30 * MINUTE_MS, gcTime: HOUR_MS };

function createClient(
	{ dependencies: { transport, tmdb } }: AppRuntime,
	token: string,
): TmdbClient {
	return createTmdbClient({ transport, apiUrl: tmdb.apiUrl, token });
}

function readOwnToken({ dependencies }: AppRuntime): Promise<string | null> {
	return dependencies.secretStore.getSecret(TOKEN_SECRET_KEY).catch(() => null);
}

/** The user's own token takes precedence over the build's. Without either it throws `secrets_unavailable`. */
async function getTmdbClient(runtime: AppRuntime): Promise<TmdbClient> {
	const token = (await readOwnToken(runtime)) ?? runtime.dependencies.tmdb.token;
	if (!token) throw new ServiceError("secrets_unavailable");
	return createClient(runtime, token);
}

export function refetchDiscovery({ queryClient }: AppRuntime): Promise<void> {
	return queryClient.invalidateQueries({ queryKey: [TMDB_KEY] });
}

/** Saves the token only after TMDB has accepted it. */
export async function saveOwnToken(runtime: AppRuntime, token: string): Promise<void> {
	await createClient(runtime, token).validateToken();
	await runtime.dependencies.secretStore.setSecret(TOKEN_SECRET_KEY, token);
	runtime.queryClient.resetQueries({ queryKey: [TMDB_KEY] });
}

export async function removeOwnToken(runtime: AppRuntime): Promise<void> {
	await runtime.dependencies.secretStore.removeSecret(TOKEN_SECRET_KEY);
	runtime.queryClient.resetQueries({ queryKey: [TMDB_KEY] });
}

export function useHasOwnToken(): boolean {
	const runtime = useRuntime();
	const { data = false } = useQuery({
		queryKey: [TMDB_KEY, "hasOwnToken"],
		queryFn: async () => (await readOwnToken(runtime)) !== null,
	});
	return data;
}

function selectTitles({ pages }: InfiniteData<Page<DiscoveryTitle>>): DiscoveryTitle[] {
	return removeDuplicateTitles(pages.flatMap((page) => page.items));
}

export function useDiscoveryList(list: DiscoveryList): UseInfiniteQueryResult<DiscoveryTitle[]> {
	const runtime = useRuntime();
	return useInfiniteQuery({
		queryKey: [TMDB_KEY, "list", list],
		queryFn: async ({ pageParam, signal }) =>
			(await getTmdbClient(runtime)).listTitles(list, pageParam, signal),
		initialPageParam: 1,
		getNextPageParam: (page, _pages, pageNumber) => (page.hasMore ? pageNumber + 1 : undefined),
		select: selectTitles,
		subscribed: useIsFocused(),
		...CACHE_TIMES,
	});
}

export function useDiscoveryDetail({
	kind,
	tmdbId,
}: TmdbReference): UseQueryResult<DiscoveryDetail> {
	const runtime = useRuntime();
	return useQuery({
		queryKey: [TMDB_KEY, "detail", kind, tmdbId],
		queryFn: async ({ signal }) =>
			(await getTmdbClient(runtime)).getDetail({ kind, tmdbId }, signal),
		subscribed: useIsFocused(),
		...CACHE_TIMES,
	});
}

export function useTmdbImageUrl(
	size: TmdbImageSize,
	path: string | null | undefined,
): string | null {
	const { imageUrl } = useRuntime().dependencies.tmdb;
	return path ? `${imageUrl}/${size}${path}` : null;
}
