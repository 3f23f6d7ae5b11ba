import type { Capability } from "~/api/registry";
import { overrideDownloads, overrideItems, selectActions } from "~/models/queue/queue-override";
import { joinQueue } from "~/models/queue/queue-row";
import type { InstanceQuery } from "~/queries/instance-query";
import type { AppRuntime } from "~/runtime/app-runtime";
import { filterEnabled, instancesAtom } from "~/state/instances";
import { queueOverridesAtom } from "~/state/queue";
import { connectFakes } from "../../../dev/entry/connect-fakes";
import type { FakeRadarr } from "../../../dev/fake-servers/radarr/server";
import type { FakeInstanceName } from "../../../dev/test-logins";
import { advanceClock } from "../../../dev/testing/fake-download-client";
import { launchRuntime } from "../../../dev/testing/launch-runtime";
import { createMemoryDependencies } from "../../../dev/testing/memory-dependencies";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { getDownloadsQuery, getPauseAllIdsQuery, getQueueItemsQuery } from "./queue";
import { removeRows, retryRow, setAllPaused, setRowsPaused } from "./queue-writes";

const KEEP_DATA = { deleteData: false, blocklist: "none" } as const;
const fakes = setUpFakeStack();
let runtime: AppRuntime;

afterEach(() => {
	jest.restoreAllMocks();
	runtime.queryClient.clear();
});

function listIds(capability: Capability) {
	return filterEnabled(runtime.store.get(instancesAtom), capability).map(({ id }) => id);
}

async function pollQueues() {
	const fetchNow = <Data>(query: InstanceQuery<Data>) =>
		runtime.queryClient.fetchQuery({ ...query, staleTime: 0 });
	await Promise.all([
		...listIds("downloads").map((id) => fetchNow(getDownloadsQuery(runtime, id))),
		...listIds("library").map((id) => fetchNow(getQueueItemsQuery(runtime, id))),
	]);
}

async function connectInstances(...names: FakeInstanceName[]) {
	runtime = await launchRuntime(createMemoryDependencies(fakes.stack.url, fetch));
	await connectFakes(runtime, fakes.stack.url, names);
	await Promise.all(runtime.pendingChecks.values());
	await pollQueues();
}

function assertFound<Value>(value: Value | undefined): Value {
	if (value === undefined) throw new Error("Expected a value, received undefined");
	return value;
}

function readCache<Data>(
	getQuery: (runtime: AppRuntime, id: string) => InstanceQuery<Data>,
	id: string,
) {
	const state = assertFound(
		runtime.queryClient.getQueryState<Data>(getQuery(runtime, id).queryKey),
	);
	const actions = selectActions(runtime.store.get(queueOverridesAtom), id, state.dataUpdatedAt);
	return [assertFound(state.data), actions] as const;
}

function listClients() {
	return listIds("downloads").map((instanceId) => {
		const [list, actions] = readCache(getDownloadsQuery, instanceId);
		const pauseAllIds =
			runtime.queryClient.getQueryData(getPauseAllIdsQuery(instanceId).queryKey) ?? [];
		return { ...overrideDownloads(list, instanceId, actions), instanceId, pauseAllIds };
	});
}

/** The row that a screen shows now. It also finds a row that lost its manager's title. */
function findRow(name: string) {
	const items = listIds("library").flatMap((id) =>
		overrideItems(...readCache(getQueueItemsQuery, id)),
	);
	return joinQueue(listClients(), items).find((row) =>
		row.name.replaceAll(".", " ").startsWith(name),
	);
}

function getRow(name: string) {
	return assertFound(findRow(name));
}

function getDownload(name: string) {
	return assertFound(
		fakes.stack.downloads.list().find((download) => download.name.startsWith(name)),
	);
}

/** Makes the instance accept the matching write without applying it, as a lagging snapshot appears. */
function ignoreWrite(name: FakeInstanceName, match: string) {
	fakes.stack.setFault(name, { type: "status", status: 200, match });
}

