import type { ImageLocation, NamedOption, TitleKind } from "./title";

export type LookupTarget = "titles" | "albums";

/** A title that a manager's metadata search found. */
export type LookupResult = {
	instanceId: string;
	kind: TitleKind;
	externalId: string;
	tmdbId: number | null;
	title: string;
	year: number | null;
	overview: string;
	/** Network, studio, disambiguation or authors. */
	credit: string | null;
	poster: ImageLocation | null;
	/** The title's id when this instance already has it. */
	libraryId: number | null;
	/**
	 * Set when the result is one album. `externalId` and `title` are then the album's, and `libraryId` is
	 * the id of its artist once the album is monitored. An id is null when the instance lacks that record.
	 */
	album?: { albumId: number | null; artistId: number | null; artistExternalId: string };
	/** Metadata that the same client needs to add the title. Other code does not read it. */
	addMetadata: Record<string, unknown>;
};

export type RootFolder = { path: string; freeBytes: number | null };

export type AddFieldKey =
	| "monitor"
	| "seriesType"
	| "seasonFolder"
	| "minimumAvailability"
	| "metadataProfile"
	| "languageProfile";

/** A choice that an application requires when adding. */
export type AddField = {
	key: AddFieldKey;
	/** `name` is the server's own label. Without one, `value` is an enum value that the app translates. */
	options: { value: string; name: string | null }[];
	defaultValue: string;
};

export type AddOptions = {
	qualityProfiles: NamedOption[];
	rootFolders: RootFolder[];
	fields: AddField[];
};

export type AddChoices = {
	qualityProfileId: number;
	rootFolderPath: string;
	fields: Partial<Record<AddFieldKey, string>>;
	/** Absent for no tags. */
	tagIds?: number[];
	searchNow: boolean;
};
