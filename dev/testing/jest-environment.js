const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");
const tsx = require("tsx/cjs/api");
const trackTimers = require("./timer-tracking");

// `tsx.require` caches nothing, so it runs once per worker instead of once per test file.
const { FakeStack } = tsx.require("../fake-servers/stack.ts", __filename);

/** The preset replaces `fetch` and the stream classes, so the fakes and the transport come from Node's own realm. */
module.exports = class extends ReactNativeEnvironment {
	async setup() {
		await super.setup();
		this.cancelTimers = trackTimers(this.global);
		this.stack = await FakeStack.start();
		this.global.fakeStack = this.stack;
		this.global.nodeFetch = fetch;
	}

	async teardown() {
		await this.stack?.stop();
		this.cancelTimers?.();
		await super.teardown();
	}
};
