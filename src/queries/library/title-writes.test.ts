import { QueryObserver } from "@tanstack/react-query";
import type { Title } from "~/models/library/title";
import { EMPTY_DRAFT, listChanges } from "~/models/library/title-draft";
import { runWrite } from "~/queries/create-write";
import { getShownData } from "~/queries/data-updates";
import { launchRuntime } from "../../../dev/testing/launch-runtime";
import {
	type LibraryDevice,
	type ManagerName,
	setUpLibraryDevice,
} from "../../../dev/testing/library-device";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { sendPlanned } from "../../../dev/testing/send-planned";
import { deleteTitlesWrite } from "./title-deletion-writes";
import { getTitleDetailQuery, getTitlePartsQuery } from "./title-detail";
import { editTitlesWrite, setPartMonitoredWrite } from "./title-writes";
import { getTitlesQuery } from "./titles";

const fakes = setUpFakeStack();
let device: LibraryDevice;

beforeEach(async () => {
	device = await setUpLibraryDevice(fakes.stack, ["sonarr", "radarr", "radarr4k"]);
});

const getMovie = (name: string) => device.getShownTitle("radarr", name);
const getServerTitle = (name: ManagerName, titleName: string) =>
	device.getFake(name).library.getByName(titleName);

function setMonitored(titles: Title[], monitored: boolean) {
	return runWrite(device.runtime, editTitlesWrite, { titles, changes: [{ monitored }] });
}

function countLibraryDownloads() {
	return fakes.stack.listRequests("radarr").filter(({ path }) => path === "/api/v3/movie").length;
}

function rejectEdits(name: ManagerName) {
	fakes.stack.setFault(name, { type: "status", status: 500, match: "PUT " });
}

describe("monitoring a title", () => {
	test("shows each of three taps while the first request is slow, and ends in the last", async () => {
		const suspension = device.suspendResponse("PUT", "/editor");
		const reports = [];
		const shownFlags = [];
		for (let tapIndex = 0; tapIndex < 3; tapIndex++) {
			const movie = getMovie("Low Tide");
			reports.push(setMonitored([movie], !movie.monitored));
			await new Promise(setImmediate);
			shownFlags.push(getMovie("Low Tide").monitored);
		}
		(await suspension)();
		await Promise.all(reports);

		expect(shownFlags).toEqual([false, true, false]);
		expect(getServerTitle("radarr", "Low Tide").monitored).toBe(false);
	});

	test("does not download the library again", async () => {
		const { runtime, ids } = device;
		const observer = new QueryObserver(runtime.queryClient, getTitlesQuery(runtime, ids.radarr));
		const unsubscribe = observer.subscribe(() => undefined);
		await setMonitored([getMovie("Low Tide")], false);
		expect(countLibraryDownloads()).toBe(1);
		expect(observer.getCurrentResult().isStale).toBe(false);
		unsubscribe();
	});

	test("leaves the copy on another instance unchanged", async () => {
		await setMonitored([device.getShownTitle("radarr4k", "Meridian")], false);
		expect(getServerTitle("radarr4k", "Meridian").monitored).toBe(false);
		expect(getServerTitle("radarr", "Meridian").monitored).toBe(true);
	});

	test.each([false, true])(
		"gives the instance's missing flag for monitored=%s",
		async (monitored) => {
			await setMonitored([getMovie("Dust Choir")], !monitored);
			await setMonitored([getMovie("Dust Choir")], monitored);
			const shownTitle = getMovie("Dust Choir");
			await device.refreshLibrary("radarr");
			expect(shownTitle).toEqual({ ...getMovie("Dust Choir"), isMissing: monitored });
		},
	);

	test("reverts only the titles of the instance that refused", async () => {
		rejectEdits("radarr4k");
		const report = await setMonitored(
			[getMovie("Meridian"), device.getShownTitle("radarr4k", "Meridian")],
			false,
		);
		expect(report).toMatchObject({ outcome: "rejected", confirmedItemCount: 1 });
		expect(getMovie("Meridian").monitored).toBe(false);
		expect(device.getShownTitle("radarr4k", "Meridian").monitored).toBe(true);
	});

	test("reverts each title of a mixed selection to its own flag", async () => {
		rejectEdits("radarr");
		await setMonitored([getMovie("Paper Moons"), getMovie("Low Tide")], true);
		expect(getMovie("Paper Moons").monitored).toBe(false);
		expect(getMovie("Low Tide").monitored).toBe(true);
	});

	test("names the cause when a selected title was deleted elsewhere", async () => {
		device.getFake("radarr").library.deleteTitle(getServerTitle("radarr", "Meridian"), false);
		const { failures } = await setMonitored([getMovie("Meridian"), getMovie("Low Tide")], false);
		expect(failures).toMatchObject([{ error: { failure: { reason: "titles_changed" } } }]);
	});

	test("survives a relaunch, also when no screen had opened the library", async () => {
		const { dependencies } = device.runtime;
		const input = { titles: [getMovie("Low Tide")], changes: [{ monitored: false }] };
		await runWrite(await launchRuntime(dependencies), editTitlesWrite, input);
		const relaunched = await launchRuntime(dependencies);
		const titles = getShownData(relaunched, getTitlesQuery(relaunched, device.ids.radarr));
		expect(titles?.find(({ title }) => title === "Low Tide")?.monitored).toBe(false);
	});
});

