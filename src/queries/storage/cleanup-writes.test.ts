import { describeCleanupPlan } from "~/components/storage/cleanup-text";
import type { CleanupChoices } from "~/models/storage/cleanup-plan";
import type { StorageEntry } from "~/models/storage/storage-lists";
import { runWrite } from "~/queries/create-write";
import { confirmPlan } from "~/queries/planned-write";
import { findInstance } from "~/state/instances";
import type { FakeServarrManager } from "../../../dev/fake-servers/servarr/manager";
import type { FakeInstanceName } from "../../../dev/test-logins";
import { addImportedTorrent, OWED_GOAL } from "../../../dev/testing/imported-torrent";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { connectQueueDevice } from "../../../dev/testing/queue-device";
import { readPlan } from "../../../dev/testing/send-planned";
import { createChoices, readEntry, readLibrary } from "../../../dev/testing/storage-device";
import { listCleanupOutcomes } from "./cleanup-outcomes";
import { cleanUpWrite } from "./cleanup-writes";

const fakes = setUpFakeStack();

const DELETE_FILES = { action: "delete_files" } as const;
const DELETE_TITLES = { action: "delete_titles" } as const;

function getFake(name: FakeInstanceName = "radarr") {
	return fakes.stack.getService<FakeServarrManager>(name);
}

function hasTorrent(id: string) {
	return fakes.stack.downloads.list().some((download) => download.id === id);
}

async function connect(...names: FakeInstanceName[]) {
	const { runtime, instanceIds } = await connectQueueDevice(fakes.stack, ...names);
	const plan = (entries: StorageEntry[], choices: Partial<CleanupChoices>) =>
		readPlan(runtime, cleanUpWrite, entries, createChoices(choices));
	return {
		runtime,
		instanceIds,
		plan,
		getEntry: (name: FakeInstanceName, title: string, seasonNumber?: number) =>
			readEntry(runtime, instanceIds[name], title, seasonNumber),
		async describe(entries: StorageEntry[], choices: Partial<CleanupChoices>) {
			const getName = (id: string) => findInstance(runtime.store, id)?.name ?? "";
			const { consequences } = describeCleanupPlan(await plan(entries, choices), getName);
			return consequences.map(({ title, detail }) => `${title}: ${detail}`).join("\n");
		},
		async cleanUp(entries: StorageEntry[], choices: Partial<CleanupChoices>) {
			const confirmedPlan = await plan(entries, choices);
			const report = await runWrite(runtime, cleanUpWrite.write, confirmedPlan);
			return listCleanupOutcomes(confirmedPlan, report);
		},
	};
}

test("without a chosen action it sends nothing", async () => {
	const device = await connect("radarr");
	const files = fakes.stack.disk.listFiles();

	await device.cleanUp([await device.getEntry("radarr", "Low Tide")], { removesTorrents: true });

	expect(fakes.stack.disk.listFiles()).toEqual(files);
});

test("deleting files leaves the title unmonitored in its library", async () => {
	const device = await connect("radarr");

	await device.cleanUp([await device.getEntry("radarr", "Low Tide")], DELETE_FILES);

	expect(getFake().library.getByName("Low Tide")).toMatchObject({
		monitored: false,
		items: [{ hasFile: false }],
	});
});

test("deleting a season unmonitors that season only", async () => {
	const device = await connect("sonarr");

	await device.cleanUp([await device.getEntry("sonarr", "Quiet Harbor", 1)], DELETE_FILES);

	const { monitored, items } = getFake("sonarr").library.getByName("Quiet Harbor");
	const unmonitoredSeasons = items
		.filter((item) => !item.monitored)
		.map((item) => item.seasonNumber);
	expect(monitored).toBe(true);
	expect([...new Set(unmonitoredSeasons)]).toEqual([1]);
});

test("deleting a title adds an import list exclusion", async () => {
	const device = await connect("radarr");
	const entry = await device.getEntry("radarr", "Low Tide");

	await device.cleanUp([entry], DELETE_TITLES);

	expect(getFake().library.exclusions).toEqual([entry.title.externalId]);
});

test("a title's torrent is removed although the deletion purges its history", async () => {
	const torrent = await addImportedTorrent(fakes.stack, "radarr", "Low Tide");
	const device = await connect("radarr", "qbittorrent");

	await device.cleanUp([await device.getEntry("radarr", "Low Tide")], {
		...DELETE_TITLES,
		removesTorrents: true,
	});

	expect(hasTorrent(torrent.id)).toBe(false);
});

test("a single torrent that owes seeding stays", async () => {
	const torrent = await addImportedTorrent(fakes.stack, "radarr", "Low Tide", OWED_GOAL);
	const device = await connect("radarr", "qbittorrent");

	await device.cleanUp([await device.getEntry("radarr", "Low Tide")], {
		...DELETE_FILES,
		removesTorrents: true,
	});

	expect(hasTorrent(torrent.id)).toBe(true);
});

test("a torrent that also holds another season stays", async () => {
	const torrent = await addImportedTorrent(fakes.stack, "sonarr", "Quiet Harbor");
	const device = await connect("sonarr", "qbittorrent");

	await device.cleanUp([await device.getEntry("sonarr", "Quiet Harbor", 1)], {
		...DELETE_FILES,
		removesTorrents: true,
	});

	expect(hasTorrent(torrent.id)).toBe(true);
});

test("a book is left as it is when only files are deleted", async () => {
	const device = await connect("listenarr");
	const books = await readLibrary(device.runtime, device.instanceIds.listenarr);
	const entry = await device.getEntry(
		"listenarr",
		books.find(({ hasFile }) => hasFile)?.title ?? "",
	);

	const { titles } = await device.cleanUp([entry], DELETE_FILES);

	expect(titles).toMatchObject([{ status: "unchanged" }]);
});

