import type { NamedWire, QualityWire } from "./common";

export type RejectionWire = { reason: string; type: string };

/** It also embeds the matched title, under the name of the manager's library resource, and its parts. */
export type ImportCandidateWire = {
	path: string;
	size: number;
	folderName?: string;
	quality: QualityWire;
	/** Sonarr 3 has this instead of `languages`. */
	language?: NamedWire;
	languages?: NamedWire[];
	releaseGroup?: string;
	releaseType?: string;
	indexerFlags?: number;
	albumReleaseId?: number;
	rejections: RejectionWire[];
};

export type QualityDefinitionWire = { quality: NamedWire; weight: number };
