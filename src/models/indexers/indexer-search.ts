export const SEARCH_CATEGORIES = ["movies", "series", "audio", "books", "software"] as const;

export type SearchCategory = (typeof SEARCH_CATEGORIES)[number];

/** A null `category` or `indexerId` means all. */
export type SearchFilter = { category: SearchCategory | null; indexerId: number | null };

export const NO_SEARCH_FILTER: SearchFilter = { category: null, indexerId: null };
