import { fireEvent, screen } from "@testing-library/react-native";
import { createDevOverrides } from "../../../dev/entry/dev-dependencies";
import { getCuratedTitle } from "../../../dev/fake-servers/catalog/catalog";
import { renderApp, stack } from "../../../dev/testing/render-app";

test("opens the details of a request without a TMDB token", async () => {
	const tmdb = { ...createDevOverrides(stack.url).tmdb, token: null };
	await renderApp("/requests", { fakes: ["seerr"], overrides: { tmdb } });
	fireEvent.press(await screen.findByRole("link", { name: /Marigold/ }));
	expect(await screen.findByText(getCuratedTitle("film", "Marigold").overview)).toBeOnTheScreen();
});