test("a failure stops the remaining titles and the torrents", async () => {
	await addImportedTorrent(fakes.stack, "radarr", "Low Tide");
	const device = await connect("radarr", "qbittorrent");
	const entries = await Promise.all(
		["Low Tide", "Neon Mile", "Evergreen"].map((name) => device.getEntry("radarr", name)),
	);
	const match = `DELETE /api/v3/movie/${entries[1]?.title.remoteId}?`;
	fakes.stack.setFault("radarr", { type: "status", status: 409, match });

	const { titles, torrents } = await device.cleanUp(entries, {
		...DELETE_TITLES,
		removesTorrents: true,
	});

	expect([...titles, ...torrents].map(({ status }) => status)).toEqual([
		"done",
		"failed",
		"not_started",
		"not_started",
	]);
});

test("no file is deleted when unmonitoring fails", async () => {
	const device = await connect("radarr");
	const files = fakes.stack.disk.listFiles();
	fakes.stack.setFault("radarr", { type: "status", status: 400, match: "PUT " });

	await device.cleanUp([await device.getEntry("radarr", "Low Tide")], DELETE_FILES);

	expect(fakes.stack.disk.listFiles()).toEqual(files);
});

test("no plan is made when the title's history cannot be read", async () => {
	const device = await connect("radarr");
	const entry = await device.getEntry("radarr", "Low Tide");
	fakes.stack.setFault("radarr", { type: "status", status: 500, match: "/history/movie" });

	await expect(device.plan([entry], DELETE_TITLES)).rejects.toMatchObject({ name: "ServiceError" });
});

test("the confirmation is refused when the 4K copy has gone meanwhile", async () => {
	const device = await connect("radarr", "radarr4k");
	await readLibrary(device.runtime, device.instanceIds.radarr4k);
	const subject = [await device.getEntry("radarr", "Perihelion")];
	const confirmedPlan = await device.plan(subject, DELETE_FILES);
	const { library } = getFake("radarr4k");
	library.deleteTitle(library.getByName("Perihelion"), true);

	const choices = createChoices(DELETE_FILES);
	const result = await confirmPlan(device.runtime, cleanUpWrite, {
		subject,
		choices,
		confirmedPlan,
	});

	expect(result.status).toBe("changed");
});

describe("the plan's text", () => {
	test("names who requested and who recently played a title", async () => {
		const device = await connect("radarr", "tautulli", "seerr");

		const text = await device.describe(
			[await device.getEntry("radarr", "Paper Moons")],
			DELETE_FILES,
		);

		expect(text).toMatch(/Played in the last 90 days: Paper Moons.*Maya/);
		expect(text).toMatch(/Requested in Seerr: Paper Moons.*Maya/);
	});

	test("names a Tautulli that could not be read", async () => {
		const device = await connect("radarr", "tautulli");
		fakes.stack.setFault("tautulli", { type: "status", status: 500 });

		const text = await device.describe([await device.getEntry("radarr", "Low Tide")], DELETE_FILES);

		expect(text).toContain("Couldn't check Tautulli");
	});

	test("names the automatic import lists", async () => {
		const device = await connect("radarr");

		const text = await device.describe(
			[await device.getEntry("radarr", "Low Tide")],
			DELETE_TITLES,
		);

		expect(text).toContain("An exclusion keeps Trending from adding them again.");
	});

	test("names the recycle bin", async () => {
		getFake().files.settings.hasRecycleBin = true;
		const device = await connect("radarr");

		const text = await device.describe([await device.getEntry("radarr", "Low Tide")], DELETE_FILES);

		expect(text).toMatch(/Radarr's recycling bin/);
	});

	test("warns of a torrent that seeds from the title's directory", async () => {
		fakes.stack.downloads.add({
			client: "qbittorrent",
			name: "Low Tide",
			directory: "/data/movies",
			sizeBytes: 1e9,
			state: "completed",
		});
		const device = await connect("radarr", "qbittorrent");

		const text = await device.describe(
			[await device.getEntry("radarr", "Low Tide")],
			DELETE_TITLES,
		);

		expect(text).toContain("1 torrent seeds from the library and stops working");
	});

	test("does not call a copy kept when both copies are selected", async () => {
		const device = await connect("radarr", "radarr4k");
		const entries = [
			await device.getEntry("radarr", "Perihelion"),
			await device.getEntry("radarr4k", "Perihelion"),
		];

		expect(await device.describe(entries, DELETE_FILES)).not.toMatch(/cop(y|ies) in .* stay/);
	});

	test("names an instance whose copy could not be read", async () => {
		const device = await connect("radarr", "radarr4k");
		await readLibrary(device.runtime, device.instanceIds.radarr4k);
		fakes.stack.setFault("radarr4k", { type: "status", status: 500 });

		const text = await device.describe(
			[await device.getEntry("radarr", "Perihelion")],
			DELETE_TITLES,
		);

		expect(text).toContain("Couldn't check Radarr 4K");
	});

	test("warns of a copy with the same directory path", async () => {
		getFake("radarr4k").library.getByName("Perihelion").rootFolderPath = "/data/movies";
		const device = await connect("radarr", "radarr4k");
		await readLibrary(device.runtime, device.instanceIds.radarr4k);

		const text = await device.describe(
			[await device.getEntry("radarr", "Perihelion")],
			DELETE_TITLES,
		);

		expect(text).toContain("Radarr 4K uses the same folder path");
	});
});
