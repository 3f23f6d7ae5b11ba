import type { TitleOperations } from "../capabilities/title-operations";
import { readOptionalString, readString, readStrings, type Unverified } from "../http/decode";
import { ServiceError } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";
import { pollJob } from "../managers/polling";
import type { ListenarrApi } from "./api";
import { mapBookDetail } from "./book";
import type { BookDeletionWire, BookWire, ScanJobWire } from "./wire-types";

const PARTIAL_UPDATE_VERSION = "1.3.0";

function isScanRunning({ status }: Unverified<ScanJobWire>): boolean {
	return status === "Queued" || status === "Processing";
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
			const { jobId } = await api.requestObject<ScanJobWire>(`/library/${bookId}/scan`, {
				method: "POST",
				json: {},
				timeoutMs: TIMEOUT_MS.search,
			});
			// Without a scan queue, Listenarr answers when the scan has ended.
			if (jobId === undefined) return "completed";
			const job = await pollJob<Unverified<ScanJobWire>>(
				{ status: "Queued" },
				() => api.requestObject<ScanJobWire>(`/library/scan/${readString(jobId)}`),
				isScanRunning,
			);
			if (isScanRunning(job)) return "running";
			if (job.status === "Completed") return "completed";
			const serverMessage = readOptionalString(job.error) ?? undefined;
			throw new ServiceError("server_error", { serverMessage });
		},
	};
}
