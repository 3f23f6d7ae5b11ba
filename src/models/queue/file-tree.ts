import { groupBy } from "~/models/group-by";
import type { DownloadFile, FilePriority } from "./download-detail";

/** A file, or a directory with all files below it. */
export type FileNode = {
	path: string;
	name: string;
	/** 0 at the top. */
	depth: number;
	/** Null for a file. */
	isExpanded: boolean | null;
	fileIndexes: number[];
	sizeBytes: number;
	/** 0 to 100. */
	progress: number;
	priority: FilePriority | "mixed" | null;
};

type SplitFile = { file: DownloadFile; segments: string[] };

const nameCollator = new Intl.Collator(undefined, { numeric: true });

function summarizeFiles(
	files: DownloadFile[],
): Pick<FileNode, "fileIndexes" | "sizeBytes" | "progress" | "priority"> {
	const sizeBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
	const weightedProgress = files.reduce((sum, file) => sum + file.sizeBytes * file.progress, 0);
	const [priority = null, otherPriority] = new Set(files.map((file) => file.priority));
	return {
		fileIndexes: files.map(({ index }) => index),
		sizeBytes,
		progress: sizeBytes > 0 ? weightedProgress / sizeBytes : 100,
		priority: otherPriority ? "mixed" : priority,
	};
}

/** The visible rows of the tree, directories before files. `isExpanded` gets a directory's path and depth. */
export function listFileNodes(
	files: DownloadFile[],
	isExpanded: (path: string, depth: number) => boolean,
): FileNode[] {
	function listLevel(entries: SplitFile[], depth: number): FileNode[] {
		const isDirectory = ([{ segments }]: [SplitFile, ...SplitFile[]]) =>
			segments.length > depth + 1;
		return [...groupBy(entries, ({ segments }) => segments[depth] ?? "")]
			.sort(
				([firstName, first], [secondName, second]) =>
					Number(isDirectory(second)) - Number(isDirectory(first)) ||
					nameCollator.compare(firstName, secondName),
			)
			.flatMap(([name, group]) => {
				const path = group[0].segments.slice(0, depth + 1).join("/");
				const node = {
					...summarizeFiles(group.map(({ file }) => file)),
					path,
					name,
					depth,
					isExpanded: isDirectory(group) ? isExpanded(path, depth) : null,
				};
				return node.isExpanded ? [node, ...listLevel(group, depth + 1)] : node;
			});
	}
	return listLevel(
		files.map((file) => ({ file, segments: file.path.split("/") })),
		0,
	);
}
