import { ServiceError } from "~/api/http/service-error";
import { t } from "~/i18n";
import type { Instance } from "~/models/instances/instance";
import { createWrite } from "~/queries/create-write";
import { getClient } from "~/queries/instance-query";
import { listDownloadKeys } from "~/queries/library/title-keys";

export type ManagerCommand = "syncRss" | "searchAllMissing";

type CommandRequest = { instance: Pick<Instance, "id" | "name">; command: ManagerCommand };

/** It is confirmed when the manager has accepted the command. Its value says whether one was sent. */
export const startManagerCommandWrite = createWrite<CommandRequest, boolean>({
	name: "library.startManagerCommand",
	getSteps: (runtime, { instance: { id }, command }) => [
		{
			instanceId: id,
			itemKeys: [`command/${id}/${command}`],
			invalidatedKeys: listDownloadKeys(id),
			async send() {
				const { syncRss, searchAllMissing } = await getClient(runtime, id, "library");
				if (!syncRss || !searchAllMissing) throw new ServiceError("request_rejected");
				if (command === "searchAllMissing") return (await searchAllMissing()).isStarted;
				await syncRss();
				return true;
			},
		},
	],
	describeSuccess: ({ instance: { name }, command }, [isStarted]) =>
		isStarted
			? { title: t(`instanceDetail.command.${command}.started`, { name }) }
			: { tone: "neutral", title: t("title.search.nothingMissing", { name }) },
});
