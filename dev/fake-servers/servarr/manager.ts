import { isVersionAtLeast } from "~/models/instances/version";
import type { FakeContext } from "../fake-service";
import { formatDownloadId, type TrackedDownload } from "../manager/activity";
import type { ManagerState } from "../manager/fake-manager";
import { createBacklogRoutes } from "./backlog-routes";
import { createServarrBase, type ServarrBase } from "./base";
import type { FakeCommand } from "./command-queue";
import { createCommandRoutes } from "./command-routes";
import { createDownloadClientRoutes } from "./download-client-routes";
import { createEditRoutes } from "./edit-routes";
import { createFileRoutes } from "./file-routes";
import { createHistoryRoutes } from "./history-routes";
import { FakeHub } from "./hub";
import { createHubEvents, type HubEvents } from "./hub-events";
import {
	createIndexerRoutes,
	createManagerIndexers,
	type FakeManagerIndexer,
} from "./indexer-routes";
import { createLibraryRoutes } from "./library-routes";
import type { ServarrDefinition } from "./manager-definition";
import { FakeManualImport } from "./manual-import";
import { createQueueRoutes } from "./queue-routes";
import { createReleaseRoutes, type ReleaseMappings } from "./release-routes";

export type FakeServarrManager = ServarrBase &
	ManagerState &
	Pick<HubEvents, "announceTitle"> & {
		hub: FakeHub;
		/** Every accepted command, oldest first. */
		commands: FakeCommand[];
		/** Completes the download without importing it. Resolves when the webhooks are delivered. */
		blockImport(tracked: TrackedDownload): Promise<void>;
		releaseMappings: ReleaseMappings;
		/** The records are live: changing one changes the fake. */
		indexers: FakeManagerIndexer[];
	};

export function createFakeServarrManager(
	context: FakeContext,
	state: ManagerState,
	definition: ServarrDefinition,
): FakeServarrManager {
	const base = createServarrBase(context, definition.identity);
	const commands: FakeCommand[] = [];
	const releaseMappings: ReleaseMappings = new Map();
	const manualImport = new FakeManualImport(state, definition);
	const isSonarr5 = definition.resource === "series" && isVersionAtLeast(base.version, "5");
	const hub = new FakeHub(context.secrets.apiKey, isSonarr5 ? [3, 5] : [undefined]);
	const { announceTitle, announceEvent, announceWrites } = createHubEvents(hub, state, definition);
	base.app.use("/api/*", announceWrites);
	base.api.route("/", createLibraryRoutes(context, state, definition));
	base.app.route("/api", createQueueRoutes(state, definition, base.version));
	base.api.route("/", createDownloadClientRoutes(state));
	base.api.route("/", createHistoryRoutes(state, definition, base.version));
	base.api.route("/", createEditRoutes(state, definition, commands));
	base.api.route("/", createFileRoutes(state, definition));
	base.api.route("/", manualImport.createRoutes());
	base.api.route("/", createCommandRoutes(state, definition, manualImport, commands, base.upkeep));
	base.api.route("/", createReleaseRoutes(state, definition, releaseMappings));
	base.api.route("/", createBacklogRoutes(state, definition, base.version));
	const indexers = createManagerIndexers();
	base.api.route("/", createIndexerRoutes(indexers));
	state.activity.publishEvent = async (event) => {
		announceEvent(event);
		for (const [flag, payload] of definition.createWebhookPayloads(event))
			await base.notifications.publishEvent([flag], payload);
	};

	async function blockImport(tracked: TrackedDownload): Promise<void> {
		const { download, release } = tracked;
		tracked.isImportBlocked = true;
		Object.assign(download, {
			state: "completed",
			completedAt: Date.now(),
			downloadedBytes: download.sizeBytes,
		});
		const grab = {
			event: "grabbed",
			release,
			downloadId: formatDownloadId(download),
			firstRecordId: 0,
			occurredAt: Date.now(),
		} as const;
		const [, grabPayload] = definition.createWebhookPayloads(grab)[0] ?? [];
		const eventType =
			definition.resource === "artist" ? "ImportFailure" : "ManualInteractionRequired";
		await base.notifications.publishEvent([`on${eventType}`], { ...grabPayload, eventType });
	}

	return {
		...base,
		...state,
		blockImport,
		commands,
		releaseMappings,
		indexers,
		hub,
		announceTitle,
	};
}
