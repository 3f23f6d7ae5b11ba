import {
	addSenderId,
	filterOwnWebhooks,
	getUpdatedName,
	getWebhookStatus,
	type StoredWebhook,
	type WebhookOperations,
	type WebhookTarget,
} from "../capabilities/webhook-operations";
import { readArray, readNumber, readObjects, readString, type Unverified } from "../http/decode";
import { ServiceError } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";
import type { ServarrApi, ServarrType } from "./api";
import type {
	NotificationFieldWire,
	NotificationFlag,
	NotificationWire,
} from "./wire/notifications";

type RawNotification = Unverified<NotificationWire>;

type ServarrWebhook = StoredWebhook & { raw: RawNotification };

type Flags = Partial<Record<NotificationFlag, boolean>>;

const POST_METHOD = 1;
const HEALTH_FLAGS: Flags = { onHealthIssue: true, includeHealthWarnings: true };

function isWebhook(raw: RawNotification): boolean {
	return raw.implementation === "Webhook";
}

function mapWebhook(raw: RawNotification): ServarrWebhook {
	const field = readObjects<NotificationFieldWire>(raw.fields).find(({ name }) => name === "url");
	return { name: readString(raw.name), url: readString(field?.value), raw };
}

/** `raw` is the template or a stored webhook; both list the events that this version supports. */
function getEventFlags(type: ServarrType, raw: RawNotification): Flags {
	// A grab through Prowlarr is also reported by the manager that made it.
	if (type === "prowlarr") return HEALTH_FLAGS;
	const flags: Flags = {
		...HEALTH_FLAGS,
		onGrab: true,
		onUpgrade: true,
		onManualInteractionRequired: raw.supportsOnManualInteractionRequired === true,
		onDownloadFailure: raw.supportsOnDownloadFailure === true,
		onImportFailure: raw.supportsOnImportFailure === true,
	};
	if (type === "lidarr") return { ...flags, onReleaseImport: true };
	// `onImportComplete` sends one event per season pack, and `onDownload` one per episode.
	return raw.supportsOnImportComplete === true
		? { ...flags, onImportComplete: true, onDownload: false }
		: { ...flags, onDownload: true };
}

/** Tags limit a webhook to the titles that have them. */
function sendsAllEvents(type: ServarrType, raw: RawNotification): boolean {
	const flags = getEventFlags(type, raw);
	const names = Object.keys(flags) as NotificationFlag[];
	const hasFlags = names.every((name) => !flags[name] || raw[name] === true);
	return hasFlags && readArray(raw.tags).length === 0;
}

function getPath({ raw }: ServarrWebhook): string {
	return `/notification/${readNumber(raw.id)}`;
}

export function createWebhookOperations(api: ServarrApi): WebhookOperations {
	async function listOwnWebhooks(target: WebhookTarget, signal?: AbortSignal) {
		const connections = await api.requestObjects<NotificationWire>("/notification", { signal });
		return filterOwnWebhooks(connections.filter(isWebhook).map(mapWebhook), target);
	}

	async function getTemplate(): Promise<RawNotification> {
		const templates = await api.requestObjects<NotificationWire>("/notification/schema");
		const template = templates.find(isWebhook);
		if (!template) throw new ServiceError("invalid_response");
		return template;
	}

	async function deleteWebhooks(webhooks: ServarrWebhook[]): Promise<void> {
		for (const webhook of webhooks) await api.request(getPath(webhook), { method: "DELETE" });
	}

	return {
		async getStatus(target, signal) {
			const [webhook] = await listOwnWebhooks(target, signal);
			return getWebhookStatus(webhook, target, sendsAllEvents(api.type, webhook?.raw ?? {}));
		},
		async install(target, senderId) {
			const [existing, ...duplicates] = await listOwnWebhooks(target);
			// Names must be unique, and a duplicate can have the name that `existing` gets.
			await deleteWebhooks(duplicates);
			const raw = existing?.raw ?? (await getTemplate());
			const fields = [
				{ name: "url", value: addSenderId(target.url, senderId) },
				{ name: "method", value: POST_METHOD },
			];
			const name = getUpdatedName(existing, target);
			// The service posts a test event before it answers.
			await api.request(existing ? getPath(existing) : "/notification", {
				method: existing ? "PUT" : "POST",
				json: { ...raw, ...getEventFlags(api.type, raw), name, tags: [], fields },
				timeoutMs: TIMEOUT_MS.search,
			});
		},
		async test(target) {
			const [webhook] = await listOwnWebhooks(target);
			if (!webhook) throw new ServiceError("not_found");
			await api.request("/notification/test", {
				method: "POST",
				json: webhook.raw,
				timeoutMs: TIMEOUT_MS.search,
			});
		},
		remove: async (target) => deleteWebhooks(await listOwnWebhooks(target)),
	};
}
