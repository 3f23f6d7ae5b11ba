import type { CommandOutcome } from "~/models/library/release";
import { type JsonObject, readNumber, readOptionalString } from "../http/decode";
import { ServiceError } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";
import type { ServarrApi } from "./api";

export type Command = { name: string; [argument: string]: unknown };

const FIRST_POLL_DELAY_MS = 125;
const MAX_POLL_DELAY_MS = 2_000;

/** Resolves when the manager has accepted the command. */
export function startCommand(
	api: ServarrApi,
	command: Command,
	signal?: AbortSignal,
): Promise<JsonObject> {
	return api.requestObject("/command", { method: "POST", json: command, signal });
}

/** Resolves when the command has ended. Aborting stops the polling, not the command. */
export async function runCommand(
	api: ServarrApi,
	command: Command,
	signal?: AbortSignal,
): Promise<CommandOutcome> {
	const deadline = Date.now() + TIMEOUT_MS.search;
	let state = await startCommand(api, command, signal);
	let delayMs = FIRST_POLL_DELAY_MS;
	while (state.status === "queued" || state.status === "started") {
		if (Date.now() > deadline) throw new ServiceError("timeout");
		await new Promise((resolve) => setTimeout(resolve, delayMs));
		delayMs = Math.min(delayMs * 2, MAX_POLL_DELAY_MS);
		state = await api.requestObject(`/command/${readNumber(state.id)}`, { signal });
	}
	return { succeeded: state.status === "completed", message: readOptionalString(state.message) };
}
