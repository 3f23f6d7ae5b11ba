import type { Title } from "~/models/library/title";
import { getShownData } from "~/queries/data-updates";
import { getTitlesQuery } from "~/queries/library/titles";
import { connectFakes } from "../entry/connect-fakes";
import type { FakeRadarr } from "../fake-servers/radarr/server";
import type { FakeStack } from "../fake-servers/stack";
import { launchRuntime } from "./launch-runtime";
import { createMemoryDependencies } from "./memory-dependencies";

export type ManagerName = "sonarr" | "radarr" | "radarr4k" | "lidarr" | "listenarr";

/** A running app with the managers in `names` connected and their libraries cached. */
export async function setUpLibraryDevice(stack: FakeStack, names: ManagerName[]) {
	/** Runs after a fake has handled a request and before the app receives the response. */
	let interceptResponse: ((method: string, path: string) => Promise<void>) | null = null;
	const interceptingFetch: typeof fetch = async (url, init) => {
		const response = await fetch(url, init);
		await interceptResponse?.(init?.method ?? "GET", new URL(String(url)).pathname);
		return response;
	};
	const runtime = await launchRuntime(createMemoryDependencies(stack.url, interceptingFetch));
	const ids = await connectFakes(runtime, stack.url, names);

	function refreshLibrary(name: ManagerName): Promise<Title[]> {
		return runtime.queryClient.fetchQuery({ ...getTitlesQuery(runtime, ids[name]), staleTime: 0 });
	}

	function findShownTitle(name: ManagerName, titleName: string): Title | undefined {
		const titles = getShownData(runtime, getTitlesQuery(runtime, ids[name]));
		return titles?.find(({ title }) => title === titleName);
	}

	await Promise.all([...runtime.pendingChecks.values(), ...names.map(refreshLibrary)]);
	return {
		runtime,
		ids,
		refreshLibrary,
		findShownTitle,
		getShownTitle(name: ManagerName, titleName: string): Title {
			const title = findShownTitle(name, titleName);
			if (!title) throw new Error(`No shown title: name=${name}, titleName=${titleName}`);
			return title;
		},
		getFake: (name: ManagerName) => stack.getService<FakeRadarr>(name),
		/** Suspends the next matching response. Resolves, once the fake has answered, with the function that resumes it. */
		suspendResponse: (method: string, pathSuffix: string) =>
			new Promise<() => void>((resolveSuspension) => {
				interceptResponse = async (requestMethod, path) => {
					if (requestMethod !== method || !path.endsWith(pathSuffix)) return;
					interceptResponse = null;
					await new Promise<void>((resume) => resolveSuspension(resume));
				};
			}),
	};
}

export type LibraryDevice = Awaited<ReturnType<typeof setUpLibraryDevice>>;
