type SocketHandlers = {
	onOpen(): void;
	onMessage(text: string): void;
	/** Also called when the connection cannot be opened. */
	onClose(code: number): void;
};

export type Socket = { send(text: string): void; close(): void };

export type OpenSocket = (url: string, handlers: SocketHandlers) => Socket;

export function createSocketOpener(WebSocketClass: typeof WebSocket): OpenSocket {
	return (url, { onOpen, onMessage, onClose }) => {
		const socket = new WebSocketClass(url);
		socket.onopen = onOpen;
		socket.onmessage = ({ data }) => onMessage(String(data));
		socket.onclose = ({ code }) => onClose(code);
		// `onclose` follows every error event and reports it.
		socket.onerror = () => undefined;
		return socket;
	};
}
