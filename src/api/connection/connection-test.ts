import type { Failure, FailureKind } from "~/models/failure";
import type { InstanceSecrets } from "~/models/instances/instance";
import { runWithDeadline } from "../http/deadline";
import { TIMEOUT_MS } from "../http/timeouts";
import { SERVICES } from "../registry";
import { type Endpoint, selectAddress, verifyAddress } from "./address-selection";
import { type Correction, findCorrection } from "./corrections";
import { type Device, requestStatus, type StatusResult } from "./status";

export type TestResult = StatusResult & {
	durationMs: number;
	correction?: Correction | null;
	/** Why `fallbackUrl` failed, when `baseUrl` passed. */
	fallbackFailure?: Failure;
};

/** For the steps after the status request. With them, a Test still ends within 10 s. */
const FOLLOW_UP_TIMEOUT_MS = 3000;

/** The address and the type are not the cause of these failures, or cannot be probed. */
const UNCORRECTABLE_KINDS: ReadonlySet<FailureKind> = new Set([
	"timeout",
	"certificate_error",
	"certificate_changed",
	"local_network_denied",
	"address_banned",
	"wrong_key_type",
	"daemon_unreachable",
]);

/** Checks unsaved settings with a client of their own, and looks for a correction when they fail. */
export async function testConnection(
	device: Device,
	endpoint: Endpoint,
	secrets: InstanceSecrets,
): Promise<TestResult> {
	const { transport } = device;
	const { type, fallbackUrl, allowInsecure } = endpoint;
	const getClient = (baseUrl: string) =>
		SERVICES[type].createClient({ instanceId: "", transport, baseUrl, allowInsecure, secrets });

	const startTime = Date.now();
	const status = await requestStatus(device, endpoint, {
		selectAddress: () => selectAddress(endpoint, transport),
		getClient,
	});
	const result = { ...status, durationMs: Date.now() - startTime };
	const timeoutMs = Math.min(FOLLOW_UP_TIMEOUT_MS, TIMEOUT_MS.default - result.durationMs);

	if ("failure" in result) {
		if (UNCORRECTABLE_KINDS.has(result.failure.kind)) return result;
		const correction = runWithDeadline(
			(signal) =>
				findCorrection(result.address, type, result.failure, { transport, allowInsecure, signal }),
			timeoutMs,
		);
		return { ...result, correction: await correction.catch(() => null) };
	}
	if (!fallbackUrl || result.address === fallbackUrl) return result;

	// Otherwise a mistake in `fallbackUrl` would show only once `baseUrl` is unreachable.
	const fallbackStatus = await requestStatus(
		device,
		{ ...endpoint, baseUrl: fallbackUrl },
		{
			selectAddress: (signal) => verifyAddress(fallbackUrl, endpoint, transport, signal),
			getClient,
		},
		timeoutMs,
	);
	return "failure" in fallbackStatus
		? { ...result, fallbackFailure: fallbackStatus.failure }
		: result;
}
