import type { Page } from "@playwright/test";
import { getCuratedTitle } from "../dev/fake-servers/catalog/catalog";
import { REQUEST_STATUS } from "../dev/fake-servers/seerr/requests";
import type { FakeSeerr } from "../dev/fake-servers/seerr/server";
import type { FakeServarrManager } from "../dev/fake-servers/servarr/manager";
import type { FakeStack } from "../dev/fake-servers/stack";
import type { FakeTautulli } from "../dev/fake-servers/tautulli/server";
import { listCast } from "../dev/fake-servers/tmdb/people";
import { COLLECTION } from "../dev/fake-servers/tmdb/titles";
import { DAY_MS } from "../src/models/duration";
import type { AppDriver } from "./support/app-driver";
import { expect, test } from "./support/fixtures";

const getSeerr = (stack: FakeStack) => stack.getService<FakeSeerr>("seerr");
const getRadarr = (stack: FakeStack) => stack.getService<FakeServarrManager>("radarr");
const getCard = (page: Page, name: string) => page.getByRole("group", { name });
const getMoviePath = (title: string) => `/discover/movie/${getCuratedTitle("film", title).tmdbId}`;

function findRequest(stack: FakeStack, title: string) {
	return getSeerr(stack).requests.find((request) => request.title.title === title);
}

test.describe("Requests", () => {
	async function openRequests(app: AppDriver, page: Page, filter: string): Promise<void> {
		await app.connect("seerr", "radarr", "sonarr");
		await app.navigate("/requests");
		await page.getByRole("tab", { name: filter }).click();
	}

	test("approves a movie with another profile and root folder", async ({ app, page, stack }) => {
		await openRequests(app, page, "Pending");
		await app.getButton("More actions for Marigold").click();
		await app.getButton(/^Change before approving/).click();
		await app.getButton(/^Quality profile/).click();
		await page.getByRole("radio", { name: "Ultra-HD" }).click();
		await app.getButton(/^Root folder/).click();
		await page.getByRole("radio", { name: "/archive/movies" }).click();
		await app.getButton("Save and approve").click();

		await expect(app.getText("Approved Marigold")).toBeVisible();
		expect(getRadarr(stack).library.getByName("Marigold")).toMatchObject({
			qualityProfileId: 4,
			rootFolderPath: "/archive/movies",
		});
	});

	test("changes the seasons of a request that stays pending", async ({ app, page, stack }) => {
		await openRequests(app, page, "Pending");
		await app.getButton("More actions for Wolf Hour").click();
		await app.getButton(/^Change before approving/).click();
		await page.getByRole("checkbox", { name: "Season 1" }).click();
		await page.getByRole("checkbox", { name: "Season 3" }).click();
		await app.getButton("Save without approving").click();

		await expect(app.getText("Saved the changes to Wolf Hour")).toBeVisible();
		expect(findRequest(stack, "Wolf Hour")).toMatchObject({
			status: REQUEST_STATUS.pending,
			seasonNumbers: [2, 3],
		});
	});

	test("deletes a request after saying that its download continues", async ({
		app,
		page,
		stack,
	}) => {
		await openRequests(app, page, "Approved");
		await app.getButton("More actions for Ocean of Glass").click();
		await app.getButton("Delete request").click();
		await expect(app.sheet).toContainText("The download isn't stopped");
		await app.getButton("Delete request").click();

		await expect(app.getText("Request deleted")).toBeVisible();
		expect(findRequest(stack, "Ocean of Glass")).toBeUndefined();
	});

	test("lists only the requests of the chosen user", async ({ app, page }) => {
		await openRequests(app, page, "Pending");
		await app.getButton("Requested by: Everyone").click();
		await page.getByRole("radio", { name: "Jonas" }).click();

		await expect(page.getByRole("button", { name: /^Approve / })).toHaveAccessibleName(
			"Approve Wolf Hour",
		);
	});

	test("shows the download of a request that was just approved", async ({ app, page }) => {
		await openRequests(app, page, "Failed");
		await app.getButton("Retry Timberline").click();
		await page.getByRole("tab", { name: "Approved" }).click();

		await expect(getCard(page, "Timberline")).toContainText(/Downloading.*\d+%/);
	});

	test("shows why an approved request is missing", async ({ app, page, stack }) => {
		getRadarr(stack).library.getByName("Dust Choir").monitored = false;
		await openRequests(app, page, "Approved");

		await expect(getCard(page, "Dust Choir")).toContainText(/not monitored/i);
	});

	test("shows that the manager is searching for an approved request", async ({
		app,
		page,
		stack,
	}) => {
		const { commands, library } = getRadarr(stack);
		const body = { name: "MoviesSearch", movieIds: [library.getByName("Dust Choir").id] };
		commands.push({ id: 1, body, message: "", status: "started" });
		await openRequests(app, page, "Approved");

		await expect(getCard(page, "Dust Choir")).toContainText("Radarr is searching");
	});

	test("says that a request failed when Seerr cannot pass it on", async ({ app, page, stack }) => {
		getSeerr(stack).settings.canReachManagers = false;
		await openRequests(app, page, "Pending");
		await app.getButton("Approve Marigold").click();

		await expect(app.getText("The request failed")).toBeVisible();
	});

	test("can approve a request whose title cannot be read", async ({ app, stack }) => {
		stack.setFault("seerr", { type: "status", status: 500, match: "/movie/" });
		const { seerr } = await app.connect("seerr");
		await app.navigate(`/requests/${seerr}/${findRequest(stack, "Marigold")?.id}`);
		await app.getButton(/^Approve TMDB title/).click();

		await expect.poll(() => findRequest(stack, "Marigold")?.status).toBe(REQUEST_STATUS.approved);
	});

	test("requests a movie for another user", async ({ app, page, stack }) => {
		await app.connect("seerr");
		await app.navigate(getMoviePath("Last Tram Home"));
		await app.getButton("Request").click();
		await app.getButton(/^Request for.*Admin/).click();
		await page.getByRole("radio", { name: "Maya" }).click();
		await app.getButton("Request film").click();

		await expect.poll(() => findRequest(stack, "Last Tram Home")?.requesterName).toBe("Maya");
	});
});

