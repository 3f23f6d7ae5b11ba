import { useTranslation } from "react-i18next";
import { DeleteTitleSheet } from "~/components/library/delete-title-sheet";
import { EditTitlesSheet } from "~/components/library/edit-title";
import { SelectionBar } from "~/components/selection-bar";
import type { Selection } from "~/hooks/use-selection";
import { useWriteDisabledReasonGetter } from "~/hooks/use-write-disabled-reason";
import type { Instance } from "~/models/instances/instance";
import type { LibraryEntry } from "~/models/library/library";
import { type LibraryFilter, listMatchingCopies } from "~/models/library/library-filter";
import { DeleteIcon, EditIcon } from "~/primitives/icons";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { MenuSheet } from "~/primitives/sheet/menu-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { queueSearchesWrite } from "~/queries/library/search-writes";
import { editTitlesWrite } from "~/queries/library/title-writes";
import { useWrite } from "~/queries/use-write";
import type { WriteReport } from "~/queries/write-report";

/** An action on more titles than this asks first and names their number. */
const MAX_UNCONFIRMED_COUNT = 10;

const DIRECT_ACTIONS = ["monitor", "unmonitor", "search"] as const;

type DirectAction = (typeof DIRECT_ACTIONS)[number];

type LibrarySelectionBarProps = {
	selection: Selection<LibraryEntry>;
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
	const { openSheet } = useSheet();
	const getDisabledReason = useWriteDisabledReasonGetter();
	const selectedCount = selection.selectedEntries.length;
	const titles = selection.selectedEntries.flatMap((entry) => listMatchingCopies(entry, filter));
	const affected = instances.filter(({ id }) => titles.some(({ instanceId }) => instanceId === id));
	const names = affected.map(({ name }) => name).join(", ");
	const disabledReason = affected.map(({ id }) => getDisabledReason(id)).find(Boolean);
	const count = titles.length;
	const editWrite = useWrite(editTitlesWrite);
	const searchWrite = useWrite(queueSearchesWrite);
	const isPending = editWrite.isPending || searchWrite.isPending;
	const disabled = count === 0 || Boolean(disabledReason) || isPending;

	function sendAction(action: DirectAction): Promise<WriteReport> {
		if (action === "search") {
			return searchWrite.send(
				titles.map(({ instanceId, remoteId }) => ({
					instanceId,
					scope: { type: "title", titleId: remoteId },
				})),
			);
		}
		return editWrite.send({
			titles,
			changes: [{ monitored: action === "monitor" }],
			successMessage: { title: t(`title.bulk.${action}.done`, { count }), message: names },
		});
	}

	function isBusy(action: DirectAction): boolean {
		if (action === "search") return searchWrite.isPending;
		return editWrite.isPending && editWrite.input?.changes[0]?.monitored === (action === "monitor");
	}

	async function startAction(action: DirectAction): Promise<void> {
		if ((await sendAction(action)).outcome === "confirmed") selection.end();
	}

	function requestAction(action: DirectAction): void {
		if (count <= MAX_UNCONFIRMED_COUNT) {
			startAction(action);
			return;
		}
		openSheet(
			<ConfirmSheet
				title={t(`title.bulk.${action}.question`, { count })}
				subtitle={names}
				message={t(`title.bulk.${action}.warning`)}
				confirmLabel={t(`title.bulk.${action}.confirm`, { count })}
				isDestructive={false}
				onConfirm={() => startAction(action)}
			/>,
		);
	}

	function openMenu(): void {
		openSheet(
			<MenuSheet
				title={t("title.bulk.heading", { count })}
				subtitle={names}
				actions={[
					{
						label: t("common.edit"),
						description: t("title.bulk.editDescription"),
						icon: EditIcon,
						onPress: () => openSheet(<EditTitlesSheet titles={titles} onSaved={selection.end} />),
					},
					{
						label: t("title.delete.fromInstance", { name: names }),
						icon: DeleteIcon,
						isDestructive: true,
						onPress: () => openSheet(<DeleteTitleSheet titles={titles} onDelete={selection.end} />),
					},
				]}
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
			actions={[
				...DIRECT_ACTIONS.map((action) => ({
					label: t(`title.bulk.${action}.label`),
					variant: action === "search" ? ("primary" as const) : ("secondary" as const),
					isBusy: isBusy(action),
					disabled,
					onPress: () => requestAction(action),
				})),
				{ label: t("title.bulk.more"), disabled, onPress: openMenu },
			]}
			onSelectAll={() => selection.selectEntries(entries)}
			onDeselectAll={() => selection.selectEntries([])}
			onClose={selection.end}
		/>
	);
}
