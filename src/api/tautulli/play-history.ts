import dayjs from "dayjs";
import {
	addPlays,
	findLastViewing,
	type Play,
	type PlayHistory,
	type PlexLink,
	type VideoKind,
} from "~/models/storage/play-history";
import type { PlayHistoryReads } from "../capabilities/stats-provider";
import {
	isObject,
	readNumber,
	readObject,
	readObjects,
	readPositiveNumber,
	readString,
	readStrings,
	type Unverified,
} from "../http/decode";
import type { RequestParameters } from "../http/encode";
import { ServiceError } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";
import type {
	HistoryRowWire,
	HistoryWire,
	PlexItemWire,
	SearchWire,
	ServerInfoWire,
} from "./wire-types";

const HISTORY_PAGE_SIZE = 2_000;

/** `after` is a date in the server's time zone, and a play enters the history only when it has ended. */
const OVERLAP_DAYS = 3;

/** Per media type. Tautulli asks Plex for the metadata of every result. */
const SEARCH_RESULT_LIMIT = 5;

type RunCommand = (
	cmd: string,
	parameters: RequestParameters,
	signal?: AbortSignal,
	timeoutMs?: number,
) => Promise<unknown>;

function mapPlay(row: Unverified<HistoryRowWire>): Play {
	const isMovie = row.media_type === "movie";
	return {
		kind: isMovie ? "movie" : "series",
		ratingKey: String(readNumber(isMovie ? row.rating_key : row.grandparent_rating_key)),
		name: readString(isMovie ? row.title : row.grandparent_title),
		plexUserId: readNumber(row.user_id),
		userName: readString(row.friendly_name),
		startedAt: readNumber(row.started) * 1000,
		isWatched: readNumber(row.watched_status) === 1,
		seasonNumber: isMovie ? 0 : readNumber(row.parent_media_index),
		episodeNumber: isMovie ? 0 : readNumber(row.media_index),
	};
}

/** Reads `tmdb://1` and the `com.plexapp.agents.themoviedb://1?lang=en` of a legacy agent. */
function readCatalogueId(item: Unverified<PlexItemWire>, pattern: RegExp): number | null {
	const guids = [...readStrings(item.guids), readString(item.guid)];
	return readPositiveNumber(guids.map((guid) => pattern.exec(guid)?.[1]).find(Boolean));
}

function mapLink(item: Unverified<PlexItemWire>, kind: VideoKind, serverId: string): PlexLink {
	const addedAtSeconds = readPositiveNumber(item.added_at);
	return {
		kind,
		serverId,
		ratingKey: String(readNumber(item.rating_key)),
		tmdbId: readCatalogueId(item, /(?:^tmdb|\.themoviedb):\/\/(\d+)/),
		tvdbId: readCatalogueId(item, /(?:^tvdb|\.thetvdb):\/\/(\d+)/),
		addedAt: addedAtSeconds && addedAtSeconds * 1000,
	};
}

export function createPlayHistoryReads(runCommand: RunCommand): PlayHistoryReads {
	/** Oldest first, so that a play that ends meanwhile moves no row to a page that has been read. */
	async function listPlays(filters: RequestParameters, signal?: AbortSignal): Promise<Play[]> {
		const plays: Play[] = [];
		for (let hasMore = true; hasMore;) {
			const parameters = {
				...filters,
				grouping: 0,
				include_activity: 0,
				include_archived: 1,
				order_column: "date",
				order_dir: "asc",
				start: plays.length,
				length: HISTORY_PAGE_SIZE,
			};
			const { data } = readObject<HistoryWire>(
				await runCommand("get_history", parameters, signal, TIMEOUT_MS.search),
			);
			if (!Array.isArray(data)) throw new ServiceError("invalid_response");
			plays.push(...readObjects<HistoryRowWire>(data).map(mapPlay));
			hasMore = data.length === HISTORY_PAGE_SIZE;
		}
		return plays;
	}

	return {
		async readPlayHistory(saved, signal) {
			const info = readObject<ServerInfoWire>(await runCommand("get_server_info", {}, signal));
			const serverId = readString(info.pms_identifier);
			const history: PlayHistory =
				saved?.serverId === serverId ? saved : { serverId, startedAt: null, viewings: [] };
			const lastPlayedAt = findLastViewing(history.viewings)?.lastPlayedAt;
			const filters = lastPlayedAt
				? { after: dayjs(lastPlayedAt).subtract(OVERLAP_DAYS, "day").format("YYYY-MM-DD") }
				: {};
			const playLists = await Promise.all(
				["movie", "episode"].map((media_type) => listPlays({ ...filters, media_type }, signal)),
			);
			return addPlays(history, playLists.flat());
		},

		async searchPlex(serverId, name, signal) {
			const parameters = { query: name, limit: SEARCH_RESULT_LIMIT };
			const { results_list } = readObject<SearchWire>(
				await runCommand("search", parameters, signal, TIMEOUT_MS.search),
			);
			if (!isObject(results_list)) throw new ServiceError("invalid_response");
			const { movie, show } = readObject<SearchWire["results_list"]>(results_list);
			return [
				...readObjects<PlexItemWire>(movie).map((item) => mapLink(item, "movie", serverId)),
				...readObjects<PlexItemWire>(show).map((item) => mapLink(item, "series", serverId)),
			];
		},
	};
}
