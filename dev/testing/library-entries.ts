import { type LibraryEntry, mergeLibraries } from "~/models/library/library";
import { createTitle } from "./create-title";

export function createEntries(...names: string[]) {
	return mergeLibraries([names.map((title, remoteId) => createTitle({ title, remoteId }))]);
}

export function listNames(entries: LibraryEntry[]) {
	return entries.map(({ copies }) => copies[0].title);
}
