export type ErrorWire = { code: number; message: string };

export type ResponseWire = { result: unknown; error: ErrorWire | null };

export type FileWire = { path: string; size: number };

export type TrackerWire = { url: string };

/** `ip` includes the port. */
export type PeerWire = {
	ip: string;
	client: string;
	progress: number;
	down_speed: number;
	up_speed: number;
};

/** Speed limits are KiB/s, and -1 is unlimited. */
export type TorrentWire = {
	hash: string;
	name: string;
	state: string;
	is_finished: boolean;
	is_auto_managed: boolean;
	private: boolean;
	message: string;
	total_wanted: number;
	total_done: number;
	total_uploaded: number;
	download_payload_rate: number;
	upload_payload_rate: number;
	/** Absent without the Label plugin. */
	label?: string;
	queue: number;
	time_added: number;
	completed_time: number;
	seeding_time: number;
	download_location: string;
	ratio: number;
	stop_at_ratio: boolean;
	stop_ratio: number;
	remove_at_ratio: boolean;
	max_download_speed: number;
	max_upload_speed: number;
	sequential_download: boolean;
	num_seeds: number;
	num_peers: number;
	total_seeds: number;
	files: FileWire[];
	file_progress: number[];
	file_priorities: number[];
	trackers: TrackerWire[];
	/** The announce URL of the tracker in use, or "". */
	tracker: string;
	tracker_status: string;
	peers: PeerWire[];
};

export type StatsWire = {
	download_rate: number;
	upload_rate: number;
	max_download: number;
	max_upload: number;
	free_space: number;
};

export type FiltersWire = { state: [state: string, count: number][] };

/** The result of `web.update_ui`. */
export type OverviewWire = {
	connected: boolean;
	torrents: Record<string, Partial<TorrentWire>> | null;
	filters: FiltersWire | null;
	stats: Partial<StatsWire>;
};

export type ConfigWire = {
	download_location: string;
	max_download_speed: number;
	max_upload_speed: number;
	stop_seed_at_ratio: boolean;
	stop_seed_ratio: number;
};