test.describe("Issues", () => {
	test("leads from Problems to the comments of an open issue", async ({ app, page }) => {
		await app.connect("seerr");
		await app.navigate("/problems");
		await expect(app.getText("2 reported issues are open")).toBeVisible();
		await app.getButton("Review issues").click();
		await page.getByRole("link", { name: /Quiet Harbor/ }).click();

		await expect(app.getText("Is it the same on the tablet?")).toBeVisible();
	});

	test("sends a reply", async ({ app, page, stack }) => {
		const { seerr } = await app.connect("seerr");
		await app.navigate(`/issues/${seerr}/2`);
		const field = page.getByRole("textbox", { name: "Reply to Theo" });
		await field.fill("  Getting a new copy.\n");
		await app.getButton("Send reply").click();

		await expect(field).toHaveValue("");
		await expect(app.getText("Getting a new copy.")).toBeVisible();
		expect(getSeerr(stack).issues[1]?.comments.at(-1)?.message).toBe("Getting a new copy.");
	});

	test("keeps the text of a reply that is refused", async ({ app, page, stack }) => {
		getSeerr(stack).settings.csrfProtection = true;
		const { seerr } = await app.connect("seerr");
		await app.navigate(`/issues/${seerr}/2`);
		const field = page.getByRole("textbox", { name: "Reply to Theo" });
		await field.fill("Getting a new copy.");
		await app.getButton("Send reply").click();

		await expect(app.getText("Enable CSRF Protection")).toBeVisible();
		await expect(field).toHaveValue("Getting a new copy.");
	});

	for (const [issueId, label, expectedStatus] of [
		[2, "Mark as resolved", "resolved"],
		[1, "Reopen", "open"],
	] as const) {
		test(`${label} gives an issue the status ${expectedStatus}`, async ({ app, stack }) => {
			const { seerr } = await app.connect("seerr");
			await app.navigate(`/issues/${seerr}/${issueId}`);
			await app.getButton(label).click();

			const getStatus = () => getSeerr(stack).issues.find(({ id }) => id === issueId)?.status;
			await expect.poll(getStatus).toBe(expectedStatus);
		});
	}

	for (const [issueId, expectedSubject] of [
		[2, "Low Tide · Radarr"],
		[3, "Quiet Harbor · S01E03"],
	] as const) {
		test(`opens Replace for ${expectedSubject}`, async ({ app }) => {
			const { seerr } = await app.connect("seerr", "radarr", "sonarr");
			await app.navigate(`/issues/${seerr}/${issueId}`);
			await app.getButton("Replace the file").click();

			await expect(app.sheet).toContainText(expectedSubject);
		});
	}
});

