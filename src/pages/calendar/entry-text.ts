import { t } from "~/i18n";
import { formatEpisodeCode, joinFacts } from "~/i18n/format";
import type { CalendarEntry } from "~/models/calendar-entry";

/** The episode, the album, the authors or the kind of film release. */
export function describeSubject({ subject }: CalendarEntry): string {
	switch (subject.type) {
		case "episode":
			return joinFacts(
				formatEpisodeCode(subject.seasonNumber, subject.episodeNumber),
				subject.title,
			);
		case "film":
			return t(`calendar.release.${subject.release}`);
		case "album":
			return joinFacts(t("calendar.album"), subject.title);
		case "book":
			return joinFacts(t("calendar.audiobook"), subject.authors);
	}
}
