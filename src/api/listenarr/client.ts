import type { LibraryManager } from "../capabilities/library-manager";
import { readNumber, readObjects, readOptionalNumber, readString } from "../http/decode";
import type { Connection } from "../http/http-client";
import { ServiceError } from "../http/service-error";
import { ListenarrApi } from "./api";
import { BookReferenceCache, createLibraryOperations } from "./library";
import { createQueueOperations } from "./queue";
import { createSearchOperations } from "./search";
import { createTimelineOperations } from "./timeline";
import { createWebhookOperations } from "./webhooks";

export function createListenarrClient(connection: Connection): LibraryManager {
	const api = new ListenarrApi(connection);
	const books = new BookReferenceCache(api);
	return {
		images: api.http,
		async getStatus(signal) {
			// This is the only reply that names the application.
			const identity = await api.requestObject("/prowlarr/system/status", { signal });
			if (identity.api !== "Listenarr") throw new ServiceError("wrong_application");
			const [{ version }] = await Promise.all([
				api.requestObject("/system/info", { signal }),
				api.verifyKey(signal),
			]);
			return { version: readString(version) };
		},
		async listDisks(signal) {
			const { disks } = await api.requestObject("/system/storage", { signal });
			return readObjects(disks).map((raw) => ({
				label: readString(raw.path ?? raw.label),
				freeBytes: readNumber(raw.freeBytes),
				totalBytes: readOptionalNumber(raw.totalBytes),
			}));
		},
		webhooks: createWebhookOperations(api),
		...createLibraryOperations(api),
		...createSearchOperations(api),
		...createQueueOperations(api, books),
		...createTimelineOperations(api, books),
	};
}
