import type { QueryClient } from "@tanstack/react-query";
import { getAgeMs } from "~/models/clock";

/** TanStack Query keeps data fresh while `dataUpdatedAt` is in the future, as after the clock is set back. */
export function invalidateFutureQueries(queryClient: QueryClient): void {
	queryClient.invalidateQueries(
		{ predicate: ({ state }) => !Number.isFinite(getAgeMs(state.dataUpdatedAt)) },
		{ cancelRefetch: false },
	);
}
