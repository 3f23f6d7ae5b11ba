import fc from "fast-check";
import { createTitle } from "../../../dev/testing/create-title";
import { createEntries, listNames } from "../../../dev/testing/library-entries";
import { mergeLibraries, rankMatches, searchEntries } from "./library";
import { filterEntries, NO_FILTER } from "./library-filter";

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
