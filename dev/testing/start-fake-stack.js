const requireInNode = require("./require-in-node");

/** Starts fakes that run outside Jest's sandbox, so a test's fake timers and module mocks do not affect them. */
module.exports = async function startFakeStack() {
	const { FakeStack } = requireInNode("../fake-servers/stack.ts");
	const stack = await FakeStack.start({ usesCompression: false });
	stack.proxy.enableKeepAlive();
	return stack;
};
