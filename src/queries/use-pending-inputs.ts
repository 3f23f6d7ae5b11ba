import { useMutationState } from "@tanstack/react-query";
import type { Write } from "./create-write";

/** The inputs of every running `write`, oldest first. It shows a change that no query holds. */
export function usePendingInputs<Input, Value>(write: Write<Input, Value>): Input[] {
	return useMutationState({
		filters: { mutationKey: [write.name], status: "pending" },
		select: ({ state }) => state.variables as Input,
	});
}
