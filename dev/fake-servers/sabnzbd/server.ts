import { Hono } from "hono";
import { CATEGORIES } from "../download-records";
import { seedDownloads } from "../download-seeds";
import { addUserDownload, readSourceName } from "../download-sources";
import type { FakeDownload } from "../download-store";
import type { FakeContext, FakeDownloadClient } from "../fake-service";
import { formatFiles, formatHistorySlot, formatQueue } from "./records";

const DEFAULT_VERSION = "4.5.3";

/** The second key of a SABnzbd server, which only permits adding downloads. */
export const SABNZBD_NZB_KEY = "dev-sabnzbd-nzb-key";

type Fields = Record<string, string | undefined>;

export type FakeSabnzbd = FakeDownloadClient & { warnings: { type: string; text: string }[] };

/** Versions before 3.3 reject a key with status 200. */
export function createFakeSabnzbd(fake: FakeContext): FakeSabnzbd {
	const { downloads: store, secrets, version = DEFAULT_VERSION } = fake;
	const warnings: FakeSabnzbd["warnings"] = [];
	const historyState = { revision: 0, content: "" };
	seedDownloads("sabnzbd", fake);

	const selectJobs = (jobs: FakeDownload[], value = "") =>
		jobs.filter(({ id }) => value === "all" || value.split(",").includes(id));

	function selectSlots<Slot extends { nzo_id: string }>(slots: Slot[], fields: Fields): Slot[] {
		return slots
			.filter(({ nzo_id }) => !fields.nzo_ids || fields.nzo_ids.split(",").includes(nzo_id))
			.slice(0, Number(fields.limit) || undefined);
	}

	function editQueue({ value }: Fields, execute: (job: FakeDownload) => void) {
		const jobs = selectJobs(store.listQueue("sabnzbd"), value);
		for (const job of jobs) execute(job);
		return { status: jobs.length > 0, nzo_ids: jobs.map(({ id }) => id) };
	}

	function addJob(name: string | null, { cat }: Fields) {
		if (name === null) return { status: false, nzo_ids: [] };
		const job =
			addUserDownload(store, "sabnzbd", name, cat) ??
			addUserDownload(store, "sabnzbd", `${name}.1`, cat);
		return { status: true, nzo_ids: [job?.id] };
	}

	function setPaused(isPaused: boolean) {
		store.setClientPaused("sabnzbd", isPaused);
		return { status: true };
	}

	function getHistory(fields: Fields) {
		const slots = store.listHistory("sabnzbd").map(formatHistorySlot);
		const content = JSON.stringify(slots);
		if (content !== historyState.content) historyState.revision += 1;
		historyState.content = content;
		if (Number(fields.last_history_update) === historyState.revision) return { history: false };
		const page = selectSlots(slots, { limit: "10", ...fields });
		return {
			history: { slots: page, noofslots: slots.length, last_history_update: historyState.revision },
		};
	}

	/** Keyed by `mode`, or by `mode/name` where a mode has several commands. */
	const commands: Record<string, (fields: Fields) => object> = {
		queue(fields) {
			const queue = formatQueue(store, version);
			return { queue: { ...queue, slots: selectSlots(queue.slots, fields) } };
		},
		"queue/pause": (fields) => ({ ...editQueue(fields, (job) => store.pause(job)), status: true }),
		"queue/resume": (fields) => editQueue(fields, (job) => store.resume(job)),
		"queue/delete": (fields) =>
			editQueue(fields, (job) => store.remove(job, fields.del_files === "1")),
		"queue/priority": (fields) =>
			editQueue(fields, (job) => store.setForced(job, fields.value2 === "2")),
		switch: (fields) => editQueue(fields, (job) => store.move(job, Number(fields.value2))),
		change_cat: (fields) =>
			editQueue(fields, (job) => {
				job.category = fields.value2 === "*" ? "" : String(fields.value2);
			}),
		history: getHistory,
		"history/delete": ({ value, del_files }) => {
			for (const job of selectJobs(store.listHistory("sabnzbd"), value)) {
				store.remove(job, del_files === "1" && job.state === "failed");
			}
			return { status: true };
		},
		retry({ value }) {
			const [job] = selectJobs(store.listHistory("sabnzbd"), value);
			if (job?.state !== "failed") return { status: false, error: "item does not exist" };
			store.resume(job);
			return { status: true, nzo_id: job.id };
		},
		"config/speedlimit": ({ value = "" }) => {
			store.speedLimits.set("sabnzbd", value.endsWith("K") ? Number.parseInt(value, 10) * 1024 : 0);
			return { status: true };
		},
		get_files: ({ value }) => ({
			files: selectJobs(store.listQueue("sabnzbd"), value).flatMap(formatFiles),
		}),
		addurl: (fields) => addJob(readSourceName(String(fields.name)), fields),
		get_cats: () => ({ categories: ["*", ...CATEGORIES] }),
		warnings: () => ({ warnings }),
		pause: () => setPaused(true),
		resume: () => setPaused(false),
	};

	const app = new Hono();
	app.get("/", (context) =>
		context.html("<!DOCTYPE html><html><head><title>SABnzbd</title></head></html>"),
	);
	app.all("/api", async (context) => {
		context.header("Access-Control-Allow-Origin", "*");
		const form = await context.req.parseBody();
		const fields = { ...context.req.query(), ...form } as Fields;
		const { mode, name, apikey, key = "" } = fields;
		if (mode === "version") return context.json({ version });
		if (mode === "auth") {
			const keyTypes = { [secrets.apiKey]: "apikey", [SABNZBD_NZB_KEY]: "nzbkey" };
			return context.json({ auth: keyTypes[key] ?? "badkey" });
		}
		if (apikey !== secrets.apiKey) {
			const text = apikey ? "API Key Incorrect" : "API Key Required";
			return context.text(text, Number.parseFloat(version) < 3.3 ? 200 : 403);
		}
		if (mode === "addfile" && typeof form.name === "object") {
			return context.json(addJob(readSourceName(await form.name.text(), form.name.name), fields));
		}
		const execute = commands[`${mode}/${name}`] ?? commands[String(mode)];
		return context.json(execute?.(fields) ?? { status: false, error: "not implemented" });
	});

	return {
		app,
		warnings,
		restart: () => Object.assign(historyState, { revision: 0, content: "" }),
	};
}
