import { t } from "~/i18n";
import { formatBytes, formatReleaseName } from "~/i18n/format";
import { groupBy } from "~/models/group-by";
import { getSaveDirectory } from "~/models/queue/cross-seeds";
import type { Download } from "~/models/queue/download";
import type { AffectedTorrent, RemovalPlan } from "~/models/queue/queue-removal";
import type { RemovalTarget, RowRemoval } from "~/models/queue/row-removal";
import type { SeedingDebt } from "~/models/queue/seeding-goal";
import type { Consequence } from "../consequence-list";
import type { PlanText } from "../plan-sheet";
import { getRowTitle } from "./row-text";
import { describeDebt } from "./seeding-text";

const MAX_LISTED_COUNT = 10;

export type NameGetter = (instanceId: string) => string;

type Items = NonNullable<Consequence["items"]>;

function listItems<Entry>(entries: Entry[], describe: (entry: Entry) => Items[number]): Items {
	const items = entries
		.slice(0, MAX_LISTED_COUNT)
		.map(describe)
		.map((item) => ({ ...item, name: formatReleaseName(item.name) }));
	const count = entries.length - items.length;
	return count > 0 ? [...items, { name: t("queue.remove.more", { count }) }] : items;
}

function getTargetNames({ row, download }: RemovalTarget, getName: NameGetter) {
	const clientId = (download ?? row.download)?.instanceId;
	return {
		manager: row.item ? getName(row.item.instanceId) : "",
		client: clientId ? getName(clientId) : (row.item?.clientLabel ?? t("queue.unnamedClient")),
	};
}

function formatTotalSize(removals: RowRemoval[]): string {
	return formatBytes(
		removals.reduce(
			(sum, { target }) => sum + ((target.download ?? target.item)?.downloadedBytes ?? 0),
			0,
		),
	);
}

function describeDeletion(
	deletions: RowRemoval[],
	namesEach: boolean,
	getName: NameGetter,
): Consequence[] {
	if (deletions.length === 0) return [];
	const size = formatTotalSize(deletions);
	const directories = new Set(
		deletions.map(({ target: { download } }) => download && getSaveDirectory(download)),
	);
	const [directory] = directories.size === 1 ? directories : [];
	const forcedDeletions = groupBy(
		deletions.filter(({ target }) => target.download?.dataRemoval === "always"),
		({ target }) => getTargetNames(target, getName).client,
	);
	const lines = [
		...[...forcedDeletions].map(([client, group]) =>
			t("queue.remove.deletion.unavoidable", { client, count: group.length }),
		),
		t("writes.plan.permanent"),
	];
	const items = listItems(namesEach ? deletions : [], ({ target }) => ({
		name: getRowTitle(target.row),
	}));
	const title = directory
		? t("queue.remove.deletion.inDirectory", { size, directory })
		: t("queue.remove.deletion.title", { size });
	return [{ kind: "deletion", title, detail: lines.join("\n"), items }];
}

function describeUnfinishedFiles(
	removals: RowRemoval[],
	namesEach: boolean,
	getName: NameGetter,
): Consequence[] {
	const groups = groupBy(removals, ({ target }) => getTargetNames(target, getName).client);
	return [...groups].map(([client, group]) => ({
		kind: "deletion",
		title: t("queue.remove.unfinished.title", { count: group.length }),
		detail: [t("queue.remove.unfinished.detail", { client }), t("writes.plan.permanent")].join(
			"\n",
		),
		items: listItems(namesEach ? group : [], ({ target }) => ({ name: getRowTitle(target.row) })),
	}));
}

function getTorrentSource({ torrent, instanceId }: Download, getName: NameGetter): string {
	return torrent?.trackerHost ?? getName(instanceId);
}

/** `detail` says what happens to the torrents. */
export function describeAffectedTorrents(
	torrents: Omit<AffectedTorrent, "isRemoved">[],
	detail: string,
	getName: NameGetter,
): Consequence[] {
	if (torrents.length === 0) return [];
	const items = listItems(torrents, ({ download, debt }) => ({
		name: download.name,
		detail: debt ? describeDebt(debt) : getTorrentSource(download, getName),
	}));
	const title = t("queue.remove.crossSeeds.title", { count: torrents.length });
	return [{ kind: "warning", title, detail, items }];
}

export function describeLinkCandidates(downloads: Download[], getName: NameGetter): Consequence[] {
	const count = downloads.length;
	if (count === 0) return [];
	return [
		{
			kind: "warning",
			title: t("queue.remove.linkCandidates.title", { count }),
			detail: t("queue.remove.linkCandidates.detail", { count }),
			items: listItems(downloads, (download) => ({
				name: download.name,
				detail: getTorrentSource(download, getName),
			})),
		},
	];
}

export function describeUncheckedClients(names: string[]): Consequence[] {
	return names.map((name) => ({
		kind: "warning",
		title: t("queue.remove.unchecked.title", { name }),
		detail: t("queue.remove.unchecked.detail"),
	}));
}

/** A manager removes these torrents from a client whose seeding goals and cross-seeds cannot be read. */
function describeUnconnectedClients({ removals }: RemovalPlan, getName: NameGetter): Consequence[] {
	const names = removals
		.filter(
			({ target, managerRequest }) =>
				managerRequest?.removeFromClient && target.item?.protocol === "torrent",
		)
		.map(({ target }) => getTargetNames(target, getName).client);
	return [...new Set(names)].map((name) => ({
		kind: "warning",
		title: t("queue.remove.unchecked.title", { name }),
		detail: t("queue.remove.unchecked.unconnected"),
	}));
}

