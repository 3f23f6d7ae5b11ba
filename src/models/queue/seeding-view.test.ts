import { createRow, createTorrent, SEEDING } from "../../../dev/testing/queue-records";
import { createCrossSeedCounter, listFailingTrackers, sumSeeding } from "./seeding-view";

test("the total ratio weighs each torrent by its size", () => {
	const rows = [
		createRow({
			...SEEDING,
			sizeBytes: 100,
			uploadSpeedBps: 5,
			torrent: createTorrent({ uploadedBytes: 400 }),
		}),
		createRow({
			...SEEDING,
			sizeBytes: 300,
			uploadSpeedBps: 2,
			torrent: createTorrent({ uploadedBytes: 0 }),
		}),
	];
	expect(sumSeeding(rows, new Set())).toEqual({ uploadSpeedBps: 7, sizeBytes: 400, ratio: 1 });
});

test("torrents of one name on disk and one size are cross-seeds", () => {
	const rows = [
		createRow({ id: "original", contentPath: "/data/Movie" }),
		createRow({ id: "linked", contentPath: "/links/Movie" }),
		createRow({ id: "other size", contentPath: "/data/Movie", sizeBytes: 5 }),
	];
	expect(rows.map(createCrossSeedCounter(rows))).toEqual([1, 1, 0]);
});

test("failing torrents are grouped by tracker, the largest group first", () => {
	const rows = ["a.example", "b.example", "b.example"].map((trackerHost) =>
		createRow({ torrent: createTorrent({ trackerHost, trackerStatus: "failing" }) }),
	);
	expect(listFailingTrackers([...rows, createRow({ torrent: createTorrent() })])).toMatchObject([
		{ host: "b.example", downloads: { length: 2 } },
		{ host: "a.example", downloads: { length: 1 } },
	]);
});
