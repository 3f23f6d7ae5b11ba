import { watchUncaughtErrors } from "./index";

const defaultHandler = jest.fn();
let reportRejection: ((id: number, reason: unknown) => void) | null;

/** Installs the globals of a React Native release build. */
beforeEach(() => {
	let handler: (error: unknown, isFatal?: boolean) => void = defaultHandler.mockClear();
	reportRejection = null;
	Object.assign(globalThis, {
		__DEV__: false,
		ErrorUtils: {
			getGlobalHandler: () => handler,
			setGlobalHandler: (replacement: typeof handler) => {
				handler = replacement;
			},
		},
		HermesInternal: {
			enablePromiseRejectionTracker: (options: { onUnhandled: typeof reportRejection }) => {
				reportRejection = options.onUnhandled;
			},
		},
	});
});

test("the listener sees a fatal error before the platform ends the app", () => {
	const listener = jest.fn(() => expect(defaultHandler).not.toHaveBeenCalled());
	const error = new Error();
	watchUncaughtErrors(listener);

	ErrorUtils.getGlobalHandler()(error, true);

	expect(listener).toHaveBeenCalledWith(error);
	expect(defaultHandler).toHaveBeenCalledWith(error, true);
});

test("the listener sees the reason of an unhandled rejection", () => {
	const listener = jest.fn();
	const error = new TypeError();
	watchUncaughtErrors(listener);

	reportRejection?.(1, error);

	expect(listener.mock.calls).toEqual([[error]]);
});

test("a development build keeps React Native's rejection tracker", () => {
	Object.assign(globalThis, { __DEV__: true });

	watchUncaughtErrors(jest.fn());

	expect(reportRejection).toBeNull();
});

test("stopping restores the platform's handler", () => {
	watchUncaughtErrors(jest.fn())();

	expect(ErrorUtils.getGlobalHandler()).toBe(defaultHandler);
});

test("stopping ends the reports of rejections", () => {
	const listener = jest.fn();
	watchUncaughtErrors(listener)();

	reportRejection?.(1, new Error());

	expect(listener).not.toHaveBeenCalled();
});
