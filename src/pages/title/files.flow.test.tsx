import { screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { waitForSheetText } from "../../../dev/testing/containers";
import { addBlockedImport } from "../../../dev/testing/fake-downloads";
import { getLibrary } from "../../../dev/testing/fake-library";
import { renderApp, stack } from "../../../dev/testing/render-app";
import {
	pressButton,
	pressControl,
	pressElement,
	pressText,
} from "../../../dev/testing/user-actions";

const LOW_TIDE_PATH = "/data/movies/Low Tide/Low Tide (2020) Bluray-1080p.mkv";

async function openMovie(titleId = 6) {
	await renderApp(({ radarr }) => `/title/${radarr}/${titleId}`, { fakes: ["radarr"] });
}

async function openSeries() {
	await renderApp(({ sonarr }) => `/title/${sonarr}/1`, { fakes: ["sonarr"] });
}

async function openEpisode(episodeId: number) {
	await renderApp(({ sonarr }) => `/episode/${sonarr}/1/${episodeId}`, { fakes: ["sonarr"] });
}

test("shows a file's streams, formats and path", async () => {
	await openMovie();
	await pressElement(await screen.findByTestId("file-card"));
	await waitForSheetText(
		/x264 · 1920x800.*DTS 5\.1.*English, French, Spanish.*LUMEN.*Tier 1 group · Score \+1,650.*\/data\/movies\/Low Tide\//,
	);
});

describe("deleting a movie's file", () => {
	beforeEach(async () => {
		await openMovie();
		await pressElement(await screen.findByTestId("file-card"));
		await pressButton("Delete file");
	});

	test("says that it can be downloaded again", async () => {
		await waitForSheetText(/Radarr can download it again/);
	});

	test("deletes nothing after the first confirmation", async () => {
		await pressButton("Continue");
		await screen.findByRole("button", { name: "Delete 1 file", disabled: false });
		expect(stack.disk.hasFile(LOW_TIDE_PATH)).toBe(true);
	});
});

test("deletes the files of one season only", async () => {
	const otherPaths = stack.disk.listFiles("/data/tv/Night Signal/Season 2");
	await openSeries();
	await pressButton(/^Season 2, /);
	await pressButton("Actions for Season 1");
	await pressButton("Delete files");
	await pressButton("Continue");
	await pressButton("Delete 8 files");
	expect(await screen.findByText("Deleted 8 files")).toBeOnTheScreen();
	expect(stack.disk.listFiles("/data/tv/Night Signal")).toEqual(otherPaths);
});

test("moves a movie to another root folder", async () => {
	await openMovie();
	await pressButton("More actions");
	await pressButton("Edit");
	await pressButton(/^Root folder/);
	await pressControl("radio", /^\/archive\/movies/);
	await pressButton("Save on Radarr");
	expect(await screen.findByText("Saved Low Tide on Radarr")).toBeOnTheScreen();
	expect(stack.disk.listFiles("/archive/movies/Low Tide")).toHaveLength(1);
});

test("renames a file to the name in the preview", async () => {
	await openMovie(12);
	await pressButton("More actions");
	await pressButton("Rename files");
	await waitForSheetText(/Neon Mile \(2022\) Bluray-1080p\.mkv/);
	await pressButton("Rename 1 file");
	expect(await screen.findByText("Renamed 1 file")).toBeOnTheScreen();
	expect(stack.disk.hasFile("/data/movies/Neon Mile/Neon Mile (2022) Bluray-1080p.mkv")).toBe(true);
});

describe("an episode", () => {
	/** An image view downloads its source natively, so the sources stand for the requests. */
	function listThirdPartyImageUrls(): string[] {
		return screen
			.UNSAFE_queryAllByType(Image)
			.map(({ props }) => String(props.source.uri))
			.filter((url) => url.includes("/artwork/"));
	}

	test("opens from its series and shows only its own history", async () => {
		await openSeries();
		await pressText("Skip Zone");
		await screen.findByRole("heading", { name: "Skip Zone" });
		const releaseNames = await screen.findAllByText(/^Night\.Signal\./);
		expect(releaseNames.length).toBe(2);
		for (const releaseName of releaseNames) expect(releaseName).toHaveTextContent(/S02E06/);
	});

	test("leads from the end of a season to the next one", async () => {
		await openEpisode(8);
		await pressButton("Next: S02E01");
		expect(await screen.findByRole("heading", { name: "Sign On" })).toBeOnTheScreen();
	});

	test("loads its still from a third party only on request", async () => {
		await openEpisode(8);
		await screen.findByRole("button", { name: "Next: S02E01" });
		expect(listThirdPartyImageUrls()).toEqual([]);
		await pressButton("Show the still from TheTVDB");
		expect(listThirdPartyImageUrls().length).toBeGreaterThan(0);
	});

	test("shows its absolute number in an anime series", async () => {
		getLibrary(stack, "sonarr").getByName("Night Signal").settings = { seriesType: "anime" };
		await openEpisode(10);
		expect(await screen.findByText("Night Signal · S02E02 · No. 10")).toBeOnTheScreen();
	});
});

test("a manual import warns when a corrected quality is worse than the file that it deletes", async () => {
	const download = addBlockedImport(stack);
	await renderApp(({ sonarr }) => `/import/${sonarr}/${download.id}`, { fakes: ["sonarr"] });
	const qualityButtons = await screen.findAllByRole("button", {
		name: "Quality: WEBDL-1080p",
		disabled: false,
	});
	const lastButton = qualityButtons.at(-1);
	if (!lastButton) throw new Error("qualityButtons is empty");
	await pressElement(lastButton);
	await pressControl("radio", "HDTV-720p");
	expect(await screen.findByText(/^Not an upgrade/)).toBeOnTheScreen();
	await pressButton("Import 1 file");
	await waitForSheetText(
		/Not an upgrade.*The file you have is deleted.*The file you didn't select is deleted/,
	);
});
