/** A part of a list: at most `limit` items, after the first `offset`. */
export type ItemRange = { offset: number; limit: number };

export type Page<Item> = { items: Item[]; hasMore: boolean };
