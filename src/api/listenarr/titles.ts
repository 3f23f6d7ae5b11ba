import type { CommandStatus, TitleOperations } from "../capabilities/title-operations";
import {
	readObjects,
	readOptionalString,
	readString,
	readStrings,
	type Unverified,
} from "../http/decode";
import { ServiceError } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";
import { pollJob } from "../managers/polling";
import type { ListenarrApi } from "./api";
import { mapBookDetail } from "./book";
import type { BookDeletionWire, BookWire, BulkUpdateResultWire, JobWire } from "./wire-types";

const PARTIAL_UPDATE_VERSION = "1.3.0";

const RUNNING_STATUSES = ["Queued", "Processing", "Running", "RetryScheduled"];

function isJobRunning({ status }: Unverified<JobWire>): boolean {
	return RUNNING_STATUSES.includes(readString(status));
}

/** `path` is the status route of a scan or a move. */
async function waitForJob(api: ListenarrApi, path: string): Promise<CommandStatus> {
	const readJob = () => api.requestObject<JobWire>(path);
	const job = await pollJob<Unverified<JobWire>>({ status: "Queued" }, readJob, isJobRunning);
	if (isJobRunning(job)) return "running";
	if (job.status === "Completed") return "completed";
	throw new ServiceError("server_error", {
		serverMessage: readOptionalString(job.error) ?? undefined,
	});
}

export function createTitleOperations(
	api: ListenarrApi,
): Omit<TitleOperations, "listTitles" | "listQualityProfiles"> {
	/** Before `PARTIAL_UPDATE_VERSION`, a PUT resets each of these fields that its body omits. */
	async function readResetFields(bookId: number): Promise<object> {
		const { monitored, qualityProfileId, explicit, abridged, seriesMemberships } =
			await api.requestObject<BookWire>(`/library/${bookId}`);
		return { monitored, qualityProfileId, explicit, abridged, seriesMemberships };
	}

	return {
		hasImportListExclusions: false,
		getTitle: async (bookId, signal) =>
			mapBookDetail(api.instanceId, await api.requestObject(`/library/${bookId}`, { signal })),
		async editTitles(bookIds, { tags, settings, ...fields }) {
			if (bookIds.length === 0) return;
			const isPartial = await api.hasCurrentMinimumVersion(PARTIAL_UPDATE_VERSION);
			for (const bookId of bookIds) {
				const json = isPartial ? fields : { ...(await readResetFields(bookId)), ...fields };
				await api.request(`/library/${bookId}`, { method: "PUT", json });
			}
		},
		async deleteTitle(bookId, { deleteFiles }) {
			const { warnings } = await api.requestObject<BookDeletionWire>(`/library/${bookId}`, {
				method: "DELETE",
				query: { deleteFiles, deleteFolder: false },
			});
			return { warnings: readStrings(warnings) };
		},
		async refreshTitle(bookId) {
			const path = `/library/${bookId}/rescan-metadata`;
			await api.request(path, { method: "POST", timeoutMs: TIMEOUT_MS.search });
			return "completed";
		},
		async rescanTitle(bookId) {
			const { jobId } = await api.requestObject<JobWire>(`/library/${bookId}/scan`, {
				method: "POST",
				json: {},
				timeoutMs: TIMEOUT_MS.search,
			});
			// Without a scan queue, Listenarr answers when the scan has ended.
			if (jobId === undefined) return "completed";
			return waitForJob(api, `/library/scan/${readString(jobId)}`);
		},
		listRootFolders: async (signal) =>
			(await api.requestObjects<{ path: string }>("/rootfolders", { signal })).map(({ path }) => ({
				path: readString(path),
				freeBytes: null,
			})),
		async moveTitles(ids, { rootFolderPath, moveFiles }) {
			const pathChange = {
				mode: moveFiles ? "Physical" : "MetadataOnly",
				destinationRootOrPath: rootFolderPath,
				deleteEmptySource: true,
			};
			const { results } = await api.requestObject<{ results: BulkUpdateResultWire[] }>(
				"/library/bulk-update",
				{
					method: "POST",
					json: { ids, updates: {}, pathChange },
					timeoutMs: TIMEOUT_MS.search,
				},
			);
			// The status is 200 also when every book has failed.
			const bookResults = readObjects<BulkUpdateResultWire>(results);
			if (bookResults.filter(({ success }) => success === true).length < ids.length) {
				const serverMessage = bookResults.flatMap(({ errors }) => readStrings(errors)).join("\n");
				throw new ServiceError("no_effect", { serverMessage });
			}
			const jobIds = readStrings(bookResults.map(({ moveJobId }) => moveJobId));
			const statuses = await Promise.all(
				jobIds.map((jobId) => waitForJob(api, `/library/move/${jobId}`)),
			);
			return statuses.includes("running") ? "running" : "completed";
		},
	};
}
