import { readDiskEvents } from "~/notifications/health-events";
import { getDisksQuery } from "~/queries/instances/health";
import { deleteInstance } from "~/queries/instances/instance-changes";
import { instancesAtom } from "~/state/instances";
import { diskSamplesAtom } from "~/state/storage";
import { launchRuntime } from "../../../dev/testing/launch-runtime";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { connectQueueDevice } from "../../../dev/testing/queue-device";

const fakes = setUpFakeStack();

test("a read of the disks saves a sample that the next launch has", async () => {
	const { runtime, instanceIds, dependencies } = await connectQueueDevice(fakes.stack, "sonarr");

	await runtime.queryClient.fetchQuery(getDisksQuery(runtime, instanceIds.sonarr));

	const { store } = await launchRuntime(dependencies);
	expect(store.get(diskSamplesAtom)).toMatchObject([
		{ label: "/" },
		{ label: "/data", freeBytes: 5.4e12 },
	]);
});

test("the check for low-disk notifications saves a sample", async () => {
	const { runtime } = await connectQueueDevice(fakes.stack, "sonarr");

	for (const instance of runtime.store.get(instancesAtom)) await readDiskEvents(runtime, instance);

	expect(runtime.store.get(diskSamplesAtom)).toHaveLength(2);
});

test("deleting an instance deletes its samples", async () => {
	const { runtime, instanceIds } = await connectQueueDevice(fakes.stack, "sonarr");
	await runtime.queryClient.fetchQuery(getDisksQuery(runtime, instanceIds.sonarr));

	await deleteInstance(runtime, instanceIds.sonarr);

	expect(runtime.store.get(diskSamplesAtom)).toEqual([]);
});
