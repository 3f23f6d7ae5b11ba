import { Hono } from "hono";
import { cors } from "hono/cors";
import { formatBasicAuth } from "~/api/http/http-client";
import { CATEGORIES, createNumericIds } from "../download-records";
import { seedDownloads } from "../download-seeds";
import { addUserDownload, decodeBase64, readSourceName } from "../download-sources";
import type { FakeDownload } from "../download-store";
import type { FakeContext, FakeDownloadClient } from "../fake-service";
import {
	formatFiles,
	formatGroup,
	formatHistoryEntry,
	formatStatus,
	INVALID_NZB_MESSAGE,
} from "./records";

const DEFAULT_VERSION = "25.4";

/** An account that may only add downloads. */
export const NZBGET_ADD_LOGIN = { username: "add", password: "dev-nzbget-add-password" };

/** An empty password disables authentication. */
export function createFakeNzbget(fake: FakeContext): FakeDownloadClient {
	const { downloads: store, secrets, version = DEFAULT_VERSION } = fake;
	const getNumericId = createNumericIds(101);
	seedDownloads("nzbget", fake);

	const editCommands: Record<string, (job: FakeDownload, parameter: string) => void> = {
		GroupPause: (job) => store.pause(job),
		GroupResume: (job) => store.resume(job),
		GroupDelete: (job) => store.remove(job, true),
		GroupParkDelete: (job) => store.remove(job, false),
		GroupMoveTop: (job) => store.move(job, "top"),
		GroupMoveBottom: (job) => store.move(job, "bottom"),
		GroupMoveOffset: (job, offset) => store.move(job, Number(offset) < 0 ? "up" : "down"),
		GroupSetPriority: (job, priority) => store.setForced(job, priority === "900"),
		GroupApplyCategory: (job, category) => Object.assign(job, { category }),
		HistoryDelete: (job) => store.remove(job, job.state === "failed"),
		HistoryRetryFailed: (job) => store.resume(job),
	};

	function editQueue(command: string, parameter: string, ids: unknown[]): boolean {
		const isHistory = command.startsWith("History");
		const candidates = isHistory ? store.listHistory("nzbget") : store.listQueue("nzbget");
		const jobs = candidates.filter((job) => ids.includes(getNumericId(job)));
		const execute = editCommands[command];
		for (const job of jobs) execute?.(job, parameter);
		return execute !== undefined && jobs.length > 0;
	}

	/** An invalid NZB also gets an id, and fails in the history. */
	function appendJob(fileName: string, content: string, category: string): number {
		const name = readSourceName(fileName === "" ? content : decodeBase64(content), fileName);
		const job = addUserDownload(store, "nzbget", name ?? fileName, category);
		if (!job) return 0;
		if (name === null) Object.assign(job, { state: "failed", errorMessage: INVALID_NZB_MESSAGE });
		return getNumericId(job);
	}

	const methods: Record<string, (...params: never[]) => unknown> = {
		version: () => version,
		status: () => formatStatus(store, version),
		listgroups: () =>
			store.listQueue("nzbget").map((job) => formatGroup(store, job, getNumericId(job))),
		history: () =>
			store.listHistory("nzbget").map((job) => formatHistoryEntry(job, getNumericId(job))),
		listfiles: (_from: number, _to: number, id: number) =>
			store
				.listQueue("nzbget")
				.filter((job) => getNumericId(job) === id)
				.flatMap(formatFiles),
		config: () => [
			{ Name: "ControlPassword", Value: secrets.password },
			...CATEGORIES.map((name, index) => ({ Name: `Category${index + 1}.Name`, Value: name })),
		],
		editqueue: editQueue,
		append: appendJob,
		pausedownload: () => store.setClientPaused("nzbget", true),
		resumedownload: () => store.setClientPaused("nzbget", false),
		rate: (limitKibibytes: number) => {
			store.speedLimits.set("nzbget", limitKibibytes * 1024);
		},
	};

	const app = new Hono<{ Variables: { isAddOnly: boolean } }>();
	// The 401 response precedes the CORS middleware, so it has no CORS headers.
	app.use(async (context, next) => {
		const authorization =
			context.req.header("x-authorization") ?? context.req.header("authorization");
		const isAddOnly = authorization === formatBasicAuth(NZBGET_ADD_LOGIN);
		const isOpen = secrets.password === "" || context.req.method === "OPTIONS";
		if (!isOpen && !isAddOnly && authorization !== formatBasicAuth(secrets)) {
			const headers = { "WWW-Authenticate": 'Basic realm="NZBGet"', Server: `nzbget-${version}` };
			return context.body(null, 401, headers);
		}
		context.set("isAddOnly", isAddOnly);
		await next();
	});
	app.use(
		cors({
			origin: (origin) => origin,
			allowMethods: ["GET", "POST", "OPTIONS"],
			allowHeaders: ["Content-Type", "Authorization"],
		}),
	);
	app.post("/jsonrpc", async (context) => {
		const { id, method, params } = await context.req.json();
		const sendError = (code: number, message: string) =>
			context.json({ version: "1.1", id, error: { name: "JSONRPCError", code, message } });
		const execute = methods[method];
		if (!execute) return sendError(1, "Invalid procedure");
		const isDenied = context.get("isAddOnly") && method !== "version" && method !== "append";
		if (isDenied) return sendError(401, "Access denied");
		return context.json({ version: "1.1", id, result: execute(...(params as never[])) ?? true });
	});

	return { app: new Hono().route("/", app), restart: () => {} };
}
