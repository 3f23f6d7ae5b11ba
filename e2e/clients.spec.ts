import { createTorrentFile } from "../dev/testing/torrent-file";
import { expect, test } from "./support/fixtures";

test("uploads a torrent file", async ({ app, page }) => {
	const { qbittorrent } = await app.connect("qbittorrent");
	await app.navigate(`/client/${qbittorrent}`);
	await app.getButton("Add a download").click();
	const chooser = page.waitForEvent("filechooser");
	await app.getButton("Choose a .torrent file").click();
	const buffer = Buffer.from(
		createTorrentFile({ name: "uploaded-image", pieceCount: 1, piece: Buffer.alloc(0) }),
	);
	await (await chooser).setFiles({
		name: "image.torrent",
		mimeType: "application/x-bittorrent",
		buffer,
	});
	await expect(app.sheet.getByText("image.torrent")).toBeVisible();
	await app.getButton("Add to qBittorrent").click();
	await expect(app.getText("uploaded-image")).toBeAttached();
});
