import type { Indexer, IndexerUsage } from "~/models/indexers/indexer";
import {
	type JsonObject,
	readBoolean,
	readEnum,
	readNumber,
	readOptionalString,
	readString,
} from "../http/decode";
import { readProtocol } from "../servarr/release";

const PRIVACY_LEVELS: Record<string, Indexer["privacy"]> = {
	public: "public",
	semiPrivate: "semi_private",
	private: "private",
};

/** `status` is the indexer's row in `indexerstatus`, which lists only indexers in backoff. */
export function mapIndexer(
	instanceId: string,
	row: JsonObject,
	status: JsonObject | undefined,
): Indexer {
	return {
		instanceId,
		id: readNumber(row.id),
		name: readString(row.name),
		enabled: readBoolean(row.enable),
		protocol: readProtocol(row.protocol),
		privacy: readEnum(row.privacy, PRIVACY_LEVELS, null),
		backoffUntil: readOptionalString(status?.disabledTill),
	};
}

export function mapUsage(row: JsonObject): IndexerUsage {
	return {
		indexerId: readNumber(row.indexerId),
		grabCount: readNumber(row.numberOfGrabs),
		averageResponseMs: readNumber(row.averageResponseTime),
	};
}
