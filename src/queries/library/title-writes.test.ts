import { QueryObserver } from "@tanstack/react-query";
import { ServiceError } from "~/api/http/service-error";
import { getClient } from "~/queries/instance-query";
import type { AppRuntime } from "~/runtime/app-runtime";
import { connectFakes, type InstanceIds } from "../../../dev/entry/connect-fakes";
import type { FakeRadarr } from "../../../dev/fake-servers/radarr/server";
import { launchRuntime } from "../../../dev/testing/launch-runtime";
import { createMemoryDependencies } from "../../../dev/testing/memory-dependencies";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { getTitleDetailQuery, getTitlePartsQuery } from "./title-detail";
import {
	deleteTitle,
	editTitle,
	queueSearches,
	setGroupMonitored,
	setPartMonitored,
	setTitlesMonitored,
} from "./title-writes";
import { getTitlesQuery } from "./titles";

type Manager = "sonarr" | "radarr" | "radarr4k";

const MANAGERS: Manager[] = ["sonarr", "radarr", "radarr4k"];
const fakes = setUpFakeStack();
let runtime: AppRuntime;
let ids: InstanceIds;
/** Runs after a fake has handled a request and before the app receives the response. */
let interceptResponse: (method: string, path: string) => Promise<void>;

const interceptingFetch: typeof fetch = async (url, init) => {
	const response = await fetch(url, init);
	await interceptResponse(init?.method ?? "GET", new URL(String(url)).pathname);
	return response;
};

beforeEach(async () => {
	interceptResponse = async () => undefined;
	runtime = await launchRuntime(createMemoryDependencies(fakes.stack.url, interceptingFetch));
	ids = await connectFakes(runtime, fakes.stack.url, MANAGERS);
	await Promise.all([...runtime.pendingChecks.values(), ...MANAGERS.map(refreshLibrary)]);
});
afterEach(() => runtime.queryClient.clear());

function refreshLibrary(name: Manager) {
	return runtime.queryClient.fetchQuery({ ...getTitlesQuery(runtime, ids[name]), staleTime: 0 });
}

function findCachedTitle(name: Manager, title: string) {
	return runtime.queryClient
		.getQueryData(getTitlesQuery(runtime, ids[name]).queryKey)
		?.find((other) => other.title === title);
}

function getCachedTitle(name: Manager, title: string) {
	const cachedTitle = findCachedTitle(name, title);
	if (!cachedTitle) throw new Error(`No cached title: name=${name}, title=${title}`);
	return cachedTitle;
}

function getServerLibrary(name: Manager) {
	return fakes.stack.getService<FakeRadarr>(name).library;
}

function countLibraryDownloads() {
	return fakes.stack.listRequests("radarr").filter(({ path }) => path === "/api/v3/movie").length;
}

/** Suspends matching responses. Resolves, once the fake has answered, with the function that resumes one. */
function suspendResponse(method: string, pathSuffix: string) {
	return new Promise<() => void>((resolveSuspension) => {
		interceptResponse = async (requestMethod, path) => {
			if (requestMethod === method && path.endsWith(pathSuffix))
				await new Promise<void>((resume) => resolveSuspension(resume));
		};
	});
}

function rejectWrites(name: Manager, method = "PUT") {
	fakes.stack.setFault(name, { type: "status", status: 500, match: `${method} ` });
}

