export function watchUncaughtErrors(listener: (error: unknown) => void): () => void {
	const controller = new AbortController();
	const options = { signal: controller.signal };
	window.addEventListener("error", (event) => listener(event.error), options);
	window.addEventListener("unhandledrejection", (event) => listener(event.reason), options);
	return () => controller.abort();
}
