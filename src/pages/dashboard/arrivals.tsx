import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { openCalendarEntry } from "~/components/calendar/entry-links";
import { describeNextRelease, useNextReleases } from "~/components/calendar/upcoming-row";
import { openTitleOrEpisode } from "~/components/navigation/title-links";
import { useNow } from "~/hooks/use-now";
import { describeParts } from "~/i18n/describe-parts";
import { formatAge, joinLabels } from "~/i18n/format";
import { toDay } from "~/models/calendar/calendar";
import { DAY_MS } from "~/models/duration";
import type { Instance } from "~/models/instances/instance";
import { type TitleImport, useRecentImports } from "~/queries/queue/recent-imports";
import { isAnyInstancePending } from "~/queries/use-instance-queries";
import { FeatureCard, FeatureCardSkeleton, type FeaturedTitle } from "./feature-card";

const MAX_ARRIVAL_AGE_MS = 7 * DAY_MS;

/** Each title once, without the first. */
function listOtherTitles(titles: FeaturedTitle[]): FeaturedTitle[] {
	return [
		...new Map(titles.map((title) => [`${title.instanceId}/${title.titleId}`, title])).values(),
	].slice(1);
}

function toFeaturedTitle({ instanceId, title }: TitleImport): FeaturedTitle {
	return { ...title, instanceId };
}

function NextRelease({ managers }: { managers: Instance[] }) {
	const { t } = useTranslation();
	const today = toDay(useNow());
	const { entries, isLoading } = useNextReleases(managers);
	const titles = entries.map((entry) => ({ ...entry, title: entry.parentTitle }));
	const [next] = titles;
	if (!next) return isLoading ? <FeatureCardSkeleton /> : null;
	return (
		<FeatureCard
			featured={next}
			badge={t("dashboard.arrivals.next")}
			caption={describeNextRelease(next, today)}
			others={listOtherTitles(titles)}
			onPress={() => openCalendarEntry(next)}
		/>
	);
}

/** What was imported last, or what comes next when nothing was for a week. */
export function Arrivals({ managers }: { managers: Instance[] }) {
	const { t } = useTranslation();
	const now = useNow();
	const { imports, completeSince, states } = useRecentImports(managers);
	const listImportsSince = (time: number) =>
		imports.filter(({ occurredAt }) => Date.parse(occurredAt) >= time);
	const arrivals = listImportsSince(now - MAX_ARRIVAL_AGE_MS);
	const [latest] = arrivals;
	if (!latest)
		return isAnyInstancePending(states) ? (
			<FeatureCardSkeleton />
		) : (
			<NextRelease managers={managers} />
		);

	const yesterday = dayjs(now).subtract(1, "day").startOf("day").valueOf();
	const isCountKnown =
		completeSince < yesterday && states.every(({ failure, updatedAt }) => !failure && updatedAt);
	const count = isCountKnown ? listImportsSince(yesterday).length : 0;
	const { instanceId, title, parts, quality, occurredAt } = latest;
	const episodeName = parts.length === 1 && parts[0]?.seasonNumber !== null && parts[0]?.title;
	return (
		<FeatureCard
			featured={toFeaturedTitle(latest)}
			badge={count > 0 ? t("dashboard.arrivals.count", { count }) : t("dashboard.arrivals.latest")}
			caption={joinLabels(
				describeParts(parts) ?? quality,
				episodeName,
				formatAge(Date.parse(occurredAt), now),
			)}
			others={listOtherTitles(arrivals.map(toFeaturedTitle))}
			onPress={() => openTitleOrEpisode(instanceId, title.titleId, parts)}
		/>
	);
}
