import { watchConnection } from "./watch-connection";

const mockGetState = jest.fn();
jest.mock("expo-network", () => ({
	getNetworkStateAsync: () => mockGetState(),
	addNetworkStateListener: () => ({ remove: () => undefined }),
}));

test.each([
	["Wi-Fi without internet access", { isConnected: true, isInternetReachable: false }, true],
	["an unknown state", {}, true],
	["airplane mode", { isConnected: false, isInternetReachable: false }, false],
])("reports whether %s is a connection", async (_description, state, expected) => {
	mockGetState.mockResolvedValue(state);
	expect(await new Promise(watchConnection)).toBe(expected);
});
