import { createTitle } from "../../../dev/testing/create-title";
import { listNames } from "../../../dev/testing/library-entries";
import { mergeLibraries } from "./library";
import { filterEntries, listMatchingCopies, mergeOptions, NO_FILTER } from "./library-filter";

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
