import { BackendError } from "~/api/backend/backend-error";
import { ServiceError, toFailure } from "~/api/http/service-error";
import { t } from "~/i18n";
import { describeBackendError } from "~/i18n/describe-backend-error";
import { describeWriteFailure, type FailureText } from "~/i18n/describe-failure";
import type { Store } from "~/state/dependencies";
import { findInstance } from "~/state/instances";
import type { WriteDefinition, WriteMessage } from "./create-write";
import type { StepFailure, WriteReport } from "./write-report";

export type ReportText = Omit<WriteMessage, "tone"> & { tone?: WriteMessage["tone"] | "error" };

export function isCancellation(error: unknown): boolean {
	return error instanceof BackendError
		? error.code === "cancelled"
		: toFailure(error).kind === "cancelled";
}

export function describeStepFailure(
	store: Store,
	{ instanceId, error }: Omit<StepFailure, "outcome">,
): FailureText {
	if (instanceId === null && !(error instanceof ServiceError)) return describeBackendError(error);
	return describeWriteFailure(toFailure(error), findInstance(store, instanceId ?? "")?.name);
}

/** One line for each instance that failed, with its name and its first failure. */
function describeInstanceFailures(store: Store, failures: StepFailure[]): string {
	return failures
		.filter(
			(failure) => failure === failures.find(({ instanceId }) => instanceId === failure.instanceId),
		)
		.map((failure) => {
			const text = describeStepFailure(store, failure);
			const name = findInstance(store, failure.instanceId ?? "")?.name;
			return name ? t("writes.instanceFailure", { name, ...text }) : text.message;
		})
		.join("\n");
}

/** The toast for an ended write, or null when it needs none. */
export function describeReport<Input, Value>(
	store: Store,
	write: WriteDefinition<Input, Value>,
	input: Input,
	report: WriteReport<Value>,
): ReportText | null {
	const { outcome, items, confirmedItemCount, values, failures } = report;
	const [firstFailure] = failures;
	if (!firstFailure) return write.describeSuccess?.(input, values) ?? null;
	if (write.showsOwnError || isCancellation(firstFailure.error)) return null;
	const tone = outcome === "unknown" ? "warning" : "error";
	const partialTitle = write.describePartialResult?.(report);
	if (items.size <= 1 && !partialTitle)
		return { tone, ...describeStepFailure(store, firstFailure) };
	const title =
		partialTitle ??
		write.describeProgress?.(confirmedItemCount, items.size, input) ??
		t("writes.progress", { confirmedCount: confirmedItemCount, itemCount: items.size });
	return { tone, title, message: describeInstanceFailures(store, failures) };
}
