const VERSION_TIMEOUT_MS = 3_000;

/**
 * For services whose version route is slow or proves no credentials. The version is requested until
 * it is known. A failure gives the empty string, so that it never marks the instance offline.
 */
export function cacheVersion(
	requestVersion: (options: { timeoutMs: number; signal?: AbortSignal }) => Promise<string>,
): (signal?: AbortSignal) => Promise<string> {
	let version = "";
	return async (signal) => {
		version ||= await requestVersion({ timeoutMs: VERSION_TIMEOUT_MS, signal }).catch(() => "");
		return version;
	};
}
