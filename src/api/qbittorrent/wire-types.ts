/** A value of `sync/maindata`'s `torrents`, which lacks `hash`, or an element of `torrents/info`. */
export type TorrentWire = {
	hash: string;
	name: string;
	state: string;
	progress: number;
	size: number;
	completed: number;
	dlspeed: number;
	upspeed: number;
	priority: number;
	category: string;
	tags: string;
	added_on: number;
	completion_on: number;
	ratio: number;
	uploaded: number;
	seeding_time: number;
	num_seeds: number;
	num_leechs: number;
	save_path: string;
	/** The directory for incomplete data, or "". */
	download_path: string;
	content_path: string;
	magnet_uri: string;
	/** The announce URL of the last tracker that worked. Without one it is "", or from 5.1 the first URL. */
	tracker: string;
	force_start: boolean;
	seq_dl: boolean;
	dl_limit: number;
	up_limit: number;
	/** In each share limit, -2 is the global limit and -1 is unlimited. Times are minutes. */
	ratio_limit: number;
	seeding_time_limit: number;
	/** From 4.6. */
	inactive_seeding_time_limit?: number;
	/** From 5.0. Null without metadata. */
	private?: boolean | null;
	/** From 5.1, in `torrents/info` with `includeTrackers`. */
	trackers?: TrackerWire[];
	/** From 5.2. */
	share_limit_action?: string;
	has_tracker_error?: boolean;
	has_other_announce_error?: boolean;
	/** From 5.3. */
	share_limits_mode?: string;
	min_seed_count_limit?: number;
};

export type ServerStateWire = {
	connection_status: string;
	dl_info_speed: number;
	up_info_speed: number;
	dl_rate_limit: number;
	up_rate_limit: number;
	use_alt_speed_limits: boolean;
	free_space_on_disk: number;
	/** From 5.3. True while the session is paused. */
	session_state?: boolean;
};

export type MainDataWire = {
	rid: number;
	full_update?: boolean;
	torrents?: Record<string, Partial<TorrentWire>>;
	torrents_removed?: string[];
	server_state?: Partial<ServerStateWire>;
};

export type FileWire = {
	index: number;
	name: string;
	size: number;
	progress: number;
	priority: number;
};

/** The rows for DHT, PeX and LSD have no URL, and a `msg` only when the torrent is private. */
export type TrackerWire = { url: string; status: number; msg: string; num_seeds: number };

export type PeerWire = { client: string; progress: number; dl_speed: number; up_speed: number };

/** The keys of `peers` are addresses with a port. */
export type PeersWire = { peers: Record<string, PeerWire> };

/** `type` is 1 for normal, 2 for info, 4 for warning and 8 for critical. */
export type LogEntryWire = { id: number; type: number; message: string };

export type PreferencesWire = { max_ratio_act: number };

export type CategoryWire = { name: string; share_limit_action?: string };
