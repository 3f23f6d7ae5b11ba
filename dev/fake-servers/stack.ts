import { EMPTY_SECRETS, type InstanceSecrets } from "~/models/instances/instance";
import { type FakeName, TEST_LOGINS, TEST_TMDB_TOKEN } from "../test-logins";
import { createControlApi, type StackControl } from "./control-api";
import type { FakeDisk } from "./disk";
import { DownloadStore } from "./download-store";
import { FAKE_FACTORIES } from "./factories";
import { FakeHost, type RecordedRequest } from "./fake-host";
import type { FakeContext, FakeService, Scenario } from "./fake-service";
import type { Fault } from "./faults";
import { closeServer, LOOPBACK_ADDRESS, listen } from "./listen";
import { ReverseProxy } from "./reverse-proxy";

const FAKE_NAMES = Object.keys(FAKE_FACTORIES) as FakeName[];
/** These fakes add nothing to `downloads` or the disk, so they are created at their first use instead of at a reset. */
const LAZY_FAKE_NAMES: ReadonlySet<FakeName> = new Set(["bazarr", "seerr", "tautulli"]);
const DEFAULT_SCENARIO: Scenario = { seed: 1, itemCounts: {}, versions: {}, secrets: {} };

type StackOptions = {
	/** The address that the proxy binds to. The fakes behind it always bind to loopback. */
	host?: string;
	/** The proxy's port. The default is a free one. */
	port?: number;
	/** Whether responses are compressed with gzip, which is the default. It costs CPU time in every request. */
	usesCompression?: boolean;
};

/** Every fake service on its own loopback port, behind one reverse proxy. */
export class FakeStack implements StackControl {
	readonly proxy = new ReverseProxy();
	/** The proxy's origin. */
	url = "";
	downloads = new DownloadStore();
	private scenario = DEFAULT_SCENARIO;
	private readonly hosts = {} as Record<FakeName, FakeHost>;
	private readonly controlHost = new FakeHost(false);
	private readonly directUrls = {} as Record<FakeName, string>;

	static async start({
		host = LOOPBACK_ADDRESS,
		port = 0,
		usesCompression = true,
	}: StackOptions = {}): Promise<FakeStack> {
		const stack = new FakeStack();
		for (const name of FAKE_NAMES) {
			stack.hosts[name] = new FakeHost(usesCompression);
			stack.directUrls[name] = await stack.mountHost(name, stack.hosts[name]);
		}
		stack.controlHost.reset(() => ({ app: createControlApi(stack) }));
		await stack.mountHost("control", stack.controlHost);
		stack.url = `http://${host}:${await listen(stack.proxy.server, host, port)}`;
		stack.reset();
		return stack;
	}

	reset(scenario: Partial<Scenario> = {}): void {
		this.scenario = { ...DEFAULT_SCENARIO, ...scenario };
		this.downloads = new DownloadStore();
		for (const name of FAKE_NAMES) {
			const context: FakeContext = {
				name,
				secrets: this.getSecrets(name),
				seed: this.scenario.seed,
				itemCount: this.scenario.itemCounts[name],
				version: this.scenario.versions[name],
				downloads: this.downloads,
				getUrl: (other) => this.getUrl(other),
				getService: (other) => this.getService(other),
			};
			this.hosts[name].reset(() => FAKE_FACTORIES[name](context));
		}
		for (const name of FAKE_NAMES) if (!LAZY_FAKE_NAMES.has(name)) this.getService(name);
	}

	get disk(): FakeDisk {
		return this.downloads.disk;
	}

	/** The address behind the reverse proxy, which a browser can use. */
	getUrl(name: FakeName): string {
		return `${this.url}/${name}`;
	}

	/** The fake's own address, as a phone on the LAN would use it. */
	getDirectUrl(name: FakeName): string {
		return this.directUrls[name];
	}

	getSecrets(name: FakeName): InstanceSecrets {
		if (name === "tmdb") return { ...EMPTY_SECRETS, apiKey: TEST_TMDB_TOKEN };
		return { ...TEST_LOGINS[name].secrets, ...this.scenario.secrets[name] };
	}

	/** The running fake, typed as its factory returns it, for tests that read or change its state. */
	getService<Service extends FakeService>(name: FakeName): Service {
		return this.hosts[name].getService() as Service;
	}

	setFault(name: FakeName, fault: Fault | null): void {
		this.hosts[name].fault = fault;
	}

	listRequests(name: FakeName): RecordedRequest[] {
		return this.hosts[name].requests;
	}

	async stop(): Promise<void> {
		this.proxy.closeWebSockets();
		for (const host of Object.values(this.hosts)) host.closeWebSockets();
		const servers = [this.proxy, this.controlHost, ...Object.values(this.hosts)].map(
			({ server }) => server,
		);
		await Promise.all(servers.map(closeServer));
	}

	private async mountHost(name: string, host: FakeHost): Promise<string> {
		const url = `http://${LOOPBACK_ADDRESS}:${await listen(host.server, LOOPBACK_ADDRESS, 0)}`;
		this.proxy.mount(name, url);
		return url;
	}
}
