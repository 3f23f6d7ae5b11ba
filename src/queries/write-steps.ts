import type { QueryKey } from "@tanstack/react-query";
import { toFailure } from "~/api/http/service-error";
import { isUnreachable } from "~/models/failure";
import type { AppRuntime } from "~/runtime/app-runtime";
import { addStaleMarks, keepStaleMarks, removeStaleMarks } from "~/runtime/stale-tracking";
import { type DataUpdate, overlaysAtom } from "~/state/overlays";
import { commitUpdate } from "./data-updates";
import { invalidateQueryKey } from "./invalidation";
import {
	createWriteReport,
	type StepFailure,
	type StepResult,
	toStepFailure,
	type WriteReport,
} from "./write-report";

/** One request of a write, with the reads that confirm it. */
export type WriteStep<Value = void> = {
	/** Null for a write to the account server or to the device. */
	instanceId: string | null;
	/**
	 * The items that the step changes, as keys that are unique across instances and domains. Steps with
	 * a common key run in order, also across writes. A long command takes a key of its own.
	 */
	itemKeys: string[];
	/** Shown at once, and written to the cache when the step is confirmed. */
	updates?: DataUpdate[];
	/** The key prefixes of the queries to read again after any outcome. */
	invalidatedKeys?: QueryKey[];
	/** The key prefixes of further queries to read again, only after an unknown outcome. */
	uncertainKeys?: QueryKey[];
	/** Resolves only when the change is confirmed. Its error decides between rejected and unknown. */
	send(): Promise<Value>;
};

function removeOverlays({ store }: AppRuntime, { updates = [] }: WriteStep<unknown>): void {
	if (updates.length === 0) return;
	store.set(overlaysAtom, (overlays) => overlays.filter((overlay) => !updates.includes(overlay)));
}

async function sendStep<Value>(
	runtime: AppRuntime,
	step: WriteStep<Value>,
): Promise<StepResult<Value>> {
	const { instanceId, itemKeys, updates = [], invalidatedKeys = [], uncertainKeys = [] } = step;
	const affectedKeys = [
		...updates.map(({ queryKey }) => queryKey),
		...invalidatedKeys,
		...uncertainKeys,
	];
	const marks = addStaleMarks(runtime, affectedKeys, itemKeys);
	let result: StepResult<Value>;
	try {
		result = { outcome: "confirmed", value: await step.send() };
	} catch (error) {
		result = toStepFailure(instanceId, error);
	}
	if (result.outcome === "confirmed") for (const update of updates) commitUpdate(runtime, update);
	if (result.outcome === "unknown") {
		keepStaleMarks(runtime, marks);
		for (const queryKey of affectedKeys) invalidateQueryKey(runtime, queryKey);
	} else {
		removeStaleMarks(runtime, marks);
		for (const queryKey of invalidatedKeys) invalidateQueryKey(runtime, queryKey);
	}
	return result;
}

type RunOptions = {
	/** Runs all steps in order, and sends none after the first failure. */
	stopsAtFailure?: boolean;
};

/**
 * Runs the steps of each instance in order, and different instances concurrently. A step is not sent
 * when an earlier step of one of its items failed, or when its instance did not answer an earlier step.
 */
export async function runSteps<Value>(
	runtime: AppRuntime,
	steps: WriteStep<Value>[],
	{ stopsAtFailure = false }: RunOptions = {},
): Promise<WriteReport<Value>> {
	const { store, lastStepsByItem } = runtime;
	const lastStepsByInstance = new Map<string | null, Promise<unknown>>();
	const failuresByItem = new Map<string, StepFailure>();
	const timeoutsByInstance = new Map<string | null, StepFailure>();
	let firstFailure: StepFailure | undefined;

	function findBlockingFailure({
		instanceId,
		itemKeys,
	}: WriteStep<Value>): StepFailure | undefined {
		if (stopsAtFailure) return firstFailure;
		const failedKey = itemKeys.find((itemKey) => failuresByItem.has(itemKey));
		return failedKey ? failuresByItem.get(failedKey) : timeoutsByInstance.get(instanceId);
	}

	function recordFailure({ itemKeys }: WriteStep<Value>, failure: StepFailure): void {
		firstFailure ??= failure;
		for (const itemKey of itemKeys) failuresByItem.set(itemKey, failure);
		if (isUnreachable(toFailure(failure.error)))
			timeoutsByInstance.set(failure.instanceId, failure);
	}

	async function runStep(step: WriteStep<Value>, predecessors: unknown[]) {
		await Promise.all(predecessors);
		const blockingFailure = findBlockingFailure(step);
		const result: StepResult<Value> = blockingFailure
			? { ...blockingFailure, outcome: "rejected" }
			: await sendStep(runtime, step);
		removeOverlays(runtime, step);
		if (result.outcome !== "confirmed") recordFailure(step, result);
		return { itemKeys: step.itemKeys, result };
	}

	function scheduleStep(step: WriteStep<Value>) {
		const sequenceKey = stopsAtFailure ? null : step.instanceId;
		const scheduledStep = runStep(step, [
			lastStepsByInstance.get(sequenceKey),
			...step.itemKeys.map((itemKey) => lastStepsByItem.get(itemKey)),
		]).finally(() => {
			for (const itemKey of step.itemKeys)
				if (lastStepsByItem.get(itemKey) === scheduledStep) lastStepsByItem.delete(itemKey);
		});
		lastStepsByInstance.set(sequenceKey, scheduledStep);
		for (const itemKey of step.itemKeys) lastStepsByItem.set(itemKey, scheduledStep);
		return scheduledStep;
	}

	const updates = steps.flatMap((step) => step.updates ?? []);
	if (updates.length > 0) store.set(overlaysAtom, (overlays) => [...overlays, ...updates]);
	return createWriteReport(await Promise.all(steps.map(scheduleStep)));
}
