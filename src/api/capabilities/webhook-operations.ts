/** Release 1 gave this name to the webhook of every account. */
const FORMER_WEBHOOK_NAME = "Cuestack";

/** Identifies one account's webhook in a service. */
export type WebhookTarget = {
	/** The relay's URL for the account, without a query. */
	url: string;
	accountUid: string;
	/** The account's URL before a rotation. It identifies a webhook with another name. */
	previousUrl?: string;
};

export type WebhookStatus = {
	/** `outdated`: the webhook exists, but has another URL or does not send every supported event. */
	state: "absent" | "installed" | "outdated";
	/** The `instance` parameter of its URL: "" without one, and null when the webhook is absent. */
	senderId: string | null;
};

/** A webhook as a service lists it. */
export type StoredWebhook = { name: string; url: string };

/** The name identifies the account's webhook after a change of its URL. */
function getWebhookName(accountUid: string): string {
	return `Cuestack ${accountUid.slice(0, 8)}`;
}

export function addSenderId(url: string, senderId: string): string {
	return `${url}?instance=${senderId}`;
}

/** Ignores the query and a final slash. */
function hasUrl(webhook: StoredWebhook, url: string | undefined): boolean {
	return webhook.url.trim().replace(/\/?(\?.*)?$/, "") === url;
}

/** The account's webhooks, first those that post to its current URL. */
export function filterOwnWebhooks<Webhook extends StoredWebhook>(
	webhooks: Webhook[],
	{ url, accountUid, previousUrl }: WebhookTarget,
): Webhook[] {
	const name = getWebhookName(accountUid);
	const isStale = (webhook: Webhook) =>
		!hasUrl(webhook, url) &&
		(hasUrl(webhook, previousUrl) || webhook.name.toLowerCase() === name.toLowerCase());
	return [...webhooks.filter((webhook) => hasUrl(webhook, url)), ...webhooks.filter(isStale)];
}

/** A name that the user chose is kept. */
export function getUpdatedName(webhook: StoredWebhook | undefined, target: WebhookTarget): string {
	return !webhook || webhook.name === FORMER_WEBHOOK_NAME
		? getWebhookName(target.accountUid)
		: webhook.name;
}

export function getWebhookStatus(
	webhook: StoredWebhook | undefined,
	target: WebhookTarget,
	sendsAllEvents: boolean,
): WebhookStatus {
	if (!webhook) return { state: "absent", senderId: null };
	const [, senderId = ""] = /[?&]instance=([\w-]{1,64})\s*(?:&|$)/.exec(webhook.url) ?? [];
	const isCurrent =
		sendsAllEvents &&
		senderId !== "" &&
		hasUrl(webhook, target.url) &&
		webhook.name === getUpdatedName(webhook, target);
	return { state: isCurrent ? "installed" : "outdated", senderId };
}

/** Manages the webhook of one account. Those of other accounts and other apps are never changed. */
export interface WebhookOperations {
	getStatus(target: WebhookTarget, signal?: AbortSignal): Promise<WebhookStatus>;
	/** Creates the webhook, or updates the existing one. Further webhooks of the account are removed. */
	install(target: WebhookTarget, senderId: string): Promise<void>;
	/**
	 * Makes the service post a test event. Throws `not_found` when the webhook is absent, and
	 * `request_rejected` when delivery fails, which Listenarr does not report.
	 */
	test(target: WebhookTarget): Promise<void>;
	/** Does nothing when the webhook is absent. */
	remove(target: WebhookTarget): Promise<void>;
}
