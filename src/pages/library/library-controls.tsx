import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { formatCount, joinLabels } from "~/i18n/format";
import { LIBRARY_SEGMENTS, LIBRARY_SORTS } from "~/models/library/library";
import { Chip } from "~/primitives/chip";
import { ArrowDownIcon, ArrowUpIcon, CloseIcon, FilterIcon, SearchIcon } from "~/primitives/icons";
import { SegmentedControl } from "~/primitives/segmented-control";
import { SelectSheet } from "~/primitives/sheet/select-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Text } from "~/primitives/text";
import { SearchField } from "~/primitives/text-field";
import { useIsWide } from "~/primitives/use-is-wide";
import { SCREEN_MARGIN } from "~/theme/tokens";
import { FilterSheet } from "./filter-sheet";
import type { LibraryView } from "./use-library-view";

type LibraryControlsProps = {
	view: LibraryView;
	/** False where there is nothing to filter or sort. */
	hasFilters: boolean;
	/** Null while there is no list to count. */
	entryCount: number | null;
	text: string;
	onChangeText(text: string): void;
};

function FilterChip({ view }: { view: LibraryView }) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { status, instanceId, kind } = view.filter;
	const choices = joinLabels(
		status !== "all" && t(`library.status.${status}`),
		kind && t(`library.kind.${kind}`),
		view.instances.find(({ id }) => id === instanceId)?.name,
	);
	const label = choices || t("library.status.all");
	return (
		<View style={styles.shrinkable}>
			<Chip
				icon={FilterIcon}
				label={label}
				aria-label={t("library.filter.current", { label })}
				onPress={() => openSheet(<FilterSheet view={view} />)}
			/>
		</View>
	);
}

function SortChip({ view: { sort, setSort } }: { view: LibraryView }) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const options = LIBRARY_SORTS.map((value) => ({
		value,
		label: t(`library.sort.${value}.field`),
		description: t(`library.sort.${value}.order`),
	}));
	const label = t(`library.sort.${sort}.field`);
	return (
		<View style={styles.shrinkable}>
			<Chip
				icon={sort === "title" || sort === "added" ? ArrowDownIcon : ArrowUpIcon}
				label={label}
				aria-label={t("library.sort.current", { label, order: t(`library.sort.${sort}.order`) })}
				onPress={() =>
					openSheet(
						<SelectSheet
							title={t("library.sort.heading")}
							options={options}
							selectedValue={sort}
							onSelect={setSort}
						/>,
					)
				}
			/>
		</View>
	);
}

/** A phone shows the text filter on request; a wide screen has room for it beside the segments. */
export function LibraryControls({
	view,
	hasFilters,
	entryCount,
	text,
	onChangeText,
}: LibraryControlsProps) {
	const { t } = useTranslation();
	const isWide = useIsWide();
	const [isFieldRequested, setIsFieldRequested] = useState(false);
	const isFieldOpen = isFieldRequested || text !== "";
	const countedKind = view.filter.kind ?? (view.kinds.length === 1 ? view.kinds[0] : undefined);
	const field = hasFilters && (
		<SearchField
			label={t("library.filter.byName")}
			value={text}
			onChangeText={onChangeText}
			autoFocus={!isWide}
			returnKeyType="done"
		/>
	);

	function toggleField(): void {
		setIsFieldRequested(!isFieldOpen);
		onChangeText("");
	}

	return (
		<View style={styles.controls}>
			<View style={styles.topRow}>
				<View style={styles.column}>
					<SegmentedControl
						segments={LIBRARY_SEGMENTS.map((value) => ({
							value,
							label: t(`library.segment.${value}`),
						}))}
						selectedValue={view.segment}
						onChange={view.setSegment}
					/>
				</View>
				{isWide && <View style={styles.column}>{field}</View>}
			</View>
			{hasFilters && (
				<View style={styles.chipRow}>
					<FilterChip view={view} />
					<SortChip view={view} />
					{!isWide && (
						<Chip
							icon={isFieldOpen ? CloseIcon : SearchIcon}
							aria-label={t(isFieldOpen ? "library.filter.closeField" : "library.filter.byName")}
							onPress={toggleField}
						/>
					)}
					<Text
						variant="caption"
						color="secondary"
						align="right"
						isTabular
						aria-live="polite"
						maxFontSizeMultiplier={1.2}
						style={styles.count}
					>
						{entryCount !== null &&
							t(`library.count.${countedKind ?? "mixed"}`, {
								count: entryCount,
								formattedCount: formatCount(entryCount),
							})}
					</Text>
				</View>
			)}
			{!isWide && isFieldOpen && <View style={styles.field}>{field}</View>}
		</View>
	);
}

const styles = StyleSheet.create({
	controls: { gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
	topRow: { flexDirection: "row", alignItems: "center", gap: 16 },
	column: { flex: 1 },
	chipRow: { flexDirection: "row", alignItems: "center", gap: 8 },
	shrinkable: { flexShrink: 1, minWidth: 0 },
	count: { flexGrow: 1, flexShrink: 0 },
	field: { paddingBottom: 6 },
});
