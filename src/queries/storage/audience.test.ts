import { DAY_MS } from "~/models/duration";
import { createAudience } from "~/models/storage/audience";
import {
	listLargestTitles,
	listUnplayed,
	listWatchedByRequesters,
	type StorageEntry,
} from "~/models/storage/storage-lists";
import { getCuratedTitle } from "../../../dev/fake-servers/catalog/catalog";
import type { FakeSeerr } from "../../../dev/fake-servers/seerr/server";
import type { FakeServarrManager } from "../../../dev/fake-servers/servarr/manager";
import type { FakePlay } from "../../../dev/fake-servers/tautulli/plays";
import type { FakeTautulli } from "../../../dev/fake-servers/tautulli/server";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { connectQueueDevice } from "../../../dev/testing/queue-device";
import { readLibrary } from "../../../dev/testing/storage-device";
import {
	combineAudienceSources,
	getPlayHistoryQuery,
	getPlexLookupsQuery,
	getRequestIndexQuery,
} from "./audience";

const fakes = setUpFakeStack();

const getTautulli = () => fakes.stack.getService<FakeTautulli>("tautulli");

function addPlay(kind: "movie" | "series", name: string, fields: Partial<FakePlay> = {}) {
	const { plays } = getTautulli();
	const title = getCuratedTitle(kind, name);
	plays.unshift({
		id: plays.length + 1,
		title,
		userName: "Theo",
		startedAt: Date.now(),
		percentComplete: 100,
		...fields,
	});
}

function listNames(entries: StorageEntry[]) {
	return entries
		.map(
			({ title, seasonNumber }) =>
				`${title.title}${seasonNumber === null ? "" : ` ${seasonNumber}`}`,
		)
		.sort();
}

/** `idSource` is where the Plex items' ids come from. */
async function readLists(idSource: "seerr" | "lookup" | "none" = "seerr") {
	const { runtime, instanceIds } = await connectQueueDevice(
		fakes.stack,
		"radarr",
		"sonarr",
		"tautulli",
		"seerr",
	);
	const { queryClient } = runtime;
	const titles = [
		...(await readLibrary(runtime, instanceIds.radarr)),
		...(await readLibrary(runtime, instanceIds.sonarr)),
	];
	const audience = createAudience(
		combineAudienceSources(
			[await queryClient.fetchQuery(getPlayHistoryQuery(runtime, instanceIds.tautulli))],
			idSource === "lookup"
				? [await queryClient.fetchQuery(getPlexLookupsQuery(runtime, instanceIds.tautulli, titles))]
				: [],
			idSource === "seerr"
				? [await queryClient.fetchQuery(getRequestIndexQuery(runtime, instanceIds.seerr))]
				: [],
		),
	);
	const entries = listLargestTitles(titles);
	const { unplayed, unknown } = listUnplayed(entries, audience, Date.now() - 365 * DAY_MS);
	return {
		unplayed: listNames(unplayed),
		unknown: listNames(unknown),
		watched: listNames(listWatchedByRequesters(entries, audience)),
	};
}

describe("titles without plays", () => {
	const UNPLAYED = ["Perihelion", "Small Hours", "The Ocean Between"];

	test.each(["seerr", "lookup"] as const)("are matched by the ids from %s", async (idSource) => {
		expect(await readLists(idSource)).toMatchObject({
			unplayed: UNPLAYED,
			unknown: ["Home Movies"],
		});
	});

	test("are matched by Overseerr's ids", async () => {
		fakes.stack.reset({ versions: { seerr: "1.34.0" } });

		expect((await readLists()).unplayed).toEqual(UNPLAYED);
	});

	test("are unknown without ids", async () => {
		expect(await readLists("none")).toMatchObject({
			unplayed: [],
			unknown: ["Home Movies", ...UNPLAYED],
		});
	});

	test("are unknown when Seerr scans another Plex server", async () => {
		getTautulli().settings.plexServerId = "another-server";

		expect((await readLists()).unplayed).toEqual([]);
	});

	test("are unknown while the history is empty", async () => {
		getTautulli().plays.length = 0;

		expect((await readLists()).unplayed).toEqual([]);
	});

	test("omit a title whose 4K item was played", async () => {
		const { tmdbId } = getCuratedTitle("movie", "Perihelion");
		addPlay("movie", "Perihelion", { ratingKey: tmdbId + 10_000_000, percentComplete: 5 });

		expect((await readLists()).unplayed).toEqual(["Small Hours", "The Ocean Between"]);
	});

	test("call a title unknown that was played under an earlier rating key", async () => {
		addPlay("movie", "Small Hours", { ratingKey: 77 });

		expect((await readLists()).unknown).toContain("Small Hours");
	});

	test("include a title whose last play precedes the period", async () => {
		addPlay("movie", "Small Hours", { startedAt: Date.now() - 400 * DAY_MS });

		expect((await readLists()).unplayed).toContain("Small Hours");
	});
});

