import type { FakeContext } from "../fake-service";
import type { ManagerState } from "../manager/fake-manager";
import { createServarrBase, type ServarrBase } from "./base";
import { createDownloadClientRoutes } from "./download-client-routes";
import { createHistoryRoutes } from "./history-routes";
import { createLibraryRoutes } from "./library-routes";
import type { ServarrDefinition } from "./manager-definition";
import { createQueueRoutes } from "./queue-routes";
import { createSearchRoutes, type FakeCommand } from "./search-routes";

export type FakeServarrManager = ServarrBase &
	ManagerState & {
		/** Every accepted command, oldest first. */
		commands: FakeCommand[];
	};

export function createFakeServarrManager(
	context: FakeContext,
	state: ManagerState,
	definition: ServarrDefinition,
): FakeServarrManager {
	const base = createServarrBase(context, definition.identity);
	const commands: FakeCommand[] = [];
	base.api.route("/", createLibraryRoutes(context, state, definition));
	base.app.route("/api", createQueueRoutes(state, definition, base.version));
	base.api.route("/", createDownloadClientRoutes(state));
	base.api.route("/", createHistoryRoutes(state, definition, base.version));
	base.api.route("/", createSearchRoutes(state, definition, commands));
	state.activity.publishEvent = async (event) => {
		for (const [flag, payload] of definition.createWebhookPayloads(event))
			await base.notifications.publishEvent([flag], payload);
	};
	return { ...base, ...state, commands };
}
