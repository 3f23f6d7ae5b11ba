/** Returns a function that starts each task after the previous one has ended, with any result. */
export function createSerialQueue(): <Result>(task: () => Promise<Result>) => Promise<Result> {
	let previousTask: Promise<unknown> = Promise.resolve();
	return (task) => {
		const result = previousTask.then(task, task);
		previousTask = result;
		return result;
	};
}
