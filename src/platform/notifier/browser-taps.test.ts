import { createNotifier } from "./index.web";

const TAP_DATA = { event: "grab" };

let serviceWorker: EventTarget;

beforeEach(() => {
	serviceWorker = Object.assign(new EventTarget(), { startMessages: () => undefined });
	Object.assign(globalThis, { window: { Notification: {} } });
	Object.defineProperty(globalThis, "navigator", { value: { serviceWorker }, configurable: true });
});

function postTap() {
	serviceWorker.dispatchEvent(new MessageEvent("message", { data: TAP_DATA }));
}

test("reports a tap in the open page", () => {
	const listener = jest.fn();
	createNotifier().watchTaps(listener);

	postTap();

	expect(listener.mock.calls).toEqual([[TAP_DATA]]);
});

test("reports the tap that opened the page, which arrives before the first screen", () => {
	const listener = jest.fn();
	const notifier = createNotifier();
	postTap();

	notifier.watchTaps(listener);

	expect(listener.mock.calls).toEqual([[TAP_DATA]]);
});

test("does not report a tap again to a later listener", () => {
	const laterListener = jest.fn();
	const notifier = createNotifier();
	postTap();
	notifier.watchTaps(jest.fn())();

	notifier.watchTaps(laterListener);

	expect(laterListener).not.toHaveBeenCalled();
});
