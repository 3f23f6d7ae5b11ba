import { act, fireEvent, screen } from "@testing-library/react-native";
import { type Href, router } from "expo-router";

type Element = Parameters<typeof fireEvent.press>[0];
type Role = Parameters<typeof screen.findByRole>[0];

/** Presses `element`, and renders the updates that the press causes. */
export async function pressElement(element: Element): Promise<void> {
	await act(async () => fireEvent.press(element));
}

/** Waits until the control accepts a press, then presses it. */
export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
	await pressElement(await screen.findByRole(role, { name, disabled: false, busy: false }));
}

export function pressButton(name: string | RegExp): Promise<void> {
	return pressControl("button", name);
}

export async function pressText(text: string | RegExp): Promise<void> {
	await pressElement(await screen.findByText(text));
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
	const field = await screen.findByLabelText(label);
	await act(async () => fireEvent.changeText(field, text));
}

/** Opens `path` in the running app. */
export async function navigateTo(path: string): Promise<void> {
	await act(async () => router.navigate(path as Href));
}
