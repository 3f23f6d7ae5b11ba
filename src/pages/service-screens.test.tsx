import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { addInstance } from "~/queries/instances/instance-changes";
import { createDevOverrides } from "../../dev/entry/dev-dependencies";
import { getCuratedTitle } from "../../dev/fake-servers/catalog/catalog";
import type { FakeProwlarr } from "../../dev/fake-servers/prowlarr/server";
import type { FakeSeerr } from "../../dev/fake-servers/seerr/server";
import { addHangingInstance } from "../../dev/testing/hanging-instance";
import { renderApp, stack } from "../../dev/testing/render-app";
import { pressButton } from "../../dev/testing/user-actions";

const DECLINED_STATUS = 3;

describe("Requests", () => {
	test("declines a request only after confirmation", async () => {
		await renderApp("/requests", { fakes: ["seerr"] });
		const [request] = stack.getService<FakeSeerr>("seerr").requests;
		fireEvent.press(await screen.findByRole("button", { name: "Decline Marigold" }));
		const confirmation = await screen.findByRole("button", { name: "Decline request" });
		expect(request?.status).not.toBe(DECLINED_STATUS);
		fireEvent.press(confirmation);
		await waitFor(() => expect(request?.status).toBe(DECLINED_STATUS));
	});

	test("keeps a request usable when its title cannot be looked up", async () => {
		stack.setFault("seerr", { type: "status", status: 500, match: "/movie/" });
		await renderApp("/requests", { fakes: ["seerr"] });
		await screen.findAllByText(/^TMDB title \d+/);
		expect(screen.getAllByRole("button", { name: /^Approve TMDB title/ })[0]).toBeEnabled();
	});

	test("lists one instance's requests while another fails", async () => {
		const { runtime } = await renderApp("/requests", { fakes: ["seerr"] });
		const settings = {
			type: "seerr",
			name: "Cabin",
			baseUrl: stack.getUrl("seerr"),
			fallbackUrl: null,
			allowInsecure: false,
		} as const;
		await act(() =>
			addInstance(runtime, settings, { ...stack.getSecrets("seerr"), apiKey: "wrong" }),
		);
		expect(await screen.findByText("Cabin: Authentication failed")).toBeOnTheScreen();
		expect(await screen.findByRole("button", { name: "Approve Marigold" })).toBeEnabled();
	});

	test("opens the details of a request without a TMDB token", async () => {
		const tmdb = { ...createDevOverrides(stack.url).tmdb, token: null };
		await renderApp("/requests", { fakes: ["seerr"], overrides: { tmdb } });
		fireEvent.press(await screen.findByRole("link", { name: /Marigold/ }));
		expect(
			await screen.findByText(getCuratedTitle("movie", "Marigold").overview),
		).toBeOnTheScreen();
	});

	test("does not say All caught up while a second Seerr has not answered", async () => {
		stack.reset({ itemCounts: { seerr: 0 } });
		const { runtime } = await renderApp("/requests", { fakes: ["seerr"] });
		await screen.findByText("All caught up");

		await addHangingInstance(runtime, "seerr", "Cabin");

		expect(await screen.findByText("Waiting for Cabin")).toBeOnTheScreen();
		expect(screen.queryByText("All caught up")).toBeNull();
	});
});

describe("Stats", () => {
	test("offers the chart's 30 values as a list", async () => {
		await renderApp("/stats", { fakes: ["tautulli"] });
		const listButton = await screen.findByRole("button", { name: "View as list" });
		fireEvent.press(listButton);
		await screen.findByText("Plays per day");
		expect(screen.getAllByText(/^\d+ plays?$/)).toHaveLength(30);
	});

	test("does not say that nobody is streaming while a second Tautulli has not answered", async () => {
		stack.reset({ itemCounts: { tautulli: 0 } });
		const { runtime } = await renderApp("/stats", { fakes: ["tautulli"] });
		await screen.findByText("Nobody is streaming right now.");

		await addHangingInstance(runtime, "tautulli", "Cabin");

		expect(await screen.findByText("Waiting for Cabin")).toBeOnTheScreen();
		expect(screen.queryByText("Nobody is streaming right now.")).toBeNull();
	});
});

