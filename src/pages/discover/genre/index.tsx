import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { NotFoundScreen } from "~/components/not-found-screen";
import { parseRouteId } from "~/hooks/use-title-route";
import type { GenreSelection } from "~/models/discovery/discovery";
import { Chip, ChipRow } from "~/primitives/chip";
import { FilterIcon } from "~/primitives/icons";
import { SelectSheet } from "~/primitives/sheet/select-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { useGenres } from "~/queries/discovery/discovery";
import { DiscoveryGate } from "../discovery-gate";
import { SelectionScreen } from "../selection-screen";

function GenreScreen({ kind, genreId }: GenreSelection) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { data: genres = [] } = useGenres(kind);
	const genre = genres.find((candidate) => candidate.genreId === genreId);

	function openGenreSheet(): void {
		openSheet(
			<SelectSheet
				title={t("discover.genres.select")}
				options={genres.map(({ genreId: value, name }) => ({ value, label: name }))}
				selectedValue={genreId}
				onSelect={(value) => router.setParams({ genreId: value })}
			/>,
		);
	}

	return (
		<SelectionScreen
			title={genre?.name ?? t("discover.genres.title")}
			selection={{ kind, genreId }}
			controls={
				<ChipRow>
					<Chip
						label={t(`discover.genres.change.${kind}`)}
						icon={FilterIcon}
						disabled={genres.length === 0}
						onPress={openGenreSheet}
					/>
				</ChipRow>
			}
		/>
	);
}

export function GenrePage() {
	const params = useLocalSearchParams<{ kind: string; genreId: string }>();
	const { kind } = params;
	const genreId = parseRouteId(params.genreId);
	if ((kind !== "movie" && kind !== "series") || genreId === null) return <NotFoundScreen />;
	return (
		<DiscoveryGate>
			<GenreScreen kind={kind} genreId={genreId} />
		</DiscoveryGate>
	);
}