describe("pause", () => {
	test("pauses only the selected download", async () => {
		await connectInstances("sonarr", "qbittorrent");
		await setRowsPaused(runtime, [getRow("Night Signal")], "pause");
		const paused = fakes.stack.downloads
			.list("qbittorrent")
			.filter(({ state }) => state === "paused");
		expect(paused).toEqual([getDownload("Night.Signal")]);
	});

	test("shows before the client answers", async () => {
		await connectInstances("qbittorrent");
		const write = setRowsPaused(runtime, [getRow("debian")], "pause");
		expect(getRow("debian")).toMatchObject({ state: "paused", speedBps: 0 });
		await write;
	});

	test("is still shown after a stale poll", async () => {
		await connectInstances("qbittorrent");
		ignoreWrite("qbittorrent", "torrents/stop");
		await setRowsPaused(runtime, [getRow("debian")], "pause");
		await pollQueues();
		expect([getDownload("debian").state, getRow("debian").state]).toEqual([
			"downloading",
			"paused",
		]);
	});

	test("is replaced by the client's state once the client has had time to apply it", async () => {
		await connectInstances("qbittorrent");
		ignoreWrite("qbittorrent", "torrents/stop");
		await setRowsPaused(runtime, [getRow("debian")], "pause");
		advanceClock(10_000);
		await pollQueues();
		expect(getRow("debian").state).toBe("downloading");
	});

	test("is undone by a resume that follows before any poll", async () => {
		await connectInstances("qbittorrent");
		await setRowsPaused(runtime, [getRow("debian")], "pause");
		await setRowsPaused(runtime, [getRow("debian")], "resume");
		expect([getDownload("debian").state, getRow("debian").state]).toEqual([
			"downloading",
			"downloading",
		]);
	});

	test("reverts only the rows of the client that refused it", async () => {
		await connectInstances("qbittorrent", "transmission");
		fakes.stack.setFault("qbittorrent", { type: "status", status: 500, match: "torrents/stop" });
		const write = setRowsPaused(runtime, [getRow("debian"), getRow("Fedora")], "pause");
		await expect(write).rejects.toMatchObject({ kind: "server_error" });
		expect([getRow("debian").state, getRow("Fedora").state]).toEqual(["downloading", "paused"]);
	});

	test("sends nothing for a row without a client", async () => {
		await connectInstances("sonarr", "transmission");
		const requestCount = fakes.stack.listRequests("transmission").length;
		await setRowsPaused(runtime, [getRow("Static City")], "pause");
		expect(fakes.stack.listRequests("transmission")).toHaveLength(requestCount);
	});

	test("resuming a row ends its client's global pause", async () => {
		fakes.stack.downloads.setClientPaused("sabnzbd", true);
		await connectInstances("sabnzbd");
		await setRowsPaused(runtime, [getRow("Ocean of Glass")], "resume");
		expect(fakes.stack.downloads.pausedClients.size).toBe(0);
	});
});

describe("pause all", () => {
	const listStates = () =>
		fakes.stack.downloads.list("transmission").map(({ state, isSeeding }) => [state, isSeeding]);

	test.each(["sabnzbd", "nzbget", "deluge"] as const)(
		"uses the global pause of %s",
		async (name) => {
			await connectInstances(name);
			await setAllPaused(runtime, listClients(), "pause");
			expect([...fakes.stack.downloads.pausedClients]).toEqual([name]);
			await setAllPaused(runtime, listClients(), "resume");
			expect(fakes.stack.downloads.pausedClients.size).toBe(0);
		},
	);

	test("pauses the running downloads by id and not the seeding ones", async () => {
		await connectInstances("transmission");
		await setAllPaused(runtime, listClients(), "pause");
		expect(listStates()).toEqual([
			["paused", true],
			["paused", true],
			["completed", true],
		]);
	});

	test("resumes only the downloads that it paused", async () => {
		await connectInstances("transmission");
		const initialStates = listStates();
		await setAllPaused(runtime, listClients(), "pause");
		await pollQueues();
		await setAllPaused(runtime, listClients(), "resume");
		expect(listStates()).toEqual(initialStates);
	});

	test("does not resume a download that the user resumed and paused again", async () => {
		await connectInstances("transmission");
		await setAllPaused(runtime, listClients(), "pause");
		await setRowsPaused(runtime, [getRow("Fedora")], "resume");
		await setRowsPaused(runtime, [getRow("Fedora")], "pause");
		await setAllPaused(runtime, listClients(), "resume");
		expect(getDownload("Fedora").state).toBe("paused");
	});

	test("resumes no download when it paused none", async () => {
		await connectInstances("transmission");
		await setAllPaused(runtime, listClients(), "resume");
		expect(getDownload("FreeBSD").state).toBe("paused");
	});
});

