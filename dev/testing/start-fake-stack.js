const tsx = require("tsx/cjs/api");

/** `tsx.require` caches nothing, so its result is kept for the worker's later test files. */
let stackModule;

/** Starts fakes that run outside Jest's sandbox, so a test's fake timers and module mocks do not affect them. */
module.exports = async function startFakeStack() {
	stackModule ??= tsx.require("../fake-servers/stack.ts", __filename);
	const stack = await stackModule.FakeStack.start({ usesCompression: false });
	stack.proxy.enableKeepAlive();
	return stack;
};
