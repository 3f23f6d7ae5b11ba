import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { PosterRow, useRowTileWidth } from "~/components/poster-row";
import { PosterTile } from "~/components/poster-tile";
import { useNow } from "~/hooks/use-now";
import { joinLabels } from "~/i18n/format";
import { formatRelativeDay, formatShortDay, formatTime } from "~/i18n/format-date";
import {
	type Day,
	getEntryDay,
	listDays,
	toDay,
	toMonth,
	UPCOMING_DAY_COUNT,
} from "~/models/calendar/calendar";
import type { CalendarEntry } from "~/models/calendar/calendar-entry";
import { groupBy } from "~/models/group-by";
import type { Instance } from "~/models/instances/instance";
import { Section } from "~/primitives/section";
import { repeatSkeleton } from "~/primitives/skeleton";
import { useCalendar } from "~/queries/calendar/calendar";
import { openCalendarEntry } from "./entry-links";
import { describeSubject } from "./entry-text";

const MAX_TILE_COUNT = 12;

/** The next release of each title within `dayCount` days. */
export function useNextReleases(
	managers: Instance[],
	dayCount = UPCOMING_DAY_COUNT,
): { entries: CalendarEntry[]; isLoading: boolean } {
	const today = toDay(useNow());
	const { entriesByDay, isLoading } = useCalendar(toMonth(today), managers);
	const entries = listDays(today, dayCount).flatMap((day) => entriesByDay.get(day) ?? []);
	const entriesByTitle = groupBy(entries, ({ instanceId, titleId }) => `${instanceId}/${titleId}`);
	const nextEntries = [...entriesByTitle.values()].flatMap((group) => group.slice(0, 1));
	return { entries: nextEntries.slice(0, MAX_TILE_COUNT), isLoading };
}

function describeDate(entry: CalendarEntry, today: Day): string {
	const day = getEntryDay(entry);
	const time = day === today && entry.time.type === "instant" && formatTime(entry.time.at);
	return joinLabels(formatRelativeDay(day, today) ?? formatShortDay(day), time);
}

export function describeNextRelease(entry: CalendarEntry, today: Day): string {
	return joinLabels(describeSubject(entry), describeDate(entry, today));
}

type UpcomingRowProps = { managers: Instance[]; title: string; dayCount?: number };

/** A section with the next releases of `managers`. It is absent when nothing is due. */
export function UpcomingRow({ managers, title, dayCount }: UpcomingRowProps) {
	const { t } = useTranslation();
	const today = toDay(useNow());
	const width = useRowTileWidth();
	const { entries, isLoading } = useNextReleases(managers, dayCount);
	if (entries.length === 0 && !isLoading) return null;
	return (
		<Section
			title={title}
			detail={t("common.seeAll")}
			onPressDetail={() => router.navigate("/calendar?view=upcoming")}
		>
			<PosterRow>
				{isLoading && repeatSkeleton(7, <PosterTile width={width} />)}
				{entries.map((entry) => (
					<PosterTile
						key={`${entry.instanceId}/${entry.id}`}
						instanceId={entry.instanceId}
						location={entry.poster}
						title={entry.parentTitle}
						caption={describeDate(entry, today)}
						width={width}
						onPress={() => openCalendarEntry(entry)}
					/>
				))}
			</PosterRow>
		</Section>
	);
}
