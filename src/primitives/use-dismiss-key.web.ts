import { useEffect } from "react";

/** Calls `onDismiss` for the Escape key while the component is mounted. */
export function useDismissKey(onDismiss: () => void): void {
	useEffect(() => {
		function handleKeyUp(event: KeyboardEvent): void {
			if (event.key === "Escape") onDismiss();
		}
		document.addEventListener("keyup", handleKeyUp);
		return () => document.removeEventListener("keyup", handleKeyUp);
	}, [onDismiss]);
}
