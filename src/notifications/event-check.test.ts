import { NOTIFICATION_EVENTS } from "~/models/account/notification";
import { DAY_MS } from "~/models/duration";
import { deleteInstance, setInstanceEnabled } from "~/queries/instances/instance-changes";
import type { AppRuntime } from "~/runtime/app-runtime";
import { createRuntime } from "~/runtime/create-runtime";
import { enabledEventsAtom } from "~/state/notifications";
import { seenEventsAtom } from "~/state/seen-events";
import { connectFakes } from "../../dev/entry/connect-fakes";
import type { FakeSonarr } from "../../dev/fake-servers/sonarr/server";
import type { FakeInstanceName } from "../../dev/test-logins";
import { launchRuntime } from "../../dev/testing/launch-runtime";
import {
	createMemoryDependencies,
	type MemoryDependencies,
} from "../../dev/testing/memory-dependencies";
import { setUpFakeStack } from "../../dev/testing/node-stack";
import { checkEvents } from "./event-check";
import { setEventEnabled } from "./settings";

const DISK_WARNING = { source: "DiskCheck", type: "warning", message: "Disk is full" } as const;

const fakes = setUpFakeStack();
let dependencies: MemoryDependencies;
let runtime: AppRuntime;

beforeEach(async () => {
	dependencies = createMemoryDependencies(fakes.stack.url, fetch);
	runtime = await launchRuntime(dependencies);
});
afterEach(() => {
	jest.restoreAllMocks();
	runtime.queryClient.clear();
});

const getManager = (name: FakeInstanceName) => fakes.stack.getService<FakeSonarr>(name);
const grabMovie = (title = "Low Tide") =>
	getManager("radarr").addHistoryEvent({ event: "grabbed", title });
const listTitles = () => dependencies.notifier.notifications.map(({ title }) => title);

async function connectInstances(...names: FakeInstanceName[]) {
	const instanceIds = await connectFakes(runtime, fakes.stack.url, names);
	await Promise.all(runtime.pendingChecks.values());
	return instanceIds;
}

/** Connects the fakes, switches every event on and runs the first check. */
async function startEventChecks(...names: FakeInstanceName[]) {
	const instanceIds = await connectInstances(...names);
	for (const event of NOTIFICATION_EVENTS) await setEventEnabled(runtime, event, true);
	await checkEvents(runtime);
	return instanceIds;
}

describe("before the user turns notifications on", () => {
	test("a check sends no request", async () => {
		await connectInstances("radarr");
		dependencies.notifier.permission = "granted";
		const requestCount = fakes.stack.listRequests("radarr").length;
		await checkEvents(runtime);
		expect(fakes.stack.listRequests("radarr")).toHaveLength(requestCount);
	});

	test("a check does not prompt", async () => {
		await connectInstances("radarr");
		await checkEvents(runtime);
		expect(dependencies.notifier.promptCount).toBe(0);
	});

	test("a refused prompt leaves the event off", async () => {
		dependencies.notifier.promptAnswer = "denied";
		await setEventEnabled(runtime, "grab", true);
		expect(runtime.store.get(enabledEventsAtom).grab).toBe(false);
	});
});

describe("existing events are recorded without a notification", () => {
	test("when notifications are enabled", async () => {
		await grabMovie();
		await startEventChecks("radarr", "sonarr", "sabnzbd", "qbittorrent", "prowlarr");
		await checkEvents(runtime);
		expect(listTitles()).toEqual([]);
	});

	test("when an instance is added", async () => {
		await startEventChecks("sonarr");
		await grabMovie();
		await connectInstances("radarr");
		await checkEvents(runtime);
		expect(listTitles()).toEqual([]);
	});

	test("when an event type is enabled again", async () => {
		await startEventChecks("radarr");
		await setEventEnabled(runtime, "health", false);
		await getManager("radarr").setHealthIssues([DISK_WARNING]);
		await setEventEnabled(runtime, "health", true);
		await checkEvents(runtime);
		expect(listTitles()).toEqual([]);
	});

	test("when an instance is enabled again", async () => {
		const { radarr } = await startEventChecks("radarr");
		setInstanceEnabled(runtime, radarr, false);
		await grabMovie();
		setInstanceEnabled(runtime, radarr, true);
		await checkEvents(runtime);
		expect(listTitles()).toEqual([]);
	});

	test("when the instance was unreachable at the first check", async () => {
		await grabMovie();
		fakes.stack.setFault("radarr", { type: "reset" });
		await startEventChecks("radarr");
		fakes.stack.setFault("radarr", null);
		await checkEvents(runtime);
		expect(listTitles()).toEqual([]);
	});
});

test.each([
	["radarr", "Low Tide", "grabbed", "Grabbed by Radarr"],
	["sonarr", "Northbound", "imported", "Downloaded by Sonarr"],
	["lidarr", "Velvet Atlas", "imported", "Downloaded by Lidarr"],
	["listenarr", "Signal Fires", "grabbed", "Grabbed by Listenarr"],
	["radarr", "Low Tide", "failed", "Download failed in Radarr"],
] as const)("%s: %s %s notifies once", async (name, title, event, expectedTitle) => {
	await startEventChecks(name);
	await getManager(name).addHistoryEvent({ event, title });
	await checkEvents(runtime);
	await checkEvents(runtime);
	expect(dependencies.notifier.notifications).toMatchObject([
		{ title: expectedTitle, body: expect.stringContaining(title) },
	]);
});

