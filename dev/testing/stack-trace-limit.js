const STACK_TRACE_LIMIT = 10;

/**
 * Restores Node's default in the worker and in the test's `global`. Jest raises it to 100, and a stack
 * is captured for each React element and each aborted request.
 */
module.exports = function limitStackTraces(global) {
	Error.stackTraceLimit = STACK_TRACE_LIMIT;
	global.Error.stackTraceLimit = STACK_TRACE_LIMIT;
};
