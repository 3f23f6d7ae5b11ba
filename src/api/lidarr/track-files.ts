import { groupBy } from "~/models/group-by";
import type { LibraryFile } from "~/models/library/library-file";
import type { TitleScope } from "~/models/library/title";
import { readNumber } from "../http/decode";
import type { ServarrApi } from "../servarr/api";
import { mapLibraryFile } from "../servarr/files";
import { mapCoveredPart } from "./mappers";
import type { AlbumWire, TrackFileWire, TrackWire } from "./wire-types";

export async function listTrackFiles(
	api: ServarrApi,
	scope: TitleScope,
	signal?: AbortSignal,
): Promise<LibraryFile[]> {
	const artistQuery = { artistId: scope.titleId };
	const query = scope.type === "group" ? { albumId: scope.groupId } : artistQuery;
	const [files, tracks, albums] = await Promise.all([
		api.requestObjects<TrackFileWire>("/trackfile", { query, signal }),
		api.requestObjects<TrackWire>("/track", { query, signal }),
		api.requestObjects<AlbumWire>("/album", { query: artistQuery, signal }),
	]);
	const tracksByFileId = groupBy(tracks, ({ trackFileId }) => readNumber(trackFileId));
	const libraryFiles = files.map((raw) =>
		mapLibraryFile(raw, {
			parts: (tracksByFileId.get(readNumber(raw.id)) ?? []).map(mapCoveredPart),
			isMonitored: albums.some(({ id, monitored }) => id === raw.albumId && monitored === true),
		}),
	);
	if (scope.type !== "part") return libraryFiles;
	return libraryFiles.filter(({ parts }) => parts.some(({ id }) => id === scope.partId));
}
