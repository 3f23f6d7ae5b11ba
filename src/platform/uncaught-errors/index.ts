type ErrorListener = (error: unknown) => void;

/** React Native declares `HermesInternal` without its members. */
type RejectionTracking = {
	enablePromiseRejectionTracker?(options: {
		allRejections: boolean;
		onUnhandled(id: number, reason: unknown): void;
		onHandled(): void;
	}): void;
};

/**
 * Hermes has one rejection tracker, and this replaces it. React Native installs its own only in
 * development, for LogBox.
 */
function setRejectionListener(listener: ErrorListener): void {
	if (__DEV__) return;
	const hermes: RejectionTracking | null = HermesInternal;
	hermes?.enablePromiseRejectionTracker?.({
		allRejections: true,
		onUnhandled: (_id, reason) => listener(reason),
		onHandled: () => undefined,
	});
}

/**
 * Calls `listener` for an unhandled rejection, and for an uncaught error before the platform's own
 * handler, which ends the app for a fatal one. Returns the function that stops it.
 */
export function watchUncaughtErrors(listener: ErrorListener): () => void {
	const defaultHandler = ErrorUtils.getGlobalHandler();
	ErrorUtils.setGlobalHandler((error, isFatal) => {
		try {
			listener(error);
		} finally {
			defaultHandler(error, isFatal);
		}
	});
	setRejectionListener(listener);
	return () => {
		ErrorUtils.setGlobalHandler(defaultHandler);
		setRejectionListener(() => undefined);
	};
}
