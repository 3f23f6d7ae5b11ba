/** One record of SignalR's JSON protocol. */
export type HubRecordWire = {
	type?: number;
	target?: string;
	arguments?: HubMessageWire[];
	error?: string;
};

/** The argument of a `receiveMessage` invocation. */
export type HubMessageWire = {
	name: string;
	/** The API version of `body.resource`. Only Sonarr 5 sends it, with each message once per API. */
	version?: number;
	body: { action?: "created" | "updated" | "deleted" | "sync"; resource?: object };
};
