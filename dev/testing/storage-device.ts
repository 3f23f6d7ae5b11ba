import type { Title } from "~/models/library/title";
import { type CleanupChoices, INITIAL_CLEANUP_CHOICES } from "~/models/storage/cleanup-plan";
import {
	createSeasonEntry,
	createTitleEntry,
	type StorageEntry,
} from "~/models/storage/storage-lists";
import { getSavedTitlesQuery } from "~/queries/storage/libraries";
import type { AppRuntime } from "~/runtime/app-runtime";

export function createChoices(changes: Partial<CleanupChoices>): CleanupChoices {
	return { ...INITIAL_CLEANUP_CHOICES, ...changes };
}

export function readLibrary(runtime: AppRuntime, instanceId: string): Promise<Title[]> {
	return runtime.queryClient.fetchQuery(getSavedTitlesQuery(runtime, instanceId));
}

/** The entry of the title named `name`, or of one of its seasons. */
export async function readEntry(
	runtime: AppRuntime,
	instanceId: string,
	name: string,
	seasonNumber?: number,
): Promise<StorageEntry> {
	const title = (await readLibrary(runtime, instanceId)).find((entry) => entry.title === name);
	if (!title) throw new Error(`The library has no title with name=${name}`);
	if (seasonNumber === undefined) return createTitleEntry(title);
	const season = title.storedSeasons?.find((entry) => entry.seasonNumber === seasonNumber);
	if (!season) throw new Error(`No stored season: name=${name}, seasonNumber=${seasonNumber}`);
	return createSeasonEntry(title, season);
}
