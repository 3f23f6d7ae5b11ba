import { useEffect } from "react";
import { useRuntime } from "~/runtime/app-runtime";
import { startLiveUpdates } from "./live-updates";

/** Call it after `useStatusChecks`, which discards the selected addresses on a change of network. */
export function useLiveUpdates(): void {
	const runtime = useRuntime();
	useEffect(() => startLiveUpdates(runtime), [runtime]);
}
