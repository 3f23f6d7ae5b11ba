import { type Href, router, useSegments } from "expo-router";

/**
 * Returns a function that opens a screen of the tabs. It first closes the screens above them, such as
 * Account, because `router.navigate` would mount a second set of tabs on top.
 */
export function useOpenInTabs(): (path: Href) => void {
	const [rootSegment = "(tabs)"]: string[] = useSegments();
	return (path) =>
		rootSegment === "(tabs)" ? router.navigate(path) : router.dismissTo(path, { withAnchor: true });
}
