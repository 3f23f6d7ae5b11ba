import { screen, waitFor } from "@testing-library/react-native";
import { createTransfer } from "~/queries/instances/transfer";
import type { FakeRadarr } from "../../../dev/fake-servers/radarr/server";
import type { FakeInstanceName } from "../../../dev/test-logins";
import { waitForSheetText } from "../../../dev/testing/containers";
import { createMemoryDependencies } from "../../../dev/testing/memory-dependencies";
import {
	nodeFetch,
	prepareDevice,
	relaunchApp,
	renderApp,
	renderColdStart,
	stack,
} from "../../../dev/testing/render-app";
import { fillField, pressButton, pressControl } from "../../../dev/testing/user-actions";

jest.mock("expo-camera", () => ({
	useCameraPermissions: () => [{ granted: false, canAskAgain: true }, jest.fn(), jest.fn()],
}));

function serializeRequests(name: FakeInstanceName): string {
	return JSON.stringify(stack.listRequests(name));
}

describe("Add the rest of your stack", () => {
	beforeEach(async () => {
		await renderApp("/add-stack", { fakes: ["seerr"] });
		await screen.findByText("Connect 4 services");
	});

	async function connectProwlarrWithWrongKey(): Promise<void> {
		await pressButton("Add key, Prowlarr");
		await fillField("API key", "wrong");
		await pressButton("Connect 5 services");
	}

	test("shows an address before its key is sent", () => {
		expect(screen.getByRole("checkbox", { name: "Radarr 4K" })).toHaveTextContent(
			stack.getUrl("radarr4k").replace("http://", ""),
			{ exact: false },
		);
		expect(serializeRequests("radarr4k")).not.toContain("dev-radarr4k-key");
	});

	test("sends no key to a service that is deselected", async () => {
		await pressControl("checkbox", "Tautulli");

		await pressButton("Connect 3 services");

		expect(await screen.findByLabelText("Sonarr, Connected")).toBeOnTheScreen();
		expect(serializeRequests("tautulli")).not.toContain("dev-tautulli-key");
	});

	test("asks only for the password of a client that a manager names", async () => {
		await pressButton("Connect 4 services");
		await screen.findByText(/qbittorrent\s· User admin/);
		await pressButton("Add login, qBittorrent");
		await fillField("Password", stack.getSecrets("qbittorrent").password);

		await pressButton("Connect 1 service");

		expect(await screen.findByLabelText("qBittorrent, Connected")).toBeOnTheScreen();
	});

	test("keeps a service with a wrong key in the list, with the cause", async () => {
		await connectProwlarrWithWrongKey();

		expect(await screen.findByLabelText("Sonarr, Connected")).toBeOnTheScreen();
		await waitFor(() =>
			expect(screen.getByLabelText("Prowlarr")).toHaveTextContent(/Authentication failed/),
		);
	});

	test("names the service that it could not connect", async () => {
		await connectProwlarrWithWrongKey();

		expect(await screen.findByText("Couldn't connect Prowlarr")).toBeOnTheScreen();
	});
});

test("the form suggests the address of the next service", async () => {
	await renderApp("/connect?type=bazarr", { fakes: ["sonarr"] });

	await waitFor(() =>
		expect(screen.getByLabelText("Address")).toHaveDisplayValue(stack.getUrl("bazarr")),
	);
});

describe("Copy to another device", () => {
	let transfer: { text: string; code: string };

	beforeEach(async () => {
		const sender = await prepareDevice({ fakes: ["sonarr", "qbittorrent"] });
		transfer = await createTransfer(sender.runtime);
	});

	async function submitField(label: string, text: string): Promise<void> {
		await fillField(label, text);
		await pressButton("Continue");
	}

	async function openTransfer(code = transfer.code): Promise<void> {
		await submitField("Encrypted text", transfer.text);
		await submitField("One-time code", code);
	}

	test("keeps the device's services and does not add one of them twice", async () => {
		await renderApp("/receive-setup", { fakes: ["sonarr", "radarr"] });
		await openTransfer();

		await pressButton("Copy 1 service");

		await screen.findByLabelText(/^qBittorrent, Online/);
		const labels = screen
			.getAllByRole("button", { name: /, Online/ })
			.map(({ props }) => props.accessibilityLabel);
		expect(labels).toEqual([
			expect.stringMatching(/^Sonarr,/),
			expect.stringMatching(/^Radarr,/),
			expect.stringMatching(/^qBittorrent,/),
		]);
	});

	test("sends no request before the user confirms", async () => {
		const requestedUrls: string[] = [];
		const recordingFetch: typeof fetch = (url, options) => {
			requestedUrls.push(String(url));
			return nodeFetch(url, options);
		};
		await renderApp("/", { overrides: createMemoryDependencies(stack.url, recordingFetch) });
		await pressButton("Copy from another device");

		await openTransfer();

		await screen.findByRole("button", { name: "Copy 2 services" });
		expect(requestedUrls).toEqual([]);
	});

	test("changes nothing for a wrong code", async () => {
		const device = await renderApp("/receive-setup");

		await openTransfer("0000-0000-0000-0000-0000");

		expect(await screen.findByText(/^This code doesn't unlock the copy/)).toBeOnTheScreen();
		await relaunchApp(device, "/");
		expect(await screen.findByRole("button", { name: "Add a service" })).toBeOnTheScreen();
	});

	test("names damaged text before it asks for the code", async () => {
		await renderApp("/receive-setup");

		await submitField("Encrypted text", transfer.text.slice(0, -20));

		expect(await screen.findByText(/^Part of the text is missing/)).toBeOnTheScreen();
	});
});

describe("an incoming link", () => {
	const HASH = "ab".repeat(20);
	const MAGNET = `magnet:?xt=urn:btih:${HASH}&dn=Linked.Download`;

	async function launchWithLink(url: string, fakes: FakeInstanceName[]): Promise<void> {
		renderColdStart((await prepareDevice({ fakes })).dependencies, url);
	}

	test("to a magnet adds nothing by itself", async () => {
		await launchWithLink(MAGNET, ["qbittorrent"]);

		expect(await screen.findByRole("button", { name: "Add to qBittorrent" })).toBeOnTheScreen();
		expect(serializeRequests("qbittorrent")).not.toContain(HASH);
	});

	test("to a magnet asks for a torrent client when none is connected", async () => {
		await launchWithLink(MAGNET, ["sabnzbd"]);

		expect(await screen.findByText("Connect a torrent client")).toBeOnTheScreen();
	});

	test("to a title in the library opens that title", async () => {
		const { library } = stack.getService<FakeRadarr>("radarr");
		const { tmdbId } = library.getByName("Neon Mile").catalog;

		await launchWithLink(`https://www.themoviedb.org/movie/${tmdbId}-neon-mile`, ["radarr"]);

		expect(await screen.findByRole("heading", { name: "Neon Mile" })).toBeOnTheScreen();
	});

	test("to another title opens its add sheet", async () => {
		const { library } = stack.getService<FakeRadarr>("radarr");
		const title = library.getByName("Neon Mile");
		library.titles.splice(library.titles.indexOf(title), 1);

		await launchWithLink(`https://www.themoviedb.org/movie/${title.catalog.tmdbId}`, ["radarr"]);

		await waitForSheetText(/Neon Mile/);
	});
});
