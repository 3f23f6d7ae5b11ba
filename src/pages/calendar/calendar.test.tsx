import { fireEvent, screen } from "@testing-library/react-native";
import { getCalendars, Weekday } from "expo-localization";
import type { FakeSonarr } from "../../../dev/fake-servers/sonarr/server";
import { renderApp, stack } from "../../../dev/testing/render-app";

jest.mock("expo-localization", () => ({
	...jest.requireActual("expo-localization"),
	getCalendars: jest.fn(),
}));

const EMPTY_DAY_TEXT = "No releases on this day.";

function setFirstWeekday(firstWeekday: Weekday): void {
	jest
		.mocked(getCalendars)
		.mockReturnValue([{ calendar: null, timeZone: null, uses24hourClock: null, firstWeekday }]);
}

beforeEach(() => setFirstWeekday(Weekday.MONDAY));

/** Selects a day of the shown month for which the managers that have answered list nothing. */
async function selectEmptyDay() {
	await screen.findAllByRole("radio", { name: /, \d+ releases?$/ });
	// The cells at these indexes are in the shown month for any first weekday.
	const [emptyDay] = screen
		.getAllByRole("radio")
		.slice(7, 28)
		.filter(({ props }) => !/\d+ releases?$/.test(props.accessibilityLabel));
	if (!emptyDay) throw new Error("Every day of the fake's month has a release");
	fireEvent.press(emptyDay);
	expect(emptyDay).toBeChecked();
}

test("reports an empty day once every manager has answered", async () => {
	await renderApp("/calendar", { fakes: ["radarr"] });
	await selectEmptyDay();
	expect(await screen.findByText(EMPTY_DAY_TEXT)).toBeOnTheScreen();
});

test("shows skeletons for an empty day while one manager is loading", async () => {
	stack.setFault("sonarr", { type: "hang", match: "calendar" });
	await renderApp("/calendar", { fakes: ["sonarr", "radarr"] });
	await selectEmptyDay();
	expect(await screen.findAllByTestId("skeleton")).not.toEqual([]);
	expect(screen.queryByText(EMPTY_DAY_TEXT)).not.toBeOnTheScreen();
});

test("names a failed manager instead of calling a day empty", async () => {
	stack.setFault("sonarr", { type: "status", status: 500, match: "calendar" });
	await renderApp("/calendar", { fakes: ["sonarr", "radarr"] });
	await selectEmptyDay();
	expect(await screen.findByText(/^Sonarr couldn't be read/)).toBeOnTheScreen();
	expect(screen.queryByText(EMPTY_DAY_TEXT)).not.toBeOnTheScreen();
});

test("opens the episode of an entry", async () => {
	const sonarr = stack.getService<FakeSonarr>("sonarr");
	const airsAt = new Date().toISOString();
	sonarr.addEpisode({ title: "Northbound", name: "Early Start", airsAt });
	await renderApp("/calendar", { fakes: ["sonarr"] });
	fireEvent.press(await screen.findByRole("button", { name: /Early Start/ }));
	expect(await screen.findByRole("heading", { name: "Early Start" })).toBeOnTheScreen();
});

test("starts the week on Sunday in the United States", async () => {
	setFirstWeekday(Weekday.SUNDAY);
	await renderApp("/calendar", { fakes: ["sonarr"] });
	const [firstDay] = await screen.findAllByRole("radio");
	expect(firstDay).toHaveAccessibleName(/^Sunday/);
});
