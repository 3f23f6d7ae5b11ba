import { DAY_MS } from "~/models/duration";
import type { PauseAction } from "~/models/queue/queue-row";
import { runWrite } from "~/queries/create-write";
import { describeReport } from "~/queries/write-text";
import { getPauseAllRecord, setPauseAllRecord } from "~/state/pause-all";
import type { FakeClientName } from "../../../dev/fake-servers/download-store";
import type { FakeInstanceName } from "../../../dev/test-logins";
import { getFakeDownload } from "../../../dev/testing/fake-downloads";
import { runWithFastClock } from "../../../dev/testing/fast-clock";
import { launchRuntime } from "../../../dev/testing/launch-runtime";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { connectQueueDevice, type QueueDevice } from "../../../dev/testing/queue-device";
import { setAllPausedWrite, setPausedWrite } from "./pause-writes";

const fakes = setUpFakeStack();
let device: QueueDevice;

async function connectInstances(...names: FakeInstanceName[]) {
	device = await connectQueueDevice(fakes.stack, ...names);
}

const getDownload = (name: string) => getFakeDownload(fakes.stack, name);

function setPaused(names: string[], action: PauseAction) {
	const rows = names.map((name) => device.queue.getRow(name));
	return runWrite(device.runtime, setPausedWrite, { rows, action });
}

function setAllPaused(action: PauseAction, runtime = device.runtime) {
	const instanceIds = device.queue.listInstanceIds("downloads");
	return runWrite(runtime, setAllPausedWrite, { instanceIds, action });
}

describe("pause", () => {
	test("pauses only the selected download", async () => {
		await connectInstances("sonarr", "qbittorrent");
		await setPaused(["Night Signal"], "pause");
		const paused = fakes.stack.downloads
			.list("qbittorrent")
			.filter(({ state }) => state === "paused");
		expect(paused).toEqual([getDownload("Night.Signal")]);
	});

	test("is rejected when the client answers 200 and does nothing", async () => {
		await connectInstances("sabnzbd");
		const body = '{"status":true}';
		fakes.stack.setFault("sabnzbd", { type: "status", status: 200, body, match: "name=pause" });
		const report = await runWithFastClock(() => setPaused(["Ocean of Glass"], "pause"));
		expect(report.outcome).toBe("rejected");
	});

	test("reverts only the rows of the client that refused it", async () => {
		await connectInstances("qbittorrent", "transmission");
		fakes.stack.setFault("qbittorrent", { type: "status", status: 500, match: "torrents/stop" });
		await setPaused(["debian", "Fedora"], "pause");
		expect(device.queue.getRow("debian").state).toBe("downloading");
		expect(device.queue.getRow("Fedora").state).toBe("paused");
	});

	test("names the manager of a row without a client", async () => {
		await connectInstances("sonarr", "qbittorrent");
		const input = {
			rows: ["Static City", "debian"].map((name) => device.queue.getRow(name)),
			action: "pause" as const,
		};
		const report = await runWrite(device.runtime, setPausedWrite, input);
		expect(describeReport(device.runtime.store, setPausedWrite, input, report)).toMatchObject({
			title: "1 of 2 paused",
			message: expect.stringMatching(/^Sonarr: Needs the download client/),
		});
	});

	test("resuming a row ends its client's global pause", async () => {
		fakes.stack.downloads.setClientPaused("sabnzbd", true);
		await connectInstances("sabnzbd");
		await setPaused(["Ocean of Glass"], "resume");
		expect(fakes.stack.downloads.pausedClients.size).toBe(0);
	});
});

