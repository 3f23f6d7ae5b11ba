import type { Page } from "~/models/paging";
import { type JsonObject, readNumber, readObjects } from "../http/decode";
import type { RequestParameters } from "../http/encode";
import { ServiceError } from "../http/service-error";
import type { ServarrApi } from "./api";
import type { PageWire } from "./wire/common";

/** A page past the end repeats an earlier one, so `hasMore` comes from `totalRecords`. */
export async function requestPage(
	api: ServarrApi,
	path: string,
	query: RequestParameters & { page: number; pageSize: number },
	signal?: AbortSignal,
): Promise<Page<JsonObject>> {
	const { records, totalRecords } = await api.requestObject<PageWire>(path, { query, signal });
	if (!Array.isArray(records)) throw new ServiceError("invalid_response");
	return {
		items: readObjects(records),
		hasMore: records.length > 0 && query.page * query.pageSize < readNumber(totalRecords),
	};
}
