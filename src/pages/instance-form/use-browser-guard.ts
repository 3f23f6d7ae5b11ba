export function useBrowserGuard(_isActive: boolean): void {
	// On a phone, every way of leaving a screen goes through the navigator.
}
