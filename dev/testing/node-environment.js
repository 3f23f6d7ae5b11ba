const { TestEnvironment } = require("jest-environment-node");
const trackTimers = require("./timer-tracking");

module.exports = class extends TestEnvironment {
	async setup() {
		await super.setup();
		this.cancelTimers = trackTimers(this.global);
	}

	async teardown() {
		this.cancelTimers?.();
		await super.teardown();
	}
};
