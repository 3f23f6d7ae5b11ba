import { useTranslation } from "react-i18next";
import { AllClear } from "~/components/empty-state";
import { useVideoLibrary } from "~/hooks/use-video-library";
import { type Collection, getTmdbKey } from "~/models/discovery/discovery";
import type { TitleStates } from "~/models/discovery/title-state";
import { Button } from "~/primitives/button";
import { AddIcon } from "~/primitives/icons";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { useEnabledInstances } from "~/state/instances";
import { AddMoviesSheet } from "./add-movies-sheet";

type AddMissingButtonProps = { collection: Collection; states: TitleStates };

/** A movie is missing when it is neither requested nor in a library. Without a library's list, that is unknown. */
export function AddMissingButton({ collection, states }: AddMissingButtonProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const radarrStates = useVideoLibrary().states.filter(
		({ instance }) => instance.type === "radarr",
	);
	const instances = [
		...radarrStates.map(({ instance }) => instance),
		...useEnabledInstances("requests"),
	];
	const movies = collection.movies.filter((movie) => !states.has(getTmdbKey(movie)));
	if (movies.length === 0 || instances.length === 0) return null;
	return (
		<AllClear states={radarrStates.filter(({ updatedAt }) => updatedAt === null)} isInline>
			<Button
				label={t("discover.collection.addMissing")}
				icon={AddIcon}
				onPress={() =>
					openSheet(
						<AddMoviesSheet
							collectionName={collection.name}
							movies={movies}
							instances={instances}
						/>,
					)
				}
			/>
		</AllClear>
	);
}
