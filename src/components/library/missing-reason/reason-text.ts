import { t } from "~/i18n";
import { formatAge, formatEpisodeCode, formatPercent } from "~/i18n/format";
import { formatDate } from "~/i18n/format-date";
import type { BacklogItem } from "~/models/library/backlog";
import type { MissingReason, ReasonSummary } from "~/models/library/missing-reason";
import type { NoticeTone } from "~/primitives/notice";

export const REASON_TONES: Record<MissingReason["type"], NoticeTone> = {
	downloading: "progress",
	importing: "progress",
	delayed: "progress",
	importBlocked: "error",
	downloadProblem: "error",
	unmonitored: "neutral",
	unreleased: "neutral",
	noIndexer: "error",
	downloadFailed: "error",
	downloadRemoved: "warning",
	fileRemoved: "warning",
	neverSearched: "warning",
	searchedWithoutGrab: "warning",
	searched: "warning",
	unknown: "neutral",
};

/** `S02E03` or an album's title. Undefined for a movie or a book. */
export function formatItemLabel({ subject }: BacklogItem): string | undefined {
	if (subject.type === "episode")
		return formatEpisodeCode(subject.seasonNumber, subject.episodeNumber);
	return subject.type === "album" ? subject.title : undefined;
}

/** An episode airs at an instant. Any other release is a calendar date, which no time zone shifts. */
export function getReleaseTime({ subject }: BacklogItem, releaseAt: string): number {
	return Date.parse(subject.type === "episode" ? releaseAt : `${releaseAt.slice(0, 10)}T00:00:00`);
}

/** One line, such as "Searched 2 h ago, nothing grabbed". `now` is in milliseconds since the epoch. */
export function describeReason({ reason, item }: ReasonSummary, now: number): string {
	switch (reason.type) {
		case "downloading":
			return t("wanted.reason.downloading.title", { percent: formatPercent(reason.percent) });
		case "unreleased":
			return reason.at && Date.parse(reason.at) > now
				? t("wanted.reason.unreleased.dated", { date: formatDate(getReleaseTime(item, reason.at)) })
				: t("wanted.reason.unreleased.title");
		case "searched":
		case "searchedWithoutGrab":
		case "downloadRemoved":
		case "fileRemoved":
			return t(`wanted.reason.${reason.type}.title`, {
				age: formatAge(Date.parse(reason.at), now),
			});
		default:
			return t(`wanted.reason.${reason.type}.title`);
	}
}

/** "3 of 10" when the items of a season or a title have different reasons, and otherwise null. */
export function describeReasonShare({ matchCount, itemCount }: ReasonSummary): string | null {
	return matchCount < itemCount ? t("wanted.reason.share", { matchCount, itemCount }) : null;
}

/** The manager's own message where it gave one, and otherwise a sentence about the reason. */
export function explainReason({ reason }: ReasonSummary, instanceName: string): string {
	const message = "message" in reason ? reason.message : null;
	return message ?? t(`wanted.reason.${reason.type}.message`, { name: instanceName });
}
