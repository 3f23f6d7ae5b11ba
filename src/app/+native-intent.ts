import { getRouteForSystemUrl } from "~/models/incoming-link";

export function redirectSystemPath({ path }: { path: string }): string {
	return getRouteForSystemUrl(path);
}
