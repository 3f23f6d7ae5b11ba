import type { CommandWire } from "./common";

/** The arguments by which a search command names its titles. */
export type CommandBodyWire = { movieIds?: number[]; seriesId?: number; artistId?: number };

/** `commandName` is `name` split into words. */
export type ListedCommandWire = CommandWire & { commandName: string; body: CommandBodyWire };

export type TaskWire = {
	name: string;
	taskName: string;
	/** In minutes. */
	interval: number;
	lastExecution: string;
	nextExecution: string;
};

export type LogRecordWire = {
	id: number;
	time: string;
	level: "warn" | "error" | "fatal";
	logger: string;
	message: string;
	exception?: string;
};

export type UpdateChangesWire = { new: string[]; fixed: string[] };

/** `installable` is true only for the latest version, when it is newer than the running one. */
export type UpdateWire = { version: string; installable: boolean; changes?: UpdateChangesWire };

export type BackupWire = { name: string; time: string; size: number };
