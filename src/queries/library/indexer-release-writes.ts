import { t } from "~/i18n";
import { getReleaseKey, type Release } from "~/models/library/release";
import { createWrite } from "~/queries/create-write";
import { getClient } from "~/queries/instance-query";

/** Sends a result of a Prowlarr search to the download client that is set up in Prowlarr. */
export const sendIndexerReleaseWrite = createWrite<{ release: Release; instanceName: string }>({
	name: "search.sendRelease",
	getSteps: (runtime, { release }) => [
		{
			instanceId: release.instanceId,
			itemKeys: [`indexerRelease/${release.instanceId}/${getReleaseKey(release)}`],
			send: async () =>
				(await getClient(runtime, release.instanceId, "indexers")).sendRelease(release),
		},
	],
	describeSuccess: ({ instanceName }) => ({
		title: t("search.indexers.sent", { name: instanceName }),
	}),
});
