import type { IndexerUsageWire, IndexerWire, TestFailureWire } from "~/api/prowlarr/wire-types";
import type { ReleaseWire } from "~/api/servarr/wire/releases";
import { formatReleaseTitle, searchCatalog } from "../catalog/catalog";
import { pickInteger } from "../catalog/random";

export type FakeIndexer = IndexerWire & {
	/** What its test reports. Null when the test passes. */
	testFailure: TestFailureWire | null;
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

export function formatIndexer({
	id,
	name,
	enable,
	protocol,
	privacy,
}: FakeIndexer): IndexerWire & { fields: object[] } {
	return {
		id,
		name,
		enable,
		protocol,
		privacy,
		fields: [{ name: "passkey", value: "tracker-passkey" }],
	};
}

export function formatUsage({ id, name }: FakeIndexer): IndexerUsageWire {
	return {
		indexerId: id,
		numberOfGrabs: pickInteger(`${name}/grabs`, 4, 120),
		averageResponseTime: pickInteger(`${name}/time`, 180, 950),
	};
}

export type FakeRelease = ReleaseWire & { categories: { id: number }[]; downloadUrl: string };

/** One release of each matching movie and series. As in the real response, its URL holds the API key. */
export function listReleases(term: string, indexers: FakeIndexer[], apiKey: string): FakeRelease[] {
	const titles = [...searchCatalog("movie", term), ...searchCatalog("series", term)];
	return titles.flatMap(({ kind, title, year, tmdbId }, index) => {
		const indexer = indexers[index % indexers.length];
		if (!indexer) return [];
		return {
			guid: `release-${tmdbId}`,
			indexerId: indexer.id,
			indexer: indexer.name,
			title: `${formatReleaseTitle(title)}.${kind === "movie" ? year : "S01"}.1080p.WEB-DL.x264-DEMO`,
			protocol: indexer.protocol,
			size: pickInteger(`${title}/size`, 21, 180) * 1e8,
			ageHours: pickInteger(`${title}/age`, 2, 4000),
			seeders: indexer.protocol === "torrent" ? pickInteger(`${title}/seeders`, 3, 420) : undefined,
			categories: [{ id: kind === "series" ? 5000 : 2000 }],
			downloadUrl: `/${indexer.id}/download?apikey=${apiKey}`,
		};
	});
}
