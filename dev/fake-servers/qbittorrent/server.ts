import { type Context, Hono } from "hono";
import { CATEGORIES, DOWNLOAD_DIRECTORY, FREE_BYTES } from "../download-records";
import { seedDownloads } from "../download-seeds";
import { addUserDownload, readSourceName } from "../download-sources";
import type { FakeDownload } from "../download-store";
import type { FakeContext, FakeDownloadClient } from "../fake-service";
import { createAuthentication, type SessionEnvironment } from "./authentication";
import { diffSnapshots, type Fields, formatFiles, formatTorrents, formatTrackers } from "./records";

const DEFAULT_VERSION = "5.1.0";
const LOGIN_PAGE = "<!DOCTYPE html><html><head><title>qBittorrent WebUI</title></head></html>";

/** Imitates 4.x, 5.0 and 5.1, 5.2 (API key, new status codes) and 5.3 (session pause). */
export function createFakeQbittorrent(fake: FakeContext): FakeDownloadClient {
	const { downloads: store, version = DEFAULT_VERSION } = fake;
	const release = Number.parseFloat(version);
	const isVersion4 = release < 5;
	const authentication = createAuthentication(fake.secrets, release >= 5.2);
	const speedLimits = { normal: 0, alternative: 1024 * 1024 };
	let speedMode: keyof typeof speedLimits = "normal";
	seedDownloads("qbittorrent", fake);

	const findTorrent = (hash: unknown) =>
		store.list("qbittorrent").find(({ id }) => id === String(hash).toLowerCase());

	function getServerState(): Fields {
		const { speedBps, uploadSpeedBps } = store.getClientSpeeds("qbittorrent");
		return {
			connection_status: "connected",
			dl_info_speed: speedBps,
			up_info_speed: uploadSpeedBps,
			dl_rate_limit: speedLimits[speedMode],
			use_alt_speed_limits: speedMode === "alternative",
			free_space_on_disk: FREE_BYTES,
			queueing: true,
			...(release >= 5.3 && { session_state: store.pausedClients.has("qbittorrent") }),
		};
	}

	const api = new Hono<SessionEnvironment>().use(authentication.middleware);

	function addCommand(path: string, execute: (form: Fields) => void): void {
		api.post(path, async (context) => {
			execute(await context.req.parseBody());
			store.speedLimits.set("qbittorrent", speedLimits[speedMode]);
			return context.body(null, release >= 5.2 ? 204 : 200);
		});
	}

	function addTorrentCommand(name: string, execute: (torrent: FakeDownload, form: Fields) => void) {
		addCommand(`/torrents/${name}`, (form) => {
			const hashes = new Set(String(form.hashes).toLowerCase().split("|"));
			for (const torrent of store.list("qbittorrent")) {
				if (hashes.has("all") || hashes.has(torrent.id)) execute(torrent, form);
			}
		});
	}

	function describeTorrent(format: (torrent: FakeDownload) => Fields[]) {
		return (context: Context) => {
			const torrent = findTorrent(context.req.query("hash"));
			return torrent ? context.json(format(torrent)) : context.text("Not Found", 404);
		};
	}

	api.get("/app/version", (context) => context.text(`v${version}`));
	api.get("/app/defaultSavePath", (context) => context.text(DOWNLOAD_DIRECTORY));
	api.get("/transfer/info", (context) => context.json(getServerState()));
	api.get("/transfer/speedLimitsMode", (context) =>
		context.text(speedMode === "normal" ? "0" : "1"),
	);
	api.get("/torrents/files", describeTorrent(formatFiles));
	api.get("/torrents/trackers", describeTorrent(formatTrackers));
	api.get("/torrents/categories", (context) =>
		context.json(Object.fromEntries(CATEGORIES.map((name) => [name, { name, savePath: "" }]))),
	);
	api.get("/torrents/info", (context) => {
		const hashes = context.req.query("hashes")?.toLowerCase().split("|");
		const torrents = Object.entries(formatTorrents(store, isVersion4))
			.filter(([hash]) => !hashes || hashes.includes(hash))
			.map(([hash, fields]) => ({ ...fields, hash }));
		return context.json(torrents);
	});
	api.get("/log/main", (context) => {
		const failed = store.list("qbittorrent").filter(({ errorMessage }) => errorMessage);
		const entries = failed.map(({ name, errorMessage }, id) => ({
			id,
			type: 4,
			message: `File error alert. Torrent: "${name}". File: "${name}". Reason: "${errorMessage}"`,
		}));
		return context.json(entries);
	});
	api.get("/sync/maindata", (context) => {
		const session = context.get("session");
		const previous = session.snapshot;
		session.snapshot = {
			rid: (previous?.rid ?? 0) + 1,
			torrents: formatTorrents(store, isVersion4),
			server_state: getServerState(),
		};
		return previous?.rid === Number(context.req.query("rid"))
			? context.json(diffSnapshots(previous, session.snapshot))
			: context.json({ ...session.snapshot, full_update: true });
	});

	api.post("/torrents/add", async (context) => {
		const { urls, torrents, category = "" } = await context.req.parseBody();
		const name = readSourceName(
			typeof torrents === "object" ? await torrents.text() : String(urls),
		);
		if (name === null) return context.text("Error: not a valid torrent file.", 415);
		const torrent = addUserDownload(store, "qbittorrent", name, String(category));
		if (release < 5.2) return context.text(torrent ? "Ok." : "Fails.");
		if (!torrent) return context.text("Conflict", 409);
		return context.json({ added_torrent_ids: [torrent.id], success_count: 1, failure_count: 0 });
	});

	addTorrentCommand(isVersion4 ? "pause" : "stop", (torrent) => store.pause(torrent));
	addTorrentCommand(isVersion4 ? "resume" : "start", (torrent) => store.resume(torrent));
	addTorrentCommand("delete", (torrent, form) =>
		store.remove(torrent, form.deleteFiles === "true"),
	);
	addTorrentCommand("setForceStart", (torrent, form) =>
		store.setForced(torrent, form.value === "true"),
	);
	addTorrentCommand("setCategory", (torrent, form) => {
		torrent.category = String(form.category);
	});
	addTorrentCommand("reannounce", (torrent) => store.reannounce(torrent));
	addTorrentCommand("recheck", () => {});
	addTorrentCommand("topPrio", (torrent) => store.move(torrent, "top"));
	addTorrentCommand("increasePrio", (torrent) => store.move(torrent, "up"));
	addTorrentCommand("decreasePrio", (torrent) => store.move(torrent, "down"));
	addTorrentCommand("bottomPrio", (torrent) => store.move(torrent, "bottom"));
	addCommand("/torrents/filePrio", (form) => {
		const torrent = findTorrent(form.hash);
		if (torrent) torrent.filePriorities[Number(form.id)] = Number(form.priority);
	});
	addCommand("/transfer/setDownloadLimit", (form) => {
		speedLimits[speedMode] = Number(form.limit);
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
