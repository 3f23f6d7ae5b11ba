const { TestEnvironment } = require("jest-environment-node");
const limitStackTraces = require("./stack-trace-limit");
const startFakeStack = require("./start-fake-stack");
const trackTimers = require("./timer-tracking");

module.exports = class extends TestEnvironment {
	async setup() {
		await super.setup();
		limitStackTraces(this.global);
		this.global.startFakeStack = startFakeStack;
		this.cancelTimers = trackTimers(this.global);
	}

	async teardown() {
		this.cancelTimers?.();
		await super.teardown();
	}
};
