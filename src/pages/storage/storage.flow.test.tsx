import { screen, waitFor } from "@testing-library/react-native";
import { DAY_MS } from "~/models/duration";
import { diskSamplesAtom } from "~/state/storage";
import type { FakeServarrManager } from "../../../dev/fake-servers/servarr/manager";
import { addImportedTorrent } from "../../../dev/testing/imported-torrent";
import { relaunchApp, renderApp, stack } from "../../../dev/testing/render-app";
import { pressButton, pressControl } from "../../../dev/testing/user-actions";

function getManager(name: "sonarr" | "radarr"): FakeServarrManager {
	return stack.getService<FakeServarrManager>(name);
}

/** Waits until `getElements` returns one element for each of `expectedTexts`, in that order. */
async function waitForTexts(
	getElements: () => ReturnType<typeof screen.getAllByText>,
	expectedTexts: (string | RegExp)[],
): Promise<void> {
	await waitFor(() => {
		const elements = getElements();
		expect(elements.length).toBe(expectedTexts.length);
		for (const [index, text] of expectedTexts.entries())
			expect(elements[index]).toHaveTextContent(text);
	});
}

function getRows() {
	return screen.getAllByTestId("storage-row");
}

/** Selects the rows that contain `names`, and opens their plan. */
async function reviewRows(...names: (string | RegExp)[]): Promise<void> {
	await pressButton("Select items");
	for (const name of names) await pressControl("checkbox", name);
	await pressButton("Review");
}

/** Gives both confirmations of the open plan. */
async function confirmCleanup(): Promise<void> {
	await pressButton("Continue");
	await pressButton("Delete files");
}

test("More opens Storage", async () => {
	await renderApp("/more", { fakes: ["sonarr"] });

	await pressButton("Storage");

	expect(await screen.findByText("Worth a look")).toBeOnTheScreen();
});

test("the Dashboard's free space opens Storage", async () => {
	await renderApp("/", { fakes: ["sonarr"] });

	await pressControl("link", "5.4 TB free");

	expect(await screen.findByText("Worth a look")).toBeOnTheScreen();
});

test("the low-disk problem opens Storage", async () => {
	getManager("sonarr").setDisks([{ path: "/data", label: "", freeSpace: 9e9, totalSpace: 8e12 }]);
	await renderApp("/problems", { fakes: ["sonarr"] });

	await pressButton("Free up space");

	expect(await screen.findByText("Almost full")).toBeOnTheScreen();
});

test("a disk that services report under different paths has one card with its shares", async () => {
	const disk = { label: "", freeSpace: 2e12, totalSpace: 8e12 };
	getManager("sonarr").setDisks([{ ...disk, path: "/data" }]);
	getManager("radarr").setDisks([{ ...disk, path: "/data/movies" }]);

	await renderApp("/storage", { fakes: ["sonarr", "radarr"] });

	await waitForTexts(
		() => screen.getAllByTestId("disk-card"),
		[/^2(\.0)?TB free of 8(\.0)?\sTB.*Films.*Series.*Other/],
	);
});

test("a month of samples says when the disk will be full", async () => {
	const device = await renderApp("/storage", { fakes: ["sonarr"] });
	await screen.findByText("5.4");
	const today = Math.floor(Date.now() / DAY_MS);
	const samples = Array.from({ length: 30 }, (_, ageDays) => ({
		instanceId: device.instanceIds.sonarr,
		label: "/data",
		day: today - ageDays,
		freeBytes: 5.4e12 + ageDays * 110e9,
		totalBytes: 16e12,
	}));
	device.runtime.store.set(diskSamplesAtom, samples);

	await relaunchApp(device, "/storage");

	expect(await screen.findByText(/Full in about 7 weeks/)).toBeOnTheScreen();
});

test("the default stack fills every list", async () => {
	await renderApp("/storage", {
		fakes: ["sonarr", "radarr", "radarr4k", "lidarr", "qbittorrent", "tautulli", "seerr"],
	});

	await waitForTexts(
		() => screen.getAllByRole("button", { name: /≤/ }),
		[
			/No plays recorded.*≤/,
			/In both HD and 4K.*≤/,
			/Requested and watched.*≤/,
			/Seeding goal met.*≤/,
		],
	);
});

test("a list without its service says what connecting it adds", async () => {
	await renderApp("/storage", { fakes: ["radarr"] });

	await pressButton(/Connect Tautulli to see what nobody plays/);

	expect(await screen.findByRole("button", { name: "Service type: Tautulli" })).toBeOnTheScreen();
});

