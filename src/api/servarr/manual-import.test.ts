import { connectManager } from "../../../dev/testing/managers";
import { setUpFakeStack } from "../../../dev/testing/node-stack";

const fakes = setUpFakeStack();

async function openBlockedImport() {
	const fixture = connectManager(fakes, "radarr");
	const item = await fixture.getQueueItem("Salt & Ember");
	return { ...fixture, item, candidates: await fixture.client.listImportCandidates(item) };
}

test("lists a matched and an unmatched file", async () => {
	expect((await openBlockedImport()).candidates).toMatchObject([
		{ match: { title: "Salt & Ember" }, quality: { name: "Bluray-1080p" }, rejections: [] },
		{ name: "a7f3c91e.mkv", match: null, rejections: ["Unknown movie"] },
	]);
});

test("sends a file with its fields as received", async () => {
	const { client, item, candidates, getLastBody } = await openBlockedImport();
	await client.importFiles(item, candidates.slice(0, 1));
	expect(getLastBody()).toMatchObject({
		name: "ManualImport",
		files: [
			{
				path: candidates[0]?.path,
				folderName: item.releaseName,
				movieId: 4,
				downloadId: item.downloadId,
				quality: { revision: { version: 1 } },
				languages: [{ id: 1 }],
			},
		],
	});
});

test("resolves the blocked download", async () => {
	const { client, item, candidates, getQueueItem } = await openBlockedImport();
	expect(await client.importFiles(item, candidates.slice(0, 1))).toEqual({
		status: "completed",
		importedCount: 1,
	});
	await expect(getQueueItem("Salt & Ember")).rejects.toThrow("no item");
});

test("sends no command when no file is matched", async () => {
	const { client, fake, item, candidates } = await openBlockedImport();
	await expect(client.importFiles(item, candidates.slice(1))).rejects.toThrow("request_rejected");
	expect(fake.commands).toEqual([]);
});

test("sends the episode ids of each file to Sonarr", async () => {
	const { client, getQueueItem, getLastBody } = connectManager(fakes, "sonarr");
	const item = await getQueueItem("Northbound");
	const candidates = await client.listImportCandidates(item);
	await client.importFiles(
		item,
		candidates.filter(({ match }) => match),
	);
	expect(getLastBody()).toMatchObject({
		files: item.parts.map(({ id }) => ({ seriesId: 2, episodeIds: [id] })),
	});
});

test("sends the release of the corrected album to Lidarr", async () => {
	const { client, getQueueItem, getLastBody } = connectManager(fakes, "lidarr");
	const item = await getQueueItem("Velvet Atlas");
	const parts = [{ id: 101, seasonNumber: null, episodeNumber: null, title: null }];
	const match = { titleId: 1, title: "Velvet Atlas", groupId: 1, parts };
	const candidates = (await client.listImportCandidates(item)).slice(0, 1);
	await client.importFiles(
		item,
		candidates.map((candidate) => ({ ...candidate, match })),
	);
	expect(getLastBody()).toMatchObject({
		files: [{ artistId: 1, albumId: 1, albumReleaseId: 100, trackIds: [101] }],
	});
});
