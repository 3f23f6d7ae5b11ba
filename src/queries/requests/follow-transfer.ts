import { SERVICES } from "~/api/registry";
import type { MediaRequest } from "~/models/requests/media-request";
import { invalidateResource } from "~/queries/invalidation";
import { getTitleDetailQuery } from "~/queries/library/title-detail";
import type { AppRuntime } from "~/runtime/app-runtime";
import { filterEnabled, instancesAtom } from "~/state/instances";

/**
 * Reads the title that Seerr has added for `request`, which inserts it into the cached library. Seerr
 * does not say which instance has it, so every manager of the kind is asked for `managerTitleId`.
 */
export function followTransfer(runtime: AppRuntime, { kind, managerTitleId }: MediaRequest): void {
	if (managerTitleId === null) return;
	for (const { id, type } of filterEnabled(runtime.store.get(instancesAtom), "library")) {
		if (SERVICES[type].titleKind !== kind) continue;
		const titleId = { instanceId: id, remoteId: managerTitleId };
		runtime.queryClient.prefetchQuery(getTitleDetailQuery(runtime, titleId));
		invalidateResource(runtime, id, "queueItems");
	}
}
