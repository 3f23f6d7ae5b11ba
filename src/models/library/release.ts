export type DownloadProtocol = "torrent" | "usenet";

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
};

/** Unique within one instance's results. */
export function getReleaseKey({ indexerId, guid }: Release): string {
	return `${indexerId}/${guid}`;
}

export type CommandOutcome = { succeeded: boolean; message: string | null };
