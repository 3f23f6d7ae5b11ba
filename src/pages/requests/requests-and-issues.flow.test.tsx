import { screen, waitFor } from "@testing-library/react-native";
import { getCuratedTitle } from "../../../dev/fake-servers/catalog/catalog";
import { REQUEST_STATUS } from "../../../dev/fake-servers/seerr/requests";
import type { FakeInstanceName } from "../../../dev/test-logins";
import { waitForSheetText } from "../../../dev/testing/containers";
import { findRequest, getMoviePath, getRadarr, getSeerr } from "../../../dev/testing/household";
import { renderApp, stack, type TestDevice } from "../../../dev/testing/render-app";
import { fillField, pressButton, pressControl } from "../../../dev/testing/user-actions";

describe("Requests", () => {
	async function openRequests(
		filter: string,
		managers: FakeInstanceName[] = [],
	): Promise<TestDevice> {
		const device = await renderApp("/requests", { fakes: ["seerr", ...managers] });
		await pressControl("tab", new RegExp(`^${filter}`));
		return device;
	}

	function waitForCardText(title: string, text: RegExp): Promise<void> {
		return waitFor(() => expect(screen.getByLabelText(title)).toHaveTextContent(text));
	}

	test("changes the seasons of a request that stays pending", async () => {
		await openRequests("Pending");
		await pressButton("More actions for Wolf Hour");
		await pressButton(/^Change before approving/);
		await pressControl("checkbox", /^Season 1/);
		await pressControl("checkbox", /^Season 3/);
		await pressButton("Save without approving");

		expect(await screen.findByText("Saved the changes to Wolf Hour")).toBeOnTheScreen();
		expect(findRequest(stack, "Wolf Hour")).toMatchObject({
			status: REQUEST_STATUS.pending,
			seasonNumbers: [2, 3],
		});
	});

	test("keeps an added season ticked while the approval is pending", async () => {
		const seriesPath = `/api/v1/tv/${getCuratedTitle("series", "Wolf Hour").tmdbId}`;
		const countSeriesRequests = () =>
			stack.listRequests("seerr").filter(({ path }) => path.includes(seriesPath)).length;
		const { runtime } = await openRequests("Pending");
		await pressButton("More actions for Wolf Hour");
		await pressButton(/^Change before approving/);
		await pressControl("checkbox", /^Season 3/);
		stack.setFault("seerr", { type: "hang", match: "/approve" });
		const countBeforeSave = countSeriesRequests();
		await pressButton("Save and approve");
		await waitFor(() => expect(countSeriesRequests()).toBeGreaterThan(countBeforeSave));
		await waitFor(() => expect(runtime.queryClient.isFetching()).toBe(0));

		await pressButton(/^Quality profile/);
		expect(screen.getByRole("checkbox", { name: /^Season 3/ })).toBeChecked();
	});

	test("deletes a request after saying that its download continues", async () => {
		await openRequests("Approved", ["radarr"]);
		await pressButton("More actions for Ocean of Glass");
		await pressButton("Delete request");
		await waitForSheetText(/The download isn't stopped/);
		await pressButton("Delete request");

		expect(await screen.findByText("Request deleted")).toBeOnTheScreen();
		expect(findRequest(stack, "Ocean of Glass")).toBeUndefined();
	});

	test("lists only the requests of the chosen user", async () => {
		await openRequests("Pending");
		await pressButton("Requested by: Everyone");
		await pressControl("radio", /^Jonas/);

		await waitFor(() =>
			expect(screen.getByRole("button", { name: /^Approve / })).toHaveAccessibleName(
				"Approve Wolf Hour",
			),
		);
	});

	test("shows the download of a request that was just approved", async () => {
		await openRequests("Failed", ["radarr", "sonarr"]);
		await pressButton("Retry Timberline");
		await pressControl("tab", /^Approved/);

		await waitForCardText("Timberline", /Downloading.*\d+%/);
	});

	test("shows why an approved request is missing", async () => {
		getRadarr(stack).library.getByName("Dust Choir").monitored = false;
		await openRequests("Approved", ["radarr"]);

		await waitForCardText("Dust Choir", /not monitored/i);
	});

	test("shows that the manager is searching for an approved request", async () => {
		const { commands, library } = getRadarr(stack);
		const body = { name: "MoviesSearch", movieIds: [library.getByName("Dust Choir").id] };
		commands.push({ id: 1, body, message: "", status: "started" });
		await openRequests("Approved", ["radarr"]);

		await waitForCardText("Dust Choir", /Radarr is searching/);
	});

	test("says that a request failed when Seerr cannot pass it on", async () => {
		getSeerr(stack).settings.canReachManagers = false;
		await openRequests("Pending");
		await pressButton("Approve Marigold");

		expect(await screen.findByText(/The request failed/)).toBeOnTheScreen();
	});

	test("can approve a request whose title cannot be read", async () => {
		stack.setFault("seerr", { type: "status", status: 500, match: "/movie/" });
		await renderApp(({ seerr }) => `/requests/${seerr}/${findRequest(stack, "Marigold")?.id}`, {
			fakes: ["seerr"],
		});
		await pressButton(/^Approve TMDB title/);

		await waitFor(() =>
			expect(findRequest(stack, "Marigold")?.status).toBe(REQUEST_STATUS.approved),
		);
	});

	test("requests a movie for another user", async () => {
		await renderApp(getMoviePath("Last Tram Home"), { fakes: ["seerr"] });
		await pressButton("Request");
		await screen.findByText(/Admin/);
		await pressButton(/^Request for/);
		await pressControl("radio", /^Maya/);
		await pressButton("Request film");

		await waitFor(() => expect(findRequest(stack, "Last Tram Home")?.requesterName).toBe("Maya"));
	});
});

describe("Issues", () => {
	function openIssue(issueId: number, managers: FakeInstanceName[] = []): Promise<TestDevice> {
		return renderApp(({ seerr }) => `/issues/${seerr}/${issueId}`, {
			fakes: ["seerr", ...managers],
		});
	}

	test("leads from Problems to the comments of an open issue", async () => {
		await renderApp("/problems", { fakes: ["seerr"] });
		expect(await screen.findByText("2 reported issues are open")).toBeOnTheScreen();
		await pressButton("Review issues");
		await pressControl("link", /Quiet Harbor/);

		expect(await screen.findByText(/Is it the same on the tablet\?/)).toBeOnTheScreen();
	});

	test("keeps the text of a reply that is refused", async () => {
		getSeerr(stack).settings.csrfProtection = true;
		await openIssue(2);
		await fillField("Reply to Theo", "Getting a new copy.");
		await pressButton("Send reply");

		expect(await screen.findByText(/Enable CSRF Protection/)).toBeOnTheScreen();
		expect(screen.getByLabelText("Reply to Theo")).toHaveDisplayValue("Getting a new copy.");
	});

	test.each([
		{ issueId: 2, label: "Mark as resolved", expectedStatus: "resolved" },
		{ issueId: 1, label: "Reopen", expectedStatus: "open" },
	])(
		"$label gives an issue the status $expectedStatus",
		async ({ issueId, label, expectedStatus }) => {
			await openIssue(issueId);
			await pressButton(label);

			const getStatus = () => getSeerr(stack).issues.find(({ id }) => id === issueId)?.status;
			await waitFor(() => expect(getStatus()).toBe(expectedStatus));
		},
	);

	test.each([
		{ issueId: 2, expectedSubject: "Low Tide · Radarr" },
		{ issueId: 3, expectedSubject: "Quiet Harbor · S01E03" },
	])("opens Replace for $expectedSubject", async ({ issueId, expectedSubject }) => {
		await openIssue(issueId, ["radarr", "sonarr"]);
		await pressButton("Replace the file");

		await waitForSheetText(new RegExp(expectedSubject));
	});
});
