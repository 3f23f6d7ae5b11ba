import { DAY_MS, HOUR_MS } from "~/models/duration";
import {
	type CatalogKind,
	type CatalogTitle,
	listCuratedTitles,
	searchCatalog,
} from "../catalog/catalog";
import { pickInteger } from "../catalog/random";
import type { FakeFile } from "./library-files";

/** What one download can deliver: an episode, a movie, an album or a book. */
export type FakeItem = {
	id: number;
	name: string;
	seasonNumber: number;
	number: number;
	releasesAt: number;
	monitored: boolean;
	hasFile: boolean;
	/** The size of its file, present or not. */
	sizeBytes: number;
	quality: string;
	/** The time of the last automatic or interactive search. Absent when there was none. */
	lastSearchAt?: number;
	/** Rejects the releases that would otherwise be accepted, with this message. */
	releaseRejection?: string;
	/** Its files, when they are not those of the naming format. */
	files?: FakeFile[];
	/** The downloaded file of its last manual import. */
	importedFrom?: string;
};

export type FakeTitle = {
	id: number;
	definition: LibraryDefinition;
	catalog: CatalogTitle;
	monitored: boolean;
	addedAt: number;
	qualityProfileId: number;
	rootFolderPath: string;
	tags: number[];
	/** The fields that only some applications have, such as `seriesType`, where they are not the default. */
	settings: Record<string, unknown>;
	items: FakeItem[];
	/** The request body that added it. Null for a seeded title. */
	addRequest: Record<string, unknown> | null;
};

export type ItemSeed = Pick<FakeItem, "name" | "releasesAt" | "sizeBytes"> & Partial<FakeItem>;

export type LibraryDefinition = {
	kind: CatalogKind;
	rootFolderPaths: [string, ...string[]];
	qualityProfileNames: string[];
	/** The best quality first. The second is the quality of the seeded files. */
	qualities: [string, string, string];
	createItems(catalog: CatalogTitle): ItemSeed[];
	/** The files of `item` under the naming format. */
	formatFiles(title: FakeTitle, item: FakeItem): FakeFile[];
	formatReleaseName(title: FakeTitle, items: FakeItem[]): string;
};

const MAX_LOOKUP_RESULT_COUNT = 20;
export const CURATED_TITLE_COUNT = 24;
const TITLES_WITHOUT_FILES = [
	"Dust Choir",
	"Copper Sky",
	"Overpass",
	"Juniper & Ash",
	"Signal Fires",
];
const TITLES_BELOW_CUTOFF = ["Evergreen"];
/** These titles were added more than a year ago, and the fake Tautulli has no play of them. */
const OLD_UNPLAYED_TITLES = ["The Ocean Between", "Small Hours", "Home Movies", "Perihelion"];
const UNMONITORED_TITLES = [
	"Paper Moons",
	"Home Movies",
	"Tin Roof Summer",
	"Field Notes",
	"Northern Relay",
];

export function isReleased(item: FakeItem): boolean {
	return item.releasesAt <= Date.now();
}

export function isMissing(item: FakeItem): boolean {
	return item.monitored && !item.hasFile && isReleased(item);
}

/** Every profile's cutoff is above the library's lowest quality. */
export function isCutoffUnmet({ qualities }: LibraryDefinition, item: FakeItem): boolean {
	return item.hasFile && item.quality === qualities[2];
}

export function sumSizes(items: FakeItem[]): number {
	return items.reduce((total, item) => total + item.sizeBytes, 0);
}

export function getSizeOnDisk(items: FakeItem[]): number {
	return sumSizes(items.filter((item) => item.hasFile));
}

/** The titles of one manager. The records are live: changing one changes the fake. */
export class FakeLibrary {
	titles: FakeTitle[] = [];
	/** Every deleted title, so that tests can tell whether its files were deleted. */
	readonly deletions: { title: FakeTitle; deletedFiles: boolean }[] = [];
	/** The external ids that import lists must not add. */
	readonly exclusions: string[] = [];
	readonly importLists = [
		{ name: "Trending", isAutomatic: true },
		{ name: "Suggestions", isAutomatic: false },
	];
	private nextTitleId = 1;
	private nextItemId = 1;

