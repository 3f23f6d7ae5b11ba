import type { Query } from "@tanstack/react-query";
import { screen, waitFor } from "@testing-library/react-native";
import type { AppRuntime } from "~/runtime/app-runtime";

/** Polls can overlap without end, so only first reads are awaited. */
const isFirstRead = ({ state }: Query) => state.status === "pending";

/** Waits until each query has had a response, and the visible screen shows no skeleton. */
export function waitForFirstReads({ queryClient }: AppRuntime): Promise<void> {
	return waitFor(() => {
		expect(queryClient.isFetching({ predicate: isFirstRead })).toBe(0);
		expect(screen.queryAllByTestId("skeleton").length).toBe(0);
	});
}
