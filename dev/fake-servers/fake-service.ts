import type { Hono } from "hono";
import type { InstanceSecrets } from "~/models/instances/instance";
import type { FakeInstanceName, FakeName } from "../test-logins";
import type { DownloadStore } from "./download-store";
import type { FakeHub } from "./servarr/hub";

/** The options of `FakeStack.reset`. */
export type Scenario = {
	/** Seeds every generated value. */
	seed: number;
	/** The number of titles, downloads or other main records of a fake, in place of its default. */
	itemCounts: Partial<Record<FakeName, number>>;
	/** The application version that a fake imitates, in place of its default. */
	versions: Partial<Record<FakeName, string>>;
	/** The credentials that a fake accepts, in place of its test login. */
	secrets: Partial<Record<FakeInstanceName, Partial<InstanceSecrets>>>;
};

export type FakeContext = {
	name: FakeName;
	secrets: InstanceSecrets;
	seed: number;
	itemCount: number | undefined;
	version: string | undefined;
	/** Shared by managers and download clients, so that both describe the same downloads. */
	downloads: DownloadStore;
	/** The address of a fake on the reverse proxy, for absolute URLs in responses. */
	getUrl(name: FakeName): string;
	/** Another running fake. Call it only while handling a request, when every fake exists. */
	getService<Service extends FakeService>(name: FakeName): Service;
};

/** A fake holds its state in the closure of `app`; a reset creates it again. */
export type FakeService = { app: Hono; hub?: FakeHub };

export type FakeDownloadClient = FakeService & {
	/** Loses what the real process loses when it restarts: sessions, connections and temporary ids. */
	restart(): void;
};
