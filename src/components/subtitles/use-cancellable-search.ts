import { type MutationKey, useIsMutating, useMutation } from "@tanstack/react-query";
import { t } from "~/i18n";
import { showToast } from "~/primitives/toast";
import { useRuntime } from "~/runtime/app-runtime";

type SearchTask = (signal: AbortSignal) => Promise<void>;

type SearchRun = { task: SearchTask; controller: AbortController };

type CancellableSearch = {
	isSearching: boolean;
	startSearch(task: SearchTask): void;
	/** Ends the wait and the requests that remain. Bazarr completes a job that it has accepted. */
	cancelSearch(): void;
};

/** The state is in the mutation cache, so it outlives the component that started the search. */
export function useCancellableSearch(mutationKey: MutationKey): CancellableSearch {
	const { queryClient } = useRuntime();
	const { mutate } = useMutation({
		mutationKey,
		mutationFn: ({ task, controller }: SearchRun) => task(controller.signal),
	});

	function cancelSearch(): void {
		const mutations = queryClient.getMutationCache().findAll({ mutationKey, status: "pending" });
		for (const { state } of mutations) (state.variables as SearchRun).controller.abort();
		if (mutations.length > 0)
			showToast({
				tone: "neutral",
				title: t("subtitles.search.cancelled"),
				message: t("subtitles.search.cancelledMessage"),
			});
	}

	return {
		isSearching: useIsMutating({ mutationKey }) > 0,
		startSearch: (task) => mutate({ task, controller: new AbortController() }),
		cancelSearch,
	};
}
