import type { Title } from "~/models/library/title";
import {
	type DiscoveryDetail,
	findLibraryEntries,
	getExternalId,
	normalizeTmdbToken,
} from "./discovery";

const SERIES = { kind: "series", tmdbId: 10, tvdbId: 70 } as DiscoveryDetail;

test.each([
	["an equal TMDB id", { kind: "series", tmdbId: 10, externalId: "1" }, 1],
	["only an equal TVDB id", { kind: "series", tmdbId: null, externalId: "70" }, 1],
	["an equal id of the other kind", { kind: "movie", tmdbId: 10, externalId: "10" }, 0],
])("compares a library entry with %s", (_name, title, expectedCount) => {
	expect(findLibraryEntries([title as Title], SERIES)).toHaveLength(expectedCount);
});

test("does not match two titles that both lack an external id", () => {
	const title = { kind: "series", tmdbId: null, externalId: null } as Title;
	expect(findLibraryEntries([title], { ...SERIES, tvdbId: null })).toEqual([]);
});

test("never gives Sonarr the TMDB id of a series", () => {
	expect(getExternalId({ ...SERIES, tvdbId: null })).toBeNull();
});

test.each([" eyJ.abc\n", "Bearer eyJ.abc", "eyJ.\nabc"])("reads the pasted token %j", (input) => {
	expect(normalizeTmdbToken(input)).toBe("eyJ.abc");
});
