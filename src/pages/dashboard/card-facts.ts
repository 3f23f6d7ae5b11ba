import { toMegabits } from "~/components/overview/figure-text";
import { t } from "~/i18n";
import { joinFacts } from "~/i18n/format";
import type { Figures } from "~/queries/overview";

/** The line beneath a card's main figure. */
export function describeFacts(figures: Figures): string {
	switch (figures.capability) {
		case "library": {
			const { titles, queueCount } = figures;
			return joinFacts(
				titles && t("dashboard.fact.missing", { count: titles.missingCount }),
				queueCount !== undefined && t("dashboard.fact.queued", { count: queueCount }),
			);
		}
		case "downloads":
			return joinFacts(
				figures.isPaused && t("dashboard.fact.paused"),
				t("dashboard.fact.active", { count: figures.activeCount }),
				figures.seedingCount > 0 && t("dashboard.fact.seeding", { count: figures.seedingCount }),
			);
		case "indexers":
			return joinFacts(
				t("dashboard.fact.enabled", { count: figures.enabledCount }),
				figures.failingCount > 0 && t("dashboard.fact.failing", { count: figures.failingCount }),
			);
		case "subtitles":
			return joinFacts(
				t("dashboard.fact.episodes", { count: figures.missingEpisodeCount }),
				t("dashboard.fact.films", { count: figures.missingFilmCount }),
			);
		case "requests":
			return t("dashboard.fact.approved", { count: figures.approvedCount });
		case "stats":
			if (!figures.isPlexReachable) return t("dashboard.fact.plexUnreachable");
			if (figures.streamCount === 0) return t("dashboard.fact.noStreams");
			return joinFacts(
				t("dashboard.fact.transcodes", { count: figures.transcodeCount }),
				t("dashboard.fact.bandwidth", { count: toMegabits(figures.bandwidthKbps) }),
			);
	}
}