test.describe("Discover", () => {
	const getTile = (app: AppDriver, page: Page, name: RegExp) =>
		app.getExposed(page.getByRole("link", { name })).first();

	test("lists the movies of a genre", async ({ app, page }) => {
		await app.connect("radarr");
		await app.navigate("/discover");
		await page.getByRole("link", { name: "Adventure films" }).click();

		await expect(getTile(app, page, /^Ocean of Glass/)).toBeVisible();
	});

	test("leads from the cast of a movie to that person's credits", async ({ app, page }) => {
		await app.connect("radarr");
		await app.navigate(getMoviePath("Marigold"));
		const [member] = listCast(getCuratedTitle("film", "Marigold"));
		await page.getByRole("link", { name: member?.name }).click();

		await expect(getTile(app, page, new RegExp(`^Marigold.*${member?.character}`))).toBeVisible();
	});

	test("finds a person by name", async ({ app, page }) => {
		await app.connect("radarr");
		await app.navigate("/discover");
		await app.getButton("Search for people").click();
		await page.getByRole("searchbox", { name: "Search for people" }).fill(" ada  FALK ");

		await expect(app.getText("Bruno Aldous")).toBeHidden();
		await expect(app.getText("Ada Falk")).toBeVisible();
	});

	test("adds the selected missing movies of a collection", async ({ app, page, stack }) => {
		await app.connect("radarr");
		await app.navigate(getMoviePath("Ocean's Edge"));
		await page.getByRole("link", { name: COLLECTION.name }).click();
		await app.getButton("Add the missing films").click();
		await page.getByRole("checkbox", { name: "The Silent Ocean" }).click();
		await app.getButton("Add 2 films to Radarr").click();

		await expect(app.getText("4 of 5 in your library")).toBeVisible();
		const addedTitles = getRadarr(stack).library.titles.filter(({ addRequest }) => addRequest);
		expect(addedTitles.map(({ catalog }) => catalog.title)).toEqual([
			"Under a Paper Ocean",
			"Ocean's Edge",
		]);
	});

	for (const [title, expectedState] of [
		["Dark Side Diner", "Requested"],
		["Ocean of Glass", "Downloading"],
		["The Last Orchard", "In library"],
	] as const) {
		test(`the tile of ${title} says ${expectedState}`, async ({ app, page }) => {
			await app.connect("radarr", "seerr");
			await app.navigate("/discover/list/trending-movies");

			await expect(getTile(app, page, new RegExp(`^${title}`))).toContainText(expectedState);
		});
	}

	test("shows a 4K request on the title's page", async ({ app }) => {
		await app.connect("seerr");
		await app.navigate(getMoviePath("Dark Side Diner"));

		await expect(app.getText("Seerr, 4K: Awaiting approval")).toBeVisible();
	});

	test("says 4K when only that copy of a movie can be requested", async ({ app }) => {
		await app.connect("seerr");
		await app.navigate(getMoviePath("Marigold"));
		await app.getButton("Request in 4K").click();

		await expect(app.getButton("Request film in 4K")).toBeEnabled();
	});

	test("opens a movie in the library after it has reached Radarr and Refresh is pressed", async ({
		app,
		stack,
	}) => {
		await app.connect("radarr", "seerr");
		await app.navigate(getMoviePath("Marigold"));
		await expect
			.poll(() =>
				stack
					.listRequests("radarr")
					.map(({ path }) => path)
					.join(),
			)
			.toContain("/v3/movie");
		await expect(app.getButton("Add to library")).toBeVisible();
		getRadarr(stack).library.addTitle(getCuratedTitle("film", "Marigold"), {});
		await app.getButton("Refresh").click();

		await expect(app.getButton("Open in library")).toBeVisible();
		await expect(app.getButton("Add to library")).toBeHidden();
	});

	test("offers to enter a token when TMDB rejects it while titles are shown", async ({
		app,
		stack,
	}) => {
		await app.connect("radarr");
		await app.navigate("/discover");
		await expect(app.getText("No. 1 this week")).toBeVisible();
		stack.setFault("tmdb", { type: "status", status: 401 });
		await app.getButton("Refresh").click();

		await expect(app.getButton("Enter TMDB token")).toBeVisible();
	});
});

