import { ServiceError } from "~/api/http/service-error";
import type { AppRuntime } from "~/runtime/app-runtime";
import { launchRuntime } from "../../dev/testing/launch-runtime";
import { createMemoryDependencies } from "../../dev/testing/memory-dependencies";
import { runSteps, type WriteStep } from "./write-steps";

let runtime: AppRuntime;
let sentSteps: string[];

beforeEach(async () => {
	runtime = await launchRuntime(createMemoryDependencies("http://127.0.0.1:1", fetch));
	sentSteps = [];
});

function createStep(instanceId: string, itemKey: string, error?: ServiceError): WriteStep {
	return {
		instanceId,
		itemKeys: [itemKey],
		async send() {
			sentSteps.push(`${instanceId}:${itemKey}`);
			if (error) throw error;
		},
	};
}

test("sends nothing more to an instance after its first timeout", async () => {
	await runSteps(runtime, [
		createStep("radarr", "a", new ServiceError("timeout")),
		createStep("radarr", "b"),
		createStep("sonarr", "c"),
	]);

	expect(sentSteps).toEqual(["radarr:a", "sonarr:c"]);
});

test("continues with an instance's other items after a rejection", async () => {
	const report = await runSteps(runtime, [
		createStep("radarr", "a", new ServiceError("request_rejected")),
		createStep("radarr", "b"),
	]);

	expect(report).toMatchObject({ outcome: "rejected", confirmedItemCount: 1 });
});

test("skips the later steps of an item whose earlier step failed", async () => {
	await runSteps(runtime, [
		createStep("qbittorrent", "a", new ServiceError("server_error")),
		createStep("radarr", "a"),
	]);

	expect(sentSteps).toEqual(["qbittorrent:a"]);
});

test("reports an item that was never sent as rejected, with the instance that failed", async () => {
	const { items } = await runSteps(runtime, [
		createStep("radarr", "a", new ServiceError("timeout")),
		createStep("radarr", "b"),
	]);

	expect(items.get("b")).toMatchObject({ outcome: "rejected", instanceId: "radarr" });
});

test("sends no step after a failure when stopsAtFailure is set", async () => {
	const steps = [
		createStep("radarr", "a", new ServiceError("server_error")),
		createStep("sonarr", "b"),
	];

	await runSteps(runtime, steps, { stopsAtFailure: true });

	expect(sentSteps).toEqual(["radarr:a"]);
});
