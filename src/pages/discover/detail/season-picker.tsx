import { useTranslation } from "react-i18next";
import { formatSeasonName } from "~/i18n/format";
import { listRequestableSeasons, type RequestTier } from "~/models/requests/media-request";
import { ChoiceRow } from "~/primitives/choice-row";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";

type SeasonPickerProps = {
	tier: RequestTier;
	canSelect: boolean;
	/** Every other requestable season is selected. */
	excludedSeasons: number[];
	onChange(excludedSeasons: number[]): void;
};

export function SeasonPicker({ tier, canSelect, excludedSeasons, onChange }: SeasonPickerProps) {
	const { t } = useTranslation();
	const requestableSeasons = listRequestableSeasons(tier);
	const areAllSelected = !requestableSeasons.some((number) => excludedSeasons.includes(number));
	return (
		<RowGroup>
			{canSelect && requestableSeasons.length > 1 && (
				<ChoiceRow
					role="checkbox"
					title={t("requests.create.allSeasons")}
					isSelected={areAllSelected}
					onPress={() => onChange(areAllSelected ? requestableSeasons : [])}
				/>
			)}
			{tier.seasons.map(({ seasonNumber, episodeCount, availability }) => {
				const text = {
					title: formatSeasonName(seasonNumber),
					subtitle: t("common.episodeCount", { count: episodeCount }),
				};
				if (!canSelect || !requestableSeasons.includes(seasonNumber)) {
					const value =
						availability === "not_requested" ? null : t(`requests.availability.${availability}`);
					return <Row key={seasonNumber} {...text} value={value} />;
				}
				const isSelected = !excludedSeasons.includes(seasonNumber);
				const otherExclusions = excludedSeasons.filter((number) => number !== seasonNumber);
				return (
					<ChoiceRow
						key={seasonNumber}
						{...text}
						role="checkbox"
						isSelected={isSelected}
						onPress={() =>
							onChange(isSelected ? [...otherExclusions, seasonNumber] : otherExclusions)
						}
					/>
				);
			})}
		</RowGroup>
	);
}
