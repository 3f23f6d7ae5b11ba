import type { ImageWire, LibraryFieldsWire, QualityWire } from "~/api/servarr/wire/common";
import type { FileWire, MediaInfoWire } from "~/api/servarr/wire/files";
import { getArtworkUrl } from "../catalog/artwork";
import type { CatalogTitle } from "../catalog/catalog";
import { pickInteger } from "../catalog/random";
import type { FakeContext } from "../fake-service";
import type { FakeEvent } from "../manager/activity";
import { formatInstant } from "../manager/dates";
import { type FakeItem, type FakeLibrary, type FakeTitle, isCutoffUnmet } from "../manager/library";
import { getTitlePath, listRecordedFiles } from "../manager/library-files";
import { createNotFoundError, getById } from "./errors";
import type { Query, Resource, Selection, ServarrDefinition } from "./manager-definition";

export const LANGUAGES = [{ id: 1, name: "English" }];

export const VIDEO_HISTORY_TYPES: ServarrDefinition["historyTypes"] = {
	grabbed: { name: "grabbed", code: 1 },
	imported: { name: "downloadFolderImported", code: 3 },
	failed: { name: "downloadFailed", code: 4 },
};

export function serializeQuality(name: string): QualityWire {
	return {
		quality: { id: pickInteger(name, 1, 9999), name },
		revision: { version: 1, real: 0, isRepack: false },
	};
}

/** `titleId` is undefined for a lookup result, whose `url` needs the web login. */
export function serializeImages(
	context: FakeContext,
	catalog: CatalogTitle,
	titleId?: number,
): ImageWire[] {
	if (!catalog.hasArtwork) return [];
	const directory = titleId ? `/MediaCover/${titleId}` : `/MediaCoverProxy/${catalog.tmdbId}`;
	const shapes = {
		poster: catalog.kind === "artist" ? "cover" : "poster",
		fanart: "backdrop",
	} as const;
	return Object.entries(shapes).map(([coverType, shape]) => ({
		coverType,
		url: `${directory}/${coverType}.jpg?lastWrite=63870000000${catalog.tmdbId}`,
		remoteUrl: getArtworkUrl(context, catalog.title, shape),
	}));
}

export function serializeLibraryFields(context: FakeContext, title: FakeTitle): LibraryFieldsWire {
	const { id, monitored, qualityProfileId, rootFolderPath, tags } = title;
	return {
		...{ id, monitored, qualityProfileId, rootFolderPath, tags },
		path: getTitlePath(title),
		added: formatInstant(title.addedAt),
		images: serializeImages(context, title.catalog, id),
	};
}

export function getVideoMediaInfo({ quality }: FakeItem): MediaInfoWire {
	const isUltraHd = quality.endsWith("2160p");
	return {
		videoCodec: isUltraHd ? "HEVC" : "x264",
		videoDynamicRangeType: isUltraHd ? "DV HDR10" : "",
		resolution: isUltraHd ? "3840x1600" : "1920x800",
		audioCodec: isUltraHd ? "TrueHD Atmos" : "DTS",
		audioChannels: isUltraHd ? 7.1 : 5.1,
		audioLanguages: "eng/fre",
		subtitles: "eng/fre/spa",
	};
}

export function serializeFiles(
	title: FakeTitle,
	item: FakeItem,
	mediaInfo: MediaInfoWire,
): FileWire[] {
	return listRecordedFiles(title, item).map(({ id, relativePath, sizeBytes }) => ({
		id,
		relativePath,
		path: `${getTitlePath(title)}/${relativePath}`,
		size: sizeBytes,
		dateAdded: formatInstant(title.addedAt),
		releaseGroup: "LUMEN",
		languages: LANGUAGES,
		quality: serializeQuality(item.quality),
		qualityCutoffNotMet: isCutoffUnmet(title.definition, item),
		customFormats: [{ id: 1, name: "Tier 1 group" }],
		customFormatScore: 1650,
		mediaInfo,
	}));
}

/** The `lastSearchTime` of an episode, a movie or an album. */
export function formatLastSearch(item: FakeItem | undefined): string | undefined {
	return item?.lastSearchAt === undefined ? undefined : formatInstant(item.lastSearchAt);
}

/** A page past the end repeats the last page. */
export function serializePage<Row>(
	rows: Row[],
	query: Query,
	serializeRow: (row: Row) => Resource,
): Resource {
	const pageSize = Number(query.pageSize ?? 10);
	const page = Math.min(Number(query.page ?? 1), Math.max(1, Math.ceil(rows.length / pageSize)));
	const records = rows.slice((page - 1) * pageSize, page * pageSize).map(serializeRow);
	return { page, pageSize, totalRecords: rows.length, records };
}

/** The webhook fields that describe the download. */
export function serializeWebhookRelease({ release, downloadId }: FakeEvent): Resource {
	const { quality, name, indexer, sizeBytes, protocol } = release;
	return {
		release: { quality, releaseTitle: name, indexer, size: sizeBytes },
		downloadClient: protocol === "usenet" ? "SABnzbd" : "qBittorrent",
		downloadId,
	};
}

/** Answers the current request with 404 when no item has this id. */
export function getItem(
	library: FakeLibrary,
	itemId: unknown,
): { title: FakeTitle; item: FakeItem } {
	const match = library.findByItemId(itemId);
	if (!match) throw createNotFoundError();
	return match;
}

/** `ids` is one id, an array of ids or undefined. */
export function selectByItemIds(library: FakeLibrary, ids: unknown): Selection[] {
	return [ids ?? []].flat().map((id) => {
		const { title, item } = getItem(library, id);
		return { title, items: [item] };
	});
}

/** `ids` is one id, an array of ids or undefined. */
export function selectByTitleIds(library: FakeLibrary, ids: unknown): Selection[] {
	return [ids ?? []].flat().map((id) => {
		const title = getById(library.titles, id);
		return { title, items: title.items };
	});
}

export function listMonitoredItems(
	library: FakeLibrary,
	start: number,
	end: number,
): { title: FakeTitle; item: FakeItem }[] {
	return library
		.listItems()
		.filter(
			({ title, item }) =>
				title.monitored && item.monitored && item.releasesAt >= start && item.releasesAt <= end,
		);
}
