import { useTranslation } from "react-i18next";
import { getMainMetric, getMissingLabel, toMegabits } from "~/components/instances/metric-text";
import { MetricStrip } from "~/components/metric-strip";
import { formatBytes, formatCount, type Quantity } from "~/i18n/format";
import type { ServiceType } from "~/models/instances/instance";
import { Skeleton } from "~/primitives/skeleton";
import type { InstanceMetrics, InstanceOverview } from "~/queries/instances/overview";

function listOtherCounts(type: ServiceType, metrics: InstanceMetrics) {
	switch (metrics.capability) {
		case "library":
			return [
				[getMissingLabel(type), metrics.missingCount],
				["queued", metrics.queueCount],
				["onDisk", metrics.titles?.sizeBytes],
			] as const;
		case "downloads":
			return [
				["active", metrics.activeCount],
				["seeding", metrics.seedingCount || undefined],
			] as const;
		case "indexers":
			return [
				["enabled", metrics.enabledCount],
				["failing", metrics.failingCount],
			] as const;
		case "subtitles":
			return [
				["episodes", metrics.missingEpisodeCount],
				["movies", metrics.missingMovieCount],
			] as const;
		case "requests":
			return [["approved", metrics.approvedCount]] as const;
		case "stats":
			return [
				["transcodes", metrics.transcodeCount],
				["bandwidth", toMegabits(metrics.bandwidthKbps)],
			] as const;
	}
}

export function MetricCard({
	overview: { instance, metrics, failure },
}: {
	overview: InstanceOverview;
}) {
	const { t } = useTranslation();
	if (!metrics) return failure ? null : <Skeleton height={62} radius={16} />;
	const otherMetrics = listOtherCounts(instance.type, metrics).flatMap(
		([name, count]): Quantity[] =>
			count === undefined
				? []
				: [
						{
							value: name === "onDisk" ? formatBytes(count) : formatCount(count),
							unit: t(`instanceDetail.metric.${name}`),
						},
					],
	);
	const quantities = [getMainMetric(instance.type, metrics) ?? [], otherMetrics].flat();
	return <MetricStrip metrics={quantities.map(({ value, unit }) => ({ value, label: unit }))} />;
}
