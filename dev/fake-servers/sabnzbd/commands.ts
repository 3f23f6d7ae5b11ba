import type { HistoryWire, WarningWire } from "~/api/sabnzbd/wire-types";
import { MINUTE_MS } from "~/models/duration";
import { CATEGORIES } from "../download-records";
import { addRejectedJob, addUserDownload, isBrokenLink, readSourceName } from "../download-sources";
import type { DownloadStore, FakeDownload } from "../download-store";
import { formatFiles, formatHistorySlot, formatQueue, hasMovedFiles } from "./records";

export type Fields = Record<string, string | undefined>;

const PRIORITIES: Record<string, FakeDownload["priority"]> = { "-1": "low", 1: "high" };
const FORCE_PRIORITY = "2";
const PAUSED_PRIORITY = "-2";

function selectJobs(jobs: FakeDownload[], value = ""): FakeDownload[] {
	return jobs.filter(({ id }) => value === "all" || value.split(",").includes(id));
}

function selectSlots<Slot extends { nzo_id: string }>(slots: Slot[], fields: Fields): Slot[] {
	return slots
		.filter(({ nzo_id }) => !fields.nzo_ids || fields.nzo_ids.split(",").includes(nzo_id))
		.slice(Number(fields.start ?? 0))
		.slice(0, Number(fields.limit) || undefined);
}

/** The duplicate setting is "Fail job", with which a rejected NZB still gets an id. */
export function createCommands(store: DownloadStore, version: string, warnings: WarningWire[]) {
	const historyState = { revision: 0, content: "" };

	function editQueue({ value }: Fields, execute: (job: FakeDownload) => void) {
		const jobs = selectJobs(store.listQueue("sabnzbd"), value);
		for (const job of jobs) execute(job);
		return { status: jobs.length > 0, nzo_ids: jobs.map(({ id }) => id) };
	}

	function addJob(source: string, fileName: string, { cat, priority }: Fields) {
		const name = readSourceName(source, fileName);
		if (name === null) {
			warnings.push({ type: "WARNING", text: `Invalid NZB file ${fileName}, skipping` });
			return { status: false, nzo_ids: [] };
		}
		const options = { category: cat, isPaused: priority === PAUSED_PRIORITY };
		const job = isBrokenLink(source)
			? addRejectedJob(store, { client: "sabnzbd", name, problem: "fetch_failed" })
			: (addUserDownload(store, "sabnzbd", name, options) ??
				addRejectedJob(store, { client: "sabnzbd", name, problem: "duplicate" }));
		return { status: true, nzo_ids: [job.id] };
	}

	/** A new priority resumes a paused job. */
	function setPriority(job: FakeDownload, value = "0"): void {
		const priority = PRIORITIES[value] ?? "normal";
		const isForced = value === FORCE_PRIORITY;
		if (priority === job.priority && isForced === job.isForced) return;
		job.priority = priority;
		store.resume(job);
		store.setForced(job, isForced);
	}

	function setPaused(isPaused: boolean) {
		store.setClientPaused("sabnzbd", isPaused);
		return { status: true };
	}

	function getHistory(fields: Fields): { history: HistoryWire | false } {
		const slots = store.listHistory("sabnzbd").map((job) => formatHistorySlot(store, job));
		const content = JSON.stringify(slots);
		if (content !== historyState.content) historyState.revision += 1;
		historyState.content = content;
		if (Number(fields.last_history_update) === historyState.revision) return { history: false };
		const page = selectSlots(slots, { limit: "10", ...fields });
		return {
			history: { slots: page, noofslots: slots.length, last_history_update: historyState.revision },
		};
	}

	const isBeingProcessed = ({ postProcessingStage: stage }: FakeDownload) =>
		stage !== null && stage !== "waiting";

	/** Keyed by `mode`, or by `mode/name` where a mode has several commands. */
	const commands: Record<string, (fields: Fields) => object> = {
		queue(fields) {
			const queue = formatQueue(store, version);
			return { queue: { ...queue, slots: selectSlots(queue.slots, fields) } };
		},
		"queue/pause"(fields) {
			editQueue(fields, (job) => {
				if (!job.isForced) store.pause(job);
			});
			return { status: true };
		},
		"queue/resume": (fields) => editQueue(fields, (job) => store.resume(job)),
		"queue/delete": (fields) =>
			editQueue(fields, (job) => store.remove(job, fields.del_files === "1")),
		"queue/priority"(fields) {
			editQueue(fields, (job) => setPriority(job, fields.value2));
			return { position: 0 };
		},
		"queue/rename": (fields) =>
			editQueue(fields, (job) => {
				job.name = String(fields.value2);
				job.password = fields.value3 ?? job.password;
			}),
		switch: (fields) => editQueue(fields, (job) => store.move(job, Number(fields.value2))),
		change_cat: (fields) =>
			editQueue(fields, (job) => {
				job.category = fields.value2 === "*" ? "" : String(fields.value2);
				setPriority(job);
			}),
		history: getHistory,
		"history/delete"({ value, del_files }) {
			for (const job of selectJobs(store.listHistory("sabnzbd"), value)) {
				if (!isBeingProcessed(job)) store.remove(job, del_files === "1" && !hasMovedFiles(job));
			}
			return { status: true };
		},
		cancel_pp({ value }) {
			const jobs = selectJobs(store.listHistory("sabnzbd"), value).filter(isBeingProcessed);
			for (const job of jobs) {
				job.problem = hasMovedFiles(job) ? "script_failed" : "repair_failed";
				Object.assign(job, {
					state: "failed",
					postProcessingStage: null,
					completedAt: Date.now(),
					errorMessage: "Post-processing was aborted",
				});
			}
			return jobs.length > 0 ? { status: true } : { status: false, error: "item does not exist" };
		},
		retry({ value, password }) {
			const [job] = selectJobs(store.listHistory("sabnzbd"), value);
			if (job?.state !== "failed") return { status: false, error: "item does not exist" };
			job.password = password ?? job.password;
			store.resume(job);
			return { status: true, nzo_id: job.id };
		},
		"config/speedlimit"({ value = "" }) {
			store.speedLimits.set("sabnzbd", value.endsWith("K") ? Number.parseInt(value, 10) * 1024 : 0);
			return { status: true };
		},
		"config/set_pause"({ value }) {
			store.setClientPaused("sabnzbd", true);
			store.resumeTimes.set("sabnzbd", Date.now() + Number(value) * MINUTE_MS);
			return { status: true };
		},
		get_files: ({ value }) => ({
			files: selectJobs(store.listQueue("sabnzbd"), value).flatMap(formatFiles),
		}),
		addurl: (fields) => addJob(String(fields.name), "", fields),
		get_cats: () => ({ categories: ["*", ...CATEGORIES] }),
		warnings: () => ({ warnings }),
		"warnings/clear"() {
			warnings.length = 0;
			return { status: true };
		},
		pause: () => setPaused(true),
		resume: () => setPaused(false),
	};

	return {
		commands,
		addJob,
		restart: () => Object.assign(historyState, { revision: 0, content: "" }),
	};
}
