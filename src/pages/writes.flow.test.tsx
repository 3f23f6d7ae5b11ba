import { screen, waitFor } from "@testing-library/react-native";
import { getLibrary } from "../../dev/testing/fake-library";
import { renderApp, stack } from "../../dev/testing/render-app";
import { pressButton, pressControl } from "../../dev/testing/user-actions";

test("the last of three taps on Monitored wins while Radarr is slow", async () => {
	const getMonitoredSwitch = () => screen.getByLabelText("Monitored on Radarr");
	await renderApp(({ radarr }) => `/title/${radarr}/5`, { fakes: ["radarr"] });
	await waitFor(() => expect(getMonitoredSwitch()).toBeChecked());
	stack.setFault("radarr", { type: "slow", delayMs: 1_000, match: "PUT " });
	for (const checked of [false, true, false]) {
		await pressControl("switch", "Monitored on Radarr");
		await screen.findByRole("switch", { name: "Monitored on Radarr", checked });
	}

	await waitFor(() =>
		expect(stack.listRequests("radarr").filter(({ method }) => method === "PUT")).toHaveLength(3),
	);
	await waitFor(() =>
		expect(getLibrary(stack, "radarr").getByName("Meridian").monitored).toBe(false),
	);
	expect(getMonitoredSwitch()).not.toBeChecked();
});

test("an approval whose response was lost leaves Pending", async () => {
	await renderApp("/requests", { fakes: ["seerr"] });
	await screen.findByLabelText("Marigold");
	stack.setFault("seerr", { type: "lost_response", status: 504, match: "/approve" });
	await pressButton("Approve Marigold");

	expect(await screen.findByText(/^No confirmation came from Seerr/)).toBeOnTheScreen();
	await waitFor(() => expect(screen.queryByLabelText("Marigold")).not.toBeOnTheScreen());
});
