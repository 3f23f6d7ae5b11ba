import type { SearchFilter } from "~/models/indexers/indexer-search";
import type { BacklogKind } from "~/models/library/backlog";
import type { LookupTarget } from "~/models/library/lookup";
import type { Correction } from "~/models/library/manual-import";
import type { TitleScope } from "~/models/library/title";

/** The query keys of the library domain, after the instance id. */
export type LibraryResource =
	| ["titles"]
	| ["historyCursor"]
	| ["title", titleId: number, "detail"]
	| ["title", titleId: number, "parts", groupId: number]
	| ["title", titleId: number, "episode", episodeId: number]
	| ["title", titleId: number, "files", TitleScope]
	| ["title", titleId: number, "renames"]
	| ["capabilities"]
	| ["credits", titleId: number]
	| ["collection", tmdbId: number]
	| ["titleHistory", titleId: number]
	| ["titleHistory", titleId: number, episodeId: number]
	| ["titleReleases", TitleScope]
	| ["editOptions"]
	| ["rootFolders"]
	| ["addOptions"]
	| ["addCandidate", externalId: string]
	| ["lookup", term: string, LookupTarget]
	| ["backlog", BacklogKind | "missingCount" | "cutoffUnmetCount" | "recentHistory"]
	| ["backlog", "itemsWithoutFile", TitleScope]
	| ["indexerAvailability"]
	| ["blocklist"]
	| ["indexerSearch", term: string, SearchFilter]
	| ["importOptions"]
	| ["importRejections", path: string, Correction]
	| ["importCandidates", downloadId: string | null];
