import type { LookupResult } from "~/models/library/lookup";
import type { ImageLocation, Title, TitleDetail } from "~/models/library/title";
import { EMPTY_TITLE_METADATA } from "~/models/library/title-metadata";
import {
	type JsonObject,
	readBoolean,
	readFileName,
	readNumber,
	readObjects,
	readOptionalString,
	readPositiveNumber,
	readString,
	readStrings,
	readYear,
	type Unverified,
} from "../http/decode";
import { API_PREFIX } from "./api";
import type { BookFileWire, BookSearchResultWire, BookWire } from "./wire-types";

const MAX_CODE_POINT = 0x10ffff;
const HTML_ENTITIES: Record<string, string> = {
	"&amp;": "&",
	"&lt;": "<",
	"&gt;": ">",
	"&quot;": '"',
	"&apos;": "'",
	"&nbsp;": " ",
};

/** Stored instants are UTC but can lack the `Z`. */
export function readInstant(value: unknown): string {
	const text = readString(value);
	const hasZone = text.endsWith("Z") || text.includes("+", 11) || text.includes("-", 11);
	return text === "" || hasZone ? text : `${text}Z`;
}

function decodeEntity(entity: string): string {
	// `&#233;` gives "0233" and `&#xe9;` gives "0xe9", both of which `Number` reads.
	const codePoint = entity.startsWith("&#") ? Number(`0${entity.slice(2, -1)}`) : Number.NaN;
	return codePoint <= MAX_CODE_POINT
		? String.fromCodePoint(codePoint)
		: (HTML_ENTITIES[entity] ?? entity);
}

/** Descriptions contain simple HTML. The result is only ever shown as text. */
function readDescription(value: unknown): string {
	return readString(value)
		.replace(/<\/p>\s*/gi, "\n\n")
		.replace(/<br\s*\/?>/gi, "\n")
		.replace(/<\/?[a-z][^<>]*>/gi, "")
		.replace(/&#?\w+;/g, decodeEntity)
		.trim();
}

/** An absolute `imageUrl` points to a third-party host, so the instance's image route is used instead. */
function readCover(raw: Unverified<BookWire>): ImageLocation | null {
	const imageUrl = readString(raw.imageUrl);
	if (imageUrl.startsWith("/")) return imageUrl;
	const asin = readOptionalString(raw.asin);
	return imageUrl && asin ? `${API_PREFIX}/images/${encodeURIComponent(asin)}` : null;
}

function isPublished(raw: Unverified<BookWire>): boolean {
	return readString(raw.publishedDate).slice(0, 10) <= new Date().toISOString();
}

export function readAuthors(raw: Unverified<BookWire>): string {
	return readStrings(raw.authors).join(", ");
}

export function mapBook(instanceId: string, raw: Unverified<BookWire>): Title {
	const monitored = readBoolean(raw.monitored);
	// A book from before Listenarr tracked files separately has only `filePath`.
	const hasFile = readNumber(raw.fileCount) > 0 || readString(raw.filePath) !== "";
	const isIncomplete = !hasFile && isPublished(raw);
	return {
		instanceId,
		remoteId: readNumber(raw.id),
		kind: "audiobook",
		externalId: readOptionalString(raw.asin),
		tmdbId: null,
		title: readString(raw.title),
		year: readYear(raw.publishYear ?? raw.publishedDate),
		poster: readCover(raw),
		monitored,
		hasFile,
		isIncomplete,
		isMissing: monitored && isIncomplete,
		sizeBytes: readNumber(raw.fileSize),
		addedAt: readInstant(raw.added),
		searchAlias: readOptionalString(readAuthors(raw)),
		rating: null,
		status: null,
		nextReleaseAt: null,
		genres: readStrings(raw.genres),
		qualityProfileId: readPositiveNumber(raw.qualityProfileId),
		tagIds: [],
		rootFolderPath: null,
		fileQuality: null,
		isCutoffUnmet: raw.status === "quality-mismatch",
	};
}

export function mapBookDetail(instanceId: string, raw: Unverified<BookWire>): TitleDetail {
	const files = readObjects<BookFileWire>(raw.files).map((file) => ({
		quality: readOptionalString(file.format)?.toUpperCase() ?? null,
		sizeBytes: readNumber(file.size),
		name: readOptionalString(readFileName(file.path)),
	}));
	const fileSize = files.reduce((total, file) => total + file.sizeBytes, 0) || raw.fileSize;
	const book = mapBook(instanceId, { ...raw, fileCount: files.length, fileSize });
	return {
		...book,
		overview: readDescription(raw.description),
		backdrop: null,
		credit: readOptionalString(readAuthors(raw)),
		runtimeMinutes: readPositiveNumber(raw.runtime),
		directory: readOptionalString(raw.basePath),
		metadata: { ...EMPTY_TITLE_METADATA, webPath: `/audiobooks/${book.remoteId}` },
		settings: {},
		groups: [],
		files,
	};
}

function readNames(value: unknown): string[] {
	return readStrings(readObjects(value).map(({ name }) => name));
}

/** A search result has another shape than the `metadata` that adding requires. */
function createAddMetadata(raw: Unverified<BookSearchResultWire>): JsonObject {
	const { asin, title, subtitle, description, imageUrl, publisher, language, region } = raw;
	const [series] = readObjects(raw.series);
	return {
		...{ asin, title, subtitle, description, imageUrl, publisher, language, region },
		authors: readNames(raw.authors),
		narrators: readNames(raw.narrators),
		genres: readNames(raw.genres),
		series: series?.name,
		seriesNumber: series?.position?.toString(),
		isbn: readStrings([raw.isbn].flat()),
		publishedDate: raw.releaseDate,
		publishYear: readYear(raw.releaseDate)?.toString(),
		runtime: raw.lengthMinutes,
	};
}

export function mapSearchResult(
	instanceId: string,
	raw: Unverified<BookSearchResultWire>,
	libraryBook: Title | undefined,
): LookupResult {
	return {
		instanceId,
		kind: "audiobook",
		externalId: readString(raw.asin),
		tmdbId: null,
		title: readString(raw.title),
		year: readYear(raw.releaseDate),
		overview: readDescription(raw.description),
		credit: readOptionalString(readNames(raw.authors).join(", ")),
		poster: libraryBook ? libraryBook.poster : readOptionalString(raw.imageUrl),
		libraryId: libraryBook?.remoteId ?? null,
		addMetadata: createAddMetadata(raw),
	};
}
