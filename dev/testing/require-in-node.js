const tsx = require("tsx/cjs/api");

/** `tsx.require` caches nothing, so its results are kept for the worker's later test files. */
const modules = new Map();

/** Loads a TypeScript module outside Jest's sandbox. `modulePath` is relative to this directory. */
module.exports = function requireInNode(modulePath) {
	if (!modules.has(modulePath)) modules.set(modulePath, tsx.require(modulePath, __filename));
	return modules.get(modulePath);
};
