import { findKey } from "~/api/downloads/fields";
import type { HistoryEntryWire, LogEntryWire } from "~/api/nzbget/wire-types";
import { CATEGORIES, createNumericIds, listFiles, toUnixSeconds } from "../download-records";
import {
	addRejectedJob,
	addUserDownload,
	decodeBase64,
	isBrokenLink,
	readSourceName,
} from "../download-sources";
import type { DownloadStore, FakeDownload } from "../download-store";
import {
	deletesFilesOnRemoval,
	FORCE_PRIORITY,
	formatFiles,
	formatGroup,
	formatHistoryEntry,
	formatStatus,
	PASSWORD_PARAMETER,
	PRIORITIES,
} from "./records";

/** The caller passes the request's positional `params` unchecked. */
type Method = (...params: never[]) => unknown;

type EditCommand = (job: FakeDownload, parameter: string) => void;

type AppendParams = [
	fileName: string,
	content: string,
	category: string,
	priority: number,
	addsToTop: boolean,
	isPaused: boolean,
	dupeKey: string,
	dupeScore: number,
	dupeMode: string,
];

/** NZBGet with its default `DupeCheck=yes`. Jobs with one name count as having the same content. */
export function createMethods(
	store: DownloadStore,
	version: string,
	password: string,
): Record<string, Method> {
	const getNumericId = createNumericIds(101);
	/** The history entries of removed and skipped jobs, which `store` does not have. */
	const deletedEntries: HistoryEntryWire[] = [];
	/** Every name that the duplicate check remembers. */
	const removedNames = new Set<string>();

	function addDeletedEntry(job: FakeDownload, cause: "MANUAL" | "COPY"): number {
		const entry = formatHistoryEntry(job, getNumericId(job));
		deletedEntries.unshift({ ...entry, Status: `DELETED/${cause}`, DeleteStatus: cause });
		return entry.NZBID;
	}

	/** NZBGet keeps a partly downloaded file only while one of its articles is in transfer. */
	function deleteUnfinishedFiles(job: FakeDownload): void {
		for (const { path, downloadedBytes, sizeBytes } of listFiles(job)) {
			const isUnfinished = downloadedBytes > 0 && downloadedBytes < sizeBytes;
			if (isUnfinished) store.disk.deletePath(`${job.directory}/${path}`);
		}
	}

	function deleteGroup(job: FakeDownload, deletesFiles: boolean): void {
		if (job.postProcessingStage) return;
		if (store.getCurrentSpeed(job) === 0) deleteUnfinishedFiles(job);
		store.remove(job, deletesFiles);
		addDeletedEntry(job, "MANUAL");
		removedNames.add(job.name);
	}

	/** A cancelled repair counts as failed. Any other cancelled job counts as successful. */
	function cancelPostProcessing(job: FakeDownload): void {
		if (!job.postProcessingStage) return;
		const outcome =
			job.postProcessingStage === "repairing"
				? { state: "failed", problem: "repair_failed" }
				: { state: "completed" };
		Object.assign(job, outcome, { postProcessingStage: null, completedAt: Date.now() });
	}

	const setParameter: EditCommand = (job, parameter) => {
		if (parameter.startsWith(`${PASSWORD_PARAMETER}=`))
			job.password = parameter.slice(PASSWORD_PARAMETER.length + 1);
	};

	const editCommands: Record<string, EditCommand> = {
		GroupPause(job) {
			if (!job.postProcessingStage) store.pause(job);
		},
		GroupResume: (job) => store.resume(job),
		GroupPauseExtraPars() {},
		GroupDelete: (job) => deleteGroup(job, true),
		GroupParkDelete: (job) => deleteGroup(job, false),
		GroupSetPriority(job, value) {
			job.priority = findKey(PRIORITIES, Number(value)) ?? "normal";
			job.isForced = Number(value) >= FORCE_PRIORITY;
			if (job.isForced && job.state !== "paused") store.move(job, "top");
		},
		GroupApplyCategory: (job, category) => Object.assign(job, { category }),
		GroupSetName: (job, name) => Object.assign(job, { name }),
		GroupSetParameter: setParameter,
		PostDelete: cancelPostProcessing,
		HistorySetParameter: setParameter,
		HistoryDelete(job) {
			store.remove(job, deletesFilesOnRemoval(job));
			removedNames.add(job.name);
		},
		HistoryRetryFailed: (job) => store.resume(job),
		HistoryReturn: (job) => store.resume(job),
		HistoryProcess: (job) =>
			Object.assign(job, { state: "completed", problem: null, completedAt: Date.now() }),
		HistoryRedownload(job) {
			store.disk.deletePath(store.getContentPath(job));
			Object.assign(job, {
				state: "downloading",
				problem: null,
				completedAt: null,
				downloadedBytes: 0,
			});
		},
	};

	function editQueue(command: string, parameter: string, ids: unknown[]): boolean {
		const candidates = command.startsWith("History")
			? store.listHistory("nzbget")
			: store.listQueue("nzbget");
		const jobs = candidates.filter((job) => ids.includes(getNumericId(job)));
		const step = Number(parameter) < 0 ? "up" : "down";
		const move = (
			{ GroupMoveTop: "top", GroupMoveBottom: "bottom", GroupMoveOffset: step } as const
		)[command];
		if (move) store.moveAll(jobs, move);
		for (const job of jobs) editCommands[command]?.(job, parameter);
		return jobs.length > 0;
	}

	/** An invalid NZB, a broken link and a duplicate also get an id, and appear in the history. */
	function appendJob(
		...[fileName, content, category, , , isPaused, , , dupeMode]: AppendParams
	): number {
		const name = readSourceName(fileName === "" ? content : decodeBase64(content), fileName);
		if (name === null || isBrokenLink(content)) {
			const problem = name === null ? "invalid_nzb" : "fetch_failed";
			return getNumericId(
				addRejectedJob(store, { client: "nzbget", name: name ?? fileName, problem }),
			);
		}
		const isSkipped = removedNames.has(name) && dupeMode !== "FORCE";
		const job = isSkipped ? null : addUserDownload(store, "nzbget", name, { category, isPaused });
		if (job) return getNumericId(job);
		const original = [
			...store.list("nzbget"),
			...store.removals.map(({ download }) => download),
		].find((other) => other.name === name);
		return addDeletedEntry({ ...(original as FakeDownload) }, "COPY");
	}

	const findQueued = (id: number) =>
		store.listQueue("nzbget").filter((job) => getNumericId(job) === id);

	return {
		version: () => version,
		status: () => formatStatus(store, version),
		listgroups: () =>
			store.listQueue("nzbget").map((job) => formatGroup(store, job, getNumericId(job))),
		history: () => [
			...deletedEntries,
			...store.listHistory("nzbget").map((job) => formatHistoryEntry(job, getNumericId(job))),
		],
		listfiles: (_from: number, _to: number, id: number) => findQueued(id).flatMap(formatFiles),
		loadlog: (id: number): LogEntryWire[] =>
			findQueued(id).map(({ addedAt }) => ({ Time: toUnixSeconds(addedAt) })),
		config: () => [
			{ Name: "ControlPassword", Value: password },
			...CATEGORIES.map((name, index) => ({ Name: `Category${index + 1}.Name`, Value: name })),
		],
		editqueue: editQueue,
		append: appendJob,
		pausedownload: () => store.setClientPaused("nzbget", true),
		resumedownload: () => store.setClientPaused("nzbget", false),
		scheduleresume(seconds: number) {
			store.resumeTimes.set("nzbget", Date.now() + seconds * 1000);
		},
		rate(limitKibibytes: number) {
			store.speedLimits.set("nzbget", limitKibibytes * 1024);
		},
	};
}
