import type { TitleResolver } from "~/api/capabilities/library-manager";
import { toTitleReference } from "~/models/queue/queue-item";
import type { AppRuntime } from "~/runtime/app-runtime";
import { patchTitles } from "./title-patches";
import { getTitlesQuery } from "./titles";

/** Takes titles from the saved library, and reads those that it lacks. Undefined without a saved library. */
export function createTitleResolver(
	runtime: AppRuntime,
	instanceId: string,
): TitleResolver | undefined {
	const library = runtime.queryClient.getQueryData(getTitlesQuery(runtime, instanceId).queryKey);
	if (!library) return undefined;
	return async (titleIds) => {
		const unknownIds = new Set(titleIds);
		const savedTitles = library.filter(({ remoteId }) => unknownIds.delete(remoteId));
		const titles = [...savedTitles, ...(await patchTitles(runtime, instanceId, [...unknownIds]))];
		return new Map(titles.map((title) => [title.remoteId, toTitleReference(title)]));
	};
}
