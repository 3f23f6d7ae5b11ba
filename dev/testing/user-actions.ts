import { act, fireEvent, screen } from "@testing-library/react-native";

/** Waits for the button, presses it, and renders the updates that the press causes. */
export async function pressButton(name: string | RegExp): Promise<void> {
	const button = await screen.findByRole("button", { name });
	await act(async () => fireEvent.press(button));
}
