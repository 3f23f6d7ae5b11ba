import type { QueryClient } from "@tanstack/react-query";
import { createContext, use } from "react";
import type { RequestGate } from "~/api/http/request-gate";
import type { AppDependencies } from "~/platform/dependencies";
import type { ClientPool } from "~/state/client-pool";
import type { Store } from "~/state/dependencies";
import type { DataUpdate } from "~/state/overlays";

/** The app's long-lived objects. They exist without a mounted view, so the background task uses them too. */
export type AppRuntime = {
	dependencies: AppDependencies;
	store: Store;
	queryClient: QueryClient;
	clients: ClientPool;
	/** Every request of `dependencies.transport` passes it. */
	requestGate: RequestGate;
	/** The running status check of each instance. */
	pendingChecks: Map<string, Promise<void>>;
	/** The last scheduled write step of each item key. */
	lastStepsByItem: Map<string, Promise<unknown>>;
	/** Confirmed changes. A read that starts before `expiresAt`, a `performance.now()` value, can lack them. */
	committedUpdates: { update: DataUpdate; expiresAt: number }[];
	/** Resolves when storage is prepared and the persisted queries are restored. It never rejects. */
	ready: Promise<void>;
};

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
	const runtime = use(RuntimeContext);
	if (!runtime) throw new Error("useRuntime was called outside RuntimeContext");
	return runtime;
}
