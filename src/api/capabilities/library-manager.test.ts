import { HISTORY_EVENTS } from "~/models/history";
import { EMPTY_SECRETS } from "~/models/instance";
import { addByName, connectManager, overrideFirstRecord } from "../../../dev/testing/managers";
import { setUpFakeStack } from "../../../dev/testing/node-stack";

const fakes = setUpFakeStack();

const MANAGERS = [
	{
		name: "sonarr",
		kind: "series",
		version: "4.0.20.3012",
		queued: "Night Signal",
		missing: "Overpass",
		owned: "Ocean Station Nine",
		external: "Ocean Avenue",
	},
	{
		name: "radarr",
		kind: "movie",
		version: "7.2.0.11156",
		queued: "Ocean of Glass",
		missing: "Dust Choir",
		owned: "The Ocean Between",
		external: "Ocean's Edge",
	},
	{
		name: "lidarr",
		kind: "artist",
		version: "4.0.0.5292",
		queued: "Velvet Atlas",
		missing: "Juniper & Ash",
		owned: "The Ocean Floor",
		external: "Ocean Parade",
	},
	{
		name: "listenarr",
		kind: "audiobook",
		version: "1.11.18",
		queued: "The Clockmaker's Atlas",
		missing: "Signal Fires",
		owned: "How the Ocean Thinks",
		external: "An Ocean of Stars",
	},
] as const;

