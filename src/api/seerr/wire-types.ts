/** The fields of Seerr's responses that the app reads. */

import type { GenreWire, TmdbMediaType } from "../tmdb/wire-types";

export type PageInfoWire = { results: number };

export type PageWire<Row> = { pageInfo: PageInfoWire; results: Row[] };

export type ErrorWire = { message: string };

export type StatusWire = { version: string };

export type UserWire = {
	id: number;
	displayName: string;
	permissions: number;
	plexId: number | null;
};

export type PublicSettingsWire = {
	movie4kEnabled: boolean;
	series4kEnabled: boolean;
	partialRequestsEnabled: boolean;
	/** Absent in Overseerr. */
	mediaServerType?: number;
};

export type RequestCountWire = { pending: number; approved: number };

export type MediaStatusWire = { status: number; status4k: number };

export type MediaSeasonWire = MediaStatusWire & { seasonNumber: number };

export type MediaWire = MediaStatusWire & {
	mediaType: TmdbMediaType;
	tmdbId: number;
	tvdbId: number | null;
	/** The title's id in the manager of each resolution. */
	externalServiceId: number | null;
	externalServiceId4k: number | null;
};

export type RequestSeasonWire = { seasonNumber: number };

export type RequestWire = {
	id: number;
	type: TmdbMediaType;
	status: number;
	is4k: boolean;
	createdAt: string;
	seasons: RequestSeasonWire[];
	requestedBy: UserWire;
	media: MediaWire;
	serverId: number | null;
	profileId: number | null;
	rootFolder: string | null;
	tags: number[] | null;
};

export type MediaInfoWire = MediaWire & { seasons: MediaSeasonWire[]; requests: RequestWire[] };

export type CastMemberWire = {
	id: number;
	name: string;
	character: string;
	profilePath?: string | null;
};

export type CreditsWire = { cast: CastMemberWire[] };

export type SeasonWire = { seasonNumber: number; episodeCount: number };

export type CompanyWire = { name: string };

export type ExternalIdsWire = { tvdbId?: number | null };

/** A movie has `title` and `releaseDate`; a series has `name` and `firstAirDate`. */
export type TitleWire = {
	title?: string;
	name?: string;
	releaseDate?: string;
	firstAirDate?: string;
	overview: string;
	tagline?: string;
	posterPath: string | null;
	backdropPath: string | null;
	voteAverage: number;
	genres: GenreWire[];
	credits: CreditsWire;
	runtime?: number;
	productionCompanies?: CompanyWire[];
	networks?: CompanyWire[];
	seasons?: SeasonWire[];
	externalIds?: ExternalIdsWire;
	/** Absent for a title of which Seerr has no record. */
	mediaInfo?: MediaInfoWire;
};

export type ServerWire = {
	id: number;
	name: string;
	is4k: boolean;
	isDefault: boolean;
	activeProfileId: number;
	activeDirectory: string;
	activeTags: number[];
};

export type ProfileWire = { id: number; name: string };

export type RootFolderWire = { path: string; freeSpace: number };

export type ServerDetailWire = { profiles: ProfileWire[]; rootFolders: RootFolderWire[] };

/** `user` is absent in the list of issues. */
export type CommentWire = { id: number; message: string; createdAt: string; user?: UserWire };

export type IssueWire = {
	id: number;
	issueType: number;
	status: number;
	/** 0 stands for all seasons, and for all episodes. */
	problemSeason: number;
	problemEpisode: number;
	createdAt: string;
	createdBy: UserWire;
	media: MediaWire;
	comments: CommentWire[];
};

/** A row of `/media`. Overseerr has `plexUrl` where the others have `mediaUrl`. */
export type PlexMediaWire = Pick<MediaWire, "mediaType" | "tmdbId" | "tvdbId"> & {
	ratingKey: string | null;
	ratingKey4k: string | null;
	mediaAddedAt: string | null;
	mediaUrl?: string;
	mediaUrl4k?: string;
	plexUrl?: string;
	plexUrl4k?: string;
};
