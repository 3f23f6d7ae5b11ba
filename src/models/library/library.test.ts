import fc from "fast-check";
import { createTitle } from "../../../dev/testing/create-title";
import {
	filterEntries,
	type LibraryEntry,
	listMatchingCopies,
	mergeLibraries,
	NO_FILTER,
	searchEntries,
	sortEntries,
} from "./library";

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
					const filter = { status: "missing", instanceId: `${index}`, kind: null } as const;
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
		expect(listNames(sortEntries(entries, "title"))).toEqual([
			"Élan",
			"'Ember",
			"The Fog",
			"Øst",
			"an Owl",
			"Theory",
			"Zinc",
		]);
	});

	test("orders equal names by year", () => {
		const entries = mergeLibraries([[2021, 1984].map((year) => createTitle({ year }))]);
		expect(sortEntries(entries, "title").map(({ copies }) => copies[0].year)).toEqual([1984, 2021]);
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
		expect(listNames(sortEntries(entries, "added"))).toEqual(["Shared", "Recent", "Undated"]);
	});

	test("reverses the order on request", () => {
		expect(listNames(sortEntries(createEntries("B", "C", "D"), "titleDescending"))).toEqual([
			"D",
			"C",
			"B",
		]);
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
		[{ kind: "audiobook" }, ["Book"]],
	] as const)("%j keeps %j", (filter, expected) => {
		const entries = mergeLibraries([
			[createTitle({ title: "Artist", kind: "artist" })],
			[createTitle({ title: "Book", kind: "audiobook", monitored: false })],
		]);
		expect(listNames(filterEntries(entries, { ...NO_FILTER, ...filter }))).toEqual(expected);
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
	);

	test.each([
		["AMELIE", "Amélie"],
		["ame\u0301lie", "Amélie"],
		["Ocean’s 8", "Ocean's 8"],
		["oceans", "Ocean's 8"],
		["c++", "C++ Nights"],
		["  ember   salt ", "Salt & Ember"],
		["&", "Salt & Ember"],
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
