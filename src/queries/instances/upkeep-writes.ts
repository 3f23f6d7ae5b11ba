import { t } from "~/i18n";
import { formatBytes } from "~/i18n/format";
import type { ActiveCommand, Backup, ScheduledTask } from "~/models/instances/upkeep";
import { createWrite } from "~/queries/create-write";
import { createUpdate } from "~/queries/data-updates";
import { getOperations } from "~/queries/instance-query";
import { createQueryKey } from "~/queries/query-keys";
import { getActiveCommandsQuery } from "./upkeep";

export function getCommandItemKey(instanceId: string, { id }: ActiveCommand): string {
	return `command/${instanceId}/${id}`;
}

export function getTaskItemKey(instanceId: string, commandName: string): string {
	return `task/${instanceId}/${commandName}`;
}

function listTaskQueryKeys(instanceId: string) {
	return (["tasks", "activeCommands", "backups", "healthIssues", "log"] as const).map(
		(resourceName) => createQueryKey(instanceId, resourceName),
	);
}

export const cancelCommandWrite = createWrite<{ instanceId: string; command: ActiveCommand }>({
	name: "upkeep.cancelCommand",
	getSteps: (runtime, { instanceId, command }) => [
		{
			instanceId,
			itemKeys: [getCommandItemKey(instanceId, command)],
			updates: [
				createUpdate(getActiveCommandsQuery(runtime, instanceId), (commands) =>
					commands.filter(({ id }) => id !== command.id),
				),
			],
			invalidatedKeys: [createQueryKey(instanceId, "activeCommands")],
			send: async () =>
				(await getOperations(runtime, instanceId, "upkeep")).cancelCommand(command.id),
		},
	],
	describeSuccess: ({ command }) => ({
		title: t("upkeep.commands.cancelled", { name: command.name }),
	}),
});

export const runTaskWrite = createWrite<
	{ instanceId: string; task: ScheduledTask },
	"completed" | "running"
>({
	name: "upkeep.runTask",
	getSteps: (runtime, { instanceId, task }) => [
		{
			instanceId,
			itemKeys: [getTaskItemKey(instanceId, task.commandName)],
			invalidatedKeys: listTaskQueryKeys(instanceId),
			send: async () =>
				(await getOperations(runtime, instanceId, "upkeep")).runTask(task.commandName),
		},
	],
	describeSuccess: ({ task }, [status = "running"]) => ({
		tone: status === "completed" ? "success" : "neutral",
		title: t(`upkeep.tasks.${status}`, { name: task.name }),
	}),
});

export const createBackupWrite = createWrite<{ instanceId: string }, Backup | null>({
	name: "upkeep.createBackup",
	getSteps: (runtime, { instanceId }) => [
		{
			instanceId,
			itemKeys: [getTaskItemKey(instanceId, "Backup")],
			invalidatedKeys: listTaskQueryKeys(instanceId),
			send: async () => (await getOperations(runtime, instanceId, "upkeep")).createBackup(),
		},
	],
	describeSuccess: (_input, [backup]) =>
		backup
			? {
					title: t("upkeep.backup.done"),
					message: t("upkeep.backup.doneMessage", { size: formatBytes(backup.sizeBytes) }),
				}
			: { tone: "neutral", title: t("upkeep.backup.running") },
});
