import {
	type ImageLocation,
	type MediaFile,
	TITLE_STATUSES,
	type TitleStatus,
} from "~/models/library/title";
import type { Rating, RatingSource } from "~/models/library/title-metadata";
import {
	isObject,
	readArray,
	readFileName,
	readNumber,
	readObject,
	readOptionalString,
	readPositiveNumber,
	readString,
	type Unverified,
} from "../http/decode";
import { readQualityName } from "./release";
import type { ImageWire, RatingWire } from "./wire/common";
import type { FileWire } from "./wire/files";

type RawImageOwner = Unverified<{ id: number; images: ImageWire[] }>;

export function findImage(
	raw: RawImageOwner,
	coverType: string,
): Unverified<ImageWire> | undefined {
	for (const image of readArray(raw.images)) {
		if (isObject(image) && image.coverType === coverType) return image;
	}
	return undefined;
}

/**
 * The path of an image on the `mediacover` route, which accepts the API key; `images[].url` does not.
 * `fileName` has no extension. The query of `url` changes with the image, so it is kept as a cache key.
 */
export function getCoverPath(
	directory: string,
	raw: RawImageOwner,
	coverType: string,
	fileName = coverType,
): ImageLocation | null {
	const image = findImage(raw, coverType);
	if (!image) return null;
	const url = readString(image.url);
	const queryIndex = url.indexOf("?");
	const extension = typeof image.extension === "string" ? image.extension : ".jpg";
	const query = queryIndex < 0 ? "" : url.slice(queryIndex);
	// `join` returns one flat string. In V8, a template would retain a node per part in every title.
	return [directory, readNumber(raw.id), fileName + extension + query].join("/");
}

export function readTitleStatus(value: unknown): TitleStatus | null {
	const status = value as TitleStatus;
	return TITLE_STATUSES.includes(status) ? status : null;
}

export function mapMediaFile(raw: Unverified<FileWire>): MediaFile {
	return {
		quality: readQualityName(raw.quality),
		sizeBytes: readNumber(raw.size),
		name: readOptionalString(readFileName(raw.relativePath ?? raw.path)),
	};
}

/** Omits a source without a rating, which managers report as 0. */
export function readRatings(ratingsBySource: [RatingSource, unknown][]): Rating[] {
	return ratingsBySource.flatMap(([source, rating]) => {
		const value = readPositiveNumber(readObject<RatingWire>(rating).value);
		return value === null ? [] : [{ source, value }];
	});
}
