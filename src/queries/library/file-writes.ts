import type { CommandStatus } from "~/api/capabilities/title-operations";
import { ServiceError } from "~/api/http/service-error";
import { readBack } from "~/api/read-back";
import { t } from "~/i18n";
import { formatBytes } from "~/i18n/format";
import {
	type FileDeletionPlan,
	type FileState,
	planFileDeletion,
	planReplacement,
	type ReplacementChoices,
	type ReplacementPlan,
	type ReplacementState,
} from "~/models/library/file-deletion";
import { type FileRename, type LibraryFile, sumFileSizes } from "~/models/library/library-file";
import type { TitleScope } from "~/models/library/title";
import { createWrite } from "~/queries/create-write";
import { createPrefixUpdate } from "~/queries/data-updates";
import { getClient } from "~/queries/instance-query";
import { createPlannedWrite } from "~/queries/planned-write";
import { createQueryKey } from "~/queries/query-keys";
import type { WriteStep } from "~/queries/write-steps";
import type { AppRuntime } from "~/runtime/app-runtime";
import { readFileSettings } from "./files";
import { listSearchSteps } from "./search-writes";
import { reloadTitle } from "./title-detail";
import {
	getTitleItemKey,
	getTitleKey,
	listDependentKeys,
	listDownloadKeys,
	type TitleId,
} from "./title-keys";

/** The files of `scope`, or only the one with `fileId`. */
export type FileSelection = { instanceId: string; scope: TitleScope; fileId?: number };

export function getFileItemKey(instanceId: string, fileId: number): string {
	return `file/${instanceId}/${fileId}`;
}

async function readFileState(
	runtime: AppRuntime,
	{ instanceId, scope, fileId }: FileSelection,
): Promise<FileState> {
	const manager = await getClient(runtime, instanceId, "library");
	const [title, files, settings] = await Promise.all([
		manager.getTitle(scope.titleId),
		manager.listFiles(scope),
		readFileSettings(manager),
	]);
	return {
		title,
		files: files.filter(({ id }) => fileId === undefined || id === fileId),
		settings,
	};
}

/** One request per file, because the bulk route stops at its first error without naming the file. */
function listDeletionSteps(runtime: AppRuntime, { title, files }: FileState): WriteStep[] {
	const { instanceId, remoteId } = title;
	return files.map((file) => ({
		instanceId,
		itemKeys: [getFileItemKey(instanceId, file.id)],
		updates: [
			createPrefixUpdate<LibraryFile[]>(
				createQueryKey(instanceId, "title", remoteId, "files"),
				(cachedFiles) => cachedFiles.filter(({ id }) => id !== file.id),
			),
		],
		invalidatedKeys: [getTitleKey(title), ...listDependentKeys(instanceId)],
		uncertainKeys: [createQueryKey(instanceId, "titles")],
		async send() {
			const manager = await getClient(runtime, instanceId, "library");
			if (!manager.deleteFile) throw new ServiceError("request_rejected");
			await manager.deleteFile(file.id);
			if (file === files.at(-1)) await reloadTitle(runtime, title);
		},
	}));
}

export const deleteFilesWrite = createPlannedWrite<
	FileSelection,
	FileState,
	null,
	FileDeletionPlan
>({
	name: "library.deleteFiles",
	readState: readFileState,
	derivePlan: planFileDeletion,
	getSteps: listDeletionSteps,
	describeSuccess: ({ files }) =>
		files.length === 0
			? { tone: "neutral", title: t("files.delete.alreadyDeleted") }
			: {
					title: t("files.delete.done", { count: files.length }),
					message: formatBytes(sumFileSizes(files)),
				},
	describeProgress: (confirmedCount, itemCount) =>
		t("files.delete.progress", { confirmedCount, itemCount }),
});

async function readReplacementState(
	runtime: AppRuntime,
	selection: FileSelection,
): Promise<ReplacementState> {
	const { instanceId, scope } = selection;
	const manager = await getClient(runtime, instanceId, "library");
	const [state, redownloadsFailed] = await Promise.all([
		readFileState(runtime, selection),
		manager.getRemovalSettings?.().then(
			(settings) => settings.redownloadsFailed,
			() => true,
		),
	]);
	const [file] = state.files;
	const source = file && (await manager.findFileSource?.(scope.titleId, file));
	return { ...state, scope, source: source ?? null, redownloadsFailed: redownloadsFailed ?? true };
}

