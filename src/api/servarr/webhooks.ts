import { NOTIFICATION_EVENTS } from "~/models/account/notification";
import {
	isSameWebhookUrl,
	WEBHOOK_NAME,
	type WebhookOperations,
} from "../capabilities/webhook-operations";
import { type JsonObject, readArray, readNumber, readObjects, readString } from "../http/decode";
import { ServiceError } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";
import type { ServarrApi, ServarrType } from "./api";

const POST_METHOD = 1;
const HEALTH_FLAGS = { onHealthIssue: true, includeHealthWarnings: true };

function isWebhook(raw: JsonObject): boolean {
	return raw.implementation === "Webhook";
}

function hasUrl(webhook: JsonObject, url: string): boolean {
	const field = readObjects(webhook.fields).find(({ name }) => name === "url");
	return isSameWebhookUrl(field?.value, url);
}

/** Tags limit a webhook to the titles that have them. */
function coversAllTitles(webhook: JsonObject): boolean {
	return readArray(webhook.tags).length === 0;
}

/** `resource` is the template or a stored webhook; both list the events that this version supports. */
function getEventFlags(type: ServarrType, resource: JsonObject): Record<string, boolean> {
	// A grab through Prowlarr is also reported by the manager that made it.
	if (type === "prowlarr") return HEALTH_FLAGS;
	const flags = { ...HEALTH_FLAGS, onGrab: true, onUpgrade: true };
	if (type === "lidarr") return { ...flags, onReleaseImport: true };
	// `onImportComplete` sends one event per season pack, and `onDownload` one per episode.
	return resource.supportsOnImportComplete === true
		? { ...flags, onImportComplete: true, onDownload: false }
		: { ...flags, onDownload: true };
}

export function createWebhookOperations(api: ServarrApi): WebhookOperations {
	async function findWebhook(url: string, signal?: AbortSignal): Promise<JsonObject | undefined> {
		const webhooks = (await api.requestObjects("/notification", { signal })).filter(isWebhook);
		return (
			webhooks.find((webhook) => hasUrl(webhook, url)) ??
			webhooks.find(({ name }) => readString(name).toLowerCase() === WEBHOOK_NAME.toLowerCase())
		);
	}

	async function getTemplate(): Promise<JsonObject> {
		const template = (await api.requestObjects("/notification/schema")).find(isWebhook);
		if (!template) throw new ServiceError("invalid_response");
		return { ...template, name: WEBHOOK_NAME };
	}

	return {
		async getState(url, signal) {
			const webhook = await findWebhook(url, signal);
			if (!webhook) return "absent";
			const sendsAllEvents = Object.entries(getEventFlags(api.type, webhook)).every(
				([flag, isRequired]) => !isRequired || webhook[flag] === true,
			);
			return hasUrl(webhook, url) && sendsAllEvents && coversAllTitles(webhook)
				? "installed"
				: "outdated";
		},
		async listSentEvents(url) {
			const webhook = await findWebhook(url);
			if (!webhook || !hasUrl(webhook, url) || !coversAllTitles(webhook)) return [];
			const isSent = {
				grab: webhook.onGrab,
				download: webhook.onDownload || webhook.onImportComplete || webhook.onReleaseImport,
				health: webhook.onHealthIssue && webhook.includeHealthWarnings,
			};
			return NOTIFICATION_EVENTS.filter((event) => isSent[event]);
		},
		async install(url) {
			const existing = await findWebhook(url);
			const resource = existing ?? (await getTemplate());
			const fields = [
				{ name: "url", value: url },
				{ name: "method", value: POST_METHOD },
			];
			// The service posts a test event before it answers.
			await api.request(existing ? `/notification/${readNumber(existing.id)}` : "/notification", {
				method: existing ? "PUT" : "POST",
				json: { ...resource, ...getEventFlags(api.type, resource), tags: [], fields },
				timeoutMs: TIMEOUT_MS.search,
			});
		},
		async test(url) {
			const json = await findWebhook(url);
			if (!json) throw new ServiceError("not_found");
			await api.request("/notification/test", {
				method: "POST",
				json,
				timeoutMs: TIMEOUT_MS.search,
			});
		},
		async remove(url) {
			const webhook = await findWebhook(url);
			if (webhook)
				await api.request(`/notification/${readNumber(webhook.id)}`, { method: "DELETE" });
		},
	};
}