test.describe("Stats", () => {
	async function openStream(app: AppDriver): Promise<void> {
		await app.connect("tautulli");
		await app.navigate("/stats");
		await app.getButton(/^Northbound/).click();
	}

	test("says why a stream transcodes", async ({ app }) => {
		await openStream(app);

		await expect(app.sheet).toContainText("The quality is limited to 4 Mbps 720p");
	});

	test("stops a stream with a message", async ({ app, page, stack }) => {
		await openStream(app);
		await app.getButton("Stop this stream").click();
		await page.getByRole("textbox", { name: "Message" }).fill("Bedtime");
		await app.getButton("Stop stream").click();

		await expect(app.getText("Stopped Jonas's stream")).toBeVisible();
		expect(stack.getService<FakeTautulli>("tautulli").stopMessages).toEqual(["Bedtime"]);
	});

	test("names Plex Pass when stopping is refused", async ({ app, stack }) => {
		stack.getService<FakeTautulli>("tautulli").settings.hasPlexPass = false;
		await openStream(app);
		await app.getButton("Stop this stream").click();
		await app.getButton("Stop stream").click();

		await expect(app.getText("Stopping needs Plex Pass")).toBeVisible();
	});

	test("counts the plays of 90 days", async ({ app, page, stack }) => {
		const { plays } = stack.getService<FakeTautulli>("tautulli");
		plays.splice(3);
		for (const play of plays) play.startedAt = Date.now() - 60 * DAY_MS;
		await app.connect("tautulli");
		await app.navigate("/stats");
		await page.getByRole("tab", { name: "90 days" }).click();

		await expect(page.getByRole("status").filter({ hasText: "3 plays" })).toBeVisible();
	});

	test("shows the chart when the rankings cannot be read", async ({ app, page, stack }) => {
		stack.setFault("tautulli", { type: "status", status: 500, match: "get_home_stats" });
		await app.connect("tautulli");
		await app.navigate("/stats");

		await expect(app.getText("The rankings couldn't be loaded")).toBeVisible();
		await expect(page.getByTestId("play-chart-plot")).toBeVisible();
	});
});

test("More leads to Missing subtitles, which names its Bazarr", async ({ app, page }) => {
	await page.setViewportSize({ width: 390, height: 844 });
	await app.connect("bazarr");
	await app.navigate("/more");
	await app.getButton("Missing subtitles").click();

	await expect(app.getButton(/Night Signal S01E01/)).toBeVisible();
	await expect(app.getText(/^Bazarr$/)).toBeVisible();
});

