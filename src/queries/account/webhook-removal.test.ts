import { runWrite } from "~/queries/create-write";
import { deleteInstanceWrite, setInstanceEnabledWrite } from "~/queries/instances/instance-writes";
import type { AppRuntime } from "~/runtime/app-runtime";
import { accountAtom } from "~/state/account";
import { findInstance } from "~/state/instances";
import { connectFakes } from "../../../dev/entry/connect-fakes";
import type { FakeSonarr } from "../../../dev/fake-servers/sonarr/server";
import { setUpAccountStack } from "../../../dev/testing/account-stack";
import { deleteAccountWrite } from "./account-writes";
import { createBillingService } from "./billing";
import { getRelayQuery } from "./relay";
import { getWebhookQuery, removeWebhook } from "./webhooks";

const servers = setUpAccountStack();
let runtime: AppRuntime;
let id: string;

const listWebhooks = () => servers.stack.getService<FakeSonarr>("sonarr").notifications.items;

async function setUpSubscriber() {
	const device = await servers.launchDevice();
	const { sonarr } = await connectFakes(device.runtime, servers.stack.url, ["sonarr"]);
	await createBillingService(device.runtime).purchase();
	await servers.startCloudPush(device.runtime);
	return { runtime: device.runtime, id: sonarr };
}

beforeEach(async () => {
	({ runtime, id } = await setUpSubscriber());
});

describe.each([
	{
		action: "deleting the instance",
		send: () => runWrite(runtime, deleteInstanceWrite, { id, removesWebhook: true }),
		isDone: () => !findInstance(runtime.store, id),
	},
	{
		action: "switching the instance off",
		send: () =>
			runWrite(runtime, setInstanceEnabledWrite, { id, enabled: false, removesWebhook: true }),
		isDone: () => findInstance(runtime.store, id)?.enabled === false,
	},
	{
		action: "deleting the account",
		send: () => runWrite(runtime, deleteAccountWrite, { webhookInstanceIds: [id] }),
		isDone: () => runtime.store.get(accountAtom) === null,
	},
])("$action", ({ send, isDone }) => {
	test("removes the account's webhook and keeps that of another account", async () => {
		await setUpSubscriber();
		const [, otherWebhook] = listWebhooks();

		await send();

		expect(isDone()).toBe(true);
		expect(listWebhooks()).toEqual([otherWebhook]);
	});

	test("does not happen when the webhook cannot be removed", async () => {
		servers.stack.setFault("sonarr", { type: "status", status: 500, match: "/notification" });

		expect((await send()).outcome).toBe("rejected");

		expect(isDone()).toBe(false);
	});
});

test("a confirmed removal is in the cache before the next read", async () => {
	const { queryClient } = runtime;
	const { webhookUrl } = await queryClient.fetchQuery(getRelayQuery(runtime));
	const query = getWebhookQuery(runtime, id, webhookUrl);
	await queryClient.fetchQuery(query);

	await removeWebhook(runtime, id);

	expect(queryClient.getQueryData(query.queryKey)?.state).toBe("absent");
});

describe("switching the instance on again", () => {
	const switchOff = (removesWebhook: boolean) =>
		runWrite(runtime, setInstanceEnabledWrite, { id, enabled: false, removesWebhook });
	const switchOn = () => runWrite(runtime, setInstanceEnabledWrite, { id, enabled: true });

	test("restores the webhook that switching off removed", async () => {
		await switchOff(true);

		await switchOn();

		expect(listWebhooks()).toHaveLength(1);
	});

	test("does not restore a webhook that the user removed separately", async () => {
		await switchOff(true);
		await switchOn();
		await removeWebhook(runtime, id);
		await switchOff(false);

		await switchOn();

		expect(listWebhooks()).toEqual([]);
	});

	test("happens although the webhook cannot be restored", async () => {
		await switchOff(true);
		servers.stack.setFault("sonarr", { type: "status", status: 500, match: "/notification" });

		const { failures } = await switchOn();

		expect(failures).toHaveLength(1);
		expect(findInstance(runtime.store, id)?.enabled).toBe(true);
	});
});