function listDebts(debts: SeedingDebt[]): Items {
	return listItems(debts, (debt) => ({ name: debt.download.name, detail: describeDebt(debt) }));
}

function describeDebts({ debts, protectedDebts }: RemovalPlan, isBulk: boolean): Consequence[] {
	const [firstDebt] = debts;
	if (protectedDebts.length > 0) {
		const title = t("queue.remove.debts.protected", { count: protectedDebts.length });
		return [{ kind: "kept", title, items: listDebts(protectedDebts) }];
	}
	if (!firstDebt) return [];
	const risk = t("queue.remove.debts.risk", { count: debts.length });
	if (!isBulk) return [{ kind: "warning", title: describeDebt(firstDebt), detail: risk }];
	const title = t("queue.remove.debts.title", { count: debts.length });
	return [{ kind: "warning", title, detail: risk, items: listDebts(debts) }];
}

function describeEffects(plan: RemovalPlan, isBulk: boolean, getName: NameGetter): Consequence[] {
	return [...groupBy(plan.removals, ({ effect }) => effect)].flatMap(([effect, group]) => {
		if (effect === "files_deleted") return [];
		const kind = effect === "nothing_downloaded" || effect === "already_gone" ? "note" : "kept";
		const title = isBulk
			? t(`queue.remove.bulkEffect.${effect}`, { count: group.length })
			: t(`queue.remove.effect.${effect}`, getTargetNames(group[0].target, getName));
		return { kind, title };
	});
}

function describeBlocklist({ removals, choices }: RemovalPlan, getName: NameGetter): Consequence[] {
	if (choices.blocklist === "none") return [];
	const groups = groupBy(removals, ({ blocklistMethod, search }) =>
		blocklistMethod ? (search ?? "none") : "impossible",
	);
	return [...groups].map(([result, group]) => {
		const managers = new Set(group.map(({ target }) => getTargetNames(target, getName).manager));
		const values = { count: group.length, manager: [...managers].filter(Boolean).join(", ") };
		return {
			kind: "note",
			title: t(
				`queue.remove.blocklistEffect.${result === "impossible" ? result : "title"}`,
				values,
			),
			detail: t(`queue.remove.blocklistEffect.detail.${result}`, values),
		};
	});
}

function describeSkipped({ skipped }: RemovalPlan, getName: NameGetter): Consequence[] {
	const groups = groupBy(
		skipped,
		({ reason, target }) => `${reason}/${target.unreadableInstanceId ?? target.row.sourceId}`,
	);
	return [...groups.values()].flatMap((group) => {
		const [{ reason, target }] = group;
		if (reason === "owes_seeding") return [];
		const values = {
			count: group.length,
			name: getName(target.unreadableInstanceId ?? target.row.sourceId),
			client: getTargetNames(target, getName).client,
		};
		return {
			kind: "note",
			title: t("queue.remove.skipped.title", values),
			detail: t(`queue.remove.skipped.${reason}`, values),
		};
	});
}

function getConfirmLabel(plan: RemovalPlan): string {
	const { removals, skipped, affectedTorrents, debts } = plan;
	const count = removals.length + affectedTorrents.filter(({ isRemoved }) => isRemoved).length;
	if (count > removals.length) return t("queue.remove.withCrossSeeds", { count });
	if (removals.some(({ effect }) => effect === "files_deleted")) return t("queue.remove.withFiles");
	if (skipped.length > 0 && count > 0) return t("queue.remove.some", { count });
	return t(debts.length > 0 ? "queue.remove.anyway" : "queue.action.remove");
}

export function describeRemovalPlan(plan: RemovalPlan, getName: NameGetter): PlanText {
	const isBulk = plan.isIndirect || plan.removals.length + plan.skipped.length > 1;
	const deletions = plan.removals.filter(({ effect }) => effect === "files_deleted");
	const partialDeletions = plan.removals.filter(({ effect }) => effect === "finished_files_kept");
	const crossSeedGroups = groupBy(plan.affectedTorrents, ({ isRemoved }) =>
		isRemoved ? "removed" : "broken",
	);
	return {
		consequences: [
			...describeDeletion(deletions, isBulk, getName),
			...describeUnfinishedFiles(partialDeletions, isBulk, getName),
			...[...crossSeedGroups].flatMap(([result, torrents]) =>
				describeAffectedTorrents(
					torrents,
					t(`queue.remove.crossSeeds.${result}`, { count: torrents.length }),
					getName,
				),
			),
			...describeLinkCandidates(plan.linkCandidates, getName),
			...describeUncheckedClients(plan.uncheckedClientIds.map(getName)),
			...describeUnconnectedClients(plan, getName),
			...describeDebts(plan, isBulk),
			...describeEffects(plan, isBulk, getName),
			...plan.importerIds.map(
				(instanceId): Consequence => ({
					kind: "kept",
					title: t("queue.remove.libraryCopy", { name: getName(instanceId) }),
				}),
			),
			...describeBlocklist(plan, getName),
			...describeSkipped(plan, getName),
		],
		confirmLabel: getConfirmLabel(plan),
		isEmpty: plan.removals.length === 0,
		deletionTitle:
			deletions.length > 0
				? t("queue.remove.confirm.title", { size: formatTotalSize(deletions) })
				: t("queue.remove.unfinished.question", { count: partialDeletions.length }),
		deletionLabel: t(deletions.length > 0 ? "queue.remove.confirm.button" : "queue.remove.anyway"),
	};
}
