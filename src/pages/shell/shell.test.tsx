import { fireEvent, screen } from "@testing-library/react-native";
import { themePreferenceAtom } from "~/state/appearance";
import { prepareDevice, renderApp, renderColdStart } from "../../../dev/testing/render-app";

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

describe("a link that starts the app", () => {
	test("opens its screen above the Dashboard", async () => {
		const { dependencies, instanceIds } = await prepareDevice({ fakes: ["radarr"] });

		renderColdStart(dependencies, `cuestack://title/${instanceIds.radarr}/1`);

		expect(await screen.findByRole("heading", { name: "Ocean of Glass" })).toBeOnTheScreen();
		fireEvent.press(screen.getByRole("button", { name: "Back" }));
		expect(await screen.findByText("Your stack")).toBeOnTheScreen();
	});

	test("opens Welcome without an instance", async () => {
		const { dependencies } = await prepareDevice({});

		renderColdStart(dependencies, "cuestack://queue");

		expect(await screen.findByRole("button", { name: "Add a service" })).toBeOnTheScreen();
	});
});
