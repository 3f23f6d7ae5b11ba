import { NOTIFICATION_EVENTS } from "~/models/account/notification";
import type { AppRuntime } from "~/runtime/app-runtime";
import { seenEventsAtom } from "~/state/seen-events";
import { connectFakes, type InstanceIds } from "../../dev/entry/connect-fakes";
import type { FakeSeerr } from "../../dev/fake-servers/seerr/server";
import type { FakeSonarr } from "../../dev/fake-servers/sonarr/server";
import type { FakeInstanceName } from "../../dev/test-logins";
import { launchRuntime } from "../../dev/testing/launch-runtime";
import { importEpisodeManually } from "../../dev/testing/manager-events";
import {
	createMemoryDependencies,
	type MemoryDependencies,
} from "../../dev/testing/memory-dependencies";
import { setUpFakeStack } from "../../dev/testing/node-stack";
import { checkEvents } from "./event-check";
import { resolveNotificationPath } from "./notification-path";
import { setEventEnabled, setInstanceMuted } from "./settings";
import { MIN_STALL_DURATION_MS } from "./stalls";

const fakes = setUpFakeStack();
let dependencies: MemoryDependencies;
let runtime: AppRuntime;
let instanceIds: InstanceIds;

afterEach(() => {
	jest.restoreAllMocks();
	runtime.queryClient.clear();
});

const getManager = (name: FakeInstanceName) => fakes.stack.getService<FakeSonarr>(name);
const listNotifications = () => dependencies.notifier.notifications;
const listBodies = () => listNotifications().map(({ body }) => body);
const listPaths = () =>
	Promise.all(listNotifications().map((target) => resolveNotificationPath(runtime, target)));

/** Connects the fakes, switches every event on and runs the first check. */
async function startEventChecks(...names: FakeInstanceName[]) {
	dependencies = createMemoryDependencies(fakes.stack.url, fetch);
	runtime = await launchRuntime(dependencies);
	instanceIds = await connectFakes(runtime, fakes.stack.url, names);
	for (const event of NOTIFICATION_EVENTS) await setEventEnabled(runtime, event, true);
	await checkEvents(runtime);
}

describe("health", () => {
	async function reportIndexers(names: string, type: "warning" | "error" = "warning") {
		const message = `Indexers unavailable: ${names}`;
		await getManager("sonarr").setHealthIssues([{ source: "IndexerStatusCheck", type, message }]);
		await checkEvents(runtime);
	}

	beforeEach(async () => {
		await startEventChecks("sonarr");
		await reportIndexers("North, South");
		await dependencies.notifier.dismissNotifications();
	});

	test("a warning that becomes an error notifies once", async () => {
		await reportIndexers("North, South", "error");
		await checkEvents(runtime);
		expect(listNotifications()).toMatchObject([{ title: "Sonarr health error" }]);
	});

	test("a further problem of the same check notifies", async () => {
		await reportIndexers("North, South, West");
		expect(listBodies()).toEqual(["Indexers unavailable: North, South, West"]);
	});

	test("the recovery of one problem of a check does not notify", async () => {
		await reportIndexers("South");
		expect(listBodies()).toEqual([]);
	});

	test("a warning that release 1 has seen does not notify after the update", async () => {
		const health = [{ eventKey: "IndexerStatusCheck", seenAt: 0, expiresAt: null }];
		runtime.store.set(seenEventsAtom, { [instanceIds.sonarr]: { health } });
		await checkEvents(runtime);
		await checkEvents(runtime);
		expect(listBodies()).toEqual([]);
	});
});

describe("episodes that are imported by hand", () => {
	beforeEach(() => startEventChecks("sonarr"));

	test("notify apart when a check runs between them", async () => {
		for (const episodeIndex of [0, 1]) {
			await importEpisodeManually(getManager("sonarr"), "Northbound", episodeIndex);
			await checkEvents(runtime);
		}
		expect(listBodies()).toEqual([expect.stringContaining("E01"), expect.stringContaining("E02")]);
	});

	test("notify together when one check finds both", async () => {
		await importEpisodeManually(getManager("sonarr"), "Northbound", 0);
		await importEpisodeManually(getManager("sonarr"), "Northbound", 1);
		await checkEvents(runtime);
		expect(listBodies()).toEqual([expect.stringContaining("S01E01, S01E02")]);
	});
});

