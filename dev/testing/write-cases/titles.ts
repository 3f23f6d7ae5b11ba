import { reviewCandidates } from "~/models/library/manual-import";
import type { Title } from "~/models/library/title";
import { runWrite } from "~/queries/create-write";
import { getClient } from "~/queries/instance-query";
import { startManagerCommandWrite } from "~/queries/instances/manager-command-writes";
import {
	deleteFilesWrite,
	renameFilesWrite,
	replaceFilesWrite,
	runTitleCommandWrite,
} from "~/queries/library/file-writes";
import { getFilesQuery } from "~/queries/library/files";
import { importFilesWrite } from "~/queries/library/import-writes";
import {
	grabReleaseWrite,
	queueSearchesWrite,
	searchNowWrite,
} from "~/queries/library/search-writes";
import { deleteTitlesWrite } from "~/queries/library/title-deletion-writes";
import {
	getEditOptionsQuery,
	getTitleDetailQuery,
	getTitlePartsQuery,
} from "~/queries/library/title-detail";
import {
	createTagWrite,
	editTitlesWrite,
	setPartMonitoredWrite,
} from "~/queries/library/title-writes";
import { getTitlesQuery } from "~/queries/library/titles";
import type { WriteReport } from "~/queries/write-report";
import type { FakeRadarr } from "../../fake-servers/radarr/server";
import { readPlan, sendPlanned } from "../send-planned";
import {
	observeValue,
	type PreparedWrite,
	type WriteCase,
	type WriteCaseContext,
} from "../write-case";

type ManagerName = "sonarr" | "radarr" | "listenarr";

async function prepareTitle(
	context: WriteCaseContext,
	managerName: ManagerName,
	titleName: string,
) {
	const { runtime, stack, instanceIds } = context;
	const instanceId = instanceIds[managerName];
	const titles = await runtime.queryClient.fetchQuery(getTitlesQuery(runtime, instanceId));
	const title = titles.find((other) => other.title === titleName);
	if (!title) throw new Error(`The library has no title with titleName=${titleName}`);
	const fake = stack.getService<FakeRadarr>(managerName);
	return {
		runtime,
		instanceId,
		title,
		fake,
		scope: { type: "title", titleId: title.remoteId } as const,
		observeEntry: (select: (entry: Title | undefined) => unknown) =>
			observeValue(
				(device) => getTitlesQuery(device, instanceId),
				(library) => select(library.find(({ remoteId }) => remoteId === title.remoteId)),
			),
		countDownloads: () =>
			fake.activity.listTracked().filter(({ release }) => release.title.id === title.remoteId)
				.length,
	};
}

/** For a write whose second tap repeats the first and changes nothing more. */
function repeatTap(
	send: () => Promise<WriteReport>,
	before: unknown,
	after: unknown,
): PreparedWrite {
	return { send, before, after, secondTap: { send, after } };
}

function createMonitoringCase(managerName: ManagerName, titleName: string): WriteCase {
	return {
		write: editTitlesWrite,
		variant: `monitoring in ${managerName}`,
		fakes: [managerName],
		requestPattern: /^PUT /,
		async prepare(context) {
			const { runtime, title, observeEntry } = await prepareTitle(context, managerName, titleName);
			const setMonitored = (monitored: boolean) =>
				runWrite(runtime, editTitlesWrite, { titles: [title], changes: [{ monitored }] });
			return {
				send: () => setMonitored(false),
				observed: observeEntry((entry) => entry?.monitored),
				before: true,
				after: false,
				secondTap: { send: () => setMonitored(true), after: true },
			};
		},
	};
}

