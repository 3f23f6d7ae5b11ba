import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { BackendError } from "~/api/backend/backend-error";
import { toFailure } from "~/api/http/service-error";
import { describeBackendError } from "~/i18n/describe-backend-error";
import { describeWriteFailure, type FailureText } from "~/i18n/describe-failure";
import { showToast } from "~/primitives/toast";

/** Null for a cancelled request. */
function describeMutationError(error: unknown): FailureText | null {
	if (error instanceof BackendError)
		return error.code === "cancelled" ? null : describeBackendError(error);
	const failure = toFailure(error);
	return failure.kind === "cancelled" ? null : describeWriteFailure(failure);
}

/** Shows the reason of every failed write, unless the user cancelled it or its screen shows the error. */
export function useFailureToasts(): void {
	const queryClient = useQueryClient();
	useEffect(
		() =>
			queryClient.getMutationCache().subscribe((event) => {
				if (
					event.type !== "updated" ||
					event.action.type !== "error" ||
					event.mutation.meta?.showsOwnError
				)
					return;
				const text = describeMutationError(event.action.error);
				if (text) showToast({ tone: "error", ...text });
			}),
		[queryClient],
	);
}
