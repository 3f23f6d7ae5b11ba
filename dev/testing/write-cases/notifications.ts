import {
	selectModeWrite,
	sendTestNotificationWrite,
	setEventEnabledWrite,
	setInstanceMutedWrite,
} from "~/notifications/notification-writes";
import { selectMode } from "~/notifications/settings";
import { createBillingService } from "~/queries/account/billing";
import {
	installWebhooksWrite,
	removeWebhookWrite,
	rotateWebhookUrlWrite,
	testWebhookWrite,
} from "~/queries/account/webhook-writes";
import { getWebhookQuery } from "~/queries/account/webhooks";
import { runWrite } from "~/queries/create-write";
import { instancesAtom } from "~/state/instances";
import { enabledEventsAtom, mutedInstanceIdsAtom } from "~/state/notifications";
import { signInTestAccount } from "../../backend/test-account";
import type { FakeSonarr } from "../../fake-servers/sonarr/server";
import { fetchWebhookUrl } from "../account-stack";
import {
	type DeviceWriteCase,
	observeValue,
	type WriteCase,
	type WriteCaseContext,
} from "../write-case";

const SUBSCRIBER = { fakes: ["sonarr"], isSignedIn: true } satisfies Partial<WriteCase>;

function getSonarr({ runtime }: WriteCaseContext) {
	const [instance] = runtime.store.get(instancesAtom);
	if (!instance) throw new Error("The device has no instance");
	return instance;
}

/** Buys Pro, and returns a reader of the account's data that uses another device's session. */
async function subscribe({ runtime, getBackend, email }: WriteCaseContext) {
	await createBillingService(runtime).purchase();
	const { client } = await signInTestAccount(await getBackend(), email);
	return async () => {
		const { data } = await client.GET("/account/export");
		if (!data) throw new Error("The account's export failed");
		return data;
	};
}

async function enterCloudMode(context: WriteCaseContext) {
	const readAccount = await subscribe(context);
	await selectMode(context.runtime, "cloud");
	return readAccount;
}

/** The writes that install and remove Sonarr's webhook, and the readers of its state. */
async function prepareWebhook(context: WriteCaseContext) {
	const { runtime, stack } = context;
	await enterCloudMode(context);
	const instance = getSonarr(context);
	const webhookUrl = await fetchWebhookUrl(runtime);
	const listWebhooks = () => stack.getService<FakeSonarr>("sonarr").notifications.items;
	return {
		install: () => runWrite(runtime, installWebhooksWrite, { instance }),
		remove: () => runWrite(runtime, removeWebhookWrite, instance),
		states: {
			hasOverlay: false,
			readService: () => (listWebhooks().length === 1 ? "installed" : "absent"),
			observed: observeValue(
				(device) => getWebhookQuery(device, instance.id, webhookUrl),
				({ state }) => state,
			),
		},
	};
}