describe("editing a title", () => {
	function saveDraft(fields: Partial<typeof EMPTY_DRAFT>, title = getMovie("Low Tide")) {
		const changes = listChanges({ ...EMPTY_DRAFT, ...fields });
		return runWrite(device.runtime, editTitlesWrite, { titles: [title], changes });
	}

	function moveMovie(moveFiles: boolean) {
		const move = { rootFolderPath: "/archive/movies", moveFiles };
		return runWrite(device.runtime, editTitlesWrite, {
			titles: [getMovie("Low Tide")],
			changes: [],
			move,
		});
	}

	test("sends only the changed field", async () => {
		await saveDraft({ qualityProfileId: 4 });
		const edits = fakes.stack.listRequests("radarr").filter(({ method }) => method === "PUT");
		expect(edits.map(({ body }) => JSON.parse(body))).toEqual([
			{ movieIds: [6], qualityProfileId: 4 },
		]);
	});

	test("keeps a tag that was added elsewhere while it adds and removes others", async () => {
		getServerTitle("radarr", "Low Tide").tags = [1, 3];
		await saveDraft({ tagStates: { 1: false, 2: true } });
		expect(getServerTitle("radarr", "Low Tide").tags).toEqual([3, 2]);
	});

	test("changes the series type and the season folders", async () => {
		const series = device.getShownTitle("sonarr", "Basalt");
		const settings = { seriesType: "anime", seasonFolder: false } as const;
		await saveDraft({ settings }, series);
		const detail = await device.runtime.queryClient.fetchQuery(
			getTitleDetailQuery(device.runtime, series),
		);
		expect(detail.settings).toEqual(settings);
	});

	test("reverts the detail after a refusal", async () => {
		const query = getTitleDetailQuery(device.runtime, getMovie("Low Tide"));
		const detail = await device.runtime.queryClient.fetchQuery(query);
		rejectEdits("radarr");
		await saveDraft({ qualityProfileId: 4 });
		expect(getShownData(device.runtime, query)).toEqual(detail);
	});

	test.each([
		[true, "/archive/movies"],
		[false, "/data/movies"],
	])("a new root folder with moveFiles=%s leaves the file in %s", async (moveFiles, directory) => {
		await moveMovie(moveFiles);
		const paths = fakes.stack.disk.listFiles().filter((path) => path.includes("/Low Tide/"));
		expect(paths).toEqual([`${directory}/Low Tide/Low Tide (2020) Bluray-1080p.mkv`]);
	});

	test("rejects a move whose command completed after an I/O error", async () => {
		device.getFake("radarr").files.failsTransfers = true;
		expect((await moveMovie(true)).failures).toMatchObject([
			{ error: { failure: { reason: "move_failed" } } },
		]);
		expect(getMovie("Low Tide").rootFolderPath).toBe("/data/movies");
	});
});

describe("a running library refresh", () => {
	test("does not undo a later write", async () => {
		const suspension = device.suspendResponse("GET", "/movie");
		const refresh = device.refreshLibrary("radarr");
		const resumeResponse = await suspension;
		await setMonitored([getMovie("Low Tide")], false);
		await sendPlanned(device.runtime, deleteTitlesWrite, [getMovie("Meridian")], {
			deleteFiles: false,
			addExclusion: false,
		});
		resumeResponse();
		await refresh;
		expect(getMovie("Low Tide").monitored).toBe(false);
		expect(device.findShownTitle("radarr", "Meridian")).toBeUndefined();
	});

	test("completes after its screen has closed", async () => {
		const { runtime, ids } = device;
		getServerTitle("radarr", "Low Tide").monitored = false;
		const query = { ...getTitlesQuery(runtime, ids.radarr), staleTime: 0 };
		const suspension = device.suspendResponse("GET", "/movie");
		const unsubscribe = new QueryObserver(runtime.queryClient, query).subscribe(() => undefined);
		const resumeResponse = await suspension;
		unsubscribe();
		resumeResponse();
		await device.refreshLibrary("radarr");
		expect(countLibraryDownloads()).toBe(2);
		expect(getMovie("Low Tide").monitored).toBe(false);
	});
});

describe("a title's detail", () => {
	const readDetail = (title: Title) =>
		device.runtime.queryClient.prefetchQuery(getTitleDetailQuery(device.runtime, title));

	test("corrects its library entry without adding detail fields to it", async () => {
		const title = getMovie("Low Tide");
		getServerTitle("radarr", "Low Tide").monitored = false;
		await readDetail(title);
		expect(getMovie("Low Tide")).toEqual({ ...title, monitored: false });
	});

	test("removes the library entry of a title that was deleted elsewhere", async () => {
		device.getFake("radarr").library.deleteTitle(getServerTitle("radarr", "Low Tide"), false);
		await readDetail(getMovie("Low Tide"));
		expect(device.findShownTitle("radarr", "Low Tide")).toBeUndefined();
	});

	test("keeps the library entry when a proxy answers 404 to everything", async () => {
		fakes.stack.setFault("radarr", { type: "status", status: 404, body: "404 page not found" });
		await readDetail(getMovie("Low Tide"));
		expect(device.findShownTitle("radarr", "Low Tide")).toBeDefined();
	});
});

test("a season's flag also changes its cached episodes", async () => {
	const { runtime } = device;
	const title = device.getShownTitle("sonarr", "Night Signal");
	const query = getTitlePartsQuery(runtime, title, 1);
	const episodes = await runtime.queryClient.fetchQuery(query);
	const scope = { type: "group", titleId: title.remoteId, groupId: 1 } as const;
	await runWrite(runtime, setPartMonitoredWrite, { title, scope, monitored: false });
	expect(getShownData(runtime, query)).toEqual(
		episodes.map((episode) => ({ ...episode, monitored: false })),
	);
});
