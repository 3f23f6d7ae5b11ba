import type { LibraryManager } from "../capabilities/library-manager";
import {
	readNumber,
	readObject,
	readObjects,
	readOptionalNumber,
	readString,
} from "../http/decode";
import type { Connection } from "../http/http-client";
import { tryParseJson } from "../http/response";
import { ServiceError, toFailure } from "../http/service-error";
import { ListenarrApi } from "./api";
import { createBacklogOperations } from "./backlog";
import { createFileOperations } from "./files";
import { BookReferenceCache, createLibraryOperations } from "./library";
import { createQueueOperations } from "./queue";
import { createSearchOperations } from "./search";
import { createTimelineOperations } from "./timeline";
import { createTitleOperations } from "./titles";
import { createWebhookOperations } from "./webhooks";
import type { StorageWire } from "./wire-types";

/** Builds before 0.2.54 serve the API without a version prefix, and their web page on the newer paths. */
async function hasUnversionedApi(api: ListenarrApi, signal?: AbortSignal): Promise<boolean> {
	const response = await api.http.send("/api/system/info", { signal });
	return readString(readObject(tryParseJson(response)).version).startsWith("0.");
}

async function assertIdentity(api: ListenarrApi, signal?: AbortSignal): Promise<void> {
	try {
		// This is the only reply that names the application.
		const identity = await api.requestObject("/prowlarr/system/status", { signal });
		if (identity.api !== "Listenarr") throw new ServiceError("wrong_application");
	} catch (error) {
		if (toFailure(error).kind !== "login_page" || !(await hasUnversionedApi(api, signal)))
			throw error;
		throw new ServiceError("wrong_application", { reason: "version_too_old" });
	}
}

export function createListenarrClient(connection: Connection): LibraryManager {
	const api = new ListenarrApi(connection);
	const books = new BookReferenceCache(api);
	return {
		images: api.http,
		async getStatus(signal) {
			await assertIdentity(api, signal);
			const [version] = await Promise.all([api.readVersion(signal), api.verifyKey(signal)]);
			return { version };
		},
		async listDisks(signal) {
			const { disks } = await api.requestObject<StorageWire>("/system/storage", { signal });
			return readObjects<StorageWire["disks"][number]>(disks).map((raw) => ({
				label: readString(raw.path ?? raw.label),
				freeBytes: readNumber(raw.freeBytes),
				totalBytes: readOptionalNumber(raw.totalBytes),
			}));
		},
		webhooks: createWebhookOperations(api),
		...createLibraryOperations(api),
		...createTitleOperations(api),
		...createFileOperations(api),
		backlog: createBacklogOperations(api),
		...createSearchOperations(api),
		...createQueueOperations(api, books),
		...createTimelineOperations(api, books),
	};
}
