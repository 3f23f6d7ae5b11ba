const tsx = require("tsx/cjs/api");

// `tsx.require` caches nothing, so it runs once per worker instead of once per test file.
const { FakeStack } = tsx.require("../fake-servers/stack.ts", __filename);

/** Starts fakes that run outside Jest's sandbox, so a test's fake timers and module mocks do not affect them. */
module.exports = async function startFakeStack() {
	const stack = await FakeStack.start({ usesCompression: false });
	stack.proxy.enableKeepAlive();
	return stack;
};
