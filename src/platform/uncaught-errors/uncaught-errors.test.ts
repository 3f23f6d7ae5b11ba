import { watchUncaughtErrors } from "./index";

function installErrorUtils() {
	const defaultHandler = jest.fn();
	let handler: (error: unknown, isFatal?: boolean) => void = defaultHandler;
	Object.assign(globalThis, {
		ErrorUtils: {
			getGlobalHandler: () => handler,
			setGlobalHandler: (replacement: typeof handler) => {
				handler = replacement;
			},
		},
	});
	return defaultHandler;
}

test("the listener sees a fatal error before the platform ends the app", () => {
	const defaultHandler = installErrorUtils();
	const listener = jest.fn(() => expect(defaultHandler).not.toHaveBeenCalled());
	const error = new Error();
	watchUncaughtErrors(listener);

	ErrorUtils.getGlobalHandler()(error, true);

	expect(listener).toHaveBeenCalledWith(error);
	expect(defaultHandler).toHaveBeenCalledWith(error, true);
});

test("stopping restores the platform's handler", () => {
	const defaultHandler = installErrorUtils();

	watchUncaughtErrors(jest.fn())();

	expect(ErrorUtils.getGlobalHandler()).toBe(defaultHandler);
});
