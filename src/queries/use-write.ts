import {
	partialMatchKey,
	type QueryKey,
	useMutation,
	useMutationState,
} from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useRuntime } from "~/runtime/app-runtime";
import { staleMarksAtom } from "~/state/stale-marks";
import type { Write } from "./create-write";
import type { WriteReport } from "./write-report";

type WriteControls<Input, Value> = {
	/** Resolves with the outcome, also after the component has unmounted. */
	send(input: Input): Promise<WriteReport<Value>>;
	isPending: boolean;
	/** The input of the latest `send`. */
	input: Input | undefined;
	/** The report of the latest `send`, once it has ended. */
	report: WriteReport<Value> | undefined;
	/** The first error of `report`, for a write with `showsOwnError`. */
	error: unknown;
	reset(): void;
};

export function useWrite<Input, Value>(write: Write<Input, Value>): WriteControls<Input, Value> {
	const { mutateAsync, isPending, variables, data, reset } = useMutation(
		write.getOptions(useRuntime()),
	);
	return {
		send: mutateAsync,
		isPending,
		input: variables,
		report: data,
		error: data?.failures[0]?.error,
		reset,
	};
}

/** The inputs of the unfinished sends of `write`, also of those that another component has started. */
export function usePendingInputs<Input, Value>({ name }: Write<Input, Value>): Input[] {
	return useMutationState({
		filters: { mutationKey: [name], status: "pending" },
		select: ({ state }) => state.variables as Input,
	});
}

/** Whether a write to any `itemKey` had an unknown outcome and its `queryKey` has not been read since. */
export function useIsAnyUnconfirmed(items: { queryKey: QueryKey; itemKey: string }[]): boolean {
	return useAtomValue(staleMarksAtom).some(
		(mark) =>
			!mark.isSending &&
			items.some(
				({ queryKey, itemKey }) =>
					partialMatchKey(mark.queryKey, queryKey) && mark.itemKeys.includes(itemKey),
			),
	);
}

export function useIsUnconfirmed(queryKey: QueryKey, itemKey: string): boolean {
	return useIsAnyUnconfirmed([{ queryKey, itemKey }]);
}