test("an unmatched title is unknown instead of unplayed", async () => {
	await renderApp("/storage/unplayed", { fakes: ["radarr", "tautulli", "seerr"] });
	await waitForTexts(getRows, [/No plays since/, /No plays since/, /No plays since/]);

	await pressControl("tab", "Unknown 1");

	await waitForTexts(getRows, [/Home Movies.*Plays unknown/]);
});

test("a longer period omits the titles that were added during it", async () => {
	await renderApp("/storage/unplayed", { fakes: ["radarr", "tautulli", "seerr"] });
	await screen.findAllByTestId("storage-row");

	await pressControl("radio", "2 years");

	expect(await screen.findByText(/No matched title went unplayed/)).toBeOnTheScreen();
});

test("without Seerr, titles are looked up in Plex on request", async () => {
	await renderApp("/storage/unplayed", { fakes: ["radarr", "tautulli"] });

	await pressButton("Look up 4 titles in Plex");

	await waitFor(() => expect(getRows().length).toBe(3));
});

test("a plan has no preselected choice", async () => {
	await addImportedTorrent(stack, "radarr", "Perihelion");
	await renderApp("/storage/duplicates", { fakes: ["radarr", "radarr4k", "qbittorrent"] });

	await reviewRows("Perihelion");

	expect(await screen.findByText(/Your copy in Radarr 4K stays/)).toBeOnTheScreen();
	expect(await screen.findByRole("checkbox")).not.toBeChecked();
	expect(screen.getAllByRole("radio", { checked: false }).length).toBe(2);
	expect(screen.getByRole("button", { name: "Choose what to delete" })).toBeDisabled();
});

test("one confirmation deletes nothing", async () => {
	await renderApp("/storage/duplicates", { fakes: ["radarr", "radarr4k"] });
	await reviewRows("Perihelion");
	await pressControl("radio", /^Delete the files/);

	await pressButton("Continue");
	expect(await screen.findByRole("button", { name: "Delete files" })).toBeOnTheScreen();
	await pressButton("Cancel");

	// An open sheet hides the rows from this query.
	await screen.findAllByTestId("storage-row");
	expect(stack.disk.listFiles("/data/movies/Perihelion")).toHaveLength(1);
});

test("deleting a title with its torrent takes it off the list", async () => {
	const torrent = await addImportedTorrent(stack, "radarr", "Perihelion");
	await renderApp("/storage/duplicates", { fakes: ["radarr", "radarr4k", "qbittorrent"] });
	await reviewRows("Perihelion");
	await pressControl("radio", /^Delete the titles/);
	await pressControl("checkbox", /^Also remove its torrent/);

	await confirmCleanup();
	expect(await screen.findByText("Removed from qBittorrent")).toBeOnTheScreen();
	await pressButton("Done");

	await waitFor(() => expect(getRows().length).toBe(2));
	expect(stack.disk.listFiles(stack.downloads.getContentPath(torrent))).toEqual([]);
	expect(stack.disk.listFiles("/data/movies-4k/Perihelion")).toHaveLength(1);
});

test("a failure stops the rest and says what was done", async () => {
	const { library } = getManager("radarr");
	const names = ["Perihelion", "Neon Mile", "Halfway to Saturn"];
	const [, secondLargest] = names
		.map((name) => library.getByName(name))
		.sort((left, right) => (right.items[0]?.sizeBytes ?? 0) - (left.items[0]?.sizeBytes ?? 0));
	stack.setFault("radarr", {
		type: "status",
		status: 409,
		match: `DELETE /api/v3/movie/${secondLargest?.id}?`,
	});
	await renderApp("/storage/duplicates", { fakes: ["radarr", "radarr4k"] });
	await reviewRows(...names);
	await pressControl("radio", /^Delete the titles/);

	await confirmCleanup();

	// The last "Done" is the button below the outcomes.
	await waitForTexts(
		() => screen.getAllByText(/^(Done|Failed|Not started)$/),
		["Done", "Failed", "Not started", "Done"],
	);
	expect(library.deletions).toHaveLength(1);
});

test("a torrent that has met its goal is removed from its list", async () => {
	await renderApp("/storage/seeded", { fakes: ["qbittorrent"] });
	await reviewRows(/Northbound/);

	await pressButton("Remove");

	expect(await screen.findByText("Removed from qBittorrent")).toBeOnTheScreen();
});
