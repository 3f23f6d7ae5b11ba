import { isVersionAtLeast } from "~/models/instances/version";
import { getLanguageKey, type SubtitleTarget } from "~/models/subtitles/subtitle";
import type { SubtitleSearches } from "../capabilities/subtitle-manager";
import { readString } from "../http/decode";
import { ServiceError } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";
import { readBack } from "../read-back";
import type { BazarrApi } from "./api";
import { assertJobSucceeded, type Job, runJob } from "./jobs";
import { mapCandidate, mapLanguages } from "./mappers";
import type { CandidateWire, HistoryWire, LanguageNameWire, VideoWire } from "./wire-types";

const MANUAL_DOWNLOAD_ACTION = 2;

/** From 1.6.0 a search keeps this name only when it ends before it has opened the video file. */
const UNSTARTED_SEARCH_NAME = "Searching subtitles";

/** The route segment and the id parameters of a target. A list filter needs brackets in its name. */
function describeTarget({ titleId, episodeId }: SubtitleTarget) {
	return episodeId === null
		? {
				resource: "movies",
				ids: { radarrid: titleId },
				listFilter: { "radarrid[]": titleId },
			}
		: {
				resource: "episodes",
				ids: { seriesid: titleId, episodeid: episodeId },
				listFilter: { "episodeid[]": episodeId },
			};
}

export function createSearchOperations(
	api: BazarrApi,
	getVersion: () => Promise<string>,
): SubtitleSearches {
	async function assertVideoWasRead(job: Job | undefined): Promise<void> {
		if (job?.name === UNSTARTED_SEARCH_NAME && isVersionAtLeast(await getVersion(), "1.6.0"))
			throw new ServiceError("no_effect", { reason: "subtitle_video_unreadable" });
	}

	async function countMissingLanguages(seriesId: number, signal?: AbortSignal): Promise<number> {
		const options = { query: { "seriesid[]": seriesId }, signal };
		const { rows } = await api.requestRows<VideoWire>("/episodes", options);
		return rows.flatMap((row) => mapLanguages(row).missing).length;
	}

	async function countManualDownloads(target: SubtitleTarget): Promise<number> {
		const { resource, ids } = describeTarget(target);
		const { rows } = await api.requestRows<HistoryWire>(`/${resource}/history`, { query: ids });
		return rows.filter(({ action }) => action === MANUAL_DOWNLOAD_ACTION).length;
	}

	return {
		async searchLanguages(target, languages, signal) {
			const { resource, ids, listFilter } = describeTarget(target);
			for (const { code, forced, hearingImpaired } of languages) {
				const form = { ...ids, language: code, forced, hi: hearingImpaired };
				const options = { method: "PATCH", form, signal } as const;
				const job = await runJob(api, "languageSearch", `/${resource}/subtitles`, options);
				assertJobSucceeded(job);
				await assertVideoWasRead(job);
			}
			const { rows } = await readBack(() =>
				api.requestRows<VideoWire>(`/${resource}`, { query: listFilter }),
			);
			if (!rows[0]) throw new ServiceError("not_found");
			const missingKeys = new Set(mapLanguages(rows[0]).missing.map(getLanguageKey));
			return languages.filter((language) => missingKeys.has(getLanguageKey(language)));
		},

		async searchSeries(seriesid, signal) {
			const earlierCount = await countMissingLanguages(seriesid, signal);
			const form = { seriesid, action: "search-missing" };
			assertJobSucceeded(
				await runJob(api, "seriesSearch", "/series", { method: "PATCH", form, signal }),
			);
			const missingCount = await readBack(() => countMissingLanguages(seriesid));
			return { foundCount: Math.max(0, earlierCount - missingCount), missingCount };
		},

		async searchAllMissing(kind) {
			await api.request(kind === "movie" ? "/movies" : "/series", {
				method: "PATCH",
				form: { action: "search-wanted" },
				timeoutMs: TIMEOUT_MS.search,
			});
		},

		async listCandidates(target, signal) {
			const { resource, ids } = describeTarget(target);
			const options = { query: ids, timeoutMs: TIMEOUT_MS.search, signal };
			const [{ rows }, languages] = await Promise.all([
				api.requestRows<CandidateWire>(`/providers/${resource}`, options),
				api.requestObjects<LanguageNameWire>("/system/languages", { signal }),
			]);
			const namesByCode = new Map(
				languages.map(({ code2, name }) => [readString(code2), readString(name)]),
			);
			return rows
				.map((row) => mapCandidate(row, namesByCode))
				.sort((left, right) => right.scorePercent - left.scorePercent);
		},

		// A new history record confirms the download. The language list cannot, because the language can already be present.
		async downloadCandidate(target, candidate) {
			const { resource, ids } = describeTarget(target);
			const earlierCount = await countManualDownloads(target);
			const job = await runJob(api, "manualDownload", `/providers/${resource}`, {
				method: "POST",
				form: {
					...ids,
					provider: candidate.provider,
					subtitle: candidate.key,
					hi: candidate.language.hearingImpaired,
					forced: candidate.language.forced,
					original_format: candidate.originalFormat,
				},
			});
			if ((await readBack(() => countManualDownloads(target))) > earlierCount) return;
			assertJobSucceeded(job);
			throw new ServiceError("no_effect", { reason: "subtitle_not_saved" });
		},
	};
}
