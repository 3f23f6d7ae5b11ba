import { HISTORY_EVENTS } from "~/models/queue/history";
import { MANAGER_CASES } from "../../../dev/testing/manager-cases";
import { connectManager, overrideFirstRecord } from "../../../dev/testing/managers";
import { setUpFakeStack } from "../../../dev/testing/node-stack";

const fakes = setUpFakeStack();

describe.each(MANAGER_CASES)("$name", ({ name, kind, queued, missing, owned }) => {
	const connectFake = () => connectManager(fakes, name);

	describe("search and queue", () => {
		test("an automatic search puts a missing title in the queue", async () => {
			const { client, fake, getQueueItem } = connectFake();
			const outcome = await client.searchNow({
				type: "title",
				titleId: fake.library.getByName(missing).id,
			});
			expect(outcome.grabCount).toBe(
				fake.activity.listTracked().filter(({ release }) => release.title.catalog.title === missing)
					.length,
			);
			expect(await getQueueItem(missing)).toMatchObject({
				state: "downloading",
				stage: "downloading",
			});
		});

		test("grabs the chosen release", async () => {
			const { client, fake, getQueueItem } = connectFake();
			const titleId = fake.library.getByName(missing).id;
			const scope =
				name === "sonarr"
					? ({ type: "group", titleId, groupId: 1 } as const)
					: ({ type: "title", titleId } as const);
			const releases = (await client.listReleases(scope)).slice(2, 3);
			for (const release of releases) await client.grabRelease(release, scope);
			expect(await getQueueItem(missing)).toMatchObject({
				releaseName: releases[0]?.title,
				sizeBytes: releases[0]?.sizeBytes,
				protocol: "torrent",
			});
		});

		test("shows a download that was paused in its client", async () => {
			const { fake, getQueueItem } = connectFake();
			for (const { download } of fake.activity.listTracked()) download.state = "paused";
			expect(await getQueueItem(queued)).toMatchObject({ state: "paused", speedBps: 0 });
		});

		test("shows an unknown status as queued", async () => {
			fakes.stack.setFault(name, overrideFirstRecord("/queue", { status: "teleporting" }));
			expect((await connectFake().client.listQueueItems())[0]?.state).toBe("queued");
		});

		test("does not read a reply without rows as an empty queue", async () => {
			fakes.stack.setFault(name, { type: "rewrite", rewrite: () => ({}) });
			await expect(connectFake().client.listQueueItems()).rejects.toMatchObject({
				kind: "invalid_response",
			});
		});

		test("leaves the download in its client when removeFromClient is false", async () => {
			const { client, getQueueItem } = connectFake();
			await client.removeQueueItem(await getQueueItem(queued), {
				removeFromClient: false,
				changeCategory: false,
				blocklist: false,
			});
			await expect(getQueueItem(queued)).rejects.toThrow("no item");
			expect(fakes.stack.downloads.removals).toEqual([]);
		});

		test("removalDeletesData states what removeFromClient does to the data", async () => {
			const { client, getQueueItem } = connectFake();
			await client.removeQueueItem(await getQueueItem(queued), {
				removeFromClient: true,
				changeCategory: false,
				blocklist: false,
			});
			expect(fakes.stack.downloads.removals).toMatchObject([
				{ deletedData: client.removalDeletesData },
			]);
		});
	});

	describe("history", () => {
		test("lists the newest record first, as a UTC instant", async () => {
			const { client, fake } = connectFake();
			await fake.addHistoryEvent({ event: "failed", title: owned, downloadId: "download-1" });
			const { items } = await client.listHistory({ page: 1, pageSize: 1, events: HISTORY_EVENTS });
			expect(items).toMatchObject([
				{
					event: "failed",
					downloadId: "download-1",
					title: { title: owned, kind },
					occurredAt: expect.stringMatching(/Z$/),
					message: expect.stringContaining("Repair failed"),
				},
			]);
		});

		test("pages through exactly the records of the requested event", async () => {
			const { client, fake } = connectFake();
			const expectedIds = fake.activity
				.listRecords()
				.filter(({ event }) => event === "imported")
				.map(({ id }) => id);
			const pageSize = Math.ceil(expectedIds.length / 2);
			const pages = await Promise.all(
				[1, 2].map((page) => client.listHistory({ page, pageSize, events: ["imported"] })),
			);
			expect(pages.flatMap(({ items }) => items.map(({ id }) => id))).toEqual(expectedIds);
			expect(pages.map(({ hasMore }) => hasMore)).toEqual([true, false]);
		});

		test("lists no record when no event is requested", async () => {
			expect(await connectFake().client.listHistory({ page: 1, pageSize: 50, events: [] })).toEqual(
				{
					items: [],
					hasMore: false,
				},
			);
		});

		test("lists the history of one title", async () => {
			const { client, fake } = connectFake();
			const records = await client.listTitleHistory(fake.library.getByName(owned).id);
			expect(new Set(records.map(({ title }) => title?.title))).toEqual(new Set([owned]));
		});

		test("keeps no indexer credentials", async () => {
			const page = await connectFake().client.listHistory({
				page: 1,
				pageSize: 50,
				events: HISTORY_EVENTS,
			});
			expect(JSON.stringify(page)).not.toContain("indexer-secret");
		});
	});
});
