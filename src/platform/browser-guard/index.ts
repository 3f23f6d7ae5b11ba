export function installBrowserGuard(): void {
	// On a phone, every way of leaving a screen goes through the navigator.
}

export function blockBrowserNavigation(_onBack: () => void): () => void {
	return () => undefined;
}
