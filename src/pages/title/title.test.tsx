import { screen, waitFor } from "@testing-library/react-native";
import { getDownloadsQuery, QUEUE_POLL_INTERVAL_MS } from "~/queries/queue/queue";
import { renderApp, stack } from "../../../dev/testing/render-app";

function listRequestPaths(name: "radarr" | "qbittorrent") {
	return stack.listRequests(name).map(({ path }) => path);
}

test("polls no download client for a title that is not in the queue", async () => {
	const { runtime, instanceIds } = await renderApp((ids) => `/title/${ids.radarr}/6`, {
		fakes: ["radarr", "qbittorrent"],
	});
	await screen.findByText(/^Imported/);
	const query = runtime.queryClient
		.getQueryCache()
		.find(getDownloadsQuery(runtime, instanceIds.qbittorrent));
	const intervals = query?.observers.map(({ options }) => options.refetchInterval) ?? [];
	expect(intervals).not.toContain(QUEUE_POLL_INTERVAL_MS);
});

test("reads the queue items of its own title", async () => {
	await renderApp((ids) => `/title/${ids.radarr}/6`, { fakes: ["radarr"] });
	await waitFor(() =>
		expect(listRequestPaths("radarr")).toContainEqual(
			expect.stringMatching(/queue\/details.*movieId=6/),
		),
	);
});

test("shows the download client of a title that is in the queue", async () => {
	await renderApp((ids) => `/title/${ids.sonarr}/1`, { fakes: ["sonarr", "qbittorrent"] });
	expect(await screen.findByText("Sonarr · qBittorrent")).toBeOnTheScreen();
	await waitFor(() =>
		expect(listRequestPaths("qbittorrent")).toContainEqual(expect.stringContaining("maindata")),
	);
});

test("requests the history without waiting for the detail", async () => {
	stack.setFault("radarr", { type: "hang", match: "GET /api/v3/movie/6" });
	await renderApp((ids) => `/title/${ids.radarr}/6`, { fakes: ["radarr"] });
	await waitFor(() =>
		expect(listRequestPaths("radarr")).toContainEqual(expect.stringContaining("/history")),
	);
});
