import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

/**
 * Android also emits the state when only the signal strength changes. An event therefore counts as a
 * change of network only when the state or the device's IP address differs from the previous one.
 */
export function watchConnection(
	listener: (isConnected: boolean) => void,
	getIpAddress: () => Promise<string>,
): () => void {
	let previousNetworkKey: string | undefined;
	async function reportChange({ type, isConnected }: NetworkState): Promise<void> {
		const networkKey = [type, isConnected, await getIpAddress().catch(() => "")].join();
		if (networkKey === previousNetworkKey) return;
		previousNetworkKey = networkKey;
		listener(isConnected !== false);
	}
	getNetworkStateAsync().then(reportChange);
	const subscription = addNetworkStateListener(reportChange);
	return () => subscription.remove();
}
