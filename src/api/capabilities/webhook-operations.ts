import type { NotificationEvent } from "~/models/account/notification";

/** The name under which a service lists the webhook. It identifies the webhook after a URL change. */
export const WEBHOOK_NAME = "Cuestack";

/** `outdated`: the webhook exists, but has another URL or does not send every required event. */
export type WebhookState = "absent" | "installed" | "outdated";

function normalizeUrl(url: string): string {
	return url.trim().replace(/\/?(\?.*)?$/, "");
}

/** Ignores the query: it names an instance id, which differs between devices and is absent when pasted by hand. */
export function isSameWebhookUrl(storedUrl: unknown, url: string): boolean {
	return typeof storedUrl === "string" && normalizeUrl(storedUrl) === normalizeUrl(url);
}

/** Manages the one webhook that has `WEBHOOK_NAME` or posts to `url`. Others are never changed. */
export interface WebhookOperations {
	getState(url: string, signal?: AbortSignal): Promise<WebhookState>;
	/** The event types that the service posts to `url` for every title. */
	listSentEvents(url: string): Promise<NotificationEvent[]>;
	/** Creates the webhook, or updates the existing one. */
	install(url: string): Promise<void>;
	/**
	 * Makes the service post a test event. Throws `not_found` when the webhook is absent, and
	 * `request_rejected` when delivery fails, which Listenarr does not report.
	 */
	test(url: string): Promise<void>;
	/** Does nothing when the webhook is absent. */
	remove(url: string): Promise<void>;
}
