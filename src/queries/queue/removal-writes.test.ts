import { describeRemovalPlan } from "~/components/queue/removal-text";
import type { RemovalPlan } from "~/models/queue/queue-removal";
import { trackerRulesAtom } from "~/state/queue";
import type { FakeDownload } from "../../../dev/fake-servers/download-store";
import type { FakeRadarr } from "../../../dev/fake-servers/radarr/server";
import type { FakeInstanceName } from "../../../dev/test-logins";
import { advanceClock } from "../../../dev/testing/fake-download-client";
import { getFakeDownload } from "../../../dev/testing/fake-downloads";
import { launchRuntime } from "../../../dev/testing/launch-runtime";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import {
	connectQueueDevice,
	type QueueDevice,
	QueueDriver,
} from "../../../dev/testing/queue-device";
import { getDownloadsQuery } from "./queue";

const fakes = setUpFakeStack();
let device: QueueDevice;
let queue: QueueDriver;

afterEach(() => jest.restoreAllMocks());

async function connectInstances(...names: FakeInstanceName[]) {
	device = await connectQueueDevice(fakes.stack, ...names);
	queue = device.queue;
}

const getRadarr = () => fakes.stack.getService<FakeRadarr>("radarr");
const getDownload = (name: string) => getFakeDownload(fakes.stack, name);
const listRemovals = () => fakes.stack.downloads.removals.map(({ deletedData }) => deletedData);
const listRemovedNames = () => fakes.stack.downloads.removals.map(({ download }) => download.name);
const listConsequences = (plan: RemovalPlan) =>
	describeRemovalPlan(plan, () => "The service").consequences;

test.each([
	["Night Signal", false],
	["Night Signal", true],
	["Ocean of Glass", false],
	["Salt & Ember", true],
	["The Clockmaker", false],
	["The Clockmaker", true],
	["debian", false],
	["debian", true],
] as const)("removes %s once, with deleteData=%s", async (name, deleteData) => {
	await connectInstances("sonarr", "radarr", "listenarr", "qbittorrent", "sabnzbd");
	await queue.removeRows([queue.getRow(name)], { deleteData });
	expect(listRemovals()).toEqual([deleteData]);
});

test("leaves an unjoined download in its client", async () => {
	await connectInstances("sonarr");
	await queue.removeRows([queue.getRow("Night Signal")]);
	expect(queue.findRow("Night Signal")).toBeUndefined();
	expect(listRemovals()).toEqual([]);
});

test("keeps the row hidden while the manager's snapshot still lists it", async () => {
	await connectInstances("sonarr");
	fakes.stack.setFault("sonarr", { type: "status", status: 200, match: "DELETE" });
	await queue.removeRows([queue.getRow("Northbound")]);
	advanceClock(60_000);
	await queue.poll();
	expect(queue.findRow("Northbound")).toBeUndefined();
});

test("removes a selection of one client with one request", async () => {
	await connectInstances("qbittorrent");
	await queue.removeRows([queue.getRow("debian"), queue.getRow("ubuntu")]);
	const requests = fakes.stack
		.listRequests("qbittorrent")
		.filter(({ path }) => path.includes("delete"));
	expect(requests).toHaveLength(1);
	expect(listRemovals()).toEqual([false, false]);
});

test("drops the row of a download that has already gone", async () => {
	await connectInstances("radarr", "qbittorrent");
	const row = queue.getRow("Whiteout");
	fakes.stack.downloads.remove(getDownload("Whiteout"), false);
	expect(await queue.removeRows([row])).toMatchObject({ title: "Removed" });
	expect(queue.findRow("Whiteout")).toBeUndefined();
});

describe("after a relaunch without a network", () => {
	async function removeAndRelaunch() {
		await connectInstances("qbittorrent");
		const { queryKey } = getDownloadsQuery(device.runtime, device.instanceIds.qbittorrent);
		const readAt = device.runtime.queryClient.getQueryState(queryKey)?.dataUpdatedAt;
		advanceClock(6_000);
		await queue.removeRows([queue.getRow("debian")]);
		const runtime = await launchRuntime(device.dependencies);
		return { runtime, readAt, restoredState: runtime.queryClient.getQueryState(queryKey) };
	}

	test("the removed download is gone", async () => {
		const restoredQueue = new QueueDriver((await removeAndRelaunch()).runtime);
		expect(restoredQueue.findRow("ubuntu")).toBeDefined();
		expect(restoredQueue.findRow("debian")).toBeUndefined();
	});

	test("the list has the age of its last read", async () => {
		const { readAt, restoredState } = await removeAndRelaunch();
		expect(restoredState?.dataUpdatedAt).toBe(readAt);
	});
});

