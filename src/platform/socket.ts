type SocketHandlers = {
	onOpen(): void;
	onMessage(text: string): void;
	/** Also called when the connection cannot be opened. */
	onClose(code: number): void;
};

export type Socket = { send(text: string): void; close(): void };

/** A browser cannot send `headers`. */
export type OpenSocket = (
	url: string,
	handlers: SocketHandlers,
	headers?: Record<string, string>,
) => Socket;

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
