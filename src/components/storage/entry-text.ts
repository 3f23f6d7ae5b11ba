import type { NameGetter } from "~/components/queue/removal-text";
import { t } from "~/i18n";
import { formatBytes, formatSeasonName, joinLabels } from "~/i18n/format";
import { formatDate } from "~/i18n/format-date";
import { joinNames } from "~/i18n/join-names";
import type { Title } from "~/models/library/title";
import type { Audience } from "~/models/storage/audience";
import { isVideo, type TitleRequest } from "~/models/storage/play-history";
import type { StorageEntry } from "~/models/storage/storage-lists";

/** The title's name, with its selected seasons. */
export function formatSelection(title: Title, seasonNumbers: number[] | null): string {
	return joinLabels(title.title, seasonNumbers?.map(formatSeasonName).join(", "));
}

export function describeEntry({ title, seasonNumber }: StorageEntry): string {
	if (seasonNumber !== null) return formatSeasonName(seasonNumber);
	const count = title.storedSeasons?.length;
	return count
		? t("storage.row.seasonCount", { count })
		: joinLabels(title.year, title.fileQuality);
}

export function describeOtherCopy({ otherCopy }: StorageEntry, getName: NameGetter): string | null {
	if (!otherCopy) return null;
	const size = formatBytes(otherCopy.sizeBytes);
	return t("storage.row.otherCopy", { size, name: getName(otherCopy.instanceId) });
}

/** Null for music and books, whose plays are not matched. */
export function describePlays(title: Title, audience: Audience): string | null {
	if (!isVideo(title)) return null;
	const plays = audience.getPlays(title);
	if (plays.status === "unknown") return t("storage.row.playsUnknown");
	const { lastViewing, historyStartedAt } = plays;
	if (!lastViewing) return t("storage.row.noPlays", { date: formatDate(historyStartedAt) });
	const { userName: name, lastPlayedAt } = lastViewing;
	return t("storage.row.lastPlayed", { name, date: formatDate(lastPlayedAt) });
}

export function joinUserNames(entries: Pick<TitleRequest, "userName">[]): string {
	return joinNames([...new Set(entries.map(({ userName }) => userName))]);
}
