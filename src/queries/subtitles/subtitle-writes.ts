import type { SeriesSearchResult, SubtitleManager } from "~/api/capabilities/subtitle-manager";
import { t } from "~/i18n";
import { joinLabels } from "~/i18n/format";
import { formatEpisode, formatLanguage, formatLanguages } from "~/i18n/format-subtitles";
import {
	getSubtitleItemKey,
	type SubtitleCandidate,
	type SubtitleItem,
	type SubtitleKind,
	type SubtitleLanguage,
} from "~/models/subtitles/subtitle";
import { createWrite, type WriteMessage } from "~/queries/create-write";
import { getClient } from "~/queries/instance-query";
import { createQueryKey } from "~/queries/query-keys";
import type { WriteStep } from "~/queries/write-steps";
import type { AppRuntime } from "~/runtime/app-runtime";

/** Aborting ends the wait and the remaining requests. Bazarr completes a job that it has accepted. */
export type CancellableSearch = { item: SubtitleItem; controller: AbortController };

function createSubtitleStep<Value>(
	runtime: AppRuntime,
	instanceId: string,
	itemKey: string,
	change: (client: SubtitleManager) => Promise<Value>,
): WriteStep<Value> {
	return {
		instanceId,
		itemKeys: [itemKey],
		invalidatedKeys: (["titleSubtitles", "missingSubtitles", "summary"] as const).map(
			(resourceName) => createQueryKey(instanceId, resourceName),
		),
		send: async () => change(await getClient(runtime, instanceId, "subtitles")),
	};
}

type LanguageSearch = CancellableSearch & { languages: SubtitleLanguage[] };

function describeLanguageSearch(
	{ item, languages }: LanguageSearch,
	[missing = []]: SubtitleLanguage[][],
): WriteMessage {
	const found = languages.filter((language) => !missing.includes(language));
	const subject = joinLabels(item.title, formatEpisode(item));
	const notFoundText = t("subtitles.search.notFound", { languages: formatLanguages(missing) });
	if (found.length === 0) {
		const message = t("subtitles.search.tryManual", { title: subject });
		return { tone: "warning", title: notFoundText, message };
	}
	return {
		title: t("subtitles.search.found", { languages: formatLanguages(found) }),
		message: missing.length > 0 ? notFoundText : subject,
	};
}

/** The automatic search of one movie or episode. Its value lists the languages that are still missing. */
export const searchLanguagesWrite = createWrite<LanguageSearch, SubtitleLanguage[]>({
	name: "subtitles.searchLanguages",
	getSteps: (runtime, { item, languages, controller }) => [
		createSubtitleStep(runtime, item.instanceId, getSubtitleItemKey(item), (client) =>
			client.searchLanguages(item.target, languages, controller.signal),
		),
	],
	describeSuccess: describeLanguageSearch,
});

function describeSeriesSearch({ foundCount, missingCount }: SeriesSearchResult): WriteMessage {
	return {
		tone: foundCount === 0 && missingCount > 0 ? "warning" : "success",
		title: t("subtitles.search.foundCount", { count: foundCount }),
		message: t("subtitles.search.missingCount", { count: missingCount }),
	};
}

/** Searches the whole series of the episode `item`. */
export const searchSeriesWrite = createWrite<CancellableSearch, SeriesSearchResult>({
	name: "subtitles.searchSeries",
	getSteps: (runtime, { item: { instanceId, target }, controller }) => [
		createSubtitleStep(
			runtime,
			instanceId,
			`seriesSubtitles/${instanceId}/${target.titleId}`,
			(client) => client.searchSeries(target.titleId, controller.signal),
		),
	],
	describeSuccess: (_input, [result]) => (result ? describeSeriesSearch(result) : null),
});

export const searchAllSubtitlesWrite = createWrite<{ instanceId: string; kind: SubtitleKind }>({
	name: "subtitles.searchAll",
	getSteps: (runtime, { instanceId, kind }) => [
		createSubtitleStep(runtime, instanceId, `allSubtitles/${instanceId}/${kind}`, (client) =>
			client.searchAllMissing(kind),
		),
	],
	describeSuccess: () => ({
		title: t("subtitles.search.allStarted"),
		message: t("subtitles.search.allStartedMessage"),
	}),
});

export const downloadSubtitleWrite = createWrite<{
	item: SubtitleItem;
	candidate: SubtitleCandidate;
}>({
	name: "subtitles.download",
	getSteps: (runtime, { item, candidate }) => [
		createSubtitleStep(runtime, item.instanceId, getSubtitleItemKey(item), (client) =>
			client.downloadCandidate(item.target, candidate),
		),
	],
	describeSuccess: ({ candidate }) => ({
		title: t("subtitles.manual.saved", { language: formatLanguage(candidate.language) }),
	}),
});
