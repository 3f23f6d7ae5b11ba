import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useRuntime } from "~/runtime/app-runtime";
import { invalidateFutureQueries } from "~/runtime/future-queries";
import { isConnectedAtom } from "~/state/instance-checks";
import { checkAllInstances, discardNetworkState } from "./status-check";

const STATUS_INTERVAL_MS = 60_000;

/** Checks every instance on launch, on foreground, on a change of network and every minute while open. */
export function useStatusChecks(): void {
	const runtime = useRuntime();
	useEffect(() => {
		function checkWhileOpen(): void {
			if (!focusManager.isFocused()) return;
			invalidateFutureQueries(runtime.queryClient);
			checkAllInstances(runtime);
		}
		// The listener's first call is the launch check.
		const stopWatching = runtime.dependencies.network.watchConnection((isConnected) => {
			runtime.store.set(isConnectedAtom, isConnected);
			discardNetworkState(runtime);
			checkWhileOpen();
		});
		const subscription = AppState.addEventListener("change", (state) => {
			// The network can change without an event while the app is suspended.
			if (state === "background") discardNetworkState(runtime);
			focusManager.setFocused(state !== "background");
			if (state === "active") checkWhileOpen();
		});
		const timer = setInterval(checkWhileOpen, STATUS_INTERVAL_MS);
		return () => {
			stopWatching();
			subscription.remove();
			clearInterval(timer);
		};
	}, [runtime]);
}
