import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { openCalendarEntry } from "~/components/calendar/entry-links";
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
	UPCOMING_DAY_COUNT,
} from "~/models/calendar/calendar";
import type { CalendarEntry } from "~/models/calendar/calendar-entry";
import { Section } from "~/primitives/section";
import { repeatSkeleton } from "~/primitives/skeleton";

const MAX_TILE_COUNT = 12;

/** The next release of each title. */
function listNextEntries(entriesByDay: Map<Day, CalendarEntry[]>, today: Day): CalendarEntry[] {
	const entries = listDays(today, UPCOMING_DAY_COUNT).flatMap((day) => entriesByDay.get(day) ?? []);
	const isFirstOfTitle = (entry: CalendarEntry) =>
		entry ===
		entries.find(
			({ instanceId, titleId }) => instanceId === entry.instanceId && titleId === entry.titleId,
		);
	return entries.filter(isFirstOfTitle).slice(0, MAX_TILE_COUNT);
}

function describeDate(entry: CalendarEntry, today: Day): string {
	const day = getEntryDay(entry);
	const time = day === today && entry.time.type === "instant" && formatTime(entry.time.at);
	return joinLabels(formatRelativeDay(day, today) ?? formatShortDay(day), time);
}

/** The dashboard's "Coming up" section. It is absent when nothing is due. */
export function UpcomingRow({
	entriesByDay,
	isLoading,
}: {
	entriesByDay: Map<Day, CalendarEntry[]>;
	isLoading: boolean;
}) {
	const { t } = useTranslation();
	const today = toDay(useNow());
	const width = useRowTileWidth();
	const entries = listNextEntries(entriesByDay, today);
	if (entries.length === 0 && !isLoading) return null;
	return (
		<Section
			title={t("calendar.comingUp")}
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
