import type { HistoryRecord } from "~/models/queue/history";
import {
	discardLaterPages,
	getPagedQuery,
	loadNextPage,
	type PagedList,
} from "~/queries/paged-list";
import type { AppRuntime } from "~/runtime/app-runtime";
import { connectFakes } from "../../../dev/entry/connect-fakes";
import type { FakeSonarr } from "../../../dev/fake-servers/sonarr/server";
import { launchRuntime } from "../../../dev/testing/launch-runtime";
import { createMemoryDependencies } from "../../../dev/testing/memory-dependencies";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { getHistoryList } from "./history";

jest.mock("expo-router", () => ({}));

const fakes = setUpFakeStack();
let runtime: AppRuntime;
let list: PagedList<HistoryRecord>;

beforeEach(async () => {
	runtime = await launchRuntime(createMemoryDependencies(fakes.stack.url, fetch));
	const { sonarr } = await connectFakes(runtime, fakes.stack.url, ["sonarr"]);
	await Promise.all(runtime.pendingChecks.values());
	list = getHistoryList(runtime, sonarr, null);
	await refetchHistory();
});
afterEach(() => runtime.queryClient.clear());

function refetchHistory() {
	return runtime.queryClient.fetchQuery({ ...getPagedQuery(runtime, list), staleTime: 0 });
}

function addRecords(partCount: number) {
	return fakes.stack
		.getService<FakeSonarr>("sonarr")
		.addHistoryEvent({ event: "grabbed", title: "Overpass", partCount });
}

function listLoadedIds() {
	return runtime.queryClient
		.getQueryData(getPagedQuery(runtime, list).queryKey)
		?.items.map(({ id }) => id);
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
	await loadNextPage(runtime, list);
	expect(listLoadedIds()).toEqual(expectedIds);
});

test("a refetch replaces every loaded page", async () => {
	await loadNextPage(runtime, list);
	await addRecords(3);
	await refetchHistory();
	expect(listLoadedIds()).toEqual(listServerIds().slice(0, 100));
});

test("two concurrent requests for the next page append it once", async () => {
	await Promise.all([loadNextPage(runtime, list), loadNextPage(runtime, list)]);
	await loadNextPage(runtime, list);
	expect(listLoadedIds()).toEqual(listServerIds().slice(0, 150));
});

test("a page that is requested during a refetch is kept", async () => {
	await Promise.all([refetchHistory(), loadNextPage(runtime, list)]);
	expect(listLoadedIds()).toEqual(listServerIds().slice(0, 100));
});

test("keeps only the first page after its screen has closed", async () => {
	await loadNextPage(runtime, list);
	discardLaterPages(runtime, list);
	expect(listLoadedIds()).toEqual(listServerIds().slice(0, 50));
});
