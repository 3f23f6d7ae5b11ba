import type { MediaRequest } from "~/models/requests/media-request";
import { runWrite } from "~/queries/create-write";
import { getTitlesQuery } from "~/queries/library/titles";
import { getPagedQuery, loadNextPage } from "~/queries/paged-list";
import type { AppRuntime } from "~/runtime/app-runtime";
import { connectFakes } from "../../../dev/entry/connect-fakes";
import type { FakeSeerr } from "../../../dev/fake-servers/seerr/server";
import { launchRuntime } from "../../../dev/testing/launch-runtime";
import { createMemoryDependencies } from "../../../dev/testing/memory-dependencies";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { waitUntil } from "../../../dev/testing/wait-until";
import { decideRequestWrite, editRequestWrite } from "./request-writes";
import { getRequestList, getRequestQuery } from "./requests";

const fakes = setUpFakeStack();

/** Connects a Seerr with 45 requests and loads the first page. */
async function loadRequests() {
	fakes.stack.reset({ itemCounts: { seerr: 45 } });
	const runtime = await launchRuntime(createMemoryDependencies(fakes.stack.url, fetch));
	const { seerr } = await connectFakes(runtime, fakes.stack.url, ["seerr"]);
	await Promise.all(runtime.pendingChecks.values());
	const list = getRequestList(runtime, seerr, { filter: "all", requesterId: null });
	const query = getPagedQuery(runtime, list);
	const { items } = await runtime.queryClient.fetchQuery(query);
	const listCached = () => runtime.queryClient.getQueryData(query.queryKey)?.items ?? [];
	return { runtime, list, listCached, firstRequest: items[0] as MediaRequest };
}

function approveRequest(runtime: AppRuntime, request: MediaRequest) {
	return runWrite(runtime, decideRequestWrite, { request, title: "", action: "approve" });
}

test("loads every request page by page", async () => {
	const { runtime, list, listCached } = await loadRequests();
	await loadNextPage(runtime, list);
	await loadNextPage(runtime, list);
	expect(new Set(listCached().map(({ id }) => id)).size).toBe(45);
});

test("lists no request twice when one arrives between two pages", async () => {
	const { runtime, list, listCached } = await loadRequests();
	const { requests } = fakes.stack.getService<FakeSeerr>("seerr");
	requests.unshift(...requests.slice(0, 1).map((request) => ({ ...request, id: 46 })));
	await loadNextPage(runtime, list);
	expect(listCached()).toHaveLength(39);
});

test("refetches every loaded page with one request", async () => {
	const { runtime, list, listCached } = await loadRequests();
	await loadNextPage(runtime, list);
	const requestCount = fakes.stack.listRequests("seerr").length;
	await runtime.queryClient.refetchQueries();
	expect(fakes.stack.listRequests("seerr")).toHaveLength(requestCount + 1);
	expect(listCached()).toHaveLength(40);
});

test("changes only the approved request", async () => {
	const { runtime, listCached, firstRequest } = await loadRequests();
	await approveRequest(runtime, firstRequest);
	expect(listCached().slice(0, 2)).toMatchObject([{ status: "approved" }, { status: "pending" }]);
});

test("reverts an approval that Seerr refuses", async () => {
	const { runtime, listCached, firstRequest } = await loadRequests();
	fakes.stack.setFault("seerr", { type: "status", status: 500, match: "POST" });
	expect((await approveRequest(runtime, firstRequest)).outcome).toBe("rejected");
	expect(listCached()[0]?.status).toBe("pending");
});

test("shows an approval in the details of the request", async () => {
	const { runtime, firstRequest } = await loadRequests();
	const query = getRequestQuery(runtime, firstRequest.instanceId, firstRequest.id);
	await runtime.queryClient.fetchQuery(query);
	await approveRequest(runtime, firstRequest);
	expect(runtime.queryClient.getQueryData(query.queryKey)).toMatchObject({ status: "approved" });
});

test("does not approve a request whose edit was refused", async () => {
	const { runtime, firstRequest } = await loadRequests();
	fakes.stack.setFault("seerr", { type: "status", status: 500, match: "PUT" });
	const input = { request: firstRequest, title: "", edit: { profileId: 4 }, approves: true };
	await runWrite(runtime, editRequestWrite, input);
	expect(fakes.stack.listRequests("seerr").filter(({ method }) => method === "POST")).toEqual([]);
});

test("adds an approved movie to the cached library", async () => {
	const { runtime, firstRequest } = await loadRequests();
	const { radarr } = await connectFakes(runtime, fakes.stack.url, ["radarr"]);
	const query = getTitlesQuery(runtime, radarr);
	await runtime.queryClient.fetchQuery(query);
	await approveRequest(runtime, firstRequest);
	await waitUntil(() =>
		expect(runtime.queryClient.getQueryData(query.queryKey)).toContainEqual(
			expect.objectContaining({ title: "Marigold" }),
		),
	);
});
