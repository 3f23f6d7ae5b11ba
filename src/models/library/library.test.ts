import fc from "fast-check";
import { createTitle } from "../../../dev/testing/create-title";
import { type LibraryEntry, mergeLibraries, rankMatches, searchEntries } from "./library";
import { filterEntries, listMatchingCopies, mergeOptions, NO_FILTER } from "./library-filter";
import { findLetterIndex, getDefaultSort, sortEntries } from "./library-sort";

const BY_TITLE = getDefaultSort("title");

function createEntries(...names: string[]) {
	return mergeLibraries([names.map((title, remoteId) => createTitle({ title, remoteId }))]);
}

function listNames(entries: LibraryEntry[]) {
	return entries.map(({ copies }) => copies[0].title);
}

describe("mergeLibraries", () => {
	test("joins a title that two instances share", () => {
		const main = createTitle({ externalId: "603" });
		const uhd = createTitle({ externalId: "603", instanceId: "uhd", remoteId: 9 });
		expect(mergeLibraries([[main], [uhd]]).map(({ copies }) => copies)).toEqual([[main, uhd]]);
	});

	test("keeps titles without an external id apart", () => {
		expect(mergeLibraries([[createTitle()], [createTitle({ instanceId: "uhd" })]])).toHaveLength(2);
	});

	test("keeps two titles of one instance apart although their external ids are equal", () => {
		const editions = [1, 2].map((remoteId) => createTitle({ externalId: "B01", remoteId }));
		expect(mergeLibraries([editions, []])).toHaveLength(2);
	});

	test("keeps different kinds apart although their external ids are equal", () => {
		const artist = createTitle({ externalId: "1", kind: "artist" });
		const book = createTitle({ externalId: "1", kind: "audiobook", instanceId: "books" });
		expect(mergeLibraries([[artist], [book]])).toHaveLength(2);
	});

	test("lists the other instances while one has no data", () => {
		expect(listNames(mergeLibraries([undefined, [createTitle()]]))).toEqual(["Low Tide"]);
	});

	test("counts each instance's missing titles as that instance does", () => {
		const library = fc.array(
			fc.record({ externalId: fc.constantFrom(null, "1", "2", "3"), isMissing: fc.boolean() }),
		);
		fc.assert(
			fc.property(fc.array(library, { minLength: 1, maxLength: 4 }), (records) => {
				const libraries = records.map((titles, index) =>
					titles.map((title, remoteId) =>
						createTitle({ ...title, remoteId, instanceId: `${index}` }),
					),
				);
				const entries = mergeLibraries(libraries);
				for (const [index, titles] of libraries.entries()) {
					const filter = { ...NO_FILTER, status: "missing", instanceId: `${index}` } as const;
					expect(filterEntries(entries, filter)).toHaveLength(
						titles.filter(({ isMissing }) => isMissing).length,
					);
				}
			}),
			{ seed: 1 },
		);
	});
});

