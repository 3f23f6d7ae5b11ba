/** A 64-bit value, which NZBGet sends as two 32-bit words. */
export type Int64Wire<Name extends string> = Record<`${Name}Lo` | `${Name}Hi`, number>;

export type ErrorWire = { code: number; message: string };

export type ResponseWire = { result?: unknown; error?: ErrorWire };

/** A configuration option, or a parameter of a job. */
export type OptionWire = { Name: string; Value: string };

export type JobWire = Int64Wire<"FileSize"> & {
	NZBID: number;
	/** "URL" until the NZB of a link has arrived. */
	Kind: string;
	Category: string;
	DestDir: string;
	FinalDir: string;
	Status: string;
	/** Per mille. */
	Health: number;
	CriticalHealth: number;
	Parameters: OptionWire[];
};

export type GroupWire = JobWire &
	Int64Wire<"RemainingSize" | "PausedSize"> & {
		NZBName: string;
		ActiveDownloads: number;
		MaxPriority: number;
		/** Per mille. The value is arbitrary outside post-processing. */
		PostStageProgress: number;
	};

export type HistoryEntryWire = JobWire &
	Int64Wire<"DownloadedSize"> & {
		Name: string;
		DeleteStatus: string;
		ParStatus: string;
		UnpackStatus: string;
		RetryData: boolean;
		HistoryTime: number;
	};

export type FileWire = Int64Wire<"FileSize" | "RemainingSize"> & { Filename: string };

export type LogEntryWire = { Time: number };

export type NewsServerWire = { Active: boolean };

/** Version 24.2 added the 64-bit rate and the total disk space. */
export type StatusWire = Int64Wire<"FreeDiskSpace"> &
	Partial<Int64Wire<"DownloadRate" | "TotalDiskSpace">> & {
		DownloadRate: number;
		DownloadLimit: number;
		DownloadPaused: boolean;
		QuotaReached: boolean;
		/** Unix seconds on the server's clock. `ResumeTime` is 0 without a timed pause. */
		ResumeTime: number;
		ServerTime: number;
		NewsServers: NewsServerWire[];
	};
