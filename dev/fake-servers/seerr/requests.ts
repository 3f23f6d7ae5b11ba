import type { MediaWire, RequestWire } from "~/api/seerr/wire-types";
import { HOUR_MS } from "~/models/duration";
import { type CatalogTitle, getCuratedTitle } from "../catalog/catalog";
import { getMediaType } from "../tmdb/titles";
import { findManagerTitleId } from "./managers";
import type { SeerrState } from "./state";
import { formatUser, type UserName } from "./users";

export const REQUEST_STATUS = { pending: 1, approved: 2, declined: 3, failed: 4, completed: 5 };

const MEDIA_STATUS = { unknown: 1, pending: 2, processing: 3, available: 5 };

/** Seerr uses the defaults of its default server for these null values. */
export const DEFAULT_DESTINATION = {
	serverId: null,
	profileId: null,
	rootFolder: null,
	tags: null,
};

export type FakeRequest = Pick<RequestWire, keyof typeof DEFAULT_DESTINATION> & {
	id: number;
	title: CatalogTitle;
	status: number;
	is4k: boolean;
	requesterName: UserName;
	seasonNumbers: number[];
	createdAt: number;
};

type Seed = [
	kind: "movie" | "series",
	title: string,
	status: keyof typeof REQUEST_STATUS,
	requesterName: UserName,
	ageHours: number,
	seasonNumbers?: number[],
];

const SEEDS: Seed[] = [
	["movie", "Marigold", "pending", "Priya", 0.6],
	["series", "Wolf Hour", "pending", "Jonas", 5, [1, 2]],
	["movie", "Dark Side Diner", "pending", "Theo", 27],
	["series", "The Salt Road", "pending", "Maya", 52, [1]],
	["movie", "Timberline", "failed", "Jonas", 70],
	["movie", "Ocean of Glass", "approved", "Maya", 96],
	["series", "Night Signal", "approved", "Priya", 130, [2]],
	["movie", "Dust Choir", "approved", "Theo", 170],
	["movie", "Mirage Motel", "declined", "Theo", 220],
	["movie", "Paper Moons", "completed", "Maya", 400],
];

/** Newest first. An `itemCount` above the number of seeds repeats them. */
export function seedRequests(itemCount = SEEDS.length): FakeRequest[] {
	return Array.from({ length: itemCount }, (_, index) => {
		const [kind, title, status, requesterName, ageHours, seasonNumbers = []] = SEEDS[
			index % SEEDS.length
		] as Seed;
		const repetitionHours = Math.floor(index / SEEDS.length) * 500;
		return {
			...DEFAULT_DESTINATION,
			id: itemCount - index,
			title: getCuratedTitle(kind, title),
			status: REQUEST_STATUS[status],
			is4k: title === "Dark Side Diner",
			requesterName,
			seasonNumbers,
			createdAt: Date.now() - (ageHours + repetitionHours) * HOUR_MS,
		};
	});
}

/** The requests that conflict with a new one for the same title and resolution. */
export function listOpenRequests(
	requests: FakeRequest[],
	title: CatalogTitle,
	is4k: boolean,
): FakeRequest[] {
	return requests.filter(
		(request) =>
			request.title.tmdbId === title.tmdbId &&
			request.is4k === is4k &&
			request.status !== REQUEST_STATUS.declined,
	);
}

function getMediaStatus(requests: FakeRequest[], title: CatalogTitle, is4k: boolean): number {
	const [request] = listOpenRequests(requests, title, is4k);
	if (!request) return MEDIA_STATUS.unknown;
	if (request.status === REQUEST_STATUS.pending) return MEDIA_STATUS.pending;
	return request.status === REQUEST_STATUS.completed
		? MEDIA_STATUS.available
		: MEDIA_STATUS.processing;
}

export function findTvdbId({ settings }: SeerrState, title: CatalogTitle): number | null {
	const isListed =
		getMediaType(title) === "tv" && !settings.titlesWithoutTvdbId.includes(title.title);
	return isListed ? title.tvdbId : null;
}

export function formatMedia(state: SeerrState, title: CatalogTitle): MediaWire {
	return {
		mediaType: getMediaType(title),
		tmdbId: title.tmdbId,
		tvdbId: findTvdbId(state, title),
		status: getMediaStatus(state.requests, title, false),
		status4k: getMediaStatus(state.requests, title, true),
		externalServiceId: findManagerTitleId(state, title, false),
		externalServiceId4k: findManagerTitleId(state, title, true),
	};
}

export function formatRequest(
	state: SeerrState,
	{ title, requesterName, seasonNumbers, createdAt, ...fields }: FakeRequest,
): RequestWire {
	return {
		...fields,
		type: getMediaType(title),
		createdAt: new Date(createdAt).toISOString(),
		seasons: seasonNumbers.map((seasonNumber) => ({ seasonNumber })),
		requestedBy: formatUser(requesterName),
		media: formatMedia(state, title),
	};
}
