import type { CleanupReads } from "../capabilities/library-manager";
import { readBoolean, readOptionalString, readString } from "../http/decode";
import type { ServarrApi } from "./api";
import { isImportOf, listTitleRecords } from "./files";
import type { ManagerProfile } from "./manager-profile";
import type { ImportListWire } from "./wire/files";

export function createCleanupReads(api: ServarrApi, { resource }: ManagerProfile): CleanupReads {
	return {
		listImportLists: async () =>
			(await api.requestObjects<ImportListWire>("/importlist"))
				.filter(
					(raw) => raw.enabled !== false && readBoolean(raw.enableAutomaticAdd ?? raw.enableAuto),
				)
				.map((raw) => ({
					name: readString(raw.name),
					monitorsExisting: readBoolean(raw.shouldMonitorExisting),
				})),

		async findImportedDownloadIds(titleId, files) {
			const records = await listTitleRecords(api, resource, titleId);
			const downloadIds = new Map<number, string>();
			for (const file of files) {
				const record = records.find((candidate) => isImportOf(candidate, file));
				const downloadId = readOptionalString(record?.downloadId);
				if (downloadId) downloadIds.set(file.id, downloadId);
			}
			return downloadIds;
		},
	};
}
