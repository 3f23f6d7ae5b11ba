import { Hono } from "hono";
import type { BackupWire, LogRecordWire, TaskWire, UpdateWire } from "~/api/servarr/wire/upkeep";
import { DAY_MS, MINUTE_MS } from "~/models/duration";
import type { ServarrIdentity } from "./base";
import { splitCommandName } from "./command-queue";

type AppName = ServarrIdentity["appName"];

const COMMON_TASKS = {
	ApplicationCheckUpdate: 360,
	Backup: 10_080,
	CheckHealth: 360,
	Housekeeping: 1440,
};
const MANAGER_TASKS = {
	...COMMON_TASKS,
	CleanUpRecycleBin: 1440,
	ImportListSync: 5,
	RefreshMonitoredDownloads: 1,
	RssSync: 15,
};

/** The interval of each task, in minutes. */
const TASK_INTERVALS: Record<AppName, Record<string, number>> = {
	Sonarr: MANAGER_TASKS,
	Radarr: MANAGER_TASKS,
	Lidarr: MANAGER_TASKS,
	Prowlarr: { ...COMMON_TASKS, ApplicationIndexerSync: 360, IndexerDefinitionUpdate: 1440 },
};

function formatInstant(time: number): string {
	return new Date(time).toISOString();
}

/** Newest first. The messages hold secrets that the service has not redacted itself. */
function seedLog(apiKey: string): LogRecordWire[] {
	const records: Omit<LogRecordWire, "id" | "time">[] = [
		{
			level: "warn",
			logger: "Torznab",
			message: `Driftwood server is currently unavailable. http://prowlarr:9696/3/api?t=search&apikey=${apiKey}&offset=0`,
		},
		{
			level: "error",
			logger: "DownloadMonitoringService",
			message: "Unable to retrieve queue and history items from qBittorrent",
			exception:
				"System.Net.Http.HttpRequestException: Connection refused (http://admin:hunter2@qbittorrent:8080)\n   at NzbDrone.Common.Http.HttpClient.ExecuteAsync(HttpRequest request)",
		},
		{
			level: "warn",
			logger: "HttpClient",
			message:
				"HTTP Error - Res: HTTP/1.1 [GET] https://tracker.example/0f3c9a7be1d24c58a6f1b2c3d4e5f607/download/18: 429.TooManyRequests",
		},
		{
			level: "warn",
			logger: "DiskScanService",
			message: "Root folder '/archive' is empty. Rescan will not update its titles as a failsafe.",
		},
	];
	return records.map((record, index) => ({
		...record,
		id: records.length - index,
		time: formatInstant(Date.now() - (12 + index ** 2 * 170) * MINUTE_MS),
	}));
}

/** The scheduled tasks, the log, the updates and the backups of one application. */
export class FakeUpkeep {
	/** A version other than the installed one is offered as an update. */
	latestVersion: string;
	/** Newest first. */
	log: LogRecordWire[];
	readonly backups: BackupWire[] = [];
	private readonly lastRunTimes = new Map<string, number>();

	constructor(
		private readonly appName: AppName,
		private readonly version: string,
		apiKey: string,
	) {
		this.latestVersion = version;
		this.log = seedLog(apiKey);
		this.addBackup(Date.now() - 3 * DAY_MS);
		for (const [name, minutes] of Object.entries(TASK_INTERVALS[appName]))
			this.lastRunTimes.set(name, Date.now() - minutes * 0.43 * MINUTE_MS);
	}

	/** Returns the command's final message, or null when `commandName` is no scheduled task. */
	runTask(commandName: string): string | null {
		if (!this.lastRunTimes.has(commandName)) return null;
		this.lastRunTimes.set(commandName, Date.now());
		if (commandName === "Backup") this.addBackup(Date.now());
		return "Completed";
	}

	createRoutes(): Hono {
		const routes = new Hono();
		routes.get("/system/task", ({ json }) => json(this.listTasks()));
		routes.get("/system/backup", ({ json }) => json(this.backups));
		routes.get("/log", ({ req, json }) => {
			const page = Number(req.query("page") ?? 1);
			const pageSize = Number(req.query("pageSize") ?? 10);
			const records = this.log.slice((page - 1) * pageSize, page * pageSize);
			return json({ page, pageSize, totalRecords: this.log.length, records });
		});
		routes.get("/update", ({ json }) => {
			const update: UpdateWire = {
				version: this.latestVersion,
				installable: this.latestVersion !== this.version,
				changes: {
					new: ["Show the release group in the queue"],
					fixed: ["Parsing of names with a year in brackets", "Slow start with large databases"],
				},
			};
			return json([update]);
		});
		return routes;
	}

	private addBackup(time: number): void {
		const name = `${this.appName.toLowerCase()}_backup_v${this.version}_${this.backups.length + 1}.zip`;
		this.backups.push({ name, time: formatInstant(time), size: 18_400_000 });
	}

	private listTasks(): TaskWire[] {
		return Object.entries(TASK_INTERVALS[this.appName]).map(([taskName, interval]) => {
			const lastRunTime = this.lastRunTimes.get(taskName) ?? 0;
			return {
				name: splitCommandName(taskName),
				taskName,
				interval,
				lastExecution: formatInstant(lastRunTime),
				nextExecution: formatInstant(lastRunTime + interval * MINUTE_MS),
			};
		});
	}
}
