import type { Episode } from "~/models/library/episode";
import {
	type JsonObject,
	readNumber,
	readOptionalString,
	readPositiveNumber,
	readString,
} from "../http/decode";
import { findImage } from "../servarr/fields";
import { mapEpisode } from "./mappers";

export function mapEpisodeDetail(raw: JsonObject): Episode {
	return {
		...mapEpisode(raw),
		seasonNumber: readNumber(raw.seasonNumber),
		absoluteNumber: readPositiveNumber(raw.absoluteEpisodeNumber),
		overview: readString(raw.overview),
		still: readOptionalString(findImage(raw, "screenshot")?.remoteUrl),
		lastSearchedAt: readOptionalString(raw.lastSearchTime),
	};
}
