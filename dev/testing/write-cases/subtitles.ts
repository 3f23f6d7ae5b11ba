import type { SubtitleItem, SubtitleKind } from "~/models/subtitles/subtitle";
import { getTargetKey } from "~/models/subtitles/subtitle";
import { runWrite } from "~/queries/create-write";
import { getPagedQuery } from "~/queries/paged-list";
import {
	downloadSubtitleWrite,
	searchAllSubtitlesWrite,
	searchLanguagesWrite,
	searchSeriesWrite,
} from "~/queries/subtitles/subtitle-writes";
import { getMissingSubtitleList, getSubtitleCandidatesQuery } from "~/queries/subtitles/subtitles";
import type { WriteReport } from "~/queries/write-report";
import type { AppRuntime } from "~/runtime/app-runtime";
import { observeValue, type WriteCase } from "../write-case";

/** A case on the first video of `kind`, which lacks Spanish and German. Each write finds Spanish. */
function createCase(
	write: WriteCase["write"],
	kind: SubtitleKind,
	sendWrite: (runtime: AppRuntime, item: SubtitleItem) => Promise<WriteReport>,
): WriteCase {
	return {
		write,
		fakes: ["bazarr"],
		requestPattern: /^(PATCH|POST) /,
		async prepare({ runtime, instanceIds: { bazarr } }) {
			const getQuery = (device: AppRuntime) =>
				getPagedQuery(device, getMissingSubtitleList(device, bazarr, kind));
			const [item] = (await runtime.queryClient.fetchQuery(getQuery(runtime))).items;
			if (!item) throw new Error(`The fake Bazarr lacks no subtitle of kind=${kind}`);
			const send = () => sendWrite(runtime, item);
			return {
				send,
				observed: observeValue(getQuery, ({ items }) =>
					items
						.find(({ target }) => getTargetKey(target) === getTargetKey(item.target))
						?.missing.map(({ code }) => code),
				),
				before: ["es", "de"],
				after: ["de"],
				hasOverlay: false,
				secondTap: { send, after: ["de"] },
			};
		},
	};
}

export const WRITE_CASES: WriteCase[] = [
	createCase(searchLanguagesWrite, "movie", (runtime, item) =>
		runWrite(runtime, searchLanguagesWrite, {
			item,
			languages: item.missing,
			controller: new AbortController(),
		}),
	),
	createCase(searchSeriesWrite, "series", (runtime, item) =>
		runWrite(runtime, searchSeriesWrite, { item, controller: new AbortController() }),
	),
	createCase(searchAllSubtitlesWrite, "movie", (runtime, { instanceId }) =>
		runWrite(runtime, searchAllSubtitlesWrite, { instanceId, kind: "movie" }),
	),
	createCase(downloadSubtitleWrite, "movie", async (runtime, item) => {
		const query = getSubtitleCandidatesQuery(runtime, item);
		const candidates = await runtime.queryClient.fetchQuery(query);
		const candidate = candidates.find(({ language }) => language.code === "es");
		if (!candidate) throw new Error("The fake Bazarr has no candidate with code=es");
		return runWrite(runtime, downloadSubtitleWrite, { item, candidate });
	}),
];
