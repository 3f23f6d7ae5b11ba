import { formatItemLabel, getReleaseTime } from "~/components/library/missing-reason/reason-text";
import { t } from "~/i18n";
import { formatAge, formatSeasonName, joinLabels } from "~/i18n/format";
import { formatRelativeDay } from "~/i18n/format-date";
import { toDay } from "~/models/calendar/calendar";
import { DAY_MS } from "~/models/duration";
import type { BacklogItem, BacklogRow } from "~/models/library/backlog";

/** An older release shows its year. */
const MAX_AGE_MS = 60 * DAY_MS;

function isSeasonRow({ scope, items: [{ subject }] }: BacklogRow): boolean {
	return scope.type === "group" && subject.type === "episode";
}

/** "Season 1", "S02E03" or an album's title. Undefined for a movie or a book. */
export function formatRowScope(row: BacklogRow): string | undefined {
	const { scope, items } = row;
	if (scope.type === "group" && isSeasonRow(row)) return formatSeasonName(scope.groupId);
	return formatItemLabel(items[0]);
}

/** `formatRowScope`, followed by the episode's title or the season's episode count. */
export function describeRowSubject(row: BacklogRow): string {
	const [{ subject }] = row.items;
	if (isSeasonRow(row))
		return joinLabels(formatRowScope(row), t("wanted.episodeCount", { count: row.items.length }));
	return joinLabels(formatRowScope(row), subject.type === "episode" && subject.title);
}

/** "Yesterday", "3 days ago" or "2021". Null without a release date in the past. */
export function formatReleaseAge(item: BacklogItem, now: number): string | null {
	if (item.releaseAt === null) return null;
	const time = getReleaseTime(item, item.releaseAt);
	if (time > now) return null;
	if (now - time > MAX_AGE_MS) return String(new Date(time).getFullYear());
	return formatRelativeDay(toDay(time), toDay(now)) ?? formatAge(time, now);
}
