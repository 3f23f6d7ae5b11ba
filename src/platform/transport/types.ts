export type HttpMethod = "GET" | "POST" | "PUT" | "PATCH" | "DELETE" | "OPTIONS";

export type TransportRequest = {
	url: string;
	method: HttpMethod;
	headers: Record<string, string>;
	body?: string | Uint8Array<ArrayBuffer>;
	signal: AbortSignal;
	/** The instance ignores certificate errors, so its certificate can be pinned. Browsers cannot. */
	allowInsecure: boolean;
	/** With `allowInsecure`, the certificate to accept although the system does not trust it. */
	pinnedFingerprint?: string;
	/** How a browser uses its cookie store. Native requests never use a shared cookie store. */
	browserCredentials?: RequestCredentials;
	/** A browser skips its CORS check and hides the response. Only for requests without credentials. */
	isOpaque?: boolean;
	/** The response is read with `readBinaryChunk` instead of `readTextChunk`. */
	isBinary?: boolean;
	/** The body can exceed the device's memory, so it must arrive no faster than it is read. */
	isLarge?: boolean;
};

/** A request with `allowInsecure` met a certificate that is neither trusted nor pinned. Nothing was sent. */
export class UntrustedCertificateError extends Error {
	constructor(readonly fingerprint: string) {
		super("The server's certificate is neither trusted by the system nor pinned");
		this.name = "UntrustedCertificateError";
	}
}

/** Each read resolves with the next part of the body, or with null after the last. The request's signal ends it. */
export type TransportResponse = {
	status: number;
	headers: Pick<Headers, "get">;
	readTextChunk(): Promise<string | null>;
	readBinaryChunk(): Promise<Uint8Array | null>;
};

/** Sends one HTTP request and follows no redirect. A redirect that a browser hides has status 0. */
export type Transport = {
	/** Browsers enforce CORS, hide cookies and cannot accept an untrusted certificate. */
	isBrowser: boolean;
	/** The origin of the page that sends the requests. Only a browser has one. */
	pageOrigin?: string;
	send(request: TransportRequest): Promise<TransportResponse>;
};
