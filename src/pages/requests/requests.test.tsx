import { fireEvent, screen } from "@testing-library/react-native";
import { createDevOverrides } from "../../../dev/entry/dev-dependencies";
import { getCuratedTitle } from "../../../dev/fake-servers/catalog/catalog";
import { addHangingInstance } from "../../../dev/testing/hanging-instance";
import { renderApp, stack } from "../../../dev/testing/render-app";

test("opens the details of a request without a TMDB token", async () => {
	const tmdb = { ...createDevOverrides(stack.url).tmdb, token: null };
	await renderApp("/requests", { fakes: ["seerr"], overrides: { tmdb } });
	fireEvent.press(await screen.findByRole("link", { name: /Marigold/ }));
	expect(await screen.findByText(getCuratedTitle("movie", "Marigold").overview)).toBeOnTheScreen();
});

test("does not say All caught up while a second Seerr has not answered", async () => {
	stack.reset({ itemCounts: { seerr: 0 } });
	const { runtime } = await renderApp("/requests", { fakes: ["seerr"] });
	await screen.findByText("All caught up");

	await addHangingInstance(runtime, "seerr", "Cabin");

	expect(await screen.findByText("Waiting for Cabin")).toBeOnTheScreen();
	expect(screen.queryByText("All caught up")).toBeNull();
});
