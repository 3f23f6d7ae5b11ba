import { WEBHOOK_NAME, type WebhookOperations } from "../capabilities/webhook-operations";
import { type JsonObject, readObjects, readStrings } from "../http/decode";
import { ServiceError } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";
import type { ListenarrApi } from "./api";

const SETTINGS_PATH = "/configuration/settings";
/** The caller chooses the id, and it only has to be unique within one instance. */
const WEBHOOK_ID = "6f1d3c0e-52b7-4c4e-9a55-c0e57ac40001";
const TRIGGERS = ["book-downloading", "book-completed"];

type WebhookSettings = { settings: JsonObject; own: JsonObject | undefined; others: JsonObject[] };

/** Webhooks have no route of their own: they are a list in the settings object, which is saved whole. */
export function createWebhookOperations(api: ListenarrApi): WebhookOperations {
	async function loadSettings(url: string, signal?: AbortSignal): Promise<WebhookSettings> {
		// With a wrong key, the GET succeeds with redacted values.
		await api.verifyKey(signal);
		const settings = await api.requestObject(SETTINGS_PATH, { signal });
		const webhooks = readObjects(settings.webhooks);
		const own =
			webhooks.find((webhook) => webhook.url === url) ??
			webhooks.find(({ id, name }) => id === WEBHOOK_ID || name === WEBHOOK_NAME);
		return { settings, own, others: webhooks.filter((webhook) => webhook !== own) };
	}

	async function saveWebhooks(settings: JsonObject, webhooks: JsonObject[]): Promise<void> {
		await api.request(SETTINGS_PATH, { method: "POST", json: { ...settings, webhooks } });
	}

	return {
		async getState(url, signal) {
			const { own } = await loadSettings(url, signal);
			if (!own) return "absent";
			const sendsAllEvents = TRIGGERS.every((trigger) =>
				readStrings(own.triggers).includes(trigger),
			);
			return own.url === url && own.isEnabled === true && sendsAllEvents ? "installed" : "outdated";
		},
		async install(url) {
			const { settings, own, others } = await loadSettings(url);
			const identity = own ?? { id: WEBHOOK_ID, name: WEBHOOK_NAME, type: "Zapier" };
			await saveWebhooks(settings, [
				...others,
				{ ...identity, url, triggers: TRIGGERS, isEnabled: true },
			]);
		},
		async test(url) {
			const { own } = await loadSettings(url);
			if (!own) throw new ServiceError("not_found");
			await api.request("/diagnostics/test-notification", {
				method: "POST",
				json: { webhookId: own.id, trigger: "test" },
				timeoutMs: TIMEOUT_MS.search,
			});
		},
		async remove(url) {
			const { settings, own, others } = await loadSettings(url);
			if (own) await saveWebhooks(settings, others);
		},
	};
}
