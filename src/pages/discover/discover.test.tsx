import { fireEvent, screen } from "@testing-library/react-native";
import { createDevOverrides } from "../../../dev/entry/dev-dependencies";
import { getCuratedTitle } from "../../../dev/fake-servers/catalog/catalog";
import { TEST_TMDB_TOKEN } from "../../../dev/test-logins";
import { renderApp, stack } from "../../../dev/testing/render-app";
import { pressButton } from "../../../dev/testing/user-actions";

async function submitToken(token: string) {
	const tmdb = { ...createDevOverrides(stack.url).tmdb, token: null };
	const app = await renderApp("/discover", { fakes: ["seerr"], overrides: { tmdb } });
	await pressButton("Enter TMDB token");
	fireEvent.changeText(await screen.findByLabelText("API Read Access Token or API Key"), token);
	await pressButton("Save");
	return app;
}

test("contacts TMDB only when a service can act on a title", async () => {
	await renderApp("/discover", { fakes: ["qbittorrent"] });
	expect(await screen.findByText("Connect a library or request service")).toBeOnTheScreen();
	expect(stack.listRequests("tmdb")).toEqual([]);
});

test("loads titles with the token that the user pastes", async () => {
	await submitToken(`Bearer ${TEST_TMDB_TOKEN}\n`);
	expect(await screen.findByText("No. 1 this week")).toBeOnTheScreen();
});

test("shows the notice that TMDB's terms require", async () => {
	await renderApp("/discover", { fakes: ["seerr"] });
	expect(
		await screen.findByText(
			"This application uses TMDB and the TMDB APIs but is not endorsed, certified, or otherwise approved by TMDB.",
		),
	).toBeOnTheScreen();
});

test("does not save a token that TMDB rejects", async () => {
	const { dependencies } = await submitToken("wrong");
	expect(await screen.findByText("TMDB didn't accept this token.")).toBeOnTheScreen();
	expect(await dependencies.secretStore.getSecret("tmdb.token")).toBeNull();
});

test("explains why a series without a TVDB id cannot be added", async () => {
	stack.setFault("tmdb", {
		type: "rewrite",
		rewrite: (body) => ({ ...(body as object), external_ids: {} }),
	});
	await renderApp(`/discover/series/${getCuratedTitle("series", "Glasshouse").tmdbId}`, {
		fakes: ["sonarr"],
	});
	expect(await screen.findByText(/TheTVDB doesn't list this series/)).toBeOnTheScreen();
	expect(screen.getByRole("button", { name: "Add to library" })).toBeDisabled();
});
