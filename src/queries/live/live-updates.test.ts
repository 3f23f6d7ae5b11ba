import { focusManager, QueryObserver } from "@tanstack/react-query";
import { DAY_MS, MINUTE_MS } from "~/models/duration";
import type { InstanceQuery } from "~/queries/instance-query";
import { deleteInstance } from "~/queries/instances/instance-changes";
import { getBacklogQuery } from "~/queries/library/backlog";
import { MAX_PATCHED_TITLE_COUNT } from "~/queries/library/title-patches";
import { getTitlesQuery } from "~/queries/library/titles";
import { createQueryKey } from "~/queries/query-keys";
import {
	getDownloadsQuery,
	getQueueItemsQuery,
	getTitleQueueItemsQuery,
	readQueueItems,
} from "~/queries/queue/queue";
import { connectFakes } from "../../../dev/entry/connect-fakes";
import { getCuratedTitle } from "../../../dev/fake-servers/catalog/catalog";
import { type LibraryDevice, setUpLibraryDevice } from "../../../dev/testing/library-device";
import { openNodeSocket } from "../../../dev/testing/node-socket";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { waitUntil } from "../../../dev/testing/wait-until";
import { startLiveUpdates } from "./live-updates";

const MISSING_MOVIE = "Copper Sky";

const fakes = setUpFakeStack();
const cleanups: (() => void)[] = [];
let device: LibraryDevice;

beforeEach(async () => {
	device = await setUpLibraryDevice(fakes.stack, ["radarr"]);
});
afterEach(() => {
	for (const cleanup of cleanups.splice(0)) cleanup();
	focusManager.setFocused(undefined);
});

const getRadarr = () => device.getFake("radarr");
const listPaths = () => fakes.stack.listRequests("radarr").map(({ path }) => path);
const countLibraryReads = () => listPaths().filter((path) => path === "/api/v3/movie").length;
const getCursorKey = () => createQueryKey(device.ids.radarr, "historyCursor");

/** Without `hasSocket`, the device's socket never connects. */
async function followRadarr({ hasSocket }: { hasSocket: boolean }) {
	if (hasSocket) device.runtime.dependencies.openSocket = openNodeSocket;
	cleanups.push(startLiveUpdates(device.runtime));
	await waitUntil(() => {
		expect(device.runtime.queryClient.getQueryData(getCursorKey())).toBeDefined();
		expect(getRadarr().hub.clientCount).toBe(hasSocket ? 1 : 0);
	});
}

async function observeQuery<Data>(query: InstanceQuery<Data>) {
	const observer = new QueryObserver(device.runtime.queryClient, query);
	cleanups.push(observer.subscribe(() => undefined));
	await observer.refetch({ cancelRefetch: false });
	return observer;
}

function importMovie() {
	const { activity, addDownload } = getRadarr();
	activity.importDownload(addDownload({ title: MISSING_MOVIE }));
}

function waitForImportedMovie() {
	return waitUntil(() => expect(device.getShownTitle("radarr", MISSING_MOVIE).hasFile).toBe(true));
}

function setQueryAge(queryKey: readonly unknown[], ageMs: number) {
	const { queryClient } = device.runtime;
	queryClient.setQueryData(queryKey, queryClient.getQueryData(queryKey), {
		updatedAt: Date.now() - ageMs,
	});
}

describe("with a socket", () => {
	beforeEach(() => followRadarr({ hasSocket: true }));

	test("patches an imported movie without downloading the library", async () => {
		importMovie();
		await waitForImportedMovie();
		expect(countLibraryReads()).toBe(1);
	});

	test("adds a title whose id the library lacks", async () => {
		const { library, announceTitle } = getRadarr();
		announceTitle(library.addTitle({ ...getCuratedTitle("movie", "Meridian"), title: "New" }, {}));
		await waitUntil(() => expect(device.findShownTitle("radarr", "New")).toBeDefined());
	});

	test("removes a title that was deleted elsewhere", async () => {
		const { library, hub } = getRadarr();
		const title = library.getByName(MISSING_MOVIE);
		library.deleteTitle(title, false);
		hub.publish("movie", { action: "deleted", resource: { id: title.id } });
		await waitUntil(() => expect(device.findShownTitle("radarr", MISSING_MOVIE)).toBeUndefined());
	});

	test("takes an imported movie off Wanted", async () => {
		const backlog = await observeQuery(
			getBacklogQuery(device.runtime, device.ids.radarr, "missing"),
		);
		const serializeBacklog = () => JSON.stringify(backlog.getCurrentResult().data);
		expect(serializeBacklog()).toContain(MISSING_MOVIE);
		importMovie();
		await waitUntil(() => expect(serializeBacklog()).not.toContain(MISSING_MOVIE));
	});

	test("reads the queue when the manager signals a change", async () => {
		const queue = await observeQuery(getQueueItemsQuery(device.runtime, device.ids.radarr));
		getRadarr().addDownload({ title: MISSING_MOVIE });
		await waitUntil(() =>
			expect(queue.getCurrentResult().data?.map(({ title }) => title?.title)).toContain(
				MISSING_MOVIE,
			),
		);
	});

	test("reads one list instead of more than MAX_PATCHED_TITLE_COUNT titles", async () => {
		for (let id = 1; id <= MAX_PATCHED_TITLE_COUNT + 1; id++)
			getRadarr().hub.publish("movie", { action: "updated", resource: { id } });
		await waitUntil(() => expect(countLibraryReads()).toBe(2));
		expect(listPaths()).not.toContain("/api/v3/movie/1");
	});

	test("applies an import that happened while the socket was down", async () => {
		getRadarr().hub.dropClients();
		importMovie();
		await waitForImportedMovie();
	});

	test("closes the socket in the background", async () => {
		focusManager.setFocused(false);
		await waitUntil(() => expect(getRadarr().hub.clientCount).toBe(0));
	});

	test("closes the socket of a deleted instance", async () => {
		await deleteInstance(device.runtime, device.ids.radarr);
		await waitUntil(() => expect(getRadarr().hub.clientCount).toBe(0));
	});
});

