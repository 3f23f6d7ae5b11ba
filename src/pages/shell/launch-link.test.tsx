// expo-router keeps the last route in module state and resolves a link within that route's tab. A new
// process has no such route, so these tests share no file with tests that open another tab.
import { fireEvent, screen } from "@testing-library/react-native";
import { prepareDevice, renderColdStart } from "../../../dev/testing/render-app";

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
