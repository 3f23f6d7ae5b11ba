import type { CommandStatus } from "../capabilities/title-operations";
import { readNumber, readOptionalString, type Unverified } from "../http/decode";
import { ServiceError } from "../http/service-error";
import { pollJob } from "../managers/polling";
import type { ServarrApi } from "./api";
import type { CommandWire } from "./wire/common";

export type Command = { name: string; [argument: string]: unknown };

function isRunning({ status }: Unverified<CommandWire>): boolean {
	return status === "queued" || status === "started";
}

/** Resolves when the manager has accepted the command. */
export function startCommand(api: ServarrApi, command: Command): Promise<Unverified<CommandWire>> {
	return api.requestObject<CommandWire>("/command", { method: "POST", json: command });
}

/** `completed` only means that the command raised no exception, so callers read its result back. */
export async function waitForCommand(
	api: ServarrApi,
	command: Unverified<CommandWire>,
): Promise<CommandStatus> {
	const readState = () => api.requestObject<CommandWire>(`/command/${readNumber(command.id)}`);
	const state = await pollJob(command, readState, isRunning);
	if (isRunning(state)) return "running";
	if (state.status === "completed") return "completed";
	const serverMessage = readOptionalString(state.message) ?? undefined;
	throw new ServiceError("server_error", { serverMessage });
}

export async function runCommand(api: ServarrApi, command: Command): Promise<CommandStatus> {
	return waitForCommand(api, await startCommand(api, command));
}