	constructor(
		readonly definition: LibraryDefinition,
		catalogTitles: CatalogTitle[],
	) {
		for (const [index, catalog] of catalogTitles.entries()) {
			const ageMs =
				index < CURATED_TITLE_COUNT ? (index * 2 + 0.5) * DAY_MS : 60 * DAY_MS + index * HOUR_MS;
			const extraAgeMs = OLD_UNPLAYED_TITLES.includes(catalog.title) ? 500 * DAY_MS : 0;
			const title = this.addTitle(catalog, {
				monitored: !UNMONITORED_TITLES.includes(catalog.title),
				addedAt: Date.now() - ageMs - extraAgeMs,
				tags: index % 5 === 0 ? [1] : [],
			});
			const hasFiles = !TITLES_WITHOUT_FILES.includes(catalog.title);
			for (const item of title.items) {
				if (TITLES_BELOW_CUTOFF.includes(catalog.title)) item.quality = definition.qualities[2];
				const hasGap = index >= CURATED_TITLE_COUNT && pickInteger(`file/${item.id}`, 0, 24) === 0;
				item.hasFile = hasFiles && !hasGap && isReleased(item);
			}
		}
	}

	addTitle(catalog: CatalogTitle, fields: Partial<FakeTitle>): FakeTitle {
		const title: FakeTitle = {
			id: this.nextTitleId++,
			definition: this.definition,
			catalog,
			monitored: true,
			addedAt: Date.now(),
			qualityProfileId: 2,
			rootFolderPath: this.definition.rootFolderPaths[0],
			tags: [],
			settings: {},
			items: [],
			addRequest: null,
			...fields,
		};
		for (const seed of this.definition.createItems(catalog)) this.addItem(title, seed);
		this.titles.push(title);
		return title;
	}

	addItem(title: FakeTitle, seed: ItemSeed): FakeItem {
		const item: FakeItem = {
			id: this.nextItemId++,
			seasonNumber: 1,
			number: title.items.length + 1,
			monitored: true,
			hasFile: false,
			quality: this.definition.qualities[1],
			...seed,
		};
		title.items.push(item);
		return item;
	}

	deleteTitle(title: FakeTitle, deletedFiles: boolean): void {
		this.titles = this.titles.filter((other) => other !== title);
		this.deletions.push({ title, deletedFiles });
	}

	findByName(name: string): FakeTitle | undefined {
		return this.titles.find(({ catalog }) => catalog.title === name);
	}

	getByName(name: string): FakeTitle {
		const title = this.findByName(name);
		if (!title) throw new Error(`The library has no title with name=${name}`);
		return title;
	}

	findByExternalId(externalId: unknown): FakeTitle | undefined {
		return this.titles.find(({ catalog }) => catalog.externalId === String(externalId));
	}

	findByItemId(itemId: unknown): { title: FakeTitle; item: FakeItem } | undefined {
		return this.listItems().find(({ item }) => item.id === Number(itemId));
	}

	listItems(): { title: FakeTitle; item: FakeItem }[] {
		return this.titles.flatMap((title) => title.items.map((item) => ({ title, item })));
	}

	listQualityProfiles(): { id: number; name: string }[] {
		return this.definition.qualityProfileNames.map((name, index) => ({ id: index + 1, name }));
	}

	/** What the metadata service knows: the curated titles and this library's own. */
	listKnownTitles(): CatalogTitle[] {
		const titles = [
			...listCuratedTitles(this.definition.kind),
			...this.titles.map(({ catalog }) => catalog),
		];
		return [...new Map(titles.map((title) => [title.externalId, title])).values()];
	}

	searchMetadata(term: string): CatalogTitle[] {
		return searchCatalog(this.definition.kind, term, this.listKnownTitles()).slice(
			0,
			MAX_LOOKUP_RESULT_COUNT,
		);
	}
}
