import type { InstanceSecrets } from "~/models/instances/instance";
import { toTransportResponse } from "~/platform/transport/fetch-transport";
import type { Transport } from "~/platform/transport/types";
import type { FakeDownloadClient } from "../../../dev/fake-servers/fake-service";
import { connectFakeClient, countRequests } from "../../../dev/testing/fake-download-client";
import { setUpFakeStack } from "../../../dev/testing/node-stack";

const fakes = setUpFakeStack();

const connectQbittorrent = (secrets?: Partial<InstanceSecrets>) =>
	connectFakeClient(fakes, "qbittorrent", secrets);
const countLogins = () => countRequests(fakes, "qbittorrent", "auth/login");
const listSyncPaths = () =>
	fakes.stack
		.listRequests("qbittorrent")
		.map(({ path }) => path)
		.filter((path) => path.includes("maindata"));

/** Imitates a browser's cookie store, which all clients of one page share. */
function createBrowserTransport(): Transport {
	let cookie = "";
	return {
		isBrowser: true,
		async send({ url, method, headers, body, browserCredentials }) {
			if (browserCredentials === "omit")
				return toTransportResponse(await fetch(url, { method, headers, body }));
			const response = await fetch(url, { method, body, headers: { ...headers, cookie } });
			cookie = response.headers.get("set-cookie")?.split(";")[0] ?? cookie;
			return toTransportResponse(response);
		},
	};
}

test("shares one login between requests that find the session expired", async () => {
	const client = connectQbittorrent();
	await client.getStatus();
	fakes.stack.getService<FakeDownloadClient>("qbittorrent").restart();
	await Promise.all([client.getStatus(), client.listDownloads(), client.listCategories()]);
	expect(countLogins()).toBe(2);
});

test("sends a wrong password once for concurrent requests", async () => {
	const client = connectQbittorrent({ password: "wrong" });
	await Promise.allSettled([client.getStatus(), client.listDownloads(), client.listCategories()]);
	expect(countLogins()).toBe(1);
});

test("spends no login attempt on empty credentials", async () => {
	await expect(
		connectQbittorrent({ username: "", password: "" }).getStatus(),
	).rejects.toMatchObject({
		kind: "auth_failed",
	});
	expect(countLogins()).toBe(0);
});

test("reports a ban", async () => {
	await Promise.allSettled(
		[1, 2, 3, 4, 5].map(() => connectQbittorrent({ password: "wrong" }).getStatus()),
	);
	await expect(connectQbittorrent().getStatus()).rejects.toMatchObject({ kind: "address_banned" });
});

test("sends a password with reserved characters intact", async () => {
	fakes.stack.reset({ secrets: { qbittorrent: { password: " a&b=c+%é " } } });
	await expect(connectQbittorrent().getStatus()).resolves.toEqual({ version: "5.1.0" });
});

test("keeps a separate session in each client object", async () => {
	await connectQbittorrent().getStatus();
	await expect(connectQbittorrent({ password: "wrong" }).getStatus()).rejects.toMatchObject({
		kind: "auth_failed",
	});
});

test("rejects a wrong password in a browser that holds a valid cookie", async () => {
	const transport = createBrowserTransport();
	await connectFakeClient(fakes, "qbittorrent", {}, { transport }).getStatus();
	const client = connectFakeClient(fakes, "qbittorrent", { password: "wrong" }, { transport });
	await expect(client.getStatus()).rejects.toMatchObject({ kind: "auth_failed" });
});

describe("with an API key", () => {
	beforeEach(() =>
		fakes.stack.reset({
			versions: { qbittorrent: "5.2.0" },
			secrets: { qbittorrent: { apiKey: "qbt_key" } },
		}),
	);

	test("needs no login", async () => {
		await connectQbittorrent().listDownloads();
		expect(countLogins()).toBe(0);
	});

	test("rejects a wrong key", async () => {
		await expect(connectQbittorrent({ apiKey: "qbt_wrong" }).getStatus()).rejects.toMatchObject({
			kind: "auth_failed",
		});
	});
});

test("reports the Host check", async () => {
	fakes.stack.setFault("qbittorrent", { type: "status", status: 401, body: "Unauthorized" });
	await expect(connectQbittorrent().getStatus()).rejects.toMatchObject({
		kind: "host_not_allowed",
	});
});

test("continues the delta sync across a status check", async () => {
	const client = connectQbittorrent();
	await client.listDownloads();
	await client.getStatus();
	await client.listDownloads();
	expect(listSyncPaths().at(-1)).toBe("/api/v2/sync/maindata?rid=1");
});

test("keeps the fields that a delta omits", async () => {
	const torrent = fakes.stack.downloads.add({
		client: "qbittorrent",
		name: "delta",
		sizeBytes: 9e9,
	});
	const client = connectQbittorrent();
	await client.listDownloads();
	torrent.state = "paused";
	const { downloads } = await client.listDownloads();
	expect(downloads.find(({ id }) => id === torrent.id)).toMatchObject({
		name: "delta",
		sizeBytes: 9e9,
		state: "paused",
	});
});

test("has no global pause before 5.3", async () => {
	expect((await connectQbittorrent().listDownloads()).transfer.isPaused).toBeNull();
});

