import { useEffect } from "react";
import { BackendError } from "~/api/backend/backend-error";
import { toFailure } from "~/api/http/service-error";
import { describeBackendError } from "~/i18n/describe-backend-error";
import { describeWriteFailure } from "~/i18n/describe-failure";
import { showToast } from "~/primitives/toast";
import type { WriteReport } from "~/queries/write-report";
import { describeReport, isCancellation } from "~/queries/write-text";
import { useRuntime } from "~/runtime/app-runtime";

function showErrorToast(error: unknown): void {
	if (isCancellation(error)) return;
	const text =
		error instanceof BackendError
			? describeBackendError(error)
			: describeWriteFailure(toFailure(error));
	showToast({ tone: "error", ...text });
}

/** Reports the outcome of every write, also when the screen that sent it has closed. */
export function useWriteToasts(): void {
	const { store, queryClient } = useRuntime();
	useEffect(
		() =>
			queryClient.getMutationCache().subscribe((event) => {
				if (event.type !== "updated") return;
				const { action, mutation } = event;
				const { write, showsOwnError } = mutation.meta ?? {};
				if (action.type === "error" && !showsOwnError) showErrorToast(action.error);
				if (action.type !== "success" || !write) return;
				const report = action.data as WriteReport;
				const text = describeReport(store, write, mutation.state.variables, report);
				if (text) showToast(text);
			}),
		[store, queryClient],
	);
}
