import { reviewCandidates } from "~/models/library/manual-import";
import { runWrite } from "~/queries/create-write";
import { getClient } from "~/queries/instance-query";
import {
	deleteFilesWrite,
	renameFilesWrite,
	replaceFilesWrite,
	runTitleCommandWrite,
} from "~/queries/library/file-writes";
import { getFilesQuery } from "~/queries/library/files";
import { importFilesWrite } from "~/queries/library/import-writes";
import { readPlan, sendPlanned } from "../send-planned";
import { prepareTitle, repeatTap } from "../title-write-case";
import { observeValue, type WriteCase } from "../write-case";

export const WRITE_CASES: WriteCase[] = [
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