describe("a selection of 21 torrents and 2 Usenet jobs of Radarr", () => {
	async function selectRows() {
		for (let index = 0; index < 21; index++)
			getRadarr().addDownload({ title: "Low Tide", name: `Low.Tide.${index}` });
		await connectInstances("radarr", "qbittorrent", "sabnzbd");
		const torrentRows = queue.listRows().filter(({ name, item }) => item && name === "Low Tide");
		return [...torrentRows, queue.getRow("Ocean of Glass"), queue.getRow("Salt & Ember")];
	}

	const countTracked = () =>
		getRadarr()
			.activity.listTracked()
			.filter(({ download }) => download.name.startsWith("Low.Tide")).length;

	describe.each([
		["the removal", "torrents/delete"],
		["every request", undefined],
	])("while qBittorrent answers 500 to %s", (_name, match) => {
		async function removeWithFault() {
			const rows = await selectRows();
			fakes.stack.setFault("qbittorrent", { type: "status", status: 500, match });
			return queue.removeRows(rows);
		}

		test("counts the removed rows and names the client", async () => {
			expect(await removeWithFault()).toMatchObject({
				title: "2 of 23 removed",
				message: expect.stringMatching(/^qBittorrent: /),
			});
		});

		test("leaves Radarr tracking every torrent", async () => {
			await removeWithFault();
			expect(countTracked()).toBe(21);
		});
	});

	describe("while Radarr does not answer the removal", () => {
		async function removeWithFault() {
			const rows = await selectRows();
			fakes.stack.setFault("radarr", { type: "reset", match: "DELETE" });
			return queue.removeRows(rows);
		}

		test("stops at the first request", async () => {
			await removeWithFault();
			expect(
				fakes.stack.listRequests("radarr").filter(({ method }) => method === "DELETE"),
			).toHaveLength(1);
		});

		test("says that the downloads have gone and that Radarr has not confirmed", async () => {
			expect(await removeWithFault()).toMatchObject({
				title: "23 of 23 removed, but a later step failed",
				message: expect.stringMatching(/^Radarr: Not confirmed/),
			});
		});
	});

	test("sends nothing while Radarr cannot be read", async () => {
		const rows = await selectRows();
		fakes.stack.setFault("radarr", { type: "reset" });
		await expect(queue.removeRows(rows)).rejects.toMatchObject({ kind: "network_error" });
		expect(listRemovals()).toEqual([]);
	});
});

describe("a client that cannot keep the files", () => {
	test("asks again when an NZBGet job fails after the sheet has opened", async () => {
		await connectInstances("nzbget");
		const rows = [queue.getRow("AlmaLinux")];
		const plan = await queue.planRemoval(rows);
		Object.assign(getDownload("AlmaLinux"), {
			state: "failed",
			problem: "unpack_failed",
			completedAt: Date.now(),
		});
		expect(await queue.confirmRemoval(rows, plan)).toBe("changed");
		expect(listRemovals()).toEqual([]);
	});

	test("lists the unfinished file of a started NZBGet job as a deletion", async () => {
		await connectInstances("nzbget");
		expect(listConsequences(await queue.planRemoval([queue.getRow("AlmaLinux")]))).toMatchObject([
			{ kind: "deletion", title: "An unfinished file may be deleted" },
			{ kind: "kept", title: "It leaves The service. Its finished files stay on disk." },
		]);
	});

	test("asks again when an NZBGet job starts after the sheet has opened", async () => {
		Object.assign(getDownload("AlmaLinux"), { state: "paused", downloadedBytes: 0 });
		await connectInstances("nzbget");
		const rows = [queue.getRow("AlmaLinux")];
		const plan = await queue.planRemoval(rows);
		getDownload("AlmaLinux").downloadedBytes = 1e9;
		expect(await queue.confirmRemoval(rows, plan)).toBe("changed");
	});

	test("says so in the plan", async () => {
		Object.assign(getDownload("AlmaLinux"), {
			state: "failed",
			problem: "unpack_failed",
			completedAt: Date.now(),
		});
		await connectInstances("nzbget");
		expect(listConsequences(await queue.planRemoval([queue.getRow("AlmaLinux")]))).toMatchObject([
			{
				kind: "deletion",
				detail: expect.stringContaining("can't remove this download and keep its files"),
			},
		]);
	});
});