describe("without a socket", () => {
	beforeEach(() => followRadarr({ hasSocket: false }));

	test("applies the history on a return to the foreground, without downloading the library", async () => {
		focusManager.setFocused(false);
		importMovie();
		focusManager.setFocused(true);
		await waitForImportedMovie();
		expect(countLibraryReads()).toBe(1);
	});

	test("repeats a history record whose title could not be read", async () => {
		focusManager.setFocused(false);
		importMovie();
		fakes.stack.setFault("radarr", { type: "status", status: 500, match: "/movie/" });
		focusManager.setFocused(true);
		await waitUntil(() =>
			expect(device.runtime.queryClient.getQueryState(getCursorKey())?.status).toBe("error"),
		);

		fakes.stack.setFault("radarr", null);
		focusManager.setFocused(false);
		focusManager.setFocused(true);
		await waitForImportedMovie();
	});

	test("downloads a small library again on a return to the foreground, once it is a minute old", async () => {
		focusManager.setFocused(false);
		getRadarr().library.getByName(MISSING_MOVIE).monitored = false;
		setQueryAge(getTitlesQuery(device.runtime, device.ids.radarr).queryKey, MINUTE_MS);
		focusManager.setFocused(true);
		await waitUntil(() =>
			expect(device.getShownTitle("radarr", MISSING_MOVIE).monitored).toBe(false),
		);
	});

	test("skips the unpaged history after a day's absence", async () => {
		focusManager.setFocused(false);
		setQueryAge(getCursorKey(), DAY_MS);
		const requestCount = listPaths().length;
		focusManager.setFocused(true);
		await waitUntil(() => expect(listPaths().slice(requestCount).join()).toContain("/history?"));
		expect(listPaths().slice(requestCount).join()).not.toContain("/history/since");
	});

	test("follows a completed download from its client's list to the library", async () => {
		const { runtime, ids } = device;
		const { download } = getRadarr().addDownload({ title: MISSING_MOVIE });
		const { qbittorrent } = await connectFakes(runtime, fakes.stack.url, ["qbittorrent"]);
		await observeQuery(getQueueItemsQuery(runtime, ids.radarr));
		const downloads = await observeQuery(getDownloadsQuery(runtime, qbittorrent));

		Object.assign(download, { state: "completed", downloadedBytes: download.sizeBytes });
		await downloads.refetch();

		await waitForImportedMovie();
	});
});

describe("a queue read", () => {
	test("takes its titles from the saved library", async () => {
		getRadarr().addDownload({ title: MISSING_MOVIE });
		const items = await readQueueItems(device.runtime, device.ids.radarr);
		expect(items.at(-1)?.title).toMatchObject({ title: MISSING_MOVIE, kind: "movie" });
		expect(listPaths().join()).not.toContain("includeMovie");
	});

	test("adds a title that the saved library lacks", async () => {
		getRadarr().library.addTitle({ ...getCuratedTitle("movie", "Meridian"), title: "New" }, {});
		getRadarr().addDownload({ title: "New" });
		const items = await readQueueItems(device.runtime, device.ids.radarr);
		expect(items.at(-1)?.title?.title).toBe("New");
		expect(device.findShownTitle("radarr", "New")).toBeDefined();
	});

	test("of one title requests only that title's items", async () => {
		const { title } = getRadarr().addDownload({ title: MISSING_MOVIE }).release;
		const query = getTitleQueueItemsQuery(device.runtime, device.ids.radarr, title.id);
		expect(await device.runtime.queryClient.fetchQuery(query)).toHaveLength(1);
		expect(listPaths().at(-1)).toBe(`/api/v3/queue/details?movieId=${title.id}`);
	});
});
