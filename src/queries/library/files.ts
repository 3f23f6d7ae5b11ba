import type { LibraryManager } from "~/api/capabilities/library-manager";
import {
	type FileRename,
	type FileSettings,
	type LibraryFile,
	MOST_DESTRUCTIVE_FILE_SETTINGS,
} from "~/models/library/library-file";
import type { TitleScope } from "~/models/library/title";
import { createInstanceQuery, getClient, type InstanceQuery } from "~/queries/instance-query";
import type { AppRuntime } from "~/runtime/app-runtime";
import type { TitleId } from "./title-keys";

export function getFilesQuery(
	runtime: AppRuntime,
	instanceId: string,
	scope: TitleScope,
): InstanceQuery<LibraryFile[]> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["title", scope.titleId, "files", scope],
		fetchData: async (signal) =>
			(await getClient(runtime, instanceId, "library")).listFiles(scope, signal),
	});
}

/** It is dropped when its sheet closes, so that no earlier preview is ever confirmed. */
export function getRenamesQuery(
	runtime: AppRuntime,
	{ instanceId, remoteId }: TitleId,
): InstanceQuery<FileRename[]> {
	const query = createInstanceQuery(runtime, {
		instanceId,
		key: ["title", remoteId, "renames"],
		fetchData: async (signal) =>
			(await getClient(runtime, instanceId, "library")).listRenames(remoteId, signal),
	});
	return { ...query, gcTime: 0 };
}

export async function readFileSettings(manager: LibraryManager): Promise<FileSettings> {
	const settings = await manager.getFileSettings?.().catch(() => undefined);
	return settings ?? MOST_DESTRUCTIVE_FILE_SETTINGS;
}
