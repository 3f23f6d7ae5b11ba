import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderApp, stack } from "../../../dev/testing/render-app";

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
