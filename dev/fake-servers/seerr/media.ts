import type { PlexMediaWire } from "~/api/seerr/wire-types";
import { groupBy } from "~/models/group-by";
import { isVersionAtLeast } from "~/models/instances/version";
import { listPlexItems, PLEX_SERVER_ID, type PlexItem } from "../plex";
import { getMediaType } from "../tmdb/titles";
import { findTvdbId } from "./requests";
import type { SeerrState } from "./state";

function formatPlexUrl(item: PlexItem | undefined): string | undefined {
	const serverUrl = `https://app.plex.tv/desktop#!/server/${PLEX_SERVER_ID}`;
	return item && `${serverUrl}/details?key=%2Flibrary%2Fmetadata%2F${item.ratingKey}`;
}

/** The rows that Seerr's scan of Plex creates. It skips the items without ids. */
export function listPlexMedia(state: SeerrState): PlexMediaWire[] {
	const items = listPlexItems(state.context).filter(({ isMatched }) => isMatched);
	const isOverseerr = !isVersionAtLeast(state.version, "2.0.0");
	return [...groupBy(items, ({ title }) => title.tmdbId).values()].map((group) => {
		const [{ title, addedAt }] = group;
		const hdItem = group.find(({ is4k }) => !is4k);
		const fourKItem = group.find(({ is4k }) => is4k);
		const [url, url4k] = [formatPlexUrl(hdItem), formatPlexUrl(fourKItem)];
		return {
			mediaType: getMediaType(title),
			tmdbId: title.tmdbId,
			tvdbId: findTvdbId(state, title),
			ratingKey: hdItem?.ratingKey.toString() ?? null,
			ratingKey4k: fourKItem?.ratingKey.toString() ?? null,
			mediaAddedAt: new Date(addedAt).toISOString(),
			...(isOverseerr ? { plexUrl: url, plexUrl4k: url4k } : { mediaUrl: url, mediaUrl4k: url4k }),
		};
	});
}
