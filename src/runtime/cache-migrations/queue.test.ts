import { getPauseAllRecord } from "~/state/pause-all";
import {
	FORMAT_1_DEVICE,
	getFormat1InstanceId,
	launchFormat1Device,
} from "../../../dev/testing/format-1-device";
import { setUpFakeStack } from "../../../dev/testing/node-stack";

const fakes = setUpFakeStack();

test("the downloads that Pause all paused in format 1 can still be resumed", async () => {
	const [, entryText = ""] =
		Object.entries(FORMAT_1_DEVICE.cache).find(([key]) => key.includes("pauseAllIds")) ?? [];
	const storedIds: string[] = JSON.parse(entryText).state.data;
	const { store } = await launchFormat1Device(fakes.stack.url);
	expect(storedIds).not.toEqual([]);
	expect(getPauseAllRecord(store, getFormat1InstanceId("qbittorrent")).ids).toEqual(storedIds);
});
