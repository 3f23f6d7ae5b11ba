import { screen } from "@testing-library/react-native";
import { addHangingInstance } from "../../../dev/testing/hanging-instance";
import { renderApp, stack } from "../../../dev/testing/render-app";

test("does not say that nobody is streaming while a second Tautulli has not answered", async () => {
	stack.reset({ itemCounts: { tautulli: 0 } });
	const { runtime } = await renderApp("/stats", { fakes: ["tautulli"] });
	await screen.findByText("Nobody is streaming right now.");

	await addHangingInstance(runtime, "tautulli", "Cabin");

	expect(await screen.findByText("Waiting for Cabin")).toBeOnTheScreen();
	expect(screen.queryByText("Nobody is streaming right now.")).toBeNull();
});
