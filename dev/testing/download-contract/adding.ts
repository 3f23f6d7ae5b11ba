import { MINUTE_MS } from "~/models/duration";
import { runWithFastClock } from "../fast-clock";
import type { ContractContext } from "./context";

export function defineAddingTests(context: ContractContext): void {
	const { type, target } = context;

	test.each(["file", "link"] as const)("adds a %s with a category", async (sourceType) => {
		const download = await context.addDownload({ category: "tv" }, sourceType);
		expect(download).toMatchObject(
			type === "transmission" ? { torrent: { tags: ["tv"] } } : { category: "tv" },
		);
		expect(await context.client.listCategories()).toContain("tv");
	});

	test.each(["file", "link"] as const)("adds a %s paused", async (sourceType) => {
		const { name } = await context.addDownload({ isPaused: true }, sourceType);
		await context.waitForDownload(name, { state: "paused" });
	});

	test("reports the time at which a download was added", async () => {
		const { addedAt } = await context.addDownload();
		expect(Math.abs(Date.now() - Date.parse(String(addedAt)))).toBeLessThan(MINUTE_MS);
	});

	test("refuses a file that is not valid", async () => {
		const source = {
			type: "file",
			name: "notes",
			bytes: new TextEncoder().encode("text"),
		} as const;
		await expect(context.client.addDownload(source, { category: null })).rejects.toMatchObject({
			kind: "request_rejected",
		});
	});

	test("does not report a link that answers 404 as added", async () => {
		const addLink = () => context.client.addDownload(target.createBrokenLink(), { category: null });
		const { version } = await context.client.getStatus();
		// qBittorrent 4 reports no failure, so the addition ends at its timeout.
		const isUnreported = type === "qbittorrent" && version.startsWith("4.");
		await expect(isUnreported ? runWithFastClock(addLink) : addLink()).rejects.toMatchObject({
			kind: isUnreported ? "unconfirmed" : "request_rejected",
		});
	});

	test("reports a download that it already has as a duplicate", async () => {
		const { source } = await context.addDownload();
		expect(await context.client.addDownload(source, { category: null })).toBe("duplicate");
	});

	test("adds a removed download again", async () => {
		const { id, name, source } = await context.addProgressingDownload();
		await context.client.removeDownloads([id], { deleteData: false });
		expect(await context.client.addDownload(source, { category: null })).toBe("added");
		expect(await context.readDownload(name)).toBeDefined();
	});

	if (type === "transmission") return;

	test("removes the category", async () => {
		const { id, name } = await context.addDownload({ category: "tv" });
		await context.client.setCategory?.([id], null);
		expect((await context.readDownload(name))?.category).toBeNull();
	});

	test("sets the category of several downloads and leaves a paused one paused", async () => {
		const running = await context.addDownload();
		const paused = await context.addDownload({ isPaused: true });
		await context.client.setCategory?.([running.id, paused.id], "tv");
		expect((await context.readDownload(running.name))?.category).toBe("tv");
		await context.waitForDownload(paused.name, { category: "tv", state: "paused" });
	});
}
