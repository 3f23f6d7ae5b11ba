import { focusManager } from "@tanstack/react-query";
import { atom, useAtomValue } from "jotai";
import { useEffect } from "react";
import { useRuntime } from "~/runtime/app-runtime";
import { instancesAtom } from "~/state/instances";
import { checkEvents } from "./event-check";
import { listCheckedSources } from "./read-events";
import { requestPermission } from "./settings";

const OPEN_APP_INTERVAL_MS = 60_000;

/**
 * Identifies the set of sources that a check reads, and is "" when there is none. A change starts a
 * check at once, whose first read of a new source records the events that precede it.
 */
const checkedSourcesKeyAtom = atom((get) =>
	get(instancesAtom)
		.flatMap((instance) =>
			listCheckedSources({ get }, instance).map((source) => [
				instance.id,
				instance.baseUrl,
				source,
			]),
		)
		.join(),
);

/** Checks for events while the app is open, and schedules the background task for when it is not. */
export function useEventChecks(): void {
	const runtime = useRuntime();
	const checkedSourcesKey = useAtomValue(checkedSourcesKeyAtom);
	useEffect(() => {
		const { notifier } = runtime.dependencies;
		notifier.background?.setScheduled(checkedSourcesKey !== "");
		if (checkedSourcesKey === "") return;
		// With the permission granted, the request only creates the Android channels that an update added.
		notifier.getPermission().then((state) => state === "granted" && requestPermission(runtime));
		checkEvents(runtime);
		// A hidden browser tab keeps checking. A phone suspends the timer in the background.
		const timer = setInterval(() => checkEvents(runtime), OPEN_APP_INTERVAL_MS);
		const unsubscribe = focusManager.subscribe((isFocused) => isFocused && checkEvents(runtime));
		return () => {
			clearInterval(timer);
			unsubscribe();
		};
	}, [runtime, checkedSourcesKey]);
}
