import type { Instance } from "~/models/instances/instance";
import { createWrite } from "~/queries/create-write";
import type { WriteStep } from "~/queries/write-steps";
import { findInstance } from "~/state/instances";
import {
	addInstance,
	deleteInstance,
	type InstanceDraft,
	setInstanceEnabled,
	updateInstance,
} from "./instance-changes";

function createInstanceStep(instanceId: string, send: () => Promise<void>): WriteStep {
	return { instanceId: null, itemKeys: [`instance/${instanceId}`], send };
}

/** Updates the instance `instanceId`, or adds one with that id, so that a repeated Save adds nothing. */
export const saveInstanceWrite = createWrite<InstanceDraft & { instanceId: string }>({
	name: "instances.save",
	getSteps: (runtime, { instanceId, settings, secrets }) => [
		createInstanceStep(instanceId, async () => {
			if (findInstance(runtime.store, instanceId))
				await updateInstance(runtime, instanceId, settings, secrets);
			else await addInstance(runtime, settings, secrets, { id: instanceId });
		}),
	],
	showsOwnError: true,
	hasSecretInput: true,
});

export const deleteInstanceWrite = createWrite<Pick<Instance, "id">>({
	name: "instances.delete",
	getSteps: (runtime, { id }) => [createInstanceStep(id, () => deleteInstance(runtime, id))],
});

export const setInstanceEnabledWrite = createWrite<Pick<Instance, "id" | "enabled">>({
	name: "instances.setEnabled",
	getSteps: (runtime, { id, enabled }) => [
		createInstanceStep(id, async () => setInstanceEnabled(runtime, id, enabled)),
	],
});