describe("Indexers", () => {
	test("disables only the selected indexer", async () => {
		await renderApp("/indexers", { fakes: ["prowlarr"] });
		const { indexers } = stack.getService<FakeProwlarr>("prowlarr");
		fireEvent(await screen.findByLabelText("Open Reel enabled"), "valueChange", false);
		await waitFor(() =>
			expect(indexers.filter(({ enable }) => !enable).map(({ name }) => name)).toEqual([
				"Open Reel",
				"Tidepool",
			]),
		);
	});

	test("keeps the finished results when Test all is cancelled", async () => {
		stack.setFault("prowlarr", { type: "hang", match: "Driftwood" });
		await renderApp("/indexers", { fakes: ["prowlarr"] });
		fireEvent.press(await screen.findByRole("button", { name: "Test all" }));
		await screen.findByText("Tested 4 of 5");
		fireEvent.press(screen.getByRole("button", { name: "Cancel" }));
		expect(await screen.findByText("Paused after failures")).toBeOnTheScreen();
		expect(screen.getAllByText("Test passed")).toHaveLength(4);
	});

	async function testAllIndexers() {
		await renderApp("/indexers", { fakes: ["prowlarr"] });
		await pressButton("Test all");
	}

	test("does not report an indexer as failed when Prowlarr cannot run its test", async () => {
		stack.setFault("prowlarr", { type: "status", status: 500, match: "Open Reel" });
		await testAllIndexers();
		expect(await screen.findByText("3 passed, 1 failed, 1 not tested")).toBeOnTheScreen();
	});

	test("keeps the outcome of Test all while one indexer is tested again", async () => {
		await testAllIndexers();
		await screen.findByText("4 passed, 1 failed");
		stack.setFault("prowlarr", { type: "hang", match: "POST" });
		await pressButton("Test Driftwood");
		await screen.findByText("Testing…");
		expect(screen.getByText("4 passed, 1 failed")).toBeOnTheScreen();
	});

	test("shows that an indexer is disabled after its test has passed", async () => {
		await renderApp("/indexers", { fakes: ["prowlarr"] });
		await pressButton("Test Open Reel");
		await screen.findByText("Test passed");
		fireEvent(screen.getByLabelText("Open Reel enabled"), "valueChange", false);
		expect(await screen.findByText("Its last test passed.")).toBeOnTheScreen();
		expect(screen.queryByText("Test passed")).toBeNull();
	});
});

describe("Subtitles", () => {
	test("asks for no subtitles with the id of a second Radarr", async () => {
		await renderApp((ids) => `/subtitles/${ids.radarr4k}/4`, {
			fakes: ["radarr", "radarr4k", "bazarr"],
		});
		expect(await screen.findByText("Bazarr isn't linked to Radarr 4K")).toBeOnTheScreen();
		expect(stack.listRequests("bazarr").filter(({ path }) => path.includes("radarrid"))).toEqual(
			[],
		);
	});

	test("shows the languages of an episode after its automatic search", async () => {
		await renderApp((ids) => `/subtitles/${ids.sonarr}/1`, { fakes: ["sonarr", "bazarr"] });
		fireEvent.press(await screen.findByText("Missing Spanish, German"));
		fireEvent.press(await screen.findByRole("button", { name: "Search automatically" }));
		expect(await screen.findByText("English, French, Spanish")).toBeOnTheScreen();
	});

	test("cancels a series' automatic search", async () => {
		await renderApp((ids) => `/subtitles/${ids.sonarr}/1`, { fakes: ["sonarr", "bazarr"] });
		stack.setFault("bazarr", { type: "hang", match: "PATCH" });
		fireEvent.press(await screen.findByRole("button", { name: "Search missing" }));
		fireEvent.press(await screen.findByRole("button", { name: "Cancel search" }));
		await waitFor(() =>
			expect(screen.getByRole("button", { name: "Search missing" })).not.toBeBusy(),
		);
	});
});
