import { screen, waitFor } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import type { FakeSabnzbd } from "../../../dev/fake-servers/sabnzbd/server";
import { getFakeDownload } from "../../../dev/testing/fake-downloads";
import { scrollListToEnd } from "../../../dev/testing/list-layout";
import { getQueueRow, openRowMenu, pressQueueRow } from "../../../dev/testing/queue-screen";
import { relaunchApp, renderApp, stack } from "../../../dev/testing/render-app";
import { toggleSwitch } from "../../../dev/testing/switches";
import { fillField, pressButton, pressControl } from "../../../dev/testing/user-actions";
import { setWindowSize } from "../../../dev/testing/window-size";

const CLIENTS = ["qbittorrent", "transmission", "deluge", "sabnzbd", "nzbget"] as const;
const LINK_FIELD_LABEL = /^(Magnet link or address|NZB address)$/;
const DEFAULT_WINDOW = Dimensions.get("window");

function openClient(type: (typeof CLIENTS)[number]) {
	return renderApp((instanceIds) => `/client/${instanceIds[type]}`, { fakes: [type] });
}

describe("adding a download", () => {
	test.each(CLIENTS)("adds a link to %s", async (type) => {
		await openClient(type);
		await pressButton("Add a download");
		await fillField(LINK_FIELD_LABEL, ` https://example.org/image-for-${type} `);
		await pressControl("radio", "linux");
		await pressButton(/^Add to/);

		await waitFor(() => expect(screen.queryByLabelText(LINK_FIELD_LABEL)).not.toBeOnTheScreen());
		expect(stack.downloads.list(type).at(-1)).toMatchObject({
			name: `image-for-${type}`,
			...(type === "transmission" ? { tags: ["linux"] } : { category: "linux" }),
		});
	});

	test("adds the magnet links of a pasted message from Queue, paused", async () => {
		const createMagnet = (digit: string) =>
			`magnet:?xt=urn:btih:${digit.repeat(40)}&dn=image-${digit}`;
		await renderApp("/queue", { fakes: ["sabnzbd", "qbittorrent", "deluge"] });
		await pressButton("Add a download");
		await fillField(LINK_FIELD_LABEL, `Try ${createMagnet("1")}\nor ${createMagnet("2")}`);
		expect(screen.queryByRole("radio", { name: /SABnzbd/ })).not.toBeOnTheScreen();
		await pressControl("radio", "Deluge");
		await toggleSwitch("Start paused");
		await pressButton("Add to Deluge");

		expect(await screen.findByText("Added 2 downloads to Deluge")).toBeOnTheScreen();
		expect(stack.downloads.list("deluge").slice(-2)).toMatchObject([
			{ name: "image-1", state: "paused" },
			{ name: "image-2", state: "paused" },
		]);
	});
});

describe("in a window of 320 points", () => {
	beforeEach(() => setWindowSize({ ...DEFAULT_WINDOW, width: 320 }));
	afterEach(() => setWindowSize(DEFAULT_WINDOW));

	test("a narrow header leaves adding a download to the client's options", async () => {
		await openClient("transmission");
		await pressButton("Transmission options");
		await pressButton("Add a download");
		expect(await screen.findByRole("button", { name: "Add to Transmission" })).toBeOnTheScreen();
	});
});

describe("speed limits", () => {
	async function openUploadLimits(): Promise<void> {
		await pressButton(/^Speed limit/);
		await pressControl("tab", "Upload");
	}

	test("shows the alternative limit when that mode is switched on", async () => {
		await openClient("transmission");
		await pressButton(/^Speed limit/);
		await toggleSwitch("Alternative speed");
		await waitFor(() => expect(screen.getByRole("radio", { name: "500 kB/s" })).toBeChecked());

		await pressButton("Close");
		expect(await screen.findByRole("button", { name: /^Alternative limit/ })).toHaveTextContent(
			/500 kB\/s/,
		);
	});

	test("limits a client's upload speed", async () => {
		const device = await openClient("deluge");
		await openUploadLimits();
		await pressControl("radio", "250 kB/s");
		await waitFor(() =>
			expect(stack.listRequests("deluge").map(({ body }) => body)).toContainEqual(
				expect.stringContaining("set_config"),
			),
		);

		await relaunchApp(device, ({ deluge }) => `/client/${deluge}`);
		await openUploadLimits();
		await waitFor(() => expect(screen.getByRole("radio", { name: "250 kB/s" })).toBeChecked());
	});
});

describe("a Usenet client", () => {
	test("sets a job's priority from its row", async () => {
		await openClient("nzbget");
		await openRowMenu(/^slackware/);
		await pressButton("Priority");
		await pressControl("radio", "High");
		await waitFor(() => expect(getFakeDownload(stack, "slackware").priority).toBe("high"));
	});

	test("moves a job to the top from its row", async () => {
		await openClient("nzbget");
		await openRowMenu(/^slackware/);
		await pressButton("Move to the top");
		await waitFor(() => expect(stack.downloads.listQueue("nzbget")[0]?.name).toMatch(/^slackware/));
	});

	test("pauses for a chosen time", async () => {
		await openClient("sabnzbd");
		await pressButton("SABnzbd options");
		await pressButton("Pause for a while");
		await pressButton("15 min");

		expect(await screen.findByText(/^SABnzbd is paused until/)).toBeOnTheScreen();
		await waitFor(() => expect(stack.downloads.resumeTimes.has("sabnzbd")).toBe(true));
	});

	test("clears its warnings", async () => {
		const { warnings } = stack.getService<FakeSabnzbd>("sabnzbd");
		warnings.push({ type: "WARNING", text: "The disk is nearly full" });
		await openClient("sabnzbd");
		await pressButton("Clear");
		await waitFor(() => expect(warnings).toEqual([]));
	});

	test("retries a failed job from the Usenet history", async () => {
		const failedJob = stack.downloads.list("nzbget").find(({ state }) => state === "failed");
		await openClient("nzbget");
		await pressButton("NZBGet options");
		await pressButton("History");
		await pressControl("tab", "Failed");
		await pressQueueRow(/^NetBSD/);
		expect(await screen.findByText(/Too many articles are missing/)).toBeOnTheScreen();
		await pressButton("Retry the download");

		expect(await screen.findByText("Nothing has failed")).toBeOnTheScreen();
		expect(failedJob?.state).toBe("queued");
	});

	test("pages to its oldest history entry, and opens it", async () => {
		stack.reset({ itemCounts: { sabnzbd: 260 } });
		await renderApp(({ sabnzbd }) => `/client-history/${sabnzbd}`, { fakes: ["sabnzbd"] });
		await waitFor(async () => {
			await scrollListToEnd();
			expect(getQueueRow(/^archive-volume-00260/)).toBeOnTheScreen();
		});
		await pressQueueRow(/^archive-volume-00260/);

		expect(await screen.findByRole("button", { name: /^Release name/ })).toHaveTextContent(
			/archive-volume-00260/,
		);
	});
});
