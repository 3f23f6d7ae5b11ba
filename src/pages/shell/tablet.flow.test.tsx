import { screen, within } from "@testing-library/react-native";
import { getFakeDownload } from "../../../dev/testing/fake-downloads";
import { findQueueRow } from "../../../dev/testing/queue-screen";
import { renderApp, stack } from "../../../dev/testing/render-app";
import {
	navigateTo,
	pressButton,
	pressControl,
	pressElement,
	pressText,
} from "../../../dev/testing/user-actions";
import { setWindowSize } from "../../../dev/testing/window-size";

const LANDSCAPE = { width: 1180, height: 820 };
const PORTRAIT = { width: 820, height: 1180 };

function getFirst<Item>([item]: Item[]): Item {
	if (item === undefined) throw new Error("Expected at least one item, found 0");
	return item;
}

beforeEach(() => setWindowSize(LANDSCAPE));

describe("Instances", () => {
	beforeEach(async () => {
		await renderApp("/", { fakes: ["sonarr", "radarr"] });
		await navigateTo("/instances");
		await pressButton(/^Radarr, Online/);
		await screen.findByLabelText("Edit Radarr");
	});

	test("the sidebar marks Instances while one of them is open", () => {
		const currentLinks = screen
			.getAllByRole("link")
			.filter(({ props }) => props["aria-current"] === "page");

		expect(currentLinks.length).toBe(1);
		expect(currentLinks[0]).toHaveTextContent("Instances");
	});

	test("the list's Back leaves the list and its detail", async () => {
		await pressElement(getFirst(screen.getAllByRole("button", { name: "Back" })));

		expect(await screen.findByRole("heading", { name: "Dashboard" })).toBeOnTheScreen();
	});
});

describe("Queue", () => {
	test("a link to a download opens it beside the list", async () => {
		const { id } = getFakeDownload(stack, "Whiteout");

		await renderApp(({ qbittorrent }) => `/(queue)/download/${qbittorrent}/${id}`, {
			fakes: ["radarr", "qbittorrent"],
		});

		expect(await screen.findByRole("heading", { name: "Queue" })).toBeOnTheScreen();
		await screen.findByTestId("open-row");
		expect(within(await findQueueRow(/^Whiteout/)).getByTestId("open-row")).toBeOnTheScreen();
	});
});

test("Wanted shows an episode beside the list", async () => {
	await renderApp("/wanted", { fakes: ["sonarr"] });
	const rows = await screen.findAllByTestId("backlog-row");
	const row = getFirst(rows.filter((other) => within(other).queryByText(/S\d\dE\d\d/)));

	await pressElement(getFirst(within(row).getAllByRole("button")));

	expect(await screen.findAllByLabelText(/^(Previous|Next): /)).not.toHaveLength(0);
	expect(within(row).getByTestId("open-row")).toBeOnTheScreen();
});

test("Requests shows a request beside the list", async () => {
	await renderApp("/requests", { fakes: ["seerr"] });
	const card = await screen.findByLabelText("Marigold");

	await pressElement(within(card).getByRole("link"));

	expect(await screen.findByRole("heading", { name: "Marigold" })).toBeOnTheScreen();
	expect(within(card).getByTestId("open-row")).toBeOnTheScreen();
});

test("a list keeps its filter while another section covers it", async () => {
	await renderApp("/requests", { fakes: ["seerr"] });
	await pressControl("tab", /^Approved/);
	await pressControl("link", "Search");
	await screen.findByRole("heading", { name: "Search" });
	expect(screen.queryByRole("tab", { name: /^Approved/ })).toBeNull();

	await pressButton("Back");

	expect(await screen.findByRole("tab", { name: /^Approved/ })).toBeSelected();
});

describe("rotating the tablet", () => {
	test("keeps the selection of Queue", async () => {
		await setWindowSize(PORTRAIT);
		await renderApp("/queue", { fakes: ["qbittorrent"] });
		await pressButton("Select downloads");
		await pressText(/^debian/);

		await setWindowSize(LANDSCAPE);

		expect(await screen.findByText("No download is open")).toBeOnTheScreen();
		expect(within(await findQueueRow(/^debian/)).getByRole("checkbox")).toBeChecked();
	});

	test("keeps the filter of Requests", async () => {
		await renderApp("/requests", { fakes: ["seerr"] });
		await pressControl("tab", /^Approved/);
		await screen.findByText("No request is open");

		await setWindowSize(PORTRAIT);

		expect(screen.queryByText("No request is open")).toBeNull();
		expect(await screen.findByRole("tab", { name: /^Approved/ })).toBeSelected();
	});
});
