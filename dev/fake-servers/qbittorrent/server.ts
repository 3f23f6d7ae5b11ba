import { type Context, Hono } from "hono";
import type { LogEntryWire, PreferencesWire, ServerStateWire } from "~/api/qbittorrent/wire-types";
import { CATEGORIES, DOWNLOAD_DIRECTORY, FREE_BYTES } from "../download-records";
import { seedDownloads } from "../download-seeds";
import { addUserDownload, isBrokenLink, readSourceName } from "../download-sources";
import type { FakeDownload } from "../download-store";
import type { FakeContext, FakeDownloadClient } from "../fake-service";
import { createAuthentication, type SessionEnvironment } from "./authentication";
import { diffSnapshots, formatFiles, formatPeers, formatTorrents, formatTrackers } from "./records";
import { createTorrentCommands, type Form, listRequiredShareParameters } from "./torrent-commands";

const DEFAULT_VERSION = "5.1.0";
const LOGIN_PAGE = "<!DOCTYPE html><html><head><title>qBittorrent WebUI</title></head></html>";
const MOVES = {
	topPrio: "top",
	increasePrio: "up",
	decreasePrio: "down",
	bottomPrio: "bottom",
} as const;
const SHARE_LIMIT_ACTIONS = { stop: 0, remove: 1, continue: 2, remove_with_data: 3 };
const LOG_TYPES = { normal: 1, warning: 4 };

