import { chmodSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { type Browser, chromium, type Page } from "@playwright/test";
import { identifyService } from "~/api/connection/fingerprints";
import type { Connection } from "~/api/http/http-client";
import { SERVICES } from "~/api/registry";
import { createFetchTransport } from "~/platform/transport/fetch-transport";
import { LOOPBACK_ADDRESS } from "../fake-servers/listen";
import { findFreePort } from "../free-port";
import { createSelfSignedPem } from "../testing/certificate";
import { CHROMIUM_LAUNCH_OPTIONS } from "../testing/chromium";
import { createDownloadClient } from "../testing/download-client-contract";
import { setUpFakeStack } from "../testing/node-stack";
import { waitUntil } from "../testing/wait-until";
import { isInstalled, ProcessGroup, writeFile } from "./processes";
import { RealDaemon } from "./real-daemon";

const CLIENT_TYPES = ["qbittorrent", "deluge"] as const;
const REQUIRED_PROGRAMS = ["nginx", "qbittorrent-nox", "deluged", "deluge-web"];
const isRunnable =
	REQUIRED_PROGRAMS.every((program) => isInstalled(program)) || Boolean(process.env.CI);

/** The documented server block, with this test's paths and ports in place of the example's. */
function createNginxConfiguration(
	root: string,
	port: number,
	upstreams: Record<number, string>,
): string {
	const page = readFileSync(join(__dirname, "../../docs/web-hosting.md"), "utf8");
	const serverBlock = (/```nginx\n(.+?)```/s.exec(page)?.[1] ?? "")
		.replace("listen 443", `listen ${LOOPBACK_ADDRESS}:${port}`)
		.replace(/\/etc\/ssl\/cuestack\/\w+\.pem/g, join(root, "server.pem"))
		.replace("/srv/cuestack", join(root, "site"))
		.replace(/http:\/\/127\.0\.0\.1:(\d+)/g, (_, examplePort) => upstreams[examplePort] ?? "");
	const temporaryPaths = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"].map(
		(name) => `${name}_temp_path ${join(root, name)};`,
	);
	return `daemon off; pid ${join(root, "nginx.pid")}; events {}
		http { access_log off; ${temporaryPaths.join(" ")} ${serverBlock} }`;
}

/** A `fetch` that runs in `page`, under the browser's cookie, origin and CORS rules. */
function createPageFetch(page: Page): typeof fetch {
	return async (url, { signal: _signal, body, ...init } = {}) => {
		const bytes = body ? [...new Uint8Array(await new Response(body).arrayBuffer())] : null;
		const request = { url: String(url), init: init as object, bytes };
		const { text, ...responseInit } = await page.evaluate(async ({ url, init, bytes }) => {
			const response = await fetch(url, { ...init, body: bytes && new Uint8Array(bytes) });
			return {
				status: response.status,
				headers: [...response.headers],
				text: await response.text(),
			};
		}, request);
		return new Response(text || null, responseInit);
	};
}

(isRunnable ? describe : describe.skip)("the documented nginx configuration", () => {
	const fakes = setUpFakeStack();
	const daemons = { qbittorrent: new RealDaemon("qbittorrent"), deluge: new RealDaemon("deluge") };
	let root: string;
	let origin: string;
	let nginx: ProcessGroup;
	let browser: Browser;
	let page: Page;

	beforeAll(async () => {
		await Promise.all(CLIENT_TYPES.map((type) => daemons[type].start()));
		root = mkdtempSync(join(tmpdir(), "cuestack-nginx-"));
		// Started by root, nginx reads the site as another user.
		chmodSync(root, 0o755);
		const port = await findFreePort();
		const configurationPath = join(root, "nginx.conf");
		const upstreams = {
			8080: daemons.qbittorrent.createConnection().baseUrl,
			8112: daemons.deluge.createConnection().baseUrl,
			8989: fakes.stack.getDirectUrl("sonarr"),
		};
		writeFile(configurationPath, createNginxConfiguration(root, port, upstreams));
		writeFile(join(root, "server.pem"), createSelfSignedPem());
		writeFile(join(root, "site/index.html"), "<script>document.title = 'Cuestack'</script>");
		const args = ["-e", "stderr", "-c", configurationPath];
		nginx = new ProcessGroup(root, [{ program: "nginx", args, port }]);
		await nginx.start();

		origin = `https://${LOOPBACK_ADDRESS}:${port}`;
		browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
		page = await browser.newPage({ ignoreHTTPSErrors: true });
	});
	beforeEach(() => page.goto(`${origin}/instances`));
	afterAll(async () => {
		await browser?.close();
		await Promise.all([nginx?.stop(), ...CLIENT_TYPES.map((type) => daemons[type].stop())]);
		rmSync(root, { recursive: true });
	});

	function createConnection(type: "sonarr" | (typeof CLIENT_TYPES)[number]): Connection {
		const transport = { ...createFetchTransport(createPageFetch(page), true), pageOrigin: origin };
		return fakes.createConnection(type, { transport, baseUrl: `${origin}/${type}` });
	}

	test("runs the app at a deep link", async () => {
		expect(await page.title()).toBe("Cuestack");
	});

	test("makes the browser revalidate the app's page", async () => {
		const response = await page.reload();
		expect(await response?.headerValue("Cache-Control")).toBe("no-cache");
	});

	test("gives a service's own page no access to the app's origin", async () => {
		await page.goto(`${origin}/qbittorrent/`);
		expect(await page.evaluate(() => window.origin)).toBe("null");
	});

	test("reaches Sonarr", async () => {
		const client = SERVICES.sonarr.createClient(createConnection("sonarr"));
		expect((await client.getStatus()).version).toMatch(/^4\./);
	});

	test("forwards the upgrade of Sonarr's WebSocket", async () => {
		const url = `${origin.replace("https", "wss")}/sonarr/signalr/messages?access_token=${fakes.stack.getSecrets("sonarr").apiKey}`;
		const isOpened = await page.evaluate(
			(socketUrl) =>
				new Promise((resolve) => {
					const socket = new WebSocket(socketUrl);
					socket.onopen = () => resolve(true);
					socket.onclose = () => resolve(false);
				}),
			url,
		);
		expect(isOpened).toBe(true);
	});

	describe.each(CLIENT_TYPES)("real %s", (type) => {
		test("is identified without credentials", async () => {
			const connection = createConnection(type);
			const options = { ...connection, signal: new AbortController().signal };
			expect(await identifyService(connection.baseUrl, CLIENT_TYPES, options)).toBe(type);
		});

		test("adds and pauses a download", async () => {
			const client = createDownloadClient(type, createConnection(type));
			await client.getStatus();
			await client.addDownload(daemons[type].createSource("proxied", "file"), { category: null });
			await waitUntil(async () => {
				const { downloads } = await client.listDownloads();
				await client.pauseDownloads(downloads.map(({ id }) => id));
				expect(downloads).toMatchObject([{ state: "paused" }]);
			});
		});

		test("rejects a wrong password", async () => {
			const connection = createConnection(type);
			const secrets = { ...connection.secrets, password: "wrong" };
			await expect(
				createDownloadClient(type, { ...connection, secrets }).getStatus(),
			).rejects.toMatchObject({ kind: "auth_failed" });
		});
	});
});
