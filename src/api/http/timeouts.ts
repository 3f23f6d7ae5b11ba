export const TIMEOUT_MS = {
	/** Status checks and ordinary calls. */
	default: 10_000,
	/** Calls that wait for indexers, subtitle providers or a metadata service. */
	search: 180_000,
	/** A complete library list. */
	library: 300_000,
} as const;
