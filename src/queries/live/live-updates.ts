import { focusManager } from "@tanstack/react-query";
import type { AppRuntime } from "~/runtime/app-runtime";
import { getActiveUrl, getInstanceCheck, instanceChecksAtom } from "~/state/instance-checks";
import { filterEnabled, instancesAtom } from "~/state/instances";
import { followManager } from "./follow-manager";

/**
 * Follows every manager that is online, at its active address, while the app is in the foreground.
 * Returns the function that stops it.
 */
export function startLiveUpdates(runtime: AppRuntime): () => void {
	const { store, dependencies } = runtime;
	const followers = new Map<string, { url: string; stop(): void }>();

	/** An edit removes the instance's check, so its follower restarts with the new settings. */
	function getUrlsToFollow(): Map<string, string> {
		const managers = focusManager.isFocused()
			? filterEnabled(store.get(instancesAtom), "library")
			: [];
		return new Map(
			managers.flatMap((instance) => {
				const check = getInstanceCheck(store, instance.id);
				return check.status === "online" ? [[instance.id, getActiveUrl(instance, check)]] : [];
			}),
		);
	}

	function updateFollowers(): void {
		const urls = getUrlsToFollow();
		for (const [instanceId, { url, stop }] of followers) {
			if (urls.get(instanceId) === url) continue;
			followers.delete(instanceId);
			stop();
		}
		for (const [instanceId, url] of urls)
			if (!followers.has(instanceId))
				followers.set(instanceId, { url, stop: followManager(runtime, instanceId) });
	}

	function stopFollowers(): void {
		for (const { stop } of followers.values()) stop();
		followers.clear();
	}

	const subscriptions = [
		store.sub(instancesAtom, updateFollowers),
		store.sub(instanceChecksAtom, updateFollowers),
		focusManager.subscribe(updateFollowers),
		// A socket of the previous network can stay open and deliver nothing. The first call is the launch.
		dependencies.network.watchConnection(() => {
			stopFollowers();
			updateFollowers();
		}),
	];
	return () => {
		for (const unsubscribe of subscriptions) unsubscribe();
		stopFollowers();
	};
}