describe.each(["qbittorrent", "transmission", "deluge"] as const)("cross-seeds in %s", (client) => {
	let original: FakeDownload;

	beforeEach(() => {
		original = fakes.stack.downloads.add({
			client,
			name: "image",
			sizeBytes: 9e9,
			downloadedBytes: 9e9,
			state: "completed",
		});
	});

	const addCrossSeed = (fields: Partial<FakeDownload> = {}) =>
		fakes.stack.downloads.addCrossSeed(original, fields);
	const listRows = () => queue.listRows().filter(({ download }) => download?.id === original.id);
	const listRemovedIds = () => fakes.stack.downloads.removals.map(({ download }) => download.id);

	test("the plan names a torrent with the same files", async () => {
		addCrossSeed({ trackerHost: "other.example" });
		await connectInstances(client);
		expect(
			listConsequences(await queue.planRemoval(listRows(), { deleteData: true })),
		).toContainEqual({
			kind: "warning",
			title: "Another torrent uses the same files",
			detail: "It would stop working, so it's removed too.",
			items: [{ name: "image", detail: "other.example" }],
		});
	});

	test("a torrent with the same files is removed with them", async () => {
		const crossSeed = addCrossSeed();
		await connectInstances(client);
		await queue.removeRows(listRows(), { deleteData: true });
		expect(listRemovedIds()).toEqual([original.id, crossSeed.id]);
	});

	test("the plan names a torrent with the same name and size in another directory", async () => {
		addCrossSeed({ directory: "/data/links", trackerHost: "other.example" });
		await connectInstances(client);
		expect(
			listConsequences(await queue.planRemoval(listRows(), { deleteData: true })),
		).toContainEqual(
			expect.objectContaining({
				title: "Another torrent may link to these files",
				items: [{ name: "image", detail: "other.example" }],
			}),
		);
	});

	test("a torrent in another directory stays", async () => {
		addCrossSeed({ directory: "/data/links" });
		await connectInstances(client);
		await queue.removeRows(listRows(), { deleteData: true });
		expect(listRemovedIds()).toEqual([original.id]);
	});

	test("a torrent with further files stays", async () => {
		addCrossSeed({ mainFileName: "other.iso" });
		await connectInstances(client);
		await queue.removeRows(listRows(), { deleteData: true });
		expect(listRemovedIds()).toEqual([original.id]);
	});

	test("a cross-seed that appears after the sheet has opened is asked about", async () => {
		await connectInstances(client);
		const plan = await queue.planRemoval(listRows(), { deleteData: true });
		addCrossSeed();
		expect(await queue.confirmRemoval(listRows(), plan)).toBe("changed");
	});
});

test("warns when another torrent client cannot be checked for cross-seeds", async () => {
	await connectInstances("qbittorrent", "deluge");
	fakes.stack.setFault("deluge", { type: "reset" });
	const plan = await queue.planRemoval([queue.getRow("ubuntu")], { deleteData: true });
	expect(plan.uncheckedClientIds).toEqual([device.instanceIds.deluge]);
});

test("warns that a client that is not connected cannot be checked", async () => {
	await connectInstances("sonarr");
	const plan = await queue.planRemoval([queue.getRow("Static City")], { deleteData: true });
	expect(listConsequences(plan)).toContainEqual(
		expect.objectContaining({ title: "Seedbox couldn't be checked" }),
	);
});

test("a refused search is not claimed, and the removal is", async () => {
	await connectInstances("radarr", "qbittorrent");
	fakes.stack.setFault("radarr", { type: "status", status: 500, match: "MoviesSearch" });
	const toast = await queue.removeRows([queue.getRow("Whiteout")], {
		blocklist: "blocklist_and_search",
	});
	expect(toast?.title).toBe("Removed, but a later step failed");
});

test("names the manager that has imported a torrent", async () => {
	getRadarr().addDownload({ title: "Low Tide", name: "imported", state: "completed", progress: 1 });
	await connectInstances("sonarr", "radarr", "qbittorrent");
	expect((await queue.planRemoval([queue.getRow("imported")])).importerIds).toEqual([
		device.instanceIds.radarr,
	]);
});

