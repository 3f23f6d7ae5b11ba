import { NOTIFICATION_EVENTS } from "~/models/account/notification";
import type { AppRuntime } from "~/runtime/app-runtime";
import { connectFakes } from "../../dev/entry/connect-fakes";
import type { FakeSonarr } from "../../dev/fake-servers/sonarr/server";
import type { FakeInstanceName } from "../../dev/test-logins";
import { launchRuntime } from "../../dev/testing/launch-runtime";
import { completeDownload } from "../../dev/testing/manager-events";
import {
	createMemoryDependencies,
	type MemoryDependencies,
} from "../../dev/testing/memory-dependencies";
import { setUpFakeStack } from "../../dev/testing/node-stack";
import { checkEvents } from "./event-check";
import { setEventEnabled } from "./settings";

const fakes = setUpFakeStack();
let dependencies: MemoryDependencies;
let runtime: AppRuntime;

afterEach(() => runtime.queryClient.clear());

/** Connects the fakes, switches every event on and runs the first check. */
async function launchDevice(...names: FakeInstanceName[]) {
	dependencies = createMemoryDependencies(fakes.stack.url, fetch);
	runtime = await launchRuntime(dependencies);
	await connectFakes(runtime, fakes.stack.url, names);
	for (const event of NOTIFICATION_EVENTS) await setEventEnabled(runtime, event, true);
	await checkEvents(runtime);
}

describe("a download that completes in a client", () => {
	test.each(["qbittorrent", "sabnzbd", "nzbget", "transmission", "deluge"] as const)(
		"notifies once when no manager tracks it: %s",
		async (client) => {
			const download = fakes.stack.downloads.add({ client, name: "debian.iso", sizeBytes: 1e12 });
			await launchDevice(client, "radarr");
			completeDownload(download);
			await checkEvents(runtime);
			await checkEvents(runtime);
			expect(dependencies.notifier.notifications).toMatchObject([
				{ event: "download", body: "debian.iso" },
			]);
		},
	);

	test.each([
		["radarr", "Dust Choir", "Downloaded by Radarr"],
		["listenarr", "Signal Fires", "Downloaded by Listenarr"],
	] as const)("notifies only as the import of %s", async (name, title, expectedTitle) => {
		const { download } = fakes.stack.getService<FakeSonarr>(name).addDownload({ title });
		await launchDevice(name, "qbittorrent");
		completeDownload(download);
		await checkEvents(runtime);
		await checkEvents(runtime);
		expect(dependencies.notifier.notifications).toMatchObject([{ title: expectedTitle }]);
	});
});

test.each([
	["sonarr", "Basalt"],
	["listenarr", "Signal Fires"],
] as const)(
	"a download that completes while %s is unreachable notifies once",
	async (name, title) => {
		const { download } = fakes.stack.getService<FakeSonarr>(name).addDownload({ title });
		await launchDevice(name, "qbittorrent");
		fakes.stack.setFault(name, { type: "reset" });
		completeDownload(download);
		await checkEvents(runtime);
		fakes.stack.setFault(name, null);
		await checkEvents(runtime);
		await checkEvents(runtime);
		expect(dependencies.notifier.notifications).toMatchObject([
			{ title: "Downloaded by qBittorrent" },
		]);
	},
);
