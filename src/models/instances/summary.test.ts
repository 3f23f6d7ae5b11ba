import type { DownloadState } from "~/models/queue/download";
import { createDownload, createItem, createList } from "../../../dev/testing/queue-records";
import { countDownloads, countQueueRecords } from "./summary";

test("counts neither paused, queued nor ended downloads as active", () => {
	const states: DownloadState[] = ["downloading", "paused", "queued", "completed", "failed"];
	const list = createList(states.map((state) => createDownload({ id: state, state })));
	expect(countDownloads(list).activeCount).toBe(1);
});

test("counts only the transferring downloads of a paused client as active", () => {
	const downloads = [0, 500].map((speedBps) =>
		createDownload({ id: `${speedBps}`, state: "downloading", speedBps }),
	);
	const list = createList(downloads);
	const pausedList = { ...list, transfer: { ...list.transfer, isPaused: true } };
	expect(countDownloads(pausedList).activeCount).toBe(1);
});

test("counts a pack once for each episode, as its manager does", () => {
	const parts = [1, 2, 3].map((id) => ({ id, seasonNumber: 1, episodeNumber: id, title: null }));
	expect(countQueueRecords([createItem({ parts }), createItem({ parts: [] })])).toBe(4);
});
