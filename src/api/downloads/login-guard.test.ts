import { isLoginRejection } from "~/models/failure";
import type { Fault } from "../../../dev/fake-servers/faults";
import { connectFakeClient } from "../../../dev/testing/fake-download-client";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { toFailure } from "../http/service-error";

const fakes = setUpFakeStack();
const CLIENT_TYPES = ["qbittorrent", "deluge", "transmission", "nzbget"] as const;
const UNAUTHORIZED: Fault = { type: "status", status: 401, body: "Unauthorized" };
const PROXY_LOGIN = { basicAuth: { username: "sam", password: "proxy-password" } };

describe.each(CLIENT_TYPES)("%s", (type) => {
	test.each<Fault>([
		{ type: "status", status: 401 },
		UNAUTHORIZED,
		{ type: "status", status: 403 },
		{ type: "status", status: 403, body: "Forbidden" },
	])("logs in again after a proxy's response %j", async (fault) => {
		const client = connectFakeClient(fakes, type);
		fakes.stack.setFault(type, fault);
		expect(await client.getStatus().catch((error) => isLoginRejection(toFailure(error)))).toBe(
			false,
		);
		fakes.stack.setFault(type, null);
		await expect(client.getStatus()).resolves.toHaveProperty("version");
	});

	test("reports its own rejection of a password", async () => {
		const client = connectFakeClient(fakes, type, { password: "wrong" });
		expect(await client.getStatus().catch(toFailure)).toMatchObject({ reason: "login_rejected" });
	});
});

describe("qBittorrent's 401", () => {
	function connectInBrowser(secrets = {}) {
		const transport = { ...fakes.createConnection("qbittorrent").transport, isBrowser: true };
		return connectFakeClient(fakes, "qbittorrent", secrets, { transport });
	}

	test("to a login is the Host check when an anonymous request gets it too", async () => {
		fakes.stack.setFault("qbittorrent", UNAUTHORIZED);
		await expect(connectInBrowser().getStatus()).rejects.toMatchObject({
			kind: "host_not_allowed",
		});
	});

	test("to a login is a wrong password when an anonymous request gets 403", async () => {
		fakes.stack.reset({ versions: { qbittorrent: "5.2.0" } });
		const failure = await connectInBrowser({ password: "wrong" }).getStatus().catch(toFailure);
		expect(failure).toMatchObject({ reason: "login_rejected" });
	});

	test("is the Host check when it does not depend on the proxy login", async () => {
		fakes.stack.setFault("qbittorrent", UNAUTHORIZED);
		await expect(
			connectFakeClient(fakes, "qbittorrent", PROXY_LOGIN).getStatus(),
		).rejects.toMatchObject({ kind: "host_not_allowed" });
	});

	test("is a rejected login when a forwarded proxy login causes it", async () => {
		fakes.stack.reset({ versions: { qbittorrent: "5.2.0" } });
		const client = connectFakeClient(fakes, "qbittorrent", PROXY_LOGIN);
		expect(await client.getStatus().catch(toFailure)).toMatchObject({ reason: "login_rejected" });
	});
});
