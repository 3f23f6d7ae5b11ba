import fc from "fast-check";
import { type CandidateEdit, reviewCandidates } from "~/models/library/manual-import";
import { runWrite } from "~/queries/create-write";
import { getClient } from "~/queries/instance-query";
import { type LibraryDevice, setUpLibraryDevice } from "../../../dev/testing/library-device";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { readPlan } from "../../../dev/testing/send-planned";
import { importFilesWrite } from "./import-writes";

const fakes = setUpFakeStack();
let device: LibraryDevice;

type Scenario = {
	name: "sonarr" | "radarr";
	title: string;
	partCount?: number;
	client?: "sabnzbd" | "qbittorrent";
	isSeeding?: boolean;
};

async function setUpImport({ name, client = "sabnzbd", ...download }: Scenario) {
	device = await setUpLibraryDevice(fakes.stack, [name]);
	const fake = device.getFake(name);
	const tracked = fake.addDownload({
		...download,
		client,
		state: "completed",
		progress: 1,
		isImportBlocked: true,
	});
	const manager = await getClient(device.runtime, device.ids[name], "library");
	const item = (await manager.listQueueItems()).find(
		({ releaseName }) => releaseName === tracked.download.name,
	);
	if (!item) throw new Error(`The queue has no item with title=${download.title}`);
	const candidates = (await manager.listImportCandidates?.(item)) ?? [];
	return {
		fake,
		manager,
		candidates,
		planImport(editsByPath: Record<string, CandidateEdit> = {}) {
			const selected = reviewCandidates(candidates, editsByPath).filter(
				({ isSelected }) => isSelected,
			);
			return readPlan(device.runtime, importFilesWrite, { item, candidates: selected }, null);
		},
	};
}

test("lists the unselected file that Radarr deletes with the download", async () => {
	const { planImport } = await setUpImport({ name: "radarr", title: "Dust Choir" });
	expect((await planImport()).discardedFiles).toMatchObject([{ name: "a7f3c91e.mkv" }]);
});

test("lists no deletion when the manager keeps completed downloads", async () => {
	const { fake, planImport } = await setUpImport({ name: "radarr", title: "Dust Choir" });
	fake.activity.settings.removeCompletedDownloads = false;
	expect((await planImport()).deletionKeys).toEqual([]);
});

test("assumes that the download is deleted when the settings cannot be read", async () => {
	const { fake, planImport } = await setUpImport({ name: "radarr", title: "Dust Choir" });
	fake.activity.settings.removeCompletedDownloads = false;
	fakes.stack.setFault("radarr", { type: "status", status: 500, match: "/downloadclient" });
	expect((await planImport()).discardedFiles).toHaveLength(1);
});

test("keeps the rest of a season pack while episodes are left to import", async () => {
	const { candidates, planImport } = await setUpImport({
		name: "sonarr",
		title: "Overpass",
		partCount: 3,
	});
	expect(
		(await planImport({ [candidates[0]?.path ?? ""]: { isSelected: false } })).discardedFiles,
	).toEqual([]);
});

test("a corrected match shows the better file that it replaces, and why the manager objects", async () => {
	const { fake, candidates, planImport } = await setUpImport({
		name: "radarr",
		title: "Dust Choir",
	});
	const { id: titleId, items } = fake.library.getByName("Low Tide");
	for (const item of items) item.quality = "Bluray-2160p";
	const match = { titleId, title: "Low Tide", groupId: null, parts: [] };
	expect(
		await planImport({ [candidates[0]?.path ?? ""]: { correction: { match } } }),
	).toMatchObject({
		replacedFiles: [{ quality: "Bluray-2160p" }],
		selected: [{ rejections: [expect.stringContaining("Not an upgrade")] }],
	});
});

test("imports with the corrected quality and languages", async () => {
	const { fake, manager, candidates, planImport } = await setUpImport({
		name: "radarr",
		title: "Dust Choir",
	});
	const options = await manager.getImportOptions?.();
	const correction = { quality: options?.qualities[0], languages: options?.languages.slice(1, 2) };
	await runWrite(
		device.runtime,
		importFilesWrite.write,
		await planImport({ [candidates[0]?.path ?? ""]: { correction } }),
	);
	expect(fake.commands.at(-1)?.body.files).toMatchObject([
		{
			quality: { quality: { name: "Bluray-2160p" }, revision: { version: 1 } },
			languages: [{ name: "French" }],
		},
	]);
});

test("is rejected when the command completes and imports nothing", async () => {
	const { fake, planImport } = await setUpImport({
		name: "sonarr",
		title: "Overpass",
		partCount: 3,
	});
	fake.files.failsTransfers = true;
	const { failures } = await runWrite(device.runtime, importFilesWrite.write, await planImport());
	expect(failures).toMatchObject([{ error: { failure: { reason: "import_failed" } } }]);
});

test("counts only the files of this import", async () => {
	const { candidates, planImport } = await setUpImport({
		name: "sonarr",
		title: "Overpass",
		partCount: 3,
	});
	await runWrite(
		device.runtime,
		importFilesWrite.write,
		await planImport({ [candidates[0]?.path ?? ""]: { isSelected: false } }),
	);
	const { values } = await runWrite(device.runtime, importFilesWrite.write, await planImport());
	expect(values).toEqual([{ status: "completed", importedCount: 1 }]);
});

test("no combination of settings and choices deletes a media file that the plan does not list", async () => {
	const scenarios = fc.record({
		download: fc.constantFrom<Scenario>(
			{ name: "radarr", title: "Dust Choir" },
			{ name: "radarr", title: "Low Tide" },
			{ name: "sonarr", title: "Overpass", partCount: 3 },
			{ name: "sonarr", title: "Basalt", partCount: 3 },
		),
		client: fc.constantFrom("sabnzbd" as const, "qbittorrent" as const),
		isSeeding: fc.boolean(),
		removeCompletedDownloads: fc.boolean(),
		failsTransfers: fc.boolean(),
		selectedCount: fc.integer({ min: 1, max: 3 }),
	});
	const property = fc.asyncProperty(
		scenarios,
		async ({ download, client, isSeeding, ...scenario }) => {
			fakes.stack.reset();
			const { fake, candidates, planImport } = await setUpImport({
				...download,
				client,
				isSeeding,
			});
			fake.activity.settings.removeCompletedDownloads = scenario.removeCompletedDownloads;
			fake.files.failsTransfers = scenario.failsTransfers;
			const plan = await planImport(
				Object.fromEntries(
					candidates.map(({ path }, index) => [
						path,
						{ isSelected: index < scenario.selectedCount },
					]),
				),
			);
			const libraryPaths = fakes.stack.disk.listFiles(fake.library.definition.rootFolderPaths[0]);
			const mediaPaths = [...libraryPaths, ...candidates.map(({ path }) => path)];

			await runWrite(device.runtime, importFilesWrite.write, plan);

			const listedPaths = [...plan.selected, ...plan.replacedFiles, ...plan.discardedFiles].map(
				({ path }) => path,
			);
			const deletedPaths = mediaPaths.filter((path) => !fakes.stack.disk.hasFile(path));
			expect(listedPaths).toEqual(expect.arrayContaining(deletedPaths));
		},
	);
	await fc.assert(property, { seed: 14, numRuns: 24 });
}, 120_000);
