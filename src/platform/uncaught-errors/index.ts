/** Calls `listener` before the platform's own handler, which ends the app for a fatal error. */
export function watchUncaughtErrors(listener: (error: unknown) => void): () => void {
	const defaultHandler = ErrorUtils.getGlobalHandler();
	ErrorUtils.setGlobalHandler((error, isFatal) => {
		try {
			listener(error);
		} finally {
			defaultHandler(error, isFatal);
		}
	});
	return () => ErrorUtils.setGlobalHandler(defaultHandler);
}
