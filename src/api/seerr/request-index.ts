import type { PlexLink, RequestIndex, TitleRequest } from "~/models/storage/play-history";
import {
	readObject,
	readOptionalString,
	readPositiveNumber,
	readString,
	type Unverified,
} from "../http/decode";
import type { SeerrApi } from "./api";
import {
	mapMediaReference,
	mapUser,
	readRequestStatus,
	readSeasonNumbers,
} from "./request-mappers";
import { MANAGER_TIMEOUT_MS } from "./request-reads";
import type { MediaWire, PlexMediaWire, RequestWire, UserWire } from "./wire-types";

const PAGE_SIZE = 2_000;

async function mapAllRows<Wire, Model>(
	api: SeerrApi,
	path: string,
	mapRow: (row: Unverified<Wire>) => Model[],
	signal?: AbortSignal,
): Promise<Model[]> {
	const models: Model[] = [];
	for (let offset = 0, hasMore = true; hasMore; offset += PAGE_SIZE) {
		const options = { timeoutMs: MANAGER_TIMEOUT_MS, signal };
		const page = await api.requestPage<Wire>(path, { offset, limit: PAGE_SIZE }, options);
		models.push(...page.items.flatMap(mapRow));
		hasMore = page.hasMore && page.items.length > 0;
	}
	return models;
}

/** Only the link to Plex's web app names the server to which a rating key belongs. */
function mapLinks(row: Unverified<PlexMediaWire>): PlexLink[] {
	const items = [
		[row.ratingKey, row.mediaUrl ?? row.plexUrl],
		[row.ratingKey4k, row.mediaUrl4k ?? row.plexUrl4k],
	];
	const addedAt = Date.parse(readString(row.mediaAddedAt)) || null;
	return items.flatMap(([key, url]) => {
		const ratingKey = readOptionalString(key);
		const serverId = /#!\/server\/([^/]+)\//.exec(readString(url))?.[1];
		return ratingKey && serverId ? { ...mapMediaReference(row), serverId, ratingKey, addedAt } : [];
	});
}

function mapTitleRequest(row: Unverified<RequestWire>): TitleRequest[] {
	if (readRequestStatus(row) === "declined") return [];
	const user = readObject<UserWire>(row.requestedBy);
	return [
		{
			...mapMediaReference(readObject<MediaWire>(row.media)),
			userName: mapUser(user).name,
			plexUserId: readPositiveNumber(user.plexId),
			seasonNumbers: readSeasonNumbers(row),
		},
	];
}

function listTitleRequests(api: SeerrApi, signal?: AbortSignal): Promise<TitleRequest[]> {
	return mapAllRows(api, "/request", mapTitleRequest, signal);
}

/** `/media` has no filter here, because `allavailable` omits the titles that exist only in 4K. */
export async function readRequestIndex(api: SeerrApi, signal?: AbortSignal): Promise<RequestIndex> {
	const [links, requests] = await Promise.all([
		mapAllRows(api, "/media", mapLinks, signal),
		listTitleRequests(api, signal),
	]);
	return { links, requests };
}
