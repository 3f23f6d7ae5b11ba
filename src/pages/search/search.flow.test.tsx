import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { createFetchTransport } from "~/platform/transport/fetch-transport";
import type { FakeLidarr } from "../../../dev/fake-servers/lidarr/server";
import { setUpAdjustableClock } from "../../../dev/testing/adjustable-clock";
import { getLibrary } from "../../../dev/testing/fake-library";
import { findTile, openTileMenu } from "../../../dev/testing/library-screen";
import { nodeFetch, renderApp, stack } from "../../../dev/testing/render-app";
import { toggleSwitch } from "../../../dev/testing/switches";
import {
	navigateTo,
	pressButton,
	pressControl,
	pressElement,
} from "../../../dev/testing/user-actions";

async function typeTerm(text: string): Promise<void> {
	const field = await screen.findByRole("searchbox");
	await act(async () => fireEvent.changeText(field, text));
}

/** Presses the sheet's button, and waits until the sheet no longer hides the search field. */
async function submitAddSheet(instanceName: string): Promise<void> {
	await pressButton(`Add to ${instanceName}`);
	await screen.findByRole("searchbox");
}

describe("the add sheet", () => {
	test("remembers the choices of the last title added to an instance", async () => {
		await renderApp("/search?term=ocean", { fakes: ["radarr"] });
		await pressButton("Add The Silent Ocean to Radarr");
		await pressButton("Root folder");
		await pressControl("radio", "/archive/movies");
		await submitAddSheet("Radarr");

		await pressButton("Add Ocean's Edge to Radarr");

		expect(await screen.findByRole("button", { name: "Root folder" })).toHaveTextContent(
			/\/archive\/movies/,
		);
	});

	test("does not remember Monitor: Nothing", async () => {
		await renderApp("/search?term=ocean", { fakes: ["radarr"] });
		await pressButton("Add The Silent Ocean to Radarr");
		await pressButton("Monitor");
		await pressControl("radio", "Nothing");
		await submitAddSheet("Radarr");

		await pressButton("Add Ocean's Edge to Radarr");

		expect(await screen.findByRole("button", { name: "Monitor" })).toHaveTextContent(/This film/);
	});

	test("adds a movie to the instance selected in the sheet", async () => {
		await renderApp("/search?term=ocean", { fakes: ["radarr", "radarr4k"] });
		await pressButton("Add The Silent Ocean to Radarr");
		await pressControl("radio", "Radarr 4K");

		await submitAddSheet("Radarr 4K");

		expect(getLibrary(stack, "radarr4k").findByName("The Silent Ocean")).toBeDefined();
		expect(getLibrary(stack, "radarr").findByName("The Silent Ocean")).toBeUndefined();
	});

	test("adds a series with a tag and without season folders", async () => {
		await renderApp("/search?term=ocean", { fakes: ["sonarr"] });
		await pressButton("Add Ocean Avenue to Sonarr");
		await toggleSwitch("Season folders");
		await pressControl("checkbox", "family");

		await submitAddSheet("Sonarr");

		expect(getLibrary(stack, "sonarr").getByName("Ocean Avenue").addRequest).toMatchObject({
			seasonFolder: false,
			tags: [2],
		});
	});

	test("adds one album and monitors no other album of its artist", async () => {
		const { library } = stack.getService<FakeLidarr>("lidarr");
		const artist = library.getByName("Pylon Choir");
		const albumName = artist.items[0]?.name ?? "";
		library.deleteTitle(artist, false);
		await renderApp(`/search?term=${albumName}`, { fakes: ["lidarr"] });
		const albumGroup = within(await screen.findByLabelText("Lidarr albums"));
		await pressElement(await albumGroup.findByRole("button", { name: /^Add /, disabled: false }));

		await submitAddSheet("Lidarr");

		const monitoredAlbums = library
			.getByName("Pylon Choir")
			.items.filter(({ monitored }) => monitored);
		expect(monitoredAlbums.map(({ name }) => name)).toEqual([albumName]);
	});

	test("lists a movie in the Library although the response to its addition was lost", async () => {
		await renderApp("/search?term=ocean", { fakes: ["radarr"] });
		await pressButton("Add The Silent Ocean to Radarr");
		stack.setFault("radarr", { type: "lost_response", match: "POST /api/v3/movie" });
		await pressButton("Add to Radarr");
		expect(await screen.findByText("Already in Radarr")).toBeOnTheScreen();
		await pressButton("Close");

		await navigateTo("/library");
		await pressButton("Filter by name");
		await typeTerm("silent");

		expect(await findTile("The Silent Ocean")).toHaveProp("testID", "library-tile");
	});

	test("opens Add to another library on the instance that lacks the title", async () => {
		const { tmdbId } = getLibrary(stack, "radarr").getByName("Low Tide").catalog;
		await renderApp(`/discover/movie/${tmdbId}`, { fakes: ["radarr", "radarr4k"] });

		await pressButton("Add to another library");

		expect(await screen.findByRole("button", { name: "Add to Radarr 4K" })).toBeOnTheScreen();
	});
});

