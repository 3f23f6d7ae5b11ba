import type { TitleDetail } from "~/models/library/title";
import type { LibraryManager } from "../capabilities/library-manager";
import { toFailure } from "../http/service-error";

function ignoreNotFound(error: unknown): null {
	if (toFailure(error).kind === "not_found") return null;
	throw error;
}

/**
 * Null when the manager itself says that it has no such title. A reverse proxy also answers 404 while
 * the manager is down, so a 404 counts only when it repeats after a successful status call.
 */
export async function findTitle(
	manager: LibraryManager,
	titleId: number,
	signal?: AbortSignal,
): Promise<TitleDetail | null> {
	const title = await manager.getTitle(titleId, signal).catch(ignoreNotFound);
	if (title) return title;
	await manager.getStatus(signal);
	return manager.getTitle(titleId, signal).catch(ignoreNotFound);
}
