export function installBrowserGuard(): void {
	// On a phone these functions do nothing, because `usePreventRemove` sees every navigation.
}

export function blockBrowserNavigation(_onBack: () => void): () => void {
	return () => undefined;
}
