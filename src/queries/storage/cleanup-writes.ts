import { t } from "~/i18n";
import { groupBy } from "~/models/group-by";
import { planFileDeletion } from "~/models/library/file-deletion";
import { planTitleDeletion } from "~/models/library/title-deletion";
import {
	type CleanupChoices,
	type CleanupPlan,
	type CleanupState,
	type CleanupTarget,
	planCleanup,
} from "~/models/storage/cleanup-plan";
import type { StorageEntry } from "~/models/storage/storage-lists";
import { deleteFilesWrite } from "~/queries/library/file-writes";
import { deleteTitlesWrite } from "~/queries/library/title-deletion-writes";
import { editTitlesWrite, setPartMonitoredWrite } from "~/queries/library/title-writes";
import { createPlannedWrite } from "~/queries/planned-write";
import { removeRowsWrite } from "~/queries/queue/removal-writes";
import type { WriteStep } from "~/queries/write-steps";
import type { AppRuntime } from "~/runtime/app-runtime";
import { readCleanupState } from "./cleanup-state";

function listUnmonitoringSteps(
	runtime: AppRuntime,
	{ title, seasonNumbers }: CleanupTarget,
): WriteStep<unknown>[] {
	if (!seasonNumbers)
		return editTitlesWrite.getSteps(runtime, { titles: [title], changes: [{ monitored: false }] });
	return seasonNumbers.flatMap((groupId) =>
		setPartMonitoredWrite.getSteps(runtime, {
			title,
			scope: { type: "group", titleId: title.remoteId, groupId },
			monitored: false,
		}),
	);
}

/** Unmonitoring comes first, so that a failure leaves no deleted file that the manager downloads again. */
function listFileSteps(runtime: AppRuntime, target: CleanupTarget): WriteStep<unknown>[] {
	const { title, files, manager } = target;
	const deletion = planFileDeletion({ title, files, settings: manager.settings });
	return [
		...listUnmonitoringSteps(runtime, target),
		// A cleanup can have thousands of files, and every render would apply the overlay of each.
		...deleteFilesWrite.write.getSteps(runtime, deletion).map((step) => ({ ...step, updates: [] })),
	];
}

function listTitleSteps(runtime: AppRuntime, targets: CleanupTarget[]): WriteStep<unknown>[] {
	const instances = [...groupBy(targets, ({ title }) => title.instanceId)].map(
		([instanceId, group]) => ({
			instanceId,
			titles: group.map(({ title }) => title),
			absentTitles: [],
			settings: group[0].manager.settings,
			hasImportListExclusions: group[0].manager.hasImportListExclusions,
		}),
	);
	const deletion = planTitleDeletion(instances, { deleteFiles: true, addExclusion: true });
	return deleteTitlesWrite.write.getSteps(runtime, deletion);
}

/** Torrents go last: until their titles are deleted, they are the only other copy of the files. */
function listCleanupSteps(
	runtime: AppRuntime,
	{ action, targets, removal }: CleanupPlan,
): WriteStep<unknown>[] {
	if (action === null) return [];
	const librarySteps =
		action === "delete_titles"
			? listTitleSteps(runtime, targets)
			: targets.flatMap((target) => listFileSteps(runtime, target));
	return [...librarySteps, ...(removal ? removeRowsWrite.write.getSteps(runtime, removal) : [])];
}

/** Deletes the files or the titles of `StorageEntry`s, and optionally their torrents. */
export const cleanUpWrite = createPlannedWrite<
	StorageEntry[],
	CleanupState,
	CleanupChoices,
	CleanupPlan,
	unknown
>({
	name: "storage.cleanUp",
	stopsAtFailure: true,
	readState: readCleanupState,
	derivePlan: planCleanup,
	getSteps: listCleanupSteps,
	describeSuccess: () => ({ title: t("storage.result.heading.done") }),
	describeProgress: () => t("storage.result.heading.stopped"),
});
