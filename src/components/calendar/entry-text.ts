import { t } from "~/i18n";
import { formatEpisodeCode, joinLabels } from "~/i18n/format";
import type { CalendarEntry } from "~/models/calendar/calendar-entry";

/** The episode, the album, the authors or the kind of movie release. */
export function describeSubject({ subject }: CalendarEntry): string {
	switch (subject.type) {
		case "episode":
			return joinLabels(
				formatEpisodeCode(subject.seasonNumber, subject.episodeNumber),
				subject.title,
			);
		case "movie":
			return t(`calendar.release.${subject.release}`);
		case "album":
			return joinLabels(t("calendar.album"), subject.title);
		case "book":
			return joinLabels(t("calendar.audiobook"), subject.authors);
	}
}
