export type DownloadProtocol = "torrent" | "usenet";

const RELEASE_FLAGS = [
	"freeleech",
	"partialFreeleech",
	"doubleUpload",
	"internal",
	"scene",
	"nuked",
] as const;

export type ReleaseFlag = (typeof RELEASE_FLAGS)[number];

/** A result of an indexer search. It holds no download URL, because those contain credentials. */
export type Release = {
	instanceId: string;
	guid: string;
	indexerId: number;
	indexerName: string;
	title: string;
	protocol: DownloadProtocol | null;
	sizeBytes: number;
	ageHours: number | null;
	seederCount: number | null;
	quality: string | null;
	score: number | null;
	rejections: string[];
	languages: string[];
	customFormats: string[];
	flags: ReleaseFlag[];
	/** A whole season or a discography. */
	isPack: boolean;
	/** The library title to which the manager has mapped the release. */
	mappedTitleId: number | null;
	/** Fields that the same client needs to grab the release for another title. Other code does not read them. */
	grabMetadata: Record<string, unknown>;
};

/** Unique within one instance's results. */
export function getReleaseKey({ indexerId, guid }: Release): string {
	return `${indexerId}/${guid}`;
}

/** The releases that were grabbed and have neither failed nor been imported since. `records` are newest first. */
export function listSentNames(
	records: { event: string; releaseName: string; downloadId: string | null }[],
): Set<string> {
	const endedIds = new Set<string | null>();
	const sentNames = new Set<string>();
	for (const { event, releaseName, downloadId } of records) {
		if (event !== "grabbed") endedIds.add(downloadId);
		else if (!endedIds.has(downloadId)) sentNames.add(releaseName);
	}
	return sentNames;
}
