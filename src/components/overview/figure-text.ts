import { SERVICES } from "~/api/registry";
import { t } from "~/i18n";
import { formatCount, type Quantity, splitSpeed } from "~/i18n/format";
import type { ServiceType } from "~/models/instance";
import type { Figures } from "~/queries/overview";

export function toMegabits(kilobits: number): number {
	return Math.round(kilobits / 1000);
}

/** An instance's most important figure. Undefined while a manager's library is loading. */
export function getMainFigure(type: ServiceType, figures: Figures): Quantity | undefined {
	switch (figures.capability) {
		case "library": {
			const count = figures.titles?.titleCount;
			if (count === undefined) return undefined;
			return {
				value: formatCount(count),
				unit: t(`dashboard.unit.${SERVICES[type].titleKind ?? "series"}`, { count }),
			};
		}
		case "downloads":
			return splitSpeed(figures.speedBps);
		case "indexers":
			return {
				value: formatCount(figures.indexerCount),
				unit: t("dashboard.unit.indexers", { count: figures.indexerCount }),
			};
		case "subtitles": {
			const count = figures.missingEpisodeCount + figures.missingFilmCount;
			return { value: formatCount(count), unit: t("dashboard.unit.subtitles", { count }) };
		}
		case "requests":
			return { value: formatCount(figures.pendingCount), unit: t("dashboard.unit.requests") };
		case "stats":
			return {
				value: formatCount(figures.streamCount),
				unit: t("dashboard.unit.stats", { count: figures.streamCount }),
			};
	}
}
