import { getMissingLabel, toMegabits } from "~/components/instances/metric-text";
import { t } from "~/i18n";
import { joinLabels } from "~/i18n/format";
import type { ServiceType } from "~/models/instances/instance";
import type { InstanceMetrics } from "~/queries/instances/overview";

/** The line beneath a card's main metric. */
export function describeLabels(type: ServiceType, metrics: InstanceMetrics): string {
	switch (metrics.capability) {
		case "library": {
			const { missingCount, queueCount } = metrics;
			return joinLabels(
				missingCount !== undefined &&
					t(`dashboard.fact.${getMissingLabel(type)}`, { count: missingCount }),
				queueCount !== undefined && t("dashboard.fact.queued", { count: queueCount }),
			);
		}
		case "downloads":
			return joinLabels(
				metrics.isPaused && t("dashboard.fact.paused"),
				t("dashboard.fact.active", { count: metrics.activeCount }),
				metrics.seedingCount > 0 && t("dashboard.fact.seeding", { count: metrics.seedingCount }),
			);
		case "indexers":
			return joinLabels(
				t("dashboard.fact.enabled", { count: metrics.enabledCount }),
				metrics.failingCount > 0 && t("dashboard.fact.failing", { count: metrics.failingCount }),
			);
		case "subtitles":
			return joinLabels(
				t("dashboard.fact.episodes", { count: metrics.missingEpisodeCount }),
				t("dashboard.fact.films", { count: metrics.missingMovieCount }),
			);
		case "requests":
			return t("dashboard.fact.approved", { count: metrics.approvedCount });
		case "stats":
			if (!metrics.isPlexReachable) return t("dashboard.fact.plexUnreachable");
			if (metrics.streamCount === 0) return t("dashboard.fact.noStreams");
			return joinLabels(
				t("dashboard.fact.transcodes", { count: metrics.transcodeCount }),
				t("dashboard.fact.bandwidth", { count: toMegabits(metrics.bandwidthKbps) }),
			);
	}
}
