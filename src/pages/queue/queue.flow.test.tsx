import { screen, waitFor } from "@testing-library/react-native";
import { createFetchTransport } from "~/platform/transport/fetch-transport";
import type { FakeRadarr } from "../../../dev/fake-servers/radarr/server";
import type { FakeInstanceName } from "../../../dev/test-logins";
import { getFakeDownload, listRemovals } from "../../../dev/testing/fake-downloads";
import {
	findQueueRow,
	getQueueRow,
	openRowMenu,
	pressQueueRow,
} from "../../../dev/testing/queue-screen";
import { pullToRefresh } from "../../../dev/testing/refresh";
import { nodeFetch, renderApp, stack } from "../../../dev/testing/render-app";
import { fillField, pressButton, pressControl } from "../../../dev/testing/user-actions";

async function waitForRowText(title: RegExp, expectedText: RegExp): Promise<void> {
	await waitFor(() => expect(getQueueRow(title)).toHaveTextContent(expectedText));
}

/** Resolves when the client has received the button's request. */
async function pressWhileClientHangs(client: FakeInstanceName, buttonName: string): Promise<void> {
	stack.setFault(client, { type: "hang" });
	const requestCount = stack.listRequests(client).length;
	await pressButton(buttonName);
	await waitFor(() => expect(stack.listRequests(client).length).toBeGreaterThan(requestCount));
}

describe("with Sonarr and qBittorrent", () => {
	beforeEach(async () => {
		await renderApp("/queue", { fakes: ["sonarr", "qbittorrent"] });
		await findQueueRow(/^debian/);
		await findQueueRow(/^Static City/);
	});

	test("leaves seeding torrents out of Active", () => {
		expect(screen.queryByText(/ubuntu/i)).not.toBeOnTheScreen();
	});

	test("offers to connect the client of an unjoined row", async () => {
		await openRowMenu(/^Static City/);
		expect(screen.getByRole("button", { name: "Connect Seedbox to pause" })).toBeOnTheScreen();
	});

	test("finds a pack by the season that its row shows", async () => {
		await pressButton("Filter by name");
		await fillField("Filter downloads", "Season 1");
		expect(screen.getByTestId("queue-row")).toHaveTextContent(/^Northbound/);
	});
});

describe("a selection from two clients", () => {
	beforeEach(async () => {
		await renderApp("/queue", { fakes: ["radarr", "qbittorrent", "sabnzbd"] });
		await findQueueRow(/^debian/);
		await findQueueRow(/^Rocky/);
		await waitForRowText(/^Whiteout/, /Radarr · qBittorrent/);
		await openRowMenu(/^Ocean of Glass/);
		await pressButton("Select");
		await pressQueueRow(/^Whiteout/);
	});

	test("deletes the data of a selection after a second confirmation", async () => {
		await pressButton("Remove");
		await pressControl("checkbox", /^Also delete the data/);
		await pressButton("Remove and delete files");
		expect(await screen.findByRole("button", { name: "Delete files" })).toBeOnTheScreen();
		expect(listRemovals(stack)).toEqual([]);

		await pressButton("Delete files");
		await screen.findByText("Removed");
		expect(listRemovals(stack).sort()).toEqual([
			["Ocean", true],
			["Whiteout", true],
		]);
	});

	test("a removal that one client refuses counts the removed rows and keeps the others tracked", async () => {
		stack.setFault("qbittorrent", { type: "status", status: 500, match: "torrents/delete" });
		await pressButton("Remove");
		await pressButton(/^Remove/);

		expect(await screen.findByText("1 of 2 removed")).toBeOnTheScreen();
		expect(screen.getByText(/^qBittorrent: /)).toBeOnTheScreen();
		await waitForRowText(/^Whiteout/, /Radarr · qBittorrent/);
	});
});

test("Stop tracking leaves the torrent in its client", async () => {
	await renderApp("/queue", { fakes: ["radarr", "qbittorrent"] });
	await findQueueRow(/^debian/);
	await waitForRowText(/^Whiteout/, /Radarr/);
	await openRowMenu(/^Whiteout/);
	await pressButton("Stop tracking, keep seeding");

	expect(await screen.findByText("No longer tracked")).toBeOnTheScreen();
	await waitFor(() => expect(getQueueRow(/^Whiteout/)).not.toHaveTextContent(/Radarr/));
	expect(stack.downloads.removals).toEqual([]);
});

