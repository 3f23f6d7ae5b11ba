import type { DiscoveryTitle } from "~/models/discovery/discovery";
import { ChoiceRow } from "~/primitives/choice-row";
import { RowGroup } from "~/primitives/row-group";

type MoviePickerProps = {
	movies: DiscoveryTitle[];
	/** The TMDB ids of the movies that are not selected. */
	excludedIds: number[];
	onChange(excludedIds: number[]): void;
};

export function MoviePicker({ movies, excludedIds, onChange }: MoviePickerProps) {
	return (
		<RowGroup>
			{movies.map(({ tmdbId, title, year }) => {
				const isExcluded = excludedIds.includes(tmdbId);
				return (
					<ChoiceRow
						key={tmdbId}
						role="checkbox"
						title={title}
						subtitle={year?.toString()}
						isSelected={!isExcluded}
						onPress={() =>
							onChange(
								isExcluded ? excludedIds.filter((id) => id !== tmdbId) : [...excludedIds, tmdbId],
							)
						}
					/>
				);
			})}
		</RowGroup>
	);
}
