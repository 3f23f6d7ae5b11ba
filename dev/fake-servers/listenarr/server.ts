import { Hono } from "hono";
import type { WebhookWire } from "~/api/listenarr/webhook-wire-types";
import { createArtworkRoutes } from "../catalog/artwork";
import type { FakeContext, FakeService } from "../fake-service";
import type { FakeEvent } from "../manager/activity";
import { createManagerState, type ManagerState } from "../manager/fake-manager";
import { postWebhook } from "../servarr/webhook-delivery";
import { createDownloadRoutes } from "./download-routes";
import { createEditRoutes } from "./edit-routes";
import { createLibraryRoutes } from "./library-routes";
import { BOOK_DOWNLOADS, BOOK_LIBRARY } from "./seed";

export type FakeListenarr = FakeService &
	ManagerState & {
		settings: { version: number; outputPath: string; webhooks: WebhookWire[] };
		/** Off by default, as in Listenarr: a GET then accepts any key. */
		setLoginRequired(isRequired: boolean): void;
	};

const KEYLESS_PATHS = [
	"/api/v1/prowlarr/system/status",
	"/api/v1/system/ready",
	"/api/v1/configuration/bootstrap",
];
const DISK = { label: "media", path: "/data", totalBytes: 16e12, freeBytes: 5.4e12 };
const WEB_PAGE = "<!doctype html><html><head><title>Listenarr</title></head><body></body></html>";

type Message = { content: string; embeds?: { title: string }[] };

function postMessage({ url }: WebhookWire, message: Message): Promise<boolean> {
	return postWebhook(url, { ...message, username: "Listenarr" }, "Listenarr");
}

function createMessage({ event, release }: FakeEvent): Message & { trigger: string } {
	const { title, credit } = release.title.catalog;
	if (event === "grabbed") {
		const content = `${title} by ${credit} is downloading`;
		return { trigger: "book-downloading", content, embeds: [{ title }] };
	}
	const trigger = event === "imported" ? "book-completed" : "Failed";
	return { trigger, content: `[${trigger}]` };
}

export function createFakeListenarr(context: FakeContext): FakeListenarr {
	const version = context.version ?? "1.11.18";
	const state = createManagerState(context, BOOK_LIBRARY, BOOK_DOWNLOADS);
	const settings: FakeListenarr["settings"] = {
		version: 1,
		outputPath: "/data/audiobooks",
		webhooks: [],
	};
	let isLoginRequired = false;

	state.activity.publishEvent = async (event) => {
		const { trigger, ...message } = createMessage(event);
		const targets = settings.webhooks.filter(
			({ isEnabled, triggers }) => isEnabled && triggers.includes(trigger),
		);
		await Promise.all(targets.map((webhook) => postMessage(webhook, message)));
	};

	const app = new Hono();
	app.use("/api/*", async ({ req, json }, next) => {
		if (req.header("X-Api-Key") === context.secrets.apiKey || KEYLESS_PATHS.includes(req.path))
			return next();
		if (isLoginRequired) return json({ message: "Authentication required" }, 401);
		return req.method === "GET" ? next() : json({ message: "Invalid or missing CSRF token" }, 400);
	});
	app.route("/", createArtworkRoutes());
	app.notFound(({ req, html, body }) => (req.method === "GET" ? html(WEB_PAGE) : body(null, 404)));

	const api = app.basePath("/api/v1");
	api.get("/prowlarr/system/status", ({ json }) =>
		json({ status: "ok", version, api: "Listenarr" }),
	);
	api.get("/system/info", ({ json }) =>
		json({ version, operatingSystem: "Linux", runtime: ".NET 10" }),
	);
	api.get("/indexers", ({ json }) => json([{ id: 1, name: "Open Harbor", isEnabled: true }]));
	api.get("/system/ready", ({ json }) => json({ isReady: true, status: "ready" }));
	api.get("/system/storage", ({ json }) =>
		json({ disks: [{ ...DISK, freeBytes: DISK.freeBytes + context.downloads.disk.deletedBytes }] }),
	);
	api.get("/configuration/bootstrap", ({ json }) =>
		json({ authenticationRequired: isLoginRequired, apiVersion: "1" }),
	);
	api.get("/configuration/settings", ({ json }) => json(settings));
	api.post("/configuration/settings", async ({ req, json }) => {
		const body = await req.json();
		if (body.version !== settings.version)
			return json({ message: "The settings were changed by another request" }, 409);
		Object.assign(settings, {
			outputPath: body.outputPath,
			webhooks: body.webhooks,
			version: settings.version + 1,
		});
		return json(settings);
	});
	api.post("/diagnostics/test-notification", async ({ req, json }) => {
		const { webhookId, trigger } = await req.json();
		const webhook = settings.webhooks.find(({ id }) => id === webhookId);
		if (webhook) await postMessage(webhook, { content: `[${trigger}]` });
		return json({ success: true });
	});
	api.route("/", createLibraryRoutes(context, state));
	api.route("/", createEditRoutes(state, version));
	api.route("/", createDownloadRoutes(state));

	return {
		...state,
		app,
		settings,
		setLoginRequired(isRequired) {
			isLoginRequired = isRequired;
		},
	};
}
