import { act, fireEvent, screen } from "@testing-library/react-native";

/** Waits until the native `Switch` is enabled, then inverts its value as a tap does. */
export async function toggleSwitch(name: string | RegExp): Promise<void> {
	const control = await screen.findByRole("switch", { name, disabled: false });
	await act(async () => fireEvent(control, "valueChange", !control.props.value));
}
