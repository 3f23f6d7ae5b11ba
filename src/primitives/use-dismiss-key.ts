import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Calls `onDismiss` for Android's back button while the component is mounted. */
export function useDismissKey(onDismiss: () => void): void {
	// The newest listener runs first, so subscribing again would take Back from a sheet above.
	const handleBack = useEffectEvent(onDismiss);
	useEffect(() => {
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
			handleBack();
			return true;
		});
		return () => subscription.remove();
	}, []);
}
