import { focusManager } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { useRuntime } from "~/runtime/app-runtime";
import { useEnabledInstances } from "~/state/instances";
import { enabledEventsAtom } from "~/state/notifications";
import { checkEvents } from "./event-check";
import { listInstanceSources } from "./read-events";

const OPEN_APP_INTERVAL_MS = 60_000;

/** Checks for events while the app is open, and schedules the background task for when it is not. */
export function useEventChecks(): void {
	const runtime = useRuntime();
	const events = useAtomValue(enabledEventsAtom);
	// A change of this text runs a check at once, which records a new source's existing events.
	const checkedSources = useEnabledInstances()
		.flatMap((instance) =>
			listInstanceSources(instance, events).map(
				(source) => `${instance.id} ${instance.baseUrl} ${source}`,
			),
		)
		.join();
	useEffect(() => {
		runtime.dependencies.notifier.background?.setScheduled(checkedSources !== "");
		if (checkedSources === "") return;
		checkEvents(runtime);
		// A hidden browser tab keeps checking. A phone suspends the timer in the background.
		const timer = setInterval(() => checkEvents(runtime), OPEN_APP_INTERVAL_MS);
		const unsubscribe = focusManager.subscribe((isFocused) => isFocused && checkEvents(runtime));
		return () => {
			clearInterval(timer);
			unsubscribe();
		};
	}, [runtime, checkedSources]);
}
