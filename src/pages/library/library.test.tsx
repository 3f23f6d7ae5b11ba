import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import type { FakeListenarr } from "../../../dev/fake-servers/listenarr/server";
import type { FakeRadarr } from "../../../dev/fake-servers/radarr/server";
import { renderApp, stack } from "../../../dev/testing/render-app";

test("offers to connect a service for a segment without one", async () => {
	await renderApp("/library", { fakes: ["radarr"] });
	fireEvent.press(await screen.findByRole("tab", { name: "TV" }));
	expect(await screen.findByLabelText("Connect Sonarr")).toBeOnTheScreen();
});

test("opens a link to one instance's missing titles", async () => {
	await renderApp(({ radarr4k }) => `/library?instanceId=${radarr4k}&filter=missing`, {
		fakes: ["sonarr", "radarr", "radarr4k"],
	});
	expect(await screen.findByLabelText(/^Meridian,/)).toBeOnTheScreen();
	expect(screen.getByLabelText("Filter: Radarr 4K")).toBeOnTheScreen();
	expect(screen.getByRole("radio", { name: "Missing 1" })).toBeChecked();
	expect(screen.getByText("1 film")).toBeOnTheScreen();
});

test("lists the other instance's titles and names the one that failed", async () => {
	stack.setFault("radarr", { type: "status", status: 401 });
	await renderApp("/library", { fakes: ["radarr", "radarr4k"] });
	expect(await screen.findByLabelText(/^Aurora Run,/)).toBeOnTheScreen();
	expect(screen.getByText("Radarr: Authentication failed")).toBeOnTheScreen();
});

test("does not say that nothing is missing while one instance has failed", async () => {
	for (const { item } of stack.getService<FakeRadarr>("radarr4k").library.listItems())
		item.hasFile = true;
	stack.setFault("radarr", { type: "status", status: 500, match: "GET /api/v3/movie" });
	await renderApp("/library?filter=missing", { fakes: ["radarr", "radarr4k"] });
	expect(await screen.findByText("This may be incomplete")).toBeOnTheScreen();
	expect(screen.queryByText("Nothing is missing")).not.toBeOnTheScreen();
});

test("shows the library's entry while the detail loads", async () => {
	stack.setFault("radarr", { type: "hang", match: "GET /api/v3/movie/" });
	await renderApp("/library", { fakes: ["radarr"] });
	fireEvent.press(await screen.findByLabelText(/^Copper Sky,/));
	expect(await screen.findByLabelText("Monitored on Radarr")).toBeChecked();
});

test("unmonitors an audiobook from its tile's menu", async () => {
	await renderApp("/library", { fakes: ["listenarr"] });
	fireEvent(await screen.findByLabelText(/^Signal Fires,/), "longPress");
	fireEvent.press(await screen.findByLabelText("Stop monitoring"));
	const book = stack.getService<FakeListenarr>("listenarr").library.getByName("Signal Fires");
	await waitFor(() => expect(book.monitored).toBe(false));
});

test("lists an album's tracks when it is expanded", async () => {
	await renderApp(({ lidarr }) => `/title/${lidarr}/2`, { fakes: ["lidarr"] });
	fireEvent.press(await screen.findByLabelText(/^Electric Kingdom,/));
	expect(await screen.findAllByText(/^No file · /)).toHaveLength(8);
});

test("says that a link to a deleted title leads nowhere", async () => {
	await renderApp(({ radarr }) => `/title/${radarr}/9999`, { fakes: ["radarr"] });
	expect(await screen.findByText("Nothing here")).toBeOnTheScreen();
});
