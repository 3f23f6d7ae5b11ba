import { SERVICES } from "~/api/registry";
import type { ServiceType } from "~/models/instances/instance";
import type { FakeDownload } from "../../../dev/fake-servers/download-store";
import type { FakeDownloadClient } from "../../../dev/fake-servers/fake-service";
import { defineContractTests } from "../../../dev/testing/download-client-contract";
import type { TorrentFixture, UsenetFixture } from "../../../dev/testing/download-contract/context";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { createTorrentFile } from "../../../dev/testing/torrent-file";

const fakes = setUpFakeStack();

function createFileContent(type: ServiceType, name: string) {
	if (SERVICES[type].protocol === "usenet") return new TextEncoder().encode("<nzb></nzb>");
	return createTorrentFile({ name, pieceCount: 1, piece: Buffer.alloc(0) });
}

const DOWNLOADED = { sizeBytes: 9e6, downloadedBytes: 9e6 };
const SEEDING = {
	...DOWNLOADED,
	state: "completed",
	isPrivate: true,
	ratio: 0,
	trackerHost: "127.0.0.1",
} as const;

const FIXTURES: Record<
	TorrentFixture | UsenetFixture,
	Partial<FakeDownload> & { sizeBytes: number }
> = {
	seeding: SEEDING,
	with_peer: SEEDING,
	public: { ...SEEDING, isPrivate: false },
	cross_seed: { ...SEEDING, id: "c".repeat(40) },
	unregistered: { ...SEEDING, trackerStatus: "unregistered" },
	revoked: { ...SEEDING, trackerStatus: "working", nextTrackerStatus: "unregistered" },
	failing_tracker: { ...SEEDING, trackerStatus: "failing" },
	completed: { ...DOWNLOADED, state: "completed" },
	failed: { ...DOWNLOADED, downloadedBytes: 1e6, state: "failed", problem: "missing_articles" },
	failed_script: { ...DOWNLOADED, state: "failed", problem: "script_failed" },
	running_script: { ...DOWNLOADED, postProcessingStage: "running_script" },
	awaiting_processing: { ...DOWNLOADED, postProcessingStage: "waiting" },
	with_finished_file: { sizeBytes: 50e6, downloadedBytes: 1e6, speedBps: 1_000 },
	with_repair_files: { sizeBytes: 60e6, pausedRepairBytes: 10e6, speedBps: 1_000 },
};

describe.each([
	["qbittorrent", "4.6.7"],
	["qbittorrent", "5.1.0"],
	["qbittorrent", "5.3.0"],
	["transmission", "3.00"],
	["transmission", "4.0.6"],
	["transmission", "4.1.4"],
	["deluge", "2.0.3"],
	["deluge", "2.2.0"],
	["sabnzbd", "3.2.1"],
	["sabnzbd", "4.5.3"],
	["nzbget", "21.0"],
	["nzbget", "25.4"],
] as const)("fake %s %s", (type, version) => {
	beforeEach(() => {
		fakes.stack.reset({ versions: { [type]: version } });
		const store = fakes.stack.downloads;
		for (const download of store.list(type)) store.remove(download, false);
	});

	defineContractTests(type, {
		createConnection: () => fakes.createConnection(type),
		createSource: (name, sourceType) =>
			sourceType === "link"
				? { type: "link", url: `https://example.org/${name}` }
				: { type: "file", name, bytes: createFileContent(type, name) },
		createBrokenLink: () => ({ type: "link", url: "https://example.org/404" }),
		async addFixture(name, fixture) {
			fakes.stack.downloads.add({ client: type, name, ...FIXTURES[fixture] });
		},
		countFiles: (name) =>
			fakes.stack.disk.listFiles().filter((path) => path.includes(`/${name}/`)).length,
		hasFile: (path) => fakes.stack.disk.hasFile(path),
		async unmountData(name) {
			const { downloads: store, disk } = fakes.stack;
			const torrent = store.list(type).find((download) => download.name === name) as FakeDownload;
			Object.assign(torrent, { state: "failed", problem: "missing_files" });
			disk.movePath(store.getContentPath(torrent), "/unmounted");
			return () => disk.movePath("/unmounted", store.getContentPath(torrent));
		},
		restart: async () => fakes.stack.getService<FakeDownloadClient>(type).restart(),
	});
});
