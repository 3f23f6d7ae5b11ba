import { t } from "~/i18n";
import { formatBytes } from "~/i18n/format";
import { formatDate, formatDayOfMonth } from "~/i18n/format-date";
import { formatTenths } from "~/i18n/format-number";
import { toDay } from "~/models/calendar/calendar";
import type { Instance } from "~/models/instances/instance";
import { shortenNames } from "~/models/instances/short-names";
import { type EntryException, getEntryException } from "~/models/library/entry-state";
import type { LibraryEntry } from "~/models/library/library";
import { type LibraryFilter, listMatchingCopies } from "~/models/library/library-filter";
import { getLatestAddition, type SortField, sumSizes } from "~/models/library/library-sort";
import type { Title } from "~/models/library/title";
import type { ContentColor } from "~/theme/tokens";

/** The properties that a tile and a row share. */
export type EntryViewProps = {
	entry: LibraryEntry;
	filter: LibraryFilter;
	instances: Instance[];
	sortField: SortField;
	/** Undefined unless a copy is downloading. */
	downloadPercent: number | undefined;
	/** Undefined outside selection mode. */
	isSelected: boolean | undefined;
	onPress(entry: LibraryEntry): void;
	onLongPress(entry: LibraryEntry): void;
};

export const EXCEPTION_COLORS: Record<EntryException["type"], ContentColor> = {
	downloading: "progress",
	missing: "warning",
	unmonitored: "secondary",
	unreleased: "secondary",
	cutoffUnmet: "secondary",
};

/** The instances that have the entry. Empty when only one has it. */
function listSharingInstances({ copies }: LibraryEntry, instances: Instance[]): Instance[] {
	if (copies.length === 1) return [];
	return instances.filter(({ id }) => copies.some(({ instanceId }) => instanceId === id));
}

type EntryDisplay = {
	/** The copies that match the filter. */
	copies: Title[];
	/** The copy whose poster and name are shown. */
	title: Title;
	sharingInstances: Instance[];
	exception: EntryException | null;
};

export function getEntryDisplay({
	entry,
	filter,
	instances,
	downloadPercent,
}: EntryViewProps): EntryDisplay {
	const copies = listMatchingCopies(entry, filter);
	return {
		copies,
		title: copies[0] ?? entry.copies[0],
		sharingInstances: listSharingInstances(entry, instances),
		exception: getEntryException(copies, downloadPercent),
	};
}

/** "4K missing" when one of several shown copies is missing, and otherwise the exception's name. */
export function describeException(
	exception: EntryException,
	shownCopies: Title[],
	sharingInstances: Instance[],
): string {
	if (exception.type === "missing" && exception.copies.length === 1 && shownCopies.length > 1) {
		const index = sharingInstances.findIndex(({ id }) => id === exception.copies[0]?.instanceId);
		const name = shortenNames(sharingInstances.map((instance) => instance.name))[index];
		return t("library.exception.missingCopy", { name });
	}
	return t(`library.exception.${exception.type}`);
}

export function describeKind({ kind }: Title): string | false {
	return (kind === "audiobook" || kind === "artist") && t(`library.${kind}`);
}

export function describeRating({ rating }: Title): string | false {
	return rating !== null && t("library.rating", { rating: formatTenths(rating) });
}

/** The value by which the list is sorted. Null for the title and the year, and without a value. */
export function describeSortValue(field: SortField, title: Title, copies: Title[]): string | null {
	const { nextReleaseAt, kind } = title;
	if (field === "size") return sumSizes(copies) > 0 ? formatBytes(sumSizes(copies)) : null;
	if (field === "rating") return describeRating(title) || null;
	if (field === "added") {
		const addedAt = getLatestAddition(copies);
		return addedAt ? formatDate(addedAt) : null;
	}
	if (field !== "nextRelease" || nextReleaseAt === null) return null;
	// Only an episode has a time. Any other release is a calendar date, which no time zone shifts.
	const day = kind === "series" ? toDay(nextReleaseAt) : nextReleaseAt.slice(0, 10);
	return t("library.nextRelease", { day: formatDayOfMonth(day) });
}
