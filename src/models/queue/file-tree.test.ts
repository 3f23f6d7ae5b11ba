import type { DownloadFile } from "./download-detail";
import { listFileNodes } from "./file-tree";

const FILES: DownloadFile[] = [
	{ index: 0, path: "Pack/notes.txt", sizeBytes: 100, progress: 0, priority: "normal" },
	{ index: 1, path: "Pack/Season 10/a.mkv", sizeBytes: 100, progress: 100, priority: "skip" },
	{ index: 2, path: "Pack/Season 2/b.mkv", sizeBytes: 100, progress: 100, priority: "normal" },
	{ index: 3, path: "Pack/Season 2/c.mkv", sizeBytes: 300, progress: 0, priority: "normal" },
];

const listTopLevels = () => listFileNodes(FILES, (_path, depth) => depth === 0);

test("lists directories before files, in numeric order, without the files of a collapsed one", () => {
	expect(listTopLevels().map(({ name }) => name)).toEqual([
		"Pack",
		"Season 2",
		"Season 10",
		"notes.txt",
	]);
});

test("a directory stands for all files below it", () => {
	expect(listTopLevels()[1]).toMatchObject({
		fileIndexes: [2, 3],
		sizeBytes: 400,
		progress: 25,
		priority: "normal",
	});
});

test("a directory whose files differ has a mixed priority", () => {
	expect(listTopLevels()[0]?.priority).toBe("mixed");
});