describe("Pause all", () => {
	const TORRENT_CLIENTS = ["qbittorrent", "transmission", "deluge"] as const;
	const USENET_CLIENTS = ["sabnzbd", "nzbget"] as const;
	const listDownloads = (client: FakeClientName) => fakes.stack.downloads.list(client);
	const listStates = (client: FakeClientName) =>
		listDownloads(client).map(({ name, state, isSeeding }) => ({ name, state, isSeeding }));
	const sumSpeeds = (client: FakeClientName) => fakes.stack.downloads.getClientSpeeds(client);

	test.each(USENET_CLIENTS)("uses the global pause of %s", async (name) => {
		await connectInstances(name);
		await setAllPaused("pause");
		expect([...fakes.stack.downloads.pausedClients]).toEqual([name]);
	});

	test.each([...TORRENT_CLIENTS, ...USENET_CLIENTS])(
		"stops a forced download of %s too",
		async (name) => {
			fakes.stack.downloads.add({ client: name, name: "forced", sizeBytes: 9e9, isForced: true });
			await connectInstances(name);
			await setAllPaused("pause");
			expect(sumSpeeds(name).speedBps).toBe(0);
		},
	);

	test.each(TORRENT_CLIENTS)("keeps %s seeding", async (name) => {
		fakes.stack.reset({ versions: { qbittorrent: "5.3.0" } });
		await connectInstances(name);
		await setAllPaused("pause");
		expect(sumSpeeds(name).uploadSpeedBps).toBeGreaterThan(0);
	});

	describe("Resume all", () => {
		test.each(USENET_CLIENTS)("ends the global pause of %s", async (name) => {
			await connectInstances(name);
			await setAllPaused("pause");
			await setAllPaused("resume");
			expect(fakes.stack.downloads.pausedClients.size).toBe(0);
		});

		test("resumes only the downloads that Pause all paused", async () => {
			await connectInstances("transmission");
			const initialStates = listStates("transmission");
			await setAllPaused("pause");
			await device.queue.poll();
			await setAllPaused("resume");
			expect(listStates("transmission")).toEqual(initialStates);
		});

		test("leaves a download that was paused after the last poll", async () => {
			await connectInstances("qbittorrent");
			fakes.stack.downloads.pause(getDownload("debian"));
			await setAllPaused("pause");
			await setAllPaused("resume");
			expect(getDownload("debian").state).toBe("paused");
		});

		test.each(["sabnzbd", "deluge"] as const)(
			"leaves the earlier global pause of %s",
			async (name) => {
				fakes.stack.downloads.setClientPaused(name, true);
				await connectInstances(name);
				await setAllPaused("pause");
				await setAllPaused("resume");
				expect([...fakes.stack.downloads.pausedClients]).toEqual([name]);
			},
		);

		test.each(["qbittorrent", ...USENET_CLIENTS] as const)(
			"restores Force start on %s",
			async (name) => {
				const download = fakes.stack.downloads.add({
					client: name,
					name: "forced",
					sizeBytes: 9e9,
					isForced: true,
				});
				await connectInstances(name);
				await setAllPaused("pause");
				await setAllPaused("resume");
				expect(download).toMatchObject({ state: "downloading", isForced: true });
			},
		);

		test("leaves a download that the user resumed and paused again", async () => {
			await connectInstances("transmission");
			await setAllPaused("pause");
			await setPaused(["Fedora"], "resume");
			await setPaused(["Fedora"], "pause");
			await setAllPaused("resume");
			expect(getDownload("Fedora").state).toBe("paused");
		});

		test("leaves a download that a poll saw running since", async () => {
			await connectInstances("qbittorrent");
			await setAllPaused("pause");
			fakes.stack.downloads.resume(getDownload("debian"));
			await device.queue.poll();
			fakes.stack.downloads.pause(getDownload("debian"));
			await setAllPaused("resume");
			expect(getDownload("debian").state).toBe("paused");
		});

		test("leaves a download that a poll saw running after the clock was set back", async () => {
			// The fake shares the clock, and would complete a moving download when the clock returns.
			getDownload("debian").speedBps = 0;
			await connectInstances("qbittorrent");
			await setAllPaused("pause");
			const { store } = device.runtime;
			const [instanceId = ""] = device.queue.listInstanceIds("downloads");
			const record = getPauseAllRecord(store, instanceId);
			setPauseAllRecord(store, instanceId, { ...record, settledAt: record.settledAt + DAY_MS });
			fakes.stack.downloads.resume(getDownload("debian"));
			await device.queue.poll();
			fakes.stack.downloads.pause(getDownload("debian"));
			await setAllPaused("resume");
			expect(getDownload("debian").state).toBe("paused");
		});

		test("still resumes the others after one row was resumed", async () => {
			await connectInstances("qbittorrent");
			await setAllPaused("pause");
			await setPaused(["debian"], "resume");
			await setAllPaused("resume");
			expect(getDownload("Night.Signal").state).toBe("downloading");
		});

		test("can be repeated for a client that was unreachable", async () => {
			await connectInstances("transmission", "sabnzbd");
			await setAllPaused("pause");
			fakes.stack.setFault("transmission", { type: "reset" });
			await setAllPaused("resume");
			fakes.stack.setFault("transmission", null);
			await setAllPaused("resume");
			expect(getDownload("Fedora").state).toBe("downloading");
		});

		test("works after a relaunch without the cache", async () => {
			await connectInstances("transmission");
			await setAllPaused("pause");
			const { cacheStore } = device.dependencies;
			for (const key of await cacheStore.listKeys()) await cacheStore.removeItem(key);
			await setAllPaused("resume", await launchRuntime(device.dependencies));
			expect(getDownload("Fedora").state).toBe("downloading");
		});

		test("resumes nothing when Pause all paused nothing", async () => {
			await connectInstances("transmission");
			await setAllPaused("resume");
			expect(getDownload("FreeBSD").state).toBe("paused");
		});
	});
});