describe("pausing", () => {
	test("Pause all shows no notice of a paused client while it waits for the answer", async () => {
		await renderApp("/queue", { fakes: ["sabnzbd"] });
		await screen.findByText(/^1 running/);

		await pressWhileClientHangs("sabnzbd", "Pause all");

		await waitForRowText(/^Ocean/, /Paused/);
		expect(screen.queryByText(/SABnzbd is paused/)).not.toBeOnTheScreen();
	});

	test("a pause without an answer is not confirmed until the client is read", async () => {
		// From the pause until `hasRecovered`, a gateway replaces each of Deluge's responses with a 504.
		const torrent = getFakeDownload(stack, "openSUSE");
		let hasRecovered = false;
		const transport = createFetchTransport(async (url, init) => {
			const response = await nodeFetch(url, init);
			const isLost = torrent.state === "paused" && !hasRecovered;
			return isLost ? new Response(null, { status: 504 }) : response;
		}, false);
		await renderApp("/queue", { fakes: ["deluge"], overrides: { transport } });
		await openRowMenu(/^openSUSE/);
		await pressButton("Pause");
		await waitForRowText(/^openSUSE/, /Not confirmed/);

		hasRecovered = true;
		await pullToRefresh();
		await waitFor(() => expect(getQueueRow(/^openSUSE/)).not.toHaveTextContent(/Not confirmed/));
		expect(getQueueRow(/^openSUSE/)).toHaveTextContent(/Paused/);
	});
});

describe("fixing a download", () => {
	test("says that a retry has started before the client answers", async () => {
		await renderApp("/queue", { fakes: ["qbittorrent"] });
		await pressQueueRow(/^Whiteout/);

		await pressWhileClientHangs("qbittorrent", "Retry the download");

		expect(await screen.findByText("Waiting for qBittorrent to try again")).toBeOnTheScreen();
	});

	test("blocklisting a Usenet job keeps its files", async () => {
		const paths = stack.downloads.listFilePaths(getFakeDownload(stack, "Salt"));
		await renderApp("/queue", { fakes: ["radarr", "sabnzbd"] });
		await findQueueRow(/^Rocky/);
		await pressQueueRow(/^Salt & Ember/);
		await pressButton("Blocklist and search again");
		await pressButton(/^Remove/);

		expect(await screen.findByText("Blocklisted. Searching for a replacement")).toBeOnTheScreen();
		expect(stack.getService<FakeRadarr>("radarr").activity.blocklist.size).toBe(1);
		expect(paths.filter((path) => stack.disk.hasFile(path))).toEqual(paths);
	});

	test("a recheck of missing files asks first", async () => {
		const torrent = stack.downloads.add({
			client: "qbittorrent",
			name: "unmounted",
			sizeBytes: 9e9,
			downloadedBytes: 9e9,
			state: "failed",
			problem: "missing_files",
		});
		await renderApp("/queue", { fakes: ["qbittorrent"] });
		await pressQueueRow(/^unmounted/);
		await pressButton("Recheck the files");
		expect(await screen.findByText(/Is the disk connected\?/)).toBeOnTheScreen();
		expect(torrent.problem).toBe("missing_files");

		await pressButton("Recheck the files");
		await waitFor(() => expect(torrent.problem).toBeNull());
	});

	test("resumes an encrypted job with its password", async () => {
		const job = stack.downloads.add({
			client: "sabnzbd",
			name: "locked",
			sizeBytes: 9e9,
			state: "paused",
			problem: "encrypted",
		});
		await renderApp("/queue?view=problems", { fakes: ["sabnzbd"] });
		await pressQueueRow(/^locked/);
		await pressButton("Enter the password");
		await fillField("Password", "open sesame");
		await pressButton("Save the password");
		await waitFor(() => expect(job).toMatchObject({ password: "open sesame", problem: null }));
	});
});

describe("Problems", () => {
	test("lists a failing tracker once for all clients, and shows its torrents", async () => {
		await renderApp("/problems", { fakes: ["transmission", "deluge"] });
		expect(await screen.findByText(/^2 torrents can't reach this tracker/)).toBeOnTheScreen();
		await pressButton("Show torrents");

		await waitFor(() => expect(screen.getAllByTestId("seeding-row").length).toBe(2));
		for (const row of screen.getAllByTestId("seeding-row")) {
			expect(row).toHaveTextContent(/saltmarsh/);
		}
	});

	test("explains an unregistered torrent", async () => {
		await renderApp("/problems", { fakes: ["qbittorrent"] });
		expect(
			await screen.findByText(/^driftwood\.example no longer lists this torrent/),
		).toBeOnTheScreen();
	});
});
