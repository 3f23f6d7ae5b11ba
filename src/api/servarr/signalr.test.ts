import type { OpenSocket } from "~/platform/socket/types";
import { connectHub, IDLE_TIMEOUT_MS } from "./signalr";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function connect() {
	const socket = { send: jest.fn(), close: jest.fn() };
	const openSocket = jest.fn<ReturnType<OpenSocket>, Parameters<OpenSocket>>(() => socket);
	const handlers = { onConnect: jest.fn(), onInvocation: jest.fn(), onDisconnect: jest.fn() };
	const closeHub = connectHub(openSocket, { url: "ws://127.0.0.1/hub", headers: {} }, handlers);
	const receive = (frame: string) => openSocket.mock.calls[0]?.[1].onMessage(frame);
	return { socket, receive, closeHub, ...handlers };
}

test("handles each record of a frame, and skips a malformed one", () => {
	const { receive, onConnect, onInvocation } = connect();
	receive('{}\x1e{"type":1,"arguments":["a"]}\x1e{"type"\x1e{"type":1,"arguments":["b"]}\x1e');
	expect(onConnect).toHaveBeenCalledTimes(1);
	expect(onInvocation.mock.calls).toEqual([["a"], ["b"]]);
});

test.each(['{"error":"Handshake was canceled."}', '{"type":7}'])("disconnects on %s", (record) => {
	const { receive, onDisconnect } = connect();
	receive(`${record}\x1e`);
	expect(onDisconnect).toHaveBeenCalledTimes(1);
});

test("closes a connection after its idle timeout", () => {
	const { socket, onDisconnect } = connect();
	jest.advanceTimersByTime(IDLE_TIMEOUT_MS);
	expect(socket.close).toHaveBeenCalled();
	expect(onDisconnect).toHaveBeenCalledTimes(1);
});

test("stays connected while pings arrive", () => {
	const { receive, onDisconnect } = connect();
	jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
	receive('{"type":6}\x1e');
	jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
	expect(onDisconnect).not.toHaveBeenCalled();
});

test("calls no handler after it was closed", () => {
	const { receive, closeHub, onInvocation, onDisconnect } = connect();
	closeHub();
	receive('{"type":1,"arguments":["a"]}\x1e');
	jest.advanceTimersByTime(IDLE_TIMEOUT_MS);
	expect(onInvocation).not.toHaveBeenCalled();
	expect(onDisconnect).not.toHaveBeenCalled();
});
