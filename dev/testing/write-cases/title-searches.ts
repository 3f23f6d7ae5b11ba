import { runWrite } from "~/queries/create-write";
import { getClient } from "~/queries/instance-query";
import { startManagerCommandWrite } from "~/queries/instances/manager-command-writes";
import {
	grabReleaseWrite,
	queueSearchesWrite,
	searchNowWrite,
} from "~/queries/library/search-writes";
import { prepareTitle, repeatTap } from "../title-write-case";
import type { WriteCase } from "../write-case";

export const WRITE_CASES: WriteCase[] = [
	{
		write: searchNowWrite,
		fakes: ["radarr"],
		requestPattern: /^POST .*MoviesSearch/,
		async prepare(context) {
			const { runtime, instanceId, scope, countDownloads } = await prepareTitle(
				context,
				"radarr",
				"Dust Choir",
			);
			const search = { instanceId, scope, name: "Radarr", subject: "Dust Choir" };
			return {
				...repeatTap(() => runWrite(runtime, searchNowWrite, search), 0, 1),
				readService: countDownloads,
			};
		},
	},
	{
		write: queueSearchesWrite,
		fakes: ["radarr"],
		requestPattern: /^POST .*MoviesSearch/,
		async prepare(context) {
			const { runtime, instanceId, scope, countDownloads } = await prepareTitle(
				context,
				"radarr",
				"Dust Choir",
			);
			const send = () => runWrite(runtime, queueSearchesWrite, [{ instanceId, scope }]);
			return { ...repeatTap(send, 0, 1), readService: countDownloads };
		},
	},
	{
		write: startManagerCommandWrite,
		fakes: ["radarr"],
		requestPattern: /^POST .*MoviesSearch/,
		async prepare(context) {
			const { runtime, instanceId, countDownloads } = await prepareTitle(
				context,
				"radarr",
				"Dust Choir",
			);
			const request = {
				instance: { id: instanceId, name: "Radarr" },
				command: "searchAllMissing",
			} as const;
			const send = () => runWrite(runtime, startManagerCommandWrite, request);
			return { ...repeatTap(send, 0, 1), readService: countDownloads };
		},
	},
	{
		write: grabReleaseWrite,
		fakes: ["radarr"],
		requestPattern: /^POST .*\/release/,
		async prepare(context) {
			const { runtime, instanceId, scope, countDownloads } = await prepareTitle(
				context,
				"radarr",
				"Dust Choir",
			);
			const [release] = await (await getClient(runtime, instanceId, "library")).listReleases(scope);
			if (!release) throw new Error("The fake Radarr lists no release");
			const send = () => runWrite(runtime, grabReleaseWrite, { release, scope, name: "Radarr" });
			return { ...repeatTap(send, 0, 1), readService: countDownloads };
		},
	},
];
