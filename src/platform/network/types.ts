export type NetworkService = {
	/**
	 * Calls `listener` with the current state and on every change of network, and returns the function
	 * that stops it. Connected means any network: a LAN without internet access counts.
	 */
	watchConnection(listener: (isConnected: boolean) => void): () => void;
};
