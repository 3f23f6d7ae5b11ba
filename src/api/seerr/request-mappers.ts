import type {
	Availability,
	MediaReference,
	MediaRequest,
	Requester,
	RequestStatus,
} from "~/models/requests/media-request";
import type { RequestServer, ServerOptions } from "~/models/requests/request-edit";
import {
	readArray,
	readBoolean,
	readEnum,
	readNumber,
	readObject,
	readObjects,
	readOptionalNumber,
	readOptionalString,
	readPositiveNumber,
	readString,
	type Unverified,
} from "../http/decode";
import type {
	MediaStatusWire,
	MediaWire,
	ProfileWire,
	RequestSeasonWire,
	RequestWire,
	RootFolderWire,
	ServerDetailWire,
	ServerWire,
	UserWire,
} from "./wire-types";

const REQUEST_STATUSES: Record<string, RequestStatus> = {
	1: "pending",
	2: "approved",
	3: "declined",
	4: "failed",
	5: "completed",
};

/** Status 1 (unknown) and 7 (deleted) can be requested. `mapRequestTier` handles status 6. */
const AVAILABILITIES: Record<string, Availability> = {
	2: "pending",
	3: "processing",
	4: "partially_available",
	5: "available",
};

export function readAvailability(media: Unverified<MediaStatusWire>, is4k: boolean): Availability {
	return readEnum(is4k ? media.status4k : media.status, AVAILABILITIES, "not_requested");
}

export function readRequestStatus(row: Unverified<RequestWire>): RequestStatus {
	return readEnum(row.status, REQUEST_STATUSES, "unknown");
}

export function readSeasonNumbers(row: Unverified<RequestWire>): number[] {
	return readObjects<RequestSeasonWire>(row.seasons)
		.map((season) => readNumber(season.seasonNumber))
		.sort((left, right) => left - right);
}

export function mapMediaReference(media: Unverified<MediaWire>): MediaReference {
	return {
		kind: media.mediaType === "tv" ? "series" : "movie",
		tmdbId: readNumber(media.tmdbId),
		tvdbId: readPositiveNumber(media.tvdbId),
	};
}

export function mapUser(row: Unverified<UserWire>): Requester {
	return { userId: readNumber(row.id), name: readString(row.displayName) };
}

export function mapRequest(row: Unverified<RequestWire>, instanceId: string): MediaRequest {
	const media = readObject<MediaWire>(row.media);
	const is4k = readBoolean(row.is4k);
	return {
		...mapMediaReference({ ...media, mediaType: row.type ?? media.mediaType }),
		instanceId,
		id: readNumber(row.id),
		status: readRequestStatus(row),
		availability: readAvailability(media, is4k),
		is4k,
		requesterName: mapUser(readObject<UserWire>(row.requestedBy)).name,
		seasonNumbers: readSeasonNumbers(row),
		createdAt: readString(row.createdAt),
		managerTitleId: readPositiveNumber(is4k ? media.externalServiceId4k : media.externalServiceId),
		destination: {
			serverId: readOptionalNumber(row.serverId),
			profileId: readPositiveNumber(row.profileId),
			rootFolder: readOptionalString(row.rootFolder),
		},
	};
}

export function mapServer(row: Unverified<ServerWire>): RequestServer {
	return {
		serverId: readNumber(row.id),
		name: readString(row.name),
		is4k: readBoolean(row.is4k),
		isDefault: readBoolean(row.isDefault),
		defaultProfileId: readNumber(row.activeProfileId),
		defaultRootFolder: readString(row.activeDirectory),
		defaultTagIds: readArray(row.activeTags).map(readNumber),
	};
}

export function mapServerOptions(body: Unverified<ServerDetailWire>): ServerOptions {
	return {
		profiles: readObjects<ProfileWire>(body.profiles).map((profile) => ({
			id: readNumber(profile.id),
			name: readString(profile.name),
		})),
		rootFolders: readObjects<RootFolderWire>(body.rootFolders).map((rootFolder) => ({
			path: readString(rootFolder.path),
			freeBytes: readOptionalNumber(rootFolder.freeSpace),
		})),
	};
}
