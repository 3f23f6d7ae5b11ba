import { router, useLocalSearchParams } from "expo-router";
import { useAtom } from "jotai";
import { SERVICES } from "~/api/registry";
import type { Instance } from "~/models/instances/instance";
import {
	LIBRARY_SEGMENTS,
	type LibraryLayout,
	type LibrarySegment,
	SEGMENT_BY_KIND,
} from "~/models/library/library";
import { type LibraryFilter, NO_FILTER, STATUS_FILTERS } from "~/models/library/library-filter";
import type { LibrarySort } from "~/models/library/library-sort";
import type { TitleKind } from "~/models/library/title";
import { useEnabledInstances } from "~/state/instances";
import { libraryChoicesAtom } from "~/state/library-choices";

export type LibraryView = {
	segment: LibrarySegment;
	/** The segment's enabled instances, and the kinds of title that they hold. */
	instances: Instance[];
	kinds: TitleKind[];
	filter: LibraryFilter;
	sort: LibrarySort;
	layout: LibraryLayout;
	setSegment(segment: LibrarySegment): void;
	setFilter(filter: LibraryFilter): void;
	setSort(sort: LibrarySort): void;
	setLayout(layout: LibraryLayout): void;
};

function getSegment({ type }: Instance): LibrarySegment | undefined {
	const kind = SERVICES[type].titleKind;
	return kind && SEGMENT_BY_KIND[kind];
}

/** Drops the choice of an instance or a kind that is no longer connected. */
function restrictFilter(
	{ instanceId, kind, ...filter }: LibraryFilter,
	instances: Instance[],
	kinds: TitleKind[],
): LibraryFilter {
	return {
		...filter,
		instanceId:
			instances.length > 1 && instances.some(({ id }) => id === instanceId) ? instanceId : null,
		kind: kinds.length > 1 ? kind : null,
	};
}

/** The remembered choices. A link's `instanceId` and `filter` override them until the user chooses again. */
export function useLibraryView(): LibraryView {
	// `useLocalSearchParams` returns a new object at each render, so only its values are dependencies.
	const { instanceId: instanceParameter, filter: filterParameter } = useLocalSearchParams();
	const [choices, setChoices] = useAtom(libraryChoicesAtom);
	const managers = useEnabledInstances("library");
	const linkedInstance = managers.find(({ id }) => id === instanceParameter);
	const linkedStatus = STATUS_FILTERS.find((status) => status === filterParameter);
	const isLinked = linkedInstance !== undefined || linkedStatus !== undefined;

	const segment =
		(linkedInstance && getSegment(linkedInstance)) ??
		choices.segment ??
		LIBRARY_SEGMENTS.find((value) => managers.some((manager) => getSegment(manager) === value)) ??
		"tv";
	const instances = managers.filter((manager) => getSegment(manager) === segment);
	const kinds = [...new Set(instances.flatMap(({ type }) => SERVICES[type].titleKind ?? []))];
	const requestedFilter = isLinked
		? { ...NO_FILTER, status: linkedStatus ?? "all", instanceId: linkedInstance?.id ?? null }
		: (choices.filters[segment] ?? NO_FILTER);

	function clearLink(): void {
		if (isLinked) router.setParams({ instanceId: undefined, filter: undefined });
	}

	return {
		segment,
		instances,
		kinds,
		filter: restrictFilter(requestedFilter, instances, kinds),
		sort: choices.sort,
		layout: choices.layout,
		setSegment(nextSegment) {
			setChoices((current) => ({ ...current, segment: nextSegment }));
			clearLink();
		},
		setFilter(filter) {
			setChoices((current) => ({
				...current,
				segment,
				filters: { ...current.filters, [segment]: filter },
			}));
			clearLink();
		},
		setSort: (sort) => setChoices((current) => ({ ...current, sort })),
		setLayout: (layout) => setChoices((current) => ({ ...current, layout })),
	};
}
