import type { CalendarEntry } from "~/models/calendar-entry";
import type { AddField, AddFieldKey } from "~/models/lookup";
import type { ImageLocation, MediaFile, NamedOption, Title } from "~/models/title";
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

/** Servarr uses 0 for an unknown id, year or runtime. */
export function readPositiveNumber(value: unknown): number | null {
	const number = readNumber(value);
	return number > 0 ? number : null;
}

/** The `YYYY-MM-DD` of a calendar date that is serialized as an instant. */
export function readCalendarDate(value: unknown): string | null {
	const text = readString(value);
	return text.length >= 10 ? text.slice(0, 10) : null;
}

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

export function mapMediaFile(raw: JsonObject): MediaFile {
	return {
		quality: readQualityName(raw.quality),
		sizeBytes: readNumber(raw.size),
		name: readOptionalString(readFileName(raw.relativePath ?? raw.path)),
	};
}

export function mapNamedOption(raw: JsonObject): NamedOption {
	return { id: readNumber(raw.id), name: readString(raw.name ?? raw.label) };
}

/** The first of `values` is the default. */
export function createEnumField(key: AddFieldKey, values: [string, ...string[]]): AddField {
	return { key, options: values.map((value) => ({ value, name: null })), defaultValue: values[0] };
}

/** The first of `profiles` is the default. */
export function createProfileField(key: AddFieldKey, profiles: NamedOption[]): AddField {
	const options = profiles.map(({ id, name }) => ({ value: String(id), name }));
	return { key, options, defaultValue: options[0]?.value ?? "" };
}

export function createCalendarEntry(
	{ instanceId, remoteId, kind, externalId, title, poster }: Title,
	entry: Pick<CalendarEntry, "id" | "subject" | "time" | "hasFile">,
): CalendarEntry {
	return { instanceId, titleId: remoteId, kind, externalId, parentTitle: title, poster, ...entry };
}