test.describe("Indexer search", () => {
	async function enterTerm(app: AppDriver, page: Page): Promise<void> {
		await app.connect("prowlarr");
		await app.navigate("/indexers");
		await app.getButton("Search indexers").click();
		await page.getByRole("searchbox", { name: "Release name" }).fill("ocean");
	}

	test("searches one category of one indexer", async ({ app, page, stack }) => {
		await enterTerm(app, page);
		await app.getButton("All categories").click();
		await page.getByRole("radio", { name: "Films" }).click();
		await app.getButton("All indexers").click();
		await page.getByRole("radio", { name: "Archive Commons" }).click();
		await app.getButton("Search").click();

		await expect(app.getText("2 releases")).toBeVisible();
		const searches = stack.listRequests("prowlarr").filter(({ path }) => path.includes("/search"));
		expect(searches).toMatchObject([
			{ path: expect.stringContaining("categories=2000&indexerIds=1") },
		]);
	});

	test("sorts the results by size", async ({ app, page }) => {
		await enterTerm(app, page);
		await app.getButton("Search").click();
		await expect(app.getText("8 releases")).toBeVisible();
		await app.getButton("Newest").click();
		await page.getByRole("radio", { name: "Largest" }).click();

		const listSizes = () =>
			app
				.getText(/[\d.]+ GB/)
				.evaluateAll((elements) =>
					elements
						.sort(
							(first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y,
						)
						.map((element) => Number(/([\d.]+) GB/.exec(element.textContent ?? "")?.[1])),
				);
		await expect(async () => {
			const sizes = await listSizes();
			expect(sizes.length).toBeGreaterThan(3);
			expect(sizes).toEqual([...sizes].sort((first, second) => second - first));
		}).toPass();
	});
});

test("an indexer that fails in Prowlarr and in Radarr is one problem", async ({ app }) => {
	await app.connect("radarr", "prowlarr");
	await app.navigate("/problems");

	await expect(app.getText(/Prowlarr/).first()).toBeVisible();
	await expect(app.getText(/Indexers unavailable/)).toHaveCount(1);
});

test.describe("Upkeep", () => {
	async function openRadarr(app: AppDriver): Promise<void> {
		await app.navigate(`/instance/${(await app.connect("radarr")).radarr}`);
	}

	test("cancels a queued command", async ({ app, stack }) => {
		const { commands } = getRadarr(stack);
		commands.push({ id: 1, body: { name: "RssSync" }, message: "", status: "queued" });
		await openRadarr(app);
		await app.getButton("Cancel Rss Sync").click();

		await expect(app.getText("Cancelled Rss Sync")).toBeVisible();
		expect(commands).toEqual([]);
	});

	test("runs a scheduled task", async ({ app }) => {
		await openRadarr(app);
		await app.getButton("Scheduled tasks").click();
		await app.getButton("Run Housekeeping now").click();

		await expect(app.getText("Housekeeping finished")).toBeVisible();
	});

	test("asks before it runs a task that deletes files", async ({ app, stack }) => {
		await openRadarr(app);
		await app.getButton("Scheduled tasks").click();
		await app.getButton("Run Clean Up Recycle Bin now").click();

		await expect(app.sheet).toContainText("permanently deletes");
		expect(getRadarr(stack).commands).toEqual([]);
	});

	test("shows the log without its keys", async ({ app }) => {
		await openRadarr(app);
		await app.getButton("Warnings and errors").click();

		await expect(app.getText(/Driftwood server/)).toContainText("apikey=(removed)&offset=0");
	});

	test("shows the changes of an available update", async ({ app, stack }) => {
		getRadarr(stack).upkeep.latestVersion = "99.0.0.1";
		await openRadarr(app);
		await app.getButton(/^Update available/).click();

		await expect(app.sheet).toContainText("Slow start with large databases");
	});

	test("creates a backup", async ({ app }) => {
		await openRadarr(app);
		await app.getButton(/^Back up now/).click();

		await expect(app.getText(/Last backup just now/)).toBeVisible();
	});

	test("opens a download client in the browser", async ({ app, page, stack }) => {
		await app.navigate(`/instance/${(await app.connect("sabnzbd")).sabnzbd}`);
		const opening = page
			.context()
			.waitForEvent("request", (request) => request.isNavigationRequest());
		await page.getByRole("link", { name: "Open in the browser" }).click();

		expect((await opening).url()).toBe(stack.getUrl("sabnzbd"));
	});
});
