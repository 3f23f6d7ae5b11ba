import { readNotificationTarget } from "~/models/account/notification";
import type { AppRuntime } from "~/runtime/app-runtime";
import { recordWebhook } from "~/state/relay";
import { connectFakes } from "../../dev/entry/connect-fakes";
import { launchRuntime } from "../../dev/testing/launch-runtime";
import { createMemoryDependencies } from "../../dev/testing/memory-dependencies";
import { setUpFakeStack } from "../../dev/testing/node-stack";
import { getNotificationPath } from "./notification-path";

const fakes = setUpFakeStack();
let runtime: AppRuntime;
let instanceId: string;

beforeEach(async () => {
	runtime = await launchRuntime(createMemoryDependencies(fakes.stack.url, fetch));
	instanceId = (await connectFakes(runtime, fakes.stack.url, ["radarr"])).radarr;
});

test("a grab opens its title", () => {
	const path = getNotificationPath(runtime.store, { event: "grab", instanceId, titleId: 1 });
	expect(path).toBe(`/title/${instanceId}/1`);
});

test("an import of one episode opens the episode", () => {
	const target = { event: "download", instanceId, titleId: 1, episodeId: 12 } as const;
	expect(getNotificationPath(runtime.store, target)).toBe(`/episode/${instanceId}/1/12`);
});

test("a push from a webhook that another device installed opens this device's instance", () => {
	recordWebhook(runtime.store, instanceId, "other-device");
	const target = { event: "grab", instanceId: "other-device", titleId: 1 } as const;
	expect(getNotificationPath(runtime.store, target)).toBe(`/title/${instanceId}/1`);
});

test("a relayed health event about a download needs attention", () => {
	expect(readNotificationTarget({ event: "health", needsAttention: true })?.event).toBe(
		"attention",
	);
});

test("a client's download opens by its encoded id", async () => {
	instanceId = (await connectFakes(runtime, fakes.stack.url, ["sabnzbd"])).sabnzbd;
	const target = { event: "download", instanceId, downloadId: "a/b c" } as const;
	expect(getNotificationPath(runtime.store, target)).toBe(`/download/${instanceId}/a%2Fb%20c`);
});

test("a health alert opens its instance", () => {
	const path = getNotificationPath(runtime.store, { event: "health", instanceId });
	expect(path).toBe(`/instance/${instanceId}`);
});

test.each([
	["grab", "/queue"],
	["download", "/activity"],
	["health", "/problems"],
	["attention", "/problems"],
	["requests", "/requests"],
] as const)("a %s of an unknown instance opens %s", (event, expectedPath) => {
	const target = { event, instanceId: "deleted", titleId: 1 };
	expect(getNotificationPath(runtime.store, target)).toBe(expectedPath);
});
