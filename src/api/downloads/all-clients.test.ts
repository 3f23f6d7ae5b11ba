import { TRACKER_PASSKEY } from "../../../dev/fake-servers/download-records";
import { connectFakeClient } from "../../../dev/testing/fake-download-client";
import { setUpFakeStack } from "../../../dev/testing/node-stack";

const fakes = setUpFakeStack();

const TORRENT_CLIENTS = ["qbittorrent", "transmission", "deluge"] as const;

describe.each([...TORRENT_CLIENTS, "sabnzbd", "nzbget"] as const)("%s", (type) => {
	test.each([[[]], [undefined]])("sends no command for the id list %j", async (list) => {
		const client = connectFakeClient(fakes, type);
		const ids = list as string[];
		await client.pauseDownloads(ids);
		await client.resumeDownloads(ids);
		await client.removeDownloads(ids, { deleteData: true });
		expect(fakes.stack.listRequests(type)).toEqual([]);
	});

	test.each(["all", "", "recently-active|all", "1,2", undefined])(
		"refuses the id %j",
		async (id) => {
			const removal = connectFakeClient(fakes, type).removeDownloads([id as string], {
				deleteData: true,
			});
			await expect(removal).rejects.toMatchObject({ kind: "not_found" });
			expect(fakes.stack.listRequests(type)).toEqual([]);
		},
	);

	test("works behind a proxy's sub-path", async () => {
		const client = connectFakeClient(fakes, type, {}, { baseUrl: fakes.stack.getUrl(type) });
		const { downloads } = await client.listDownloads();
		expect(downloads).toHaveLength(fakes.stack.downloads.list(type).length);
	});

	test("keeps the identity of an unchanged download", async () => {
		const { name } = fakes.stack.downloads.add({
			client: type,
			name: "idle",
			sizeBytes: 9e8,
			state: "paused",
		});
		const client = connectFakeClient(fakes, type);
		const findIdle = async () =>
			(await client.listDownloads()).downloads.find((row) => row.name === name);
		const first = await findIdle();
		expect(first).toBeDefined();
		expect(await findIdle()).toBe(first);
	});

	test("shows another user's removal in the next poll", async () => {
		const idle = fakes.stack.downloads.add({
			client: type,
			name: "idle",
			sizeBytes: 9e8,
			state: "paused",
		});
		const client = connectFakeClient(fakes, type);
		await client.listDownloads();
		fakes.stack.downloads.remove(idle, false);
		expect((await client.listDownloads()).downloads.map(({ name }) => name)).not.toContain("idle");
	});

	test("gives concurrent callers the complete list", async () => {
		const client = connectFakeClient(fakes, type);
		const lists = await Promise.all([1, 2, 3, 4].map(() => client.listDownloads()));
		const expectedCount = fakes.stack.downloads.list(type).length;
		expect(lists.map(({ downloads }) => downloads.length)).toEqual(Array(4).fill(expectedCount));
	});

	test("uses the id that a manager knows as the join key", async () => {
		const { id } = fakes.stack.downloads.add({
			client: type,
			name: "grab",
			sizeBytes: 9e9,
			manager: "sonarr",
		});
		const { downloads } = await connectFakeClient(fakes, type).listDownloads();
		expect(downloads.find(({ name }) => name === "grab")?.joinKey).toBe(id.toLowerCase());
	});

	test("restarts a failed download", async () => {
		const failed = fakes.stack.downloads.add({
			client: type,
			name: "failed",
			sizeBytes: 9e9,
			state: "failed",
		});
		const client = connectFakeClient(fakes, type);
		const { downloads } = await client.listDownloads();
		await client.retryDownload(downloads.find(({ name }) => name === "failed")?.id as string);
		expect(failed.state).toMatch(/^(downloading|queued)$/);
	});

	test("loads the list when fields are absent or have unknown values", async () => {
		const rewrite = (body: unknown) =>
			JSON.parse(JSON.stringify(body), (key, value) => {
				if (/^(size|sizeWhenDone|total_wanted|mb|FileSizeLo|category|labels|Parameters)$/.test(key))
					return;
				return /^(state|status|Status)$/.test(key) && !Array.isArray(value) ? "unheard-of" : value;
			});
		fakes.stack.setFault(type, { type: "rewrite", rewrite });
		const { downloads } = await connectFakeClient(fakes, type).listDownloads();
		expect(downloads.map(({ state }) => state)).toEqual(
			fakes.stack.downloads.list(type).map(() => "warning"),
		);
	});

	test.each([
		[{ type: "html" }, "login_page"],
		[{ type: "reset" }, "network_error"],
		[{ type: "truncated" }, "invalid_response"],
		[{ type: "status", status: 500 }, "server_error"],
		[{ type: "status", status: 200, body: "{}" }, "invalid_response"],
		[
			{ type: "status", status: 401, headers: { "WWW-Authenticate": 'Basic realm="nginx"' } },
			"proxy_auth_required",
		],
	] as const)("reports %j as %s and then recovers", async (fault, kind) => {
		const client = connectFakeClient(fakes, type);
		const { downloads } = await client.listDownloads();
		fakes.stack.setFault(type, fault);
		await expect(client.listDownloads()).rejects.toMatchObject({ kind });
		fakes.stack.setFault(type, null);
		expect((await client.listDownloads()).downloads).toHaveLength(downloads.length);
	});
});

test.each(TORRENT_CLIENTS)("%s reports trackers by host only", async (type) => {
	const { id } = fakes.stack.downloads.add({ client: type, name: "private", sizeBytes: 9e9 });
	const detail = await connectFakeClient(fakes, type).getDownloadDetail(id);
	expect(detail.swarm?.trackers.map(({ host }) => host)).toEqual([
		"tracker.example.org",
		"open.example.net",
	]);
	expect(JSON.stringify(detail)).not.toContain(TRACKER_PASSKEY);
});

test.each(TORRENT_CLIENTS)("%s reports a stalled torrent as a warning", async (type) => {
	fakes.stack.downloads.add({ client: type, name: "stalled", sizeBytes: 9e9, state: "stalled" });
	const { downloads } = await connectFakeClient(fakes, type).listDownloads();
	expect(downloads.find(({ name }) => name === "stalled")).toMatchObject({
		state: "warning",
		activity: "stalled",
	});
});

test.each([...TORRENT_CLIENTS, "nzbget"] as const)(
	"%s gets a rejected password only once",
	async (type) => {
		const client = connectFakeClient(fakes, type, { password: "wrong" });
		await expect(client.getStatus()).rejects.toMatchObject({ kind: "auth_failed" });
		const requestCount = fakes.stack.listRequests(type).length;
		await Promise.allSettled([
			client.getStatus(),
			client.listDownloads(),
			client.listCategories(),
			client.setSpeedLimit(null),
		]);
		expect(fakes.stack.listRequests(type)).toHaveLength(requestCount);
	},
);

test.each(["qbittorrent", "transmission", "nzbget"] as const)(
	"%s works without authentication",
	async (type) => {
		fakes.stack.reset({ secrets: { [type]: { username: "", password: "" } } });
		await expect(connectFakeClient(fakes, type).getStatus()).resolves.toHaveProperty("version");
	},
);
