/** Most numbers of the queue are strings. Sizes are MiB, and disk space is GiB. */
export type QueueSlotWire = {
	nzo_id: string;
	filename: string;
	status: string;
	/** A name, or 0 for "Normal" on version 3. */
	priority: string | number;
	cat: string;
	/** Notices in the language of SABnzbd's interface. */
	labels: string[];
	password: string;
	mb: string;
	mbleft: string;
	mbmissing: string;
	time_added: number;
};

export type QueueWire = {
	version: string;
	paused: boolean;
	/** The rest of a timed pause as "minutes:seconds", or "0". */
	pause_int: string;
	kbpersec: string;
	speedlimit_abs: string;
	diskspace1: string;
	diskspace2: string;
	diskspacetotal1: string;
	diskspacetotal2: string;
	slots: QueueSlotWire[];
};

export type HistorySlotWire = {
	nzo_id: string;
	name: string;
	category: string;
	status: string;
	bytes: number;
	downloaded: number;
	completed: number;
	time_added: number;
	/** The final location. It equals `path` for a job that failed before its files were moved. */
	storage: string;
	/** The job's directory among the incomplete downloads. */
	path: string;
	fail_message: string;
	/** The post-processing step, such as "Unpacking: 02/10". */
	action_line: string;
	/** True while the post-processor works on the job. */
	loaded: boolean;
	retry: boolean | number;
	/** "future" for a link whose NZB never arrived. */
	report: string;
};

export type HistoryWire = {
	slots: HistorySlotWire[];
	noofslots: number;
	last_history_update: number;
};

export type FileWire = { filename: string; bytes: string; mb: string; mbleft: string };

export type WarningWire = { type: string; text: string };

/** Each mode returns some of these fields. */
export type ResponseWire = {
	status: boolean;
	error: string;
	version: string;
	auth: string;
	queue: QueueWire;
	history: HistoryWire | false;
	files: FileWire[];
	categories: string[];
	warnings: WarningWire[];
	nzo_ids: string[];
	nzo_id: string;
};
