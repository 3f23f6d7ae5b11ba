import { act, screen, waitFor, within } from "@testing-library/react-native";
import { getLibrary } from "../../../dev/testing/fake-library";
import { pressTile } from "../../../dev/testing/library-screen";
import { pullToRefresh } from "../../../dev/testing/refresh";
import { renderApp, stack } from "../../../dev/testing/render-app";
import { pressButton, pressControl, pressElement } from "../../../dev/testing/user-actions";

function findMonitorSwitch(checked: boolean) {
	return screen.findByRole("switch", { name: "Monitored on Radarr", checked });
}

test("changes only the instance that the chips select", async () => {
	await renderApp(({ radarr }) => `/title/${radarr}/5`, { fakes: ["radarr", "radarr4k"] });
	await pressControl("radio", "Radarr 4K");
	await pressControl("switch", "Monitored on Radarr 4K");

	await waitFor(() =>
		expect(getLibrary(stack, "radarr4k").getByName("Meridian").monitored).toBe(false),
	);
	await pressControl("radio", "Radarr");
	expect(await findMonitorSwitch(true)).toBeOnTheScreen();
	expect(getLibrary(stack, "radarr").getByName("Meridian").monitored).toBe(true);
});

test("reverts a refused change and shows the server's reason", async () => {
	await renderApp(({ radarr }) => `/title/${radarr}/6`, { fakes: ["radarr"] });
	stack.setFault("radarr", {
		type: "status",
		status: 500,
		body: '{"message":"Database is locked"}',
		match: "PUT ",
	});
	await pressControl("switch", "Monitored on Radarr");

	expect(await screen.findByText(/Database is locked/)).toBeOnTheScreen();
	expect(await findMonitorSwitch(true)).toBeOnTheScreen();
});

test("unmonitors a season and monitors one of its episodes again", async () => {
	await renderApp(({ sonarr }) => `/title/${sonarr}/1`, { fakes: ["sonarr"] });
	await pressControl("switch", "Monitor Season 2");
	const episodeRow = await screen.findByRole("button", { name: "Dead Air" });
	await waitFor(() => expect(episodeRow).toHaveTextContent(/Dead Air.*Not monitored/));
	await pressElement(episodeRow);
	await pressControl("switch", "Monitor S02E08");

	const { items } = getLibrary(stack, "sonarr").getByName("Night Signal");
	await waitFor(() =>
		expect(
			items.filter((item) => item.seasonNumber === 2 && item.monitored).map(({ name }) => name),
		).toEqual(["Dead Air"]),
	);
});

test("follows a search from its outcome to the imported file", async () => {
	const { id } = getLibrary(stack, "radarr").getByName("Copper Sky");
	const { runtime } = await renderApp(({ radarr }) => `/title/${radarr}/${id}`, {
		fakes: ["radarr"],
	});
	const knownDownloads = new Set(stack.downloads.list());
	await pressButton("Search now");
	expect(await screen.findByText("Radarr grabbed 1 release")).toBeOnTheScreen();
	expect(await screen.findByText("Downloads")).toBeOnTheScreen();

	for (const download of stack.downloads.list())
		if (!knownDownloads.has(download)) download.state = "completed";
	// Only the polled queries are read here. The app must decide to read the title again.
	await act(() =>
		runtime.queryClient.refetchQueries({
			predicate: ({ observers }) => observers.some(({ options }) => options.refetchInterval),
		}),
	);
	expect(await screen.findByText(/On disk · Bluray-1080p/)).toBeOnTheScreen();
});

test("edits the quality profile and the tags", async () => {
	getLibrary(stack, "radarr").getByName("Low Tide").tags = [1];
	await renderApp(({ radarr }) => `/title/${radarr}/6`, { fakes: ["radarr"] });
	await pressButton(/^Quality profile/);
	await pressButton(/^Quality profile/);
	await pressControl("radio", "Ultra-HD");
	await pressControl("checkbox", "favorites");
	await pressControl("checkbox", "family");
	await pressButton("Save on Radarr");

	await waitFor(() => expect(screen.queryByText("Save on Radarr")).not.toBeOnTheScreen());
	const profileRow = await screen.findByRole("button", { name: /^Quality profile/ });
	await waitFor(() => expect(profileRow).toHaveTextContent(/^Quality profile.*Ultra-HD/));
	expect(getLibrary(stack, "radarr").getByName("Low Tide")).toMatchObject({
		qualityProfileId: 4,
		tags: [2],
	});
});

describe("deleting a title", () => {
	const FILES_OPTION_NAME = /^Also delete the files/;

	beforeEach(async () => {
		await renderApp("/library", { fakes: ["radarr"] });
		await pressTile("A Brief[^,]*");
		await pressButton("More actions");
		await pressButton("Delete from Radarr");
	});

	async function confirmFirstStep() {
		await pressControl("checkbox", FILES_OPTION_NAME);
		await pressButton("Continue");
	}

	test("does not preselect its files", async () => {
		expect(await screen.findByRole("checkbox", { name: FILES_OPTION_NAME })).not.toBeChecked();
	});

	test("deletes nothing after the first confirmation", async () => {
		await confirmFirstStep();
		await screen.findByRole("button", { name: "Delete title and files", disabled: false });
		expect(getLibrary(stack, "radarr").deletions).toEqual([]);
	});

	test("deletes its files after the second confirmation", async () => {
		await confirmFirstStep();
		await pressButton("Delete title and files");
		expect(await screen.findByText("Your server is deleting the files.")).toBeOnTheScreen();
		expect(getLibrary(stack, "radarr").deletions).toMatchObject([{ deletedFiles: true }]);
	});

	test("updates the Library without downloading it again", async () => {
		await confirmFirstStep();
		await pressButton("Delete title and files");
		await screen.findByText("Your server is deleting the files.");
		expect(await screen.findByText(/^23 films/)).toBeOnTheScreen();
		const listRequests = stack
			.listRequests("radarr")
			.filter(({ path }) => path === "/api/v3/movie");
		expect(listRequests).toHaveLength(1);
	});
});

test("shows a change as not confirmed until a read decides", async () => {
	await renderApp(({ radarr }) => `/title/${radarr}/6`, { fakes: ["radarr"] });
	await waitFor(() => expect(screen.getByTestId("file-card")).toHaveTextContent(/x264/));
	stack.setFault("radarr", { type: "lost_response", status: 504, match: "/api/v3/movie/" });
	await pressControl("switch", "Monitored on Radarr");
	const titleList = within(screen.getByTestId("title-list"));
	expect(await titleList.findByText("Not confirmed")).toBeOnTheScreen();
	expect(await screen.findByText("Radarr: Server error")).toBeOnTheScreen();

	stack.setFault("radarr", null);
	await pullToRefresh();
	await waitFor(() => expect(titleList.queryByText("Not confirmed")).not.toBeOnTheScreen());
	expect(await findMonitorSwitch(false)).toBeOnTheScreen();
});
