import { formatReleaseTitle } from "../catalog/catalog";
import { pickInteger } from "../catalog/random";
import { getCalendarDate } from "../manager/dates";
import type { SeededDownload } from "../manager/fake-manager";
import type { LibraryDefinition } from "../manager/library";

const UPCOMING_BOOK = { title: "Small Gods of the Kitchen", dayOffset: 9 };

export const BOOK_LIBRARY: LibraryDefinition = {
	kind: "book",
	rootFolderPaths: ["/data/audiobooks", "/archive/audiobooks"],
	qualityProfileNames: ["Any", "High quality"],
	qualities: ["FLAC", "M4B", "MP3 64kbps"],
	createItems: ({ title, year, tmdbId }) => [
		{
			name: title,
			releasesAt:
				title === UPCOMING_BOOK.title
					? getCalendarDate(UPCOMING_BOOK.dayOffset)
					: Date.UTC(year, 2, 4),
			sizeBytes: pickInteger(`${tmdbId}/size`, 310, 880) * 1e6,
		},
	],
	formatFiles: (_title, { id, name, sizeBytes }) => [
		{ id, relativePath: `${name}.m4b`, sizeBytes },
	],
	formatReleaseName: ({ catalog }) => formatReleaseTitle(`${catalog.credit}-${catalog.title}`),
};

export const BOOK_DOWNLOADS: SeededDownload[] = [
	{ title: "The Clockmaker's Atlas", progress: 0.3, sizeBytes: 820e6, speedBps: 310e3 },
];
