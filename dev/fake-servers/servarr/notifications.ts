import { Hono } from "hono";
import type { NotificationWire } from "~/api/servarr/wire/notifications";
import { createValidationError, getById } from "./errors";
import { postWebhook } from "./webhook-delivery";

type Sender = { appName: string; instanceName: string; version: string; eventFlags: string[] };

/** The connections under Settings > Connect. */
export class NotificationStore {
	items: NotificationWire[] = [];
	private nextId = 1;

	constructor(private readonly sender: Sender) {}

	/** Posts `payload` to every webhook that has all of `flags` set. */
	async publishEvent(flags: string[], payload: object): Promise<void> {
		const targets = this.items.filter((item) =>
			flags.every((flag) => item[flag as keyof NotificationWire] === true),
		);
		await Promise.all(targets.map((item) => this.postPayload(item, payload)));
	}

	createRoutes(): Hono {
		return new Hono()
			.get("/", (context) => context.json(this.items))
			.get("/schema", (context) => context.json([this.createTemplate()]))
			.post("/test", async (context) => {
				await this.validateItem(await context.req.json(), true);
				return context.json({});
			})
			.post("/", async (context) => {
				const item: NotificationWire = { ...(await context.req.json()), id: this.nextId++ };
				await this.validateItem(item, true);
				this.items.push(item);
				return context.json(item, 201);
			})
			.put("/:id", async (context) => {
				const stored = getById(this.items, context.req.param("id"));
				const item: NotificationWire = { ...(await context.req.json()), id: stored.id };
				await this.validateItem(item, context.req.query("forceSave") !== "true");
				this.items[this.items.indexOf(stored)] = item;
				return context.json(item, 202);
			})
			.delete("/:id", (context) => {
				this.items.splice(this.items.indexOf(getById(this.items, context.req.param("id"))), 1);
				return context.json({});
			});
	}

	private createTemplate(): object {
		const flags = this.sender.eventFlags.flatMap((flag) => [
			[flag, false],
			[`supportsO${flag.slice(1)}`, true],
		]);
		return {
			implementation: "Webhook",
			configContract: "WebhookSettings",
			fields: [{ name: "url" }, { name: "method", value: 1 }],
			includeHealthWarnings: false,
			tags: [],
			...Object.fromEntries(flags),
		};
	}

	private async validateItem(item: NotificationWire, shouldTest: boolean): Promise<void> {
		const name = item.name.toLowerCase();
		if (this.items.some((other) => other.id !== item.id && other.name.toLowerCase() === name))
			throw createValidationError("Name", "Should be unique");
		if (shouldTest && !(await this.postPayload(item, { eventType: "Test" })))
			throw createValidationError("Url", "Unable to send test message");
	}

	private postPayload(item: NotificationWire, payload: object): Promise<boolean> {
		const { appName, instanceName, version } = this.sender;
		const url = String(item.fields.find(({ name }) => name === "url")?.value);
		const body = { ...payload, instanceName, applicationUrl: "" };
		return postWebhook(url, body, `${appName}/${version} (debian 13)`);
	}
}
