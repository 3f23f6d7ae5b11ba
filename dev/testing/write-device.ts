import { randomUUID } from "node:crypto";
import { hashKey } from "@tanstack/react-query";
import { requestSignInCode, signIn } from "~/queries/account/account";
import { getShownData } from "~/queries/data-updates";
import { checkAllInstances } from "~/queries/instances/status-check";
import type { AppRuntime } from "~/runtime/app-runtime";
import { isPersistedQuery } from "~/runtime/persistence";
import { staleMarksAtom } from "~/state/stale-marks";
import { type Backend, startBackend } from "../backend/backend";
import { connectFakes } from "../entry/connect-fakes";
import { FaultyTransport } from "./faulty-transport";
import { launchRuntime } from "./launch-runtime";
import { createMemoryDependencies, type MemoryDependencies } from "./memory-dependencies";
import { setUpFakeStack } from "./node-stack";
import type { DeviceWriteCase, ObservedValue, WriteCase, WriteCaseContext } from "./write-case";

async function copyStores(source: MemoryDependencies, target: MemoryDependencies): Promise<void> {
	for (const key of source.settingsStore.getAllKeys())
		target.settingsStore.set(key, source.settingsStore.getString(key) ?? "");
	for (const [key, value] of await source.cacheStore.entries())
		await target.cacheStore.setItem(key, value);
}

async function fetchValue(runtime: AppRuntime, { getQuery, select }: ObservedValue) {
	return select(await runtime.queryClient.fetchQuery({ ...getQuery(runtime), staleTime: 0 }));
}

type Services = Pick<WriteCaseContext, "stack" | "getBackend">;

/** Starts the fake stack for the current Jest file. The account server starts with its first use. */
export function setUpWriteServices(): Services {
	let pendingBackend: Promise<Backend> | undefined;
	afterAll(async () => (await pendingBackend)?.stop());
	const fakes = setUpFakeStack();
	return {
		get stack() {
			return fakes.stack;
		},
		getBackend() {
			const { url, proxy } = fakes.stack;
			pendingBackend ??= startBackend({ publicUrl: `${url}/backend`, proxy });
			return pendingBackend;
		},
	};
}

/** A device with the fakes of `writeCase` connected. */
export async function launchWriteDevice(
	{ stack, getBackend }: Services,
	{ fakes, isSignedIn }: WriteCase | DeviceWriteCase,
) {
	const network = new FaultyTransport();
	const dependencies = {
		...createMemoryDependencies(stack.url, fetch),
		transport: network.transport,
	};
	const runtime = await launchRuntime(dependencies);
	const instanceIds = await connectFakes(runtime, stack.url, fakes);
	await checkAllInstances(runtime);
	const email = `${randomUUID()}@example.com`;
	dependencies.billing.storeUser = email;
	if (isSignedIn) {
		const backend = await getBackend();
		await requestSignInCode(runtime, email);
		await signIn(runtime, email, await backend.mail.waitForCode(email));
	}

	/** The app after a kill and a launch, on a copy of the stores and a network without faults. */
	async function relaunch(): Promise<AppRuntime> {
		const copy = {
			...createMemoryDependencies(stack.url, fetch),
			secretStore: dependencies.secretStore,
		};
		await copyStores(dependencies, copy);
		return launchRuntime(copy);
	}

	const context: WriteCaseContext = {
		runtime,
		dependencies,
		stack,
		getBackend,
		email,
		instanceIds,
	};
	return { context, network, relaunch };
}

/** The prepared write of `writeCase`, with the readers of the service's, the shown and the saved state. */
export async function setUpWriteDevice(services: Services, writeCase: WriteCase) {
	const { context, network, relaunch } = await launchWriteDevice(services, writeCase);
	const { runtime } = context;
	const prepared = await writeCase.prepare(context);
	const { observed, readService } = prepared;
	if (observed) await fetchValue(runtime, observed);

	const findQuery = (device: AppRuntime, { getQuery }: ObservedValue) =>
		device.queryClient.getQueryCache().find({ queryKey: getQuery(device).queryKey });
	const getShown = (device: AppRuntime, value: ObservedValue) =>
		value.select(getShownData(device, value.getQuery(device)));
	const query = observed && findQuery(runtime, observed);
	const isPersisted = query !== undefined && isPersistedQuery(query);

	return {
		...prepared,
		network,
		isPersisted,
		async readServiceValue(): Promise<unknown> {
			if (readService) return readService();
			if (!observed)
				throw new Error(`${writeCase.write.name} has neither observed nor readService`);
			return fetchValue(await relaunch(), observed);
		},
		getShownValue: () => observed && getShown(runtime, observed),
		async readSaved(): Promise<{ value: unknown; isStale: boolean } | undefined> {
			if (!observed || !isPersisted) return undefined;
			const device = await relaunch();
			const isStale = findQuery(device, observed)?.state.isInvalidated ?? false;
			return { value: getShown(device, observed), isStale };
		},
		isUnconfirmed: () =>
			runtime.store
				.get(staleMarksAtom)
				.some((mark) => hashKey(mark.queryKey) === query?.queryHash && !mark.isSending),
		/** Does what a visible screen does: it reads the query again only if it is invalidated. */
		async revalidate(): Promise<void> {
			if (observed && query?.state.isInvalidated) await fetchValue(runtime, observed);
		},
	};
}
