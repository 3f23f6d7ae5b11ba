import type { Query } from "@tanstack/react-query";
import { BackendError } from "~/api/backend/backend-error";
import { toFailure } from "~/api/http/service-error";
import type { ServiceType } from "~/models/instances/instance";
import { PushTokenError } from "~/notifications/push-registration";
import { BillingError } from "~/platform/billing/types";
import { parseQueryKey } from "~/queries/query-keys";
import type { WriteReport } from "~/queries/write-report";
import type { AppRuntime } from "~/runtime/app-runtime";
import type { Store } from "~/state/dependencies";
import { instanceChecksAtom } from "~/state/instance-checks";
import { findInstance } from "~/state/instances";
import { recordError, recordTiming, TIMED_OPERATIONS } from "./log";

function findServiceType(store: Store, instanceId: unknown): ServiceType | null {
	return findInstance(store, String(instanceId))?.type ?? null;
}

/**
 * Errors of these types are not recorded, because they would reveal that the report's sender has an
 * account.
 */
const ACCOUNT_ERROR_TYPES = [BackendError, BillingError, PushTokenError];

function recordFailure(store: Store, error: unknown, serviceType: ServiceType | null): void {
	if (ACCOUNT_ERROR_TYPES.some((errorType) => error instanceof errorType)) return;
	const { kind } = toFailure(error);
	if (kind !== "cancelled") recordError(store, kind, serviceType);
}

function watchQueries({ store, queryClient }: AppRuntime): void {
	const startTimes = new WeakMap<Query, number>();
	queryClient.getQueryCache().subscribe((event) => {
		if (event.type !== "updated") return;
		const { query, action } = event;
		const { instanceId, resourceName } = parseQueryKey(query.queryKey);
		if (action.type === "fetch") startTimes.set(query, performance.now());
		if (action.type === "error")
			recordFailure(store, action.error, findServiceType(store, instanceId));
		if (action.type !== "success" || action.manual) return;

		const operation = TIMED_OPERATIONS.find((name) => name === resourceName);
		const startTime = startTimes.get(query);
		if (operation && startTime !== undefined)
			recordTiming(
				store,
				operation,
				findServiceType(store, instanceId),
				performance.now() - startTime,
			);
	});
}

function watchMutations({ store, queryClient }: AppRuntime): void {
	queryClient.getMutationCache().subscribe((event) => {
		if (event.type !== "updated") return;
		if (event.action.type === "error") recordFailure(store, event.action.error, null);
		if (event.action.type === "success" && event.mutation.meta?.write) {
			const [failure] = (event.action.data as WriteReport).failures;
			if (failure) recordFailure(store, failure.error, findServiceType(store, failure.instanceId));
		}
	});
}

function watchStatusChecks({ store }: AppRuntime): void {
	let previousChecks = store.get(instanceChecksAtom);
	store.sub(instanceChecksAtom, () => {
		const checks = store.get(instanceChecksAtom);
		for (const [instanceId, { failure, checkedAt }] of Object.entries(checks))
			if (failure && checkedAt !== previousChecks[instanceId]?.checkedAt)
				recordError(store, failure.kind, findServiceType(store, instanceId));
		previousChecks = checks;
	});
}

/** Records errors and timings in the diagnostics log, which discards them until the user opts in. */
export function startDiagnosticsCollector(runtime: AppRuntime): void {
	const startTime = performance.now();
	runtime.ready.then(() =>
		recordTiming(runtime.store, "launch", null, performance.now() - startTime),
	);
	watchQueries(runtime);
	watchMutations(runtime);
	watchStatusChecks(runtime);
}
