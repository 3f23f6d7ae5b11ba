import { watchConnection } from "./watch-connection";

const mockGetState = jest.fn();
const mockAddListener = jest.fn();
jest.mock("expo-network", () => ({
	getNetworkStateAsync: () => mockGetState(),
	addNetworkStateListener: (listener: unknown) => mockAddListener(listener),
}));

const WIFI = { type: "WIFI", isConnected: true };

/** Resolves after the listener's first call. */
async function startWatching(initialState: object) {
	mockGetState.mockResolvedValue(initialState);
	const getIpAddress = jest.fn().mockResolvedValue("192.168.1.20");
	const listener = jest.fn();
	await new Promise((resolve) =>
		watchConnection(listener.mockImplementation(resolve), getIpAddress),
	);
	const [emitState] = mockAddListener.mock.lastCall;
	return { listener, getIpAddress, emitState };
}

test.each([
	["Wi-Fi without internet access", { isConnected: true, isInternetReachable: false }, true],
	["an unknown state", {}, true],
	["airplane mode", { isConnected: false, isInternetReachable: false }, false],
])("reports whether %s is a connection", async (_description, state, expected) => {
	const { listener } = await startWatching(state);
	expect(listener).toHaveBeenCalledWith(expected);
});

test("ignores an event that repeats the current network", async () => {
	const { listener, emitState } = await startWatching(WIFI);
	await emitState(WIFI);
	expect(listener).toHaveBeenCalledTimes(1);
});

test("reports a change of network type", async () => {
	const { listener, emitState } = await startWatching(WIFI);
	await emitState({ type: "CELLULAR", isConnected: true });
	expect(listener).toHaveBeenCalledTimes(2);
});

test("reports a change between two Wi-Fi networks", async () => {
	const { listener, getIpAddress, emitState } = await startWatching(WIFI);
	getIpAddress.mockResolvedValue("192.168.1.57");
	await emitState(WIFI);
	expect(listener).toHaveBeenCalledTimes(2);
});

test("reports a lost connection although the IP address cannot be read", async () => {
	const { listener, getIpAddress, emitState } = await startWatching(WIFI);
	getIpAddress.mockRejectedValue(new Error("No Wi-Fi information"));
	await emitState({ type: "NONE", isConnected: false });
	expect(listener).toHaveBeenLastCalledWith(false);
});
