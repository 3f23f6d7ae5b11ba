import { Hono } from "hono";
import type { DownloadClientWire, DownloadConfigWire } from "~/api/servarr/queue-wire-types";
import { CLIENT_LABELS, EXTERNAL_CLIENT_LABEL } from "../manager/download-settings";
import type { ManagerState } from "../manager/fake-manager";
import { formatClientProvider } from "../service-references";

export function createDownloadClientRoutes({ activity: { settings } }: ManagerState): Hono {
	const routes = new Hono();
	routes.get("/downloadclient", ({ json }) =>
		json(
			[...Object.values(CLIENT_LABELS), EXTERNAL_CLIENT_LABEL].map(
				(name): DownloadClientWire => ({
					...formatClientProvider(name),
					removeCompletedDownloads: settings.removeCompletedDownloads,
					removeFailedDownloads: settings.removeFailedDownloads,
				}),
			),
		),
	);
	routes.get("/config/downloadclient", ({ json }) =>
		json({ autoRedownloadFailed: settings.autoRedownloadFailed } satisfies DownloadConfigWire),
	);
	return routes;
}
