/** The fields of Bazarr's responses that the app reads. */

export type RowsWire<Row> = { data: Row[]; total?: number };

export type ErrorWire = { message: string };

export type SwaggerInfoWire = { version: string };

export type SwaggerWire = { info: SwaggerInfoWire };

export type BadgesWire = { episodes: number; movies: number };

export type HealthWire = { object: string; issue: string };

export type ManagerSettingsWire = { ip: string; port: number; base_url: string; apikey: string };

export type GeneralSettingsWire = { use_sonarr: boolean; use_radarr: boolean };

export type SettingsWire = {
	general: GeneralSettingsWire;
	sonarr: ManagerSettingsWire;
	radarr: ManagerSettingsWire;
};

export type LanguageNameWire = { code2: string; name: string };

export type LanguageWire = LanguageNameWire & { forced: boolean; hi: boolean };

/** `path` is null for an embedded track. */
export type SubtitleWire = LanguageWire & { path: string | null };

export type VideoWire = {
	path: string;
	subtitles: SubtitleWire[];
	missing_subtitles: LanguageWire[];
};

export type MovieWire = VideoWire & {
	radarrId: number;
	title: string;
	year: string;
	profileId: number | null;
};

export type SeriesWire = { sonarrSeriesId: number; tvdbId: number; profileId: number | null };

type EpisodeIdsWire = { sonarrSeriesId: number; sonarrEpisodeId: number };

export type EpisodeWire = VideoWire &
	EpisodeIdsWire & { season: number; episode: number; title: string };

export type MissingEpisodeWire = EpisodeIdsWire & {
	seriesTitle: string;
	episodeTitle: string;
	/** The season and the episode, as in `1x2`. */
	episode_number: string;
	missing_subtitles: LanguageWire[];
};

type FlagWire = "True" | "False";

export type CandidateWire = {
	provider: string;
	subtitle: string;
	/** A language tag, such as `de` or `pt-BR`, and not Bazarr's `code2`. */
	language: string;
	score: number;
	forced: FlagWire;
	hearing_impaired: FlagWire;
	original_format: FlagWire;
	release_info: string[];
};

/** `action` is 1 for an automatic download and 2 for a manual one. */
export type HistoryWire = { action: number };

export type JobWire = {
	job_id: number;
	job_name: string;
	status: "pending" | "running" | "completed" | "failed" | "canceled";
};
