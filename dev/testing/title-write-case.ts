import type { Title } from "~/models/library/title";
import { getTitlesQuery } from "~/queries/library/titles";
import type { WriteReport } from "~/queries/write-report";
import type { FakeRadarr } from "../fake-servers/radarr/server";
import { observeValue, type PreparedWrite, type WriteCaseContext } from "./write-case";

export type ManagerName = "sonarr" | "radarr" | "listenarr";

export async function prepareTitle(
	context: WriteCaseContext,
	managerName: ManagerName,
	titleName: string,
) {
	const { runtime, stack, instanceIds } = context;
	const instanceId = instanceIds[managerName];
	const titles = await runtime.queryClient.fetchQuery(getTitlesQuery(runtime, instanceId));
	const title = titles.find((other) => other.title === titleName);
	if (!title) throw new Error(`The library has no title with titleName=${titleName}`);
	const fake = stack.getService<FakeRadarr>(managerName);
	return {
		runtime,
		instanceId,
		title,
		fake,
		scope: { type: "title", titleId: title.remoteId } as const,
		observeEntry: (select: (entry: Title | undefined) => unknown) =>
			observeValue(
				(device) => getTitlesQuery(device, instanceId),
				(library) => select(library.find(({ remoteId }) => remoteId === title.remoteId)),
			),
		countDownloads: () =>
			fake.activity.listTracked().filter(({ release }) => release.title.id === title.remoteId)
				.length,
	};
}

/** For a write whose second tap repeats the first and changes nothing more. */
export function repeatTap(
	send: () => Promise<WriteReport>,
	before: unknown,
	after: unknown,
): PreparedWrite {
	return { send, before, after, secondTap: { send, after } };
}
