/** A part of a list: at most `limit` items, after the first `offset`. */
export type ItemRange = { offset: number; limit: number };

/** `page` counts from 1. */
export type PageRequest = { page: number; pageSize: number };

export type Page<Item> = { items: Item[]; hasMore: boolean };

/**
 * The first `pageCount` pages of a list, joined. `items.length` does not imply `pageCount`, because
 * an adapter can filter a page and two pages can overlap.
 */
export type LoadedPages<Item> = Page<Item> & { pageCount: number };

export function toItemRange({ page, pageSize }: PageRequest): ItemRange {
	return { offset: (page - 1) * pageSize, limit: pageSize };
}

/** An insertion on the service shifts the offsets, so `nextPage` can repeat loaded items. Each is kept once. */
export function appendPage<Item>(
	loaded: LoadedPages<Item>,
	nextPage: Page<Item>,
	getItemKey: (item: Item) => string | number,
): LoadedPages<Item> {
	const itemsByKey = new Map(
		[...loaded.items, ...nextPage.items].map((item) => [getItemKey(item), item]),
	);
	return {
		items: [...itemsByKey.values()],
		hasMore: nextPage.hasMore,
		pageCount: loaded.pageCount + 1,
	};
}

export type PageSource<Item> = Page<Item> & {
	instanceId: string;
	/** A failed instance delivers no further page, so it does not limit the merged list. */
	hasFailed: boolean;
};

type MergedPages<Item> = {
	items: Item[];
	/** The instance whose next page extends `items`. Null at the end of the list. */
	nextInstanceId: string | null;
};

/**
 * Merges lists that are each sorted by `compareItems`. It omits every item that an unloaded page could
 * precede, so that a further page adds items only at the end.
 */
export function mergePages<Item>(
	sources: PageSource<Item>[],
	compareItems: (first: Item, second: Item) => number,
): MergedPages<Item> {
	let cutoff: { instanceId: string; item: Item } | undefined;
	for (const { instanceId, items, hasMore, hasFailed } of sources) {
		if (hasFailed || !hasMore) continue;
		const lastItem = items.at(-1);
		if (lastItem === undefined) return { items: [], nextInstanceId: instanceId };
		if (!cutoff || compareItems(lastItem, cutoff.item) < 0) cutoff = { instanceId, item: lastItem };
	}
	const items = sources
		.flatMap((source) => source.items)
		.filter((item) => !cutoff || compareItems(item, cutoff.item) <= 0)
		.sort(compareItems);
	return { items, nextInstanceId: cutoff?.instanceId ?? null };
}
