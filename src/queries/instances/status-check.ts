import type { Endpoint } from "~/api/connection/address-selection";
import { type TestResult, testConnection } from "~/api/connection/connection-test";
import { requestStatus, type StatusResult } from "~/api/connection/status";
import { getStatusForFailure, isLoginRejection } from "~/models/failure";
import { EMPTY_SECRETS, type Instance, type InstanceSecrets } from "~/models/instances/instance";
import type { AppRuntime } from "~/runtime/app-runtime";
import { getInstanceCheck, type InstanceCheck, updateInstanceCheck } from "~/state/instance-checks";
import { readInstanceSecrets } from "~/state/instance-secrets";
import { filterEnabled, findInstance, instancesAtom } from "~/state/instances";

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
			queryKey: [instance.id],
			predicate: ({ state }) => state.status === "error",
		});
	}
}

/** Updates the instance's status. Concurrent calls share one request, and none rejects. */
export function checkInstance(runtime: AppRuntime, instanceId: string): Promise<void> {
	const { store, clients, dependencies, pendingChecks } = runtime;
	const instance = findInstance(store, instanceId);
	if (!instance?.enabled || getInstanceCheck(store, instanceId).isLoginBlocked)
		return Promise.resolve();

	const check: Promise<void> =
		pendingChecks.get(instanceId) ??
		requestStatus(dependencies, instance, {
			selectAddress: () => clients.reselectAddress(instanceId),
			getClient: () => clients.getClient(instanceId),
		}).then((result) => {
			// An edit, a deletion or a change of network removes the pending check, whose result is then stale.
			if (pendingChecks.get(instanceId) !== check) return;
			pendingChecks.delete(instanceId);
			recordStatus(runtime, instance, result);
		});
	pendingChecks.set(instanceId, check);
	return check;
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
	await checkInstance(runtime, instanceId);
}

/** A string that is equal for two configurations exactly when they send the same requests. */
function serializeConnection(
	{ type, baseUrl, fallbackUrl, allowInsecure }: Endpoint,
	{ apiKey, username, password, basicAuth, headers }: InstanceSecrets,
): string {
	const secrets = [apiKey, username, password, basicAuth, headers];
	return JSON.stringify([type, baseUrl, fallbackUrl, allowInsecure, secrets]);
}

/**
 * The form's Test. For a saved instance it records the result as the status, but unsaved settings
 * never block its login or end its session, so the next check restores a working instance.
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

	runtime.pendingChecks.delete(instanceId);
	if (getInstanceCheck(store, instanceId).isLoginBlocked) resetConnection(runtime, instanceId);
	if (saved.connection === serializeConnection(endpoint, secrets))
		recordStatus(runtime, saved.instance, result);
	else updateInstanceCheck(store, instanceId, { ...toCheck(result), isLoginBlocked: false });
	return result;
}
