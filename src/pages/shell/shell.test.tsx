import { fireEvent, screen } from "@testing-library/react-native";
import { themePreferenceAtom } from "~/state/appearance";
import { renderApp } from "../../../dev/testing/render-app";

test("opens Welcome on a fresh install", async () => {
	await renderApp("/");
	expect(await screen.findByRole("button", { name: "Add a service" })).toBeOnTheScreen();
	expect(screen.getByText("Supplies no media")).toBeOnTheScreen();
});

test("stores the theme chosen under More", async () => {
	const { runtime } = await renderApp("/more", { fakes: ["sonarr"] });
	fireEvent.press(await screen.findByRole("button", { name: "Appearance" }));
	fireEvent.press(await screen.findByRole("radio", { name: "Light" }));
	expect(runtime.store.get(themePreferenceAtom)).toBe("light");
});
