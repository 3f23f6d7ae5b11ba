import { connectManager } from "../../../dev/testing/managers";
import { setUpFakeStack } from "../../../dev/testing/node-stack";

const fakes = setUpFakeStack();

test("does not read the queue as empty while its download client is unavailable", async () => {
	const { client, fake } = connectManager(fakes, "listenarr");
	fake.activity.areClientsReachable = false;
	await expect(client.listQueueItems()).rejects.toMatchObject({
		failure: { reason: "queue_client_unavailable" },
	});
});