describe("removal", () => {
	const listRemovals = () => fakes.stack.downloads.removals.map(({ deletedData }) => deletedData);

	test.each([
		["Night Signal", false],
		["Night Signal", true],
		["Ocean of Glass", false],
		["The Clockmaker", false],
		["The Clockmaker", true],
		["debian", false],
		["debian", true],
	] as const)("removes %s once, with deleteData=%s", async (name, deleteData) => {
		await connectInstances("sonarr", "radarr", "listenarr", "qbittorrent", "sabnzbd");
		await removeRows(runtime, [getRow(name)], { ...KEEP_DATA, deleteData });
		expect(listRemovals()).toEqual([deleteData]);
	});

	test("leaves an unjoined download in its client", async () => {
		await connectInstances("sonarr");
		await removeRows(runtime, [getRow("Night Signal")], KEEP_DATA);
		expect([findRow("Night Signal"), listRemovals()]).toEqual([undefined, []]);
	});

	test.each([
		["blocklist", false],
		["blocklist_and_search", true],
	] as const)("%s blocklists the release", async (blocklist, hasReplacement) => {
		await connectInstances("radarr", "qbittorrent");
		const row = getRow("Whiteout");
		await removeRows(runtime, [row], { ...KEEP_DATA, blocklist });
		await pollQueues();
		expect([...fakes.stack.getService<FakeRadarr>("radarr").activity.blocklist]).toEqual([
			row.item?.releaseName,
		]);
		expect(findRow("Whiteout") !== undefined).toBe(hasReplacement);
	});

	test("the row stays hidden while the manager's snapshot still lists it", async () => {
		await connectInstances("sonarr");
		ignoreWrite("sonarr", "DELETE");
		await removeRows(runtime, [getRow("Northbound")], KEEP_DATA);
		advanceClock(60_000);
		await pollQueues();
		expect(findRow("Northbound")).toBeUndefined();
	});

	test("a refusal by the manager restores the joined row and sends nothing to the client", async () => {
		await connectInstances("sonarr", "qbittorrent");
		const row = getRow("Night Signal");
		fakes.stack.setFault("sonarr", { type: "status", status: 500, match: "DELETE" });
		await expect(removeRows(runtime, [row], KEEP_DATA)).rejects.toMatchObject({
			kind: "server_error",
		});
		expect([getRow("Night Signal"), listRemovals()]).toEqual([row, []]);
	});

	test("a refusal by the client leaves the download as a row without a manager", async () => {
		await connectInstances("sonarr", "qbittorrent");
		fakes.stack.setFault("qbittorrent", { type: "status", status: 500, match: "torrents/delete" });
		await expect(removeRows(runtime, [getRow("Night Signal")], KEEP_DATA)).rejects.toThrow();
		expect(getRow("Night Signal")).toMatchObject({ item: null, state: "downloading" });
	});

	test("removes a selection of one client with one request", async () => {
		await connectInstances("qbittorrent");
		await removeRows(runtime, [getRow("debian"), getRow("ubuntu")], KEEP_DATA);
		const requests = fakes.stack
			.listRequests("qbittorrent")
			.filter(({ path }) => path.includes("delete"));
		expect([requests.length, listRemovals()]).toEqual([1, [false, false]]);
	});
});

test("retrying a stalled torrent restarts it", async () => {
	await connectInstances("radarr", "qbittorrent");
	await retryRow(runtime, getRow("Whiteout"), "retry_download");
	expect(getDownload("Whiteout").state).toBe("downloading");
});

test("a poll keeps the identity of an unchanged row when an earlier row disappears", async () => {
	await connectInstances("radarr", "qbittorrent");
	const row = getRow("Whiteout");
	fakes.stack.downloads.remove(getDownload("Salt"), false);
	fakes.stack.downloads.remove(getDownload("debian"), false);
	await pollQueues();
	expect(getRow("Whiteout")).toBe(row);
});
