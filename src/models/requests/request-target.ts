import { findLibraryEntries } from "~/models/discovery/discovery";
import type { Title } from "~/models/library/title";
import type { MediaRequest } from "./media-request";

/** `managerTitleId` separates the standard and the 4K library when both have the title. */
export function findRequestTitle(titles: Title[], request: MediaRequest): Title | undefined {
	return findLibraryEntries(titles, request).find(
		({ remoteId }) => remoteId === request.managerTitleId,
	);
}

/** Whether the manager is still working on `request`. */
export function isInProgress({ status, availability }: MediaRequest): boolean {
	return status === "approved" && availability !== "available";
}
