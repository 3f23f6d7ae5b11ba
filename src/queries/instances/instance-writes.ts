import { t } from "~/i18n";
import type { Instance } from "~/models/instances/instance";
import { createUniqueName } from "~/models/instances/instance-name";
import {
	createWebhookInstallStep,
	createWebhookRemovalStep,
} from "~/queries/account/webhook-writes";
import { createWrite } from "~/queries/create-write";
import type { WriteStep } from "~/queries/write-steps";
import type { AppRuntime } from "~/runtime/app-runtime";
import { accountAtom } from "~/state/account";
import { findInstance, instancesAtom } from "~/state/instances";
import { knownWebhooksAtom, markWebhookSuspended } from "~/state/relay";
import {
	addInstance,
	deleteInstance,
	type InstanceDraft,
	setInstanceEnabled,
	updateInstance,
} from "./instance-changes";
import { applyPreferences, type TransferContent } from "./transfer";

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

/** A draft with `replacedId` replaces the settings and secrets of that instance, and keeps its name. */
export type InstanceAddition = InstanceDraft & { replacedId?: string; enabled?: boolean };

async function mergeInstance(
	runtime: AppRuntime,
	{ settings, secrets, replacedId, enabled }: InstanceAddition,
): Promise<void> {
	const replaced = replacedId && findInstance(runtime.store, replacedId);
	if (replaced)
		return updateInstance(runtime, replaced.id, { ...settings, name: replaced.name }, secrets);
	const name = createUniqueName(settings.name, settings.type, runtime.store.get(instancesAtom));
	await addInstance(runtime, { ...settings, name }, secrets, { enabled });
}

/** A name that another instance of the type has gets a number. */
export const addInstancesWrite = createWrite<InstanceAddition[]>({
	name: "instances.addMany",
	getSteps: (runtime, additions) =>
		additions.map((addition, index) =>
			createInstanceStep(addition.replacedId ?? `new/${index}`, () =>
				mergeInstance(runtime, addition),
			),
		),
	describeSuccess: ({ length: count }) =>
		count > 0 ? { title: t("setup.saved", { count }) } : null,
	describeProgress: (savedCount, count) => t("setup.partlySaved", { savedCount, count }),
	hasSecretInput: true,
});

export const copyPreferencesWrite = createWrite<TransferContent["preferences"]>({
	name: "instances.copyPreferences",
	getSteps: ({ store }, preferences) => [
		{
			instanceId: null,
			itemKeys: ["preferences"],
			send: async () => applyPreferences(store, preferences),
		},
	],
});

/** `removesWebhook` first removes the account's webhook, which needs the instance to be enabled. */
type InstanceRemoval = Pick<Instance, "id"> & { removesWebhook?: boolean };

function listWebhookSteps(
	runtime: AppRuntime,
	{ id, removesWebhook }: InstanceRemoval,
): WriteStep[] {
	return removesWebhook ? [createWebhookRemovalStep(runtime, id)] : [];
}

export const deleteInstanceWrite = createWrite<InstanceRemoval>({
	name: "instances.delete",
	stopsAtFailure: true,
	getSteps: (runtime, removal) => [
		...listWebhookSteps(runtime, removal),
		createInstanceStep(removal.id, () => deleteInstance(runtime, removal.id)),
	],
	describeProgress: () => t("notifications.removal.notDeleted"),
});

/** Installs the webhook that disabling the instance removed. */
function listWebhookRestoreSteps(runtime: AppRuntime, instanceId: string): WriteStep[] {
	const { store } = runtime;
	const isSuspended = store.get(knownWebhooksAtom)[instanceId]?.isSuspended;
	return isSuspended && store.get(accountAtom)?.isPro
		? [createWebhookInstallStep(runtime, instanceId)]
		: [];
}

export const setInstanceEnabledWrite = createWrite<InstanceRemoval & Pick<Instance, "enabled">>({
	name: "instances.setEnabled",
	stopsAtFailure: true,
	getSteps: (runtime, change) => [
		...listWebhookSteps(runtime, change),
		createInstanceStep(change.id, async () => {
			if (change.removesWebhook) markWebhookSuspended(runtime.store, change.id);
			setInstanceEnabled(runtime, change.id, change.enabled);
		}),
		...(change.enabled ? listWebhookRestoreSteps(runtime, change.id) : []),
	],
	describeProgress: (_confirmedCount, _itemCount, { enabled }) =>
		t(`notifications.removal.${enabled ? "notRestored" : "notSwitchedOff"}`),
});
