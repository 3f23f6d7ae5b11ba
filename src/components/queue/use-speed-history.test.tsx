import { act, renderRouter, screen } from "expo-router/testing-library";
import { createStore, Provider } from "jotai";
import { Text } from "react-native";
import { speedSamplesAtom } from "~/state/queue";
import { useSpeedHistory } from "./use-speed-history";

function SpeedHistory({ time }: { time: number }) {
	return <Text testID="speeds">{useSpeedHistory("client", 0, time).join()}</Text>;
}

/** Shows a speed of 0 after one earlier sample of `previousSpeedBps`. `renderRouter` installs fake timers. */
function renderHistory(previousSpeedBps: number): void {
	const store = createStore();
	const time = Date.now();
	store.set(speedSamplesAtom, { client: [{ time: time - 5_000, speedBps: previousSpeedBps }] });
	renderRouter({
		index: () => (
			<Provider store={store}>
				<SpeedHistory time={time} />
			</Provider>
		),
	});
}

afterEach(() => jest.useRealTimers());

test("repeats an unchanged speed while the history has another value", () => {
	renderHistory(50);
	act(() => jest.advanceTimersByTime(15_000));
	expect(screen.getByTestId("speeds")).toHaveTextContent("50,0,0,0");
});

test("does not extend a level history", () => {
	renderHistory(0);
	act(() => jest.advanceTimersByTime(15_000));
	expect(screen.getByTestId("speeds")).toHaveTextContent("0,0");
});
