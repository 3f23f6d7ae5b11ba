import fc from "fast-check";
import { type CleanupPlan, listDeletedPaths } from "~/models/storage/cleanup-plan";
import { listLargestSeasons, listLargestTitles } from "~/models/storage/storage-lists";
import { runWrite } from "~/queries/create-write";
import { getTitlePath } from "../../../dev/fake-servers/manager/library-files";
import type { FakeServarrManager } from "../../../dev/fake-servers/servarr/manager";
import { addImportedTorrent, MET_GOAL, OWED_GOAL } from "../../../dev/testing/imported-torrent";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { connectQueueDevice } from "../../../dev/testing/queue-device";
import { readPlan } from "../../../dev/testing/send-planned";
import { readLibrary } from "../../../dev/testing/storage-device";
import { cleanUpWrite } from "./cleanup-writes";

const fakes = setUpFakeStack();

const MANAGER_NAMES = ["sonarr", "radarr", "radarr4k", "lidarr", "listenarr"] as const;

/** The scenario can give each of these titles a torrent and an untracked file. */
const PREPARED_TITLES = [
	["radarr", "Low Tide"],
	["radarr", "Perihelion"],
	["radarr4k", "Perihelion"],
	["sonarr", "Quiet Harbor"],
] as const;

const scenarioArbitrary = fc.record({
	preparations: fc.array(
		fc.record({
			torrent: fc.constantFrom("none", "met", "owed", "cross_seeded"),
			hasUntrackedFile: fc.boolean(),
		}),
		{ minLength: PREPARED_TITLES.length, maxLength: PREPARED_TITLES.length },
	),
	preparedIndexes: fc.array(fc.nat(), { minLength: 1, maxLength: 3 }),
	otherIndexes: fc.array(fc.nat(), { maxLength: 2 }),
	choices: fc.record({
		action: fc.constantFrom("delete_files", "delete_titles"),
		removesTorrents: fc.boolean(),
		includesOwed: fc.boolean(),
	}),
});

/** The files on the fakes' disk at or below the paths that `plan` lists. */
function listPlannedFiles({ targets, action, removal }: CleanupPlan): string[] {
	const torrentPaths = (removal?.removals ?? [])
		.filter(({ effect }) => effect === "files_deleted")
		.flatMap(({ target }) => target.download?.contentPath ?? []);
	const paths = [...targets.flatMap((target) => listDeletedPaths(target, action)), ...torrentPaths];
	return [...new Set(paths.flatMap((path) => fakes.stack.disk.listFiles(path)))];
}

test("the disk loses exactly the files that the plan listed", async () => {
	const { stack } = fakes;
	let lostFileCount = 0;
	const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
		stack.reset();
		for (const [index, [managerName, name]] of PREPARED_TITLES.entries()) {
			const { torrent, hasUntrackedFile } = scenario.preparations[index] ?? {};
			const title = stack.getService<FakeServarrManager>(managerName).library.getByName(name);
			if (hasUntrackedFile) stack.disk.writeFile(`${getTitlePath(title)}/extras/notes.txt`, 1);
			if (torrent === "none") continue;
			const download = await addImportedTorrent(
				stack,
				managerName,
				name,
				torrent === "owed" ? OWED_GOAL : MET_GOAL,
			);
			if (torrent === "cross_seeded") stack.downloads.addCrossSeed(download, OWED_GOAL);
		}
		const { runtime, instanceIds } = await connectQueueDevice(
			stack,
			...MANAGER_NAMES,
			"qbittorrent",
		);
		const libraries = await Promise.all(
			MANAGER_NAMES.map((name) => readLibrary(runtime, instanceIds[name])),
		);
		const titleEntries = listLargestTitles(libraries.flat());
		const allEntries = [...titleEntries, ...listLargestSeasons(titleEntries)];
		const preparedEntries = allEntries.filter(({ title }) =>
			PREPARED_TITLES.some(([, name]) => name === title.title),
		);
		const entries = new Set([
			...scenario.preparedIndexes.flatMap(
				(index) => preparedEntries[index % preparedEntries.length] ?? [],
			),
			...scenario.otherIndexes.flatMap((index) => allEntries[index % allEntries.length] ?? []),
		]);
		const plan = await readPlan(runtime, cleanUpWrite, [...entries], scenario.choices);
		const plannedFiles = listPlannedFiles(plan);
		const filesBefore = stack.disk.listFiles();

		const { outcome } = await runWrite(runtime, cleanUpWrite.write, plan);

		const lostFiles = filesBefore.filter((path) => !stack.disk.hasFile(path));
		expect(outcome).toBe("confirmed");
		expect(lostFiles.sort()).toEqual(plannedFiles.sort());
		lostFileCount += lostFiles.length;
	});

	await fc.assert(property, { seed: 19, numRuns: 30, endOnFailure: true });

	expect(lostFileCount).toBeGreaterThan(100);
}, 120_000);
