import { mergeHistory } from "~/models/queue/history-merge";
import type { AppRuntime } from "~/runtime/app-runtime";
import { connectFakes } from "../../../dev/entry/connect-fakes";
import type { FakeSonarr } from "../../../dev/fake-servers/sonarr/server";
import { launchRuntime } from "../../../dev/testing/launch-runtime";
import { createMemoryDependencies } from "../../../dev/testing/memory-dependencies";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { getHistoryQuery, loadNextHistoryPage } from "./history";

jest.mock("expo-router", () => ({}));

const fakes = setUpFakeStack();
let runtime: AppRuntime;
let selection: { instanceId: string; event: null };

beforeEach(async () => {
	runtime = await launchRuntime(createMemoryDependencies(fakes.stack.url, fetch));
	const { sonarr } = await connectFakes(runtime, fakes.stack.url, ["sonarr"]);
	await Promise.all(runtime.pendingChecks.values());
	selection = { instanceId: sonarr, event: null };
	await refetchHistory();
});
afterEach(() => runtime.queryClient.clear());

function refetchHistory() {
	return runtime.queryClient.fetchQuery({ ...getHistoryQuery(runtime, selection), staleTime: 0 });
}

function addRecords(partCount: number) {
	return fakes.stack
		.getService<FakeSonarr>("sonarr")
		.addHistoryEvent({ event: "grabbed", title: "Overpass", partCount });
}

function listLoadedIds() {
	const pages =
		runtime.queryClient.getQueryData(getHistoryQuery(runtime, selection).queryKey) ?? [];
	return mergeHistory([{ instanceId: selection.instanceId, pages, hasFailed: true }]).records.map(
		({ id }) => id,
	);
}

function listServerIds() {
	return fakes.stack
		.getService<FakeSonarr>("sonarr")
		.activity.listRecords()
		.map(({ id }) => id);
}

test("the next page skips no record when new ones arrived meanwhile", async () => {
	const expectedIds = listServerIds().slice(0, 97);
	await addRecords(3);
	await loadNextHistoryPage(runtime, selection);
	expect(listLoadedIds()).toEqual(expectedIds);
});

test("a refetch replaces every loaded page", async () => {
	await loadNextHistoryPage(runtime, selection);
	await addRecords(3);
	await refetchHistory();
	expect(listLoadedIds()).toEqual(listServerIds().slice(0, 100));
});

test("two concurrent requests for the next page append it once", async () => {
	await Promise.all([
		loadNextHistoryPage(runtime, selection),
		loadNextHistoryPage(runtime, selection),
	]);
	await loadNextHistoryPage(runtime, selection);
	expect(listLoadedIds()).toEqual(listServerIds().slice(0, 150));
});
