import { runWrite } from "~/queries/create-write";
import { getActiveCommandsQuery, getBackupsQuery, getTasksQuery } from "~/queries/instances/upkeep";
import {
	cancelCommandWrite,
	createBackupWrite,
	runTaskWrite,
} from "~/queries/instances/upkeep-writes";
import type { FakeServarrManager } from "../../fake-servers/servarr/manager";
import { observeValue, type WriteCase } from "../write-case";

export const WRITE_CASES: WriteCase[] = [
	{
		write: cancelCommandWrite,
		fakes: ["radarr"],
		requestPattern: /^DELETE .*\/command\//,
		async prepare({ runtime, stack, instanceIds: { radarr } }) {
			const { commands } = stack.getService<FakeServarrManager>("radarr");
			commands.push({ id: 1, body: { name: "RssSync" }, message: "", status: "queued" });
			const [command] = await runtime.queryClient.fetchQuery(
				getActiveCommandsQuery(runtime, radarr),
			);
			if (!command) throw new Error("The fake Radarr lists no active command");
			const send = () => runWrite(runtime, cancelCommandWrite, { instanceId: radarr, command });
			return {
				send,
				observed: observeValue(
					(device) => getActiveCommandsQuery(device, radarr),
					(activeCommands) => activeCommands.length,
				),
				before: 1,
				after: 0,
				secondTap: { send, after: 0 },
			};
		},
	},
	{
		write: runTaskWrite,
		fakes: ["prowlarr"],
		requestPattern: /^POST .*\/command/,
		async prepare({ runtime, instanceIds: { prowlarr } }) {
			const [task] = await runtime.queryClient.fetchQuery(getTasksQuery(runtime, prowlarr));
			if (!task) throw new Error("The fake Prowlarr has no task");
			const send = () => runWrite(runtime, runTaskWrite, { instanceId: prowlarr, task });
			return {
				send,
				observed: observeValue(
					(device) => getTasksQuery(device, prowlarr),
					([firstTask]) => firstTask?.lastRunAt !== task.lastRunAt,
				),
				before: false,
				after: true,
				hasOverlay: false,
				secondTap: { send, after: true },
			};
		},
	},
	{
		write: createBackupWrite,
		fakes: ["radarr"],
		requestPattern: /^POST .*\/command/,
		async prepare({ runtime, instanceIds: { radarr } }) {
			const send = () => runWrite(runtime, createBackupWrite, { instanceId: radarr });
			return {
				send,
				observed: observeValue(
					(device) => getBackupsQuery(device, radarr),
					(backups) => backups.length,
				),
				before: 1,
				after: 2,
				hasOverlay: false,
				secondTap: { send, after: 3 },
			};
		},
	},
];
