import type { Consequence } from "~/components/consequence-list";
import { describeRecycleBin, joinFirstNames } from "~/components/library/file-text";
import type { PlanText } from "~/components/plan-sheet";
import { describeRemovalPlan, type NameGetter } from "~/components/queue/removal-text";
import { describeDebt } from "~/components/queue/seeding-text";
import { t } from "~/i18n";
import { formatBytes, formatReleaseName, joinLabels } from "~/i18n/format";
import { formatDate } from "~/i18n/format-date";
import { joinNames } from "~/i18n/join-names";
import { groupBy } from "~/models/group-by";
import { sumFileSizes } from "~/models/library/library-file";
import type { Title } from "~/models/library/title";
import type { Download } from "~/models/queue/download";
import { getDownloadKey } from "~/models/queue/queue-row";
import { findSeedingDebt } from "~/models/queue/seeding-goal";
import type { CleanupAction, CleanupPlan, CleanupTarget } from "~/models/storage/cleanup-plan";
import { findLastViewing } from "~/models/storage/play-history";
import { formatSelection, joinUserNames } from "./entry-text";

type InstanceTargets = [CleanupTarget, ...CleanupTarget[]];

type Item = NonNullable<Consequence["items"]>[number];

/** `detail` has the path of the only file, or the title's directory and the number of files. */
function describeTarget(
	{ title, seasonNumbers, files }: CleanupTarget,
	action: CleanupAction | null,
): Item {
	const name = formatSelection(title, seasonNumbers);
	const [firstFile] = files;
	if (firstFile && files.length === 1 && action !== "delete_titles")
		return { name, detail: formatReleaseName(firstFile.path) };
	return {
		name,
		detail: joinLabels(title.directory, t("storage.plan.fileCount", { count: files.length })),
	};
}

function describeFiles(
	targets: InstanceTargets,
	action: CleanupAction | null,
	name: string,
): Consequence {
	const files = targets.flatMap((target) => target.files);
	const values = { count: files.length, name, size: formatBytes(sumFileSizes(files)) };
	const items = targets.map((target) => describeTarget(target, action));
	if (action === null) return { kind: "note", title: t("storage.plan.selected", values), items };
	const deletion: Consequence = { kind: "deletion", title: t("storage.plan.files", values), items };
	const { kind } = targets[0].title;
	if (action === "delete_titles" && kind !== "audiobook")
		return { ...deletion, detail: t("title.delete.plan.untracked", { name }) };
	const hasSubtitles = kind === "movie" || kind === "series";
	return { ...deletion, detail: hasSubtitles ? t("storage.plan.subtitles") : null };
}

function describeUnmonitoring([{ manager }]: InstanceTargets, name: string): Consequence[] {
	const monitoringLists =
		manager.importLists?.filter(({ monitorsExisting }) => monitorsExisting) ?? [];
	const title = t("storage.plan.unmonitored", { name });
	if (monitoringLists.length === 0)
		return [{ kind: "note", title, detail: t("storage.plan.listsIgnore") }];
	const lists = joinNames(monitoringLists.map((list) => list.name));
	return [
		{ kind: "note", title },
		{
			kind: "warning",
			title: t("storage.plan.listsMonitor", { lists }),
			detail: t("storage.plan.listsMonitorDetail", { name }),
		},
	];
}

function describeExclusion({ manager }: CleanupTarget): string | null {
	const { hasImportListExclusions, importLists } = manager;
	if (!hasImportListExclusions) return null;
	if (!importLists) return t("storage.plan.listsUnread");
	if (importLists.length === 0) return t("storage.plan.listsAbsent");
	return t("storage.plan.listsExcluded", { lists: joinNames(importLists.map(({ name }) => name)) });
}

function describeInstance(
	targets: InstanceTargets,
	action: CleanupAction | null,
	name: string,
): Consequence[] {
	const files = describeFiles(targets, action, name);
	if (action === null) return [files];
	const { settings } = targets[0].manager;
	const recycleBin = describeRecycleBin(settings, name);
	const consequences = [
		files,
		settings.recycleBin
			? recycleBin
			: { ...recycleBin, detail: t("storage.plan.noRecycleBin", { name }) },
	];
	if (action === "delete_files") return [...consequences, ...describeUnmonitoring(targets, name)];
	const title = t("storage.plan.removed", { count: targets.length, name });
	return [...consequences, { kind: "note", title, detail: describeExclusion(targets[0]) }];
}

function describeAudience({ targets, state }: CleanupPlan, getName: NameGetter): Consequence[] {
	const playLines = targets.flatMap(({ title, recentViewings }) => {
		const lastViewing = findLastViewing(recentViewings);
		if (!lastViewing) return [];
		return joinLabels(
			title.title,
			joinUserNames(recentViewings),
			formatDate(lastViewing.lastPlayedAt),
		);
	});
	const requestLines = targets
		.filter(({ requests }) => requests.length > 0)
		.map(({ title, requests }) => joinLabels(title.title, joinUserNames(requests)));
	const consequences: Consequence[] = [
		{ kind: "warning", title: t("storage.plan.played"), detail: playLines.join("\n") },
		{ kind: "note", title: t("storage.plan.requested"), detail: requestLines.join("\n") },
		...state.uncheckedAudienceIds.map(
			(instanceId): Consequence => ({
				kind: "warning",
				title: t("storage.plan.unchecked", { name: getName(instanceId) }),
				detail: t("storage.plan.uncheckedAudience"),
			}),
		),
	];
	return consequences.filter(({ detail }) => detail);
}

