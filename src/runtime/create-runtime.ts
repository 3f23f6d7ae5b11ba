import { QueryClient } from "@tanstack/react-query";
import { createStore } from "jotai";
import { RequestGate } from "~/api/http/request-gate";
import { setByteUnitSystem } from "~/i18n/byte-units";
import type { AppDependencies } from "~/platform/dependencies";
import { startDiagnosticsCollector } from "~/privacy/diagnostics/collector";
import type { WriteDefinition } from "~/queries/create-write";
import { releaseUnusedImages } from "~/queries/images";
import { resumeInstanceEdits } from "~/queries/instances/instance-changes";
import { byteUnitSystemAtom } from "~/state/appearance";
import { ClientPool } from "~/state/client-pool";
import { dependenciesAtom, type Store } from "~/state/dependencies";
import { formatVersionAtom, STORAGE_FORMAT_VERSION } from "~/state/format-version";
import { launchTextsAtom } from "~/state/stored-atom";
import type { AppRuntime } from "./app-runtime";
import { addCertificatePinning, startPinRemoval } from "./certificate-pinning";
import { invalidateFutureQueries } from "./future-queries";
import { startPersistence } from "./persistence";
import { restoreStaleMarks, startStaleTracking } from "./stale-tracking";
import { recoverDamagedValues } from "./stored-values";

declare module "@tanstack/react-query" {
	interface Register {
		queryMeta: { isPersisted?: boolean; maxPersistedCount?: number };
		mutationMeta: {
			/** Set by `createWrite`. The mutation's data is then a `WriteReport`. */
			write?: WriteDefinition<unknown, unknown>;
			/** A mutation that rejects shows a toast, unless its screen shows the error itself. */
			showsOwnError?: boolean;
		};
	}
}

/**
 * TanStack Query's default `networkMode` would send an offline write later, and its default `retry`
 * would multiply timeouts and repeat rejected logins.
 */
function createQueryClient(): QueryClient {
	return new QueryClient({
		defaultOptions: {
			queries: { networkMode: "always", retry: false, gcTime: Number.POSITIVE_INFINITY },
			mutations: { networkMode: "always", retry: false },
		},
	});
}

/** The iOS Keychain outlives an uninstall, so the first launch removes what an earlier install left. */
async function prepareFirstLaunch(store: Store): Promise<void> {
	if (store.get(formatVersionAtom) === STORAGE_FORMAT_VERSION) return;
	// The stored texts are checked instead of the atoms, because a damaged value decodes to its
	// default too.
	const { formatVersion, instances } = store.get(launchTextsAtom);
	if (formatVersion === undefined && instances === undefined)
		await store.get(dependenciesAtom).secretStore.clear();
	store.set(formatVersionAtom, STORAGE_FORMAT_VERSION);
}

function followByteUnitSystem(store: Store): void {
	const applySetting = () => setByteUnitSystem(store.get(byteUnitSystemAtom));
	applySetting();
	store.sub(byteUnitSystemAtom, applySetting);
}

export function createRuntime(providedDependencies: AppDependencies): AppRuntime {
	const store = createStore();
	const requestGate = new RequestGate();
	const transport = requestGate.wrapTransport(
		addCertificatePinning(providedDependencies.transport, store),
	);
	const dependencies = { ...providedDependencies, transport };
	store.set(dependenciesAtom, dependencies);
	const queryClient = createQueryClient();
	releaseUnusedImages(queryClient, dependencies.imageStore);
	// With `allSettled`, the app opens even when the secure store or the cache is unavailable.
	const preparation = Promise.allSettled([
		recoverDamagedValues(store),
		prepareFirstLaunch(store),
		startPersistence(queryClient, dependencies.cacheStore, store).then(() => {
			restoreStaleMarks({ store, queryClient });
			invalidateFutureQueries(queryClient);
		}),
		dependencies.exportFiles.clear(),
	]);
	const runtime: AppRuntime = {
		dependencies,
		store,
		queryClient,
		clients: new ClientPool(store),
		requestGate,
		pendingChecks: new Map(),
		lastStepsByItem: new Map(),
		committedUpdates: [],
		ready: preparation.then(() => resumeInstanceEdits(runtime)).catch(() => undefined),
	};
	startStaleTracking(runtime);
	startPinRemoval(store);
	followByteUnitSystem(store);
	startDiagnosticsCollector(runtime);
	return runtime;
}
