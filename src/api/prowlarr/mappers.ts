import type { Indexer, IndexerUsage } from "~/models/indexers/indexer";
import {
	readBoolean,
	readEnum,
	readNumber,
	readOptionalString,
	readString,
	type Unverified,
} from "../http/decode";
import { readProtocol } from "../servarr/release";
import type { IndexerStatusWire, IndexerUsageWire, IndexerWire } from "./wire-types";

const PRIVACY_LEVELS: Record<string, Indexer["privacy"]> = {
	public: "public",
	semiPrivate: "semi_private",
	private: "private",
};

/** `status` is the indexer's row in `indexerstatus`, which lists only indexers in backoff. */
export function mapIndexer(
	instanceId: string,
	row: Unverified<IndexerWire>,
	status: Unverified<IndexerStatusWire> | undefined,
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

export function mapUsage(row: Unverified<IndexerUsageWire>): IndexerUsage {
	return {
		indexerId: readNumber(row.indexerId),
		grabCount: readNumber(row.numberOfGrabs),
		averageResponseMs: readNumber(row.averageResponseTime),
	};
}
