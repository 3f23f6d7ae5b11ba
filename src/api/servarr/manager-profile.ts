import type { CalendarEntry } from "~/models/calendar/calendar-entry";
import type { AddChoices, AddField, LookupResult } from "~/models/library/lookup";
import type { ImportMatch } from "~/models/library/manual-import";
import type { Title, TitleDetail, TitleScope } from "~/models/library/title";
import type { HistoryEvent } from "~/models/queue/history";
import { type CoveredPart, type TitleReference, toTitleReference } from "~/models/queue/queue-item";
import type { BacklogReaders } from "../capabilities/backlog-operations";
import type { TitleResolver } from "../capabilities/library-manager";
import type { FileOperations } from "../capabilities/title-operations";
import { type JsonObject, readNumber, readObject, type Unverified } from "../http/decode";
import type { RequestParameters } from "../http/encode";
import type { InstantRange } from "../managers/calendar";
import type { Command } from "./commands";
import type { ReleaseWire } from "./wire/releases";

export type DetailFields = Pick<
	TitleDetail,
	"backdrop" | "groups" | "files" | "metadata" | "settings"
>;

/** Everything in which the APIs of Sonarr, Radarr and Lidarr differ. */
export type ManagerProfile = {
	/** The path of the library, the key of an embedded title, and the stem of `seriesId` and `seriesIds`. */
	resource: "series" | "movie" | "artist";
	titles: {
		/** Runs once per library entry, so it parses no date and uses no regular expression. */
		mapTitle(instanceId: string, raw: JsonObject): Title;
		/** The field that holds the network, studio or disambiguation. */
		creditKey: string;
		loadDetailFields(raw: JsonObject, signal?: AbortSignal): Promise<DetailFields>;
		exclusionParameter: "addImportListExclusion" | "addImportExclusion";
		createRefreshCommand(titleId: number): Command;
		createRescanCommand(titleId: number): Promise<Command>;
	};
	files: {
		resource: "episodefile" | "moviefile" | "trackfile";
		listFiles: FileOperations["listFiles"];
	};
	backlog: BacklogReaders;
	lookup: {
		externalIdPrefix: string;
		listAddFields(signal?: AbortSignal): Promise<AddField[]>;
		/** The language in which titles are looked up and added. Null for the default. */
		readLanguageId?(signal?: AbortSignal): Promise<number | null>;
		createAddBody(result: LookupResult, choices: AddChoices): JsonObject;
	};
	search: {
		/** As few commands as cover `scopes`. */
		createCommands(scopes: TitleScope[]): Command[];
		/** Whether the search rejects every release while the title is unmonitored. */
		requiresMonitoredTitle(scope: TitleScope): boolean;
		/** Absent when a grab cannot override the title to which a release is mapped. */
		override?: {
			minimumVersion: string;
			createPartFields(scope: TitleScope, release: Unverified<ReleaseWire>): Promise<JsonObject>;
		};
		/** Null when the application has no release search for `scope`. */
		getReleaseQuery(scope: TitleScope): Record<string, number> | null;
	};
	records: {
		/** Makes queue and history records embed their title, which is most of a record's bytes. */
		titleEmbedFlags: RequestParameters;
		/** Makes them embed their episode or album. */
		partEmbedFlags: RequestParameters;
		/** Makes the queue include downloads that match no title. */
		unknownItemsFlag: string;
		historyTypes: { name: string; code: number; event: HistoryEvent }[];
		/** The first version whose history filters by several event types and by title. */
		historyFilterVersion: string;
		readPart(record: JsonObject): CoveredPart | null;
	};
	imports: {
		readMatchedParts(candidate: JsonObject): Pick<ImportMatch, "groupId" | "parts"> | null;
		/** The fields of a `ManualImport` file that identify its parts. */
		createPartFields(match: ImportMatch, importMetadata: JsonObject): Promise<JsonObject>;
	};
	calendar: {
		embedFlags: RequestParameters;
		mapEntries(raw: JsonObject, range: InstantRange): CalendarEntry[];
	};
};

/** The title that a queue, history or import record embeds. */
export function readTitleReference(
	profile: ManagerProfile,
	record: JsonObject,
): TitleReference | null {
	const title = profile.titles.mapTitle("", readObject(record[profile.resource]));
	return title.remoteId > 0 ? toTitleReference(title) : null;
}

export type TitleReader = (record: JsonObject) => TitleReference | null;

/** Reads the titles of `records` from `resolveTitles`, or without it from the title that each one embeds. */
export async function createTitleReader(
	profile: ManagerProfile,
	records: JsonObject[],
	resolveTitles: TitleResolver | undefined,
): Promise<TitleReader> {
	if (!resolveTitles) return (record) => readTitleReference(profile, record);
	const readTitleId = (record: JsonObject) => readNumber(record[`${profile.resource}Id`]);
	const titleIds = [...new Set(records.map(readTitleId))].filter((titleId) => titleId > 0);
	const titles = await resolveTitles(titleIds);
	return (record) => titles.get(readTitleId(record)) ?? null;
}

/** The query parameters that embed each record's part, and its title unless `resolveTitles` supplies that. */
export function getEmbedFlags(
	{ records }: ManagerProfile,
	resolveTitles?: TitleResolver,
): RequestParameters {
	return { ...records.partEmbedFlags, ...(!resolveTitles && records.titleEmbedFlags) };
}

export const GRAB_AND_FAILURE_TYPES: ManagerProfile["records"]["historyTypes"] = [
	{ name: "grabbed", code: 1, event: "grabbed" },
	{ name: "downloadFailed", code: 4, event: "failed" },
];

export const VIDEO_HISTORY_TYPES: ManagerProfile["records"]["historyTypes"] = [
	...GRAB_AND_FAILURE_TYPES,
	{ name: "downloadFolderImported", code: 3, event: "imported" },
];
