import { X509Certificate } from "node:crypto";
import { once } from "node:events";
import { request as sendHttpRequest } from "node:http";
import { createServer } from "node:https";
import { connect as connectTcp, type Socket } from "node:net";
import { connect as connectTls } from "node:tls";
import type { NetworkModule } from "../../modules/cuestack-network/types";
import { closeServer, LOOPBACK_ADDRESS, listen } from "../fake-servers/listen";
import { createSelfSignedPem } from "./certificate";
import type { NodeStack } from "./node-stack";

type ModuleRequest = Parameters<NetworkModule["sendRequest"]>[0];

/** Resolves with the fingerprint of the certificate instead of a socket when that is refused. */
async function openSocket({ url, pinnedFingerprint }: ModuleRequest): Promise<Socket | string> {
	const { protocol, hostname: host, port } = new URL(url);
	if (protocol === "http:") return connectTcp({ host, port: Number(port) });
	const socket = connectTls({ host, port: Number(port), rejectUnauthorized: false });
	await once(socket, "secureConnect");
	const { fingerprint256 } = socket.getPeerCertificate();
	if (socket.authorized || fingerprint256 === pinnedFingerprint) return socket;
	socket.destroy();
	return fingerprint256;
}

/** The contract of the Swift and Kotlin code of `modules/cuestack-network`, on Node's sockets. */
export function createNodeNetworkModule() {
	const controllers = new Map<string, AbortController>();
	const bodies = new Map<string, AsyncIterator<string>>();
	const sendRequest: NetworkModule["sendRequest"] = async (request, body) => {
		const { id, url, method, headers, isBinary } = request;
		const controller = new AbortController();
		controllers.set(id, controller);
		const socket = await openSocket(request);
		if (typeof socket === "string") return { untrustedFingerprint: socket };
		const options = { method, headers, signal: controller.signal, createConnection: () => socket };
		const httpRequest = sendHttpRequest(url.replace("https:", "http:"), options).end(body);
		const [response] = await once(httpRequest, "response");
		response.setEncoding(isBinary ? "base64" : "utf8");
		bodies.set(id, response[Symbol.asyncIterator]());
		const entries = Object.entries(response.headers);
		return {
			status: response.statusCode,
			headers: Object.fromEntries(entries.map(([name, value]) => [name, String(value)])),
		};
	};
	return {
		sendRequest: jest.fn(sendRequest),
		async readBodyChunk(id: string) {
			const body = bodies.get(id);
			if (!body) throw new Error(`No open response has id=${id}`);
			const { value = "", done = false } = await body.next();
			return { text: value, isLast: done };
		},
		cancelRequest: jest.fn(async (id: string) => controllers.get(id)?.abort()),
		isLocalNetworkDenied: async () => false,
	};
}

/** Serves the fake stack over HTTPS with a self-signed certificate, for the current Jest file. */
export function setUpTlsProxy(fakes: NodeStack) {
	const server = createServer((request, response) =>
		fakes.stack.proxy.server.emit("request", request, response),
	);
	const proxy = {
		origin: "",
		fingerprint: "",
		replaceCertificate(): void {
			const pem = createSelfSignedPem();
			server.setSecureContext({ key: pem, cert: pem });
			proxy.fingerprint = new X509Certificate(pem).fingerprint256;
		},
	};
	beforeAll(async () => {
		proxy.replaceCertificate();
		proxy.origin = `https://${LOOPBACK_ADDRESS}:${await listen(server, LOOPBACK_ADDRESS, 0)}`;
	});
	afterAll(() => closeServer(server));
	return proxy;
}
