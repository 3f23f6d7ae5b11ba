import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { router } from "expo-router";
import { renderApp, stack } from "../../../dev/testing/render-app";
import { pressButton } from "../../../dev/testing/user-actions";

function listRequestPaths(name: "radarr" | "prowlarr", method: string, prefix: string) {
	return stack
		.listRequests(name)
		.filter((request) => request.method === method && request.path.startsWith(prefix))
		.map(({ path }) => path);
}

async function openAddSheet(title: string) {
	fireEvent.press(await screen.findByRole("button", { name: `Add ${title} to Radarr` }));
	return screen.findByRole("button", { name: "Add to Radarr" });
}

test("queries Prowlarr only on submit", async () => {
	await renderApp("/search", { fakes: ["radarr", "prowlarr"] });
	fireEvent.changeText(await screen.findByRole("searchbox"), "  ocean\n");
	await screen.findByText("The Silent Ocean");
	expect(listRequestPaths("prowlarr", "GET", "/api/v1/search")).toEqual([]);

	fireEvent(screen.getByRole("searchbox"), "submitEditing");
	await screen.findByRole("button", { name: /: Ocean\.of\.Glass/ });
	expect(listRequestPaths("prowlarr", "GET", "/api/v1/search")).toEqual([
		expect.stringContaining("query=ocean&"),
	]);
});

test("shows one source's results while another has not answered", async () => {
	stack.setFault("sonarr", { type: "hang", match: "lookup" });
	await renderApp("/search?term=ocean", { fakes: ["sonarr", "radarr"] });
	expect(await screen.findByText("The Silent Ocean")).toBeOnTheScreen();
	const pendingGroup = within(screen.getByLabelText("Sonarr"));
	expect(pendingGroup.queryByText("Ocean Avenue")).not.toBeOnTheScreen();
	expect(await pendingGroup.findByRole("button", { name: "Cancel" })).toBeOnTheScreen();
});

test("adds a title once on a double tap", async () => {
	await renderApp("/search?term=ocean", { fakes: ["radarr"] });
	const addButton = await openAddSheet("The Silent Ocean");
	fireEvent.press(addButton);
	fireEvent.press(addButton);
	await waitFor(() => expect(screen.getAllByText("In library")).toHaveLength(3));
	expect(listRequestPaths("radarr", "POST", "/api/v3/movie")).toHaveLength(1);
});

test("shows the server's validation message", async () => {
	const body = JSON.stringify([{ propertyName: "Path", errorMessage: "Folder is not writable" }]);
	stack.setFault("radarr", { type: "status", status: 400, body, match: "POST /api/v3/movie" });
	await renderApp("/search?term=ocean", { fakes: ["radarr"] });
	fireEvent.press(await openAddSheet("The Silent Ocean"));
	expect((await screen.findAllByText("Folder is not writable"))[0]).toBeOnTheScreen();
});

test("shows the failure of a repeated indexer search", async () => {
	const { runtime } = await renderApp("/search?term=ocean", { fakes: ["prowlarr"] });
	await pressButton(/^Search indexers/);
	await screen.findByRole("button", { name: /: Ocean\.of\.Glass/ });
	// A submit repeats only a search whose results are stale.
	await runtime.queryClient.invalidateQueries({ refetchType: "none" });
	stack.setFault("prowlarr", { type: "status", status: 500, match: "/search" });

	fireEvent(screen.getByRole("searchbox"), "submitEditing");

	expect(await screen.findByText("Server error")).toBeOnTheScreen();
});

test("searches for the term of a link that arrives while the screen is open", async () => {
	await renderApp("/search?term=night", { fakes: ["radarr"] });
	await screen.findByDisplayValue("night");
	act(() => router.navigate("/search?term=ocean"));
	expect(await screen.findByText("The Silent Ocean")).toBeOnTheScreen();
});
