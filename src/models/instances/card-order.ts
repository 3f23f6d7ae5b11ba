/** Sorts `items` by the index of their id in `orderedIds`. The others follow in their own order. */
export function sortByIds<Item>(
	items: Item[],
	orderedIds: string[],
	getId: (item: Item) => string,
): Item[] {
	const getIndex = (item: Item) => {
		const index = orderedIds.indexOf(getId(item));
		return index === -1 ? orderedIds.length : index;
	};
	return [...items].sort((first, second) => getIndex(first) - getIndex(second));
}

/** Moves `id` by `offset` positions. */
export function moveId(ids: string[], id: string, offset: number): string[] {
	const otherIds = ids.filter((other) => other !== id);
	const index = Math.max(0, ids.indexOf(id) + offset);
	return [...otherIds.slice(0, index), id, ...otherIds.slice(index)];
}
