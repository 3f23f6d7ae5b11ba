import { cacheVersion } from "../cached-version";
import type { RequestManager } from "../capabilities/request-manager";
import { readNumber, readString } from "../http/decode";
import type { Connection } from "../http/http-client";
import { ServiceError } from "../http/service-error";
import { SeerrApi } from "./api";
import { countOpenIssues, createIssueOperations } from "./issues";
import { createRequestChanges } from "./request-changes";
import { readRequestIndex } from "./request-index";
import { createRequestReads } from "./request-reads";
import type { RequestCountWire, StatusWire, UserWire } from "./wire-types";

export function createSeerrClient(connection: Connection): RequestManager {
	const api = new SeerrApi(connection);

	const getVersion = cacheVersion(async (options) => {
		// `checkUpdateAvailable=false` prevents a slow update check. Versions before 3.4 refuse it.
		const body = await api
			.requestObject<StatusWire>("/status", { ...options, query: { checkUpdateAvailable: false } })
			.catch(() => api.requestObject<StatusWire>("/status", options));
		return readString(body.version);
	});

	return {
		...createRequestReads(api),
		...createRequestChanges(api),
		...createIssueOperations(api),
		readRequestIndex: (signal) => readRequestIndex(api, signal),

		async getStatus(signal) {
			const user = await api.requestObject<UserWire>("/auth/me", { signal });
			if (typeof user.permissions !== "number") throw new ServiceError("wrong_application");
			return { version: await getVersion(signal) };
		},

		async getSummary(signal) {
			const [counts, openIssueCount] = await Promise.all([
				api.requestObject<RequestCountWire>("/request/count", { signal }),
				countOpenIssues(api, signal),
			]);
			return {
				pendingCount: readNumber(counts.pending),
				approvedCount: readNumber(counts.approved),
				openIssueCount,
			};
		},
	};
}
