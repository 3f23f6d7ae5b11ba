import type { AddChoices, LookupResult } from "~/models/library/lookup";
import type { Title } from "~/models/library/title";

/** Finds and adds one album instead of an artist's whole discography. */
export interface AlbumOperations {
	/** Each result has `album` set. */
	lookupAlbums(term: string, signal?: AbortSignal): Promise<LookupResult[]>;
	/** Monitors only that album, and adds its artist when necessary. Resolves with the artist. */
	addAlbum(result: LookupResult, choices: AddChoices): Promise<Title>;
}
