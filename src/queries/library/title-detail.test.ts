import { getClient } from "~/queries/instance-query";
import type { AppRuntime } from "~/runtime/app-runtime";
import { setUpInstance } from "../../../dev/testing/instance-setup";
import { launchRuntime } from "../../../dev/testing/launch-runtime";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { waitUntil } from "../../../dev/testing/wait-until";
import {
	getTitleDetailQuery,
	getTitlePartsQuery,
	MAX_PERSISTED_TITLE_QUERY_COUNT,
} from "./title-detail";

const fakes = setUpFakeStack();

async function setUpOpenedTitle(type: "sonarr" | "radarr") {
	const { runtime, instance } = await setUpInstance(fakes.stack, type);
	const titles = await (await getClient(runtime, instance.id, "library")).listTitles();
	const id = {
		instanceId: instance.id,
		remoteId: titles.find(({ hasFile }) => hasFile)?.remoteId ?? 0,
	};
	const detail = await runtime.queryClient.fetchQuery(getTitleDetailQuery(runtime, id));
	return { runtime, id, detail };
}

function waitForStoredCount({ dependencies }: AppRuntime, count: number) {
	return waitUntil(async () =>
		expect(await dependencies.cacheStore.listKeys()).toHaveLength(count),
	);
}

test("restores an opened series and its episodes after a relaunch", async () => {
	const { runtime, id, detail } = await setUpOpenedTitle("sonarr");
	const partsQuery = getTitlePartsQuery(runtime, id, 1);
	const parts = await runtime.queryClient.fetchQuery(partsQuery);
	await waitForStoredCount(runtime, 2);

	const { queryClient } = await launchRuntime(runtime.dependencies);

	expect(parts).not.toEqual([]);
	expect(queryClient.getQueryData(getTitleDetailQuery(runtime, id).queryKey)).toEqual(detail);
	expect(queryClient.getQueryData(partsQuery.queryKey)).toEqual(parts);
});

test("stores a movie's file by its name, not its path", async () => {
	const { runtime, id } = await setUpOpenedTitle("radarr");
	await waitForStoredCount(runtime, 1);

	const { queryClient } = await launchRuntime(runtime.dependencies);

	const detail = queryClient.getQueryData(getTitleDetailQuery(runtime, id).queryKey);
	expect(detail?.files[0]?.name).toMatch(/^[^\\/]+$/);
});

test("evicts the title of an earlier launch when the limit is exceeded", async () => {
	const { runtime: firstRuntime, id } = await setUpOpenedTitle("sonarr");
	await waitForStoredCount(firstRuntime, 1);
	const runtime = await launchRuntime(firstRuntime.dependencies);

	for (let groupId = 1; groupId <= MAX_PERSISTED_TITLE_QUERY_COUNT; groupId += 1)
		await runtime.queryClient.fetchQuery(getTitlePartsQuery(runtime, id, groupId));

	await waitForStoredCount(runtime, MAX_PERSISTED_TITLE_QUERY_COUNT);
	const { queryClient } = await launchRuntime(runtime.dependencies);
	expect(queryClient.getQueryData(getTitleDetailQuery(runtime, id).queryKey)).toBeUndefined();
});
