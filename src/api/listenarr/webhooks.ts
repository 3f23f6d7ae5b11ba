import {
	addSenderId,
	filterOwnWebhooks,
	getUpdatedName,
	getWebhookStatus,
	type WebhookOperations,
	type WebhookTarget,
} from "../capabilities/webhook-operations";
import { readObjects, readString, readStrings, type Unverified } from "../http/decode";
import { ServiceError } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";
import type { ListenarrApi } from "./api";
import type { WebhookSettingsWire, WebhookWire } from "./webhook-wire-types";

const SETTINGS_PATH = "/configuration/settings";
/** Listenarr's own settings screen does not offer `Failed`. */
const TRIGGERS = ["book-downloading", "book-completed", "Failed"];

function sendsAllEvents(raw: Unverified<WebhookWire>): boolean {
	const triggers = readStrings(raw.triggers);
	return raw.isEnabled === true && TRIGGERS.every((trigger) => triggers.includes(trigger));
}

/** Webhooks have no route of their own: they are a list in the settings object, which is saved whole. */
export function createWebhookOperations(api: ListenarrApi): WebhookOperations {
	async function loadSettings(target: WebhookTarget, signal?: AbortSignal) {
		// With a wrong key, the GET succeeds with redacted values.
		await api.verifyKey(signal);
		const settings = await api.requestObject<WebhookSettingsWire>(SETTINGS_PATH, { signal });
		const webhooks = readObjects<WebhookWire>(settings.webhooks).map((raw) => ({
			name: readString(raw.name),
			url: readString(raw.url),
			raw,
		}));
		const ownWebhooks = filterOwnWebhooks(webhooks, target);
		const otherWebhooks = webhooks.filter((webhook) => !ownWebhooks.includes(webhook));
		return { settings, ownWebhook: ownWebhooks[0], others: otherWebhooks.map(({ raw }) => raw) };
	}

	async function saveWebhooks(settings: object, webhooks: object[]): Promise<void> {
		await api.request(SETTINGS_PATH, { method: "POST", json: { ...settings, webhooks } });
	}

	return {
		async getStatus(target, signal) {
			const { ownWebhook } = await loadSettings(target, signal);
			return getWebhookStatus(ownWebhook, target, sendsAllEvents(ownWebhook?.raw ?? {}));
		},
		async install(target, senderId) {
			const { settings, ownWebhook, others } = await loadSettings(target);
			const webhook = {
				...(ownWebhook?.raw ?? { id: target.accountUid, type: "Zapier" }),
				name: getUpdatedName(ownWebhook, target),
				url: addSenderId(target.url, senderId),
				triggers: TRIGGERS,
				isEnabled: true,
			};
			await saveWebhooks(settings, [...others, webhook]);
		},
		async test(target) {
			const { ownWebhook } = await loadSettings(target);
			if (!ownWebhook) throw new ServiceError("not_found");
			await api.request("/diagnostics/test-notification", {
				method: "POST",
				json: { webhookId: ownWebhook.raw.id, trigger: "test" },
				timeoutMs: TIMEOUT_MS.search,
			});
		},
		async remove(target) {
			const { settings, ownWebhook, others } = await loadSettings(target);
			if (ownWebhook) await saveWebhooks(settings, others);
		},
	};
}