describe("sortEntries", () => {
	test("ignores case, accents, punctuation and a leading article", () => {
		const entries = createEntries("Zinc", "The Fog", "Élan", "an Owl", "'Ember", "Øst", "Theory");
		expect(listNames(sortEntries(entries, BY_TITLE))).toEqual([
			"Élan",
			"'Ember",
			"The Fog",
			"Øst",
			"an Owl",
			"Theory",
			"Zinc",
		]);
	});

	test.each([
		["ignores only an English article", ["À bout de souffle", "Boat", "The Fog", "Thé au harem"]],
		["keeps initials that spell an article", ["A.I. Rising", "Boat", "Ice"]],
		["orders numbers by value", ["9", "12 Keys", "300", "Rocket 2", "Rocket 10"]],
		["ignores leading symbols", ["(500) Days", "... And Tide", "*batteries", "#Home"]],
	])("%s", (_behaviour, expected) => {
		const entries = createEntries(...[...expected].reverse());
		expect(listNames(sortEntries(entries, BY_TITLE))).toEqual(expected);
	});

	describe.each([
		["size", { sizeBytes: 2e9 }, { sizeBytes: 10e9 }, { sizeBytes: 0 }],
		["year", { year: 1984 }, { year: 2021 }, { year: null }],
		["rating", { rating: 6.1 }, { rating: 8 }, { rating: null }],
		[
			"nextRelease",
			{ nextReleaseAt: "2027-01-02T20:00:00Z" },
			{ nextReleaseAt: "2027-03-01T20:00:00Z" },
			{},
		],
	] as const)("by %s", (field, low, high, absent) => {
		const entries = mergeLibraries([
			[
				createTitle({ title: "Absent", ...absent }),
				createTitle({ title: "High", ...high }),
				createTitle({ title: "Low", ...low }),
			],
		]);

		test.each([
			[false, ["Low", "High", "Absent"]],
			[true, ["High", "Low", "Absent"]],
		])("puts a title without a value last when isDescending=%s", (isDescending, expected) => {
			expect(listNames(sortEntries(entries, { field, isDescending }))).toEqual(expected);
		});
	});

	test("orders equal names by year", () => {
		const entries = mergeLibraries([[2021, 1984].map((year) => createTitle({ year }))]);
		expect(sortEntries(entries, BY_TITLE).map(({ copies }) => copies[0].year)).toEqual([
			1984, 2021,
		]);
	});

	test("dates a shared title by its latest addition", () => {
		const entries = mergeLibraries([
			[
				createTitle({ title: "Recent", addedAt: "2026-03-01T00:00:00Z" }),
				createTitle({ title: "Undated", addedAt: "" }),
				createTitle({ title: "Shared", externalId: "1", addedAt: "2020-01-01T00:00:00Z" }),
			],
			[createTitle({ externalId: "1", instanceId: "uhd", addedAt: "2026-04-01T00:00:00Z" })],
		]);
		expect(listNames(sortEntries(entries, getDefaultSort("added")))).toEqual([
			"Shared",
			"Recent",
			"Undated",
		]);
	});

	test("sizes a shared title by the copies that pass the filter", () => {
		const entries = mergeLibraries([
			[
				createTitle({ title: "Shared", externalId: "1", instanceId: "main", sizeBytes: 5 }),
				createTitle({ title: "Single", instanceId: "main", sizeBytes: 10 }),
			],
			[createTitle({ externalId: "1", instanceId: "uhd", sizeBytes: 50 })],
		]);
		const filter = { ...NO_FILTER, instanceId: "main" };
		expect(listNames(sortEntries(entries, getDefaultSort("size"), filter))).toEqual([
			"Single",
			"Shared",
		]);
	});

	test("reverses the order on request", () => {
		expect(
			listNames(sortEntries(createEntries("B", "C", "D"), { ...BY_TITLE, isDescending: true })),
		).toEqual(["D", "C", "B"]);
	});
});

describe("findLetterIndex", () => {
	const entries = createEntries("12 Keys", "The Boat", "Bridge", "Dust", "千と千尋");

	test.each([
		["#", false, "12 Keys"],
		["B", false, "The Boat"],
		["C", false, "Dust"],
		["Z", false, "千と千尋"],
		["B", true, "Bridge"],
		["C", true, "Bridge"],
		["#", true, "12 Keys"],
	])("%s with isDescending=%s leads to %s", (letter, isDescending, expected) => {
		const sorted = sortEntries(entries, { field: "title", isDescending });
		expect(listNames(sorted)[findLetterIndex(sorted, letter, isDescending)]).toBe(expected);
	});
});

