import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/**
 * Calls `retry` when the app becomes active while `isDenied`. The local-network permission reads as
 * denied while iOS shows its prompt, and leaving the prompt or Settings activates the app.
 */
export function usePermissionRetry(isDenied: boolean, retry: () => void): void {
	const onActive = useEffectEvent(retry);
	useEffect(() => {
		if (!isDenied) return;
		const subscription = AppState.addEventListener("change", (state) => {
			if (state === "active") onActive();
		});
		return () => subscription.remove();
	}, [isDenied]);
}
