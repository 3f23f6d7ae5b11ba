export type NetworkService = {
	/**
	 * Calls `listener` with the current state and on every change of network, and returns the function
	 * that stops it. Connected means any network: a LAN without internet access counts.
	 */
	watchConnection(listener: (isConnected: boolean) => void): () => void;
	/** False where the type of the network is unknown, as in a browser. */
	isCellular(): Promise<boolean>;
	/** The addresses that a scan probes. Empty where no subnet is known: in a browser, or on cellular. */
	listSubnetHosts(): Promise<string[]>;
	/** Whether the system's local-network permission blocks connections to this host. */
	isLocalNetworkDenied(hostname: string, port: number): Promise<boolean>;
};
