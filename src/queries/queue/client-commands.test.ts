import type { AppRuntime } from "~/runtime/app-runtime";
import { connectFakes } from "../../../dev/entry/connect-fakes";
import { launchRuntime } from "../../../dev/testing/launch-runtime";
import { createMemoryDependencies } from "../../../dev/testing/memory-dependencies";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { waitUntil } from "../../../dev/testing/wait-until";
import { createClientCommands } from "./client-commands";
import { getDownloadsQuery } from "./queue";

const fakes = setUpFakeStack();
let runtime: AppRuntime;

afterEach(() => runtime.queryClient.clear());

async function setUpCommands() {
	runtime = await launchRuntime(createMemoryDependencies(fakes.stack.url, fetch));
	const instanceId = (await connectFakes(runtime, fakes.stack.url, ["qbittorrent"]))
		.qbittorrent as string;
	const query = getDownloadsQuery(runtime, instanceId);
	await runtime.queryClient.fetchQuery(query);
	return {
		commands: createClientCommands(runtime, instanceId),
		getState: () => runtime.queryClient.getQueryState(query.queryKey),
	};
}

test("shows a speed limit before the client answers", async () => {
	const { commands, getState } = await setUpCommands();
	fakes.stack.setFault("qbittorrent", { type: "slow", delayMs: 500, match: "setDownloadLimit" });
	const command = commands.setSpeedLimit(5_000_000);
	await waitUntil(() => expect(getState()?.data?.transfer.speedLimitBps).toBe(5_000_000));
	expect(fakes.stack.downloads.speedLimits.size).toBe(0);
	await command;
});

test("reverts a speed limit that the client refuses", async () => {
	const { commands, getState } = await setUpCommands();
	fakes.stack.setFault("qbittorrent", { type: "status", status: 400, match: "setDownloadLimit" });
	await expect(commands.setSpeedLimit(5_000_000)).rejects.toMatchObject({
		kind: "request_rejected",
	});
	expect(getState()?.data?.transfer.speedLimitBps).toBeNull();
});

test("does not make the cached list look newer than its last read", async () => {
	const { commands, getState } = await setUpCommands();
	const updatedAt = getState()?.dataUpdatedAt;
	await commands.setSpeedLimit(5_000_000);
	expect(getState()?.dataUpdatedAt).toBe(updatedAt);
});
