import type { CacheStore } from "~/platform/cache-store/types";
import type { AppDependencies } from "~/platform/dependencies";
import type { ExportFiles } from "~/platform/export-files/types";
import type { NetworkService } from "~/platform/network/types";
import { createMemorySecretStore } from "~/platform/secret-store/memory-secret-store";
import type { SettingsStore } from "~/platform/settings-store";
import { createFetchTransport } from "~/platform/transport/fetch-transport";
import { createDevOverrides } from "../entry/dev-dependencies";
import { FakeNotifier } from "../entry/fake-notifier";
import { FakeBilling } from "../fakeBilling";
import { NODE_CIPHER } from "./node-cipher";

function createMemorySettingsStore(): SettingsStore {
	const values = new Map<string, string>();
	return {
		getString: (key) => values.get(key),
		set: (key, value) => void values.set(key, value),
		getAllKeys: () => [...values.keys()],
		clearAll: () => values.clear(),
	};
}

function createMemoryCacheStore(): CacheStore {
	const values = new Map<string, string>();
	return {
		getItem: async (key) => values.get(key),
		setItem: async (key, value) => void values.set(key, value),
		removeItem: async (key) => void values.delete(key),
		listKeys: async () => [...values.keys()],
		entries: async () => [...values],
		clear: async () => values.clear(),
	};
}

type FakeNetwork = NetworkService & { setConnected(isConnected: boolean): void };

function createFakeNetwork(): FakeNetwork {
	const listeners = new Set<(isConnected: boolean) => void>();
	return {
		watchConnection: (listener) => {
			listeners.add(listener);
			listener(true);
			return () => listeners.delete(listener);
		},
		isCellular: async () => false,
		listSubnetHosts: async () => [],
		isLocalNetworkDenied: async () => false,
		setConnected: (isConnected) => {
			for (const listener of listeners) listener(isConnected);
		},
	};
}

/** `files` holds the text of each shared file, by name. */
type MemoryExportFiles = ExportFiles & { files: Map<string, string> };

function createMemoryExportFiles(): MemoryExportFiles {
	const files = new Map<string, string>();
	return {
		files,
		shareJson: async (fileName, text) => void files.set(fileName, text),
		clear: async () => files.clear(),
	};
}

export type MemoryDependencies = AppDependencies & {
	exportFiles: MemoryExportFiles;
	network: FakeNetwork;
	notifier: FakeNotifier;
	billing: FakeBilling;
};

/** A device whose storage is in memory and whose requests go over real HTTP. */
export function createMemoryDependencies(
	stackUrl: string,
	fetchFunction: typeof fetch,
): MemoryDependencies {
	return {
		transport: createFetchTransport(fetchFunction, false),
		secretStore: { ...createMemorySecretStore(), isPersistent: true },
		cipher: NODE_CIPHER,
		settingsStore: createMemorySettingsStore(),
		cacheStore: createMemoryCacheStore(),
		imageStore: {
			findImage: async () => null,
			saveImage: async (instanceId, path) => `file:///${instanceId}${path}`,
			releaseUri: () => undefined,
			removeImages: async () => undefined,
			clear: async () => undefined,
		},
		network: createFakeNetwork(),
		device: { name: "Test phone", platform: "ios", osVersion: "26.1", appVersion: "1.0.0" },
		exportFiles: createMemoryExportFiles(),
		notifier: new FakeNotifier(),
		billing: new FakeBilling(`${stackUrl}/store`, fetchFunction),
		// This socket never connects. A test of the live connection passes a real one.
		openSocket: () => ({ send: () => undefined, close: () => undefined }),
		...createDevOverrides(stackUrl),
	};
}
