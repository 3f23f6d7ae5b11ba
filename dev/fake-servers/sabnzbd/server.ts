import { Hono } from "hono";
import type { WarningWire } from "~/api/sabnzbd/wire-types";
import { seedDownloads } from "../download-seeds";
import type { FakeContext, FakeDownloadClient } from "../fake-service";
import { createCommands, type Fields } from "./commands";
import { emulateSabnzbd } from "./emulators";

const DEFAULT_VERSION = "4.5.3";

/** The second key of a SABnzbd server, which only permits adding downloads. */
export const SABNZBD_NZB_KEY = "dev-sabnzbd-nzb-key";

export type FakeSabnzbd = FakeDownloadClient & { warnings: WarningWire[] };

/** Versions before 3.3 reject a key with status 200. The versions "nzbdav" and "decypharr" are emulators. */
export function createFakeSabnzbd(fake: FakeContext): FakeSabnzbd {
	const { downloads: store, secrets } = fake;
	const emulator = fake.version === "nzbdav" || fake.version === "decypharr" ? fake.version : null;
	const version = emulator ? "4.5.1" : (fake.version ?? DEFAULT_VERSION);
	const warnings: WarningWire[] = [];
	const { commands, addJob, restart } = createCommands(store, version, warnings);
	seedDownloads("sabnzbd", fake);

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
			return context.json(addJob(await form.name.text(), form.name.name, fields));
		}
		if (emulator && mode !== "addurl") {
			const body = emulateSabnzbd(emulator, store, fields, context.req.queries("value") ?? []);
			return body ? context.json(body) : context.notFound();
		}
		const execute = commands[`${mode}/${name}`] ?? commands[String(mode)];
		return context.json(execute?.(fields) ?? { status: false, error: "not implemented" });
	});

	return { app, warnings, restart };
}
