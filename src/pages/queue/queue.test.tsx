import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { router } from "expo-router";
import * as rowText from "~/components/queue/row-text";
import { setInstanceEnabled } from "~/queries/instances/instance-changes";
import { getDownloadsQuery } from "~/queries/queue/queue";
import type { FakeRadarr } from "../../../dev/fake-servers/radarr/server";
import { renderApp, stack } from "../../../dev/testing/render-app";
import { pressButton } from "../../../dev/testing/user-actions";

const findDownload = (name: string) =>
	stack.downloads.list().find((download) => download.name.startsWith(name));

test("asks for a download service when none is connected", async () => {
	await renderApp("/queue", { fakes: ["prowlarr"] });
	expect(await screen.findByText("Connect a download service")).toBeOnTheScreen();
});

test("leads to Instances when the only client is switched off", async () => {
	const { runtime, instanceIds } = await renderApp("/queue", { fakes: ["deluge"] });
	act(() => setInstanceEnabled(runtime, instanceIds.deluge, false));
	await pressButton("Switch on Deluge in Instances");
	expect(await screen.findByLabelText("Use Deluge")).toBeOnTheScreen();
});

test("does not say that nothing is downloading while a client has not answered", async () => {
	stack.reset({ itemCounts: { deluge: 0 } });
	stack.setFault("transmission", { type: "status", status: 500 });
	await renderApp("/queue", { fakes: ["deluge", "transmission"] });
	await screen.findByText("Known speed");
	expect(screen.queryByText("Nothing is downloading")).toBeNull();
});

test("pauses a download from its menu", async () => {
	await renderApp("/queue", { fakes: ["deluge"] });
	await pressButton(/^Actions for openSUSE/);
	await pressButton("Pause");
	expect(await within(screen.getByTestId("queue-row")).findByText("Paused")).toBeOnTheScreen();
	await waitFor(() => expect(findDownload("openSUSE")?.state).toBe("paused"));
});

test("asks before a row's Resume starts a paused client", async () => {
	stack.downloads.setClientPaused("deluge", true);
	await renderApp("/queue", { fakes: ["deluge"] });
	await pressButton(/^Actions for openSUSE/);
	await pressButton("Resume");
	expect(await screen.findByText("Resume Deluge?")).toBeOnTheScreen();
	expect(stack.downloads.pausedClients.has("deluge")).toBe(true);
});

test("says that an unjoined download stays in its client", async () => {
	await renderApp("/queue", { fakes: ["sonarr"] });
	await pressButton(/^Actions for Static City/);
	await pressButton("Remove");
	expect(await screen.findByText(/It stays in Seedbox with its files/)).toBeOnTheScreen();
	expect(screen.getByRole("checkbox", { name: "Also delete the data" })).not.toBeChecked();
});

test("disables writes with the reason while offline", async () => {
	const { dependencies } = await renderApp("/queue", { fakes: ["deluge"] });
	await pressButton(/^Actions for openSUSE/);
	act(() => dependencies.network.setConnected(false));
	expect(screen.getByRole("button", { name: "Pause" })).toBeDisabled();
	expect(screen.getByRole("button", { name: "Remove" })).toBeDisabled();
	expect(screen.getAllByText("You're offline, so changes are switched off.")).toHaveLength(4);
});

test("filters the rows by text", async () => {
	await renderApp("/queue", { fakes: ["transmission"] });
	await screen.findByText(/^Fedora/);
	await pressButton("Filter by name");
	fireEvent.changeText(screen.getByLabelText("Filter downloads"), "freebsd 15");
	expect(screen.getByText(/^FreeBSD/)).toBeOnTheScreen();
	expect(screen.queryByText(/^Fedora/)).toBeNull();
});

test("pauses every selected download", async () => {
	await renderApp("/queue", { fakes: ["transmission", "deluge"] });
	await screen.findByText(/^Fedora/);
	await pressButton(/^Actions for openSUSE/);
	await pressButton("Select");
	await pressButton("Select all");
	await pressButton("Pause");
	await waitFor(() => expect(findDownload("Fedora")?.state).toBe("paused"));
	await waitFor(() => expect(findDownload("openSUSE")?.state).toBe("paused"));
});

test("a problem card starts its download's most likely fix", async () => {
	await renderApp("/problems", { fakes: ["radarr", "qbittorrent"] });
	await screen.findByText(/^Nobody is sending this torrent to qBittorrent/);
	await pressButton("Retry the download");
	await waitFor(() => expect(findDownload("Whiteout")?.state).toBe("downloading"));
});

test("polls every 5 s only while it is visible", async () => {
	const { runtime, instanceIds } = await renderApp("/queue", { fakes: ["deluge"] });
	await screen.findByText(/^openSUSE/);
	const query = runtime.queryClient
		.getQueryCache()
		.find(getDownloadsQuery(runtime, instanceIds.deluge));
	const listIntervals = () => query?.observers.map(({ options }) => options.refetchInterval);
	expect(listIntervals()).toContain(5000);
	act(() => router.push("/activity"));
	await waitFor(() => expect(listIntervals()).not.toContain(5000));
});

test("a poll renders only the rows that changed", async () => {
	const { runtime, instanceIds } = await renderApp("/queue", { fakes: ["transmission"] });
	await screen.findByText(/^FreeBSD/);
	const getRowStatus = jest.spyOn(rowText, "getRowStatus");
	const listRenderedNames = () => getRowStatus.mock.calls.map(([row]) => row.name.split("-")[0]);
	await act(() =>
		runtime.queryClient.refetchQueries(getDownloadsQuery(runtime, instanceIds.transmission)),
	);
	await waitFor(() => expect(listRenderedNames()).toContain("Fedora"));
	expect(listRenderedNames()).not.toContain("FreeBSD");
	getRowStatus.mockRestore();
});

test("Activity shows only the chosen event of the linked instance", async () => {
	await renderApp(({ radarr }) => `/activity?instanceId=${radarr}`, {
		fakes: ["sonarr", "radarr"],
	});
	fireEvent.press(await screen.findByRole("radio", { name: "Failed" }));
	expect((await screen.findAllByText(/^Failed · Radarr/)).length).toBeGreaterThan(0);
	expect(screen.queryByText(/^(Grabbed|Imported) · |· Sonarr/)).toBeNull();
});

test("manual import refuses two files for one movie", async () => {
	await renderApp("/queue?view=problems", { fakes: ["radarr"] });
	fireEvent.press(await screen.findByText("Salt & Ember"));
	await pressButton("Review and import");
	fireEvent.press(await screen.findByText("Not matched"));
	fireEvent.changeText(await screen.findByLabelText("Filter your library"), "salt ember");
	fireEvent.press(await screen.findByText("Salt & Ember"));
	expect(await screen.findByRole("button", { name: "Import 2 files" })).toBeDisabled();
});

test("an import that ends in the background closes no other screen", async () => {
	await renderApp("/queue?view=problems", { fakes: ["radarr"] });
	fireEvent.press(await screen.findByText("Salt & Ember"));
	await pressButton("Review and import");
	fireEvent.press(await screen.findByRole("button", { name: "Import 1 file" }));
	await pressButton("Continue");
	await pressButton("Import and delete 1 file");
	await waitFor(() => expect(stack.getService<FakeRadarr>("radarr").commands).toHaveLength(1));
	act(() => router.push("/activity"));
	await screen.findByText("Imported 1 file");
	expect(screen.getByRole("radio", { name: "Grabbed" })).toBeOnTheScreen();
});
