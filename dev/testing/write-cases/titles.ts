import { runWrite } from "~/queries/create-write";
import { deleteTitlesWrite } from "~/queries/library/title-deletion-writes";
import {
	getEditOptionsQuery,
	getTitleDetailQuery,
	getTitlePartsQuery,
} from "~/queries/library/title-detail";
import {
	createTagWrite,
	editTitlesWrite,
	setPartMonitoredWrite,
} from "~/queries/library/title-writes";
import { sendPlanned } from "../send-planned";
import { type ManagerName, prepareTitle, repeatTap } from "../title-write-case";
import { observeValue, type WriteCase } from "../write-case";

function createMonitoringCase(managerName: ManagerName, titleName: string): WriteCase {
	return {
		write: editTitlesWrite,
		variant: `monitoring in ${managerName}`,
		fakes: [managerName],
		requestPattern: /^PUT /,
		async prepare(context) {
			const { runtime, title, observeEntry } = await prepareTitle(context, managerName, titleName);
			const setMonitored = (monitored: boolean) =>
				runWrite(runtime, editTitlesWrite, { titles: [title], changes: [{ monitored }] });
			return {
				send: () => setMonitored(false),
				observed: observeEntry((entry) => entry?.monitored),
				before: true,
				after: false,
				secondTap: { send: () => setMonitored(true), after: true },
			};
		},
	};
}

export const WRITE_CASES: WriteCase[] = [
	createMonitoringCase("radarr", "Low Tide"),
	createMonitoringCase("listenarr", "Signal Fires"),
	{
		write: editTitlesWrite,
		variant: "move",
		fakes: ["radarr"],
		requestPattern: /^PUT /,
		async prepare(context) {
			const { runtime, title, observeEntry } = await prepareTitle(context, "radarr", "Low Tide");
			const moveTo = (rootFolderPath: string) =>
				runWrite(runtime, editTitlesWrite, {
					titles: [title],
					changes: [],
					move: { rootFolderPath, moveFiles: true },
				});
			return {
				send: () => moveTo("/archive/movies"),
				observed: observeEntry((entry) => entry?.rootFolderPath),
				before: "/data/movies",
				after: "/archive/movies",
				secondTap: { send: () => moveTo("/data/movies"), after: "/data/movies" },
			};
		},
	},
	{
		write: setPartMonitoredWrite,
		variant: "two seasons",
		fakes: ["sonarr"],
		requestPattern: /^PUT /,
		async prepare(context) {
			const { runtime, title } = await prepareTitle(context, "sonarr", "Night Signal");
			const unmonitorSeason = (groupId: number) =>
				runWrite(runtime, setPartMonitoredWrite, {
					title,
					scope: { type: "group", titleId: title.remoteId, groupId },
					monitored: false,
				});
			return {
				send: () => unmonitorSeason(2),
				observed: observeValue(
					(device) => getTitleDetailQuery(device, title),
					({ groups }) => groups.filter(({ monitored }) => monitored).map(({ id }) => id),
				),
				before: [2, 1],
				after: [1],
				secondTap: { send: () => unmonitorSeason(1), after: [] },
			};
		},
	},
	{
		write: setPartMonitoredWrite,
		variant: "episode",
		fakes: ["sonarr"],
		requestPattern: /^PUT /,
		async prepare(context) {
			const { runtime, title } = await prepareTitle(context, "sonarr", "Night Signal");
			const scope = { type: "part", titleId: title.remoteId, partId: 3 } as const;
			const setMonitored = (monitored: boolean) =>
				runWrite(runtime, setPartMonitoredWrite, { title, scope, monitored });
			return {
				send: () => setMonitored(false),
				observed: observeValue(
					(device) => getTitlePartsQuery(device, title, 1),
					(parts) => parts.filter(({ monitored }) => !monitored).map(({ id }) => id),
				),
				before: [],
				after: [3],
				secondTap: { send: () => setMonitored(true), after: [] },
			};
		},
	},
	{
		write: createTagWrite,
		fakes: ["radarr"],
		requestPattern: /^POST .*\/tag/,
		prepare: async ({ runtime, instanceIds: { radarr: instanceId } }) => ({
			...repeatTap(() => runWrite(runtime, createTagWrite, { instanceId, label: "kids" }), 0, 1),
			hasOverlay: false,
			observed: observeValue(
				(device) => getEditOptionsQuery(device, instanceId),
				({ tags }) => tags?.filter(({ name }) => name === "kids").length,
			),
		}),
	},
	{
		write: deleteTitlesWrite,
		fakes: ["radarr"],
		requestPattern: /^DELETE /,
		async prepare(context) {
			const { runtime, title, observeEntry } = await prepareTitle(context, "radarr", "Low Tide");
			const choices = { deleteFiles: true, addExclusion: false };
			return {
				...repeatTap(() => sendPlanned(runtime, deleteTitlesWrite, [title], choices), true, false),
				observed: observeEntry((entry) => entry !== undefined),
			};
		},
	},
];