describe("blocklisting", () => {
	const hasReplacement = (name: string) =>
		getRadarr()
			.activity.listTracked()
			.some(({ release }) => release.title.catalog.title === name);

	test.each([
		["blocklist", false],
		["blocklist_and_search", true],
	] as const)(
		"%s blocklists a torrent, with replacement=%s",
		async (blocklist, expectedReplacement) => {
			await connectInstances("radarr", "qbittorrent");
			const row = queue.getRow("Whiteout");
			await queue.removeRows([row], { blocklist });
			expect([...getRadarr().activity.blocklist]).toEqual([row.item?.releaseName]);
			expect(hasReplacement("Whiteout")).toBe(expectedReplacement);
		},
	);

	test.each([[["radarr", "sabnzbd"]], [["radarr"]]] as FakeInstanceName[][][])(
		"keeps the files of a Usenet job with %j connected",
		async (names) => {
			await connectInstances(...names);
			const paths = fakes.stack.downloads.listFilePaths(getDownload("Salt"));
			await queue.removeRows([queue.getRow("Salt & Ember")], { blocklist: "blocklist_and_search" });
			expect(getRadarr().activity.blocklist.size).toBe(1);
			expect(listRemovals()).not.toContain(true);
			expect(paths.filter((path) => !fakes.stack.disk.hasFile(path))).toEqual([]);
		},
	);

	test("searches although the manager's redownload is off", async () => {
		getRadarr().activity.settings.autoRedownloadFailed = false;
		await connectInstances("radarr", "sabnzbd");
		await queue.removeRows([queue.getRow("Ocean of Glass")], { blocklist: "blocklist_and_search" });
		expect(hasReplacement("Ocean of Glass")).toBe(true);
	});

	test("is not claimed without a grab record", async () => {
		getRadarr().addDownload({ title: "Low Tide", isGrabbed: false });
		await connectInstances("radarr", "qbittorrent");
		const toast = await queue.removeRows([queue.getRow("Low Tide")], {
			blocklist: "blocklist_and_search",
		});
		expect(toast?.title).toBe("Removed, but not blocklisted");
	});
});

describe.each(["radarr", "sonarr"] as const)(
	"a download that %s matched to no title",
	(manager) => {
		beforeEach(() => {
			const title = manager === "radarr" ? "Low Tide" : "Basalt";
			fakes.stack
				.getService<FakeRadarr>(manager)
				.addDownload({ title, name: "unknown", isUnmatched: true });
		});

		test("is removed through its client", async () => {
			await connectInstances(manager, "qbittorrent");
			expect(await queue.removeRows([queue.getRow("unknown")])).toMatchObject({ title: "Removed" });
			expect(listRemovals()).toEqual([false]);
		});

		test("cannot be removed without its client", async () => {
			await connectInstances(manager);
			const plan = await queue.planRemoval([queue.getRow("unknown")]);
			expect(plan).toMatchObject({ removals: [], skipped: [{ reason: "unmatched" }] });
		});

		test("moves to the post-import category without its client", async () => {
			fakes.stack.getService<FakeRadarr>(manager).activity.settings.postImportCategory = "seeding";
			await connectInstances(manager);
			await queue.removeRows([queue.getRow("unknown")]);
			expect(getDownload("unknown").category).toBe("seeding");
		});
	},
);

describe("the hit-and-run guard", () => {
	test("warns of a single torrent's debt", async () => {
		await connectInstances("qbittorrent");
		expect(listConsequences(await queue.planRemoval([queue.getRow("Harbour")]))).toContainEqual(
			expect.objectContaining({ kind: "warning", title: "Still owes openreel.example 0.38 ratio" }),
		);
	});

	test("leaves a torrent that owes seeding out of a selection", async () => {
		await connectInstances("qbittorrent");
		await queue.removeRows([queue.getRow("Meridian"), queue.getRow("ubuntu")]);
		expect(listRemovedNames()).toEqual(["ubuntu-26.04-desktop-amd64"]);
	});

	test("removes it when the user includes it", async () => {
		await connectInstances("qbittorrent");
		await queue.removeRows([queue.getRow("Meridian"), queue.getRow("ubuntu")], {
			includesOwed: true,
		});
		expect(listRemovals()).toEqual([false, false]);
	});

	test("applies the user's tracker rule", async () => {
		await connectInstances("transmission");
		const rule = { ratio: 2, seedTimeSeconds: null, requiresBoth: false };
		device.runtime.store.set(trackerRulesAtom, { "tidepool.example": rule });
		expect((await queue.planRemoval([queue.getRow("Evergreen")])).debts).toEqual([]);
	});
});
