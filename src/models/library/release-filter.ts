import type { DownloadProtocol, Release } from "./release";

/** A null field does not filter. */
export type ReleaseFilter = {
	text: string;
	isApprovedOnly: boolean;
	isFreeleechOnly: boolean;
	isPack: boolean | null;
	indexerName: string | null;
	protocol: DownloadProtocol | null;
	quality: string | null;
	language: string | null;
};

export const EMPTY_RELEASE_FILTER: ReleaseFilter = {
	text: "",
	isApprovedOnly: false,
	isFreeleechOnly: false,
	isPack: null,
	indexerName: null,
	protocol: null,
	quality: null,
	language: null,
};

/** Release names separate words with dots, dashes and underscores, and users type spaces. */
function splitWords(text: string): string[] {
	return text
		.normalize("NFKD")
		.replace(/[\u0300-\u036f'’]/g, "")
		.toLowerCase()
		.split(/[\s._-]+/)
		.filter((word) => word !== "");
}

function hasEveryWord({ title, customFormats }: Release, words: string[]): boolean {
	const text = splitWords([title, ...customFormats].join(" ")).join("");
	return words.every((word) => text.includes(word));
}

export function filterReleases(releases: Release[], filter: ReleaseFilter): Release[] {
	const words = splitWords(filter.text);
	const { isApprovedOnly, isFreeleechOnly, isPack, indexerName, protocol, quality, language } =
		filter;
	return releases.filter(
		(release) =>
			(!isApprovedOnly || release.rejections.length === 0) &&
			(!isFreeleechOnly || release.flags.includes("freeleech")) &&
			(isPack === null || release.isPack === isPack) &&
			(indexerName === null || release.indexerName === indexerName) &&
			(protocol === null || release.protocol === protocol) &&
			(quality === null || release.quality === quality) &&
			(language === null || release.languages.includes(language)) &&
			(words.length === 0 || hasEveryWord(release, words)),
	);
}

/** The distinct values of one field, in the order in which they first occur. */
export function listFieldValues<Value>(
	releases: Release[],
	getValues: (release: Release) => Value | Value[] | null,
): Value[] {
	return [...new Set(releases.flatMap((release) => getValues(release) ?? []))];
}
