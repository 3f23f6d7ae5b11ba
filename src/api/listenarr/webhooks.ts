import {
	isSameWebhookUrl,
	WEBHOOK_NAME,
	type WebhookOperations,
} from "../capabilities/webhook-operations";
import { type JsonObject, readObjects, readStrings } from "../http/decode";
import { ServiceError } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";
import type { ListenarrApi } from "./api";

const SETTINGS_PATH = "/configuration/settings";
/** The caller chooses the id, and it only has to be unique within one instance. */
const WEBHOOK_ID = "6f1d3c0e-52b7-4c4e-9a55-c0e57ac40001";
const TRIGGER_BY_EVENT = { grab: "book-downloading", download: "book-completed" };
const EVENTS = ["grab", "download"] as const;

type WebhookSettings = {
	settings: JsonObject;
	ownWebhook: JsonObject | undefined;
	otherWebhooks: JsonObject[];
};

function readSentEvents(webhook: JsonObject | undefined, url: string): ("grab" | "download")[] {
	if (webhook?.isEnabled !== true || !isSameWebhookUrl(webhook.url, url)) return [];
	return EVENTS.filter((event) => readStrings(webhook.triggers).includes(TRIGGER_BY_EVENT[event]));
}

/** Webhooks have no route of their own: they are a list in the settings object, which is saved whole. */
export function createWebhookOperations(api: ListenarrApi): WebhookOperations {
	async function loadSettings(url: string, signal?: AbortSignal): Promise<WebhookSettings> {
		// With a wrong key, the GET succeeds with redacted values.
		await api.verifyKey(signal);
		const settings = await api.requestObject(SETTINGS_PATH, { signal });
		const webhooks = readObjects(settings.webhooks);
		const ownWebhook =
			webhooks.find((webhook) => isSameWebhookUrl(webhook.url, url)) ??
			webhooks.find(({ id, name }) => id === WEBHOOK_ID || name === WEBHOOK_NAME);
		return {
			settings,
			ownWebhook,
			otherWebhooks: webhooks.filter((webhook) => webhook !== ownWebhook),
		};
	}

	async function saveWebhooks(settings: JsonObject, webhooks: JsonObject[]): Promise<void> {
		await api.request(SETTINGS_PATH, { method: "POST", json: { ...settings, webhooks } });
	}

	return {
		async getState(url, signal) {
			const { ownWebhook } = await loadSettings(url, signal);
			if (!ownWebhook) return "absent";
			return readSentEvents(ownWebhook, url).length === EVENTS.length ? "installed" : "outdated";
		},
		listSentEvents: async (url) => readSentEvents((await loadSettings(url)).ownWebhook, url),
		async install(url) {
			const { settings, ownWebhook, otherWebhooks } = await loadSettings(url);
			const identity = ownWebhook ?? { id: WEBHOOK_ID, name: WEBHOOK_NAME, type: "Zapier" };
			await saveWebhooks(settings, [
				...otherWebhooks,
				{ ...identity, url, triggers: Object.values(TRIGGER_BY_EVENT), isEnabled: true },
			]);
		},
		async test(url) {
			const { ownWebhook } = await loadSettings(url);
			if (!ownWebhook) throw new ServiceError("not_found");
			await api.request("/diagnostics/test-notification", {
				method: "POST",
				json: { webhookId: ownWebhook.id, trigger: "test" },
				timeoutMs: TIMEOUT_MS.search,
			});
		},
		async remove(url) {
			const { settings, ownWebhook, otherWebhooks } = await loadSettings(url);
			if (ownWebhook) await saveWebhooks(settings, otherWebhooks);
		},
	};
}
