import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { SelectionBar } from "~/components/selection-bar";
import { useWriteDisabledReasonGetter } from "~/hooks/use-write-disabled-reason";
import { formatCount } from "~/i18n/format";
import type { Instance } from "~/models/instances/instance";
import {
	type LibraryEntry,
	type LibraryFilter,
	listMatchingCopies,
} from "~/models/library/library";
import type { Title } from "~/models/library/title";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { showToast } from "~/primitives/toast";
import { queueSearches, setTitlesMonitored } from "~/queries/library/title-writes";
import { useRuntime } from "~/runtime/app-runtime";
import type { Selection } from "./use-selection";

/** A larger search asks first, because indexers limit requests per day. */
const MAX_UNCONFIRMED_SEARCH_COUNT = 10;

const BULK_ACTIONS = ["monitor", "unmonitor", "search"] as const;

type BulkAction = (typeof BULK_ACTIONS)[number];

/** Captured at the press, because the action can remove its titles from the filtered grid. */
type BulkRequest = {
	action: BulkAction;
	titles: Title[];
	toast: { title: string; message: string };
};

type LibrarySelectionBarProps = {
	selection: Selection;
	entries: LibraryEntry[];
	filter: LibraryFilter;
	instances: Instance[];
};

/** An action applies to the selected tiles' copies that pass `filter`. A failed one keeps the selection. */
export function LibrarySelectionBar({
	selection,
	entries,
	filter,
	instances,
}: LibrarySelectionBarProps) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { openSheet } = useSheet();
	const getDisabledReason = useWriteDisabledReasonGetter();
	const selectedCount = selection.selectedEntries.length;
	const titles = selection.selectedEntries.flatMap((entry) => listMatchingCopies(entry, filter));
	const affected = instances.filter(({ id }) => titles.some(({ instanceId }) => instanceId === id));
	const names = affected.map(({ name }) => name).join(", ");
	const disabledReason = affected.map(({ id }) => getDisabledReason(id)).find(Boolean);
	const counts = { count: selectedCount, formattedCount: formatCount(selectedCount) };

	const mutation = useMutation({
		mutationFn: ({ action, titles }: BulkRequest) =>
			action === "search"
				? queueSearches(runtime, titles)
				: setTitlesMonitored(runtime, titles, action === "monitor"),
		onSuccess: (_result, { toast }) => showToast(toast),
	});

	function startAction(action: BulkAction): void {
		const toast = { title: t(`library.selection.done.${action}`, counts), message: names };
		mutation.mutate({ action, titles, toast }, { onSuccess: selection.end });
	}

	function requestAction(action: BulkAction): void {
		if (action !== "search" || selectedCount <= MAX_UNCONFIRMED_SEARCH_COUNT) startAction(action);
		else
			openSheet(
				<ConfirmSheet
					title={t("library.selection.searchQuestion", counts)}
					subtitle={names}
					message={t("library.selection.searchWarning")}
					confirmLabel={t("title.action.search")}
					isDestructive={false}
					onConfirm={() => startAction(action)}
				/>,
			);
	}

	return (
		<SelectionBar
			selectedCount={selectedCount}
			totalCount={entries.length}
			description={
				names ? t("library.selection.appliesTo", { names }) : t("library.selection.hint")
			}
			disabledReason={disabledReason}
			actions={BULK_ACTIONS.map((action) => ({
				label: t(`library.selection.${action}`),
				variant: action === "search" ? "primary" : "secondary",
				isBusy: mutation.isPending && mutation.variables.action === action,
				disabled: titles.length === 0 || Boolean(disabledReason) || mutation.isPending,
				onPress: () => requestAction(action),
			}))}
			onSelectAll={() => selection.selectEntries(entries)}
			onDeselectAll={() => selection.selectEntries([])}
			onClose={selection.end}
		/>
	);
}
