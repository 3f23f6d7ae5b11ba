function joinBackendUrl(backendUrl: string, path: string): string {
	return `${backendUrl.replace(/\/$/, "")}${path}`;
}

export function getPrivacyPolicyUrl(backendUrl: string): string {
	return joinBackendUrl(backendUrl, "/privacy");
}

export function getLiveSocketUrl(backendUrl: string): string {
	return joinBackendUrl(backendUrl.replace(/^http/, "ws"), "/live");
}
