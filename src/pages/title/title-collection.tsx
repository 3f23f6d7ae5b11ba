import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { openTitle } from "~/components/navigation/title-links";
import { PosterRow, useRowTileWidth } from "~/components/poster-row";
import { PosterTile } from "~/components/poster-tile";
import { QueryFailureNotice } from "~/components/query-failure-notice";
import { joinLabels } from "~/i18n/format";
import type { Instance } from "~/models/instances/instance";
import { Section } from "~/primitives/section";
import { repeatSkeleton } from "~/primitives/skeleton";
import { getCollectionMoviesQuery } from "~/queries/library/movie-details";
import { getTitlesQuery } from "~/queries/library/titles";
import { useRuntime } from "~/runtime/app-runtime";

type TitleCollectionProps = { instance: Instance; collection: { tmdbId: number; title: string } };

/** A movie outside the library has no poster, because loading one would tell a third party the collection. */
export function TitleCollection({ instance, collection }: TitleCollectionProps) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const width = useRowTileWidth();
	const movies = useQuery(getCollectionMoviesQuery(runtime, instance.id, collection.tmdbId));
	const library = useQuery({
		...getTitlesQuery(runtime, instance.id),
		staleTime: Number.POSITIVE_INFINITY,
	});
	const failedQuery = [movies, library].find(({ data, error }) => !data && error);
	const entries =
		library.data &&
		movies.data
			?.map((movie) => ({
				movie,
				title: library.data.find(({ tmdbId }) => tmdbId === movie.tmdbId),
			}))
			.sort((first, second) => (first.movie.year ?? Infinity) - (second.movie.year ?? Infinity));
	if (entries?.length === 0) return null;

	const ownedCount = entries?.filter(({ title }) => title).length;
	return (
		<Section
			title={collection.title}
			detail={
				entries && t("title.metric.share", { fileCount: ownedCount, partCount: entries.length })
			}
		>
			{failedQuery?.error ? (
				<QueryFailureNotice
					error={failedQuery.error}
					instanceName={instance.name}
					onRetry={failedQuery.refetch}
				/>
			) : (
				<PosterRow>
					{entries?.map(({ movie, title }) => (
						<PosterTile
							key={movie.tmdbId}
							instanceId={instance.id}
							location={title?.poster}
							title={movie.title}
							caption={
								title
									? joinLabels(movie.year, title.isMissing && t("title.status.missingFile"))
									: t("title.notInLibrary")
							}
							width={width}
							onPress={() =>
								title
									? openTitle(instance.id, title.remoteId)
									: router.push({
											pathname: "/search",
											params: { term: `https://www.themoviedb.org/movie/${movie.tmdbId}` },
										})
							}
						/>
					)) ?? repeatSkeleton(3, <PosterTile width={width} />)}
				</PosterRow>
			)}
		</Section>
	);
}
