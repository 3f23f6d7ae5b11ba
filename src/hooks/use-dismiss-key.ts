import { useEffect } from "react";
import { BackHandler } from "react-native";

/** Calls `onDismiss` for Android's back button while the component is mounted. */
export function useDismissKey(onDismiss: () => void): void {
	useEffect(() => {
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
			onDismiss();
			return true;
		});
		return () => subscription.remove();
	}, [onDismiss]);
}
