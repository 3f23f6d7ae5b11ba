import { createTitle } from "../../../dev/testing/create-title";
import { listShares, type Mount, mergeMounts, sumDiskUsage, sumRootUsage } from "./disks";

function createMount(instanceId: string, label: string, fields: Partial<Mount> = {}): Mount {
	return { instanceId, label, freeBytes: 2e12, totalBytes: 8e12, readAt: 0, ...fields };
}

describe("mergeMounts", () => {
	test.each([
		["under another path", createMount("radarr", "/movies", { freeBytes: 2e12 - 3e8 })],
		["twice in one instance", createMount("sonarr", "/downloads")],
		["without a total", createMount("qbittorrent", "/downloads", { totalBytes: null })],
		["with rounded sizes", createMount("sabnzbd", "Completed", { totalBytes: 8e12 + 5e6 })],
		["an hour later", createMount("radarr", "/movies", { freeBytes: 1.9e12, readAt: 3_600_000 })],
	])("counts a disk once that is reported %s", (_title, mount) => {
		expect(mergeMounts([createMount("sonarr", "/tv"), mount])).toMatchObject([
			{ label: "/tv", totalBytes: 8e12 },
		]);
	});

	test.each([
		["another total under the same path", createMount("radarr", "/tv", { totalBytes: 4e12 })],
		["the same total and other free space", createMount("radarr", "/movies", { freeBytes: 1e12 })],
		[
			"nearly the same free space in one response",
			createMount("sonarr", "/tv2", { freeBytes: 2e12 + 5e8 }),
		],
	])("keeps a disk apart that has %s", (_title, mount) => {
		expect(mergeMounts([createMount("sonarr", "/tv"), mount])).toHaveLength(2);
	});

	test("keeps an old reading when only a mount without a total is newer", () => {
		const clientMount = createMount("qbittorrent", "/downloads", {
			totalBytes: null,
			freeBytes: 1e11,
			readAt: 86_400_000,
		});

		expect(mergeMounts([createMount("sonarr", "/tv"), clientMount])[0]?.freeBytes).toBe(2e12);
	});

	test("keeps the purpose of a disk that is reported without a path", () => {
		const purpose = "completed_downloads";
		expect(mergeMounts([createMount("sabnzbd", purpose, { purpose })])).toMatchObject([
			{ purpose },
		]);
	});

	test("takes the free space of the newest reading", () => {
		const mounts = [
			createMount("sonarr", "/data"),
			createMount("radarr", "/data", { freeBytes: 3e12, readAt: 1 }),
		];

		expect(mergeMounts(mounts)).toMatchObject([{ freeBytes: 3e12 }]);
	});
});

describe("sumDiskUsage", () => {
	test.each([
		["/", "/data", "/data/movies/", "/data"],
		["/", "/data", "/database/movies", "/"],
		["C:\\", "D:\\", "D:\\Movies", "D:\\"],
	])("with the mounts %s and %s, counts %s on %s", (first, second, rootFolderPath, expected) => {
		const disks = mergeMounts([
			createMount("main", first, { totalBytes: 3e12 }),
			createMount("main", second),
		]);

		const usage = sumDiskUsage(disks, sumRootUsage([createTitle({ rootFolderPath })]));

		expect([...usage.keys()]).toEqual([`main/${expected}`]);
	});
});

test("the used space outside the libraries is the share of other data", () => {
	const usage = { movie: 4e12, series: 1e12, artist: 0, audiobook: 0 };

	expect(listShares(createMount("main", "/data"), usage)).toEqual([
		{ kind: "movie", sizeBytes: 4e12 },
		{ kind: "series", sizeBytes: 1e12 },
		{ kind: "other", sizeBytes: 1e12 },
	]);
});