/** Imitates 4.x, 5.0 and 5.1, 5.2 (API key, new status codes) and 5.3 (session pause), or the version "rdt-client". */
export function createFakeQbittorrent(fake: FakeContext): FakeDownloadClient {
	const store = fake.downloads;
	const isRdtClient = fake.version === "rdt-client";
	const version = isRdtClient ? "4.3.2" : (fake.version ?? DEFAULT_VERSION);
	const release = Number.parseFloat(version);
	const authentication = createAuthentication(fake.secrets, release >= 5.2, isRdtClient);
	const speedLimits = {
		normal: { download: 0, upload: 0 },
		alternative: { download: 1024 * 1024, upload: 256 * 1024 },
	};
	const categories = new Set(CATEGORIES);
	const linkLog: Omit<LogEntryWire, "id">[] = [];
	let speedMode: keyof typeof speedLimits = "normal";
	seedDownloads("qbittorrent", fake);

	function selectTorrents(value: unknown): FakeDownload[] {
		const hashes = new Set(String(value).toLowerCase().split("|"));
		return store.list("qbittorrent").filter(({ id }) => hashes.has("all") || hashes.has(id));
	}

	function getServerState(): ServerStateWire {
		const { speedBps, uploadSpeedBps } = store.getClientSpeeds("qbittorrent");
		return {
			connection_status: "connected",
			dl_info_speed: speedBps,
			up_info_speed: uploadSpeedBps,
			dl_rate_limit: speedLimits[speedMode].download,
			up_rate_limit: speedLimits[speedMode].upload,
			use_alt_speed_limits: speedMode === "alternative",
			free_space_on_disk: FREE_BYTES,
			...(release >= 5.3 && { session_state: store.pausedClients.has("qbittorrent") }),
		};
	}

	function listLogEntries(): LogEntryWire[] {
		const fileErrors = store
			.list("qbittorrent")
			.filter(({ errorMessage }) => errorMessage)
			.map(({ name, errorMessage }) => ({
				type: LOG_TYPES.warning,
				message: `File error alert. Torrent: "${name}". File: "${name}". Reason: "${errorMessage}"`,
			}));
		return [...fileErrors, ...linkLog].map((entry, id) => ({ id, ...entry }));
	}

	/** The link is fetched after the response. Only version 5 logs a failure or a duplicate. */
	function fetchLink(url: string, addTorrent: () => FakeDownload | null): void {
		const entries = [
			{ type: LOG_TYPES.normal, message: `Downloading torrent... Source: "${url}"` },
		];
		if (isBrokenLink(url)) {
			const message = `Failed to add torrent. Source: "${url}". Reason: "The remote content was not found at the server (404)"`;
			entries.push({ type: LOG_TYPES.warning, message });
		} else if (!addTorrent()) {
			entries.push({
				type: LOG_TYPES.normal,
				message: `Detected an attempt to add a duplicate torrent. Source: ${url}.`,
			});
		}
		linkLog.push(...(release >= 5 ? entries : entries.slice(0, 1)));
	}

	const api = new Hono<SessionEnvironment>().use(authentication.middleware);

	function addCommand(path: string, execute: (form: Form) => void): void {
		api.post(path, async (context) => {
			execute(await context.req.parseBody());
			store.speedLimits.set("qbittorrent", speedLimits[speedMode].download);
			return context.body(null, release >= 5.2 ? 204 : 200);
		});
	}

	function describeTorrent(format: (torrent: FakeDownload) => object) {
		return (context: Context) => {
			const [torrent] = selectTorrents(context.req.query("hash"));
			return torrent ? context.json(format(torrent)) : context.text("Not Found", 404);
		};
	}

	api.get("/app/version", (context) => context.text(`v${version}`));
	api.get("/app/defaultSavePath", (context) => context.text(DOWNLOAD_DIRECTORY));
	api.get("/app/preferences", (context) => {
		const action = store.shareLimitActions.get("qbittorrent") ?? "stop";
		return context.json({ max_ratio_act: SHARE_LIMIT_ACTIONS[action] } satisfies PreferencesWire);
	});
	api.get("/transfer/info", (context) => context.json(getServerState()));
	api.get("/transfer/speedLimitsMode", (context) =>
		context.text(speedMode === "normal" ? "0" : "1"),
	);
	api.get("/torrents/files", describeTorrent(formatFiles));
	api.get("/torrents/trackers", describeTorrent(formatTrackers));
	api.get("/sync/torrentPeers", describeTorrent(formatPeers));
	api.get("/torrents/categories", (context) =>
		context.json(Object.fromEntries([...categories].map((name) => [name, { name }]))),
	);
	api.get("/torrents/tags", (context) =>
		context.json([...new Set(store.list("qbittorrent").flatMap(({ tags }) => tags))].sort()),
	);
	api.on(["GET", "POST"], "/torrents/info", async (context) => {
		const form: Form = { ...context.req.query(), ...(await context.req.parseBody()) };
		const includesTrackers = release >= 5.1 && form.includeTrackers === "true";
		const torrents = formatTorrents(store, release);
		return context.json(
			selectTorrents(form.hashes ?? "all").map((torrent) => ({
				...torrents[torrent.id],
				hash: torrent.id,
				...(includesTrackers && { trackers: formatTrackers(torrent) }),
			})),
		);
	});
	api.get("/log/main", (context) => {
		const lastKnownId = Number(context.req.query("last_known_id") ?? -1);
		return context.json(listLogEntries().filter(({ id }) => id > lastKnownId));
	});
	api.get("/sync/maindata", (context) => {
		const session = context.get("session");
		const previous = session.snapshot;
		session.snapshot = {
			rid: (previous?.rid ?? 0) + 1,
			torrents: formatTorrents(store, release),
			server_state: getServerState(),
		};
		return previous?.rid === Number(context.req.query("rid"))
			? context.json(diffSnapshots(previous, session.snapshot))
			: context.json({ ...session.snapshot, full_update: true });
	});

	api.post("/torrents/add", async (context) => {
		const form = await context.req.parseBody();
		const source =
			typeof form.torrents === "object" ? await form.torrents.text() : String(form.urls);
		const name = readSourceName(source);
		if (name === null) return context.text("Error: not a valid torrent file.", 415);
		const options = {
			source,
			category: String(form.category ?? ""),
			isPaused: form[release < 5 ? "paused" : "stopped"] === "true",
		};
		const addTorrent = () => addUserDownload(store, "qbittorrent", name, options);
		if (source.startsWith("http")) {
			fetchLink(source, addTorrent);
			return release < 5.2 ? context.text("Ok.") : context.json({ pending_count: 1 }, 202);
		}
		const torrent = addTorrent();
		if (release < 5.2) return context.text(torrent ? "Ok." : "Fails.");
		if (!torrent) return context.text("Conflict", 409);
		return context.json({ added_torrent_ids: [torrent.id], success_count: 1, failure_count: 0 });
	});

	api.post("/torrents/setShareLimits", async (context, next) => {
		const form = await context.req.parseBody();
		return listRequiredShareParameters(release).every((name) => name in form)
			? next()
			: context.text("Bad Request", 400);
	});
	api.post("/torrents/setCategory", async (context, next) => {
		const { category } = await context.req.parseBody();
		return category === "" || categories.has(String(category))
			? next()
			: context.text("Incorrect category name", 409);
	});
	for (const [name, execute] of Object.entries(createTorrentCommands(store, release))) {
		addCommand(`/torrents/${name}`, (form) => {
			for (const torrent of selectTorrents(form.hashes ?? form.hash)) execute(torrent, form);
		});
	}
	for (const [name, move] of Object.entries(MOVES)) {
		addCommand(`/torrents/${name}`, (form) => store.moveAll(selectTorrents(form.hashes), move));
	}
	addCommand("/torrents/createCategory", (form) => categories.add(String(form.category)));
	addCommand("/transfer/setDownloadLimit", (form) => {
		speedLimits[speedMode].download = Number(form.limit);
	});
	addCommand("/transfer/setUploadLimit", (form) => {
		speedLimits[speedMode].upload = Number(form.limit);
	});
	addCommand("/transfer/toggleSpeedLimitsMode", () => {
		speedMode = speedMode === "normal" ? "alternative" : "normal";
	});
	if (release >= 5.3) {
		addCommand("/transfer/pauseSession", () => store.setClientPaused("qbittorrent", true));
		addCommand("/transfer/resumeSession", () => store.setClientPaused("qbittorrent", false));
	}

	const app = new Hono().get("/", (context) => context.html(LOGIN_PAGE)).route("/api/v2", api);
	return { app, restart: authentication.expireSessions };
}
