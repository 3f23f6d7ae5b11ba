import { useEffect } from "react";
import { goBack } from "~/components/screen/screen-header";

/** Covers the browser's own ways of leaving, which `usePreventRemove` does not see: Back, reload and close. */
export function useBrowserGuard(isActive: boolean): void {
	useEffect(() => {
		if (!isActive) return;
		const { state } = history;
		const { href } = location;
		// The browser has already left the entry, so it is restored before the navigator is asked.
		function redirectToNavigator(event: PopStateEvent): void {
			event.stopImmediatePropagation();
			history.pushState(state, "", href);
			goBack();
		}
		const controller = new AbortController();
		const { signal } = controller;
		window.addEventListener("popstate", redirectToNavigator, { capture: true, signal });
		window.addEventListener("beforeunload", (event) => event.preventDefault(), { signal });
		return () => controller.abort();
	}, [isActive]);
}
