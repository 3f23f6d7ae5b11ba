import { useTranslation } from "react-i18next";
import { formatCount } from "~/i18n/format";
import { RELEASE_SORTS, type ReleaseSort } from "~/models/library/release-order";
import { Chip, ChipRow } from "~/primitives/chip";
import { SortIcon } from "~/primitives/icons";
import { SelectSheet } from "~/primitives/sheet/select-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";

export type ReleaseChoices = { isApprovedOnly: boolean; sort: ReleaseSort };

type ReleaseControlsProps = {
	choices: ReleaseChoices;
	totalCount: number;
	approvedCount: number;
	onChange(choices: ReleaseChoices): void;
};

export function ReleaseControls({
	choices,
	totalCount,
	approvedCount,
	onChange,
}: ReleaseControlsProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	function openSortSheet(): void {
		openSheet(
			<SelectSheet
				title={t("library.sort.heading")}
				options={RELEASE_SORTS.map((value) => ({
					value,
					label: t(`title.releases.sort.${value}`),
				}))}
				selectedValue={choices.sort}
				onSelect={(sort) => onChange({ ...choices, sort })}
			/>,
		);
	}
	return (
		<ChipRow>
			<Chip
				label={t("title.releases.all", { formattedCount: formatCount(totalCount) })}
				isSelected={!choices.isApprovedOnly}
				onPress={() => onChange({ ...choices, isApprovedOnly: false })}
			/>
			<Chip
				label={t("title.releases.approved", { formattedCount: formatCount(approvedCount) })}
				isSelected={choices.isApprovedOnly}
				onPress={() => onChange({ ...choices, isApprovedOnly: true })}
			/>
			<Chip
				icon={SortIcon}
				label={t(`title.releases.sort.${choices.sort}`)}
				onPress={openSortSheet}
			/>
		</ChipRow>
	);
}
