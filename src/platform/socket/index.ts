import type { OpenSocket } from "./types";

/** React Native's WebSocket takes the third parameter, and a browser's ignores it. */
type WebSocketConstructor = new (
	url: string,
	protocols: string[],
	options: { headers?: Record<string, string> },
) => WebSocket;

export function createSocketOpener(WebSocketClass: WebSocketConstructor): OpenSocket {
	return (url, { onOpen, onMessage, onClose }, headers) => {
		const socket = new WebSocketClass(url, [], { headers });
		socket.onopen = onOpen;
		socket.onmessage = ({ data }) => onMessage(String(data));
		socket.onclose = ({ code }) => onClose(code);
		// `onclose` follows every error event and reports it.
		socket.onerror = () => undefined;
		return socket;
	};
}
