import type { QueryKey } from "@tanstack/react-query";
import type { Title } from "~/models/library/title";
import { createQueryKey } from "~/queries/query-keys";

export type TitleId = Pick<Title, "instanceId" | "remoteId">;

/** The `itemKeys` entry of every write to a title, to its seasons or albums, and to its episodes. */
export function getTitleItemKey({ instanceId, remoteId }: TitleId): string {
	return `title/${instanceId}/${remoteId}`;
}

/** The key prefix of a title's detail, parts, episodes and files. */
export function getTitleKey({ instanceId, remoteId }: TitleId): QueryKey {
	return createQueryKey(instanceId, "title", remoteId);
}

/** The lists across titles that depend on what is monitored and what is on disk. */
export function listDependentKeys(instanceId: string): QueryKey[] {
	return [createQueryKey(instanceId, "calendar"), createQueryKey(instanceId, "backlog")];
}

/** The queries that change when a download starts, fails or is imported. */
export function listDownloadKeys(instanceId: string): QueryKey[] {
	return [
		createQueryKey(instanceId, "queueItems"),
		createQueryKey(instanceId, "history"),
		createQueryKey(instanceId, "titleHistory"),
		createQueryKey(instanceId, "blocklist"),
		...listDependentKeys(instanceId),
	];
}
