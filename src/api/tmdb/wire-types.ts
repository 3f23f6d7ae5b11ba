/** The fields of TMDB's responses that the app reads. */

export type TmdbMediaType = "movie" | "tv";

/** A movie has `title` and `release_date`; a series has `name` and `first_air_date`. */
export type TitleRowWire = {
	id: number;
	/** Absent on a route that lists one type. */
	media_type?: TmdbMediaType | "person";
	title?: string;
	name?: string;
	release_date?: string;
	first_air_date?: string;
	overview: string;
	poster_path: string | null;
	backdrop_path: string | null;
	vote_average: number;
};

export type PageWire<Row> = { page: number; results: Row[]; total_pages: number };

export type GenreWire = { id: number; name: string };

export type GenreListWire = { genres: GenreWire[] };

export type CastMemberWire = {
	id: number;
	name: string;
	character: string;
	profile_path: string | null;
};

export type CreditsWire = { cast: CastMemberWire[] };

export type ExternalIdsWire = { tvdb_id: number | null };

export type CompanyWire = { name: string };

export type CollectionReferenceWire = { id: number; name: string; backdrop_path: string | null };

export type TitleDetailWire = TitleRowWire & {
	tagline: string;
	genres: GenreWire[];
	runtime?: number;
	number_of_seasons?: number;
	networks?: CompanyWire[];
	production_companies?: CompanyWire[];
	belongs_to_collection?: CollectionReferenceWire | null;
	/** These three are present only when `append_to_response` names them. */
	external_ids?: ExternalIdsWire;
	credits?: CreditsWire;
	recommendations?: PageWire<TitleRowWire>;
};

export type CollectionWire = CollectionReferenceWire & { overview: string; parts: TitleRowWire[] };

export type PersonRowWire = {
	id: number;
	name: string;
	profile_path: string | null;
	known_for?: TitleRowWire[];
};

export type CreditWire = TitleRowWire & { character?: string; job?: string };

export type CombinedCreditsWire = { cast: CreditWire[]; crew: CreditWire[] };

export type PersonDetailWire = PersonRowWire & {
	biography: string;
	birthday: string | null;
	deathday: string | null;
	place_of_birth: string | null;
	combined_credits?: CombinedCreditsWire;
};

export type ErrorWire = { status_message: string };
