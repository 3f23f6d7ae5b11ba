import {
	type ImageLocation,
	type MediaFile,
	TITLE_STATUSES,
	type TitleStatus,
} from "~/models/library/title";
import {
	isObject,
	type JsonObject,
	readArray,
	readFileName,
	readNumber,
	readOptionalString,
	readString,
} from "../http/decode";
import { readQualityName } from "./release";

export function findImage(raw: JsonObject, coverType: string): JsonObject | undefined {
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
	raw: JsonObject,
	coverType: string,
	fileName = coverType,
): ImageLocation | null {
	const image = findImage(raw, coverType);
	if (!image) return null;
	const url = readString(image.url);
	const queryIndex = url.indexOf("?");
	const extension = typeof image.extension === "string" ? image.extension : ".jpg";
	return `${directory}/${readNumber(raw.id)}/${fileName}${extension}${queryIndex < 0 ? "" : url.slice(queryIndex)}`;
}

export function readTitleStatus(value: unknown): TitleStatus | null {
	const status = value as TitleStatus;
	return TITLE_STATUSES.includes(status) ? status : null;
}

export function mapMediaFile(raw: JsonObject): MediaFile {
	return {
		quality: readQualityName(raw.quality),
		sizeBytes: readNumber(raw.size),
		name: readOptionalString(readFileName(raw.relativePath ?? raw.path)),
	};
}
