import { groupBy } from "~/models/group-by";
import type { Episode } from "~/models/library/episode";
import type { LibraryFile } from "~/models/library/library-file";
import type { TitleScope } from "~/models/library/title";
import {
	readNumber,
	readObject,
	readOptionalString,
	readPositiveNumber,
	readString,
	type Unverified,
} from "../http/decode";
import type { ServarrApi } from "../servarr/api";
import { findImage } from "../servarr/fields";
import { mapLibraryFile } from "../servarr/files";
import type { FileWire } from "../servarr/wire/files";
import { mapCoveredEpisode, mapEpisode } from "./mappers";
import type { EpisodeWire } from "./wire-types";

type RawEpisode = Unverified<EpisodeWire>;

export function mapEpisodeDetail(raw: RawEpisode): Episode {
	return {
		...mapEpisode(raw),
		seasonNumber: readNumber(raw.seasonNumber),
		absoluteNumber: readPositiveNumber(raw.absoluteEpisodeNumber),
		overview: readString(raw.overview),
		still: readOptionalString(findImage(raw, "screenshot")?.remoteUrl),
		lastSearchedAt: readOptionalString(raw.lastSearchTime),
	};
}

/** In episode order, each with its `episodeFile`. Without `seasonNumber` it lists every season. */
export async function listRawEpisodes(
	api: ServarrApi,
	{ seriesId, seasonNumber }: { seriesId: number; seasonNumber?: number },
	signal?: AbortSignal,
): Promise<RawEpisode[]> {
	const query = { seriesId, seasonNumber, includeEpisodeFile: true };
	const episodes = await api.requestObjects<EpisodeWire>("/episode", { query, signal });
	// Versions before 4.0.9 ignore `includeEpisodeFile`.
	const lacksFiles = episodes.some(({ hasFile, episodeFile }) => hasFile && !episodeFile);
	const files = lacksFiles
		? await api.requestObjects<FileWire>("/episodefile", { query: { seriesId }, signal })
		: [];
	const filesById = new Map(files.map((file) => [file.id, file]));
	return episodes
		.sort((first, second) => readNumber(first.episodeNumber) - readNumber(second.episodeNumber))
		.map((raw) => ({ episodeFile: filesById.get(raw.episodeFileId), ...raw }));
}

/** The episode and the others in the same file, each with that `episodeFile`. */
async function listEpisodesOfFile(
	api: ServarrApi,
	episodeId: number,
	signal?: AbortSignal,
): Promise<RawEpisode[]> {
	const episode = await api.requestObject<EpisodeWire>(`/episode/${episodeId}`, { signal });
	const episodeFileId = readNumber(episode.episodeFileId);
	if (episodeFileId === 0) return [];
	const query = { episodeFileId };
	const episodes = await api.requestObjects<EpisodeWire>("/episode", { query, signal });
	return episodes.map((raw) => ({ ...raw, episodeFile: episode.episodeFile }));
}

export async function listEpisodeFiles(
	api: ServarrApi,
	scope: TitleScope,
	signal?: AbortSignal,
): Promise<LibraryFile[]> {
	const seasonNumber = scope.type === "group" ? scope.groupId : undefined;
	const episodes =
		scope.type === "part"
			? await listEpisodesOfFile(api, scope.partId, signal)
			: await listRawEpisodes(api, { seriesId: scope.titleId, seasonNumber }, signal);
	const episodesByFileId = groupBy(
		episodes.filter(({ episodeFile }) => episodeFile),
		({ episodeFileId }) => readNumber(episodeFileId),
	);
	return [...episodesByFileId.values()].map((fileEpisodes) =>
		mapLibraryFile(readObject<FileWire>(fileEpisodes[0]?.episodeFile), {
			parts: fileEpisodes.map(mapCoveredEpisode),
			isMonitored: fileEpisodes.some(({ monitored }) => monitored === true),
		}),
	);
}
