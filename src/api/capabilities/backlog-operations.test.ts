import { createBacklogRows, MAX_BACKLOG_ITEM_COUNT } from "~/models/library/backlog";
import { MANAGER_CASES } from "../../../dev/testing/manager-cases";
import { connectManager } from "../../../dev/testing/managers";
import { setUpFakeStack } from "../../../dev/testing/node-stack";

const fakes = setUpFakeStack();

async function listNames(
	name: (typeof MANAGER_CASES)[number]["name"],
	kind: "missing" | "cutoffUnmet",
) {
	const { items } = await connectManager(fakes, name).client.backlog.listItems(kind);
	return [...new Set(items.map(({ title }) => title.title))];
}

describe.each(MANAGER_CASES)("$name", ({ name, missing, owned }) => {
	test("lists a title without files as missing, and none that is on disk", async () => {
		const names = await listNames(name, "missing");
		expect(names).toContain(missing);
		expect(names).not.toContain(owned);
	});

	test("omits an unmonitored title", async () => {
		connectManager(fakes, name).fake.library.getByName(missing).monitored = false;
		expect(await listNames(name, "missing")).not.toContain(missing);
	});

	test("omits an unreleased title", async () => {
		for (const item of connectManager(fakes, name).fake.library.getByName(missing).items)
			item.releasesAt = Date.UTC(2099, 0, 1);
		expect(await listNames(name, "missing")).not.toContain(missing);
	});

	test("lists and counts a file below its cutoff", async () => {
		const { client, fake } = connectManager(fakes, name);
		const countBefore = await client.backlog.countCutoffUnmetItems();
		Object.assign(fake.library.getByName(owned).items[0] ?? {}, {
			quality: fake.library.definition.qualities[2],
		});
		expect(await listNames(name, "cutoffUnmet")).toContain(owned);
		expect(await client.backlog.countCutoffUnmetItems()).toBe(countBefore + 1);
	});

	test("gives an unmonitored title's items without a file", async () => {
		const { client, fake } = connectManager(fakes, name);
		const title = fake.library.getByName(missing);
		title.monitored = false;
		const items = await client.backlog.listItemsWithoutFile({ type: "title", titleId: title.id });
		expect(items.map(({ isTitleMonitored }) => isTitleMonitored)).toEqual(
			title.items.map(() => false),
		);
	});

	test("has an indexer for every title", async () => {
		expect(await connectManager(fakes, name).client.backlog.getIndexerAvailability()).toEqual({
			tagIdLists: expect.arrayContaining([[]]),
			areAllFailing: false,
		});
	});
});

describe.each(MANAGER_CASES.filter(({ name }) => name !== "listenarr"))(
	"$name",
	({ name, missing }) => {
		test("records the time of a release search", async () => {
			const { client, fake } = connectManager(fakes, name);
			const scope = { type: "title", titleId: fake.library.getByName(missing).id } as const;
			const [item] = await client.backlog.listItemsWithoutFile(scope);
			expect(item).toMatchObject({ lastSearchAt: null, reportsSearches: true });

			await client.listReleases(item?.scope ?? scope);

			expect(await client.backlog.listItemsWithoutFile(item?.scope ?? scope)).toMatchObject([
				{ lastSearchAt: expect.any(String) },
			]);
		});
	},
);

describe("Sonarr's seasons", () => {
	async function listRowScopes(seriesName: string) {
		const backlog = await connectManager(fakes, "sonarr").client.backlog.listItems("missing");
		return createBacklogRows([backlog])
			.filter(({ items }) => items[0].title.title === seriesName)
			.map(({ scope }) => scope.type);
	}

	test.each([
		[10, ["group"]],
		[3, ["part", "part", "part"]],
	])(
		"with the first %i of 10 episodes missing, the rows are %j",
		async (missingCount, expected) => {
			const series = connectManager(fakes, "sonarr").fake.library.getByName("Quiet Harbor");
			for (const episode of series.items.slice(0, missingCount)) episode.hasFile = false;
			expect(await listRowScopes("Quiet Harbor")).toEqual(expected);
		},
	);

	test("reads the library once when many series lack a season", async () => {
		for (const { item } of connectManager(fakes, "sonarr").fake.library.listItems())
			item.hasFile = false;
		expect(await listRowScopes("Overpass")).toContain("group");
		const seriesRequests = fakes.stack
			.listRequests("sonarr")
			.filter(({ path }) => path.includes("/series"));
		expect(seriesRequests.map(({ path }) => path)).toEqual(["/api/v3/series"]);
	});
});

test("reads every page up to the limit, and says that more items exist", async () => {
	const { client, fake } = connectManager(fakes, "lidarr");
	const artist = fake.library.getByName("Juniper & Ash");
	for (let index = 0; index < MAX_BACKLOG_ITEM_COUNT; index++)
		fake.library.addItem(fake.library.addTitle(artist.catalog, {}), {
			name: "Album",
			releasesAt: index,
			sizeBytes: 1,
		});
	const { items, isTruncated } = await client.backlog.listItems("missing");
	expect(items).toHaveLength(MAX_BACKLOG_ITEM_COUNT);
	expect(isTruncated).toBe(true);
});

test("takes the missing movies of Radarr 4 from its library, without search times", async () => {
	fakes.stack.reset({ versions: { radarr: "4.7.5.7809" } });
	const { items } = await connectManager(fakes, "radarr").client.backlog.listItems("missing");
	expect(items).toHaveLength(5);
	expect(items.some(({ reportsSearches }) => reportsSearches)).toBe(false);
});

describe("indexer availability", () => {
	test("omits an indexer that is only searched interactively", async () => {
		const { client, fake } = connectManager(fakes, "sonarr");
		for (const indexer of fake.indexers)
			Object.assign(indexer, { enableRss: false, enableAutomaticSearch: false });
		expect((await client.backlog.getIndexerAvailability()).tagIdLists).toEqual([]);
	});

	test.each([
		["warning", false],
		["error", true],
	] as const)("a status check of level %s gives areAllFailing=%s", async (type, expected) => {
		const { client, fake } = connectManager(fakes, "sonarr");
		await fake.setHealthIssues([{ source: "IndexerStatusCheck", type, message: "Unavailable" }]);
		expect((await client.backlog.getIndexerAvailability()).areAllFailing).toBe(expected);
	});
});