describe("monitoring a title", () => {
	test("changes the cached library before the instance answers", async () => {
		const suspension = suspendResponse("PUT", "/editor");
		const write = setTitlesMonitored(runtime, [getCachedTitle("radarr", "Low Tide")], false);
		const resumeResponse = await suspension;
		expect(getCachedTitle("radarr", "Low Tide").monitored).toBe(false);
		resumeResponse();
		await write;
	});

	test("does not download the library again", async () => {
		const observer = new QueryObserver(runtime.queryClient, getTitlesQuery(runtime, ids.radarr));
		const unsubscribe = observer.subscribe(() => undefined);
		await setTitlesMonitored(runtime, [getCachedTitle("radarr", "Low Tide")], false);
		expect([countLibraryDownloads(), observer.getCurrentResult().isStale]).toEqual([1, false]);
		unsubscribe();
	});

	test("leaves the copy on another instance unchanged", async () => {
		await setTitlesMonitored(runtime, [getCachedTitle("radarr4k", "Meridian")], false);
		expect(getServerLibrary("radarr4k").getByName("Meridian").monitored).toBe(false);
		expect(getServerLibrary("radarr").getByName("Meridian").monitored).toBe(true);
	});

	test("keeps the missing flag equal to the instance's", async () => {
		for (const monitored of [false, true]) {
			await setTitlesMonitored(runtime, [getCachedTitle("radarr", "Dust Choir")], monitored);
			const optimisticTitle = getCachedTitle("radarr", "Dust Choir");
			await refreshLibrary("radarr");
			expect(optimisticTitle).toEqual({
				...getCachedTitle("radarr", "Dust Choir"),
				isMissing: monitored,
			});
		}
	});

	test("reverts only the titles of the instance that refused", async () => {
		rejectWrites("radarr4k");
		const titles = [getCachedTitle("radarr", "Meridian"), getCachedTitle("radarr4k", "Meridian")];
		await expect(setTitlesMonitored(runtime, titles, false)).rejects.toThrow("server_error");
		expect(getCachedTitle("radarr", "Meridian").monitored).toBe(false);
		expect(getCachedTitle("radarr4k", "Meridian").monitored).toBe(true);
	});

	test("reverts each title of a mixed selection to its own flag", async () => {
		rejectWrites("radarr");
		const titles = [getCachedTitle("radarr", "Paper Moons"), getCachedTitle("radarr", "Low Tide")];
		await expect(setTitlesMonitored(runtime, titles, true)).rejects.toThrow();
		expect(titles.map(({ title }) => getCachedTitle("radarr", title).monitored)).toEqual([
			false,
			true,
		]);
	});

	test("asks the instance after a timeout instead of reverting", async () => {
		const title = getCachedTitle("radarr", "Low Tide");
		jest
			.spyOn(await getClient(runtime, ids.radarr, "library"), "setMonitored")
			.mockRejectedValue(new ServiceError("timeout"));
		const suspension = suspendResponse("GET", `/movie/${title.remoteId}`);
		await expect(setTitlesMonitored(runtime, [title], false)).rejects.toThrow("timeout");
		expect(getCachedTitle("radarr", "Low Tide").monitored).toBe(false);
		(await suspension)();
		await runtime.queryClient.fetchQuery(getTitleDetailQuery(runtime, title));
		expect(getCachedTitle("radarr", "Low Tide").monitored).toBe(true);
	});

	test("survives a relaunch, also when no screen had opened the library", async () => {
		runtime = await launchRuntime(runtime.dependencies);
		await setTitlesMonitored(runtime, [getCachedTitle("radarr", "Low Tide")], false);
		runtime = await launchRuntime(runtime.dependencies);
		expect(getCachedTitle("radarr", "Low Tide").monitored).toBe(false);
	});
});

describe("a running library refresh", () => {
	test("does not undo a later write", async () => {
		const suspension = suspendResponse("GET", "/movie");
		const refresh = refreshLibrary("radarr");
		const resumeResponse = await suspension;
		await setTitlesMonitored(runtime, [getCachedTitle("radarr", "Low Tide")], false);
		await deleteTitle(runtime, getCachedTitle("radarr", "Meridian"), { deleteFiles: false });
		resumeResponse();
		await refresh;
		expect(getCachedTitle("radarr", "Low Tide").monitored).toBe(false);
		expect(findCachedTitle("radarr", "Meridian")).toBeUndefined();
	});

	test("completes after its screen has closed", async () => {
		getServerLibrary("radarr").getByName("Low Tide").monitored = false;
		const query = { ...getTitlesQuery(runtime, ids.radarr), staleTime: 0 };
		const suspension = suspendResponse("GET", "/movie");
		const unsubscribe = new QueryObserver(runtime.queryClient, query).subscribe(() => undefined);
		const resumeResponse = await suspension;
		unsubscribe();
		interceptResponse = async () => undefined;
		resumeResponse();
		await refreshLibrary("radarr");
		expect([countLibraryDownloads(), getCachedTitle("radarr", "Low Tide").monitored]).toEqual([
			2,
			false,
		]);
	});
});

