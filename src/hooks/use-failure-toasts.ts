import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { toFailure } from "~/api/http/service-error";
import { describeWriteFailure } from "~/i18n/describe-failure";
import { showToast } from "~/primitives/toast";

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
				const failure = toFailure(event.action.error);
				if (failure.kind !== "cancelled")
					showToast({ tone: "error", ...describeWriteFailure(failure) });
			}),
		[queryClient],
	);
}
