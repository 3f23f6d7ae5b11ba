const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");
const tsx = require("tsx/cjs/api");

/** The preset replaces `fetch` and the stream classes, so the fakes and the transport come from Node's own realm. */
module.exports = class extends ReactNativeEnvironment {
	async setup() {
		await super.setup();
		const { FakeStack } = tsx.require("../fake-servers/stack.ts", __filename);
		this.stack = await FakeStack.start();
		this.global.fakeStack = this.stack;
		this.global.nodeFetch = fetch;
	}

	async teardown() {
		await this.stack?.stop();
		await super.teardown();
	}
};
