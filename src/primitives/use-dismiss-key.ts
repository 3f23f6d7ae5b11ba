import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Calls `onDismiss` for Android's back button while the component is mounted. */
export function useDismissKey(onDismiss: () => void): void {
	// `BackHandler` calls the newest listener first. The effect must not subscribe again at each
	// render, or it would precede the listener of a sheet above.
	const handleBack = useEffectEvent(onDismiss);
	useEffect(() => {
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
			handleBack();
			return true;
		});
		return () => subscription.remove();
	}, []);
}
