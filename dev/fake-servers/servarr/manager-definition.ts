import type { HistoryEvent } from "~/models/queue/history";
import type { CatalogTitle } from "../catalog/catalog";
import type { FakeEvent } from "../manager/activity";
import type { FakeItem, FakeTitle } from "../manager/library";
import type { ServarrIdentity } from "./base";

export type Resource = Record<string, unknown>;

export type Query = Record<string, string>;

export type Selection = { title: FakeTitle; items: FakeItem[] };

/** Everything in which the fakes of Sonarr, Radarr and Lidarr differ. */
export type ServarrDefinition = {
	identity: ServarrIdentity;
	resource: "series" | "movie" | "artist";
	externalIdKey: string;
	/** The fields besides the profile and the root folder that adding requires. */
	requiredAddKeys: string[];
	searchOnAddKey: string;
	missingSearchCommand: string;
	historyTypes: Record<HistoryEvent, { name: string; code: number }>;
	/** The first version whose history takes lists of event types and title ids. */
	historyFilterVersion: string;
	/** The fields that a lookup result and a library entry share. */
	serializeMetadata(catalog: CatalogTitle): Resource;
	serializeTitle(title: FakeTitle): Resource;
	/** The ids of a queue or history record, and the resources that `query` asks to embed. */
	serializeReferences(title: FakeTitle, item: FakeItem, query: Query): Resource;
	/** The fields of a manual import candidate that is matched to `item`. */
	serializeImportMatch(title: FakeTitle, item: FakeItem): Resource;
	listCalendarResources(start: number, end: number, query: Query): Resource[];
	/** The items that the ids in a command, a release query or an import file refer to. */
	selectItems(ids: Resource): Selection[];
	/** Each payload with the flag that enables it. */
	createWebhookPayloads(event: FakeEvent): [flag: string, payload: Resource][];
};
