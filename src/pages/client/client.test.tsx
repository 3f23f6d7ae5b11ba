import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { pickFile } from "~/platform/file-picker";
import { renderApp, stack } from "../../../dev/testing/render-app";
import { pressButton } from "../../../dev/testing/user-actions";

jest.mock("~/platform/file-picker", () => ({ pickFile: jest.fn() }));

const pressChoice = async (name: string) =>
	fireEvent.press(await screen.findByRole("radio", { name }));

function openClient(type: "qbittorrent" | "nzbget") {
	return renderApp((ids) => `/client/${ids[type]}`, { fakes: [type] });
}

function addTorrent() {
	return stack.downloads.add({ client: "qbittorrent", name: "example-image", sizeBytes: 9e9 });
}

function openDownload(downloadId: string) {
	return renderApp((ids) => `/download/${ids.qbittorrent}/${downloadId}`, {
		fakes: ["qbittorrent"],
	});
}

function mockPickedFile(name: string, content: string) {
	jest
		.mocked(pickFile)
		.mockResolvedValue({ status: "picked", name, bytes: new TextEncoder().encode(content) });
}

describe("client screen", () => {
	test("opens the instance's detail", async () => {
		await openClient("nzbget");
		await pressButton("NZBGet options");
		await pressButton("NZBGet status and settings");
		expect(await screen.findByText(/^Online · NZBGet \d/)).toBeOnTheScreen();
	});

	test("sets a preset speed limit", async () => {
		await openClient("nzbget");
		await pressButton(/Speed limit/);
		await pressChoice("2.0 MB/s");
		await waitFor(() => expect(stack.downloads.speedLimits.get("nzbget")).toBe(1_953 * 1024));
	});

	test("adds a chosen NZB file with a category", async () => {
		mockPickedFile("Café backup.nzb", "<nzb></nzb>");
		await openClient("nzbget");
		await pressButton("Add a download");
		await pressButton("Choose an .nzb file");
		await screen.findByText("Café backup.nzb");
		await pressChoice("linux");
		await pressButton("Add to NZBGet");
		await screen.findByText("Café backup");
		expect(stack.downloads.list("nzbget").at(-1)).toMatchObject({
			name: "Café backup",
			category: "linux",
		});
	});

	test("says that a torrent file does not fit a Usenet client", async () => {
		mockPickedFile("image.nzb", "d4:infodee");
		await openClient("nzbget");
		await pressButton("Add a download");
		await pressButton("Choose an .nzb file");
		expect(
			await screen.findByText("This is a torrent file, and NZBGet downloads from Usenet."),
		).toBeOnTheScreen();
	});

	test("keeps the link of a duplicate in its field", async () => {
		const link = `magnet:?xt=urn:btih:${addTorrent().id}&dn=example-image`;
		await openClient("qbittorrent");
		await pressButton("Add a download");
		fireEvent.changeText(await screen.findByLabelText("Magnet link or address"), link);
		await pressButton("Add to qBittorrent");
		expect(await screen.findByText("qBittorrent already has this download.")).toBeOnTheScreen();
		expect(screen.getByLabelText("Magnet link or address")).toHaveDisplayValue(link);
	});
});

describe("download detail", () => {
	test("changes the category", async () => {
		const torrent = addTorrent();
		await openDownload(torrent.id);
		await pressButton(/Category/);
		await pressChoice("music");
		await waitFor(() => expect(torrent.category).toBe("music"));
	});

	test("forces the start", async () => {
		const torrent = addTorrent();
		await openDownload(torrent.id);
		// Testing Library does not give the Android switch a role.
		fireEvent(await screen.findByLabelText("Force start"), "valueChange", true);
		await waitFor(() => expect(torrent.isForced).toBe(true));
	});

	test("disables changes while the device is offline", async () => {
		const { dependencies } = await openDownload(addTorrent().id);
		await screen.findByRole("button", { name: /Recheck files/ });
		act(() => dependencies.network.setConnected(false));
		expect(screen.getByRole("button", { name: "Pause" })).toBeDisabled();
		expect(screen.getByRole("button", { name: /Recheck files/ })).toBeDisabled();
		expect(screen.getByText("You're offline, so changes are switched off.")).toBeOnTheScreen();
	});

	test("says that a download is no longer in its client", async () => {
		await openDownload("0".repeat(40));
		expect(await screen.findByText("No longer in qBittorrent")).toBeOnTheScreen();
	});
});
