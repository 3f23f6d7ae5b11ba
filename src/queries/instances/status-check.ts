import type { Query, QueryClient } from "@tanstack/react-query";
import type { Endpoint } from "~/api/connection/address-selection";
import { type TestResult, testConnection } from "~/api/connection/connection-test";
import { requestStatus, type StatusResult } from "~/api/connection/status";
import { getStatusForFailure, isLoginRejection } from "~/models/failure";
import { EMPTY_SECRETS, type Instance, type InstanceSecrets } from "~/models/instances/instance";
import { createQueryKey } from "~/queries/query-keys";
import type { AppRuntime } from "~/runtime/app-runtime";
import { getInstanceCheck, type InstanceCheck, updateInstanceCheck } from "~/state/instance-checks";
import { readInstanceSecrets } from "~/state/instance-secrets";
import { filterEnabled, findInstance, instancesAtom } from "~/state/instances";

/** One Refresh reloads several resources of an instance. They share a check that is younger than this. */
const MAX_SHARED_CHECK_AGE_MS = 500;

function toCheck(result: StatusResult): Partial<InstanceCheck> {
	const checkedAt = Date.now();
	if (!("failure" in result))
		return { status: "online", version: result.version, failure: null, checkedAt };
	// A check is stored in plain text, and `serverMessage` or `redirectUrl` can repeat the API key.
	const { kind, reason, httpStatus, detectedType } = result.failure;
	const failure = { kind, reason, httpStatus, detectedType };
	return { status: getStatusForFailure(failure), failure, checkedAt };
}

/** Records the result of a request with the instance's saved settings. */
function recordStatus(
	{ store, queryClient }: AppRuntime,
	instance: Instance,
	result: StatusResult,
): void {
	const previous = getInstanceCheck(store, instance.id);
	const usesFallbackUrl = result.address === instance.fallbackUrl;
	updateInstanceCheck(store, instance.id, {
		...toCheck(result),
		usesFallbackUrl,
		isLoginBlocked: "failure" in result && isLoginRejection(result.failure),
	});
	if ("failure" in result) return;
	const hasSwitchedAddress = usesFallbackUrl !== previous.usesFallbackUrl;
	if (hasSwitchedAddress || previous.status !== "online") {
		queryClient.invalidateQueries({
			queryKey: createQueryKey(instance.id),
			predicate: ({ state }) => state.status === "error",
		});
	}
	// Reads that were sent to `baseUrl` before the switch would otherwise wait for their timeout.
	if (usesFallbackUrl && hasSwitchedAddress && previous.status === "online")
		restartRunningReads(queryClient, instance.id);
}

/** Sends the instance's running reads again, because their requests can be hanging. */
async function restartRunningReads(queryClient: QueryClient, instanceId: string): Promise<void> {
	const queries = queryClient
		.getQueryCache()
		.findAll({ queryKey: createQueryKey(instanceId), fetchStatus: "fetching", type: "active" });
	const filters = { predicate: (query: Query) => queries.includes(query) };
	await queryClient.cancelQueries(filters);
	queryClient.refetchQueries(filters);
}

/** The `performance.now()` value at which each pending check started. */
const checkStartTimes = new WeakMap<Promise<void>, number>();

/** Updates the instance's status. Concurrent calls share one request, and none rejects. */
export function checkInstance(runtime: AppRuntime, instanceId: string): Promise<void> {
	const { store, clients, dependencies, pendingChecks } = runtime;
	const instance = findInstance(store, instanceId);
	if (!instance?.enabled || getInstanceCheck(store, instanceId).isLoginBlocked)
		return Promise.resolve();
	const pendingCheck = pendingChecks.get(instanceId);
	if (pendingCheck) return pendingCheck;

	const check: Promise<void> = requestStatus(dependencies, instance, {
		selectAddress: () => clients.reselectAddress(instanceId),
		getClient: (address) => clients.getClientAt(instanceId, address),
	}).then((result) => {
		// An edit, a deletion or a change of network removes the pending check, whose result is then stale.
		if (pendingChecks.get(instanceId) !== check) return;
		pendingChecks.delete(instanceId);
		if ("version" in result) clients.confirmAddress(instanceId, result.address);
		recordStatus(runtime, instance, result);
	});
	pendingChecks.set(instanceId, check);
	checkStartTimes.set(check, performance.now());
	return check;
}

