import type { LibraryEntry } from "./library";
import {
	type NamedOption,
	TITLE_STATUSES,
	type Title,
	type TitleKind,
	type TitleStatus,
} from "./title";

export const STATUS_FILTERS = [
	"all",
	"missing",
	"cutoffUnmet",
	"unmonitored",
	"monitored",
] as const;

export type StatusFilter = (typeof STATUS_FILTERS)[number];

/** A quality profile or a tag. Each instance has its own id for one name. */
export type SharedOption = { name: string; idsByInstance: Record<string, number> };

/** A null field admits every title. */
export type LibraryFilter = {
	status: StatusFilter;
	instanceId: string | null;
	kind: TitleKind | null;
	profile: SharedOption | null;
	tag: SharedOption | null;
	genre: string | null;
	titleStatus: TitleStatus | null;
};

export const NO_FILTER: LibraryFilter = {
	status: "all",
	instanceId: null,
	kind: null,
	profile: null,
	tag: null,
	genre: null,
	titleStatus: null,
};

const STATUS_PREDICATES: Record<StatusFilter, (title: Title) => boolean> = {
	all: () => true,
	missing: ({ isMissing }) => isMissing,
	cutoffUnmet: ({ monitored, isCutoffUnmet }) => monitored && isCutoffUnmet,
	unmonitored: ({ monitored }) => !monitored,
	monitored: ({ monitored }) => monitored,
};

function hasTag({ tagIds, instanceId }: Title, tag: SharedOption): boolean {
	return tagIds.some((id) => id === tag.idsByInstance[instanceId]);
}

function createPredicate(filter: LibraryFilter): (title: Title) => boolean {
	const { status, instanceId, kind, profile, tag, genre, titleStatus } = filter;
	const hasStatus = STATUS_PREDICATES[status];
	return (title) =>
		hasStatus(title) &&
		(instanceId === null || title.instanceId === instanceId) &&
		(kind === null || title.kind === kind) &&
		(profile === null || title.qualityProfileId === profile.idsByInstance[title.instanceId]) &&
		(tag === null || hasTag(title, tag)) &&
		(genre === null || title.genres.includes(genre)) &&
		(titleStatus === null || title.status === titleStatus);
}

/** The copies of an entry that pass `filter`. Its tile shows these, and its actions affect only these. */
export function listMatchingCopies({ copies }: LibraryEntry, filter: LibraryFilter): Title[] {
	return copies.filter(createPredicate(filter));
}

export function filterEntries(entries: LibraryEntry[], filter: LibraryFilter): LibraryEntry[] {
	const isMatch = createPredicate(filter);
	return entries.filter(({ copies }) => copies.some(isMatch));
}

/** The size of the copies of `entries` that pass `filter`. */
export function sumMatchingSizes(entries: LibraryEntry[], filter: LibraryFilter): number {
	const isMatch = createPredicate(filter);
	const addSize = (total: number, title: Title) => total + (isMatch(title) ? title.sizeBytes : 0);
	return entries.reduce((total, { copies }) => copies.reduce(addSize, total), 0);
}

/** Joins the options of several instances by name, in alphabetical order. */
export function mergeOptions(
	sources: { instanceId: string; options: NamedOption[] }[],
): SharedOption[] {
	const optionsByName = new Map<string, SharedOption>();
	for (const { instanceId, options } of sources) {
		for (const { id, name } of options) {
			const idsByInstance = { ...optionsByName.get(name)?.idsByInstance, [instanceId]: id };
			optionsByName.set(name, { name, idsByInstance });
		}
	}
	return [...optionsByName.values()].sort((first, second) => first.name.localeCompare(second.name));
}

/** The genres and the statuses that occur in `entries`. */
export function listFilterValues(entries: LibraryEntry[]): {
	genres: string[];
	titleStatuses: TitleStatus[];
} {
	const titles = entries.flatMap(({ copies }) => copies);
	const statuses = new Set(titles.map(({ status }) => status));
	return {
		genres: [...new Set(titles.flatMap(({ genres }) => genres))].sort((first, second) =>
			first.localeCompare(second),
		),
		titleStatuses: TITLE_STATUSES.filter((status) => statuses.has(status)),
	};
}
