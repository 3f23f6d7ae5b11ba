import { BackendError } from "~/api/backend/backend-error";
import { ServiceError, toFailure } from "~/api/http/service-error";
import { getFailureOutcome, type WriteOutcome } from "~/models/write-outcome";
import { BillingError } from "~/platform/billing/types";

export type StepFailure = {
	outcome: "rejected" | "unknown";
	/** The instance that failed. For a step that was not sent, the one whose failure prevented it. */
	instanceId: string | null;
	error: unknown;
};

export type StepResult<Value> = { outcome: "confirmed"; value: Value } | StepFailure;

export type WriteReport<Value = unknown> = {
	/** `confirmed` when every step is, `unknown` when any step is, and otherwise `rejected`. */
	outcome: WriteOutcome;
	/** For each item key, the result of its first step that failed, or else of its last step. */
	items: Map<string, StepResult<Value>>;
	confirmedItemCount: number;
	/** What the confirmed steps returned, in the order of the steps. */
	values: Value[];
	failures: StepFailure[];
};

export function toStepFailure(instanceId: string | null, error: unknown): StepFailure {
	if (error instanceof BackendError) {
		const isUnanswered = error.code === "unavailable" || error.code === "cancelled";
		return { outcome: isUnanswered ? "unknown" : "rejected", instanceId, error };
	}
	if (error instanceof BillingError) {
		const isUndecided = error.code === "pending" || error.code === "verification_deferred";
		return { outcome: isUndecided ? "unknown" : "rejected", instanceId, error };
	}
	const isDeviceError = instanceId === null && !(error instanceof ServiceError);
	const outcome = isDeviceError ? "rejected" : getFailureOutcome(toFailure(error));
	return { outcome, instanceId, error };
}

export function createWriteReport<Value>(
	steps: { itemKeys: string[]; result: StepResult<Value> }[],
): WriteReport<Value> {
	const items = new Map<string, StepResult<Value>>();
	const values: Value[] = [];
	const failures: StepFailure[] = [];
	for (const { itemKeys, result } of steps) {
		if (result.outcome === "confirmed") values.push(result.value);
		else failures.push(result);
		for (const itemKey of itemKeys) {
			const hasFailed = items.has(itemKey) && items.get(itemKey)?.outcome !== "confirmed";
			if (!hasFailed) items.set(itemKey, result);
		}
	}
	const failureOutcome = failures.some(({ outcome }) => outcome === "unknown")
		? "unknown"
		: "rejected";
	return {
		outcome: failures.length === 0 ? "confirmed" : failureOutcome,
		items,
		confirmedItemCount: [...items.values()].filter(({ outcome }) => outcome === "confirmed").length,
		values,
		failures,
	};
}
