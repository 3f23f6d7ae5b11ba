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
