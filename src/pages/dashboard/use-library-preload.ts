import { router, useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { getTitlesQuery } from "~/queries/library/titles";
import { type AppRuntime, useRuntime } from "~/runtime/app-runtime";
import { filterEnabled, instancesAtom } from "~/state/instances";

/** The dashboard's first frame and its first requests come first. */
const PRELOAD_DELAY_MS = 100;

function hasCachedLibrary(runtime: AppRuntime): boolean {
	return filterEnabled(runtime.store.get(instancesAtom), "library").some(({ id }) =>
		runtime.queryClient.getQueryData(getTitlesQuery(runtime, id).queryKey),
	);
}

/** After a launch on the dashboard, renders the hidden Library tab from the cache, so that it opens at once. */
export function useLibraryPreload(): void {
	const runtime = useRuntime();
	const isFocused = useIsFocused();
	const [isDue, setIsDue] = useState(() => isFocused && hasCachedLibrary(runtime));
	if (isDue && !isFocused) setIsDue(false);
	useEffect(() => {
		if (!isDue) return;
		const timer = setTimeout(() => router.prefetch("/library"), PRELOAD_DELAY_MS);
		return () => clearTimeout(timer);
	}, [isDue]);
}
