import { createTitle } from "../../../dev/testing/create-title";
import { createEntries, listNames } from "../../../dev/testing/library-entries";
import { mergeLibraries } from "./library";
import { NO_FILTER } from "./library-filter";
import { findLetterIndex, getDefaultSort, sortEntries } from "./library-sort";

const BY_TITLE = getDefaultSort("title");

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
