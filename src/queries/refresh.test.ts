import { QueryObserver } from "@tanstack/react-query";
import { getInstanceCheck } from "~/state/instance-checks";
import { setUpInstance } from "../../dev/testing/instance-setup";
import { setUpFakeStack } from "../../dev/testing/node-stack";
import { waitUntil } from "../../dev/testing/wait-until";
import type { InstanceQuery } from "./instance-query";
import { recheckInstance, retryInstance } from "./instances/status-check";
import { getTitlesQuery } from "./library/titles";
import { getDownloadsQuery } from "./queue/queue";
import { refreshQuery } from "./refresh";

const fakes = setUpFakeStack();

afterEach(() => void jest.restoreAllMocks());

/** Leaves the request that `sendRequest` starts unanswered, and then lets the instance answer again. */
async function hangRequest(
	{ virtualNetwork, settings }: Awaited<ReturnType<typeof setUpInstance>>,
	sendRequest: () => unknown,
): Promise<void> {
	const workingRoutes = virtualNetwork.routes;
	virtualNetwork.routes = { [settings.baseUrl]: "hang" };
	virtualNetwork.requests.length = 0;
	sendRequest();
	await waitUntil(() => expect(virtualNetwork.requests).not.toHaveLength(0));
	virtualNetwork.routes = workingRoutes;
}

test.each([
	["radarr", getTitlesQuery],
	["qbittorrent", getDownloadsQuery],
] as const)("Refresh sends a new request while one to %s hangs", async (type, getQuery) => {
	const setup = await setUpInstance(fakes.stack, type);
	const { queryClient } = setup.runtime;
	const query = getQuery(setup.runtime, setup.instance.id) as InstanceQuery<unknown>;
	const observer = new QueryObserver(queryClient, query);
	await hangRequest(setup, () => observer.subscribe(() => undefined));

	await refreshQuery(setup.runtime, query.queryKey);

	expect(observer.getCurrentResult().status).toBe("success");
	observer.destroy();
});

test("Refresh replaces a status check that hangs", async () => {
	const setup = await setUpInstance(fakes.stack, "sonarr");
	await hangRequest(setup, setup.runCheck);
	jest.spyOn(performance, "now").mockReturnValue(performance.now() + 3000);

	await recheckInstance(setup.runtime, setup.instance.id);

	expect(getInstanceCheck(setup.runtime.store, setup.instance.id).status).toBe("online");
});

test("Retry sends a visible read again while it hangs", async () => {
	const setup = await setUpInstance(fakes.stack, "radarr");
	const { runtime, instance } = setup;
	const observer = new QueryObserver(runtime.queryClient, getTitlesQuery(runtime, instance.id));
	await hangRequest(setup, () => observer.subscribe(() => undefined));

	await retryInstance(runtime, instance.id);

	await waitUntil(() => expect(observer.getCurrentResult().data).toHaveLength(24));
	observer.destroy();
});
