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
			const missingLabel = getMissingLabel(type);
			const labels = [
				missingCount !== undefined && t(`dashboard.label.${missingLabel}`, { count: missingCount }),
				queueCount !== undefined && t("dashboard.label.queued", { count: queueCount }),
			];
			// A label that names its unit fills a line of the card.
			return missingLabel === "missing" ? joinLabels(...labels) : labels.filter(Boolean).join("\n");
		}
		case "downloads":
			return joinLabels(
				metrics.isPaused && t("dashboard.label.paused"),
				t("dashboard.label.active", { count: metrics.activeCount }),
				metrics.seedingCount > 0 && t("dashboard.label.seeding", { count: metrics.seedingCount }),
			);
		case "indexers":
			return joinLabels(
				t("dashboard.label.enabled", { count: metrics.enabledCount }),
				metrics.failingCount > 0 && t("dashboard.label.failing", { count: metrics.failingCount }),
			);
		case "subtitles":
			return joinLabels(
				t("dashboard.label.episodes", { count: metrics.missingEpisodeCount }),
				t("dashboard.label.movies", { count: metrics.missingMovieCount }),
			);
		case "requests":
			return t("dashboard.label.approved", { count: metrics.approvedCount });
		case "stats":
			if (!metrics.isPlexReachable) return t("dashboard.label.plexUnreachable");
			if (metrics.streamCount === 0) return t("dashboard.label.noStreams");
			return joinLabels(
				t("dashboard.label.transcodes", { count: metrics.transcodeCount }),
				t("dashboard.label.bandwidth", { count: toMegabits(metrics.bandwidthKbps) }),
			);
	}
}
