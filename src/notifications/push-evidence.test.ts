import { readNotificationTarget } from "~/models/account/notification";
import { createBillingService } from "~/queries/account/billing";
import { getRelayQuery } from "~/queries/account/relay";
import { setInstanceEnabled } from "~/queries/instances/instance-changes";
import type { AppRuntime } from "~/runtime/app-runtime";
import { connectFakes, type InstanceIds } from "../../dev/entry/connect-fakes";
import type { FakeSonarr } from "../../dev/fake-servers/sonarr/server";
import type { FakeInstanceName } from "../../dev/test-logins";
import { blockRequests, setUpAccountStack } from "../../dev/testing/account-stack";
import { completeDownload, importEpisodeManually } from "../../dev/testing/manager-events";
import type { MemoryDependencies } from "../../dev/testing/memory-dependencies";
import { checkEvents } from "./event-check";
import { resolveNotificationPath } from "./notification-path";
import { syncPushRegistration } from "./push-registration";
import { selectMode, setInstanceMuted } from "./settings";

const WARNING = { source: "RootFolderCheck", type: "warning", message: "Missing: /tv" } as const;

const servers = setUpAccountStack();
let dependencies: MemoryDependencies;
let runtime: AppRuntime;
let email: string;
let instanceIds: InstanceIds;

const getManager = (name: FakeInstanceName) => servers.stack.getService<FakeSonarr>(name);
const listLocalTitles = () => dependencies.notifier.notifications.map(({ title }) => title);
const listPushTitles = () => servers.backend.push.deliveries.map(({ title }) => title);
const importEpisode = () =>
	getManager("sonarr").addHistoryEvent({ event: "imported", title: "Northbound" });

async function startCloudPush(...names: FakeInstanceName[]) {
	({ dependencies, runtime, email } = await servers.launchDevice());
	instanceIds = await connectFakes(runtime, servers.stack.url, names);
	await createBillingService(runtime).purchase();
	await servers.startCloudPush(runtime);
}

describe("a check announces an event that the relay did not push", () => {
	beforeEach(() => startCloudPush("sonarr"));

	test("because the server answered 502", async () => {
		servers.setServerDown(true);
		await importEpisode();
		servers.setServerDown(false);
		await checkEvents(runtime);
		expect(listLocalTitles()).toEqual(["Downloaded by Sonarr"]);
	});

	test("because the server answered 402 until Pro was renewed", async () => {
		await dependencies.billing.lapseSubscription();
		await importEpisode();
		await createBillingService(runtime).purchase();
		await checkEvents(runtime);
		expect(listLocalTitles()).toEqual(["Downloaded by Sonarr"]);
	});

	test("because the push gateway is down", async () => {
		servers.backend.push.fault = "unavailable";
		await importEpisode();
		await checkEvents(runtime);
		expect(listLocalTitles()).toEqual(["Downloaded by Sonarr"]);
	});

	test("because this device was in local mode", async () => {
		await selectMode(runtime, "local");
		await syncPushRegistration(runtime);
		await importEpisode();
		await selectMode(runtime, "cloud");
		await checkEvents(runtime);
		expect(listLocalTitles()).toEqual(["Downloaded by Sonarr"]);
	});

	test.each([
		["becomes an error", { type: "error" }, "Sonarr health error"],
		["finds a second problem", { message: "Missing: /tv, /anime" }, "Sonarr health warning"],
	] as const)(
		"because Sonarr sends no webhook when a check %s",
		async (_title, change, expected) => {
			await getManager("sonarr").setHealthIssues([WARNING]);
			await checkEvents(runtime);
			await getManager("sonarr").setHealthIssues([{ ...WARNING, ...change }]);
			await checkEvents(runtime);
			expect(listPushTitles()).toEqual(["Sonarr health warning"]);
			expect(listLocalTitles()).toEqual([expected]);
		},
	);
});

describe("a check does not repeat a pushed event", () => {
	test.each([
		["sonarr", "Northbound", "imported"],
		["lidarr", "Sundial", "failed"],
		["listenarr", "Signal Fires", "grabbed"],
		["listenarr", "Signal Fires", "imported"],
		["listenarr", "Signal Fires", "failed"],
	] as const)("of %s: %s %s", async (name, title, event) => {
		await startCloudPush(name);
		await getManager(name).addHistoryEvent({ event, title });
		await checkEvents(runtime);
		expect(listPushTitles()).toHaveLength(1);
		expect(listLocalTitles()).toEqual([]);
	});

	test("after Pro has lapsed", async () => {
		await startCloudPush("sonarr");
		await importEpisode();
		await dependencies.billing.lapseSubscription();
		await createBillingService(runtime).getStatus();
		await syncPushRegistration(runtime);
		await checkEvents(runtime);
		expect(listLocalTitles()).toEqual([]);
	});

	test("after a change to local mode", async () => {
		await startCloudPush("sonarr");
		await importEpisode();
		await selectMode(runtime, "local");
		await syncPushRegistration(runtime);
		await checkEvents(runtime);
		expect(listLocalTitles()).toEqual([]);
	});

	test("on a second device, whose instance has another id", async () => {
		await startCloudPush("sonarr");
		const tablet = await servers.launchDevice(email);
		await connectFakes(tablet.runtime, servers.stack.url, ["sonarr"]);
		await servers.startCloudPush(tablet.runtime);
		await getManager("sonarr").setHealthIssues([{ ...WARNING, message: "Fehlt: /Serien/Ü 🎬" }]);
		await checkEvents(tablet.runtime);
		expect(listPushTitles()).toHaveLength(2);
		expect(tablet.dependencies.notifier.notifications).toEqual([]);
	});

	test("when it finds the download in its client and cannot reach Sonarr", async () => {
		const { download } = getManager("sonarr").addDownload({ title: "Basalt" });
		await startCloudPush("sonarr", "qbittorrent");
		blockRequests(dependencies, "/sonarr/");
		completeDownload(download);
		await getManager("sonarr").addHistoryEvent({
			event: "imported",
			title: "Basalt",
			downloadId: download.id,
		});
		await checkEvents(runtime);
		expect(listPushTitles()).toEqual(["Downloaded by Sonarr"]);
		expect(listLocalTitles()).toEqual([]);
	});
});

