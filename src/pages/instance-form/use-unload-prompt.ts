export function useUnloadPrompt(_isActive: boolean): void {
	// Only a browser tab can be closed or reloaded with a prompt.
}
