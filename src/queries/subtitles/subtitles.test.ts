import { getClient } from "~/queries/instance-query";
import { connectFakes } from "../../../dev/entry/connect-fakes";
import { launchRuntime } from "../../../dev/testing/launch-runtime";
import { createMemoryDependencies } from "../../../dev/testing/memory-dependencies";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { waitUntil } from "../../../dev/testing/wait-until";
import { getTitleSubtitlesQuery } from "./subtitles";

const fakes = setUpFakeStack();

test("restores a title's subtitles after a relaunch", async () => {
	const dependencies = createMemoryDependencies(fakes.stack.url, fetch);
	const runtime = await launchRuntime(dependencies);
	const ids = await connectFakes(runtime, fakes.stack.url, ["sonarr", "bazarr"]);
	const title = await (await getClient(runtime, ids.sonarr, "library")).getTitle(1);
	const query = getTitleSubtitlesQuery(runtime, ids.bazarr, title);
	const subtitles = await runtime.queryClient.fetchQuery(query);
	await waitUntil(async () => expect(await dependencies.cacheStore.listKeys()).toHaveLength(1));

	const { queryClient } = await launchRuntime(dependencies);

	expect(subtitles?.items.length).toBeGreaterThan(0);
	expect(queryClient.getQueryData(query.queryKey)).toEqual(subtitles);
});
