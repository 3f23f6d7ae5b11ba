const NodeEnvironment = require("./node-environment");

/** Gives tests `setTimeZone`. They cannot set `TZ` themselves, because their `process.env` is a copy. */
module.exports = class extends NodeEnvironment {
	constructor(config, context) {
		super(config, context);
		this.originalTimeZone = process.env.TZ;
	}

	async setup() {
		await super.setup();
		this.global.setTimeZone = (timeZone) => {
			process.env.TZ = timeZone;
		};
	}

	async teardown() {
		if (this.originalTimeZone === undefined) delete process.env.TZ;
		else process.env.TZ = this.originalTimeZone;
		await super.teardown();
	}
};
