import { useEffect } from "react";
import { watchUncaughtErrors } from "~/platform/uncaught-errors";
import { recordCrash } from "~/privacy/diagnostics/log";
import { useRuntime } from "~/runtime/app-runtime";

/** Records the errors that no `CrashBoundary` sees: those of event handlers, timers and promises. */
export function useCrashRecording(): void {
	const { store } = useRuntime();
	useEffect(() => watchUncaughtErrors((error) => recordCrash(store, error, null)), [store]);
}