describe("a lookup without a response", () => {
	const clock = setUpAdjustableClock();

	/** Searches for "slow", and returns the request's signal once Radarr has received the request. */
	async function startHangingLookup(): Promise<RequestInit["signal"]> {
		stack.setFault("radarr", { type: "hang", match: "term=slow" });
		const signals: RequestInit["signal"][] = [];
		const recordingFetch: typeof fetch = (url, options) => {
			if (String(url).includes("term=slow")) signals.push(options?.signal);
			return nodeFetch(url, options);
		};
		await renderApp("/search?term=slow", {
			fakes: ["radarr"],
			overrides: { transport: createFetchTransport(recordingFetch, false) },
		});
		await waitFor(() => expect(JSON.stringify(stack.listRequests("radarr"))).toMatch("term=slow"));
		const [signal] = signals;
		expect(signal?.aborted).toBe(false);
		return signal;
	}

	test("cancels the lookup of a term that was replaced", async () => {
		const signal = await startHangingLookup();

		await typeTerm("ocean");

		await waitFor(() => expect(signal?.aborted).toBe(true));
	});

	test("stops waiting for a hanging lookup on Cancel", async () => {
		const signal = await startHangingLookup();
		// Cancel replaces the skeletons after `SLOW_LOOKUP_DELAY_MS`.
		await clock.fastForward(3_000);

		await pressButton("Cancel");

		expect(await screen.findByText("Search cancelled")).toBeOnTheScreen();
		expect(signal?.aborted).toBe(true);
	});
});

test("sends an indexer's release to the download client", async () => {
	await renderApp("/search?term=ocean", { fakes: ["prowlarr"] });
	await pressButton(/^Search indexers/);
	await pressButton(/^Send to download client: Ocean\.of\.Glass/);

	await pressButton("Send to download client");

	expect(await screen.findByText("Sent to the download client of Prowlarr")).toBeOnTheScreen();
	expect(stack.listRequests("prowlarr")).toContainEqual(
		expect.objectContaining({ method: "POST", path: "/api/v1/search" }),
	);
});

test("finds a title of the saved library while offline", async () => {
	const { dependencies } = await renderApp("/library", { fakes: ["radarr"] });
	await findTile("Copper Sky");
	stack.setFault("radarr", { type: "reset" });
	await act(async () => dependencies.network.setConnected(false));

	await pressButton("Search");
	await typeTerm("salt and ember");

	expect(await screen.findByLabelText("In your library")).toHaveTextContent(/Salt & Ember/);
});

test("opens the title of an IMDb link inside a sentence", async () => {
	const { tmdbId } = getLibrary(stack, "radarr").getByName("Neon Mile").catalog;
	await renderApp("/search", { fakes: ["radarr"] });

	await typeTerm(`Tonight? https://m.imdb.com/title/tt9${tmdbId}/?ref_=x`);

	expect(await screen.findByRole("heading", { name: "Neon Mile" })).toBeOnTheScreen();
});

test("drops the In library mark when a slow delete ends", async () => {
	let finishDelete = () => {};
	const deleteGate = new Promise<void>((resolve) => {
		finishDelete = resolve;
	});
	const fetchWithSlowDelete: typeof fetch = async (url, options) => {
		if (options?.method === "DELETE") await deleteGate;
		return nodeFetch(url, options);
	};
	await renderApp("/library", {
		fakes: ["radarr"],
		overrides: { transport: createFetchTransport(fetchWithSlowDelete, false) },
	});
	await openTileMenu("Copper Sky");
	await pressButton("Delete from Radarr");
	await screen.findByText("What will happen");
	await pressButton("Delete from Radarr");
	await waitFor(() => expect(screen.queryByText("What will happen")).not.toBeOnTheScreen());
	await navigateTo("/search?term=copper sky");
	expect(await screen.findByRole("button", { name: "In library" })).toHaveTextContent(
		/Copper Sky.*In library$/,
	);

	finishDelete();

	expect(await screen.findByRole("button", { name: "Add Copper Sky to Radarr" })).toBeOnTheScreen();
	expect(getLibrary(stack, "radarr").findByName("Copper Sky")).toBeUndefined();
});

test("leads from the Library's plus button to Discover with one further tap", async () => {
	await renderApp("/library", { fakes: ["radarr"] });
	await pressButton("Add a title");

	await pressButton("Browse Discover");

	expect(await screen.findByRole("heading", { name: "Discover" })).toBeOnTheScreen();
});
