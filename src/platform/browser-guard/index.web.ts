let interceptPopState: ((event: PopStateEvent) => void) | null = null;

/** Must run before the router mounts: listeners on `window` are called in the order they were added. */
export function installBrowserGuard(): void {
	window.addEventListener("popstate", (event) => interceptPopState?.(event));
	window.addEventListener("beforeunload", (event) => {
		if (interceptPopState) event.preventDefault();
	});
}

/**
 * Until the returned function is called, the browser asks before a reload or a close, and its Back
 * button calls `onBack` instead of changing the route. `usePreventRemove` sees none of these.
 */
export function blockBrowserNavigation(onBack: () => void): () => void {
	const { state } = history;
	const { href } = location;
	interceptPopState = (event) => {
		event.stopImmediatePropagation();
		// `popstate` fires after the browser has left the history entry, so the entry is pushed again.
		history.pushState(state, "", href);
		onBack();
	};
	return () => {
		interceptPopState = null;
	};
}
