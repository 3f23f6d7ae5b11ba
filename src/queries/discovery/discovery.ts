import {
	type InfiniteData,
	type QueryKey,
	type UseInfiniteQueryResult,
	type UseQueryResult,
	useInfiniteQuery,
	useMutation,
	useQuery,
} from "@tanstack/react-query";
import type { TmdbClient } from "~/api/tmdb/client";
import {
	type Collection,
	type DiscoveryDetail,
	type DiscoveryKind,
	type DiscoveryTitle,
	type Genre,
	getTmdbKey,
	removeDuplicates,
	type TitleSelection,
	type TmdbImageSize,
	type TmdbReference,
} from "~/models/discovery/discovery";
import type { Person, PersonDetail } from "~/models/discovery/person";
import { HOUR_MS, MINUTE_MS } from "~/models/duration";
import type { Page } from "~/models/paging";
import { useIsVisible } from "~/queries/use-is-visible";
import { type AppRuntime, useRuntime } from "~/runtime/app-runtime";
import { createTmdbKey } from "./resources";
import { getTmdbClient, readOwnToken } from "./tmdb-client";

/** TMDB's data is not persisted, because its terms limit caching. */
const CACHE_TIMES = { staleTime: 30 * MINUTE_MS, gcTime: HOUR_MS };

export function refetchDiscovery({ queryClient }: AppRuntime): Promise<void> {
	return queryClient.invalidateQueries({ queryKey: createTmdbKey() });
}

/** Reads everything of TMDB that is on screen again. */
export function useDiscoveryRetry(): { retry(): void; isRetrying: boolean } {
	const runtime = useRuntime();
	const { mutate, isPending } = useMutation({ mutationFn: () => refetchDiscovery(runtime) });
	return { retry: () => mutate(), isRetrying: isPending };
}

export function useHasOwnToken(): boolean {
	const runtime = useRuntime();
	const { data = false } = useQuery({
		queryKey: createTmdbKey("hasOwnToken"),
		queryFn: async () => (await readOwnToken(runtime)) !== null,
	});
	return data;
}

function useTmdbQuery<Data>(
	queryKey: QueryKey,
	fetchData: (client: TmdbClient, signal: AbortSignal) => Promise<Data>,
): UseQueryResult<Data> {
	const runtime = useRuntime();
	return useQuery({
		queryKey,
		queryFn: async ({ signal }) => fetchData(await getTmdbClient(runtime), signal),
		subscribed: useIsVisible(),
		...CACHE_TIMES,
	});
}

function useTmdbPages<Item>(
	queryKey: QueryKey,
	fetchPage: (client: TmdbClient, page: number, signal: AbortSignal) => Promise<Page<Item>>,
	selectItems: (data: InfiniteData<Page<Item>>) => Item[],
): UseInfiniteQueryResult<Item[]> {
	const runtime = useRuntime();
	return useInfiniteQuery({
		queryKey,
		queryFn: async ({ pageParam, signal }) =>
			fetchPage(await getTmdbClient(runtime), pageParam, signal),
		initialPageParam: 1,
		getNextPageParam: (page, _pages, pageNumber) => (page.hasMore ? pageNumber + 1 : undefined),
		select: selectItems,
		subscribed: useIsVisible(),
		...CACHE_TIMES,
	});
}

function selectTitles({ pages }: InfiniteData<Page<DiscoveryTitle>>): DiscoveryTitle[] {
	return removeDuplicates(
		pages.flatMap((page) => page.items),
		getTmdbKey,
	);
}

function selectPeople({ pages }: InfiniteData<Page<Person>>): Person[] {
	return removeDuplicates(
		pages.flatMap((page) => page.items),
		({ personId }) => personId,
	);
}

export function useDiscoveryList(
	selection: TitleSelection,
): UseInfiniteQueryResult<DiscoveryTitle[]> {
	return useTmdbPages(
		createTmdbKey("list", selection),
		(client, page, signal) => client.listTitles(selection, page, signal),
		selectTitles,
	);
}

/** An empty `term` lists popular people. */
export function usePeople(term: string): UseInfiniteQueryResult<Person[]> {
	return useTmdbPages(
		createTmdbKey("people", term),
		(client, page, signal) => client.listPeople(term, page, signal),
		selectPeople,
	);
}

export function useGenres(kind: DiscoveryKind): UseQueryResult<Genre[]> {
	return useTmdbQuery(createTmdbKey("genres", kind), (client, signal) =>
		client.listGenres(kind, signal),
	);
}

export function useDiscoveryDetail({
	kind,
	tmdbId,
}: TmdbReference): UseQueryResult<DiscoveryDetail> {
	return useTmdbQuery(createTmdbKey("detail", kind, tmdbId), (client, signal) =>
		client.getDetail({ kind, tmdbId }, signal),
	);
}

export function useCollection(collectionId: number): UseQueryResult<Collection> {
	return useTmdbQuery(createTmdbKey("collection", collectionId), (client, signal) =>
		client.getCollection(collectionId, signal),
	);
}

export function usePerson(personId: number): UseQueryResult<PersonDetail> {
	return useTmdbQuery(createTmdbKey("person", personId), (client, signal) =>
		client.getPerson(personId, signal),
	);
}

export function useTmdbImageUrl(
	size: TmdbImageSize,
	path: string | null | undefined,
): string | null {
	const { imageUrl } = useRuntime().dependencies.tmdb;
	return path ? `${imageUrl}/${size}${path}` : null;
}
