import { randomUUID } from "node:crypto";
import { MINUTE_MS } from "~/models/duration";
import type { HistoryEvent } from "~/models/queue/history";
import { type CatalogTitle, listLibraryTitles } from "../catalog/catalog";
import type { FakeContext } from "../fake-service";
import { type DownloadOptions, FakeActivity, type TrackedDownload } from "./activity";
import {
	type FakeItem,
	FakeLibrary,
	type FakeTitle,
	isReleased,
	type LibraryDefinition,
} from "./library";
import { FakeLibraryFiles } from "./library-files";

/** Selects `partCount` items (default 1) of the title with this name. */
type ItemSelection = { title: string; partCount?: number };

/** The state and test methods of every manager's fake. */
export type ManagerState = {
	library: FakeLibrary;
	files: FakeLibraryFiles;
	activity: FakeActivity;
	/** One record per part. Resolves when its webhooks are delivered. */
	addHistoryEvent(
		event: ItemSelection & { event: HistoryEvent; downloadId?: string },
	): Promise<void>;
	/** Adds a download to the queue and to its client, which is qBittorrent unless `client` is given. */
	addDownload(download: ItemSelection & DownloadOptions): TrackedDownload;
};

export type SeededDownload = DownloadOptions & {
	title: string;
	selectItems?(items: FakeItem[]): FakeItem[];
};

/** Their files were imported without renaming, so a rename preview lists them. */
const TITLES_WITH_RELEASE_NAMES = ["Neon Mile", "Quiet Harbor"];

function keepReleaseNames(title: FakeTitle): void {
	const { definition } = title;
	for (const item of title.items.filter(({ hasFile }) => hasFile).slice(0, 3)) {
		const relativePath = `${definition.formatReleaseName(title, [item])}.1080p-LUMEN.mkv`;
		item.files = definition.formatFiles(title, item).map((file) => ({ ...file, relativePath }));
	}
}

export function createManagerState(
	context: FakeContext,
	definition: LibraryDefinition,
	seededDownloads: SeededDownload[],
	catalogTitles: CatalogTitle[] = listLibraryTitles(definition.kind, context),
): ManagerState {
	const library = new FakeLibrary(definition, catalogTitles);
	const files = new FakeLibraryFiles(library, context.downloads.disk);
	const activity = new FakeActivity(context, library, files);

	function grabItems(
		title: FakeTitle,
		items: FakeItem[],
		options: DownloadOptions,
	): TrackedDownload {
		const isUsenet = options.client === "sabnzbd" || options.client === "nzbget";
		const release = activity.getBestRelease(title, items);
		return activity.grabRelease({ ...release, protocol: isUsenet ? "usenet" : "torrent" }, options);
	}

	/** Adds items when the title has fewer than `partCount`. */
	function selectItems({ title: name, partCount = 1 }: ItemSelection): [FakeTitle, FakeItem[]] {
		const title = library.getByName(name);
		if (partCount <= title.items.filter(({ seasonNumber }) => seasonNumber === 1).length)
			return [title, title.items.slice(0, partCount)];
		const seasonNumber = (title.items.at(-1)?.seasonNumber ?? 0) + 1;
		const items = Array.from({ length: partCount }, (_, index) =>
			library.addItem(title, {
				name: `Part ${index + 1}`,
				seasonNumber,
				number: index + 1,
				releasesAt: 0,
				sizeBytes: 1e9,
			}),
		);
		return [title, items];
	}

	for (const [index, seed] of seededDownloads.entries()) {
		const { title: name, selectItems: selectSeededItems = (items) => items, ...options } = seed;
		const title = library.findByName(name);
		if (!title) continue;
		const items = selectSeededItems(title.items.filter(isReleased));
		for (const item of items) item.hasFile = false;
		grabItems(title, items, { addedAt: Date.now() - (95 - index * 17) * MINUTE_MS, ...options });
	}
	activity.seedHistory();
	for (const title of library.titles) {
		if (TITLES_WITH_RELEASE_NAMES.includes(title.catalog.title)) keepReleaseNames(title);
		files.writeFiles(title);
	}

	return {
		library,
		files,
		activity,
		addHistoryEvent: ({ event, downloadId = randomUUID(), ...selection }) =>
			activity.recordEvent(event, activity.getBestRelease(...selectItems(selection)), downloadId),
		addDownload: ({ title, partCount, ...options }) =>
			grabItems(...selectItems({ title, partCount }), options),
	};
}