test("shows running torrents as paused while the 5.3 session is paused", async () => {
	fakes.stack.reset({ versions: { qbittorrent: "5.3.0" } });
	const client = connectQbittorrent();
	await client.setClientPaused?.(true);
	const { downloads, transfer } = await client.listDownloads();
	expect(transfer.isPaused).toBe(true);
	expect(downloads.filter(({ state }) => state === "downloading")).toEqual([]);
});

test("reads the cause of an error from the log, once", async () => {
	const errorMessage = "No space left on device";
	const { id } = fakes.stack.downloads.add({
		client: "qbittorrent",
		name: "full",
		sizeBytes: 9e9,
		state: "failed",
		errorMessage,
	});
	const client = connectQbittorrent();
	await client.listDownloads();
	const { downloads } = await client.listDownloads();
	expect(downloads.find((download) => download.id === id)).toMatchObject({ errorMessage });
	expect(countRequests(fakes, "qbittorrent", "log/main")).toBe(1);
});

test("reports a lost network interface as a health issue", async () => {
	const rewrite = () => ({ connection_status: "disconnected" });
	fakes.stack.setFault("qbittorrent", { type: "rewrite", rewrite, match: "transfer/info" });
	expect(await connectQbittorrent().listHealthIssues?.()).toMatchObject([{ severity: "error" }]);
});

test("shows a seeding torrent as stopped while the 5.3 session is paused", async () => {
	fakes.stack.reset({ versions: { qbittorrent: "5.3.0" } });
	const client = connectQbittorrent();
	await client.setClientPaused?.(true);
	const { downloads } = await client.listDownloads();
	expect(downloads.filter(({ activity }) => activity === "seeding")).toEqual([]);
});

test("pauses after the server is upgraded from version 4 to 5", async () => {
	fakes.stack.reset({ versions: { qbittorrent: "4.6.7" } });
	const client = connectQbittorrent();
	await client.getStatus();
	fakes.stack.reset({ versions: { qbittorrent: "5.1.0" } });
	const torrent = fakes.stack.downloads.add({ client: "qbittorrent", name: "new", sizeBytes: 9e9 });
	await client.pauseDownloads([torrent.id]);
	expect(torrent.state).toBe("paused");
});

test("sends only the delta request in an idle poll", async () => {
	const client = connectQbittorrent();
	await client.listDownloads();
	const requestCount = fakes.stack.listRequests("qbittorrent").length;
	await client.listDownloads();
	expect(fakes.stack.listRequests("qbittorrent").slice(requestCount)).toMatchObject([
		{ path: "/api/v2/sync/maindata?rid=1" },
	]);
});

test("shows a tracker's recovery on 5.2 in the next poll", async () => {
	fakes.stack.reset({ versions: { qbittorrent: "5.2.0" } });
	const torrent = fakes.stack.downloads.add({
		client: "qbittorrent",
		name: "seed",
		sizeBytes: 9e9,
		trackerStatus: "failing",
	});
	const client = connectQbittorrent();
	await client.listDownloads();
	torrent.trackerStatus = "working";
	const { downloads } = await client.listDownloads();
	expect(downloads.find(({ id }) => id === torrent.id)?.torrent?.trackerStatus).toBe("working");
});

test("reads the private flag of version 4 once for each tracker", async () => {
	fakes.stack.reset({ versions: { qbittorrent: "4.6.7" } });
	const store = fakes.stack.downloads;
	for (const torrent of store.list("qbittorrent")) store.remove(torrent, false);
	for (const name of ["a", "b"])
		store.add({ client: "qbittorrent", name, sizeBytes: 9e9, isPrivate: true, state: "paused" });
	const { downloads } = await connectQbittorrent().listDownloads();
	expect(downloads.map(({ torrent }) => torrent?.isPrivate)).toEqual([true, true]);
	expect(countRequests(fakes, "qbittorrent", "torrents/trackers")).toBe(1);
});

test("says when reaching a share limit deletes the data", async () => {
	fakes.stack.downloads.shareLimitActions.set("qbittorrent", "remove_with_data");
	const { id } = fakes.stack.downloads.add({ client: "qbittorrent", name: "seed", sizeBytes: 9e9 });
	expect((await connectQbittorrent().getDownloadDetail(id)).swarm?.shareLimitAction).toBe(
		"remove_with_data",
	);
});

describe("rdt-client", () => {
	beforeEach(() => fakes.stack.reset({ versions: { qbittorrent: "rdt-client" } }));

	test("accepts the right password", async () => {
		expect(await connectQbittorrent().getStatus()).toEqual({ version: "4.3.2" });
	});

	test("rejects a wrong password although its version needs no login", async () => {
		await expect(connectQbittorrent({ password: "wrong" }).getStatus()).rejects.toMatchObject({
			kind: "auth_failed",
		});
	});
});

test("lists the files of an incomplete torrent in its temporary directory", async () => {
	const { id } = fakes.stack.downloads.add({ client: "qbittorrent", name: "a", sizeBytes: 9e9 });
	const rewrite = () => [
		{ hash: id, save_path: "/data", download_path: "/data/temp", content_path: "/data/temp/a" },
	];
	fakes.stack.setFault("qbittorrent", { type: "rewrite", rewrite, match: "torrents/info" });
	expect((await connectQbittorrent().listFilePaths?.([id]))?.get(id)?.[0]).toBe(
		"/data/temp/a/a.iso",
	);
});
