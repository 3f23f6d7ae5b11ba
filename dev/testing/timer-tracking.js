/**
 * Returns a function that cancels every timer started through `global`, as closing an app does. Without it,
 * the cache lifetimes of the runtimes that tests launch would keep Jest's process alive for minutes.
 */
module.exports = function trackTimers(global) {
	const timers = [];
	for (const name of ["setTimeout", "setInterval"]) {
		const startTimer = global[name];
		global[name] = (...parameters) => {
			const timer = startTimer(...parameters);
			timers.push(timer);
			return timer;
		};
	}
	return function cancelTimers() {
		for (const timer of timers) clearTimeout(timer);
	};
};
