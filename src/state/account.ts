import { atom } from "jotai";
import { boolean, object, string } from "yup";
import type { BackendSchemas } from "~/api/backend/client";
import { MINUTE_MS } from "~/models/duration";
import { dependenciesAtom, type Store } from "./dependencies";
import { createStoredAtom } from "./stored-atom";

const TOKEN_KEY = "session-token";

export type Account = BackendSchemas["AccountResponse"];

/** The last known state of the signed-in account. Null when signed out. */
export const accountAtom = createStoredAtom<Account | null>({
	key: "account",
	schema: object({
		uid: string().required(),
		email: string().required(),
		isPro: boolean().required(),
	}).nullable(),
	defaultValue: null,
	inventoryId: "local_session",
	isCopied: false,
	isRecoverable: true,
});

/** The server ended the session. The sign-in form explains that until the next sign-in. */
export const wasSessionRevokedAtom = atom(false);

/** The server accepts a sign-in code for this long. */
const CODE_LIFETIME_MS = 10 * MINUTE_MS;

/** `sentAt` is a `performance.now()` value. */
type MailedCode = { email: string; sentAt: number };

/** The last sign-in code that was requested, until it has been used. */
export const mailedCodeAtom = atom<MailedCode | null>(null);

export function isCodeValid(mailedCode: MailedCode | null): mailedCode is MailedCode {
	return mailedCode !== null && performance.now() - mailedCode.sentAt < CODE_LIFETIME_MS;
}

/** Why the last purchase has not made the account Pro yet. */
export const unfinishedPurchaseAtom = atom<"pending" | "verification_deferred" | null>(null);

const requestControllerAtom = atom<AbortController | null>(null);

/** Aborts when the session ends, so that a late response cannot restore the account's data. */
export function getSessionSignal(store: Store): AbortSignal {
	const controller = store.get(requestControllerAtom) ?? new AbortController();
	store.set(requestControllerAtom, controller);
	return controller.signal;
}

export function readSessionToken(store: Store): Promise<string | null> {
	return store.get(dependenciesAtom).secretStore.getSecret(TOKEN_KEY);
}

export async function saveSession(store: Store, token: string, account: Account): Promise<void> {
	await store.get(dependenciesAtom).secretStore.setSecret(TOKEN_KEY, token);
	store.set(wasSessionRevokedAtom, false);
	store.set(mailedCodeAtom, null);
	store.set(accountAtom, account);
}

export async function removeSession(store: Store): Promise<void> {
	store.get(requestControllerAtom)?.abort();
	store.set(requestControllerAtom, null);
	store.set(mailedCodeAtom, null);
	store.set(unfinishedPurchaseAtom, null);
	store.set(accountAtom, null);
	await store.get(dependenciesAtom).secretStore.removeSecret(TOKEN_KEY);
}
