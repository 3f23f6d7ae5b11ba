import { runWrite } from "~/queries/create-write";
import { getClient } from "~/queries/instance-query";
import {
	type LibraryDevice,
	type ManagerName,
	setUpLibraryDevice,
} from "../../../dev/testing/library-device";
import { MANAGER_CASES } from "../../../dev/testing/manager-cases";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { readPlan, sendPlanned } from "../../../dev/testing/send-planned";
import {
	deleteFilesWrite,
	type FileSelection,
	renameFilesWrite,
	replaceFilesWrite,
	runTitleCommandWrite,
} from "./file-writes";

const LOW_TIDE_PATH = "/data/movies/Low Tide/Low Tide (2020) Bluray-1080p.mkv";

const fakes = setUpFakeStack();
let device: LibraryDevice;

beforeEach(async () => {
	device = await setUpLibraryDevice(fakes.stack, ["sonarr", "radarr", "lidarr", "listenarr"]);
});

function selectMovie(name: string): FileSelection {
	const { instanceId, remoteId } = device.getShownTitle("radarr", name);
	return { instanceId, scope: { type: "title", titleId: remoteId } };
}

describe("deleting files", () => {
	test.each([
		["a movie's file", "radarr", { type: "title", titleId: 6 }, undefined, 1],
		["an episode's file", "sonarr", { type: "part", titleId: 1, partId: 3 }, undefined, 1],
		["a season's files", "sonarr", { type: "group", titleId: 1, groupId: 1 }, undefined, 8],
		["one track of an album", "lidarr", { type: "group", titleId: 1, groupId: 1 }, 102, 1],
	] as const)(
		"deletes exactly the plan's list for %s",
		async (_label, name, scope, fileId, count) => {
			const selection = { instanceId: device.ids[name], scope, fileId };
			const plan = await readPlan(device.runtime, deleteFilesWrite, selection, null);
			const paths = fakes.stack.disk.listFiles();
			await sendPlanned(device.runtime, deleteFilesWrite, selection, null);
			const deletedPaths = paths.filter((path) => !fakes.stack.disk.hasFile(path));
			expect(deletedPaths).toHaveLength(count);
			expect(deletedPaths).toEqual(plan.files.map(({ path }) => path));
		},
	);

	test("makes the library entry missing", async () => {
		await sendPlanned(device.runtime, deleteFilesWrite, selectMovie("Low Tide"), null);
		expect(device.getShownTitle("radarr", "Low Tide")).toMatchObject({
			hasFile: false,
			isMissing: true,
		});
	});

	test.each([
		["Low Tide", false, "possible"],
		["Low Tide", true, "unmonitoredOnDeletion"],
		["Paper Moons", false, "unmonitored"],
	])(
		"%s with unmonitorsDeleted=%s has redownload=%s",
		async (name, unmonitorsDeleted, expected) => {
			device.getFake("radarr").files.settings.unmonitorsDeleted = unmonitorsDeleted;
			const plan = await readPlan(device.runtime, deleteFilesWrite, selectMovie(name), null);
			expect(plan.redownload).toBe(expected);
		},
	);

	test("reports each file when one of a season fails", async () => {
		fakes.stack.setFault("sonarr", {
			type: "status",
			status: 500,
			match: "DELETE /api/v3/episodefile/3 ",
		});
		const selection = {
			instanceId: device.ids.sonarr,
			scope: { type: "group", titleId: 1, groupId: 1 },
		} as const;
		const report = await sendPlanned(device.runtime, deleteFilesWrite, selection, null);
		expect(report).toMatchObject({ outcome: "rejected", confirmedItemCount: 7 });
	});
});

