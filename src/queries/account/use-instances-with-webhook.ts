import { useQueries } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import type { Instance } from "~/models/instances/instance";
import { useRuntime } from "~/runtime/app-runtime";
import { hasSubscribedAtom } from "~/state/notifications";
import { knownWebhooksAtom } from "~/state/relay";
import { createAccountKey } from "./backend";
import { fetchWebhook, supportsWebhooks } from "./webhooks";

/** Those of `instances` that have the account's webhook, or have not been read yet. It reads each again. */
export function useInstancesWithWebhook(instances: Instance[]): Instance[] {
	const runtime = useRuntime();
	const knownWebhooks = useAtomValue(knownWebhooksAtom);
	const candidates = useAtomValue(hasSubscribedAtom) ? instances.filter(supportsWebhooks) : [];
	useQueries({
		queries: candidates.map(({ id, enabled }) => ({
			queryKey: createAccountKey("webhookPresence", id),
			queryFn: () => fetchWebhook(runtime, id),
			enabled,
			staleTime: 0,
			gcTime: 0,
		})),
	});
	return candidates.filter(({ id }) => knownWebhooks[id]?.isPresent ?? true);
}
