/** The proxy serves the page, so the page's origin is the proxy's. */
export function getStackUrl(): string {
	return window.location.origin;
}
