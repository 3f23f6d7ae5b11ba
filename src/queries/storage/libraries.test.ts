import { DAY_MS } from "~/models/duration";
import { getTitlesQuery } from "~/queries/library/titles";
import { createTitle } from "../../../dev/testing/create-title";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { connectQueueDevice } from "../../../dev/testing/queue-device";
import { getSavedTitlesQuery } from "./libraries";

const fakes = setUpFakeStack();

test("a library that was saved a month ago is not downloaded again", async () => {
	const { runtime, instanceIds } = await connectQueueDevice(fakes.stack, "radarr");
	const savedTitles = [createTitle()];
	const { queryKey } = getTitlesQuery(runtime, instanceIds.radarr);
	runtime.queryClient.setQueryData(queryKey, savedTitles, { updatedAt: Date.now() - 30 * DAY_MS });

	const titles = await runtime.queryClient.fetchQuery(
		getSavedTitlesQuery(runtime, instanceIds.radarr),
	);

	expect(titles).toEqual(savedTitles);
});
