import { type CacheMigration, createDataMigration } from "./cache-migration";

type Format1Entry = { subject: { type: string } };

function renameMovieSubject(entry: Format1Entry): Format1Entry {
	if (entry.subject.type !== "film") return entry;
	return { ...entry, subject: { ...entry.subject, type: "movie" } };
}

export const CALENDAR_MIGRATIONS: CacheMigration[] = [
	createDataMigration("calendar", (entries: Format1Entry[]) => entries.map(renameMovieSubject)),
];