export const WRITE_CASES: WriteCase[] = [
	createMonitoringCase("radarr", "Low Tide"),
	createMonitoringCase("listenarr", "Signal Fires"),
	{
		write: editTitlesWrite,
		variant: "move",
		fakes: ["radarr"],
		requestPattern: /^PUT /,
		async prepare(context) {
			const { runtime, title, observeEntry } = await prepareTitle(context, "radarr", "Low Tide");
			const moveTo = (rootFolderPath: string) =>
				runWrite(runtime, editTitlesWrite, {
					titles: [title],
					changes: [],
					move: { rootFolderPath, moveFiles: true },
				});
			return {
				send: () => moveTo("/archive/movies"),
				observed: observeEntry((entry) => entry?.rootFolderPath),
				before: "/data/movies",
				after: "/archive/movies",
				secondTap: { send: () => moveTo("/data/movies"), after: "/data/movies" },
			};
		},
	},
	{
		write: setPartMonitoredWrite,
		variant: "two seasons",
		fakes: ["sonarr"],
		requestPattern: /^PUT /,
		async prepare(context) {
			const { runtime, title } = await prepareTitle(context, "sonarr", "Night Signal");
			const unmonitorSeason = (groupId: number) =>
				runWrite(runtime, setPartMonitoredWrite, {
					title,
					scope: { type: "group", titleId: title.remoteId, groupId },
					monitored: false,
				});
			return {
				send: () => unmonitorSeason(2),
				observed: observeValue(
					(device) => getTitleDetailQuery(device, title),
					({ groups }) => groups.filter(({ monitored }) => monitored).map(({ id }) => id),
				),
				before: [2, 1],
				after: [1],
				secondTap: { send: () => unmonitorSeason(1), after: [] },
			};
		},
	},
	{
		write: setPartMonitoredWrite,
		variant: "episode",
		fakes: ["sonarr"],
		requestPattern: /^PUT /,
		async prepare(context) {
			const { runtime, title } = await prepareTitle(context, "sonarr", "Night Signal");
			const scope = { type: "part", titleId: title.remoteId, partId: 3 } as const;
			const setMonitored = (monitored: boolean) =>
				runWrite(runtime, setPartMonitoredWrite, { title, scope, monitored });
			return {
				send: () => setMonitored(false),
				observed: observeValue(
					(device) => getTitlePartsQuery(device, title, 1),
					(parts) => parts.filter(({ monitored }) => !monitored).map(({ id }) => id),
				),
				before: [],
				after: [3],
				secondTap: { send: () => setMonitored(true), after: [] },
			};
		},
	},
	{
		write: createTagWrite,
		fakes: ["radarr"],
		requestPattern: /^POST .*\/tag/,
		prepare: async ({ runtime, instanceIds: { radarr: instanceId } }) => ({
			...repeatTap(() => runWrite(runtime, createTagWrite, { instanceId, label: "kids" }), 0, 1),
			hasOverlay: false,
			observed: observeValue(
				(device) => getEditOptionsQuery(device, instanceId),
				({ tags }) => tags?.filter(({ name }) => name === "kids").length,
			),
		}),
	},
	{
		write: deleteTitlesWrite,
		fakes: ["radarr"],
		requestPattern: /^DELETE /,
		async prepare(context) {
			const { runtime, title, observeEntry } = await prepareTitle(context, "radarr", "Low Tide");
			const choices = { deleteFiles: true, addExclusion: false };
			return {
				...repeatTap(() => sendPlanned(runtime, deleteTitlesWrite, [title], choices), true, false),
				observed: observeEntry((entry) => entry !== undefined),
			};
		},
	},
	{
		write: deleteFilesWrite,
		fakes: ["radarr"],
		requestPattern: /^DELETE /,
		async prepare(context) {
			const { runtime, instanceId, scope } = await prepareTitle(context, "radarr", "Low Tide");
			return {
				...repeatTap(
					() => sendPlanned(runtime, deleteFilesWrite, { instanceId, scope }, null),
					1,
					0,
				),
				observed: observeValue(
					(device) => getFilesQuery(device, instanceId, scope),
					(files) => files.length,
				),
			};
		},
	},
	{
		write: replaceFilesWrite,
		fakes: ["radarr"],
		requestPattern: /^POST .*\/history\/failed/,
		async prepare(context) {
			const { runtime, instanceId, scope, fake } = await prepareTitle(
				context,
				"radarr",
				"Low Tide",
			);
			const choices = { method: "search", deletesNow: false } as const;
			const send = () => sendPlanned(runtime, replaceFilesWrite, { instanceId, scope }, choices);
			const releaseName = "Low.Tide.2020.Bluray.1080p-LUMEN";
			return {
				...repeatTap(send, false, true),
				readService: () => fake.activity.blocklist.has(releaseName),
			};
		},
	},
	{
		write: renameFilesWrite,
		fakes: ["radarr"],
		requestPattern: /^POST .*RenameFiles/,
		async prepare(context) {
			const { runtime, instanceId, title, scope } = await prepareTitle(
				context,
				"radarr",
				"Neon Mile",
			);
			const manager = await getClient(runtime, instanceId, "library");
			const renames = await manager.listRenames(title.remoteId);
			const send = () => runWrite(runtime, renameFilesWrite, { title, renames });
			return {
				...repeatTap(send, renames[0]?.currentPath, "Neon Mile (2022) Bluray-1080p.mkv"),
				readService: async () => (await manager.listFiles(scope))[0]?.name,
			};
		},
	},
	{
		write: runTitleCommandWrite,
		fakes: ["radarr"],
		requestPattern: /^POST .*RescanMovie/,
		async prepare(context) {
			const { runtime, title, fake } = await prepareTitle(context, "radarr", "Low Tide");
			context.stack.disk.deletePath("/data/movies/Low Tide");
			const send = () =>
				runWrite(runtime, runTitleCommandWrite, { title, command: "rescan", name: "Radarr" });
			return {
				...repeatTap(send, true, false),
				readService: () => fake.library.getByName("Low Tide").items[0]?.hasFile,
			};
		},
	},
	{
		write: searchNowWrite,
		fakes: ["radarr"],
		requestPattern: /^POST .*MoviesSearch/,
		async prepare(context) {
			const { runtime, instanceId, scope, countDownloads } = await prepareTitle(
				context,
				"radarr",
				"Dust Choir",
			);
			const search = { instanceId, scope, name: "Radarr", subject: "Dust Choir" };
			return {
				...repeatTap(() => runWrite(runtime, searchNowWrite, search), 0, 1),
				readService: countDownloads,
			};
		},
	},
	{
		write: queueSearchesWrite,
		fakes: ["radarr"],
		requestPattern: /^POST .*MoviesSearch/,
		async prepare(context) {
			const { runtime, instanceId, scope, countDownloads } = await prepareTitle(
				context,
				"radarr",
				"Dust Choir",
			);
			const send = () => runWrite(runtime, queueSearchesWrite, [{ instanceId, scope }]);
			return { ...repeatTap(send, 0, 1), readService: countDownloads };
		},
	},
	{
		write: startManagerCommandWrite,
		fakes: ["radarr"],
		requestPattern: /^POST .*MoviesSearch/,
		async prepare(context) {
			const { runtime, instanceId, countDownloads } = await prepareTitle(
				context,
				"radarr",
				"Dust Choir",
			);
			const request = {
				instance: { id: instanceId, name: "Radarr" },
				command: "searchAllMissing",
			} as const;
			const send = () => runWrite(runtime, startManagerCommandWrite, request);
			return { ...repeatTap(send, 0, 1), readService: countDownloads };
		},
	},
	{
		write: grabReleaseWrite,
		fakes: ["radarr"],
		requestPattern: /^POST .*\/release/,
		async prepare(context) {
			const { runtime, instanceId, scope, countDownloads } = await prepareTitle(
				context,
				"radarr",
				"Dust Choir",
			);
			const [release] = await (await getClient(runtime, instanceId, "library")).listReleases(scope);
			if (!release) throw new Error("The fake Radarr lists no release");
			const send = () => runWrite(runtime, grabReleaseWrite, { release, scope, name: "Radarr" });
			return { ...repeatTap(send, 0, 1), readService: countDownloads };
		},
	},
	{
		write: importFilesWrite,
		fakes: ["radarr"],
		requestPattern: /^POST .*ManualImport/,
		async prepare(context) {
			const { runtime, instanceId, fake } = await prepareTitle(context, "radarr", "Salt & Ember");
			const manager = await getClient(runtime, instanceId, "library");
			const item = (await manager.listQueueItems()).find(({ stage }) => stage === "importing");
			if (!item) throw new Error("The fake Radarr has no blocked import");
			const reviewed = reviewCandidates((await manager.listImportCandidates?.(item)) ?? [], {});
			const candidates = reviewed.filter(({ isSelected }) => isSelected);
			const plan = await readPlan(runtime, importFilesWrite, { item, candidates }, null);
			return {
				...repeatTap(() => runWrite(runtime, importFilesWrite.write, plan), false, true),
				readService: () => fake.library.getByName("Salt & Ember").items[0]?.hasFile,
			};
		},
	},
];
