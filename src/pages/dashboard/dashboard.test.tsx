import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setInstanceEnabled } from "~/queries/instances/instance-changes";
import { invalidateResource } from "~/queries/invalidation";
import { isMissing } from "../../../dev/fake-servers/manager/library";
import type { FakeRadarr } from "../../../dev/fake-servers/radarr/server";
import { renderApp, stack } from "../../../dev/testing/render-app";

test("shows a manager's titles, missing titles, queue and warnings on its card", async () => {
	await renderApp("/", { fakes: ["radarr"] });
	const card = await screen.findByRole("button", { name: /^Radarr$/ });
	await waitFor(() =>
		expect(card).toHaveTextContent(/24 films.*5 missing · 3 in queue.*1 warning/),
	);
});

test("counts the missing episodes of Sonarr as Sonarr does", async () => {
	const items = stack.getService<FakeRadarr>("sonarr").library.listItems();
	const missingCount = items.filter(({ title, item }) => title.monitored && isMissing(item)).length;
	await renderApp("/", { fakes: ["sonarr"] });
	expect(
		await screen.findByText(new RegExp(`^${missingCount} episodes missing`)),
	).toBeOnTheScreen();
});

test("shows the queue count while the library is still loading", async () => {
	stack.setFault("radarr", { type: "hang", match: "GET /api/v3/movie" });
	await renderApp("/", { fakes: ["radarr"] });
	expect(await screen.findByText("3 in queue")).toBeOnTheScreen();
});

test("keeps the other cards live when one instance rejects its key", async () => {
	stack.setFault("sonarr", { type: "status", status: 401 });
	await renderApp("/", { fakes: ["sonarr", "seerr"] });
	expect(await screen.findByText("Authentication failed")).toBeOnTheScreen();
	expect(await screen.findByText("4 pending")).toBeOnTheScreen();
});

test("shows the banner and the age of the cached values when offline", async () => {
	const { dependencies } = await renderApp("/", { fakes: ["seerr"] });
	await screen.findByText("4 pending");
	act(() => dependencies.network.setConnected(false));
	expect(screen.getByText("You're offline")).toBeOnTheScreen();
	expect(screen.getByText("Cached just now")).toBeOnTheScreen();
});

test("states the cause of a health warning", async () => {
	await renderApp("/", { fakes: ["radarr"] });
	expect(await screen.findByText(/^Radarr: Indexers unavailable/)).toBeOnTheScreen();
});

test("keeps the health warning listed below two stuck downloads", async () => {
	await renderApp("/", { fakes: ["radarr"] });
	await screen.findByText("3 need you");
	expect(screen.getByText(/^Radarr: Indexers unavailable/)).toBeOnTheScreen();
});

test("shows one notice instead of a problem per instance when none is reachable", async () => {
	stack.setFault("seerr", { type: "reset" });
	stack.setFault("tautulli", { type: "reset" });
	await renderApp("/", { fakes: ["seerr", "tautulli"] });
	expect(await screen.findByText("Can't reach your server")).toBeOnTheScreen();
	expect(screen.queryByText(/need you/)).toBeNull();
});

test("enables a disabled instance from its detail", async () => {
	const { runtime, instanceIds } = await renderApp(({ seerr }) => `/instance/${seerr}`, {
		fakes: ["seerr"],
	});
	act(() => setInstanceEnabled(runtime, instanceIds.seerr, false));
	fireEvent.press(await screen.findByRole("button", { name: "Switch on" }));
	expect(await screen.findByText(/^Online/)).toBeOnTheScreen();
});

test("names an instance whose health cannot be read instead of saying that all is well", async () => {
	stack.setFault("prowlarr", { type: "status", status: 500, match: "/health" });
	await renderApp("/problems", { fakes: ["prowlarr"] });
	expect(await screen.findByText(/^Prowlarr couldn't be read/)).toBeOnTheScreen();
	expect(screen.queryByText("All is well")).toBeNull();
});

test("names the instance that the problems card waits for", async () => {
	stack.setFault("prowlarr", { type: "hang", match: "/health" });
	await renderApp("/", { fakes: ["prowlarr"] });
	expect(await screen.findByText("Waiting for Prowlarr")).toBeOnTheScreen();
	expect(screen.queryByText("All is well")).toBeNull();
});

test("marks a card's counts as cached when the library cannot be read again", async () => {
	const { runtime, instanceIds } = await renderApp("/", { fakes: ["radarr"] });
	await screen.findByText(/24 films/);
	stack.setFault("radarr", { type: "status", status: 500, match: "GET /api/v3/movie" });
	await invalidateResource(runtime, instanceIds.radarr, "titles");
	expect(await screen.findByText("Server error")).toBeOnTheScreen();
	expect(screen.getByText("Cached just now")).toBeOnTheScreen();
});

test("lists pending requests as a problem", async () => {
	await renderApp("/problems", { fakes: ["seerr"] });
	expect(await screen.findByRole("button", { name: "Review requests" })).toBeOnTheScreen();
});

test("starts an RSS sync from the instance's detail", async () => {
	await renderApp(({ radarr }) => `/instance/${radarr}`, { fakes: ["radarr"] });
	fireEvent.press(await screen.findByRole("button", { name: /RSS sync/ }));
	await waitFor(() =>
		expect(stack.getService<FakeRadarr>("radarr").commands).toMatchObject([
			{ body: { name: "RssSync" } },
		]),
	);
});

test("opens an episode from the calendar's upcoming list", async () => {
	await renderApp("/calendar?view=upcoming", { fakes: ["sonarr"] });
	fireEvent.press(await screen.findByRole("button", { name: /Dead Air/ }));
	expect(await screen.findByRole("heading", { name: "Dead Air" })).toBeOnTheScreen();
});