describe("deleting a title", () => {
	test.each([false, true])("passes deleteFiles=%s", async (deleteFiles) => {
		await deleteTitle(runtime, getCachedTitle("radarr", "Low Tide"), { deleteFiles });
		expect(getServerLibrary("radarr").deletions).toMatchObject([{ deletedFiles: deleteFiles }]);
	});

	test("restores the entry when the instance refuses", async () => {
		rejectWrites("radarr", "DELETE");
		const title = getCachedTitle("radarr", "Low Tide");
		await expect(deleteTitle(runtime, title, { deleteFiles: false })).rejects.toThrow();
		expect(findCachedTitle("radarr", "Low Tide")).toEqual(title);
	});
});

describe("a title's detail", () => {
	test("corrects its library entry without adding detail fields to it", async () => {
		const title = getCachedTitle("radarr", "Low Tide");
		getServerLibrary("radarr").getByName("Low Tide").monitored = false;
		await runtime.queryClient.fetchQuery(getTitleDetailQuery(runtime, title));
		expect(getCachedTitle("radarr", "Low Tide")).toEqual({ ...title, monitored: false });
	});

	test("removes the library entry of a title that was deleted elsewhere", async () => {
		const title = getCachedTitle("radarr", "Low Tide");
		const client = await getClient(runtime, ids.radarr, "library");
		await client.deleteTitle(title.remoteId, { deleteFiles: false });
		await runtime.queryClient.prefetchQuery(getTitleDetailQuery(runtime, title));
		expect(findCachedTitle("radarr", "Low Tide")).toBeUndefined();
	});

	test("reverts a refused edit", async () => {
		const query = getTitleDetailQuery(runtime, getCachedTitle("radarr", "Low Tide"));
		const detail = await runtime.queryClient.fetchQuery(query);
		rejectWrites("radarr");
		await expect(editTitle(runtime, detail, { qualityProfileId: 4, tagIds: [] })).rejects.toThrow();
		expect(runtime.queryClient.getQueryData(query.queryKey)).toEqual(detail);
	});
});

describe("seasons and episodes", () => {
	async function loadSeason() {
		const series = getCachedTitle("sonarr", "Night Signal");
		const query = getTitlePartsQuery(runtime, series, 1);
		const episodes = await runtime.queryClient.fetchQuery(query);
		const listUnmonitoredIds = () =>
			runtime.queryClient
				.getQueryData(query.queryKey)
				?.flatMap(({ id, monitored }) => (monitored ? [] : id));
		return { series, episodeIds: episodes.map(({ id }) => id), listUnmonitoredIds };
	}

	test("a season's flag also changes its cached episodes", async () => {
		const { series, episodeIds, listUnmonitoredIds } = await loadSeason();
		await setGroupMonitored(runtime, series, 1, false);
		expect(listUnmonitoredIds()).toEqual(episodeIds);
	});

	test("an episode's flag changes only that episode", async () => {
		const { series, episodeIds, listUnmonitoredIds } = await loadSeason();
		await setPartMonitored(runtime, series, Number(episodeIds[2]), false);
		expect(listUnmonitoredIds()).toEqual([episodeIds[2]]);
	});
});

test("a bulk search sends each instance only its own ids", async () => {
	const titles = [getCachedTitle("radarr", "Dust Choir"), getCachedTitle("radarr4k", "Aurora Run")];
	await queueSearches(runtime, titles);
	const sentIds = (["radarr", "radarr4k"] as const).map((name) =>
		fakes.stack
			.listRequests(name)
			.flatMap(({ method, body }) => (method === "POST" ? JSON.parse(body).movieIds : [])),
	);
	expect(sentIds).toEqual(titles.map(({ remoteId }) => [remoteId]));
});
