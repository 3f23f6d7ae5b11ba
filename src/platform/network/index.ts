import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import type { NetworkService } from "./types";

export function createNetworkService(): NetworkService {
	return {
		watchConnection: (listener) => {
			const reportState = (state: NetworkState) => listener(state.isConnected !== false);
			getNetworkStateAsync().then(reportState);
			const subscription = addNetworkStateListener(reportState);
			return () => subscription.remove();
		},
	};
}
