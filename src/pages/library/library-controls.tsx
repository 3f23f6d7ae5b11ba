import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { joinLabels } from "~/i18n/format";
import { LIBRARY_SEGMENTS } from "~/models/library/library";
import { STATUS_FILTERS } from "~/models/library/library-filter";
import { Chip, ChipRow } from "~/primitives/chip";
import { CloseIcon, FilterIcon, SearchIcon, WantedIcon } from "~/primitives/icons";
import { SegmentedControl } from "~/primitives/segmented-control";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { SearchField } from "~/primitives/text-field";
import { useIsWide } from "~/primitives/use-is-wide";
import { SCREEN_MARGIN } from "~/theme/tokens";
import { FilterSheet } from "./filter-sheet";
import type { LibraryEntries } from "./use-library-entries";
import type { LibraryView } from "./use-library-view";

type LibraryControlsProps = {
	view: LibraryView;
	list: LibraryEntries;
	/** False where there is nothing to filter. */
	hasFilters: boolean;
	text: string;
	onChangeText(text: string): void;
};

type ChipsProps = Pick<LibraryControlsProps, "view" | "list">;

/** Opens the filters that have no chip of their own, and names those that are set. */
function FilterChip({ view, list }: ChipsProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { instanceId, kind, profile, tag, genre, titleStatus } = view.filter;
	const label = joinLabels(
		kind && t(`library.kind.${kind}`),
		view.instances.find(({ id }) => id === instanceId)?.name,
		titleStatus && t(`library.titleStatus.${titleStatus}`),
		profile?.name,
		tag?.name,
		genre,
	);
	return (
		<Chip
			icon={FilterIcon}
			label={label || undefined}
			aria-label={label ? t("library.filter.current", { label }) : t("library.filter.title")}
			onPress={() => openSheet(<FilterSheet view={view} entries={list.allEntries} />)}
		/>
	);
}

function StatusChips({ view: { filter, setFilter, kinds }, list: { statusCounts } }: ChipsProps) {
	const { t } = useTranslation();
	// The lists of series and artists do not say which files are below the cutoff.
	const reportsCutoff = kinds.includes("movie") || kinds.includes("audiobook");
	const statuses = STATUS_FILTERS.filter(
		(status) => status !== "cutoffUnmet" || reportsCutoff || filter.status === status,
	);
	return (
		<View role="radiogroup" aria-label={t("library.filter.status")} style={styles.statuses}>
			{statuses.map((status) => {
				const label = t(`library.status.${status}`);
				const count = statusCounts[status];
				return (
					<Chip
						key={status}
						label={count ? t("library.status.counted", { label, count }) : label}
						isSelected={status === filter.status}
						onPress={() => setFilter({ ...filter, status })}
					/>
				);
			})}
		</View>
	);
}

/** A phone shows the text filter on request; a wide screen has room for it beside the segments. */
export function LibraryControls({
	view,
	list,
	hasFilters,
	text,
	onChangeText,
}: LibraryControlsProps) {
	const { t } = useTranslation();
	const isWide = useIsWide();
	const [isFieldRequested, setIsFieldRequested] = useState(false);
	const isFieldOpen = isFieldRequested || text !== "";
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
				<ChipRow>
					<FilterChip view={view} list={list} />
					{!isWide && (
						<Chip
							icon={isFieldOpen ? CloseIcon : SearchIcon}
							aria-label={t(isFieldOpen ? "library.filter.closeField" : "library.filter.byName")}
							onPress={toggleField}
						/>
					)}
					<StatusChips view={view} list={list} />
					<Chip
						icon={WantedIcon}
						label={t("navigation.wanted")}
						onPress={() => router.push("/wanted")}
					/>
				</ChipRow>
			)}
			{!isWide && isFieldOpen && field}
		</View>
	);
}

const styles = StyleSheet.create({
	controls: { gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
	topRow: { flexDirection: "row", alignItems: "center", gap: 16 },
	column: { flex: 1 },
	statuses: { flexDirection: "row", gap: 8 },
});