describe.each(MANAGERS)("$name", ({ name, kind, version, queued, missing, owned, external }) => {
	const connect = () => connectManager(fakes, name);

	describe("status", () => {
		test("reports the version", async () => {
			expect(await connect().client.getStatus()).toEqual({ version });
		});

		test("rejects a wrong key", async () => {
			const { client } = connectManager(fakes, name, {
				secrets: { ...EMPTY_SECRETS, apiKey: "wrong" },
			});
			await expect(client.getStatus()).rejects.toMatchObject({ kind: "auth_failed" });
		});

		test("reports the web page that answers on a wrong sub-path", async () => {
			const { client } = connectManager(fakes, name, {
				baseUrl: `${fakes.stack.getDirectUrl(name)}/wrong`,
			});
			await expect(client.getStatus()).rejects.toMatchObject({ kind: "login_page" });
		});

		test("lists the disks", async () => {
			expect(await connect().client.listDisks()).toContainEqual({
				label: "/data",
				freeBytes: 5.4e12,
				totalBytes: 16e12,
			});
		});
	});

	describe("library", () => {
		test("maps a title that is on disk", async () => {
			const { client, fake } = connect();
			const { id, catalog, items, addedAt } = fake.library.getByName(owned);
			const title = (await client.listTitles()).find(({ remoteId }) => remoteId === id);
			expect(title).toMatchObject({
				instanceId: name,
				kind,
				title: owned,
				externalId: catalog.externalId,
				monitored: true,
				hasFile: true,
				isMissing: false,
				sizeBytes: items.reduce((total, item) => total + (item.hasFile ? item.sizeBytes : 0), 0),
				addedAt: new Date(addedAt).toISOString().replace(/\.\d+/, ""),
			});
		});

		test.each([true, false])(
			"counts a title without files as missing when monitored=%s",
			async (monitored) => {
				const { client, fake } = connect();
				const { id } = fake.library.getByName(missing);
				await client.setMonitored([id], monitored);
				expect(await client.getTitle(id)).toMatchObject({
					monitored,
					hasFile: false,
					isMissing: monitored,
				});
			},
		);

		test("loads the list when one record has fields of the wrong type", async () => {
			const { client, fake } = connect();
			const fields = {
				images: 1,
				imageUrl: 1,
				statistics: "",
				monitored: null,
				year: "soon",
				publishYear: "soon",
			};
			fakes.stack.setFault(name, overrideFirstRecord("GET", fields));
			const titles = await client.listTitles();
			expect(titles).toHaveLength(fake.library.titles.length);
			expect(titles[0]).toMatchObject({
				title: queued,
				poster: null,
				monitored: false,
				year: null,
			});
		});

		test("gives no external id for 0 or an empty one", async () => {
			fakes.stack.setFault(
				name,
				overrideFirstRecord("GET", { tvdbId: 0, tmdbId: 0, foreignArtistId: "", asin: "" }),
			);
			expect((await connect().client.listTitles())[0]).toMatchObject({
				externalId: null,
				tmdbId: null,
			});
		});

		test("loads a poster from the instance", async () => {
			const { client } = connect();
			const { poster } = await client.getTitle(1);
			expect(poster).toMatch(/^\/api\//);
			expect(await client.images.downloadImage(poster ?? "")).toMatchObject({
				contentType: "image/png",
			});
		});

		test("sends no request for an empty id list", async () => {
			const { client } = connect();
			await client.setMonitored([], false);
			await client.queueSearch([]);
			expect(fakes.stack.listRequests(name)).toEqual([]);
		});

		test("changes the quality profile of one title only", async () => {
			const { client, fake } = connect();
			await client.editTitle(2, { qualityProfileId: 1, tagIds: [] });
			expect(
				fake.library.titles.filter(({ qualityProfileId }) => qualityProfileId === 1),
			).toMatchObject([{ id: 2 }]);
		});

		test.each([false, true])("deletes a title with deleteFiles=%s", async (deleteFiles) => {
			const { client, fake } = connect();
			await client.deleteTitle(2, { deleteFiles });
			expect(fake.library.deletions).toMatchObject([
				{ title: { id: 2 }, deletedFiles: deleteFiles },
			]);
		});

		test("reports an unknown title as not found", async () => {
			await expect(connect().client.getTitle(999)).rejects.toMatchObject({ kind: "not_found" });
		});
	});

	describe("lookup", () => {
		test("gives an owned title its library id and the instance's poster", async () => {
			const { client, fake } = connect();
			expect(await client.lookupTitles(owned)).toMatchObject([
				{ libraryId: fake.library.getByName(owned).id, poster: expect.stringMatching(/^\/api\//) },
			]);
		});

		test("gives another title a poster that needs no key", async () => {
			const [result] = await connect().client.lookupTitles(external);
			expect(result).toMatchObject({ title: external, libraryId: null });
			expect((await fetch(result?.poster ?? "")).headers.get("content-type")).toBe("image/png");
		});

		test.each(["Ocean's 8", "a&b", "C++", "Amélie", "千と千尋"])(
			"sends the term %s intact",
			async (term) => {
				await connect().client.lookupTitles(term);
				const sentTerms = fakes.stack
					.listRequests(name)
					.map(({ path, body }) =>
						body ? JSON.parse(body).query : new URL(path, fakes.stack.url).searchParams.get("term"),
					);
				expect(sentTerms).toContain(term);
			},
		);

		test("adds a title with the chosen profile", async () => {
			const { client, fake } = connect();
			const { remoteId } = await addByName(client, external, { qualityProfileId: 1 });
			expect(fake.library.getByName(external)).toMatchObject({
				id: remoteId,
				qualityProfileId: 1,
				monitored: true,
			});
		});

		test("adds a title unmonitored for the monitor option none", async () => {
			const fields = { monitor: "none", metadataProfile: "2" };
			expect(await addByName(connect().client, external, { fields })).toMatchObject({
				monitored: false,
			});
		});

		test.each([true, false])("searches after adding when searchNow=%s", async (searchNow) => {
			const { client } = connect();
			await addByName(client, external, { searchNow });
			expect((await client.listQueueItems()).some(({ title }) => title?.title === external)).toBe(
				searchNow,
			);
		});

		test("passes on the server's message for a duplicate", async () => {
			await expect(addByName(connect().client, owned)).rejects.toMatchObject({
				failure: { kind: "request_rejected", serverMessage: expect.stringContaining("already") },
			});
		});
	});

	describe("search and queue", () => {
		test("an automatic search puts a missing title in the queue", async () => {
			const { client, fake, getQueueItem } = connect();
			const outcome = await client.searchNow({
				type: "title",
				titleId: fake.library.getByName(missing).id,
			});
			expect(outcome.succeeded).toBe(true);
			expect(await getQueueItem(missing)).toMatchObject({
				state: "downloading",
				stage: "downloading",
			});
		});

		test("grabs the chosen release", async () => {
			const { client, fake, getQueueItem } = connect();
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
			const { fake, getQueueItem } = connect();
			for (const { download } of fake.activity.listTracked()) download.state = "paused";
			expect(await getQueueItem(queued)).toMatchObject({ state: "paused", speedBps: 0 });
		});

		test("shows an unknown status as queued", async () => {
			fakes.stack.setFault(name, overrideFirstRecord("/queue", { status: "teleporting" }));
			expect((await connect().client.listQueueItems())[0]?.state).toBe("queued");
		});

		test("does not read a reply without rows as an empty queue", async () => {
			fakes.stack.setFault(name, { type: "rewrite", rewrite: () => ({}) });
			await expect(connect().client.listQueueItems()).rejects.toMatchObject({
				kind: "invalid_response",
			});
		});

		test("leaves the download in its client when removeFromClient is false", async () => {
			const { client, getQueueItem } = connect();
			await client.removeQueueItem(await getQueueItem(queued), {
				removeFromClient: false,
				blocklist: "none",
			});
			await expect(getQueueItem(queued)).rejects.toThrow("no item");
			expect(fakes.stack.downloads.removals).toEqual([]);
		});

		test("removalDeletesData states what removeFromClient does to the data", async () => {
			const { client, getQueueItem } = connect();
			await client.removeQueueItem(await getQueueItem(queued), {
				removeFromClient: true,
				blocklist: "none",
			});
			expect(fakes.stack.downloads.removals).toMatchObject([
				{ deletedData: client.removalDeletesData },
			]);
		});
	});

	describe("history", () => {
		test("lists the newest record first, as a UTC instant", async () => {
			const { client, fake } = connect();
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
			const { client, fake } = connect();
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
			expect(await connect().client.listHistory({ page: 1, pageSize: 50, events: [] })).toEqual({
				items: [],
				hasMore: false,
			});
		});

		test("lists the history of one title", async () => {
			const { client, fake } = connect();
			const records = await client.listTitleHistory(fake.library.getByName(owned).id);
			expect(new Set(records.map(({ title }) => title?.title))).toEqual(new Set([owned]));
		});

		test("keeps no indexer credentials", async () => {
			const page = await connect().client.listHistory({
				page: 1,
				pageSize: 50,
				events: HISTORY_EVENTS,
			});
			expect(JSON.stringify(page)).not.toContain("indexer-secret");
		});
	});
});
