import type { Connection } from "~/api/http/http-client";
import type { InstanceSecrets } from "~/models/instances/instance";
import type { FakeClientName } from "../fake-servers/download-store";
import { createDownloadClient } from "./download-client-contract";
import type { NodeStack } from "./node-stack";

/** A client for the fake `type`, with its test login except for the given secrets. */
export function connectFakeClient(
	fakes: NodeStack,
	type: FakeClientName,
	secrets: Partial<InstanceSecrets> = {},
	overrides: Partial<Connection> = {},
) {
	const connection = fakes.createConnection(type, overrides);
	return createDownloadClient(type, {
		...connection,
		secrets: { ...connection.secrets, ...secrets },
	});
}

/** The number of requests to the fake whose path or body contains `text`. */
export function countRequests(fakes: NodeStack, type: FakeClientName, text: string): number {
	return fakes.stack.listRequests(type).filter(({ path, body }) => `${path} ${body}`.includes(text))
		.length;
}

/** Moves `Date.now` forward until `jest.restoreAllMocks` is called. */
export function advanceClock(durationMs: number): void {
	const now = Date.now() + durationMs;
	jest.spyOn(Date, "now").mockReturnValue(now);
}