describe("requested and watched titles", () => {
	function requestTitle(kind: "movie" | "series", name: string, seasonNumbers: number[] = []) {
		const { requests } = fakes.stack.getService<FakeSeerr>("seerr");
		const title = getCuratedTitle(kind, name);
		requests.push(
			...requests.slice(-1).map((request) => ({
				...request,
				id: 99,
				title,
				seasonNumbers,
				requesterName: "Theo" as const,
			})),
		);
		getTautulli().plays.length = 0;
	}

	function listEpisodeNumbers(name: string) {
		const { items } = fakes.stack.getService<FakeServarrManager>("sonarr").library.getByName(name);
		return items
			.filter((item) => item.seasonNumber === 1 && item.hasFile)
			.map(({ number }) => number);
	}

	test("include a movie that its requester has finished", async () => {
		requestTitle("movie", "Small Hours");
		addPlay("movie", "Small Hours");

		expect((await readLists()).watched).toEqual(["Small Hours"]);
	});

	test.each([
		["its requester has only started", { percentComplete: 40 }],
		["someone else has finished", { userName: "Jonas" }],
	])("omit a movie that %s", async (_title, fields) => {
		requestTitle("movie", "Small Hours");
		addPlay("movie", "Small Hours", fields);

		expect((await readLists()).watched).toEqual([]);
	});

	test("include the finished season of a series", async () => {
		requestTitle("series", "Quiet Harbor", [1, 2]);
		for (const episodeNumber of listEpisodeNumbers("Quiet Harbor"))
			addPlay("series", "Quiet Harbor", { episodeNumber });

		expect((await readLists()).watched).toEqual(["Quiet Harbor 1"]);
	});

	test("count a repeated episode once", async () => {
		requestTitle("series", "Quiet Harbor", [1]);
		for (const number of listEpisodeNumbers("Quiet Harbor"))
			addPlay("series", "Quiet Harbor", { episodeNumber: Math.max(2, number) });

		expect((await readLists()).watched).toEqual([]);
	});
});

describe("the play history", () => {
	async function connectTautulli() {
		const { runtime, instanceIds } = await connectQueueDevice(fakes.stack, "tautulli");
		const query = { ...getPlayHistoryQuery(runtime, instanceIds.tautulli), staleTime: 0 };
		return () => runtime.queryClient.fetchQuery(query);
	}

	test("has the plays beyond the first page", async () => {
		for (let index = 0; index < 2_000; index++) addPlay("movie", "Low Tide");
		addPlay("movie", "Small Hours");
		const readHistory = await connectTautulli();

		expect((await readHistory()).viewings.map(({ name }) => name)).toContain("Small Hours");
	});

	test("equals a whole read after a read of only the newer plays", async () => {
		const readHistory = await connectTautulli();
		await readHistory();
		addPlay("movie", "Small Hours");

		const history = await readHistory();

		expect(fakes.stack.listRequests("tautulli").at(-1)?.body).toContain("after=");
		const wholeHistory = await (await connectTautulli())();
		expect(history.startedAt).toBe(wholeHistory.startedAt);
		expect(new Set(history.viewings)).toEqual(new Set(wholeHistory.viewings));
	});
});
