import { fireEvent, screen } from "@testing-library/react-native";
import { renderApp, stack } from "../../../dev/testing/render-app";

/** Selects a day on which the managers that have answered list nothing. */
async function selectEmptyDay() {
	await screen.findAllByRole("radio", { name: /, \d+ releases?$/ });
	const [emptyDay] = screen.getAllByRole("radio", { name: /, no releases$/ });
	if (emptyDay) fireEvent.press(emptyDay);
}

test("reports an empty day once every manager has answered", async () => {
	await renderApp("/calendar", { fakes: ["radarr"] });
	await selectEmptyDay();
	expect(await screen.findByText("No releases on this day.")).toBeOnTheScreen();
});

test("shows skeletons for an empty day while one manager is loading", async () => {
	stack.setFault("sonarr", { type: "hang", match: "calendar" });
	await renderApp("/calendar", { fakes: ["sonarr", "radarr"] });
	await selectEmptyDay();
	expect(await screen.findAllByTestId("skeleton")).not.toEqual([]);
});
