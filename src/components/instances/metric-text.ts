import { SERVICES } from "~/api/registry";
import { t } from "~/i18n";
import { formatCount, type Quantity, splitSpeed } from "~/i18n/format";
import type { ServiceType } from "~/models/instances/instance";
import type { InstanceMetrics } from "~/queries/instances/overview";

export function toMegabits(kilobits: number): number {
	return Math.round(kilobits / 1000);
}

/** An instance's main metric. Undefined while a manager's library is loading. */
export function getMainMetric(type: ServiceType, metrics: InstanceMetrics): Quantity | undefined {
	switch (metrics.capability) {
		case "library": {
			const count = metrics.titles?.titleCount;
			if (count === undefined) return undefined;
			return {
				value: formatCount(count),
				unit: t(`dashboard.unit.${SERVICES[type].titleKind ?? "series"}`, { count }),
			};
		}
		case "downloads":
			return splitSpeed(metrics.speedBps);
		case "indexers":
			return {
				value: formatCount(metrics.indexerCount),
				unit: t("dashboard.unit.indexers", { count: metrics.indexerCount }),
			};
		case "subtitles": {
			const count = metrics.missingEpisodeCount + metrics.missingMovieCount;
			return { value: formatCount(count), unit: t("dashboard.unit.subtitles", { count }) };
		}
		case "requests":
			return { value: formatCount(metrics.pendingCount), unit: t("dashboard.unit.requests") };
		case "stats":
			return {
				value: formatCount(metrics.streamCount),
				unit: t("dashboard.unit.stats", { count: metrics.streamCount }),
			};
	}
}

/** Sonarr and Lidarr count what is missing in another unit than their titles, so the label names it. */
export function getMissingLabel(
	type: ServiceType,
): "missing" | "missingEpisodes" | "missingAlbums" {
	if (type === "sonarr") return "missingEpisodes";
	return type === "lidarr" ? "missingAlbums" : "missing";
}
