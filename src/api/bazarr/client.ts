import {
	getLanguageKey,
	type SubtitleTarget,
	type TitleIdentity,
} from "~/models/subtitles/subtitle";
import { cacheVersion } from "../cached-version";
import type { SubtitleManager } from "../capabilities/subtitle-manager";
import { readNumber, readObject, readString } from "../http/decode";
import type { Connection } from "../http/http-client";
import { ServiceError } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";
import { BazarrApi } from "./api";
import { runJob } from "./jobs";
import {
	mapCandidate,
	mapEpisode,
	mapHealthIssue,
	mapLanguages,
	mapMissingEpisode,
	mapMovie,
} from "./mappers";
import { findServedManager, isSameMovie, isSameSeries } from "./matching";

const MISSING_PATHS = { movie: "/movies/wanted", series: "/episodes/wanted" } as const;

/** The route segment and the id parameters of a target. A list filter needs brackets in its name. */
function describeTarget({ titleId, episodeId }: SubtitleTarget) {
	return episodeId === null
		? { resource: "movies", ids: { radarrid: titleId }, filter: { "radarrid[]": titleId } }
		: {
				resource: "episodes",
				ids: { seriesid: titleId, episodeid: episodeId },
				filter: { "episodeid[]": episodeId },
			};
}

export function createBazarrClient(connection: Connection): SubtitleManager {
	const { instanceId } = connection;
	const api = new BazarrApi(connection);

	// `/system/status` also has the version, but waits up to a minute for an offline Sonarr or Radarr.
	const getVersion = cacheVersion(async (options) =>
		readString(readObject((await api.requestObject("/swagger.json", options)).info).version),
	);

	async function countMissing(path: string, signal?: AbortSignal): Promise<number> {
		return readNumber((await api.requestRows(path, { query: { length: 1 }, signal })).total);
	}

	async function getMovieSubtitles(movie: TitleIdentity, signal?: AbortSignal) {
		const { rows } = await api.requestRows("/movies", {
			query: { "radarrid[]": movie.remoteId },
			signal,
		});
		const row = rows.find((candidate) => isSameMovie(candidate, movie));
		return row ? { hasProfile: Boolean(row.profileId), items: [mapMovie(row, instanceId)] } : null;
	}

	async function getSeriesSubtitles(series: TitleIdentity, signal?: AbortSignal) {
		const options = { query: { "seriesid[]": series.remoteId }, signal };
		const [{ rows }, episodes] = await Promise.all([
			api.requestRows("/series", options),
			api.requestRows("/episodes", options),
		]);
		const row = rows.find((candidate) => isSameSeries(candidate, series));
		if (!row) return null;
		return {
			hasProfile: Boolean(row.profileId),
			items: episodes.rows.map((episode) => mapEpisode(episode, instanceId, series.title)),
		};
	}

	return {
		async getStatus(signal) {
			const badges = await api.requestObject("/badges", { signal });
			if (!("episodes" in badges && "movies" in badges))
				throw new ServiceError("wrong_application");
			return { version: await getVersion(signal) };
		},

		async listHealthIssues(signal) {
			const { rows } = await api.requestRows("/system/health", { signal });
			return rows.map((row) => mapHealthIssue(row, instanceId));
		},

		async getSummary(signal) {
			const [missingEpisodeCount, missingFilmCount] = await Promise.all([
				countMissing(MISSING_PATHS.series, signal),
				countMissing(MISSING_PATHS.movie, signal),
			]);
			return { missingEpisodeCount, missingFilmCount };
		},

		async findServedManagers(candidates, signal) {
			const settings = await api.requestObject("/system/settings", { signal });
			return (["movie", "series"] as const).flatMap(
				(kind) => findServedManager(settings, kind, candidates)?.instanceId ?? [],
			);
		},

		getTitleSubtitles: (title, signal) =>
			title.kind === "movie" ? getMovieSubtitles(title, signal) : getSeriesSubtitles(title, signal),

		async listMissing(kind, { offset, limit }, signal) {
			const query = { start: offset, length: limit };
			const { rows, total } = await api.requestRows(MISSING_PATHS[kind], { query, signal });
			const mapRow = kind === "movie" ? mapMovie : mapMissingEpisode;
			return {
				items: rows.map((row) => mapRow(row, instanceId)),
				hasMore: offset + limit < readNumber(total),
			};
		},

		async searchLanguages(target, languages, signal) {
			const { resource, ids, filter } = describeTarget(target);
			for (const { code, forced, hearingImpaired } of languages) {
				const form = { ...ids, language: code, forced, hi: hearingImpaired };
				await runJob(api, `/${resource}/subtitles`, { method: "PATCH", form, signal });
			}
			const [row] = (await api.requestRows(`/${resource}`, { query: filter, signal })).rows;
			if (!row) throw new ServiceError("not_found");
			const missingKeys = new Set(mapLanguages(row).missing.map(getLanguageKey));
			return languages.filter((language) => missingKeys.has(getLanguageKey(language)));
		},

		searchSeries: (seriesid, signal) =>
			runJob(api, "/series", {
				method: "PATCH",
				form: { seriesid, action: "search-missing" },
				signal,
			}),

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
			const { rows } = await api.requestRows(`/providers/${resource}`, options);
			return rows.map(mapCandidate).sort((left, right) => right.scorePercent - left.scorePercent);
		},

		downloadCandidate(target, candidate) {
			const { resource, ids } = describeTarget(target);
			return runJob(api, `/providers/${resource}`, {
				method: "POST",
				form: {
					...ids,
					provider: candidate.provider,
					subtitle: candidate.key,
					hi: candidate.hearingImpaired,
					forced: candidate.forced,
					original_format: candidate.originalFormat,
				},
			});
		},
	};
}
