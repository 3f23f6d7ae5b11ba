import { screen, waitFor } from "@testing-library/react-native";
import { readOpenedFile } from "~/platform/opened-file";
import type { FakeInstanceName } from "../../../dev/test-logins";
import { prepareDevice, renderColdStart, stack } from "../../../dev/testing/render-app";
import { pressButton } from "../../../dev/testing/user-actions";

jest.mock("~/platform/opened-file", () => ({ readOpenedFile: jest.fn() }));

const MAGNET = `magnet:?xt=urn:btih:${"ab".repeat(20)}&dn=Salt%20%26%20Ember&tr=udp%3A%2F%2Ftracker.example%3A80`;
const NZB =
	'<nzb><file subject="a"><segments><segment bytes="1" number="1">a@b</segment></segments></file></nzb>';

async function launchWithLink(url: string, fakes: FakeInstanceName[]): Promise<void> {
	renderColdStart((await prepareDevice({ fakes })).dependencies, url);
}

function provideFile(name: string, text: string): void {
	jest.mocked(readOpenedFile).mockResolvedValue({ name, bytes: new Uint8Array(Buffer.from(text)) });
}

test("a magnet link opens the add sheet with the link unchanged", async () => {
	await launchWithLink(MAGNET, ["qbittorrent"]);
	expect(await screen.findByDisplayValue(MAGNET)).toBeOnTheScreen();
});

test("a file is read from the URI that the system gave", async () => {
	const uri = "content://downloads/document/primary%3ADownload%2Fa%20b.nzb";
	provideFile("a b.nzb", NZB);
	await launchWithLink(uri, ["sabnzbd"]);
	await screen.findByText("a b.nzb");
	expect(readOpenedFile).toHaveBeenLastCalledWith(uri, expect.any(Number));
});

test("an NZB file goes to the Usenet client after the confirmation", async () => {
	provideFile("1042", NZB);
	await launchWithLink("content://downloads/1042", ["qbittorrent", "sabnzbd"]);
	await pressButton("Add to SABnzbd");
	await waitFor(() =>
		expect(
			stack
				.listRequests("sabnzbd")
				.map(({ body }) => body)
				.join(),
		).toContain("1042.nzb"),
	);
});

test("another kind of file is refused", async () => {
	provideFile("notes.nzb", "Shopping list");
	await launchWithLink("file:///Inbox/notes.nzb", ["sabnzbd"]);
	expect(await screen.findByText("This file is neither a torrent nor an NZB.")).toBeOnTheScreen();
});

test("a magnet link opens Welcome without an instance", async () => {
	await launchWithLink(MAGNET, []);
	expect(await screen.findByRole("button", { name: "Add a service" })).toBeOnTheScreen();
});
