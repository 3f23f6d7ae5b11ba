import { formatReleaseTitle, searchCatalog } from "../catalog/catalog";
import { pickInteger } from "../catalog/random";

export type FakeIndexer = {
	id: number;
	name: string;
	enable: boolean;
	protocol: "torrent" | "usenet";
	privacy: "public" | "semiPrivate" | "private";
	/** What its test reports. Null when the test passes. */
	testFailure: { errorMessage: string; isWarning: boolean } | null;
	disabledTill: string | null;
};

const BACKOFF_MS = 3 * 3_600_000;

const SEEDS = [
	["Archive Commons", "torrent", "public"],
	["Beacon News", "usenet", "private"],
	["Driftwood", "torrent", "semiPrivate"],
	["Open Reel", "torrent", "public"],
	["Paper Trail", "usenet", "private"],
	["Tidepool", "torrent", "private"],
] as const;

export function getBackoffEnd(): string {
	return new Date(Date.now() + BACKOFF_MS).toISOString();
}

/** Driftwood fails its test and is in backoff. Tidepool is disabled. */
export function seedIndexers(itemCount: number = SEEDS.length): FakeIndexer[] {
	return Array.from({ length: itemCount }, (_, index) => {
		const [name, protocol, privacy] = SEEDS[index] ?? [`Indexer ${index + 1}`, "torrent", "public"];
		const isFailing = name === "Driftwood";
		return {
			id: index + 1,
			name,
			protocol,
			privacy,
			enable: name !== "Tidepool",
			testFailure: isFailing
				? { errorMessage: "Unable to connect to indexer: the request timed out.", isWarning: false }
				: null,
			disabledTill: isFailing ? getBackoffEnd() : null,
		};
	});
}

export function formatIndexer({ id, name, enable, protocol, privacy }: FakeIndexer) {
	return {
		id,
		name,
		enable,
		protocol,
		privacy,
		priority: 25,
		fields: [{ name: "passkey", value: "tracker-passkey" }],
	};
}

export function formatUsage({ id, name }: FakeIndexer) {
	return {
		indexerId: id,
		numberOfQueries: pickInteger(`${name}/queries`, 120, 900),
		numberOfRssQueries: pickInteger(`${name}/rss`, 400, 2000),
		numberOfGrabs: pickInteger(`${name}/grabs`, 4, 120),
		averageResponseTime: pickInteger(`${name}/time`, 180, 950),
	};
}

/** One release of each matching movie and series. As in the real response, its URL holds the API key. */
export function listReleases(term: string, indexers: FakeIndexer[], apiKey: string) {
	const titles = [...searchCatalog("film", term), ...searchCatalog("series", term)];
	return titles.flatMap(({ kind, title, year, tmdbId }, index) => {
		const indexer = indexers[index % indexers.length];
		if (!indexer) return [];
		return {
			guid: `release-${tmdbId}`,
			indexerId: indexer.id,
			indexer: indexer.name,
			title: `${formatReleaseTitle(title)}.${kind === "film" ? year : "S01"}.1080p.WEB-DL.x264-DEMO`,
			protocol: indexer.protocol,
			size: pickInteger(`${title}/size`, 21, 180) * 1e8,
			ageHours: pickInteger(`${title}/age`, 2, 4000),
			seeders: indexer.protocol === "torrent" ? pickInteger(`${title}/seeders`, 3, 420) : undefined,
			downloadUrl: `/${indexer.id}/download?apikey=${apiKey}`,
		};
	});
}
