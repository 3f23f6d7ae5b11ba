export function isVersionAtLeast(version: string, minimum: string): boolean {
	return version.localeCompare(minimum, "en", { numeric: true }) >= 0;
}