test("a grab's notification names its instance and title", async () => {
	const { radarr } = await startEventChecks("radarr");
	await grabMovie("Ocean of Glass");
	await checkEvents(runtime);
	expect(dependencies.notifier.notifications).toMatchObject([{ instanceId: radarr, titleId: 1 }]);
});

test("a season pack is one notification", async () => {
	await startEventChecks("sonarr");
	await getManager("sonarr").addHistoryEvent({
		event: "imported",
		title: "Northbound",
		partCount: 10,
	});
	await checkEvents(runtime);
	expect(dependencies.notifier.notifications).toMatchObject([
		{ body: expect.stringContaining("10 episodes") },
	]);
});

test("a grab behind several pages of pack records still notifies", async () => {
	await startEventChecks("sonarr");
	const sonarr = getManager("sonarr");
	await sonarr.addHistoryEvent({ event: "grabbed", title: "Quiet Harbor" });
	for (let index = 0; index < 7; index += 1) {
		const pack = { title: "Northbound", partCount: 10, downloadId: "PACK" };
		await sonarr.addHistoryEvent({ event: "imported", ...pack });
	}
	await checkEvents(runtime);
	expect(listTitles()).toEqual(["Grabbed by Sonarr", "Downloaded by Sonarr"]);
});

test("a muted event type does not notify", async () => {
	await startEventChecks("radarr");
	await setEventEnabled(runtime, "grab", false);
	await grabMovie();
	await checkEvents(runtime);
	expect(listTitles()).toEqual([]);
});

test("a health warning notifies with the service's message, and a notice does not", async () => {
	await startEventChecks("sonarr");
	const notice = { source: "UpdateCheck", type: "notice", message: "Update" } as const;
	await getManager("sonarr").setHealthIssues([DISK_WARNING, notice]);
	await checkEvents(runtime);
	expect(dependencies.notifier.notifications).toMatchObject([
		{ title: "Sonarr health warning", body: "Disk is full" },
	]);
});

test("overlapping checks notify once", async () => {
	await startEventChecks("radarr");
	await grabMovie();
	await Promise.all([checkEvents(runtime), checkEvents(runtime), checkEvents(runtime)]);
	expect(listTitles()).toEqual(["Grabbed by Radarr"]);
});

test("a relaunch does not repeat a notification", async () => {
	await startEventChecks("radarr");
	await grabMovie();
	await checkEvents(runtime);
	await checkEvents(createRuntime(dependencies));
	expect(listTitles()).toEqual(["Grabbed by Radarr"]);
});

test("a failed instance does not stop the others", async () => {
	await startEventChecks("sonarr", "radarr");
	fakes.stack.setFault("sonarr", { type: "reset" });
	await grabMovie();
	await checkEvents(runtime);
	expect(listTitles()).toEqual(["Grabbed by Radarr"]);
});

test("a failed health read does not stop the history", async () => {
	await startEventChecks("radarr");
	fakes.stack.setFault("radarr", { type: "status", status: 500, match: "/health" });
	await grabMovie();
	await checkEvents(runtime);
	expect(listTitles()).toEqual(["Grabbed by Radarr"]);
});

test("a rejected password is not tried again", async () => {
	fakes.stack.reset({ secrets: { qbittorrent: { password: "changed", apiKey: "" } } });
	await startEventChecks("qbittorrent");
	await checkEvents(runtime);
	const logins = fakes.stack.listRequests("qbittorrent").filter(({ path }) => /login/.test(path));
	expect(logins).toHaveLength(1);
});

describe("after a long time without a check", () => {
	test("many events become one summary", async () => {
		await startEventChecks("radarr");
		const titles = getManager("radarr").library.titles.slice(0, 12);
		for (const { catalog } of titles) await grabMovie(catalog.title);
		await checkEvents(runtime);
		expect(dependencies.notifier.notifications).toMatchObject([
			{ title: "12 releases grabbed by Radarr", body: expect.stringMatching(/ and 9 more$/) },
		]);
	});

	test("events older than a day do not notify", async () => {
		await startEventChecks("radarr");
		await grabMovie();
		jest.spyOn(Date, "now").mockReturnValue(Date.now() + 3 * DAY_MS);
		await checkEvents(runtime);
		expect(dependencies.notifier.notifications).not.toContainEqual(
			expect.objectContaining({ event: "grab" }),
		);
	});
});

test("deleting an instance removes its seen events", async () => {
	const { radarr, sonarr } = await startEventChecks("radarr", "sonarr");
	await deleteInstance(runtime, radarr);
	expect(Object.keys(runtime.store.get(seenEventsAtom))).toEqual([sonarr]);
});

test("a check that outlasts the deletion of its instance stores nothing", async () => {
	const { radarr } = await startEventChecks("radarr");
	const { transport } = dependencies;
	const { send } = transport;
	transport.send = async (request) => {
		const response = await send(request);
		if (request.url.includes("/history")) await deleteInstance(runtime, radarr);
		return response;
	};
	await checkEvents(runtime);
	expect(runtime.store.get(seenEventsAtom)).toEqual({});
});
