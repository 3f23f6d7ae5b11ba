import type { TitleIdentity } from "~/models/subtitles/subtitle";
import { cacheVersion } from "../cached-version";
import type { SubtitleManager } from "../capabilities/subtitle-manager";
import { readNumber, readObject, readString } from "../http/decode";
import type { Connection } from "../http/http-client";
import { ServiceError } from "../http/service-error";
import { BazarrApi } from "./api";
import { mapEpisode, mapHealthIssue, mapMissingEpisode, mapMovie } from "./mappers";
import { findServedManager, isSameMovie, isSameSeries } from "./matching";
import { createSearchOperations } from "./searches";
import type {
	BadgesWire,
	EpisodeWire,
	HealthWire,
	MissingEpisodeWire,
	MovieWire,
	SeriesWire,
	SettingsWire,
	SwaggerInfoWire,
	SwaggerWire,
} from "./wire-types";

const MISSING_PATHS = { movie: "/movies/wanted", series: "/episodes/wanted" } as const;

export function createBazarrClient(connection: Connection): SubtitleManager {
	const { instanceId } = connection;
	const api = new BazarrApi(connection);

	// `/system/status` also has the version, but waits up to a minute for an offline Sonarr or Radarr.
	const getVersion = cacheVersion(async (options) =>
		readString(
			readObject<SwaggerInfoWire>(
				(await api.requestObject<SwaggerWire>("/swagger.json", options)).info,
			).version,
		),
	);

	async function countMissing(path: string, signal?: AbortSignal): Promise<number> {
		return readNumber((await api.requestRows(path, { query: { length: 1 }, signal })).total);
	}

	async function getMovieSubtitles(movie: TitleIdentity, signal?: AbortSignal) {
		const { rows } = await api.requestRows<MovieWire>("/movies", {
			query: { "radarrid[]": movie.remoteId },
			signal,
		});
		const row = rows.find((candidate) => isSameMovie(candidate, movie));
		return row ? { hasProfile: Boolean(row.profileId), items: [mapMovie(row, instanceId)] } : null;
	}

	async function getSeriesSubtitles(series: TitleIdentity, signal?: AbortSignal) {
		const options = { query: { "seriesid[]": series.remoteId }, signal };
		const [{ rows }, episodes] = await Promise.all([
			api.requestRows<SeriesWire>("/series", options),
			api.requestRows<EpisodeWire>("/episodes", options),
		]);
		const row = rows.find((candidate) => isSameSeries(candidate, series));
		if (!row) return null;
		return {
			hasProfile: Boolean(row.profileId),
			items: episodes.rows.map((episode) => mapEpisode(episode, instanceId, series.title)),
		};
	}

	return {
		...createSearchOperations(api, getVersion),

		async getStatus(signal) {
			const badges = await api.requestObject<BadgesWire>("/badges", { signal });
			if (!("episodes" in badges && "movies" in badges))
				throw new ServiceError("wrong_application");
			return { version: await getVersion(signal) };
		},

		async listHealthIssues(signal) {
			const { rows } = await api.requestRows<HealthWire>("/system/health", { signal });
			return rows.map((row) => mapHealthIssue(row, instanceId));
		},

		async getSummary(signal) {
			const [missingEpisodeCount, missingMovieCount] = await Promise.all([
				countMissing(MISSING_PATHS.series, signal),
				countMissing(MISSING_PATHS.movie, signal),
			]);
			return { missingEpisodeCount, missingMovieCount };
		},

		async findServedManagers(candidates, signal) {
			const settings = await api.requestObject<SettingsWire>("/system/settings", { signal });
			return (["movie", "series"] as const).flatMap(
				(kind) => findServedManager(settings, kind, candidates)?.instanceId ?? [],
			);
		},

		getTitleSubtitles: (title, signal) =>
			title.kind === "movie" ? getMovieSubtitles(title, signal) : getSeriesSubtitles(title, signal),

		async listMissing(kind, { offset, limit }, signal) {
			const query = { start: offset, length: limit };
			const { rows, total } = await api.requestRows<MovieWire & MissingEpisodeWire>(
				MISSING_PATHS[kind],
				{ query, signal },
			);
			const mapRow = kind === "movie" ? mapMovie : mapMissingEpisode;
			return {
				items: rows.map((row) => mapRow(row, instanceId)),
				hasMore: offset + limit < readNumber(total),
			};
		},
	};
}
