import { useQueries, useQuery } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { toFailure } from "~/api/http/service-error";
import type { Instance } from "~/models/instances/instance";
import { isSameWork } from "~/models/library/library";
import type { Title, TitleDetail } from "~/models/library/title";
import { applyUpdates } from "~/queries/data-updates";
import { type InstanceLoadState, useInstanceQuery } from "~/queries/use-instance-queries";
import { useIsVisible } from "~/queries/use-is-visible";
import { useRuntime } from "~/runtime/app-runtime";
import { useInstanceCheck } from "~/state/instance-checks";
import { useEnabledInstances } from "~/state/instances";
import { overlaysAtom } from "~/state/overlays";
import { getTitleDetailQuery } from "./title-detail";
import { getTitlesQuery } from "./titles";

type TitleResult = {
	/** The entry of the cached library, which is never older than the detail, or else the detail. */
	title: Title | undefined;
	detail: TitleDetail | undefined;
	state: InstanceLoadState;
	isDeleted: boolean;
};

export type TitleCopy = { instance: Instance; remoteId: number };

export function useTitle(instance: Instance, remoteId: number): TitleResult {
	const runtime = useRuntime();
	const check = useInstanceCheck(instance.id);
	const overlays = useAtomValue(overlaysAtom);
	const { data: detail, result } = useInstanceQuery({
		...getTitleDetailQuery(runtime, { instanceId: instance.id, remoteId }),
		subscribed: useIsVisible(),
	});
	const libraryQuery = getTitlesQuery(runtime, instance.id);
	const entry = useQuery({
		...libraryQuery,
		enabled: false,
		select: (titles) =>
			applyUpdates(overlays, libraryQuery.queryKey, titles).find(
				(title) => title.remoteId === remoteId,
			),
	});
	const failure = result.error ? toFailure(result.error) : check.failure;
	const updatedAt = result.dataUpdatedAt || (entry.data ? entry.dataUpdatedAt : null);
	return {
		title: entry.data ?? detail,
		detail,
		state: { instance, failure, updatedAt },
		isDeleted: failure?.reason === "title_deleted",
	};
}

/** Every instance that has `title`, its own included. It downloads only a library that was never cached. */
export function useTitleCopies(instance: Instance, title: Title | undefined): TitleCopy[] {
	const runtime = useRuntime();
	const sameTypeInstances = useEnabledInstances("library").filter(
		({ type }) => type === instance.type,
	);
	const results = useQueries({
		queries: sameTypeInstances.map(({ id }) => ({
			...getTitlesQuery(runtime, id),
			enabled: id !== instance.id,
			staleTime: Number.POSITIVE_INFINITY,
			select: (titles: Title[]) => title && titles.find((other) => isSameWork(other, title)),
		})),
	});
	return sameTypeInstances.flatMap((otherInstance, index) => {
		const copy = otherInstance.id === instance.id ? title : results[index]?.data;
		return copy ? [{ instance: otherInstance, remoteId: copy.remoteId }] : [];
	});
}