describe("replacing a file", () => {
	function replaceMovie(deletesNow: boolean) {
		return sendPlanned(device.runtime, replaceFilesWrite, selectMovie("Low Tide"), {
			method: "search",
			deletesNow,
		});
	}

	test("keeps the file unless the user chose to delete it", async () => {
		await replaceMovie(false);
		expect(fakes.stack.disk.hasFile(LOW_TIDE_PATH)).toBe(true);
	});

	test("grabs another release after deleting the file", async () => {
		await replaceMovie(true);
		expect(fakes.stack.disk.hasFile(LOW_TIDE_PATH)).toBe(false);
		expect(device.getFake("radarr").activity.listTracked().at(-1)?.release.name).toBe(
			"Low.Tide.2020.Bluray.1080p-KESTREL",
		);
	});

	test("deletes nothing when the blocklisting fails", async () => {
		fakes.stack.setFault("radarr", { type: "status", status: 500, match: "/history/failed" });
		expect((await replaceMovie(true)).outcome).toBe("rejected");
		expect(fakes.stack.disk.hasFile(LOW_TIDE_PATH)).toBe(true);
	});

	test("blocklists the release of that episode, not the series' newest", async () => {
		const { library, activity } = device.getFake("sonarr");
		const partId =
			library.getByName("Night Signal").items.find(({ name }) => name === "Sideband")?.id ?? 0;
		const selection = {
			instanceId: device.ids.sonarr,
			scope: { type: "part", titleId: 1, partId },
		} as const;
		await sendPlanned(device.runtime, replaceFilesWrite, selection, {
			method: "choose",
			deletesNow: false,
		});
		expect([...activity.blocklist]).toEqual(["Night.Signal.S02E05.WEBDL.1080p-LUMEN"]);
	});

	test("finds the release of an album", async () => {
		const { id: titleId, items } = device.getFake("lidarr").library.getByName("The Ocean Floor");
		const scope = { type: "group", titleId, groupId: items.at(-1)?.id ?? 0 } as const;
		const plan = await readPlan(
			device.runtime,
			replaceFilesWrite,
			{ instanceId: device.ids.lidarr, scope },
			{ method: "search", deletesNow: false },
		);
		expect(plan.source?.releaseName).toMatch(/^The\.Ocean\.Floor/);
	});

	test("has no source for a file without an import record", async () => {
		const selection = {
			instanceId: device.ids.sonarr,
			scope: { type: "part", titleId: 1, partId: 3 },
		} as const;
		const plan = await readPlan(device.runtime, replaceFilesWrite, selection, {
			method: "search",
			deletesNow: false,
		});
		expect(plan.source).toBeNull();
	});
});

describe("renaming", () => {
	async function renameFiles(name: ManagerName, titleName: string) {
		const title = device.getShownTitle(name, titleName);
		const manager = await getClient(device.runtime, title.instanceId, "library");
		const renames = await manager.listRenames(title.remoteId);
		return runWrite(device.runtime, renameFilesWrite, { title, renames });
	}

	test("counts the renamed episodes", async () => {
		expect((await renameFiles("sonarr", "Quiet Harbor")).values).toEqual([
			{ status: "completed", renamedCount: 3 },
		]);
	});

	test("renames a book's file", async () => {
		const { library, files } = device.getFake("listenarr");
		const book = library.getByName("How the Ocean Thinks");
		for (const item of book.items)
			item.files = [{ id: item.id, relativePath: "book.m4b", sizeBytes: 1 }];
		await renameFiles("listenarr", "How the Ocean Thinks");
		expect(files.listFiles(book)[0]?.file.relativePath).toBe("How the Ocean Thinks.m4b");
	});

	test("is rejected when the command completes without renaming", async () => {
		device.getFake("radarr").files.failsTransfers = true;
		expect((await renameFiles("radarr", "Neon Mile")).failures).toMatchObject([
			{ error: { failure: { reason: "rename_failed" } } },
		]);
	});
});

describe.each(MANAGER_CASES)("$name", ({ name, owned }) => {
	function runCommand(command: "refresh" | "rescan") {
		return runWrite(device.runtime, runTitleCommandWrite, {
			title: device.getShownTitle(name, owned),
			command,
			name,
		});
	}

	test("a rescan shows that the files have left the disk", async () => {
		const { library, files } = device.getFake(name);
		files.deleteDirectory(library.getByName(owned));
		await runCommand("rescan");
		expect(device.getShownTitle(name, owned).hasFile).toBe(false);
	});

	test("a refresh shows the title's new metadata", async () => {
		const title = device.getFake(name).library.getByName(owned);
		title.catalog = { ...title.catalog, title: "Renamed" };
		await runCommand("refresh");
		expect(device.findShownTitle(name, "Renamed")?.remoteId).toBe(title.id);
	});
});