test("the relay does not push the import of a download that a check has announced", async () => {
	const { download } = getManager("sonarr").addDownload({ title: "Basalt" });
	await startCloudPush("sonarr", "qbittorrent");
	blockRequests(dependencies, "/sonarr/");
	completeDownload(download);
	await checkEvents(runtime);
	await getManager("sonarr").addHistoryEvent({
		event: "imported",
		title: "Basalt",
		downloadId: download.id,
	});
	expect(listLocalTitles()).toEqual(["Downloaded by qBittorrent"]);
	expect(listPushTitles()).toEqual([]);
});

test("a check sends the relay nothing about a download that no manager tracks", async () => {
	const download = servers.stack.downloads.add({
		client: "qbittorrent",
		name: "debian.iso",
		sizeBytes: 1e12,
	});
	await startCloudPush("sonarr", "qbittorrent");
	const send = jest.spyOn(dependencies.transport, "send");
	completeDownload(download);
	await checkEvents(runtime);
	expect(listLocalTitles()).toEqual(["Downloaded by qBittorrent"]);
	expect(send.mock.calls.filter(([{ url }]) => url.includes("/backend/"))).toEqual([]);
});

test("without an answer from the relay, each notification replaces its push", async () => {
	await startCloudPush("sonarr");
	for (let count = 0; count < 5; count += 1) await importEpisode();
	servers.setServerDown(true);
	await checkEvents(runtime);
	const pushedIds = servers.backend.push.deliveries.map(({ data }) => data.id);
	expect(dependencies.notifier.notifications.map(({ id }) => id)).toEqual(pushedIds);
});

test("two episodes that are imported by hand are each pushed once", async () => {
	await startCloudPush("sonarr");
	await importEpisodeManually(getManager("sonarr"), "Northbound", 0);
	await importEpisodeManually(getManager("sonarr"), "Northbound", 1);
	await checkEvents(runtime);
	expect(listPushTitles()).toEqual(["Downloaded by Sonarr", "Downloaded by Sonarr"]);
	expect(listLocalTitles()).toEqual([]);
});

test("the push of one audiobook does not stand for a second one", async () => {
	await startCloudPush("listenarr");
	const importBook = () =>
		getManager("listenarr").addHistoryEvent({ event: "imported", title: "Signal Fires" });
	await importBook();
	await checkEvents(runtime);
	servers.setServerDown(true);
	await importBook();
	servers.setServerDown(false);
	await checkEvents(runtime);
	expect(listLocalTitles()).toEqual(["Downloaded by Listenarr"]);
});

test("a pushed blocked import opens its manual import", async () => {
	const tracked = getManager("sonarr").addDownload({ title: "Basalt" });
	await startCloudPush("sonarr");
	await getManager("sonarr").blockImport(tracked);
	const target = readNotificationTarget(servers.backend.push.deliveries[0]?.data);
	expect(target && (await resolveNotificationPath(runtime, target))).toBe(
		`/import/${instanceIds.sonarr}/${tracked.download.id.toUpperCase()}`,
	);
});

describe("no push arrives", () => {
	beforeEach(() => startCloudPush("sonarr", "radarr"));

	test("from a muted instance", async () => {
		await setInstanceMuted(runtime, instanceIds.sonarr, true);
		await importEpisode();
		await servers.grabMovie();
		expect(listPushTitles()).toEqual(["Grabbed by Radarr"]);
	});

	test("from a disabled instance whose webhook was kept", async () => {
		setInstanceEnabled(runtime, instanceIds.sonarr, false);
		await syncPushRegistration(runtime);
		await importEpisode();
		expect(listPushTitles()).toEqual([]);
	});
});

test("the relay reports when the instance's webhook last arrived", async () => {
	await startCloudPush("sonarr");
	const { arrivals } = await runtime.queryClient.fetchQuery(getRelayQuery(runtime));
	expect(arrivals).toMatchObject([{ instanceId: instanceIds.sonarr }]);
});
