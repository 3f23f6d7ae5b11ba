import type { QueryKey } from "@tanstack/react-query";
import type { DiscoveryKind, TitleSelection } from "~/models/discovery/discovery";

/** The query keys of TMDB's data, which belongs to no instance. */
type TmdbResource =
	| ["hasOwnToken"]
	| ["list", TitleSelection]
	| ["genres", DiscoveryKind]
	| ["people", term: string]
	| ["detail", DiscoveryKind, tmdbId: number]
	| ["collection", collectionId: number]
	| ["person", personId: number];

/** Without `resource`, the key matches every query of TMDB. */
export function createTmdbKey(...resource: TmdbResource | []): QueryKey {
	return ["tmdb", ...resource];
}
