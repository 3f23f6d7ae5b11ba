import { EMPTY_SECRETS } from "~/models/instances/instance";
import { addByName, connectManager, overrideFirstRecord } from "../../../dev/testing/managers";
import { setUpFakeStack } from "../../../dev/testing/node-stack";

const fakes = setUpFakeStack();
const connectListenarr = () => connectManager(fakes, "listenarr");

test("rejects a wrong key when login is required", async () => {
	const { client, fake } = connectManager(fakes, "listenarr", {
		secrets: { ...EMPTY_SECRETS, apiKey: "wrong" },
	});
	fake.setLoginRequired(true);
	await expect(client.getStatus()).rejects.toMatchObject({ kind: "auth_failed" });
});

test("rejects another application", async () => {
	fakes.stack.setFault("listenarr", { type: "rewrite", rewrite: () => ({ status: "ok" }) });
	await expect(connectListenarr().client.getStatus()).rejects.toMatchObject({
		kind: "wrong_application",
	});
});

test("reads an HTML description as text", async () => {
	const description =
		"<p>Salt &amp; <b>pepper</b></p> <p>1 &lt; 2<br/>Caf&#233; &#x2014; &quot;open&quot;</p>";
	fakes.stack.setFault("listenarr", { type: "rewrite", rewrite: () => ({ id: 1, description }) });
	expect((await connectListenarr().client.getTitle(1)).overview).toBe(
		'Salt & pepper\n\n1 < 2\nCafé — "open"',
	);
});

test("loads a third-party cover through the instance", async () => {
	fakes.stack.setFault(
		"listenarr",
		overrideFirstRecord("/library", { asin: "B01", imageUrl: "https://images.example/1.jpg" }),
	);
	expect((await connectListenarr().client.listTitles())[0]?.poster).toBe("/api/v1/images/B01");
});

test("an unpublished book is not missing", async () => {
	expect(await connectListenarr().client.getTitle(6)).toMatchObject({
		monitored: true,
		hasFile: false,
		isMissing: false,
	});
});

test("a book with only a file path is not missing", async () => {
	const fields = { fileCount: 0, filePath: "/audiobooks/book.m4b" };
	fakes.stack.setFault("listenarr", overrideFirstRecord("/library", fields));
	expect((await connectListenarr().client.listTitles())[0]).toMatchObject({
		hasFile: true,
		isMissing: false,
	});
});

test.each([{ status: "moved" }, { status: "completed", audiobookId: undefined }])(
	"omits the queue item %j, which has nothing to import",
	async (fields) => {
		fakes.stack.setFault("listenarr", overrideFirstRecord("/queue", fields));
		expect(await connectListenarr().client.listQueueItems()).toEqual([]);
	},
);

test("converts a search result to the metadata that adding requires", async () => {
	const { client, getLastBody } = connectListenarr();
	await addByName(client, "An Ocean of Stars");
	expect(getLastBody()).toMatchObject({
		destinationRoot: "/data/audiobooks",
		metadata: {
			authors: ["Callum Drury"],
			genres: ["Science Fiction"],
			isbn: [expect.any(String)],
			publishedDate: "2025-03-04",
			publishYear: "2025",
		},
	});
});

test("reports a search that grabbed nothing", async () => {
	await expect(
		connectListenarr().client.searchNow({ type: "title", titleId: 2 }),
	).rejects.toMatchObject({
		failure: { kind: "no_effect", serverMessage: "No acceptable results found" },
	});
});

test("reads the library once for many queue polls", async () => {
	const { client } = connectListenarr();
	await client.listQueueItems();
	await client.listQueueItems();
	expect(
		fakes.stack.listRequests("listenarr").filter(({ path }) => path === "/api/v1/library"),
	).toHaveLength(1);
});

test("a retry imports a blocked download", async () => {
	const { client, fake, getQueueItem } = connectListenarr();
	fake.addDownload({
		title: "Signal Fires",
		state: "completed",
		progress: 1,
		isImportBlocked: true,
	});
	const item = await getQueueItem("Signal Fires");
	expect(item.problem?.type).toBe("import_blocked");
	await client.retryImport(item);
	expect((await client.getTitle(4)).hasFile).toBe(true);
});

test("fills a history page from behind many records of other events", async () => {
	const { client, fake } = connectListenarr();
	for (let index = 0; index < 250; index++)
		await fake.addHistoryEvent({ event: "grabbed", title: "Signal Fires" });
	const { items } = await client.listHistory({ page: 1, pageSize: 2, events: ["imported"] });
	expect(items).toMatchObject([{ event: "imported" }, { event: "imported" }]);
});

test("builds the calendar from the publication dates", async () => {
	const range = { start: "2022-03-01T00:00:00Z", end: "2022-04-01T00:00:00Z" };
	expect(await connectListenarr().client.listCalendarEntries(range)).toMatchObject([
		{
			parentTitle: "Signal Fires",
			subject: { type: "book", authors: "Callum Drury" },
			time: { type: "date", date: "2022-03-04" },
		},
	]);
});

test("a bulk search that Listenarr refuses is not reported as started", async () => {
	await expect(
		connectListenarr().client.queueSearch([{ type: "title", titleId: 2 }]),
	).rejects.toMatchObject({ kind: "no_effect" });
});

test.each(["1.2.2", "1.11.18"])("an edit keeps the other fields in version %s", async (version) => {
	fakes.stack.reset({ versions: { listenarr: version } });
	const { client, fake } = connectListenarr();
	const book = fake.library.getByName("Signal Fires");
	Object.assign(book, { monitored: false, settings: { abridged: true } });
	await client.editTitles([book.id], { qualityProfileId: 1 });
	expect(book).toMatchObject({
		qualityProfileId: 1,
		monitored: false,
		settings: { abridged: true },
	});
});

describe("moving a book", () => {
	const moveBook = () =>
		connectListenarr().client.moveTitles([2], {
			rootFolderPath: "/archive/books",
			moveFiles: true,
		});

	test("puts its file in the new root folder", async () => {
		await moveBook();
		expect(fakes.stack.disk.listFiles("/archive/books")).toHaveLength(1);
	});

	test("fails when its job fails", async () => {
		connectListenarr().fake.files.failsTransfers = true;
		await expect(moveBook()).rejects.toMatchObject({ kind: "server_error" });
	});

	test("fails in a version that answers 200 and ignores the path change", async () => {
		fakes.stack.reset({ versions: { listenarr: "1.2.2" } });
		await expect(moveBook()).rejects.toMatchObject({ kind: "no_effect" });
	});
});
