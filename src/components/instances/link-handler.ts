import { openURL } from "expo-linking";

/** Returns the press handler for a link. Help links come from the services, so only web addresses get one. */
export function createLinkHandler(url: string | null): (() => void) | undefined {
	return url !== null && /^https?:\/\//i.test(url) ? () => openURL(url) : undefined;
}
