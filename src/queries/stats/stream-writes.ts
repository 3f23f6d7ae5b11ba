import { t } from "~/i18n";
import { isSameStream, type Stream } from "~/models/stats/stats";
import { createWrite } from "~/queries/create-write";
import { createUpdate } from "~/queries/data-updates";
import { getClient } from "~/queries/instance-query";
import { createQueryKey } from "~/queries/query-keys";
import { getStreamActivityQuery } from "./stats";

export function getStreamItemKey({ instanceId, id }: Stream): string {
	return `stream/${instanceId}/${id}`;
}

/** `message` is shown on the viewer's screen. */
export const stopStreamWrite = createWrite<{ stream: Stream; message: string }>({
	name: "stats.stopStream",
	getSteps(runtime, { stream, message }) {
		const { instanceId } = stream;
		return [
			{
				instanceId,
				itemKeys: [getStreamItemKey(stream)],
				updates: [
					createUpdate(getStreamActivityQuery(runtime, instanceId), (activity) => ({
						...activity,
						streams: activity.streams.filter((other) => !isSameStream(other, stream)),
					})),
				],
				invalidatedKeys: [
					createQueryKey(instanceId, "summary"),
					createQueryKey(instanceId, "recentPlays"),
				],
				send: async () =>
					(await getClient(runtime, instanceId, "stats")).stopStream(stream, message),
			},
		];
	},
	describeSuccess: ({ stream }) => ({ title: t("stats.stop.done", { name: stream.userName }) }),
});
