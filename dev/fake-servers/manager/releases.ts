import { pickInteger } from "../catalog/random";
import { type FakeItem, type FakeTitle, type LibraryDefinition, sumSizes } from "./library";

export type FakeRelease = {
	guid: string;
	name: string;
	title: FakeTitle;
	items: FakeItem[];
	protocol: "torrent" | "usenet";
	indexerId: number;
	indexer: string;
	quality: string;
	sizeBytes: number;
	ageHours: number;
	seederCount: number | undefined;
	score: number;
	rejections: string[];
};

const USENET_INDEXER = { protocol: "usenet", indexerId: 1, indexer: "Paper Trail" } as const;
const TORRENT_INDEXER = { protocol: "torrent", indexerId: 2, indexer: "Open Harbor" } as const;

const VARIANTS = [
	{
		...TORRENT_INDEXER,
		group: "LUMEN",
		qualityIndex: 1,
		sizeFactor: 1,
		score: 1650,
		rejections: [],
	},
	{
		...USENET_INDEXER,
		group: "KESTREL",
		qualityIndex: 1,
		sizeFactor: 1.14,
		score: 1500,
		rejections: [],
	},
	{
		...TORRENT_INDEXER,
		group: "MOTH",
		qualityIndex: 1,
		sizeFactor: 0.72,
		score: 300,
		rejections: [],
	},
	{
		...USENET_INDEXER,
		group: "ORBIT",
		qualityIndex: 0,
		sizeFactor: 3.4,
		score: 0,
		rejections: ["Quality is not wanted in profile"],
	},
	{
		...TORRENT_INDEXER,
		group: "TINY",
		qualityIndex: 2,
		sizeFactor: 0.2,
		score: -10000,
		rejections: [
			"Custom format score is below the profile's minimum",
			"Size is smaller than the minimum allowed",
		],
	},
];

/** What the indexers offer for `items`, best first. */
export function listReleases(
	definition: LibraryDefinition,
	title: FakeTitle,
	items: FakeItem[],
): FakeRelease[] {
	if (items.length === 0) return [];
	const itemRejections = [...new Set(items.flatMap((item) => item.releaseRejection ?? []))];
	return VARIANTS.map((variant) => {
		const { group, qualityIndex, sizeFactor } = variant;
		const quality = definition.qualities[qualityIndex] ?? "";
		const name = `${definition.formatReleaseName(title, items)}.${quality.replace(/[- ]/g, ".")}-${group}`;
		return {
			protocol: variant.protocol,
			indexerId: variant.indexerId,
			indexer: variant.indexer,
			score: variant.score,
			rejections: variant.rejections.length > 0 ? variant.rejections : itemRejections,
			guid: `release-${name}`,
			name,
			title,
			items,
			quality,
			sizeBytes: Math.round(sumSizes(items) * sizeFactor),
			ageHours: pickInteger(`${name}/age`, 2, 900),
			seederCount:
				variant.protocol === "torrent" ? pickInteger(`${name}/seeders`, 3, 240) : undefined,
		};
	});
}
