import { screen, waitFor } from "@testing-library/react-native";
import { TRACKER_PASSKEY } from "../../../dev/fake-servers/download-records";
import { getFakeDownload } from "../../../dev/testing/fake-downloads";
import { pressQueueRow } from "../../../dev/testing/queue-screen";
import { renderApp, stack } from "../../../dev/testing/render-app";
import { toggleSwitch } from "../../../dev/testing/switches";
import { fillField, pressButton, pressControl } from "../../../dev/testing/user-actions";

function addExampleImage() {
	return stack.downloads.add({ client: "deluge", name: "example-image", sizeBytes: 9e9 });
}

describe("download detail", () => {
	beforeEach(async () => {
		const { id } = addExampleImage();
		await renderApp(({ deluge }) => `/download/${deluge}/${id}`, { fakes: ["deluge"] });
	});

	test("moves the download to the top of the queue", async () => {
		await pressButton(/^Queue position/);
		await pressButton("Move to the top");

		await waitFor(() => expect(stack.downloads.listQueue("deluge")[0]?.name).toBe("example-image"));
		await waitFor(() =>
			expect(screen.getByRole("button", { name: /^Queue position/ })).toHaveTextContent(/1 of 2/),
		);
	});

	test("skips one file", async () => {
		await pressControl("tab", "Files");
		await pressButton("README.txt, priority Normal");
		await pressControl("radio", /^Skip/);

		expect(
			await screen.findByRole("button", { name: "README.txt, priority Skip" }),
		).toBeOnTheScreen();
		await waitFor(() =>
			expect(getFakeDownload(stack, "example-image").filePriorities).toEqual({ 0: 4, 1: 0, 2: 4 }),
		);
	});

	test("sets the priority of a whole directory", async () => {
		await pressControl("tab", "Files");
		await pressButton("example-image, priority Normal");
		await pressControl("radio", "High");

		await waitFor(() =>
			expect(screen.getAllByRole("button", { name: /, priority High$/ }).length).toBe(4),
		);
		await waitFor(() =>
			expect(getFakeDownload(stack, "example-image").filePriorities).toEqual({ 0: 7, 1: 7, 2: 7 }),
		);
	});

	test("switches on sequential download", async () => {
		await toggleSwitch("Download in order");
		await waitFor(() => expect(getFakeDownload(stack, "example-image").isSequential).toBe(true));
	});

	test("renames the download", async () => {
		await pressButton("Rename");
		await fillField("Name", "renamed-image");
		await pressButton("Rename");
		await waitFor(() =>
			expect(stack.downloads.list("deluge").at(-1)?.contentName).toBe("renamed-image"),
		);
	});

	test("shows trackers without their passkey", async () => {
		await pressControl("tab", "Trackers");

		expect(await screen.findByText(/tracker\.example\.org/)).toBeOnTheScreen();
		const passkeyPattern = new RegExp(TRACKER_PASSKEY);
		const options = { includeHiddenElements: true };
		expect(screen.queryAllByText(passkeyPattern, options)).toEqual([]);
		expect(screen.queryAllByLabelText(passkeyPattern, options)).toEqual([]);
	});
});

test("returns to the client after a removal", async () => {
	addExampleImage();
	await renderApp(({ deluge }) => `/client/${deluge}`, { fakes: ["deluge"] });
	await pressQueueRow(/^example-image/);
	await pressButton("Remove");
	await pressButton("Remove");

	await waitFor(() => expect(stack.downloads.removals).toMatchObject([{ deletedData: false }]));
	expect(await screen.findByRole("button", { name: "Add a download" })).toBeOnTheScreen();
});

describe("a torrent's options", () => {
	const getTorrent = () => getFakeDownload(stack, "Perihelion");

	beforeEach(async () => {
		await renderApp(({ qbittorrent }) => `/download/${qbittorrent}/${getTorrent().id}`, {
			fakes: ["qbittorrent"],
		});
	});

	test("sets a share limit", async () => {
		await pressButton(/^Stop seeding at/);
		await pressControl("tab", "Custom");
		await fillField("Ratio", "10");
		await pressButton("Set the limit");
		await waitFor(() => expect(getTorrent().ratioLimit).toBe(10));
	});

	test("says when a share limit would delete the data", async () => {
		stack.downloads.shareLimitActions.set("qbittorrent", "remove_with_data");
		await pressButton(/^Stop seeding at/);
		await pressControl("tab", "Custom");
		await fillField("Ratio", "2");
		expect(
			await screen.findByText(/At the limit, qBittorrent removes it and deletes 57\.1 GB/),
		).toBeOnTheScreen();
	});

	test("moves the data after naming the cross-seeds that break", async () => {
		await pressButton(/^Location/);
		await fillField("Folder", "/data/archive");
		expect(await screen.findByText(/2 other torrents use the same files/)).toBeOnTheScreen();
		await pressButton("Move the files");
		await waitFor(() => expect(getTorrent().directory).toBe("/data/archive"));
	});

	test("creates a category", async () => {
		await pressButton(/^Category/);
		await pressButton("New category");
		await fillField("Name", "long-term");
		await pressButton("Create and use it");
		await waitFor(() => expect(getTorrent().category).toBe("long-term"));
	});

	test("limits the upload speed", async () => {
		await pressButton(/^Speed limits/);
		await pressControl("radio", "500 kB/s");
		await waitFor(() =>
			expect(screen.getByRole("button", { name: /^Speed limits/ })).toHaveTextContent(
				/↑ 500 kB\/s/,
			),
		);
	});
});
