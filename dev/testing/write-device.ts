import { hashKey } from "@tanstack/react-query";
import { getShownData } from "~/queries/data-updates";
import { checkAllInstances } from "~/queries/instances/status-check";
import type { AppRuntime } from "~/runtime/app-runtime";
import { isPersistedQuery } from "~/runtime/persistence";
import { staleMarksAtom } from "~/state/stale-marks";
import { connectFakes } from "../entry/connect-fakes";
import type { FakeStack } from "../fake-servers/stack";
import { FaultyTransport } from "./faulty-transport";
import { launchRuntime } from "./launch-runtime";
import { createMemoryDependencies, type MemoryDependencies } from "./memory-dependencies";
import type { ObservedValue, WriteCase } from "./write-case";

async function copyStores(source: MemoryDependencies, target: MemoryDependencies): Promise<void> {
	for (const key of source.settingsStore.getAllKeys())
		target.settingsStore.set(key, source.settingsStore.getString(key) ?? "");
	for (const [key, value] of await source.cacheStore.entries())
		await target.cacheStore.setItem(key, value);
}

async function fetchValue(runtime: AppRuntime, { getQuery, select }: ObservedValue) {
	return select(await runtime.queryClient.fetchQuery({ ...getQuery(runtime), staleTime: 0 }));
}

/** A device with the fakes of `writeCase` connected, and the readers of its three states. */
export async function setUpWriteDevice(stack: FakeStack, writeCase: WriteCase) {
	const network = new FaultyTransport();
	const dependencies = {
		...createMemoryDependencies(stack.url, fetch),
		transport: network.transport,
	};
	const runtime = await launchRuntime(dependencies);
	const instanceIds = await connectFakes(runtime, stack.url, writeCase.fakes);
	await checkAllInstances(runtime);
	const prepared = await writeCase.prepare({ runtime, stack, instanceIds });
	const { observed, readService } = prepared;
	if (observed) await fetchValue(runtime, observed);

	/** The app after a kill and a launch, on a copy of the stores and a network without faults. */
	async function relaunch(): Promise<AppRuntime> {
		const copy = {
			...createMemoryDependencies(stack.url, fetch),
			secretStore: dependencies.secretStore,
		};
		await copyStores(dependencies, copy);
		return launchRuntime(copy);
	}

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
