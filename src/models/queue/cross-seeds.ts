import { groupBy } from "~/models/group-by";
import type { Download } from "./download";

/** Another torrent that uses files of a given torrent. */
export type CrossSeed = {
	download: Download;
	/** Every one of its files is a file of the given torrent. */
	sharesAllFiles: boolean;
};

/** `/data/a/b` gives `/data` and `/data/a`. */
function listParentPaths(path: string): string[] {
	return [...path.matchAll(/(?!^)\//g)].map(({ index }) => path.slice(0, index));
}

/** The parent of the download's file or top directory. */
export function getSaveDirectory({ contentPath }: Download): string | null {
	return listParentPaths(contentPath ?? "").at(-1) ?? null;
}

/**
 * For each of `targets`, the other torrents whose content path equals its own, contains it or lies
 * inside it. Only their file lists tell whether they share a file.
 */
export function findCrossSeedCandidates(
	targets: Download[],
	downloads: Download[],
): Map<Download, Download[]> {
	const torrents = downloads.filter(({ protocol }) => protocol === "torrent");
	const torrentsByPath = groupBy(torrents, ({ contentPath }) => contentPath);
	const torrentsByParent = groupBy(
		torrents.flatMap((torrent) =>
			listParentPaths(torrent.contentPath ?? "").map((path) => ({ path, torrent })),
		),
		({ path }) => path,
	);
	const candidatesByTarget = new Map<Download, Download[]>();
	for (const target of targets) {
		const { protocol, contentPath } = target;
		if (protocol !== "torrent" || contentPath === null) continue;
		const candidates = [
			...[contentPath, ...listParentPaths(contentPath)].flatMap(
				(path) => torrentsByPath.get(path) ?? [],
			),
			...(torrentsByParent.get(contentPath) ?? []).map(({ torrent }) => torrent),
		].filter(({ instanceId, id }) => instanceId !== target.instanceId || id !== target.id);
		if (candidates.length > 0) candidatesByTarget.set(target, candidates);
	}
	return candidatesByTarget;
}

/** `getFilePaths` returns undefined for a list that could not be read, which counts as sharing some files. */
export function selectCrossSeeds(
	target: Download,
	candidates: Download[],
	getFilePaths: (download: Download) => string[] | undefined,
): CrossSeed[] {
	const targetPaths = getFilePaths(target);
	const targetPathSet = new Set(targetPaths);
	const isShared = (path: string) => targetPathSet.has(path);
	return candidates.flatMap((download) => {
		const paths = getFilePaths(download);
		if (!targetPaths || !paths) return { download, sharesAllFiles: false };
		return paths.some(isShared) ? { download, sharesAllFiles: paths.every(isShared) } : [];
	});
}

/** The name on disk and the size, which also match for a cross-seed through links in another directory. */
export function createContentKey(path: string, sizeBytes: number): string {
	return `${sizeBytes}/${path.slice(path.lastIndexOf("/") + 1)}`;
}

/**
 * For each of `targets`, the torrents with the same content key at another path. No client reports
 * whether their files are copies, hard links or symbolic links, and only the last break with the target's.
 */
export function findLinkCandidates(
	targets: Download[],
	downloads: Download[],
): Map<Download, Download[]> {
	const getKey = ({ protocol, contentPath, sizeBytes }: Download) =>
		protocol === "torrent" && contentPath && sizeBytes > 0
			? createContentKey(contentPath, sizeBytes)
			: null;
	const torrentsByKey = groupBy(downloads, getKey);
	torrentsByKey.delete(null);
	return new Map(
		targets.map((target) => [
			target,
			(torrentsByKey.get(getKey(target)) ?? []).filter(
				({ contentPath }) => contentPath !== target.contentPath,
			),
		]),
	);
}