describe("filters", () => {
	test("a shared title stands only for its copies that pass the filter", () => {
		const missing = createTitle({ externalId: "1", instanceId: "uhd", isMissing: true });
		const entries = mergeLibraries([[createTitle({ externalId: "1" })], [missing]]);
		const filter = { ...NO_FILTER, status: "missing" } as const;
		expect(entries.flatMap((entry) => listMatchingCopies(entry, filter))).toEqual([missing]);
	});

	test.each([
		[{ status: "monitored" }, ["Artist"]],
		[{ status: "unmonitored" }, ["Book"]],
		[{ status: "cutoffUnmet" }, ["Artist"]],
		[{ kind: "audiobook" }, ["Book"]],
		[{ genre: "Jazz" }, ["Artist"]],
		[{ titleStatus: "ended" }, ["Artist"]],
		[{ tag: { name: "keep", idsByInstance: { main: 3 } } }, ["Artist"]],
	] as const)("%j keeps %j", (filter, expected) => {
		const entries = mergeLibraries([
			[
				createTitle({
					title: "Artist",
					kind: "artist",
					genres: ["Jazz"],
					status: "ended",
					tagIds: [3],
					isCutoffUnmet: true,
				}),
			],
			[createTitle({ title: "Book", kind: "audiobook", monitored: false, isCutoffUnmet: true })],
		]);
		expect(listNames(filterEntries(entries, { ...NO_FILTER, ...filter }))).toEqual(expected);
	});

	test("a profile's name selects that profile's own id on each instance", () => {
		const [profile = null] = mergeOptions([
			{ instanceId: "main", options: [{ id: 1, name: "HD" }] },
			{ instanceId: "uhd", options: [{ id: 2, name: "HD" }] },
		]);
		const entries = mergeLibraries([
			[createTitle({ title: "Main HD", qualityProfileId: 1 })],
			[
				createTitle({ title: "Other", instanceId: "uhd", qualityProfileId: 1 }),
				createTitle({ title: "Second HD", instanceId: "uhd", qualityProfileId: 2 }),
			],
		]);
		expect(listNames(filterEntries(entries, { ...NO_FILTER, profile }))).toEqual([
			"Main HD",
			"Second HD",
		]);
	});
});

describe("searchEntries", () => {
	const entries = createEntries(
		"Amélie",
		"Ocean's 8",
		"C++ Nights",
		"Salt & Ember",
		"Spider-Web",
		"Alien: Harbour",
		"千と千尋",
		"Straße",
		"Işık",
		"M.A.P.",
		"M*A*S*H",
	);

	test.each([
		["AMELIE", "Amélie"],
		["ame\u0301lie", "Amélie"],
		["Ocean’s 8", "Ocean's 8"],
		["oceans", "Ocean's 8"],
		["c++", "C++ Nights"],
		["  ember   salt ", "Salt & Ember"],
		["&", "Salt & Ember"],
		["salt and ember", "Salt & Ember"],
		["salt&ember", "Salt & Ember"],
		["mash", "M*A*S*H"],
		["spider web", "Spider-Web"],
		["spiderweb", "Spider-Web"],
		["Alien - Harbour", "Alien: Harbour"],
		["千尋", "千と千尋"],
		["strasse", "Straße"],
		["isik", "Işık"],
		["ＭＡＰ", "M.A.P."],
	])("%j finds %j", (text, expected) => {
		expect(listNames(searchEntries(entries, text))).toEqual([expected]);
	});

	test.each([
		["stille havn", "Den stille havn"],
		["writer", "A. Writer, B. Reader"],
	])("%j finds the title whose original name or authors are %j", (text, searchAlias) => {
		const library = mergeLibraries([
			[createTitle({ searchAlias }), createTitle({ title: "Zinc" })],
		]);
		expect(listNames(searchEntries(library, text))).toEqual(["Low Tide"]);
	});

	test("ranks an equal name before a prefix and a prefix before other matches", () => {
		const library = createEntries("Silent Ocean", "Ocean of Glass", "The Ocean");
		expect(listNames(rankMatches(library, "ocean"))).toEqual([
			"The Ocean",
			"Ocean of Glass",
			"Silent Ocean",
		]);
	});

	test("keeps every entry for blank text", () => {
		expect(searchEntries(entries, "  ")).toBe(entries);
	});

	test("tells remakes apart by year", () => {
		const remakes = mergeLibraries([[2021, 1984].map((year) => createTitle({ year }))]);
		expect(searchEntries(remakes, "low tide (1984)").map(({ copies }) => copies[0].year)).toEqual([
			1984,
		]);
	});

	test("finds any title by its own name", () => {
		fc.assert(
			fc.property(fc.string({ unit: "grapheme" }), (name) => {
				expect(searchEntries(createEntries(name), name)).toHaveLength(1);
			}),
			{ seed: 1 },
		);
	});
});
