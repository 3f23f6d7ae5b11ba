import { useTranslation } from "react-i18next";
import { formatSeasonName } from "~/i18n/format";
import { listRequestableSeasons, type RequestTier } from "~/models/requests/media-request";
import { ChoiceRow } from "~/primitives/choice-row";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";

type SeasonPickerProps = {
	tier: RequestTier;
	canSelect: boolean;
	/** The selected seasons, ascending. */
	seasonNumbers: number[];
	onChange(seasonNumbers: number[]): void;
};

export function SeasonPicker({ tier, canSelect, seasonNumbers, onChange }: SeasonPickerProps) {
	const { t } = useTranslation();
	const requestableSeasons = listRequestableSeasons(tier);
	const areAllSelected = requestableSeasons.every((number) => seasonNumbers.includes(number));
	return (
		<RowGroup>
			{canSelect && requestableSeasons.length > 1 && (
				<ChoiceRow
					role="checkbox"
					title={t("requests.create.allSeasons")}
					isSelected={areAllSelected}
					onPress={() => onChange(areAllSelected ? [] : requestableSeasons)}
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
				const isSelected = seasonNumbers.includes(seasonNumber);
				const toggledSeasons = isSelected
					? seasonNumbers.filter((number) => number !== seasonNumber)
					: [...seasonNumbers, seasonNumber].sort((first, second) => first - second);
				return (
					<ChoiceRow
						key={seasonNumber}
						{...text}
						role="checkbox"
						isSelected={isSelected}
						onPress={() => onChange(toggledSeasons)}
					/>
				);
			})}
		</RowGroup>
	);
}
