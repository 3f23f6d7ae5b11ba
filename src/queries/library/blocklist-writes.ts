import { t } from "~/i18n";
import type { BlocklistEntry } from "~/models/library/backlog";
import { createWrite } from "~/queries/create-write";
import { getClient } from "~/queries/instance-query";
import { createItemsUpdate } from "~/queries/paged-list";
import { createQueryKey } from "~/queries/query-keys";

export function getBlocklistItemKey({ instanceId, id }: BlocklistEntry): string {
	return `blocklist/${instanceId}/${id}`;
}

export const removeBlocklistEntryWrite = createWrite<BlocklistEntry>({
	name: "blocklist.removeEntry",
	getSteps(runtime, entry) {
		const { instanceId, id } = entry;
		return [
			{
				instanceId,
				itemKeys: [getBlocklistItemKey(entry)],
				updates: [
					createItemsUpdate<BlocklistEntry>(instanceId, ["blocklist"], (entries) =>
						entries.filter((other) => other.id !== id),
					),
				],
				// The removal shifts the offsets of the following pages.
				invalidatedKeys: [createQueryKey(instanceId, "blocklist")],
				async send() {
					const { backlog } = await getClient(runtime, instanceId, "library");
					await backlog.blocklist?.removeEntries([id]);
				},
			},
		];
	},
	describeSuccess: ({ releaseName }) => ({
		title: t("wanted.blocklist.removed"),
		message: releaseName,
	}),
});
