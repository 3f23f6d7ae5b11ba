import { useMutation, useQuery } from "@tanstack/react-query";
import { useId } from "react";
import { toFailure } from "~/api/http/service-error";
import type { Failure } from "~/models/failure";
import type { WritePlan } from "~/models/write-plan";
import { useRuntime } from "~/runtime/app-runtime";
import { confirmPlan, type PlannedWrite } from "./planned-write";
import type { WriteReport } from "./write-report";

export type PlanControls<Plan, State = unknown, Value = unknown, Choices = never> = {
	/** Undefined while the services are being read, and after that has failed. */
	state: State | undefined;
	plan: Plan | undefined;
	/** Why the services could not be read, on opening or on confirmation. */
	failure: Failure | null;
	retry(): void;
	/** The last confirmation sent nothing, because the plan had grown. `plan` is the new one. */
	hasChanged: boolean;
	isConfirming: boolean;
	/** `onSend` runs when the write starts. `otherChoices` confirms a safer plan than the shown one. */
	confirm(onSend: (report: Promise<WriteReport<Value>>) => void, otherChoices?: Choices): void;
};

/** Reads the state of `subject` once, and derives the plan for `choices` from it. */
export function usePlan<Subject, State, Choices, Plan extends WritePlan, Value>(
	plannedWrite: PlannedWrite<Subject, State, Choices, Plan, Value>,
	subject: Subject,
	choices: Choices,
): PlanControls<Plan, State, Value, Choices> {
	const runtime = useRuntime();
	const queryKey = ["writePlan", useId()];
	const { data, error, isFetching, refetch } = useQuery({
		queryKey,
		queryFn: () => plannedWrite.readState(runtime, subject),
		staleTime: Number.POSITIVE_INFINITY,
		gcTime: 0,
		structuralSharing: false,
	});
	const confirmation = useMutation({
		mutationFn: (confirmed: { choices: Choices; confirmedPlan: Plan }) =>
			confirmPlan(runtime, plannedWrite, { subject, ...confirmed }),
		onSuccess: (result) => {
			if (result.status === "changed") runtime.queryClient.setQueryData(queryKey, result.state);
		},
		meta: { showsOwnError: true },
	});
	const plan = data === undefined ? undefined : plannedWrite.derivePlan(data, choices);
	const readError = confirmation.error ?? (isFetching ? null : error);
	return {
		state: data,
		plan,
		failure: readError && toFailure(readError),
		retry() {
			confirmation.reset();
			refetch();
		},
		hasChanged: confirmation.data?.status === "changed",
		isConfirming: confirmation.isPending,
		confirm(onSend, otherChoices = choices) {
			if (data === undefined) return;
			confirmation.mutate(
				{ choices: otherChoices, confirmedPlan: plannedWrite.derivePlan(data, otherChoices) },
				// This callback is dropped on unmount, so a sheet that was dismissed meanwhile sends nothing.
				{ onSuccess: (result) => result.status === "accepted" && onSend(result.send()) },
			);
		},
	};
}
