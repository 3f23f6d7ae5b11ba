import type { QueryKey } from "@tanstack/react-query";
import { getCalendarQuery } from "~/queries/calendar/calendar";
import { getIndexersQuery, getIndexerUsageQuery } from "~/queries/indexers/indexers";
import { getDisksQuery, getHealthIssuesQuery } from "~/queries/instances/health";
import { getSummaryQuery } from "~/queries/instances/overview";
import { getTitleDetailQuery, getTitlePartsQuery } from "~/queries/library/title-detail";
import { getTitlesQuery } from "~/queries/library/titles";
import { getPagedQuery } from "~/queries/paged-list";
import { getHistoryList } from "~/queries/queue/history";
import { getDownloadsQuery, getQueueItemsQuery } from "~/queries/queue/queue";
import { getRequestedTitleQuery, getRequestList } from "~/queries/requests/requests";
import {
	getDailyPlaysQuery,
	getRankingsQuery,
	getRecentPlaysQuery,
	getStreamActivityQuery,
} from "~/queries/stats/stats";
import {
	getMissingSubtitleList,
	getServedManagersQuery,
	getTitleSubtitlesQuery,
} from "~/queries/subtitles/subtitles";
import {
	FORMAT_1_DEVICE,
	getFormat1InstanceId,
	launchFormat1Device,
} from "../../dev/testing/format-1-device";
import { launchRuntime } from "../../dev/testing/launch-runtime";
import { setUpFakeStack } from "../../dev/testing/node-stack";
import { listShapeDifferences } from "../../dev/testing/shape-differences";
import type { AppRuntime } from "./app-runtime";

// The query modules also export hooks, which import the router.
jest.mock("expo-router", () => ({}));

// The fakes seed their calendar around the current date.
beforeAll(() => void jest.spyOn(Date, "now").mockReturnValue(Date.parse(FORMAT_1_DEVICE.savedAt)));

const fakes = setUpFakeStack();

type GetQuery = (runtime: AppRuntime, instanceId: string, key: never) => { queryKey: QueryKey };

/** The current query for each resource of format 1. `key` holds that resource's parameters in format 1. */
const QUERIES_BY_RESOURCE: Record<string, GetQuery> = {
	calendar: (runtime, id, [month]: [string]) => getCalendarQuery(runtime, id, month),
	disks: getDisksQuery,
	downloads: getDownloadsQuery,
	healthIssues: getHealthIssuesQuery,
	history: (runtime, id) => getPagedQuery(runtime, getHistoryList(runtime, id, null)),
	indexers: getIndexersQuery,
	indexerUsage: getIndexerUsageQuery,
	missingSubtitles: (runtime, id) =>
		getPagedQuery(runtime, getMissingSubtitleList(runtime, id, "series")),
	playHistory: (runtime, id) => getRankingsQuery(runtime, id, 30),
	queueItems: getQueueItemsQuery,
	requestedTitle: (runtime, instanceId, [kind, tmdbId]: ["movie", number]) =>
		getRequestedTitleQuery(runtime, { instanceId, kind, tmdbId }),
	requests: (runtime, id) =>
		getPagedQuery(runtime, getRequestList(runtime, id, { filter: "pending", requesterId: null })),
	servedManagers: getServedManagersQuery,
	streamActivity: getStreamActivityQuery,
	summary: getSummaryQuery,
	title: (runtime, instanceId, [remoteId, , groupId]: [number, string, number?]) =>
		groupId === undefined
			? getTitleDetailQuery(runtime, { instanceId, remoteId })
			: getTitlePartsQuery(runtime, { instanceId, remoteId }, groupId),
	titles: getTitlesQuery,
	titleSubtitles: (runtime, id, [kind, remoteId, externalId]: ["series", number, string]) =>
		getTitleSubtitlesQuery(runtime, id, {
			kind,
			remoteId,
			externalId,
			title: "",
			year: null,
			files: [],
		}),
};

const instances: { id: string; name: string }[] = JSON.parse(FORMAT_1_DEVICE.settings.instances);

const entries = Object.values(FORMAT_1_DEVICE.cache)
	.map((text) => {
		const [instanceId, resource, ...parameters] = JSON.parse(text).queryKey;
		const instanceName = instances.find(({ id }) => id === instanceId)?.name;
		return { instanceId, instanceName, resource, parameters };
	})
	.filter(({ resource }) => resource !== "pauseAllIds");

function getSavedTitles({ queryClient }: AppRuntime) {
	return queryClient.getQueryState([getFormat1InstanceId("radarr"), "titles"]);
}

// A failure here needs a step in src/runtime/cache-migrations/.
test.each(entries)(
	"$resource of $instanceName has the shape of a fresh read",
	async ({ instanceId, resource, parameters }) => {
		const runtime = await launchFormat1Device(fakes.stack.url);
		const getQuery = QUERIES_BY_RESOURCE[resource] as GetQuery;
		const query = getQuery(runtime, instanceId, parameters as never);
		const savedData = runtime.queryClient.getQueryData(query.queryKey);
		runtime.queryClient.clear();

		const freshData = await runtime.queryClient.fetchQuery(query);

		expect(savedData).toBeDefined();
		expect(listShapeDifferences([savedData], [freshData])).toEqual([]);
	},
);

test("a movie's calendar entries have the movie subject", async () => {
	const runtime = await launchFormat1Device(fakes.stack.url);
	const { queryKey } = getCalendarQuery(runtime, getFormat1InstanceId("radarr"), "2027-01");

	const subjects = runtime.queryClient.getQueryData(queryKey)?.map(({ subject }) => subject.type);

	expect(subjects).toEqual(["movie", "movie"]);
});

test("the play history becomes the chart of 30 days and the recent plays", async () => {
	const runtime = await launchFormat1Device(fakes.stack.url);
	const instanceId = getFormat1InstanceId("tautulli");

	const days = runtime.queryClient.getQueryData(
		getDailyPlaysQuery(runtime, instanceId, 30).queryKey,
	);
	const plays = runtime.queryClient.getQueryData(getRecentPlaysQuery(runtime, instanceId).queryKey);

	expect(days?.[0]).toEqual({ date: expect.any(String), playCount: expect.any(Number) });
	expect(plays?.[0]).toMatchObject({ instanceId, userName: expect.any(String) });
});

test("a migrated entry is read again at its next use", async () => {
	const runtime = await launchFormat1Device(fakes.stack.url);

	expect(getSavedTitles(runtime)?.isInvalidated).toBe(true);
});

test("the second launch has the data of the first", async () => {
	const runtime = await launchFormat1Device(fakes.stack.url);

	const relaunched = await launchRuntime(runtime.dependencies);

	expect(getSavedTitles(relaunched)?.data).toHaveLength(2);
	expect(getSavedTitles(relaunched)?.data).toEqual(getSavedTitles(runtime)?.data);
});

test("no entry of format 1 stays in the store", async () => {
	const { dependencies } = await launchFormat1Device(fakes.stack.url);

	const keys = await dependencies.cacheStore.listKeys();

	expect(keys.filter((key) => key in FORMAT_1_DEVICE.cache)).toEqual([]);
});
