import { type Metric, MetricStrip } from "~/components/metric-strip";
import { t } from "~/i18n";
import { formatBytes, formatCount, formatPercent } from "~/i18n/format";
import { formatTenths } from "~/i18n/format-number";
import type { TitleDetail } from "~/models/library/title";
import type { Rating } from "~/models/library/title-metadata";

/** Each source's rating is written as that source writes it. */
function formatRating({ source, value }: Rating): string {
	if (source === "rottenTomatoes") return formatPercent(value);
	if (source === "tmdb") return formatPercent(Math.round(value * 10));
	return source === "metacritic" ? formatCount(value) : formatTenths(value);
}

function listMetrics({ metadata, groups, sizeBytes }: TitleDetail): Metric[] {
	const metrics = metadata.ratings.map((rating) => ({
		value: formatRating(rating),
		label: t(`title.rating.${rating.source}`),
	}));
	const [firstGroup] = groups;
	if (!firstGroup) return metrics;
	// Specials count only when some are on disk, because most series list many that users do not download.
	const countedGroups = groups.filter(
		({ kind, id, fileCount }) => kind === "album" || id > 0 || fileCount > 0,
	);
	const fileCount = countedGroups.reduce((total, group) => total + group.fileCount, 0);
	const partCount = countedGroups.reduce((total, group) => total + group.partCount, 0);
	return [
		...metrics,
		{
			value: t("title.metric.share", { fileCount, partCount }),
			label: t(`title.metric.${firstGroup.kind}`),
		},
		{ value: formatBytes(sizeBytes), label: t("title.status.downloaded") },
	];
}

/** The ratings and, for a series or an artist, how much of it is on disk. */
export function TitleMetrics({ detail }: { detail: TitleDetail }) {
	return <MetricStrip metrics={listMetrics(detail)} />;
}
