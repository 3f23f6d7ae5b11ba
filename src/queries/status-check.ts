import { toFailure } from "~/api/http/service-error";
import { SERVICES } from "~/api/registry";
import { type Failure, getStatusForFailure } from "~/models/failure";
import type { Instance } from "~/models/instance";
import { getInstanceCheck, updateInstanceCheck } from "~/state/instance-checks";
import { filterEnabled, findInstance, instancesAtom } from "~/state/instances";
import type { AppRuntime } from "./runtime";

export type StatusResult = { version: string } | { failure: Failure };

function isRejectedLogin(instance: Instance, { kind }: Failure): boolean {
	const usesPassword = SERVICES[instance.type].credentialFields.password !== undefined;
	return usesPassword && (kind === "auth_failed" || kind === "address_banned");
}

export function recordStatus(
	{ store, queryClient }: AppRuntime,
	instance: Instance,
	result: StatusResult,
): void {
	const checkedAt = Date.now();
	if ("failure" in result) {
		const { failure } = result;
		const isLoginBlocked = isRejectedLogin(instance, failure);
		updateInstanceCheck(store, instance.id, {
			status: getStatusForFailure(failure),
			checkedAt,
			failure,
			isLoginBlocked,
		});
		return;
	}
	const hasRecovered = getInstanceCheck(store, instance.id).status !== "online";
	updateInstanceCheck(store, instance.id, {
		status: "online",
		version: result.version,
		checkedAt,
		failure: null,
		isLoginBlocked: false,
	});
	if (hasRecovered) {
		queryClient.invalidateQueries({
			queryKey: [instance.id],
			predicate: ({ state }) => state.status === "error",
		});
	}
}

async function requestStatus(runtime: AppRuntime, instance: Instance): Promise<StatusResult> {
	try {
		const client = await runtime.clients.getClient(instance.id);
		return await client.getStatus();
	} catch (error) {
		return { failure: toFailure(error) };
	}
}

/** Updates the instance's status. Concurrent calls share one request, and none rejects. */
export function checkInstance(runtime: AppRuntime, instanceId: string): Promise<void> {
	const { store, pendingChecks } = runtime;
	const instance = findInstance(store, instanceId);
	if (!instance?.enabled || getInstanceCheck(store, instanceId).isLoginBlocked)
		return Promise.resolve();

	const check: Promise<void> =
		pendingChecks.get(instanceId) ??
		requestStatus(runtime, instance).then((result) => {
			// An edit or a deletion removes the pending check, whose result is then out of date.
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

/** The user's Retry: it permits one more login attempt and reloads the instance's data. */
export async function retryInstance(runtime: AppRuntime, instanceId: string): Promise<void> {
	resetConnection(runtime, instanceId);
	updateInstanceCheck(runtime.store, instanceId, { isLoginBlocked: false, status: "unknown" });
	await checkInstance(runtime, instanceId);
}
