import { t } from "~/i18n";
import { joinLabels } from "~/i18n/format";
import {
	getTargetKey,
	type SubtitleItem,
	type SubtitleLanguage,
} from "~/models/subtitles/subtitle";
import { showToast } from "~/primitives/toast";
import { changeSubtitles } from "~/queries/subtitles/subtitles";
import { useRuntime } from "~/runtime/app-runtime";
import { formatEpisode, formatLanguages } from "./format";
import { useCancellableSearch } from "./use-cancellable-search";

type SubtitleSearch = {
	isSearching: boolean;
	searchLanguages(languages: SubtitleLanguage[]): void;
	cancelSearch(): void;
};

function showOutcome(
	item: SubtitleItem,
	searched: SubtitleLanguage[],
	missing: SubtitleLanguage[],
): void {
	const found = searched.filter((language) => !missing.includes(language));
	const subject = joinLabels(item.title, formatEpisode(item));
	const notFoundText =
		missing.length > 0
			? t("subtitles.search.notFound", { languages: formatLanguages(missing) })
			: null;
	if (found.length > 0) {
		showToast({
			title: t("subtitles.search.found", { languages: formatLanguages(found) }),
			message: notFoundText ?? subject,
		});
	} else if (notFoundText) {
		showToast({
			tone: "warning",
			title: notFoundText,
			message: t("subtitles.search.tryManual", { title: subject }),
		});
	}
}

/** The automatic search of one film or episode. Its state outlives the row that started it. */
export function useSubtitleSearch(item: SubtitleItem): SubtitleSearch {
	const runtime = useRuntime();
	const mutationKey = [item.instanceId, "subtitleSearch", getTargetKey(item.target)];
	const { isSearching, startSearch, cancelSearch } = useCancellableSearch(mutationKey);
	const searchLanguages = (languages: SubtitleLanguage[]) =>
		startSearch(async (signal) => {
			const missing = await changeSubtitles(runtime, item.instanceId, (client) =>
				client.searchLanguages(item.target, languages, signal),
			);
			showOutcome(item, languages, missing);
		});
	return { isSearching, searchLanguages, cancelSearch };
}
