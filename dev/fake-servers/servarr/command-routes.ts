import type { Hono } from "hono";
import type { ManagerState } from "../manager/fake-manager";
import { createCommandQueueRoutes, type FakeCommand } from "./command-queue";
import type { Resource, Selection, ServarrDefinition } from "./manager-definition";
import type { FakeManualImport } from "./manual-import";
import type { FakeUpkeep } from "./upkeep";

const COMMANDS_WITHOUT_EFFECT = ["RssSync", "ProcessMonitoredDownloads", "CheckHealth"];

/** These reject every release while their title is unmonitored. */
const MONITORED_ONLY_SEARCHES = ["SeriesSearch", "SeasonSearch", "ArtistSearch"];

const SCAN_COMMAND_PATTERN = /^(Refresh|Rescan)(Series|Movie|Artist|Folders)$/;

export function createCommandRoutes(
	{ library, activity, files }: ManagerState,
	definition: ServarrDefinition,
	manualImport: FakeManualImport,
	commands: FakeCommand[],
	upkeep: FakeUpkeep,
): Hono {
	function searchSelections(selections: Selection[]): string {
		const grabCount = selections.reduce(
			(total, { title, items }) => total + activity.searchItems(title, items),
			0,
		);
		return `Completed search. ${grabCount} reports downloaded.`;
	}

	function runSearch(name: string, body: Resource): string {
		if (name === definition.missingSearchCommand) {
			const titles = library.titles.filter(({ monitored }) => monitored);
			return searchSelections(titles.map((title) => ({ title, items: title.items })));
		}
		const isMonitoredOnly = MONITORED_ONLY_SEARCHES.includes(name);
		return searchSelections(
			definition.selectItems(body).filter(({ title }) => title.monitored || !isMonitoredOnly),
		);
	}

	/** Returns the command's final message, or null for an unknown command. */
	function executeCommand(body: Resource): string | null {
		const name = String(body.name);
		if (name.endsWith("Search")) return runSearch(name, body);
		if (name === "ManualImport") {
			const entries = body.files as Resource[];
			manualImport.importFiles(entries);
			return `Manually imported ${entries.length} files`;
		}
		if (name === "RefreshMonitoredDownloads") {
			activity.refreshDownloads();
			return "Completed";
		}
		if (name === "RenameFiles") {
			for (const { title } of definition.selectItems(body))
				files.renameFiles(title, body.files as number[]);
			return "Completed";
		}
		if (SCAN_COMMAND_PATTERN.test(name)) {
			for (const { title } of definition.selectItems({ artistId: body.artistIds, ...body }))
				files.rescanTitle(title);
			return "Completed";
		}
		return upkeep.runTask(name) ?? (COMMANDS_WITHOUT_EFFECT.includes(name) ? "Completed" : null);
	}

	return createCommandQueueRoutes(commands, executeCommand);
}
