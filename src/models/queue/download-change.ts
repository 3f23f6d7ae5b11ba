import type { Download, DownloadPriority } from "./download";
import type { DownloadDetail, FilePriority, QueueMove, SpeedLimits } from "./download-detail";

/** A change that neither moves nor deletes files. `file_priority` and `password` apply to one download at a time. */
export type DownloadChange =
	| { type: "category"; category: string | null }
	| { type: "tags"; add: string[]; remove: string[] }
	| { type: "priority"; priority: DownloadPriority }
	| { type: "forced"; isForced: boolean }
	| { type: "position"; move: QueueMove }
	| { type: "recheck" }
	| { type: "reannounce" }
	| { type: "speed_limits"; limits: Partial<SpeedLimits> }
	| { type: "sequential"; isSequential: boolean }
	| { type: "file_priority"; fileIndexes: number[]; priority: FilePriority }
	| { type: "password"; password: string };

/** The download as its client will list it after `change`. */
export function applyDownloadChange(download: Download, change: DownloadChange): Download {
	switch (change.type) {
		case "category":
			return { ...download, category: change.category };
		case "priority":
			return { ...download, priority: change.priority };
		case "forced":
			return { ...download, isForced: change.isForced };
		case "tags": {
			if (!download.torrent) return download;
			const keptTags = download.torrent.tags.filter((tag) => !change.remove.includes(tag));
			const tags = [...new Set([...keptTags, ...change.add])];
			return { ...download, torrent: { ...download.torrent, tags } };
		}
		default:
			return download;
	}
}

/** The detail as its client will report it after `change`. */
export function applyDetailChange(detail: DownloadDetail, change: DownloadChange): DownloadDetail {
	const { swarm, files, isForced } = detail;
	switch (change.type) {
		case "forced":
			return isForced === null ? detail : { ...detail, isForced: change.isForced };
		case "sequential":
			return { ...detail, swarm: swarm && { ...swarm, isSequential: change.isSequential } };
		case "speed_limits":
			return {
				...detail,
				swarm: swarm && { ...swarm, speedLimits: { ...swarm.speedLimits, ...change.limits } },
			};
		case "file_priority": {
			const indexes = new Set(change.fileIndexes);
			const { priority } = change;
			return {
				...detail,
				files: files.map((file) => (indexes.has(file.index) ? { ...file, priority } : file)),
			};
		}
		default:
			return detail;
	}
}
