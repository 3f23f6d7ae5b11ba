import type { Title } from "~/models/library/title";
import {
	readArray,
	readBoolean,
	readNumber,
	readObject,
	readOptionalString,
	readPositiveNumber,
	readString,
	readStrings,
	type Unverified,
} from "../http/decode";
import { readTitleStatus } from "./fields";
import type { LibraryFieldsWire, RatingWire } from "./wire/common";

type ContainerWire = LibraryFieldsWire & { status: string; genres: string[]; ratings: RatingWire };

/** The values that Sonarr and Lidarr report under different field names. */
type ContainerFields = Pick<
	Title,
	| "kind"
	| "externalId"
	| "tmdbId"
	| "title"
	| "year"
	| "poster"
	| "sizeBytes"
	| "nextReleaseAt"
	| "storedSeasons"
> & { fileCount: number; expectedFileCount: number };

/** Maps a series or an artist: a title whose files are episodes or tracks. */
export function mapContainerTitle(
	instanceId: string,
	raw: Unverified<ContainerWire>,
	{ fileCount, expectedFileCount, ...fields }: ContainerFields,
): Title {
	const monitored = readBoolean(raw.monitored);
	const isIncomplete = expectedFileCount > fileCount;
	return {
		instanceId,
		remoteId: readNumber(raw.id),
		...fields,
		monitored,
		hasFile: fileCount > 0,
		isIncomplete,
		isMissing: monitored && isIncomplete,
		addedAt: readString(raw.added),
		searchAlias: null,
		rating: readPositiveNumber(readObject<RatingWire>(raw.ratings).value),
		status: readTitleStatus(raw.status),
		genres: readStrings(raw.genres),
		qualityProfileId: readPositiveNumber(raw.qualityProfileId),
		tagIds: readArray(raw.tags).map(readNumber),
		rootFolderPath: readOptionalString(raw.rootFolderPath),
		fileQuality: null,
		isCutoffUnmet: false,
	};
}
