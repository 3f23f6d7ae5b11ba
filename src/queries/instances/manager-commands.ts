import { createInstanceQuery, getClient, type InstanceQuery } from "~/queries/instance-query";
import type { AppRuntime } from "~/runtime/app-runtime";

export type ManagerCommand = "syncRss" | "searchAllMissing";

const COMMANDS: ManagerCommand[] = ["syncRss", "searchAllMissing"];

/** The commands that the instance's application has. It sends no request. */
export function getManagerCommandsQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<ManagerCommand[]> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["commands"],
		fetchData: async () => {
			const client = await getClient(runtime, instanceId, "library");
			return COMMANDS.filter((command) => client[command] !== undefined);
		},
	});
}

export async function runManagerCommand(
	runtime: AppRuntime,
	instanceId: string,
	command: ManagerCommand,
): Promise<void> {
	await (await getClient(runtime, instanceId, "library"))[command]?.();
}
