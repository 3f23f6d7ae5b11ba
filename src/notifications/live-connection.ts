import type { BackendSchemas } from "~/api/backend/client";
import { getLiveSocketUrl } from "~/api/backend/urls";
import { readNotificationTarget } from "~/models/account/notification";
import { getRetryDelayMs } from "~/models/retry-delay";
import type { Socket } from "~/platform/socket/types";
import { createAccountKey } from "~/queries/account/backend";
import type { AppRuntime } from "~/runtime/app-runtime";
import { readSessionToken } from "~/state/account";
import { findAnnouncer } from "~/state/announced-events";
import { activeModeAtom } from "~/state/notifications";
import { browserReceiptsAtom } from "~/state/relay";
import { getEventIdKey } from "./announcements";
import { mutedSendersAtom } from "./push-registration";

type LiveMessage =
	| BackendSchemas["ReadyMessage"]
	| BackendSchemas["AccountChangedMessage"]
	| BackendSchemas["NotificationMessage"];

const CLOSE_UNAUTHORIZED = 4401;
const MAX_RECEIPT_COUNT = 400;

/** If the session was revoked, the reloading requests get 401, which signs the user out. */
function reloadAccount({ queryClient }: AppRuntime): void {
	queryClient.invalidateQueries({ queryKey: createAccountKey() });
}

/** A phone gets the same event as a push message, so only a browser shows this one. */
async function showRelayedEvent(
	{ dependencies: { notifier, transport }, store }: AppRuntime,
	{ notification, eventIds }: BackendSchemas["NotificationMessage"],
): Promise<void> {
	if (!transport.isBrowser || store.get(activeModeAtom) !== "cloud") return;
	if ((await notifier.getPermission()) !== "granted") return;
	const { id, title, body, instanceId } = notification;
	const target = readNotificationTarget(notification);
	const isMuted = store.get(mutedSendersAtom).includes(instanceId ?? "");
	const wasShownByCheck =
		eventIds.length > 0 &&
		eventIds.every((eventId) => findAnnouncer(store, getEventIdKey(eventId)) !== null);
	if (!target || isMuted || wasShownByCheck) return;
	const pushedAt = new Date().toISOString();
	store.set(browserReceiptsAtom, (receipts) =>
		[...eventIds.map((eventId) => ({ eventId, pushedAt })), ...receipts].slice(
			0,
			MAX_RECEIPT_COUNT,
		),
	);
	await notifier.showNotification({ ...target, id, title, body });
}

/** Keeps the account's WebSocket open until the returned function is called. */
export function openLiveConnection(runtime: AppRuntime): () => void {
	const { backend, openSocket } = runtime.dependencies;
	let socket: Socket | undefined;
	let retryTimer: ReturnType<typeof setTimeout> | undefined;
	let failureCount = 0;
	let isStopped = false;

	function handleMessage(text: string): void {
		if (isStopped) return;
		const message: LiveMessage = JSON.parse(text);
		if (message.type === "notification") {
			showRelayedEvent(runtime, message);
			return;
		}
		failureCount = 0;
		// A `ready` message reloads too, because the account can have changed while the socket was closed.
		reloadAccount(runtime);
	}

	function scheduleRetry(): void {
		if (isStopped) return;
		retryTimer = setTimeout(connectSocket, getRetryDelayMs(failureCount));
		failureCount += 1;
	}

	async function connectSocket(): Promise<void> {
		const token = await readSessionToken(runtime.store).catch(() => null);
		if (isStopped || backend.url === null) return;
		if (token === null) return scheduleRetry();
		socket = openSocket(getLiveSocketUrl(backend.url), {
			onOpen: () => socket?.send(JSON.stringify({ token })),
			onMessage: handleMessage,
			onClose: (code) => {
				if (code === CLOSE_UNAUTHORIZED && !isStopped) reloadAccount(runtime);
				scheduleRetry();
			},
		});
	}

	connectSocket();
	return () => {
		isStopped = true;
		clearTimeout(retryTimer);
		socket?.close();
	};
}
