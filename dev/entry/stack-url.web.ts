/** The page itself is served by the proxy. */
export function getStackUrl(): string {
	return window.location.origin;
}
