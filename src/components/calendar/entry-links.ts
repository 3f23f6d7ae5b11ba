import { openEpisode, openTitle } from "~/components/navigation/title-links";
import { getEpisodeId } from "~/models/calendar/calendar";
import type { CalendarEntry } from "~/models/calendar/calendar-entry";

export function openCalendarEntry(entry: CalendarEntry): void {
	const episodeId = getEpisodeId(entry);
	if (episodeId === null) openTitle(entry.instanceId, entry.titleId);
	else openEpisode(entry.instanceId, entry.titleId, episodeId);
}
