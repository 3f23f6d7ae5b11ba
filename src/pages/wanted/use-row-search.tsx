import { useTranslation } from "react-i18next";
import { useWriteDisabledReasonGetter } from "~/hooks/use-write-disabled-reason";
import { joinLabels } from "~/i18n/format";
import { type BacklogRow, countRowItems, getScopeKey } from "~/models/library/backlog";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import {
	queueSearchesWrite,
	type SearchTarget,
	searchNowWrite,
} from "~/queries/library/search-writes";
import { usePendingInputs, useWrite } from "~/queries/use-write";
import { useEnabledInstances } from "~/state/instances";
import { formatRowScope } from "./row-text";

/** A selection of more items than this asks first. "Search all" always asks. */
const MAX_UNCONFIRMED_ITEM_COUNT = 10;

type RowSearch = {
	/** The keys of the rows whose search is running. */
	searchingKeys: ReadonlySet<string>;
	/** Whether the instance of any of `rows` accepts writes. */
	canSearch(rows: BacklogRow[]): boolean;
	/** Waits for the search and reports what it grabbed. */
	searchRow(row: BacklogRow): void;
	searchAll(rows: BacklogRow[]): void;
	/** `onStarted` runs when every instance has accepted its searches. */
	searchSelection(rows: BacklogRow[], onStarted: () => void): void;
};

function getTarget({ scope, items: [{ instanceId }] }: BacklogRow): SearchTarget {
	return { instanceId, scope };
}

export function useRowSearch(): RowSearch {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const managers = useEnabledInstances("library");
	const getDisabledReason = useWriteDisabledReasonGetter();
	const singleSearch = useWrite(searchNowWrite);
	const bulkSearch = useWrite(queueSearchesWrite);
	const pendingTargets = [
		...usePendingInputs(searchNowWrite),
		...usePendingInputs(queueSearchesWrite).flat(),
	];
	const writableIds = managers.map(({ id }) => id).filter((id) => getDisabledReason(id) === null);

	function listInstanceNames(rows: BacklogRow[]): string {
		const instanceIds = new Set(rows.map((row) => getTarget(row).instanceId));
		return managers
			.filter(({ id }) => instanceIds.has(id))
			.map(({ name }) => name)
			.join(", ");
	}

	async function startSearches(rows: BacklogRow[], onStarted?: () => void): Promise<void> {
		const { outcome } = await bulkSearch.send(rows.map(getTarget));
		if (outcome === "confirmed") onStarted?.();
	}

	function confirmSearches(rows: BacklogRow[], onStarted?: () => void): void {
		openSheet(
			<ConfirmSheet
				title={t("wanted.search.question", { count: countRowItems(rows) })}
				subtitle={listInstanceNames(rows)}
				message={t("wanted.search.warning")}
				confirmLabel={t("wanted.search.selected")}
				isDestructive={false}
				onConfirm={() => startSearches(rows, onStarted)}
			/>,
		);
	}

	return {
		searchingKeys: new Set(
			pendingTargets.map(({ instanceId, scope }) => getScopeKey(instanceId, scope)),
		),
		canSearch: (rows) => rows.some((row) => writableIds.includes(getTarget(row).instanceId)),
		searchRow: (row) =>
			singleSearch.send({
				...getTarget(row),
				name: listInstanceNames([row]),
				subject: joinLabels(row.items[0].title.title, formatRowScope(row)),
			}),
		searchAll: confirmSearches,
		searchSelection(rows, onStarted) {
			if (countRowItems(rows) > MAX_UNCONFIRMED_ITEM_COUNT) confirmSearches(rows, onStarted);
			else startSearches(rows, onStarted);
		},
	};
}
