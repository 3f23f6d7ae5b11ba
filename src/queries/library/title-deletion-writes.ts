import type { LibraryManager } from "~/api/capabilities/library-manager";
import { toFailure } from "~/api/http/service-error";
import { findTitle } from "~/api/managers/deleted-titles";
import { t } from "~/i18n";
import { groupBy } from "~/models/group-by";
import type { Title } from "~/models/library/title";
import { removeTitle } from "~/models/library/title-changes";
import {
	type InstanceTitles,
	planTitleDeletion,
	type TitleDeletionChoices,
	type TitleDeletionPlan,
} from "~/models/library/title-deletion";
import { getFailureOutcome } from "~/models/write-outcome";
import type { WriteMessage } from "~/queries/create-write";
import { commitUpdate, createUpdate } from "~/queries/data-updates";
import { getClient } from "~/queries/instance-query";
import { createPlannedWrite } from "~/queries/planned-write";
import { createQueryKey } from "~/queries/query-keys";
import type { WriteStep } from "~/queries/write-steps";
import type { AppRuntime } from "~/runtime/app-runtime";
import { readFileSettings } from "./files";
import { getTitleItemKey, getTitleKey, listDownloadKeys } from "./title-keys";
import { getTitlesQuery } from "./titles";

/** Up to this many titles are read one by one. For more, the library list takes less time. */
const MAX_SINGLE_READ_COUNT = 10;

/** Each overlay filters the whole library, so a larger deletion shows only its confirmed steps. */
const MAX_OVERLAY_COUNT = 50;

async function readTitles(manager: LibraryManager, titleIds: number[]): Promise<Title[]> {
	if (titleIds.length > MAX_SINGLE_READ_COUNT) {
		const idSet = new Set(titleIds);
		return (await manager.listTitles()).filter(({ remoteId }) => idSet.has(remoteId));
	}
	const titles = await Promise.all(titleIds.map((titleId) => findTitle(manager, titleId)));
	return titles.filter((title) => title !== null);
}

async function readInstanceTitles(
	runtime: AppRuntime,
	instanceId: string,
	selectedTitles: Title[],
): Promise<InstanceTitles> {
	const manager = await getClient(runtime, instanceId, "library");
	const titleIds = selectedTitles.map(({ remoteId }) => remoteId);
	const [titles, settings] = await Promise.all([
		readTitles(manager, titleIds),
		readFileSettings(manager),
	]);
	const presentIds = new Set(titles.map(({ remoteId }) => remoteId));
	return {
		instanceId,
		titles,
		absentTitles: selectedTitles.filter(({ remoteId }) => !presentIds.has(remoteId)),
		settings,
		hasImportListExclusions: manager.hasImportListExclusions,
	};
}

/** Returns the manager's warnings. Sonarr answers 500, and the others 404, for a title that is gone. */
async function sendDeletion(
	runtime: AppRuntime,
	{ instanceId, remoteId }: Title,
	{ deleteFiles, addExclusion }: TitleDeletionChoices,
): Promise<string[]> {
	const manager = await getClient(runtime, instanceId, "library");
	try {
		return (await manager.deleteTitle(remoteId, { deleteFiles, addExclusion })).warnings;
	} catch (error) {
		if (getFailureOutcome(toFailure(error)) === "unknown") throw error;
		const isAbsent = await findTitle(manager, remoteId).then(
			(title) => title === null,
			() => false,
		);
		if (isAbsent) return [];
		throw error;
	}
}

/** One request per title: the editor route skips the files of a whole batch after one shared path. */
function listDeletionSteps(runtime: AppRuntime, plan: TitleDeletionPlan): WriteStep<string[]>[] {
	const absentTitles = plan.instances.flatMap((instance) => instance.absentTitles);
	const hasOverlays = plan.titles.length + absentTitles.length <= MAX_OVERLAY_COUNT;

	function createStep(title: Title, sendRequest: () => Promise<string[]>): WriteStep<string[]> {
		const { instanceId, remoteId } = title;
		const libraryQuery = getTitlesQuery(runtime, instanceId);
		const removal = createUpdate(libraryQuery, (library) => removeTitle(library, remoteId));
		return {
			instanceId,
			itemKeys: [getTitleItemKey(title)],
			updates: hasOverlays ? [removal] : [],
			invalidatedKeys: [
				getTitleKey(title),
				createQueryKey(instanceId, "addCandidate"),
				createQueryKey(instanceId, "lookup"),
				...listDownloadKeys(instanceId),
			],
			uncertainKeys: [libraryQuery.queryKey],
			async send() {
				const warnings = await sendRequest();
				if (!hasOverlays) commitUpdate(runtime, removal);
				return warnings;
			},
		};
	}

	return [
		...absentTitles.map((title) => createStep(title, async () => [])),
		...plan.titles.map((title) => createStep(title, () => sendDeletion(runtime, title, plan))),
	];
}

/** Managers delete a directory after they have answered, so the text does not say that it is gone. */
function describeDeletion(plan: TitleDeletionPlan, warningLists: string[][]): WriteMessage {
	const [firstTitle] = plan.titles;
	if (!firstTitle) return { tone: "neutral", title: t("title.delete.alreadyDeleted") };
	const count = plan.titles.length;
	const title = t("title.delete.done", { count, title: firstTitle.title });
	const warnings = warningLists.flat();
	if (warnings.length > 0) return { tone: "warning", title, message: warnings.join("\n") };
	if (!plan.titles.some(({ hasFile }) => hasFile)) return { title };
	const message = t(plan.deleteFiles ? "title.delete.filesDeleting" : "title.delete.filesKept");
	return { title, message };
}

export const deleteTitlesWrite = createPlannedWrite<
	Title[],
	InstanceTitles[],
	TitleDeletionChoices,
	TitleDeletionPlan,
	string[]
>({
	name: "library.deleteTitles",
	readState: (runtime, titles) =>
		Promise.all(
			[...groupBy(titles, ({ instanceId }) => instanceId)].map(([instanceId, group]) =>
				readInstanceTitles(runtime, instanceId, group),
			),
		),
	derivePlan: planTitleDeletion,
	getSteps: listDeletionSteps,
	describeSuccess: describeDeletion,
	describeProgress: (confirmedCount, itemCount) =>
		t("title.delete.progress", { confirmedCount, itemCount }),
});
