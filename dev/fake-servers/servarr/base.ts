import { Hono } from "hono";
import { cors } from "hono/cors";
import { createArtworkRoutes } from "../catalog/artwork";
import type { FakeContext } from "../fake-service";
import { NotificationStore } from "./notifications";
import { FakeUpkeep } from "./upkeep";

export type FakeHealthIssue = {
	source: string;
	type: "notice" | "warning" | "error";
	message: string;
	wikiUrl?: string;
};

type FakeDisk = { path: string; label: string; freeSpace: number; totalSpace: number };

export type ServarrIdentity = {
	appName: "Sonarr" | "Radarr" | "Lidarr" | "Prowlarr";
	apiVersion: "v1" | "v3";
	defaultVersion: string;
	/** The webhook flags that the application supports besides the health flags. */
	eventFlags: string[];
};

export type ServarrBase = {
	app: Hono;
	/** The application's own routes go here, without the API prefix. The key is already checked. */
	api: Hono;
	version: string;
	notifications: NotificationStore;
	upkeep: FakeUpkeep;
	/** Replaces the issues, and resolves when the webhooks for the changes are delivered. */
	setHealthIssues(issues: FakeHealthIssue[]): Promise<void>;
	setDisks(disks: FakeDisk[]): void;
};

function renderPage(title: string): string {
	return `<!doctype html><html><head><title>${title}</title></head><body></body></html>`;
}

function excludeIssues(issues: FakeHealthIssue[], excluded: FakeHealthIssue[]): FakeHealthIssue[] {
	return issues.filter(({ source }) => !excluded.some((other) => other.source === source));
}

/** The routes that Sonarr, Radarr, Lidarr and Prowlarr share. */
export function createServarrBase(
	context: FakeContext,
	{ appName, apiVersion, defaultVersion, eventFlags }: ServarrIdentity,
): ServarrBase {
	const version = context.version ?? defaultVersion;
	const instanceName = context.name === "radarr4k" ? "Radarr 4K" : appName;
	const notifications = new NotificationStore({
		appName,
		instanceName,
		version,
		eventFlags: [...eventFlags, "onHealthIssue", "onHealthRestored"],
	});
	let healthIssues: FakeHealthIssue[] = [];
	let disks: FakeDisk[] = [
		{ path: "/", label: "", freeSpace: 182e9, totalSpace: 500e9 },
		{ path: "/data", label: "media", freeSpace: 5.4e12, totalSpace: 16e12 },
	];
	const addDeletedBytes = (disk: FakeDisk): FakeDisk =>
		disk.path === "/data"
			? { ...disk, freeSpace: disk.freeSpace + context.downloads.disk.deletedBytes }
			: disk;

	const app = new Hono();
	app.use("/api/:version/*", cors(), async ({ req, body }, next) => {
		const key = req.query("apikey") ?? req.header("X-Api-Key");
		return key === context.secrets.apiKey ? next() : body(null, 401);
	});
	app.route("/", createArtworkRoutes());
	app.get("/ping", ({ json }) => json({ status: "OK" }));
	app.get("/Content/manifest.json", cors(), ({ json }) => json({ name: instanceName }));
	app.get("/login", ({ html }) => html(renderPage(`Login - ${appName}`)));
	app.notFound(({ req, body, html }) =>
		req.path.startsWith("/api/") ? body(null, 404) : html(renderPage(appName)),
	);

	const api = app.basePath(`/api/${apiVersion}`);
	api.get("/system/status", ({ json }) => json({ appName, instanceName, version, urlBase: "" }));
	api.get("/health", ({ json }) => json(healthIssues));
	if (appName !== "Prowlarr") api.get("/diskspace", ({ json }) => json(disks.map(addDeletedBytes)));
	api.route("/notification", notifications.createRoutes());
	const upkeep = new FakeUpkeep(appName, version, context.secrets.apiKey);
	api.route("/", upkeep.createRoutes());

	async function publishHealth(eventType: string, flag: string, issues: FakeHealthIssue[]) {
		for (const { source, type, message, wikiUrl } of issues) {
			if (type === "notice") continue;
			const flags = type === "warning" ? [flag, "includeHealthWarnings"] : [flag];
			const payload = { eventType, level: type, message, type: source, wikiUrl };
			await notifications.publishEvent(flags, payload);
		}
	}

	return {
		app,
		api,
		version,
		notifications,
		upkeep,
		async setHealthIssues(issues) {
			const previous = healthIssues;
			healthIssues = issues;
			await Promise.all([
				publishHealth("Health", "onHealthIssue", excludeIssues(issues, previous)),
				publishHealth("HealthRestored", "onHealthRestored", excludeIssues(previous, issues)),
			]);
		},
		setDisks(replacement) {
			disks = replacement;
		},
	};
}