function describeTorrents(plan: CleanupPlan, getName: NameGetter): Consequence[] {
	const { state, removal, brokenTorrents } = plan;
	const sharedTorrents = plan.targets.flatMap((target) => target.sharedTorrents);
	// The removal's own text names the torrents that it skips.
	const skippedKeys = removal?.skipped.map(({ target }) => target.row.key) ?? [];
	const keptTorrents = plan.keptTorrents.filter(
		(torrent) => !skippedKeys.includes(getDownloadKey(torrent)),
	);

	function describeTorrent(torrent: Download): Item {
		const debt = findSeedingDebt(torrent, state.removalState.trackerRules);
		const detail = joinLabels(
			debt ? describeDebt(debt) : getName(torrent.instanceId),
			sharedTorrents.includes(torrent) && t("storage.plan.sharedTorrent"),
		);
		return { name: formatReleaseName(torrent.name), detail };
	}

	const consequences = removal ? describeRemovalPlan(removal, getName).consequences : [];
	if (brokenTorrents.length > 0) {
		const title = t("storage.plan.brokenTorrents", { count: brokenTorrents.length });
		consequences.push({
			kind: "warning",
			title,
			items: brokenTorrents.map(describeTorrent),
		});
	}
	if (keptTorrents.length > 0) {
		const title = t("storage.plan.keptTorrents", { count: keptTorrents.length });
		const detail = t("storage.plan.keptTorrentsDetail");
		consequences.push({ kind: "note", title, detail, items: keptTorrents.map(describeTorrent) });
	}
	for (const instanceId of state.removalState.uncheckedClientIds) {
		if (removal?.uncheckedClientIds.includes(instanceId)) continue;
		const title = t("storage.plan.unchecked", { name: getName(instanceId) });
		consequences.push({ kind: "warning", title, detail: t("storage.plan.uncheckedClient") });
	}
	return consequences;
}

function describeOtherTitles(plan: CleanupPlan, getName: NameGetter): Consequence[] {
	const { endangeredCopies, keptCopies, state } = plan;
	const unsupportedTitles = plan.unsupportedTargets.map(({ title }) => title);
	const listNames = (titles: Title[]) => joinFirstNames(titles.map(({ title }) => title));
	const getValues = (titles: Title[]) => ({
		count: titles.length,
		names: joinNames([...new Set(titles.map(({ instanceId }) => getName(instanceId)))]),
	});
	const consequences: Consequence[] = [];
	for (const instanceId of new Set(plan.targets.flatMap((target) => target.uncheckedCopyIds))) {
		const title = t("storage.plan.unchecked", { name: getName(instanceId) });
		consequences.push({ kind: "warning", title, detail: t("storage.plan.uncheckedCopy") });
	}
	if (endangeredCopies.length > 0) {
		consequences.push({
			kind: "warning",
			title: t("storage.plan.endangeredCopies", getValues(endangeredCopies)),
			detail: `${t("storage.plan.endangeredCopiesDetail")}\n${listNames(endangeredCopies)}`,
		});
	}
	if (keptCopies.length > 0) {
		const title = t("storage.plan.keptCopies", getValues(keptCopies));
		consequences.push({ kind: "kept", title, detail: listNames(keptCopies) });
	}
	if (unsupportedTitles.length > 0) {
		const values = getValues(unsupportedTitles);
		const title = t("storage.plan.unsupported", values);
		consequences.push({ kind: "kept", title, detail: t("storage.plan.unsupportedDetail", values) });
	}
	if (state.absentTitles.length > 0) {
		const title = t("storage.plan.absent", { count: state.absentTitles.length });
		consequences.push({ kind: "note", title, detail: listNames(state.absentTitles) });
	}
	return consequences;
}

export function describeCleanupPlan(plan: CleanupPlan, getName: NameGetter): PlanText {
	const { action, targets, sizeBytes } = plan;
	const instanceConsequences = [...groupBy(targets, ({ title }) => title.instanceId)].flatMap(
		([instanceId, group]) => describeInstance(group, action, getName(instanceId)),
	);
	return {
		consequences: [
			...instanceConsequences,
			...describeTorrents(plan, getName),
			...describeAudience(plan, getName),
			...describeOtherTitles(plan, getName),
		],
		confirmLabel: t(action ? "storage.plan.next" : "storage.plan.choose"),
		isEmpty: action === null || targets.length === 0,
		deletionTitle: t("storage.plan.confirmTitle", { size: formatBytes(sizeBytes) }),
		deletionLabel: t("storage.plan.confirm"),
	};
}