/** The user's Refresh: like `checkInstance`, but it replaces a pending check that can be hanging. */
export function recheckInstance(runtime: AppRuntime, instanceId: string): Promise<void> {
	const pendingCheck = runtime.pendingChecks.get(instanceId);
	const startTime = pendingCheck && checkStartTimes.get(pendingCheck);
	if (startTime !== undefined && performance.now() - startTime > MAX_SHARED_CHECK_AGE_MS)
		resetConnection(runtime, instanceId);
	return checkInstance(runtime, instanceId);
}

export async function recheckAllInstances(runtime: AppRuntime): Promise<void> {
	await Promise.all(runtime.store.get(instancesAtom).map(({ id }) => recheckInstance(runtime, id)));
}

export async function checkAllInstances(runtime: AppRuntime): Promise<void> {
	await Promise.all(
		filterEnabled(runtime.store.get(instancesAtom)).map(({ id }) => checkInstance(runtime, id)),
	);
}

/** Discards the instance's client and any running check. */
export function resetConnection({ clients, pendingChecks }: AppRuntime, instanceId: string): void {
	clients.removeClient(instanceId);
	pendingChecks.delete(instanceId);
}

/** After a change of network or a suspension, the selected addresses and the running checks are stale. */
export function discardNetworkState({ clients, pendingChecks }: AppRuntime): void {
	clients.discardSelections();
	pendingChecks.clear();
}

/** The user's Retry: it permits one more login attempt and reloads the instance's data. */
export async function retryInstance(runtime: AppRuntime, instanceId: string): Promise<void> {
	resetConnection(runtime, instanceId);
	updateInstanceCheck(runtime.store, instanceId, { isLoginBlocked: false, status: "unknown" });
	await Promise.all([
		checkInstance(runtime, instanceId),
		restartRunningReads(runtime.queryClient, instanceId),
	]);
}

function serializeEndpoint({ type, baseUrl, fallbackUrl, allowInsecure }: Endpoint): string {
	return JSON.stringify([type, baseUrl, fallbackUrl, allowInsecure]);
}

/** A string that is equal for two configurations exactly when they send the same requests. */
function serializeConnection(
	endpoint: Endpoint,
	{ apiKey, username, password, basicAuth, headers }: InstanceSecrets,
): string {
	return JSON.stringify([
		serializeEndpoint(endpoint),
		apiKey,
		username,
		password,
		basicAuth,
		headers,
	]);
}

/**
 * The form's Test. At the saved address of an instance it records the result as the status. Unsaved
 * credentials never block its login or end its session, so the next check restores a working instance.
 */
export async function testInstance(
	runtime: AppRuntime,
	instanceId: string | undefined,
	endpoint: Endpoint,
	secrets: InstanceSecrets,
): Promise<TestResult> {
	const { store, dependencies } = runtime;
	if (!instanceId) return testConnection(dependencies, endpoint, secrets);

	const readSavedConnection = async () => {
		const savedSecrets = await readInstanceSecrets(dependencies.secretStore, instanceId).catch(
			() => EMPTY_SECRETS,
		);
		const instance = findInstance(store, instanceId);
		return instance && { instance, connection: serializeConnection(instance, savedSecrets) };
	};
	const savedBefore = await readSavedConnection();
	const result = await testConnection(dependencies, endpoint, secrets);
	const saved = await readSavedConnection();
	// A Save or a Delete during the Test makes its result out of date.
	if (!saved || saved.connection !== savedBefore?.connection) return result;
	if (serializeEndpoint(saved.instance) !== serializeEndpoint(endpoint)) return result;

	runtime.pendingChecks.delete(instanceId);
	if (getInstanceCheck(store, instanceId).isLoginBlocked) resetConnection(runtime, instanceId);
	if (saved.connection === serializeConnection(endpoint, secrets))
		recordStatus(runtime, saved.instance, result);
	else updateInstanceCheck(store, instanceId, { ...toCheck(result), isLoginBlocked: false });
	return result;
}
