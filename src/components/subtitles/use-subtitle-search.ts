import { t } from "~/i18n";
import {
	getSubtitleItemKey,
	type SubtitleItem,
	type SubtitleLanguage,
} from "~/models/subtitles/subtitle";
import { showToast } from "~/primitives/toast";
import {
	type CancellableSearch,
	searchLanguagesWrite,
	searchSeriesWrite,
} from "~/queries/subtitles/subtitle-writes";
import { usePendingInputs, useWrite } from "~/queries/use-write";

type SearchState = { isSearching: boolean; cancelSearch(): void };

/** `pendingSearches` comes from the mutation cache, so a search outlives the row that started it. */
function getSearchState(pendingSearches: CancellableSearch[]): SearchState {
	return {
		isSearching: pendingSearches.length > 0,
		cancelSearch() {
			if (pendingSearches.length === 0) return;
			for (const { controller } of pendingSearches) controller.abort();
			showToast({
				tone: "neutral",
				title: t("subtitles.search.cancelled"),
				message: t("subtitles.search.cancelledMessage"),
			});
		},
	};
}

/** The automatic search of one movie or episode. */
export function useSubtitleSearch(
	item: SubtitleItem,
): SearchState & { searchLanguages(languages: SubtitleLanguage[]): void } {
	const { send } = useWrite(searchLanguagesWrite);
	const pendingSearches = usePendingInputs(searchLanguagesWrite).filter(
		(search) => getSubtitleItemKey(search.item) === getSubtitleItemKey(item),
	);
	return {
		...getSearchState(pendingSearches),
		searchLanguages: (languages) => send({ item, languages, controller: new AbortController() }),
	};
}

/** The automatic search of the whole series of the episode `item`. */
export function useSeriesSearch(item: SubtitleItem): SearchState & { searchSeries(): void } {
	const { send } = useWrite(searchSeriesWrite);
	const pendingSearches = usePendingInputs(searchSeriesWrite).filter(
		({ item: { instanceId, target } }) =>
			instanceId === item.instanceId && target.titleId === item.target.titleId,
	);
	return {
		...getSearchState(pendingSearches),
		searchSeries: () => send({ item, controller: new AbortController() }),
	};
}
