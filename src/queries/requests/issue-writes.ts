import { t } from "~/i18n";
import type { IssueStatus, MediaIssue } from "~/models/requests/media-issue";
import { createWrite } from "~/queries/create-write";
import { commitUpdate, createUpdate } from "~/queries/data-updates";
import { createItemsUpdate } from "~/queries/paged-list";
import { createQueryKey } from "~/queries/query-keys";
import { getIssueQuery, getRequestClient } from "./requests";

export function getIssueItemKey({ instanceId, id }: MediaIssue): string {
	return `issue/${instanceId}/${id}`;
}

export const setIssueStatusWrite = createWrite<{ issue: MediaIssue; status: IssueStatus }>({
	name: "issues.setStatus",
	getSteps(runtime, { issue, status }) {
		const { instanceId, id } = issue;
		return [
			{
				instanceId,
				itemKeys: [getIssueItemKey(issue)],
				updates: [
					createUpdate(getIssueQuery(runtime, instanceId, id), (shown) => ({ ...shown, status })),
					createItemsUpdate<MediaIssue>(instanceId, ["issues"], (issues) =>
						issues.map((other) => (other.id === id ? { ...other, status } : other)),
					),
				],
				invalidatedKeys: [
					createQueryKey(instanceId, "issues"),
					createQueryKey(instanceId, "summary"),
				],
				send: async () => (await getRequestClient(runtime, instanceId)).setIssueStatus(id, status),
			},
		];
	},
	describeSuccess: ({ status }) => ({ title: t(`issues.done.${status}`) }),
});

/** It has no overlay, because only Seerr's answer names the author and the id of the reply. */
export const replyToIssueWrite = createWrite<{ issue: MediaIssue; message: string }>({
	name: "issues.reply",
	getSteps(runtime, { issue, message }) {
		const { instanceId, id } = issue;
		const query = getIssueQuery(runtime, instanceId, id);
		return [
			{
				instanceId,
				itemKeys: [getIssueItemKey(issue)],
				invalidatedKeys: [createQueryKey(instanceId, "issues")],
				uncertainKeys: [query.queryKey],
				async send() {
					const client = await getRequestClient(runtime, instanceId);
					const { replies } = await client.addIssueReply(id, message);
					commitUpdate(
						runtime,
						createUpdate(query, (shown) => ({ ...shown, replies })),
					);
				},
			},
		];
	},
});
