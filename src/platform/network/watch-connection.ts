import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

export function watchConnection(listener: (isConnected: boolean) => void): () => void {
	const reportState = (state: NetworkState) => listener(state.isConnected !== false);
	getNetworkStateAsync().then(reportState);
	const subscription = addNetworkStateListener(reportState);
	return () => subscription.remove();
}
