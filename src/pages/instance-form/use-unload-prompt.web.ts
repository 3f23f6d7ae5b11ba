import { useEffect } from "react";

/** Makes the browser ask before the tab is closed or reloaded. */
export function useUnloadPrompt(isActive: boolean): void {
	useEffect(() => {
		if (!isActive) return;
		const preventUnload = (event: BeforeUnloadEvent) => event.preventDefault();
		window.addEventListener("beforeunload", preventUnload);
		return () => window.removeEventListener("beforeunload", preventUnload);
	}, [isActive]);
}
