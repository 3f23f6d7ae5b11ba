const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");
const requireInNode = require("./require-in-node");
const limitStackTraces = require("./stack-trace-limit");
const startFakeStack = require("./start-fake-stack");
const trackTimers = require("./timer-tracking");

/** The preset replaces `fetch` and the stream classes, so the fakes and the transport come from Node's own realm. */
module.exports = class extends ReactNativeEnvironment {
	constructor(config, context) {
		super(config, context);
		// Babel inlines this variable, but only in the packages that it transforms.
		this.global.process.env.EXPO_OS = config.projectConfig.haste.defaultPlatform;
	}

	async setup() {
		await super.setup();
		limitStackTraces(this.global);
		this.cancelTimers = trackTimers(this.global);
		this.stack = await startFakeStack();
		this.global.fakeStack = this.stack;
		this.global.nodeFetch = fetch;
		this.global.requireInNode = requireInNode;
	}

	async teardown() {
		await this.stack?.stop();
		this.cancelTimers?.();
		await super.teardown();
	}
};
