import fc from "fast-check";
import type { RemovalPlan } from "~/models/queue/queue-removal";
import { getDownloadKey } from "~/models/queue/queue-row";
import type { FakeDownload } from "../../../dev/fake-servers/download-store";
import type { FakeRadarr } from "../../../dev/fake-servers/radarr/server";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { connectQueueDevice } from "../../../dev/testing/queue-device";

const RUN_COUNT = 150;
const TIMEOUT_MS = 300_000;

const fakes = setUpFakeStack();

const STAGES = {
	downloading: { state: "downloading" },
	paused: { state: "paused" },
	completed: { state: "completed", downloadedBytes: 9e9, completedAt: 1e12, isSeeding: true },
	stopped: { state: "completed", downloadedBytes: 9e9, completedAt: 1e12, isSeeding: false },
	failed: { state: "failed", completedAt: 1e12, problem: "unpack_failed", errorMessage: "Failed" },
} satisfies Record<string, Partial<FakeDownload>>;

const stageArbitrary = fc.constantFrom(...(Object.keys(STAGES) as (keyof typeof STAGES)[]));

/** The managers have each of these settings on by default, which is also its destructive value. */
const settingArbitrary = fc.constantFrom(true, true, true, false);

const scenarioArbitrary = fc.record({
	client: fc.constantFrom("qbittorrent", "transmission", "deluge", "sabnzbd", "nzbget"),
	connected: fc.constantFrom("both", "both", "client", "manager"),
	stage: stageArbitrary,
	/** The stage that the download reaches between the plan and its confirmation. */
	laterStage: fc.option(stageArbitrary, { freq: 2 }),
	origin: fc.constantFrom("grabbed", "grabbed", "grabbed", "grabbed", "added_by_hand", "unmatched"),
	crossSeed: fc.constantFrom(null, "same_files", "some_files"),
	settings: fc.record({
		removeCompletedDownloads: settingArbitrary,
		removeFailedDownloads: settingArbitrary,
		autoRedownloadFailed: settingArbitrary,
		postImportCategory: fc.constantFrom("", "imported"),
	}),
	areSettingsReadable: fc.constantFrom(true, true, false),
	choices: fc.record({
		deleteData: fc.constantFrom(false, false, true),
		blocklist: fc.constantFrom("none", "blocklist", "blocklist_and_search"),
	}),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function setUpStack({ client, stage, origin, crossSeed, settings, areSettingsReadable }: Scenario) {
	const { stack } = fakes;
	stack.reset({ itemCounts: { [client]: 0 } });
	const radarr = stack.getService<FakeRadarr>("radarr");
	Object.assign(radarr.activity.settings, settings);
	if (!areSettingsReadable)
		stack.setFault("radarr", { type: "status", status: 500, match: "downloadclient" });
	const { download } = radarr.addDownload({
		title: "Low Tide",
		name: "target",
		client,
		sizeBytes: 9e9,
		progress: 0.5,
		isImportBlocked: true,
		isGrabbed: origin === "grabbed",
		isUnmatched: origin === "unmatched",
		...STAGES[stage],
	});
	const isTorrent = client !== "sabnzbd" && client !== "nzbget";
	const mainFileName = crossSeed === "some_files" ? "other.mkv" : download.mainFileName;
	const otherTorrent =
		isTorrent && crossSeed && stack.downloads.addCrossSeed(download, { mainFileName });
	return { download, otherTorrent };
}

/** Returns the confirmed plan, and the paths that have left the disk. */
async function runScenario(scenario: Scenario) {
	const { stack } = fakes;
	const { client, connected, laterStage, choices } = scenario;
	const { download, otherTorrent } = setUpStack(scenario);
	const names = { both: ["radarr", client], client: [client], manager: ["radarr"] } as const;
	const { queue, runtime, instanceIds } = await connectQueueDevice(stack, ...names[connected]);
	const rows = queue
		.listRows()
		.filter(
			(row) =>
				(row.download?.joinKey ?? row.item?.downloadId)?.toLowerCase() ===
				download.id.toLowerCase(),
		);
	expect(rows).toHaveLength(1);
	const plan: RemovalPlan = await queue.planRemoval(rows, choices);
	if (laterStage) Object.assign(download, STAGES[laterStage]);
	const initialPaths = stack.disk.listFiles();
	await queue.confirmRemoval(rows, plan);
	runtime.queryClient.clear();
	return {
		plan,
		deletedPaths: initialPaths.filter((path) => !stack.disk.hasFile(path)),
		targetPaths: stack.downloads.listFilePaths(download),
		otherKey:
			otherTorrent &&
			connected !== "manager" &&
			getDownloadKey({ instanceId: instanceIds[client], id: otherTorrent.id }),
	};
}

/** The first of `targetPaths` is the main file, the only one that is unfinished in a started download. */
function listDeletablePaths({ deletionKeys, removals }: RemovalPlan, targetPaths: string[]) {
	if (deletionKeys.length === 0) return [];
	return removals[0]?.effect === "finished_files_kept" ? targetPaths.slice(0, 1) : targetPaths;
}

test(
	"a removal deletes no file, and breaks no torrent, that its confirmed plan did not list",
	async () => {
		let deletionCount = 0;
		await fc.assert(
			fc.asyncProperty(scenarioArbitrary, async (scenario) => {
				const { plan, deletedPaths, targetPaths, otherKey } = await runScenario(scenario);
				const listedPaths = listDeletablePaths(plan, targetPaths);
				expect(deletedPaths.filter((path) => !listedPaths.includes(path))).toEqual([]);
				if (deletedPaths.length === 0) return;
				deletionCount += 1;
				const namedKeys = plan.affectedTorrents.map(({ download }) => getDownloadKey(download));
				expect(namedKeys).toEqual(otherKey ? [otherKey] : []);
			}),
			{ seed: 14, unbiased: true, numRuns: RUN_COUNT },
		);
		expect(deletionCount).toBeGreaterThan(RUN_COUNT / 10);
	},
	TIMEOUT_MS,
);
