import type { LibraryManager } from "../capabilities/library-manager";
import type { ServarrApi } from "./api";
import { createBacklogOperations } from "./backlog";
import { createChangeOperations } from "./changes";
import { createCleanupReads } from "./cleanup";
import { createFileOperations } from "./files";
import { createLookupOperations } from "./lookup";
import type { ManagerProfile } from "./manager-profile";
import { createImportOperations } from "./manual-import";
import { createQueueOperations } from "./queue";
import { createSearchOperations } from "./search";
import { createSystemOperations, listDisks } from "./system";
import { createTimelineOperations } from "./timeline";
import { createTitleOperations } from "./titles";

export function createServarrManager(api: ServarrApi, profile: ManagerProfile): LibraryManager {
	const timeline = createTimelineOperations(api, profile);
	return {
		images: api.http,
		listDisks: (signal) => listDisks(api, signal),
		...createSystemOperations(api),
		...createTitleOperations(api, profile),
		...createFileOperations(api, profile),
		...createCleanupReads(api, profile),
		...createLookupOperations(api, profile),
		...createSearchOperations(api, profile, timeline),
		...createQueueOperations(api, profile),
		...createImportOperations(api, profile),
		...timeline,
		backlog: createBacklogOperations(api, profile),
		changes: createChangeOperations(api, profile),
	};
}
