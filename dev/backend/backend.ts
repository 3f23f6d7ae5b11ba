import path from "node:path";
import { LOOPBACK_ADDRESS } from "../fake-servers/listen";
import type { ReverseProxy } from "../fake-servers/reverse-proxy";
import { FakePush } from "../fakePush";
import { createTemporaryDatabaseUrl, prepareDatabase } from "./database";
import { FakeMail } from "./fake-mail";
import { FakeStore } from "./fake-store";
import { type Environment, findPython } from "./python";
import { startServerProcess } from "./server-process";

const TEMPORARY_DATABASE_SCRIPT = path.join(__dirname, "serve_temporary_database.py");

const DEVELOPMENT_SETTINGS = {
	SIGNING_SECRET: "development-only-signing-secret-0123456789",
	OPERATOR_NAME: "Cuestack Development",
	CONTACT_EMAIL: "privacy@cuestack.example",
	TRUSTED_PROXIES: LOOPBACK_ADDRESS,
	ALLOWED_ORIGINS: "*",
	DATABASE_POOL_SIZE: "5",
	// Developers and tests sign in repeatedly from one IP address.
	LIMITS__CODES_PER_EMAIL_PER_HOUR: "1000",
	LIMITS__CODES_PER_EMAIL_PER_DAY: "1000",
	LIMITS__CODES_PER_IP_PER_HOUR: "10000",
	LIMITS__VERIFICATIONS_PER_IP_PER_HOUR: "10000",
	LIMITS__REPORTS_PER_IP_PER_HOUR: "10000",
};

type BackendOptions = {
	/** The server's address as the app and the media services reach it. */
	publicUrl: string;
	/** A database that is kept. Without it, `stop` drops the uniquely named one that was used. */
	databaseUrl?: string;
	/** Mounts the server as "backend", the inbox as "mail" and the fake store as "store". */
	proxy?: Pick<ReverseProxy, "mount">;
	/** Environment variables that override the development settings. */
	settings?: Environment;
	onLog?: (line: string) => void;
};

export type Backend = {
	/** The server's own loopback address. */
	url: string;
	logs: string[];
	mail: FakeMail;
	push: FakePush;
	store: FakeStore;
	/** The interpreter and settings with which `startServerProcess` starts a replica. */
	python: string;
	environment: Environment;
	stop(): Promise<void>;
};

/** Starts the real server against PostgreSQL and fakes of SMTP, APNs, FCM and both stores. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
	const cleanups: (() => Promise<void>)[] = [];
	async function trackService<Service extends { stop(): Promise<void> }>(
		pendingService: Promise<Service>,
	) {
		const service = await pendingService;
		cleanups.push(() => service.stop());
		return service;
	}
	async function stop(): Promise<void> {
		for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
	}

	try {
		const python = await findPython();
		const databaseUrl = options.databaseUrl ?? createTemporaryDatabaseUrl();
		if (options.databaseUrl) await prepareDatabase(python, databaseUrl);
		const args = options.databaseUrl ? undefined : [TEMPORARY_DATABASE_SCRIPT];

		const mail = await trackService(FakeMail.start());
		const push = await trackService(FakePush.start());
		const store = await trackService(FakeStore.start());
		const environment = {
			...DEVELOPMENT_SETTINGS,
			DATABASE_URL: databaseUrl,
			PUBLIC_URL: options.publicUrl,
			...mail.serverSettings,
			...push.serverSettings,
			...store.serverSettings,
			...options.settings,
		};
		const { url, logs } = await trackService(
			startServerProcess({ python, environment, args, onLog: options.onLog }),
		);

		store.notificationUrl = `${url}/billing/apple/notifications`;
		options.proxy?.mount("backend", url);
		options.proxy?.mount("mail", mail.url);
		options.proxy?.mount("store", store.url);
		return { url, logs, mail, push, store, python, environment, stop };
	} catch (error) {
		await stop();
		throw error;
	}
}
