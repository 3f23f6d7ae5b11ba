import type { FakeContext } from "../fake-service";
import type { FakeTitle } from "../manager/library";
import type { FakeHealthIssue } from "../servarr/base";
import { getById } from "../servarr/errors";
import { createFakeServarrManager, type FakeServarrManager } from "../servarr/manager";
import { selectByTitleIds, VIDEO_HISTORY_TYPES } from "../servarr/resources";
import { createMovieDetailRoutes } from "./movie-details";
import {
	createWebhookPayloads,
	listReleaseDates,
	serializeMetadata,
	serializeMovie,
	serializeMovieFile,
} from "./resources";
import { createMovieState } from "./seed";

export type FakeRadarr = FakeServarrManager;

const INDEXER_WARNING: FakeHealthIssue = {
	source: "IndexerStatusCheck",
	type: "warning",
	message: "Indexers unavailable due to failures: Driftwood",
	wikiUrl: "https://wiki.servarr.com/radarr/system#indexers-are-unavailable-due-to-failures",
};

export function createFakeRadarr(context: FakeContext): FakeRadarr {
	const state = createMovieState(context);
	const { library } = state;
	const serializeTitle = (title: FakeTitle) => serializeMovie(context, title);
	const manager = createFakeServarrManager(context, state, {
		identity: {
			appName: "Radarr",
			apiVersion: "v3",
			defaultVersion: "7.2.0.11156",
			eventFlags: ["onGrab", "onDownload", "onUpgrade", "onManualInteractionRequired"],
		},
		resource: "movie",
		externalIdKey: "tmdbId",
		requiredAddKeys: [],
		searchOnAddKey: "searchForMovie",
		missingSearchCommand: "MissingMoviesSearch",
		historyTypes: VIDEO_HISTORY_TYPES,
		historyFilterVersion: "5.3.1",
		serializeMetadata,
		serializeTitle,
		serializeReferences: (title, _item, query) => ({
			movieId: title.id,
			movie: query.includeMovie === "true" ? serializeTitle(title) : undefined,
		}),
		serializeImportMatch: (title) => ({ movie: serializeTitle(title) }),
		listCalendarResources: (start, end) =>
			library.titles
				.filter(
					(title) =>
						title.monitored &&
						listReleaseDates(title).some(([, time]) => time >= start && time <= end),
				)
				.map(serializeTitle),
		selectItems: ({ movieIds, movieId }) => selectByTitleIds(library, movieIds ?? movieId),
		createWebhookPayloads,
	});
	manager.api.route("/", createMovieDetailRoutes(library));
	manager.api.get("/moviefile", ({ req, json }) => {
		const title = getById(library.titles, req.query("movieId"));
		return json(title.items.flatMap((item) => serializeMovieFile(title, item) ?? []));
	});
	if (context.name === "radarr") void manager.setHealthIssues([INDEXER_WARNING]);
	return manager;
}
