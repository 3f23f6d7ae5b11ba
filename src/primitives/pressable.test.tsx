import { fireEvent, render, screen } from "@testing-library/react-native";
import { Pressable, type PressableProps } from "./pressable";

let startTime = 0;

/** Taps one control, then another with `secondProps`, and returns the second control's handler. */
function tapTwice({ delayMs = 200, distance = 0 }, secondProps: PressableProps = {}) {
	startTime += 10_000;
	const onPress = jest.fn();
	render(
		<>
			<Pressable aria-label="First" onPress={jest.fn()} />
			<Pressable aria-label="Second" onPress={onPress} {...secondProps} />
		</>,
	);
	for (const [label, timestamp, pageY] of [
		["First", startTime, 100],
		["Second", startTime + delayMs, 100 + distance],
	] as const) {
		const control = screen.getByLabelText(label);
		fireEvent(control, "pressIn", { nativeEvent: { pageX: 100, pageY, timestamp } });
		fireEvent.press(control);
	}
	return onPress;
}

test("ignores the second tap of a double tap, also on another control", () => {
	expect(tapTwice({ distance: 10 })).not.toHaveBeenCalled();
});

test("accepts a tap at the same position after 500 ms", () => {
	expect(tapTwice({ delayMs: 500 })).toHaveBeenCalledTimes(1);
});

test("accepts an immediate tap on the adjacent control", () => {
	expect(tapTwice({ distance: 44 })).toHaveBeenCalledTimes(1);
});

test.each<PressableProps>([{ isRepeatable: true }, { role: "checkbox" }, { role: "tab" }])(
	"accepts both taps with %j",
	(props) => {
		expect(tapTwice({}, props)).toHaveBeenCalledTimes(1);
	},
);

test("accepts a screen reader's press after a double tap", () => {
	const onPress = tapTwice({});
	fireEvent.press(screen.getByLabelText("Second"));
	expect(onPress).toHaveBeenCalledTimes(1);
});
