import { isSamePath } from "~/models/library/title-changes";
import type { TitleOperations } from "../capabilities/title-operations";
import {
	readNumber,
	readOptionalNumber,
	readOptionalString,
	readPositiveNumber,
	readString,
	type Unverified,
} from "../http/decode";
import { ServiceError, toFailure } from "../http/service-error";
import { mapNamedOption } from "../managers/options";
import { readBack } from "../read-back";
import type { ServarrApi } from "./api";
import { runCommand, waitForCommand } from "./commands";
import type { ManagerProfile } from "./manager-profile";
import type { CommandWire, RootFolderWire, TitleWire } from "./wire/common";

/** The start of the message of the 500 with which one unknown id fails a whole editor request. */
const UNKNOWN_ID_MESSAGE = "Expected query to return";

export function createTitleOperations(
	api: ServarrApi,
	{ resource, titles }: ManagerProfile,
): TitleOperations {
	/** The editor route changes only the given fields. */
	async function updateTitles(titleIds: number[], fields: object): Promise<void> {
		if (titleIds.length === 0) return;
		const json = { [`${resource}Ids`]: titleIds, ...fields };
		try {
			await api.request(`/${resource}/editor`, { method: "PUT", json });
		} catch (error) {
			if (!toFailure(error).serverMessage?.startsWith(UNKNOWN_ID_MESSAGE)) throw error;
			throw new ServiceError("not_found", { reason: "titles_changed" });
		}
	}

	const listTitles: TitleOperations["listTitles"] = (signal) =>
		api.http.requestLibrary(
			`${api.prefix}/${resource}`,
			(raw) => titles.mapTitle(api.instanceId, raw),
			signal,
		);

	const getTitle: TitleOperations["getTitle"] = async (titleId, signal) => {
		const raw = await api.requestObject(`/${resource}/${titleId}`, { signal });
		const { overview, runtime, path }: Unverified<TitleWire> = raw;
		return {
			...titles.mapTitle(api.instanceId, raw),
			overview: readString(overview),
			credit: readOptionalString(raw[titles.creditKey]),
			runtimeMinutes: readPositiveNumber(runtime),
			directory: readOptionalString(path),
			...(await titles.loadDetailFields(raw, signal)),
		};
	};

	/** The editor returns no command id, so the newest move command is taken as this request's. */
	async function findMoveCommand() {
		const commands = await api.requestObjects<CommandWire>("/command");
		const [newestCommand] = commands
			.filter(({ name }) => readString(name).startsWith("BulkMove"))
			.sort((first, second) => readNumber(second.id) - readNumber(first.id));
		return newestCommand;
	}

	async function readTitles(titleIds: number[]) {
		if (titleIds.length === 1) return Promise.all(titleIds.map((titleId) => getTitle(titleId)));
		const idSet = new Set(titleIds);
		return (await listTitles()).filter(({ remoteId }) => idSet.has(remoteId));
	}

	return {
		listTitles,
		getTitle,
		hasImportListExclusions: true,
		listQualityProfiles: async (signal) =>
			(await api.requestObjects("/qualityprofile", { signal })).map(mapNamedOption),
		listTags: async (signal) => (await api.requestObjects("/tag", { signal })).map(mapNamedOption),
		createTag: async (label) =>
			mapNamedOption(await api.requestObject("/tag", { method: "POST", json: { label } })),
		listRootFolders: async (signal) =>
			(await api.requestObjects<RootFolderWire>("/rootfolder", { signal }))
				.filter(({ accessible }) => accessible !== false)
				.map(({ path, freeSpace }) => ({
					path: readString(path),
					freeBytes: readOptionalNumber(freeSpace),
				})),
		editTitles: (titleIds, { tags, settings, ...fields }) =>
			updateTitles(titleIds, { ...fields, ...settings, tags: tags?.ids, applyTags: tags?.mode }),
		async moveTitles(titleIds, target) {
			await updateTitles(titleIds, target);
			if (!target.moveFiles) return "completed";
			const command = await readBack(findMoveCommand);
			if (command && (await waitForCommand(api, command)) === "running") return "running";
			// After an I/O error the manager restores the title's path and still completes the command.
			const movedTitles = await readBack(() => readTitles(titleIds));
			if (movedTitles.every((title) => isSamePath(title.rootFolderPath, target.rootFolderPath)))
				return "completed";
			throw new ServiceError("no_effect", { reason: "move_failed" });
		},
		async deleteTitle(titleId, { deleteFiles, addExclusion }) {
			const query = { deleteFiles, [titles.exclusionParameter]: addExclusion };
			await api.request(`/${resource}/${titleId}`, { method: "DELETE", query });
			return { warnings: [] };
		},
		refreshTitle: (titleId) => runCommand(api, titles.createRefreshCommand(titleId)),
		rescanTitle: async (titleId) => runCommand(api, await titles.createRescanCommand(titleId)),
	};
}
