import { HISTORY_EVENTS } from "~/models/queue/history";
import { connectManager } from "../../../dev/testing/managers";
import { setUpFakeStack } from "../../../dev/testing/node-stack";

const fakes = setUpFakeStack();

const FIRST_PAGE = { page: 1, pageSize: 200, events: HISTORY_EVENTS };

test.each([
	["sonarr", "Basalt"],
	["lidarr", "Sundial"],
] as const)("the history of one %s title names the part of each record", async (name, title) => {
	const { client, fake } = connectManager(fakes, name);
	const { id, items } = fake.library.getByName(title);
	await fake.addHistoryEvent({ event: "imported", title });
	expect((await client.listTitleHistory(id))[0]?.part?.title).toBe(items[0]?.name);
});

test("the history takes its titles from resolveTitles instead of embedding them", async () => {
	const { client } = connectManager(fakes, "radarr");
	const resolveTitles = async (titleIds: number[]) =>
		new Map(
			titleIds.map((titleId) => [
				titleId,
				{ titleId, kind: "movie", title: "Saved title", poster: null } as const,
			]),
		);
	const { items } = await client.listHistory({ ...FIRST_PAGE, resolveTitles });
	expect(items[0]?.title?.title).toBe("Saved title");
	expect(JSON.stringify(fakes.stack.listRequests("radarr"))).not.toContain("includeMovie");
});

test("the history uses the version of the last status check", async () => {
	const { client } = connectManager(fakes, "sonarr");
	await client.getStatus();
	await client.listHistory(FIRST_PAGE);
	expect(fakes.stack.listRequests("sonarr")).toHaveLength(2);
});

describe.each([
	["sonarr", "3.0.9.1549", "Basalt"],
	["radarr", "4.7.5.7809", "Low Tide"],
	["lidarr", "1.4.5.3639", "Sundial"],
] as const)("%s %s, which has no history filters", (name, version, title) => {
	beforeEach(() => fakes.stack.reset({ versions: { [name]: version } }));

	test("lists the records of exactly the requested events", async () => {
		const events = ["failed", "imported"] as const;
		const { items } = await connectManager(fakes, name).client.listHistory({
			...FIRST_PAGE,
			events,
		});
		expect(new Set(items.map(({ event }) => event))).toEqual(new Set(events));
	});

	test("lists the history of one title", async () => {
		const { client, fake } = connectManager(fakes, name);
		const records = await client.listTitleHistory(fake.library.getByName(title).id);
		expect(new Set(records.map((record) => record.title?.title))).toEqual(new Set([title]));
	});
});