export const WRITE_CASES: WriteCase[] = [
	{
		...SUBSCRIBER,
		write: setEventEnabledWrite,
		requestPattern: /^POST .*\/relay\/preferences/,
		async prepare(context) {
			const readAccount = await enterCloudMode(context);
			const setGrab = (isEnabled: boolean) =>
				runWrite(context.runtime, setEventEnabledWrite, { event: "grab", isEnabled });
			return {
				send: () => setGrab(false),
				readService: async () => (await readAccount()).relay.preferences.grab,
				before: true,
				after: false,
				secondTap: { send: () => setGrab(true), after: true },
			};
		},
	},
	{
		...SUBSCRIBER,
		write: selectModeWrite,
		requestPattern: /^PUT .*\/push\/token/,
		async prepare(context) {
			const readAccount = await subscribe(context);
			const send = () => runWrite(context.runtime, selectModeWrite, "cloud");
			const readService = async () => (await readAccount()).pushTokens.length;
			return { send, readService, before: 0, after: 1, secondTap: { send, after: 1 } };
		},
	},
	{
		...SUBSCRIBER,
		write: setInstanceMutedWrite,
		requestPattern: /^PUT .*\/push\/token/,
		async prepare(context) {
			const readAccount = await enterCloudMode(context);
			const instance = getSonarr(context);
			const setMuted = (isMuted: boolean) =>
				runWrite(context.runtime, setInstanceMutedWrite, { instance, isMuted });
			return {
				send: () => setMuted(true),
				readService: async () => (await readAccount()).pushTokens[0]?.mutedInstanceIds,
				before: [],
				after: [instance.id],
				secondTap: { send: () => setMuted(false), after: [] },
			};
		},
	},
	{
		...SUBSCRIBER,
		write: sendTestNotificationWrite,
		requestPattern: /^POST .*\/relay\/test/,
		async prepare(context) {
			await enterCloudMode(context);
			const { push } = await context.getBackend();
			const token = context.dependencies.notifier.pushToken ?? "";
			const send = () => runWrite(context.runtime, sendTestNotificationWrite, undefined);
			const readService = () => push.listDeliveries(token).length;
			return { send, readService, before: 0, after: 1, secondTap: { send, after: 2 } };
		},
	},
	{
		...SUBSCRIBER,
		write: installWebhooksWrite,
		requestPattern: /^POST .*\/notification /,
		async prepare(context) {
			const { install, states } = await prepareWebhook(context);
			const secondTap = { send: install, after: "installed" };
			return { ...states, send: install, before: "absent", after: "installed", secondTap };
		},
	},
	{
		...SUBSCRIBER,
		write: removeWebhookWrite,
		requestPattern: /^DELETE .*\/notification/,
		async prepare(context) {
			const { install, remove, states } = await prepareWebhook(context);
			await install();
			const secondTap = { send: install, after: "installed" };
			return { ...states, send: remove, before: "installed", after: "absent", secondTap };
		},
	},
	{
		...SUBSCRIBER,
		write: testWebhookWrite,
		requestPattern: /^POST .*\/notification\/test/,
		async prepare(context) {
			await (await prepareWebhook(context)).install();
			const send = () => runWrite(context.runtime, testWebhookWrite, getSonarr(context));
			const readService = () =>
				context.stack
					.listRequests("sonarr")
					.filter(({ path }) => path.endsWith("/notification/test")).length;
			return { send, readService, before: 0, after: 1, secondTap: { send, after: 2 } };
		},
	},
	{
		...SUBSCRIBER,
		write: rotateWebhookUrlWrite,
		requestPattern: /^POST .*\/relay\/rotate-secret/,
		async prepare(context) {
			const readAccount = await subscribe(context);
			const previousUrl = await fetchWebhookUrl(context.runtime);
			const send = () => runWrite(context.runtime, rotateWebhookUrlWrite, undefined);
			const readService = async () => (await readAccount()).relay.webhookUrl === previousUrl;
			return { send, readService, before: true, after: false, secondTap: { send, after: false } };
		},
	},
];

export const DEVICE_WRITE_CASES: DeviceWriteCase[] = [
	{
		write: setEventEnabledWrite,
		variant: "in local mode",
		fakes: [],
		prepare: async ({ runtime }) => ({
			send: () => runWrite(runtime, setEventEnabledWrite, { event: "grab", isEnabled: true }),
			readValue: ({ store }) => store.get(enabledEventsAtom).grab,
			before: false,
			after: true,
		}),
	},
	{
		write: setInstanceMutedWrite,
		variant: "in local mode",
		fakes: ["sonarr"],
		async prepare(context) {
			const instance = getSonarr(context);
			return {
				send: () => runWrite(context.runtime, setInstanceMutedWrite, { instance, isMuted: true }),
				readValue: ({ store }) => store.get(mutedInstanceIdsAtom),
				before: [],
				after: [instance.id],
			};
		},
	},
];
