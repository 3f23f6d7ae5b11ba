import { groupBy } from "~/models/group-by";
import { type DiscoveryTitle, getTmdbKey } from "./discovery";

export type Person = {
	personId: number;
	name: string;
	/** A path on TMDB's image host. */
	portraitPath: string | null;
	/** The names of a few titles. Empty in a `PersonDetail`. */
	knownFor: string[];
};

/** `role` is the character of an acting credit, or the job of a crew credit. */
export type Credit = DiscoveryTitle & { role: string };

export type PersonDetail = Person & {
	biography: string;
	birthYear: number | null;
	deathYear: number | null;
	birthplace: string | null;
	castCredits: Credit[];
	crewCredits: Credit[];
};

/** TMDB lists a title once for each role. The result has each title once, newest first and undated last. */
export function mergeCredits(credits: Credit[]): Credit[] {
	return [...groupBy(credits, getTmdbKey).values()]
		.flatMap((sameTitleCredits) => {
			const [credit] = sameTitleCredits;
			const roles = new Set(sameTitleCredits.map(({ role }) => role).filter(Boolean));
			return credit ? { ...credit, role: [...roles].join(", ") } : [];
		})
		.sort((first, second) => (second.releaseDate ?? "").localeCompare(first.releaseDate ?? ""));
}
