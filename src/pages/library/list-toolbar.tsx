import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { formatBytes, joinLabels } from "~/i18n/format";
import { getDefaultSort, SORT_FIELDS } from "~/models/library/library-sort";
import { IconButton } from "~/primitives/icon-button";
import { ArrowDownIcon, ArrowUpIcon, GridIcon, ListIcon } from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { SelectSheet } from "~/primitives/sheet/select-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Text } from "~/primitives/text";
import { MIN_TARGET_SIZE, SCREEN_MARGIN } from "~/theme/tokens";
import type { LibraryEntries } from "./use-library-entries";
import type { LibraryView } from "./use-library-view";

type ListToolbarProps = {
	view: LibraryView;
	/** Undefined while there is no list to count. */
	list: LibraryEntries | undefined;
};

/** The count, the sort order and the layout. With large text the buttons wrap below the count. */
export function ListToolbar({ view, list }: ListToolbarProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { filter, kinds, sort, layout, setSort, setLayout } = view;
	const countedKind = filter.kind ?? (kinds.length === 1 ? kinds[0] : undefined) ?? "mixed";
	const label = t(`library.sort.${sort.field}.label`);
	const order = t(`library.sort.${sort.field}.${sort.isDescending ? "descending" : "ascending"}`);
	const otherLayout = layout === "grid" ? "list" : "grid";

	function openSortSheet(): void {
		openSheet(
			<SelectSheet
				title={t("library.sort.heading")}
				options={SORT_FIELDS.map((value) => ({ value, label: t(`library.sort.${value}.label`) }))}
				selectedValue={sort.field}
				onSelect={(field) => setSort(field === sort.field ? sort : getDefaultSort(field))}
			/>,
		);
	}

	return (
		<View style={styles.toolbar}>
			<Text variant="caption" color="secondary" isTabular aria-live="polite" style={styles.count}>
				{list &&
					joinLabels(
						t(`library.count.${countedKind}`, { count: list.entries.length }),
						list.sizeBytes > 0 && formatBytes(list.sizeBytes),
					)}
			</Text>
			<View style={styles.buttons}>
				<Pressable
					aria-label={t("library.sort.current", { label })}
					onPress={openSortSheet}
					style={styles.sortButton}
				>
					<Text variant="label">{label}</Text>
				</Pressable>
				<IconButton
					icon={sort.isDescending ? ArrowDownIcon : ArrowUpIcon}
					label={t("library.sort.reverse", { order })}
					color="secondary"
					isRepeatable
					onPress={() => setSort({ ...sort, isDescending: !sort.isDescending })}
				/>
				<IconButton
					icon={otherLayout === "grid" ? GridIcon : ListIcon}
					label={t(`library.layout.${otherLayout}`)}
					color="secondary"
					onPress={() => setLayout(otherLayout)}
				/>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	toolbar: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		marginTop: -4,
		marginBottom: -4,
		paddingLeft: SCREEN_MARGIN,
		paddingRight: 4,
	},
	count: { flexGrow: 1 },
	buttons: { flexDirection: "row", alignItems: "center", marginLeft: "auto" },
	sortButton: {
		minWidth: MIN_TARGET_SIZE,
		minHeight: MIN_TARGET_SIZE,
		alignItems: "flex-end",
		justifyContent: "center",
	},
});