/** The blocklisting comes first, so that no file is deleted while its release can be grabbed again. */
function listReplacementSteps(runtime: AppRuntime, plan: ReplacementPlan): WriteStep[] {
	const { title, scope, source, deletesNow, method } = plan;
	const { instanceId } = title;
	const steps: WriteStep[] = [];
	if (source) {
		steps.push({
			instanceId,
			itemKeys: [`blocklist/${instanceId}/${source.recordId}`],
			invalidatedKeys: listDownloadKeys(instanceId),
			send: async () => (await getClient(runtime, instanceId, "library")).blocklistSource?.(source),
		});
	}
	if (deletesNow) steps.push(...listDeletionSteps(runtime, plan));
	if (method === "search") steps.push(...listSearchSteps(runtime, [{ instanceId, scope }]));
	return steps;
}

/** Replaces the file of a movie or an episode, or the files of an album. */
export const replaceFilesWrite = createPlannedWrite<
	FileSelection,
	ReplacementState,
	ReplacementChoices,
	ReplacementPlan
>({
	name: "library.replaceFiles",
	stopsAtFailure: true,
	readState: readReplacementState,
	derivePlan: planReplacement,
	getSteps: listReplacementSteps,
	describeSuccess({ source, deletesNow, files, method }) {
		const results = [
			source && t("files.replace.done.blocklisted"),
			deletesNow && files.length > 0 && t("files.delete.done", { count: files.length }),
			method === "search" && t("files.replace.done.searching"),
		].filter((result) => typeof result === "string");
		const [title, ...otherResults] = results;
		return title ? { title, message: otherResults.join(" · ") } : null;
	},
	describeProgress: (confirmedCount, itemCount) =>
		t("files.replace.progress", { confirmedCount, itemCount }),
});

type RenameOutcome = { status: CommandStatus; renamedCount: number };

export const renameFilesWrite = createWrite<
	{ title: TitleId; renames: FileRename[] },
	RenameOutcome
>({
	name: "library.renameFiles",
	getSteps: (runtime, { title, renames }) => [
		{
			instanceId: title.instanceId,
			itemKeys: [`rename/${getTitleItemKey(title)}`],
			invalidatedKeys: [getTitleKey(title)],
			async send() {
				const manager = await getClient(runtime, title.instanceId, "library");
				const status = await manager.renameFiles(title.remoteId, renames);
				const remaining = await readBack(() => manager.listRenames(title.remoteId));
				const remainingIds = new Set(remaining.map(({ fileId }) => fileId));
				const renamedCount = renames.filter(({ fileId }) => !remainingIds.has(fileId)).length;
				if (status === "completed" && renamedCount === 0)
					throw new ServiceError("no_effect", { reason: "rename_failed" });
				return { status, renamedCount };
			},
		},
	],
	describeSuccess({ renames }, [outcome]) {
		const counts = { count: renames.length, renamedCount: outcome?.renamedCount ?? 0 };
		if (counts.renamedCount === counts.count) return { title: t("files.rename.done", counts) };
		const title = t("files.rename.partial", counts);
		if (outcome?.status === "running")
			return { tone: "neutral", title, message: t("files.rename.running") };
		return { tone: "warning", title, message: t("files.rename.failed") };
	},
});

/** `name` is the instance's name. */
type TitleCommand = { title: TitleId; command: "refresh" | "rescan"; name: string };

export const runTitleCommandWrite = createWrite<TitleCommand, CommandStatus>({
	name: "library.runTitleCommand",
	getSteps: (runtime, { title, command }) => [
		{
			instanceId: title.instanceId,
			itemKeys: [`${command}/${getTitleItemKey(title)}`],
			invalidatedKeys: [getTitleKey(title), ...listDependentKeys(title.instanceId)],
			async send() {
				const manager = await getClient(runtime, title.instanceId, "library");
				const status = await (command === "refresh"
					? manager.refreshTitle(title.remoteId)
					: manager.rescanTitle(title.remoteId));
				await reloadTitle(runtime, title);
				return status;
			},
		},
	],
	describeSuccess: ({ command, name }, [status = "completed"]) => ({
		tone: status === "completed" ? "success" : "neutral",
		title: t(`title.command.${command}.${status}`, { name }),
	}),
});