describe("Needs attention", () => {
	const advanceClock = (durationMs: number) =>
		jest.spyOn(Date, "now").mockReturnValue(Date.now() + durationMs);

	async function stallDownload() {
		const { download } = getManager("radarr").addDownload({ title: "Low Tide" });
		await startEventChecks("radarr", "qbittorrent");
		download.state = "stalled";
		await checkEvents(runtime);
		return download;
	}

	const listStalls = () => listNotifications().filter(({ body }) => /Low.Tide/.test(body));

	test("a blocked import notifies once and opens its manual import", async () => {
		const tracked = getManager("sonarr").addDownload({ title: "Basalt" });
		await startEventChecks("sonarr", "qbittorrent");
		await getManager("sonarr").blockImport(tracked);
		await checkEvents(runtime);
		await checkEvents(runtime);
		expect(listNotifications()).toMatchObject([{ title: "Import blocked in Sonarr" }]);
		expect(await listPaths()).toEqual([
			`/import/${instanceIds.sonarr}/${tracked.download.id.toUpperCase()}`,
		]);
	});

	test("a brief stall does not notify", async () => {
		await stallDownload();
		expect(listStalls()).toEqual([]);
	});

	test("a lasting stall that the client and its manager both report notifies once", async () => {
		await stallDownload();
		advanceClock(MIN_STALL_DURATION_MS);
		await checkEvents(runtime);
		await checkEvents(runtime);
		expect(listStalls()).toMatchObject([{ event: "attention" }]);
	});

	test("a manager's stalled download opens in its client", async () => {
		const { id } = await stallDownload();
		const target = { event: "attention", instanceId: instanceIds.radarr, downloadId: id } as const;
		expect(await resolveNotificationPath(runtime, target)).toBe(
			`/download/${instanceIds.qbittorrent}/${id}`,
		);
	});

	test("a failed download that the client, the queue and the history report notifies once", async () => {
		const { download } = getManager("radarr").addDownload({ title: "Low Tide", client: "sabnzbd" });
		await startEventChecks("radarr", "sabnzbd");
		Object.assign(download, { state: "failed", completedAt: Date.now() });
		await checkEvents(runtime);
		await getManager("radarr").addHistoryEvent({
			event: "failed",
			title: "Low Tide",
			downloadId: download.id,
		});
		await checkEvents(runtime);
		expect(listNotifications()).toMatchObject([{ event: "attention" }]);
	});

	test("a nearly full disk that two services report notifies once", async () => {
		await startEventChecks("sonarr", "radarr");
		const disk = { label: "media", freeSpace: 20e9, totalSpace: 8e12 };
		getManager("sonarr").setDisks([{ ...disk, path: "/tv" }]);
		getManager("radarr").setDisks([{ ...disk, path: "/movies" }]);
		await checkEvents(runtime);
		expect(listNotifications()).toMatchObject([
			{ title: expect.stringMatching(/^Disk nearly full/) },
		]);
	});
});

describe("Requests", () => {
	const getSeerr = () => fakes.stack.getService<FakeSeerr>("seerr");

	function addRequest(changes: Partial<FakeSeerr["requests"][number]> = {}) {
		const { requests } = getSeerr();
		const [template] = requests;
		if (!template) throw new Error("The fake Seerr has no request");
		requests.unshift({ ...template, id: 900, createdAt: Date.now(), ...changes });
		return template;
	}

	beforeEach(() => startEventChecks("seerr"));

	test("a new request notifies once with its title and opens the request", async () => {
		const { title } = addRequest();
		await checkEvents(runtime);
		await checkEvents(runtime);
		expect(listBodies()).toEqual([expect.stringContaining(`${title.title}\u00A0· Requested by`)]);
		expect(await listPaths()).toEqual([`/requests/${instanceIds.seerr}/900`]);
	});

	test("the administrator's own request does not notify", async () => {
		addRequest({ requesterName: "Admin" });
		await checkEvents(runtime);
		expect(listBodies()).toEqual([]);
	});

	test("a new issue notifies and opens the issue", async () => {
		const { issues } = getSeerr();
		issues.unshift(
			...issues.slice(0, 1).map((issue) => ({ ...issue, id: 900, createdAt: Date.now() })),
		);
		await checkEvents(runtime);
		expect(listNotifications()).toMatchObject([{ title: "New issue in Seerr" }]);
		expect(await listPaths()).toEqual([`/issues/${instanceIds.seerr}/900`]);
	});
});

describe("a muted instance", () => {
	const grabMovie = () =>
		getManager("radarr").addHistoryEvent({ event: "grabbed", title: "Low Tide" });

	beforeEach(async () => {
		await startEventChecks("radarr", "sonarr");
		await setInstanceMuted(runtime, instanceIds.radarr, true);
		await grabMovie();
	});

	test("does not notify, while the others do", async () => {
		await getManager("sonarr").addHistoryEvent({ event: "grabbed", title: "Northbound" });
		await checkEvents(runtime);
		expect(listNotifications()).toMatchObject([{ title: "Grabbed by Sonarr" }]);
	});

	test("announces only later events once it is unmuted", async () => {
		await setInstanceMuted(runtime, instanceIds.radarr, false);
		await checkEvents(runtime);
		await grabMovie();
		await checkEvents(runtime);
		expect(listNotifications()).toMatchObject([{ title: "Grabbed by Radarr" }]);
	});
});
