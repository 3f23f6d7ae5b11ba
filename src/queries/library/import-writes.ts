import type { LibraryManager } from "~/api/capabilities/library-manager";
import type { ImportOutcome } from "~/api/capabilities/title-operations";
import { ServiceError } from "~/api/http/service-error";
import { t } from "~/i18n";
import {
	type EvaluatedCandidate,
	type ImportPlan,
	type ImportState,
	planImport,
} from "~/models/library/import-plan";
import type { ImportCandidate, ReviewedCandidate } from "~/models/library/manual-import";
import type { QueueItem } from "~/models/queue/queue-item";
import { getClient } from "~/queries/instance-query";
import { createPlannedWrite } from "~/queries/planned-write";
import { createQueryKey } from "~/queries/query-keys";
import type { AppRuntime } from "~/runtime/app-runtime";
import { readFileSettings } from "./files";
import { reloadTitle } from "./title-detail";
import { getTitleKey, listDownloadKeys } from "./title-keys";

export type ImportSelection = { item: QueueItem; candidates: ReviewedCandidate[] };

export function getImportItemKey({ instanceId, downloadId }: QueueItem): string {
	return `import/${instanceId}/${downloadId}`;
}

function listTitleIds(candidates: Pick<ImportCandidate, "match">[]): number[] {
	return [...new Set(candidates.flatMap(({ match }) => match?.titleId ?? []))];
}

async function readRemovesCompleted(manager: LibraryManager, item: QueueItem): Promise<boolean> {
	const settings = await manager.getRemovalSettings?.().catch(() => undefined);
	return settings?.clients.find(({ name }) => name === item.clientLabel)?.removesCompleted ?? true;
}

/** Gives each of `candidates` that the download still has the manager's current rejections. */
async function evaluateCandidates(
	manager: LibraryManager,
	{ item, candidates }: ImportSelection,
	currentCandidates: ImportCandidate[],
): Promise<EvaluatedCandidate[]> {
	const evaluated: EvaluatedCandidate[] = [];
	for (const candidate of candidates) {
		const current = currentCandidates.find(({ path }) => path === candidate.path);
		if (!current) continue;
		const rejections = candidate.isCorrected
			? await manager.evaluateImport?.(item, candidate).catch(() => null)
			: current.rejections;
		evaluated.push({ ...candidate, rejections: rejections ?? null });
	}
	return evaluated;
}

async function readImportState(
	runtime: AppRuntime,
	selection: ImportSelection,
): Promise<ImportState> {
	const { item, candidates } = selection;
	const manager = await getClient(runtime, item.instanceId, "library");
	const titleIds = new Set(listTitleIds(candidates));
	if (item.title) titleIds.add(item.title.titleId);
	const [currentCandidates = [], fileEntries, settings, removesCompleted] = await Promise.all([
		manager.listImportCandidates?.(item),
		Promise.all(
			[...titleIds].map(
				async (titleId) => [titleId, await manager.listFiles({ type: "title", titleId })] as const,
			),
		),
		readFileSettings(manager),
		readRemovesCompleted(manager, item),
	]);
	const selected = await evaluateCandidates(manager, selection, currentCandidates);
	if (selected.length === 0) throw new ServiceError("not_found", { reason: "import_files_gone" });
	const selectedPaths = new Set(selected.map(({ path }) => path));
	return {
		item,
		selected,
		unselected: currentCandidates.filter(({ path }) => !selectedPaths.has(path)),
		libraryFiles: new Map(fileEntries),
		settings,
		removesCompleted,
	};
}

export const importFilesWrite = createPlannedWrite<
	ImportSelection,
	ImportState,
	null,
	ImportPlan,
	ImportOutcome
>({
	name: "library.importFiles",
	readState: readImportState,
	derivePlan: planImport,
	getSteps(runtime, { item, selected }) {
		const { instanceId } = item;
		const titles = listTitleIds(selected).map((remoteId) => ({ instanceId, remoteId }));
		return [
			{
				instanceId,
				itemKeys: [getImportItemKey(item)],
				invalidatedKeys: [
					createQueryKey(instanceId, "importCandidates", item.downloadId),
					createQueryKey(instanceId, "recentImports"),
					...titles.map(getTitleKey),
					...listDownloadKeys(instanceId),
				],
				uncertainKeys: [createQueryKey(instanceId, "titles")],
				async send() {
					const manager = await getClient(runtime, instanceId, "library");
					if (!manager.importFiles) throw new ServiceError("request_rejected");
					const outcome = await manager.importFiles(item, selected);
					await Promise.all(titles.map((title) => reloadTitle(runtime, title)));
					return outcome;
				},
			},
		];
	},
	describeSuccess({ selected }, [outcome]) {
		const counts = { count: selected.length, importedCount: outcome?.importedCount ?? 0 };
		if (counts.importedCount >= counts.count) return { title: t("files.import.done", counts) };
		const title = t("files.import.partial", counts);
		if (outcome?.status === "running")
			return { tone: "neutral", title, message: t("files.import.running") };
		return { tone: "warning", title, message: t("files.import.failed") };
	},
});
