const LOOPBACK_HOSTS = ["127.0.0.1", "localhost", "[::1]"];
const DELIVERY_TIMEOUT_MS = 10_000;

/** Posts once, as the real services do, and only to loopback. Returns whether it was accepted. */
export async function postWebhook(
	url: string,
	payload: object,
	userAgent: string,
): Promise<boolean> {
	if (!URL.canParse(url) || !LOOPBACK_HOSTS.includes(new URL(url).hostname)) return false;
	try {
		const response = await fetch(url, {
			method: "POST",
			headers: { "Content-Type": "application/json", "User-Agent": userAgent },
			body: JSON.stringify(payload),
			redirect: "manual",
			signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
		});
		await response.body?.cancel();
		return response.status < 400;
	} catch {
		return false;
	}
}
