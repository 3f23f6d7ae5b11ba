import { type CacheMigration, createDataMigration } from "./cache-migration";

type Format1Summary = { capability: string; missingFilmCount?: number };

function renameMovieCount({ missingFilmCount, ...summary }: Format1Summary): object {
	if (summary.capability !== "subtitles") return summary;
	return { ...summary, missingMovieCount: missingFilmCount };
}

export const SUBTITLE_MIGRATIONS: CacheMigration[] = [
	createDataMigration("summary", renameMovieCount),
];
