import { fireEvent, screen } from "@testing-library/react-native";
import { damagedValuesAtom } from "~/state/damaged-values";
import { launchRuntime } from "../../dev/testing/launch-runtime";
import { prepareDevice, renderColdStart } from "../../dev/testing/render-app";

async function prepareTruncatedInstances() {
	const { dependencies } = await prepareDevice({ fakes: ["sonarr", "radarr"] });
	const { settingsStore } = dependencies;
	settingsStore.set("instances", settingsStore.getString("instances")?.slice(0, -30) ?? "");
	return dependencies;
}

test("a launch with a truncated list of instances explains what is left", async () => {
	renderColdStart(await prepareTruncatedInstances());

	expect(await screen.findByText("You have 1 service now")).toBeOnTheScreen();
});

test("the acknowledgement is stored", async () => {
	const dependencies = await prepareTruncatedInstances();
	renderColdStart(dependencies);

	fireEvent.press(await screen.findByRole("button", { name: "Got it" }));

	const { store } = await launchRuntime(dependencies);
	expect(store.get(damagedValuesAtom)).toMatchObject([{ isAcknowledged: true }]);
});
